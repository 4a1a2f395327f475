import { toTitleCase } from './title-case';

interface IdAndName {
  id: string;
  name: string;
}

/** What one of an operator's footnotes means. */
export interface FootnoteMeaning {
  /** Used where `notes.txt` gives no text. */
  text: string;
  mayLeaveEarly?: boolean;
  isBus?: boolean;
}

/** How an operator's GTFS names things, where operators differ. */
export interface Dialect {
  /** The line that a route belongs to, or null when its trips are to be left out. */
  lineId(route: { id: string; shortName: string }): string | null;
  /** What riders know a parent station, or a stop without one, as. Equal ids make one station. */
  station(stop: IdAndName): IdAndName;
  /** Other names and codes that riders use for a station, by its name. */
  aliases: ReadonlyMap<string, string[]>;
  destination(headsign: string): string;
  /** Empty when the trip has none. */
  trainNumber(trip: { shortName: string; blockId: string }): string;
  /** True for a bus that the feed lists under a rail route. */
  isBus(trainNumber: string): boolean;
  /** By the `note_id` in `stop_times.txt`. */
  notes: ReadonlyMap<string, FootnoteMeaning>;
  /**
   * True where a trip's first time is what the station clock shows. That differs from the GTFS rule
   * only on the two nights when the clocks change.
   */
  wallClockTimes: boolean;
}

export const standardDialect: Dialect = {
  lineId: ({ id }) => id,
  station: ({ id, name }) => ({ id, name: toTitleCase(name) }),
  aliases: new Map(),
  destination: toTitleCase,
  trainNumber: ({ shortName }) => shortName,
  isBus: () => false,
  notes: new Map(),
  wallClockTimes: false,
};

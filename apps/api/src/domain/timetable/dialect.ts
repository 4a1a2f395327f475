import { toTitleCase } from './title-case';

interface IdAndName {
  id: string;
  name: string;
}

/** How an operator's GTFS names things, where operators differ. */
export interface Dialect {
  /** The line that a route belongs to, or null when its trips are to be left out. */
  lineId(route: { id: string; shortName: string; type: number }): string | null;
  /** What riders know a parent station, or a stop without one, as. Equal ids make one station. */
  station(stop: IdAndName): IdAndName;
  destination(headsign: string): string;
  /** Empty when the trip has none. */
  trainNumber(trip: { shortName: string; blockId: string }): string;
}

/** Type 2 is rail, and 100 to 117 are its kinds among the extended route types. */
const isRail = (type: number): boolean => type === 2 || (type >= 100 && type <= 117);

export const standardDialect: Dialect = {
  lineId: ({ id, type }) => (isRail(type) ? id : null),
  station: ({ id, name }) => ({ id, name: toTitleCase(name) }),
  destination: toTitleCase,
  trainNumber: ({ shortName }) => shortName,
};

import type { Line, Station } from '@rail/shared/schemas/stations';
import type { DaySet } from './day-set';
import type { ServiceMode, ScheduledRun, StopTimeDetails } from './timetable';

/** Stands for "none" in a column of indexes. */
export const NO_INDEX = -1;
/** The bits of a stop time's `access`. */
export const ACCESS_PICK_UP = 1;
export const ACCESS_DROP_OFF = 2;
/** The bits of a trip's `flags`. */
export const TRIP_FLAG_BUS = 1;
export const TRIP_FLAG_PEAK = 2;
export const TRIP_FLAG_OFF_PEAK = 4;

export const TRIP_COLUMNS = [
  'service',
  'route',
  'direction',
  // Indexes into `texts`.
  'feedId',
  'number',
  'destination',
  'shape',
  // Its rows of `stopTimes`, and the seconds added to their times.
  'firstStopTime',
  'stopTimeCount',
  'shift',
  'flags',
] as const;

/** `arrival` and `departure` are seconds from the service day's origin. */
export const STOP_TIME_COLUMNS = [
  'seq',
  'stop',
  'arrival',
  'departure',
  'access',
  'headsign',
  'details',
] as const;

/** In order of `joined`, a trip that includes `trip` of the service date `dayOffset` days later. */
export const PART_COLUMNS = ['joined', 'trip', 'dayOffset'] as const;

/** `transfers.txt`, as indexes. Both stops are always given, and are stops that trips use. */
export const TRANSFER_COLUMNS = [
  'fromStop',
  'toStop',
  'fromRoute',
  'toRoute',
  'fromTrip',
  'toTrip',
  'type',
  'minSeconds',
] as const;

export type PackedColumns<Names extends readonly string[]> = Record<Names[number], Int32Array>;

/** The values of key `n` are those from `bounds[n]` to `bounds[n + 1]`. */
export interface PackedIndex {
  bounds: Int32Array;
  values: Int32Array;
}

/** What reading an edition left out. */
export interface TimetableLoadReport {
  /** Sentences for the log and `/health`. */
  warnings: string[];
  /** Of the trips that `trips.txt` lists, the shares that have no stop times, and no dates. */
  shareWithoutStopTimes: number;
  shareWithoutDates: number;
}

/**
 * A checked timetable as plain data. Whatever grows with the number of trips is a typed array, so
 * it passes between threads without being copied and adds no work for the garbage collector.
 */
export interface PackedTimetable {
  edition: string;
  agencyName: string;
  agencyIds: string[];
  /** The agencies of `agency.txt` that have no served route. */
  otherAgencyIds: string[];
  timeZone: string;
  /** As in `Dialect`. */
  wallClockTimes: boolean;
  firstDate: string;
  lastDate: string;
  lookBackDays: number;
  stations: Station[];
  lines: Line[];
  stops: { id: string; stationId: string; platform: string | null }[];
  routes: { id: string; lineId: string; type: number; mode: ServiceMode }[];
  /** A trip that runs only as a part of a joined one has an empty set. */
  services: DaySet[];
  /** Text `n` is the UTF-8 from `bounds[n]` to `bounds[n + 1]`. */
  texts: { bytes: Uint8Array; bounds: Int32Array };
  details: StopTimeDetails[];
  trips: PackedColumns<typeof TRIP_COLUMNS>;
  stopTimes: PackedColumns<typeof STOP_TIME_COLUMNS>;
  parts: PackedColumns<typeof PART_COLUMNS>;
  transfers: PackedColumns<typeof TRANSFER_COLUMNS>;
  /** These hold for every date, so no date needs an index of its own. */
  indexes: {
    /** By the position in `stations` of each station at which they pick riders up. */
    tripsByStation: PackedIndex;
    /** By the number's index in `texts`. */
    tripsByNumber: PackedIndex;
    tripsByStartMinute: PackedIndex;
    partsByTrip: PackedIndex;
  };
  shapePoints: Float32Array;
  shapeBounds: Map<string, [start: number, end: number]>;
  shapeIdsByLine: Map<string, string[]>;
  report: TimetableLoadReport;
  /** Another edition's runs, of the day before this one's first. */
  inherited?: ScheduledRun[];
}

const utf8 = new TextDecoder();

export function unpackText(
  { texts: { bytes, bounds } }: PackedTimetable,
  index: number,
): string | null {
  return index === NO_INDEX ? null : utf8.decode(bytes.subarray(bounds[index], bounds[index + 1]));
}

export function valuesForKey({ bounds, values }: PackedIndex, key: number): Int32Array {
  return key < 0 ? values.subarray(0, 0) : values.subarray(bounds[key] ?? 0, bounds[key + 1] ?? 0);
}

/** When a trip leaves its first stop, in seconds from the service day's origin. */
export function tripStartSeconds(
  { trips, stopTimes }: Pick<PackedTimetable, 'trips' | 'stopTimes'>,
  trip: number,
): number {
  return stopTimes.departure[trips.firstStopTime[trip]!]! + trips.shift[trip]!;
}

/** The station of a row of `stopTimes`. */
export function stationIdAt({ stops, stopTimes }: PackedTimetable, row: number): string {
  return stops[stopTimes.stop[row]!]!.stationId;
}

import type { Line, Station } from '@rail/shared/schemas/stations';
import type { ScheduledRun } from './timetable';

/** Stands for "none" in a column of indexes. */
export const NONE = -1;
export const PICK_UP = 1;
export const DROP_OFF = 2;

export interface PackedStop {
  id: string;
  stationId: string;
  platform: string | null;
}

/** The days on which some trips run. Days are counted from 1970. */
export interface ServiceCalendar {
  /** Bit 0 is Sunday. */
  weekdays: number;
  from: number;
  to: number;
  /** True adds a day and false removes it. */
  exceptions: Map<number, boolean>;
}

export const TRIP_COLUMNS = [
  'service',
  'route',
  'direction',
  // Indexes into `texts`.
  'feedId',
  'number',
  'destination',
  'shape',
  // Its rows of `calls`, and the seconds added to their times.
  'firstCall',
  'callCount',
  'shift',
] as const;

/** `arrival` and `departure` are seconds from the service day's origin. */
export const STOP_TIME_COLUMNS = [
  'seq',
  'stop',
  'arrival',
  'departure',
  'access',
  'headsign',
] as const;

export type Columns<Names extends readonly string[]> = Record<Names[number], Int32Array>;

/**
 * A checked timetable as plain data. Whatever grows with the number of trips is a typed array, so
 * it passes between threads without being copied and adds no work for the garbage collector.
 */
export interface PackedTimetable {
  edition: string;
  agencyName: string;
  timeZone: string;
  firstDate: string;
  lastDate: string;
  lookBackDays: number;
  stations: Station[];
  lines: Line[];
  stops: PackedStop[];
  routes: { id: string; lineId: string }[];
  services: ServiceCalendar[];
  /** Text `n` is the UTF-8 from `bounds[n]` to `bounds[n + 1]`. */
  texts: { bytes: Uint8Array; bounds: Int32Array };
  trips: Columns<typeof TRIP_COLUMNS>;
  calls: Columns<typeof STOP_TIME_COLUMNS>;
  shapePoints: Float32Array;
  shapeBounds: Map<string, [start: number, end: number]>;
  shapeIdsByLine: Map<string, string[]>;
  /** Another edition's runs, of the day before this one's first. */
  inherited?: ScheduledRun[];
}

export function isServiceActive(
  { weekdays, from, to, exceptions }: ServiceCalendar,
  day: number,
): boolean {
  // Day 0 was a Thursday.
  return exceptions.get(day) ?? (day >= from && day <= to && !!(weekdays & (1 << ((day + 4) % 7))));
}

import type { Line, Station } from '@rail/shared/schemas/stations';
import type { SlicedTask } from '../sliced-task';

/** One planned stop of one run. Times are milliseconds since 1970. */
export interface ScheduledStopTime {
  /** The feed's `stop_sequence`: rising, perhaps with gaps. */
  seq: number;
  stopId: string;
  stationId: string;
  arrival: number;
  departure: number;
  /** A call with neither is a staff stop. */
  pickUp: boolean;
  setDown: boolean;
  /** Replaces the run's destination at this stop only. */
  headsign: string | null;
}

/** One train on one service date, as the timetable plans it. */
export interface ScheduledRun {
  /** The API's `tripId`: safe in a URL, starts with `YYYYMMDD`, and survives a new edition. */
  id: string;
  /** `YYYY-MM-DD`. */
  serviceDate: string;
  /** The train number, or the feed's `trip_id` where it gives none. It can repeat in a day. */
  number: string;
  /** The feed's `trip_id`, which lasts for one edition only. */
  feedTripId: string;
  routeId: string;
  directionId: number | null;
  lineId: string;
  destination: string;
  shapeId: string | null;
  calls: readonly ScheduledStopTime[];
}

/** One edition of an operator's rail timetable. It never changes once loaded. */
export interface Timetable {
  readonly edition: string;
  readonly agencyName: string;
  readonly timeZone: string;
  /** The first and last service dates on which a train runs. */
  readonly firstDate: string;
  readonly lastDate: string;
  /** How many service dates back a run that is still moving can have started. */
  readonly lookBackDays: number;
  /** The stations where riders can get on or off. */
  readonly stations: readonly Station[];
  readonly lines: readonly Line[];
  /** The station of any stop in the feed, and the stop's platform label. */
  stop(stopId: string): { stationId: string; platform: string | null } | undefined;
  lineOfRoute(routeId: string): string | undefined;
  /** Every run of a service date. The same array comes back while the date is in recent use. */
  runsOn(serviceDate: string): readonly ScheduledRun[];
  /** The same, a piece at a time. */
  runsOnInSlices(serviceDate: string): SlicedTask<readonly ScheduledRun[]>;
  /** A shape as `lat, lon, lat, lon, …`. */
  shape(shapeId: string): Float32Array | undefined;
  /** The shapes that each line's trains follow, most used first. */
  shapeIdsOf(lineId: string): readonly string[];
}

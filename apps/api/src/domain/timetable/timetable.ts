import type { Line, Station } from '@rail/shared/schemas/stations';
import type { PackedTimetable } from './packed';
import type { ServiceDay } from './service-day';

export type ServiceMode = 'Rail' | 'Bus';

/** What the timetable says of a stop besides its times. Equal details are one shared object. */
export interface StopTimeDetails {
  /** A plan, never a posted track. */
  plannedTrack: string | null;
  /** The train stops only when asked to. */
  flagStop: boolean;
  /** The operator's footnotes, in its own words. */
  notes: string[];
  mayLeaveEarly: boolean;
}

/** One scheduled stop of one run. Times are milliseconds since 1970. */
export interface ScheduledStopTime {
  /** The feed's `stop_sequence`: rising, perhaps with gaps. For a joined run, see `RunPart`. */
  seq: number;
  stopId: string;
  stationId: string;
  arrival: number;
  departure: number;
  /** A stop with neither is a staff stop. */
  pickUp: boolean;
  setDown: boolean;
  /** Replaces the run's destination at this stop only. */
  headsign: string | null;
  details?: StopTimeDetails;
}

/** One of the feed's trips within a run that is made of several. */
export interface RunPart {
  feedTripId: string;
  /** The trip's own, which is the day after the run's where the feed starts a new day in mid-run. */
  serviceDate: string;
  number: string;
  routeId: string;
  directionId: number | null;
  lineId: string;
  shapeId: string | null;
  /** The run's stops that it covers. The stop at which two parts meet belongs to both. */
  firstIndex: number;
  lastIndex: number;
  /** From the trip's `stop_sequence` to the run's `seq`. */
  seqs: Map<number, number>;
}

/** One train on one service date, as the timetable plans it. */
export interface ScheduledRun {
  /** The API's `tripId`: safe in a URL, starts with `YYYYMMDD`, and survives a new edition. */
  id: string;
  /** `YYYY-MM-DD`. */
  serviceDate: string;
  /** The train number. It is empty where the feed gives none, and can repeat in a day. */
  number: string;
  /** The feed's `trip_id`, which lasts for one edition only. */
  feedTripId: string;
  routeId: string;
  directionId: number | null;
  lineId: string;
  destination: string;
  shapeId: string | null;
  stopTimes: readonly ScheduledStopTime[];
  /** `Rail` where it is absent. */
  mode?: ServiceMode;
  /** Null or absent where the operator does not say. */
  peak?: boolean | null;
  /** Only for a through train, or a train published twice. The fields above are the first's. */
  parts?: readonly RunPart[];
  /** Its row in this edition's `packed.trips`. An added or inherited run has none. */
  tripIndex?: number;
}

/** One edition of an operator's timetable. It never changes once loaded. */
export interface Timetable {
  readonly edition: string;
  readonly agencyName: string;
  /** The agencies whose routes are served. Empty when the feed gives them no ids. */
  readonly agencyIds: readonly string[];
  readonly timeZone: string;
  /** The first and last service dates on which a train runs. */
  readonly firstDate: string;
  readonly lastDate: string;
  /** How many service dates back a run that is still moving can have started. */
  readonly lookBackDays: number;
  /** The stations where riders can get on or off. */
  readonly stations: readonly Station[];
  readonly lines: readonly Line[];
  /** The tables themselves, for searches that cannot afford an object for each run. */
  readonly packed: PackedTimetable;
  /** A station by its id, or by any of its `otherIds`. */
  station(id: string): Station | undefined;
  timeZoneOf(stationId: string): string;
  /** The station of any stop in the feed, and the stop's platform label. */
  stop(stopId: string): { stationId: string; platform: string | null } | undefined;
  lineOfRoute(routeId: string): string | undefined;
  modeOfRoute(routeId: string): ServiceMode;
  /** One service date. It costs next to nothing until its runs are asked for. */
  day(serviceDate: string): ServiceDay;
  /** Holds on to these dates, in place of the last ones given, whatever others are asked for. */
  pinDays(serviceDates: string[]): void;
  /** Every run of a service date. Use `day` to unpack only some. */
  runsOn(serviceDate: string): readonly ScheduledRun[];
  /** A run by its id, or by an id that it had before stations or trips were regrouped. */
  findRun(id: string): ScheduledRun | undefined;
  /** One of the feed's trips laid on a date, whether or not it runs then. */
  runOfTrip(feedTripId: string, serviceDate: string): ScheduledRun | undefined;
  /** A shape as `lat, lon, lat, lon, …`. */
  shape(shapeId: string): Float32Array | undefined;
  /** The shapes that each line's trains follow, most used first. */
  shapeIdsOf(lineId: string): readonly string[];
}

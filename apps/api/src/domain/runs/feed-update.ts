import type { TrainCrowding } from './run';

/**
 * What one poll said, in no operator's terms. It is plain JSON. Times are milliseconds since 1970,
 * and a field that the operator did not send is undefined.
 */
export interface FeedUpdate {
  /** The feed's own time, or null when only alerts were read. */
  at: number | null;
  /**
   * All that the source knows now: it replaces the last update. Several reports may name one
   * train, such as a stop list, a board row and a position. Later ones win, field by field.
   */
  trains: TrainReport[];
  alerts: AlertReport[];
  /** When the alerts were last fetched, or null when some never have been. The default is now. */
  alertsAt?: number | null;
  /** How many entities could not be read. */
  rejected: number;
}

/** Finds a run by `feedTripId`, else by `number`, else by route, direction and start. */
export interface TrainKey {
  feedTripId?: string;
  number?: string;
  routeId?: string;
  directionId?: number;
  /** `YYYY-MM-DD`. Without it the nearest run is taken. */
  serviceDate?: string;
  /** The planned first departure, in seconds into `serviceDate`. */
  startSeconds?: number;
  /** A moment of the run, for a feed with no service dates. The default is the report's time. */
  near?: number;
}

export interface TimeReport {
  time?: number;
  delayMs?: number;
  /** The operator's plan for a stop that the timetable lacks, or see `hasOwnSchedule`. */
  planned?: number;
}

/** Names its stop by `seq`, `stopId` or `stationId`. */
export interface StopReport {
  seq?: number;
  stopId?: string;
  stationId?: string;
  arrival?: TimeReport;
  departure?: TimeReport;
  state?: 'skipped' | 'noData';
  /** `waiting`: has not left this stop. `arrived`: stands here, and so has left all before it. */
  progress?: 'waiting' | 'arrived' | 'departed';
  announcement?: 'Boarding' | 'AllAboard';
  track?: string;
  /** A platform's stop id, whose label is then the posted track. */
  assignedStopId?: string;
  pickUp?: boolean;
  setDown?: boolean;
}

export interface TrainReport {
  key: TrainKey;
  /** When the operator last measured the train's progress. */
  at: number;
  /** The time of the feed that carried it, where there are several. The default is the update's. */
  feedAt?: number;
  /** It says where the train is, and nothing of its times. */
  positionOnly?: boolean;
  /** `deleted` hides the run. */
  state?: 'cancelled' | 'deleted';
  /** Where the timetable has no such run, the train is an added one, made from `stops`. */
  mayBeExtra?: boolean;
  /** The train is a copy of this trip, moved to the key's date and start. */
  copyOf?: string;
  /** For an added train. */
  lineId?: string;
  /** For an added train, or one with its own schedule. */
  destination?: string;
  /** In the order of travel. */
  stops: StopReport[];
  /** `stops` holds every stop, passed ones included, so one that is missing is skipped. */
  listsEveryStop?: boolean;
  /** `stops` never holds a station that the train only runs through. */
  listsOnlyRealStops?: boolean;
  /** The `planned` times in `stops` replace the timetable's. */
  hasOwnSchedule?: boolean;
  /** Holds until the first stop with a time of its own. */
  delayMs?: number;
  /** The train stands at, or is on its way to, the stop with this sequence. */
  nextSeq?: number;
  /** The same, by stop id. */
  nextStopId?: string;
  /** It stands at that stop. */
  isStopped?: boolean;
  crowding?: TrainCrowding;
  fix?: { lat: number; lon: number; at: number };
}

/** Every field that is present must match. With none, it covers the whole railway. */
export interface AlertSelector {
  agencyId?: string;
  routeId?: string;
  routeType?: number;
  lineId?: string;
  stopId?: string;
  stationId?: string;
  directionId?: number;
  train?: TrainKey;
}

export interface AlertReport {
  id: string;
  /** Plain text (see `htmlToPlainText`). The first line is the headline. */
  text: string;
  /** The operator's wording for screen readers. */
  spokenText?: string;
  /** With none, the alert holds while it is in the feed. */
  periods: { start?: number; end?: number }[];
  /** Any one is enough. With none, the alert covers the whole railway. */
  scopes: AlertSelector[];
  /** The trains that it names do not run, or do not serve the stops that it names. */
  noService?: boolean;
  /** When it was last fetched. */
  seenAt: number;
}

import type { TripReply } from '@rail/shared/schemas/trips';
import type { Alert } from '../alerts/alerts';
import type { ScheduledStopTime, ScheduledRun, Timetable } from '../timetable/timetable';

/** A stop of a run: the plan, and apart from it what the operator says. Unknown is null. */
export interface StopTime extends ScheduledStopTime {
  /** False for a stop that the day's timetable did not list. */
  listed: boolean;
  /** The last poll said that the train stops here, as against a delay carried from before. */
  reported: boolean;
  /** At a skipped stop these say when the train goes by. */
  liveArrival: number | null;
  liveDeparture: number | null;
  /** The operator says that the train does not stop here today. */
  skipped: boolean;
  /** The run was cancelled before it had left this stop. */
  cancelled: boolean;
  /** The train is beyond this stop, by report or by the clock. */
  passed: boolean;
  /** It is `passed` only because the timetable's time, or an old estimate, has gone by. */
  presumed: boolean;
  /** It left here with a stop still to serve, so later skips do not make this its end. */
  departedOnward: boolean;
  /** The operator says that the train is standing here. */
  arrived: boolean;
  /** The operator says that the train has not left here, whatever the clock says. */
  held: boolean;
  /**
   * What the live feed shows to have happened, once the train is beyond this stop. A guess from
   * the clock, a gap in the feed and GPS alone all leave it `unknown`.
   */
  outcome: 'served' | 'skipped' | 'unknown';
  /** Posted by the live feed, never taken from the timetable. */
  track: string | null;
  previousTrack: string | null;
  announcement: 'Boarding' | 'AllAboard' | null;
}

export type TrainCrowding = Pick<TripReply, 'crowding' | 'crowdingBySection'>;

/** One train on one service date. Every operator profile yields this shape. */
export interface Run extends Omit<ScheduledRun, 'stopTimes'> {
  stopTimes: readonly StopTime[];
  cancelled: boolean;
  /** Cancelled, and the operator asks that riders do not see it. */
  hidden: boolean;
  /** When the operator last measured this run's progress. It does not advance while a train waits. */
  heardAt: number | null;
  /** The time of the last feed that carried this run's estimates. They age from then. */
  confirmedAt: number | null;
  crowding?: TrainCrowding;
  /** A train that is not in the timetable. */
  extra: boolean;
  /** The last position that the operator reported. */
  fix: { lat: number; lon: number; at: number } | null;
}

/** What became of the trains and entities of one poll. */
export interface PollCounts {
  matched: number;
  added: number;
  unmatched: number;
  /** Runs from days that are over, or too far ahead. */
  outdated: number;
  rejected: number;
}

/** All that is known after one poll. It never changes; the next poll makes a new one. */
export interface Snapshot {
  timetable: Timetable;
  /** The live feed's own time, or null when none has been read. */
  feedAt: number | null;
  /** The runs that the live feed has spoken of, by id. Every other run follows the timetable. */
  liveRuns: ReadonlyMap<string, Run>;
  alerts: readonly Alert[];
  /** When the alerts were last fetched, or null when some never have been. */
  alertsAt: number | null;
  tally: PollCounts;
}

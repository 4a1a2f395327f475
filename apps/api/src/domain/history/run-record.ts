import { isPassengerStop } from '../runs/progress';
import type { StopTime, Run } from '../runs/run';
import { stationsById } from '../runs/stations';
import { runIdOfTrain, trainKey } from '../timetable/run-id';
import type { Timetable } from '../timetable/timetable';
import type { ScoredPrediction } from './scorecard';

/** What one run did at one station. Times are seconds since 1970, and unknown is null. */
export interface RecordedStop {
  stationId: string;
  /** Whether that day's timetable listed the stop. */
  listed: boolean;
  outcome: StopTime['outcome'];
  /** Whether the operator last announced a skip while the stop was ahead. It can be withdrawn. */
  toldSkip: boolean | null;
  scheduled: number;
  arrived: number | null;
  left: number | null;
  /** The last track that was posted. */
  track: string | null;
  /** That day's timetable's track. Absent where it had none, and in runs recorded by 0.2.0. */
  plannedTrack?: string;
}

/** What one train did on one service date. */
export interface RunRecord {
  /** The train number, with more where a number repeats in a day or is missing. */
  train: string;
  number: string;
  serviceDate: string;
  /** Null in runs recorded by 0.2.0. */
  lineId: string | null;
  directionId: number | null;
  /** The feed's time when this was seen, in milliseconds. Of two records, the later is believed. */
  seenAt: number;
  cancelled: boolean;
  /** In the order of travel. Staff stops are left out. */
  stops: RecordedStop[];
  /** Its hints and predicted tracks, and how they came out. Set once, after the run has ended. */
  predictions: ScoredPrediction[] | null;
}

export const runIdOf = ({ serviceDate, train }: RunRecord): string =>
  runIdOfTrain(serviceDate, train);

const seconds = (ms: number | null): number | null => (ms === null ? null : Math.floor(ms / 1000));

export const plannedTrackOf = (stopTime: StopTime): string | undefined =>
  stopTime.details?.plannedTrack ?? undefined;

export function toRunRecord(run: Run, seenAt: number, timetable: Timetable): RunRecord {
  const stations = stationsById(timetable);
  const stops = run.stopTimes
    .filter((stopTime) => isPassengerStop(stopTime) && stations.has(stopTime.stationId))
    .map((stopTime): RecordedStop => {
      const served = stopTime.outcome === 'served';
      return {
        stationId: stopTime.stationId,
        // An extra train has no timetable to differ from: its own list is the official one.
        listed: stopTime.listed || run.extra,
        // A cancellation skips nothing, and can be reversed.
        outcome: run.cancelled && !served ? 'unknown' : stopTime.outcome,
        toldSkip: run.cancelled || (stopTime.passed && !stopTime.skipped) ? null : stopTime.skipped,
        scheduled: seconds(stopTime.departure)!,
        arrived: served ? seconds(stopTime.liveArrival) : null,
        left: served ? seconds(stopTime.liveDeparture) : null,
        track: stopTime.track,
        plannedTrack: plannedTrackOf(stopTime),
      };
    });
  const { number, serviceDate, lineId, directionId, cancelled } = run;
  const train = trainKey(run.id);
  return {
    train,
    number,
    serviceDate,
    lineId,
    directionId,
    seenAt,
    cancelled,
    stops,
    predictions: null,
  };
}

/** What happened at a stop. The operator's SKIPPED stands even if the feed then went silent. */
export function recordedStopOutcome(stop: RecordedStop): StopTime['outcome'] {
  return stop.outcome === 'unknown' && stop.toldSkip ? 'skipped' : stop.outcome;
}

function mergeStops(older: RecordedStop, newer: RecordedStop): RecordedStop {
  return {
    stationId: newer.stationId,
    listed: newer.listed || older.listed,
    outcome: newer.outcome === 'unknown' ? older.outcome : newer.outcome,
    toldSkip: newer.toldSkip ?? older.toldSkip,
    scheduled: newer.scheduled,
    arrived: newer.arrived ?? older.arrived,
    left: newer.left ?? older.left,
    track: newer.track ?? older.track,
    plannedTrack: newer.plannedTrack ?? older.plannedTrack,
  };
}

/**
 * Joins two views of one run. The later view wins wherever it knows something, and erases nothing,
 * so a repeat, a restart or a second writer neither loses nor doubles a fact.
 */
export function mergeRunRecords(a: RunRecord, b: RunRecord): RunRecord {
  const [older, newer] = a.seenAt <= b.seenAt ? [a, b] : [b, a];
  const stops = [...newer.stops];
  // Both lists are in the order of travel, which pairs up the visits of a loop.
  let next = 0;
  for (const stop of older.stops) {
    const at = stops.findIndex((it, index) => index >= next && it.stationId === stop.stationId);
    if (at >= 0) {
      stops[at] = mergeStops(stop, stops[at]!);
      next = at + 1;
    } else if (
      recordedStopOutcome(stop) !== 'unknown' &&
      !stops.some(matchesStationId(stop.stationId))
    ) {
      stops.splice(next, 0, stop);
      next += 1;
    }
  }
  return { ...newer, stops, predictions: a.predictions ?? b.predictions };
}

export const matchesStationId =
  (stationId: string) =>
  (stop: { stationId: string }): boolean =>
    stop.stationId === stationId;

function isSameStop(a: RecordedStop, b: RecordedStop): boolean {
  return (
    a.stationId === b.stationId &&
    a.listed === b.listed &&
    a.outcome === b.outcome &&
    a.toldSkip === b.toldSkip &&
    a.scheduled === b.scheduled &&
    a.arrived === b.arrived &&
    a.left === b.left &&
    a.track === b.track &&
    a.plannedTrack === b.plannedTrack
  );
}

export function areRunRecordsEquivalent(a: RunRecord, b: RunRecord): boolean {
  return (
    a.cancelled === b.cancelled &&
    (a.predictions === null) === (b.predictions === null) &&
    a.stops.length === b.stops.length &&
    a.stops.every((stop, index) => isSameStop(stop, b.stops[index]!))
  );
}

import type { ScheduledRun } from './timetable';

type TrainLabels = Pick<ScheduledRun, 'number' | 'lineId' | 'routeId' | 'directionId'>;

/** The number and line under which a run leaves a stop. A through train can change them on its way. */
export function trainLabelsAtStop(run: ScheduledRun, seq: number): TrainLabels {
  const goesBeyond = run.parts?.find(({ seqs }) => Math.max(...seqs.values()) > seq);
  return goesBeyond ?? run.parts?.reduce((a, b) => (b.lastIndex > a.lastIndex ? b : a)) ?? run;
}

interface TimedStop {
  stationId: string;
  arrival: number;
  departure: number;
}

/**
 * True when two trips are at one station in one minute, since only one of them may give seconds.
 * Where one of them ends, only a time agrees. `minute` is a minute in the unit of their times.
 */
export function isSameStopTime(a: TimedStop, b: TimedStop, minute: number): boolean {
  return (
    a.stationId === b.stationId &&
    Math.floor(Math.max(a.arrival, b.arrival) / minute) <=
      Math.min(a.departure, b.departure) / minute
  );
}

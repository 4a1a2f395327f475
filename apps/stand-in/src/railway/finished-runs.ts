import { emptySnapshot } from '@rail/api/domain/runs/build-snapshot';
import { unreportedStopTime, unreportedRun } from '@rail/api/domain/runs/progress';
import type { StopTime, Run, Snapshot } from '@rail/api/domain/runs/run';
import type { Timetable } from '@rail/api/domain/timetable/timetable';
import type { SimulatedStop, SimulatedRun } from './simulated-run';

function toStopTime({
  stationId,
  plan,
  arrival,
  departure,
  skipped,
  trackPostings: postings,
}: SimulatedStop): StopTime {
  const unlisted = { stationId, stopId: stationId, arrival, departure };
  const stopTime = plan
    ? unreportedStopTime(plan)
    : unreportedStopTime(
        { ...unlisted, seq: 0, pickUp: true, setDown: true, headsign: null },
        false,
      );
  return Object.assign(stopTime, {
    liveArrival: arrival,
    liveDeparture: departure,
    skipped,
    passed: true,
    outcome: skipped ? 'skipped' : 'served',
    track: skipped ? null : (postings.at(-1)?.track ?? null),
  });
}

function toRun({ planned, cancelled, stops }: SimulatedRun): Run {
  return {
    ...unreportedRun({ ...planned, stopTimes: [] }),
    cancelled,
    stopTimes: stops.map(toStopTime),
  };
}

/** Finished runs as the backend would hold them, had it been watching the feed. */
export function snapshotOfFinishedRuns(
  timetable: Timetable,
  runs: SimulatedRun[],
  at: number,
): Snapshot {
  const liveRuns = new Map(runs.map((run) => [run.planned.id, toRun(run)]));
  return { ...emptySnapshot(timetable), feedAt: at, liveRuns };
}

import { emptySnapshot } from '@rail/api/domain/runs/advance';
import { quietCall, quietRun } from '@rail/api/domain/runs/progress';
import type { Call, Run, Snapshot } from '@rail/api/domain/runs/run';
import type { Timetable } from '@rail/api/domain/timetable/timetable';
import type { Halt, Journey } from './journey';

function callOf({ stationId, plan, arrival, departure, skipped, postings }: Halt): Call {
  const unlisted = { stationId, stopId: stationId, arrival, departure };
  const call = plan
    ? quietCall(plan)
    : quietCall({ ...unlisted, seq: 0, pickUp: true, setDown: true, headsign: null }, false);
  return Object.assign(call, {
    liveArrival: arrival,
    liveDeparture: departure,
    skipped,
    passed: true,
    outcome: skipped ? 'skipped' : 'served',
    track: skipped ? null : (postings.at(-1)?.track ?? null),
  });
}

function runOf({ planned, cancelled, halts }: Journey): Run {
  return { ...quietRun({ ...planned, calls: [] }), cancelled, calls: halts.map(callOf) };
}

/** Finished journeys as the backend would hold them, had it been watching the feed. */
export function snapshotOfPast(timetable: Timetable, journeys: Journey[], at: number): Snapshot {
  const liveRuns = new Map(journeys.map((journey) => [journey.planned.id, runOf(journey)]));
  return { ...emptySnapshot(timetable), feedAt: at, liveRuns };
}

import type { PossibleStop } from '@rail/shared/schemas/departures';
import type { PossibleExtraStop } from '../history/predictions';
import { expectedDeparture } from '../runs/progress';
import type { Run } from '../runs/run';
import type { BoardContext, BoardQuery } from './board-context';
import { destinationOf } from './rows';

function toPossibleStop(context: BoardContext, run: Run, found: PossibleExtraStop): PossibleStop {
  const { stationId, evidenceCount, runs, confidence, reason } = found.hint;
  return {
    tripId: run.id,
    tripNumber: run.number,
    lineId: run.lineId,
    destination: destinationOf(context, run),
    stationId,
    aroundAt: context.toIso(found.around, stationId),
    evidenceCount,
    runCount: runs.length,
    confidence,
    reason,
  };
}

/** The trains that leave by `until` and would serve the rider if they made a hinted extra stop. */
export function buildPossibleStops(
  context: BoardContext,
  { from, to }: BoardQuery,
  until: number,
): PossibleStop[] {
  const { now, predictions } = context;
  const atFrom = predictions.mayAlsoStop(from.id, now, until).flatMap((found) => {
    const run = context.findRun(found.runId);
    const goesOn = run?.stopTimes.some(
      ({ seq, setDown, skipped, stationId }) =>
        seq > found.hint.seq && setDown && !skipped && (!to || stationId === to.id),
    );
    return run && goesOn ? toPossibleStop(context, run, found) : [];
  });
  if (!to) return atFrom;

  const atTo = predictions.mayAlsoStop(to.id, now, Infinity).flatMap((found) => {
    const run = context.findRun(found.runId);
    const stopTime = run?.stopTimes.findLast(
      ({ seq, pickUp, skipped, stationId }) =>
        seq <= found.hint.seq && pickUp && !skipped && stationId === from.id,
    );
    if (!run || !stopTime || context.hasLeft(run, stopTime)) return [];
    if (expectedDeparture(stopTime) > until) return [];
    const departsAt = context.toIso(expectedDeparture(stopTime), from.id);
    const boarding = { stationId: from.id, seq: stopTime.seq, departsAt };
    return { ...toPossibleStop(context, run, found), boarding };
  });
  const leavesAt = ({ boarding, aroundAt }: PossibleStop): number =>
    Date.parse(boarding?.departsAt ?? aroundAt);
  return [...atFrom, ...atTo].sort((a, b) => leavesAt(a) - leavesAt(b));
}

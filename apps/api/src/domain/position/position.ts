import { perObject } from '../per-object';
import { FIX_FRESH_MS, isStale, MINUTE_MS } from '../runs/freshness';
import { leavesAt } from '../runs/progress';
import type { Run } from '../runs/run';
import type { Timetable } from '../timetable/timetable';
import { alongPath, isNearShape, type Point } from './geometry';
import { legPath, riderCalls, SHAPE_REACH_METRES } from './paths';

/** Earlier than this before its start, a vehicle is likely still on its previous run. */
export const AT_ORIGIN_MS = 15 * MINUTE_MS;

export interface Position extends Point {
  /** The time of the fix, or of the last word that the estimate rests on. */
  at: number;
  source: 'Reported' | 'Estimated';
}

const checked = perObject<NonNullable<Run['fix']>, { onShape?: boolean }>(() => ({}));

function freshFix(timetable: Timetable, { fix, shapeId }: Run, now: number): Position | null {
  if (!fix || now - fix.at >= FIX_FRESH_MS) return null;
  const shape = shapeId === null ? undefined : timetable.shape(shapeId);
  const onShape = !shape || (checked(fix).onShape ??= isNearShape(shape, fix, SHAPE_REACH_METRES));
  return onShape ? { ...fix, source: 'Reported' } : null;
}

/** Where a train is. `run` must be as of `now`. Finished, cancelled and stale runs have none. */
export function positionOf(timetable: Timetable, run: Run, now: number): Position | null {
  if (run.cancelled) return null;
  const calls = riderCalls(timetable, run).filter((call) => !call.skipped);
  const index = calls.findIndex((call) => !call.passed);
  const [last, next] = [calls[index - 1], calls[index]];
  if (!next || (!last && leavesAt(next) - now > AT_ORIGIN_MS)) return null;

  const reported = freshFix(timetable, run, now);
  if (reported || !last || isStale(run.heardAt ?? now, now)) return reported;

  const elapsed = (now - leavesAt(last)) / Math.max(1, next.arrival - last.departure);
  const share = Math.min(1, Math.max(0, elapsed));
  const { lat, lon } = alongPath(legPath(timetable, run, last.stationId, next.stationId), share);
  return { lat, lon, at: run.heardAt ?? leavesAt(last), source: 'Estimated' };
}

import { POSITION_MAX_AGE_MS } from '@rail/shared/rules/freshness';
import { weakMemoize } from '../weak-memoize';
import { isStale, MINUTE_MS } from '../runs/freshness';
import { expectedDeparture, lastReportedAt } from '../runs/progress';
import type { Run } from '../runs/run';
import type { Timetable } from '../timetable/timetable';
import { pointAlongPath, isNearShape, type Point } from './geometry';
import { pathBetweenStations, passengerStopTimes, MAX_DISTANCE_FROM_SHAPE_METRES } from './paths';

/** Earlier than this before its start, a vehicle is likely still on its previous run. */
export const SHOW_BEFORE_START_MS = 15 * MINUTE_MS;

export interface RunPosition extends Point {
  /** The time of the fix, or of the last report that the estimate rests on. */
  at: number;
  source: 'Reported' | 'Estimated';
}

const onShapeCache = weakMemoize<NonNullable<Run['fix']>, { onShape?: boolean }>(() => ({}));

function freshGpsPosition(
  timetable: Timetable,
  { fix, shapeId }: Run,
  now: number,
): RunPosition | null {
  if (!fix || now - fix.at >= POSITION_MAX_AGE_MS) return null;
  const shape = shapeId === null ? undefined : timetable.shape(shapeId);
  const onShape =
    !shape ||
    (onShapeCache(fix).onShape ??= isNearShape(shape, fix, MAX_DISTANCE_FROM_SHAPE_METRES));
  return onShape ? { ...fix, source: 'Reported' } : null;
}

/** Where a train is. `run` must be as of `now`. Finished, cancelled and stale runs have none. */
export function runPositionAt(timetable: Timetable, run: Run, now: number): RunPosition | null {
  if (run.cancelled) return null;
  const stopTimes = passengerStopTimes(timetable, run).filter((stopTime) => !stopTime.skipped);
  const index = stopTimes.findIndex((stopTime) => !stopTime.passed);
  const [last, next] = [stopTimes[index - 1], stopTimes[index]];
  if (!next || (!last && expectedDeparture(next) - now > SHOW_BEFORE_START_MS)) return null;

  const reported = freshGpsPosition(timetable, run, now);
  if (reported || !last || isStale(lastReportedAt(run) ?? now, now)) return reported;

  const elapsed = (now - expectedDeparture(last)) / Math.max(1, next.arrival - last.departure);
  const share = Math.min(1, Math.max(0, elapsed));
  const { lat, lon } = pointAlongPath(
    pathBetweenStations(timetable, run, last.stationId, next.stationId),
    share,
  );
  return { lat, lon, at: run.heardAt ?? expectedDeparture(last), source: 'Estimated' };
}

import type { ShapesReply, TripShapeReply } from '@rail/shared/schemas/stations';
import { LRUCache } from 'lru-cache';
import simplify from 'simplify-js';
import { runToCompletion, type SlicedTask } from '../sliced-task';
import { weakMemoize } from '../weak-memoize';
import { DAYS_AHEAD } from '../runs/day-index';
import { isPassengerStop } from '../runs/progress';
import { stationsById } from '../runs/stations';
import type { ScheduledRun, Timetable } from '../timetable/timetable';
import { shiftDate } from '../timetable/time-zone';
import { sliceShape, roundCoordinate, type Point } from './geometry';

/** A station or a train further than this from a shape is not on it. */
export const MAX_DISTANCE_FROM_SHAPE_METRES = 1000;
/** About ten metres. */
const SIMPLIFY_DEGREES = 0.0001;
const LINE_SHAPES_TRIED = 4;

const legPathCache = weakMemoize<Timetable, LRUCache<string, Point[]>>(
  () => new LRUCache({ maxSize: 500_000, sizeCalculation: (path) => path.length }),
);

/** A run's way between two stations: along its shape, else its line's, else straight. */
export function legPath(
  timetable: Timetable,
  run: ScheduledRun,
  from: string,
  to: string,
): Point[] {
  const key = [run.shapeId, run.lineId, from, to].join('\n');
  const cached = legPathCache(timetable).get(key);
  if (cached) return cached;
  const [start, end] = [stationsById(timetable).get(from)!, stationsById(timetable).get(to)!];
  const shapeIds = [run.shapeId, ...timetable.shapeIdsOf(run.lineId).slice(0, LINE_SHAPES_TRIED)];
  let path: Point[] | null = null;
  for (const id of shapeIds) {
    const shape = id === null ? undefined : timetable.shape(id);
    if (shape) path ??= sliceShape(shape, start, end, MAX_DISTANCE_FROM_SHAPE_METRES);
  }
  legPathCache(timetable).set(key, (path ??= [start, end]));
  return path;
}

export function passengerStopTimes<R extends ScheduledRun>(
  timetable: Timetable,
  run: R,
): R['calls'][number][] {
  const stations = stationsById(timetable);
  return run.calls.filter(
    (stopTime) => isPassengerStop(stopTime) && stations.has(stopTime.stationId),
  );
}

export function* runLegs(timetable: Timetable, run: ScheduledRun): SlicedTask<Point[][]> {
  const ids = passengerStopTimes(timetable, run).map((stopTime) => stopTime.stationId);
  const legs: Point[][] = [];
  for (let at = 1; at < ids.length; at += 1) {
    yield void legs.push(legPath(timetable, run, ids[at - 1]!, ids[at]!));
  }
  return legs;
}

const runPathCache = weakMemoize<ScheduledRun, Partial<TripShapeReply>>(() => ({}));

/** A run's whole way, simplified for a map. */
export function runPath(timetable: Timetable, run: ScheduledRun): TripShapeReply['points'] {
  return (runPathCache(run).points ??= simplify(
    runToCompletion(runLegs(timetable, run)).flatMap((leg) =>
      leg.map(({ lat, lon }) => ({ x: lon, y: lat })),
    ),
    SIMPLIFY_DEGREES,
  ).map(({ x, y }) => [roundCoordinate(y), roundCoordinate(x)]));
}

/** For each line, as few trains as reach all its stations in the week from `date`. */
function* representativeRuns(timetable: Timetable, date: string): SlicedTask<ScheduledRun[]> {
  const { firstDate, lastDate } = timetable;
  const latest = shiftDate(lastDate, 1 - DAYS_AHEAD);
  const start = [firstDate, date < latest ? date : latest].sort()[1]!;
  const byLength: ScheduledRun[][] = [];
  for (let day = 0; day < DAYS_AHEAD; day += 1) {
    for (const run of yield* timetable.runsOnInSlices(shiftDate(start, day))) {
      (byLength[run.calls.length] ??= []).push(run);
    }
    yield;
  }
  const reached = new Map(timetable.lines.map(({ id }) => [id, new Set<string>()]));
  const chosen: ScheduledRun[] = [];
  for (const run of byLength.reverse().flat()) {
    const stations = reached.get(run.lineId)!;
    const before = stations.size;
    for (const stopTime of run.calls)
      if (isPassengerStop(stopTime)) stations.add(stopTime.stationId);
    if (stations.size > before) chosen.push(run);
    yield;
  }
  return chosen;
}

const networkShapeCache = new WeakMap<Timetable, ShapesReply['shapes']>();

/** Draws the whole railway afresh, as it runs in the week from `date`. */
export function* buildNetworkShapes(
  timetable: Timetable,
  date: string,
): SlicedTask<ShapesReply['shapes']> {
  const shapes: ShapesReply['shapes'] = [];
  for (const run of yield* representativeRuns(timetable, date)) {
    yield* runLegs(timetable, run);
    shapes.push({ lineId: run.lineId, points: runPath(timetable, run) });
  }
  networkShapeCache.set(timetable, shapes);
  return shapes;
}

/** The railway as it was last drawn. */
export function networkShapes(timetable: Timetable, date: string): ShapesReply['shapes'] {
  return networkShapeCache.get(timetable) ?? runToCompletion(buildNetworkShapes(timetable, date));
}

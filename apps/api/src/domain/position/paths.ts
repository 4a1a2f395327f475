import type { ShapesReply, TripShapeReply } from '@rail/shared/calls/stations';
import { LRUCache } from 'lru-cache';
import simplify from 'simplify-js';
import { atOnce, type Chores } from '../chores';
import { perObject } from '../per-object';
import { DAYS_AHEAD } from '../runs/day-index';
import { isForRiders } from '../runs/progress';
import { stationsOf } from '../runs/stations';
import type { PlannedRun, Timetable } from '../timetable/timetable';
import { shiftDate } from '../timetable/zone';
import { cutShape, rounded, type Point } from './geometry';

/** A station or a train further than this from a shape is not on it. */
export const SHAPE_REACH_METRES = 1000;
/** About ten metres. */
const SIMPLIFY_DEGREES = 0.0001;
const LINE_SHAPES_TRIED = 4;

const legsOf = perObject<Timetable, LRUCache<string, Point[]>>(
  () => new LRUCache({ maxSize: 500_000, sizeCalculation: (path) => path.length }),
);

/** A run's way between two stations: along its shape, else its line's, else straight. */
export function legPath(timetable: Timetable, run: PlannedRun, from: string, to: string): Point[] {
  const key = [run.shapeId, run.lineId, from, to].join('\n');
  const known = legsOf(timetable).get(key);
  if (known) return known;
  const [start, end] = [stationsOf(timetable).get(from)!, stationsOf(timetable).get(to)!];
  const shapeIds = [run.shapeId, ...timetable.shapeIdsOf(run.lineId).slice(0, LINE_SHAPES_TRIED)];
  let path: Point[] | null = null;
  for (const id of shapeIds) {
    const shape = id === null ? undefined : timetable.shape(id);
    if (shape) path ??= cutShape(shape, start, end, SHAPE_REACH_METRES);
  }
  legsOf(timetable).set(key, (path ??= [start, end]));
  return path;
}

export function riderCalls<R extends PlannedRun>(
  timetable: Timetable,
  run: R,
): R['calls'][number][] {
  const stations = stationsOf(timetable);
  return run.calls.filter((call) => isForRiders(call) && stations.has(call.stationId));
}

export function* runLegs(timetable: Timetable, run: PlannedRun): Chores<Point[][]> {
  const ids = riderCalls(timetable, run).map((call) => call.stationId);
  const legs: Point[][] = [];
  for (let at = 1; at < ids.length; at += 1) {
    yield void legs.push(legPath(timetable, run, ids[at - 1]!, ids[at]!));
  }
  return legs;
}

const drawn = perObject<PlannedRun, Partial<TripShapeReply>>(() => ({}));

/** A run's whole way, simplified for a map. */
export function runPath(timetable: Timetable, run: PlannedRun): TripShapeReply['points'] {
  return (drawn(run).points ??= simplify(
    atOnce(runLegs(timetable, run)).flatMap((leg) =>
      leg.map(({ lat, lon }) => ({ x: lon, y: lat })),
    ),
    SIMPLIFY_DEGREES,
  ).map(({ x, y }) => [rounded(y), rounded(x)]));
}

/** For each line, as few trains as reach all its stations in the week from `date`. */
function* mapRuns(timetable: Timetable, date: string): Chores<PlannedRun[]> {
  const { firstDate, lastDate } = timetable;
  const latest = shiftDate(lastDate, 1 - DAYS_AHEAD);
  const start = [firstDate, date < latest ? date : latest].sort()[1]!;
  const byLength: PlannedRun[][] = [];
  for (let day = 0; day < DAYS_AHEAD; day += 1) {
    for (const run of yield* timetable.unpack(shiftDate(start, day))) {
      (byLength[run.calls.length] ??= []).push(run);
    }
    yield;
  }
  const reached = new Map(timetable.lines.map(({ id }) => [id, new Set<string>()]));
  const chosen: PlannedRun[] = [];
  for (const run of byLength.reverse().flat()) {
    const stations = reached.get(run.lineId)!;
    const before = stations.size;
    for (const call of run.calls) if (isForRiders(call)) stations.add(call.stationId);
    if (stations.size > before) chosen.push(run);
    yield;
  }
  return chosen;
}

const railways = new WeakMap<Timetable, ShapesReply['shapes']>();

/** Draws the whole railway afresh, as it runs in the week from `date`. */
export function* drawRailway(timetable: Timetable, date: string): Chores<ShapesReply['shapes']> {
  const shapes: ShapesReply['shapes'] = [];
  for (const run of yield* mapRuns(timetable, date)) {
    yield* runLegs(timetable, run);
    shapes.push({ lineId: run.lineId, points: runPath(timetable, run) });
  }
  railways.set(timetable, shapes);
  return shapes;
}

/** The railway as it was last drawn. */
export function railwayPaths(timetable: Timetable, date: string): ShapesReply['shapes'] {
  return railways.get(timetable) ?? atOnce(drawRailway(timetable, date));
}

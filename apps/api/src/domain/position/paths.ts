import type { ShapesReply, TripShapeReply } from '@rail/shared/schemas/stations';
import { LRUCache } from 'lru-cache';
import simplify from 'simplify-js';
import { runToCompletion, type SlicedTask } from '../sliced-task';
import { weakMemoize } from '../weak-memoize';
import { LOOK_AHEAD_DAYS } from '../runs/day-index';
import { isPassengerStop } from '../runs/progress';
import { stationsById } from '../runs/stations';
import type { ScheduledRun, Timetable } from '../timetable/timetable';
import { shiftDate } from '../timetable/time-zone';
import { stationIdAt } from '../timetable/packed';
import { tripAndJoinedParts } from '../timetable/trip-lookups';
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
export function pathBetweenStations(
  timetable: Timetable,
  run: ScheduledRun,
  from: string,
  to: string,
): Point[] {
  const parts = run.parts ?? [run];
  let key = `${from}\n${to}`;
  for (const { shapeId, lineId } of parts) key += `\n${shapeId}\n${lineId}`;
  const cached = legPathCache(timetable).get(key);
  if (cached) return cached;
  const [start, end] = [stationsById(timetable).get(from)!, stationsById(timetable).get(to)!];
  const shapeIds = [
    ...parts.map(({ shapeId }) => shapeId),
    ...parts.flatMap(({ lineId }) => timetable.shapeIdsOf(lineId).slice(0, LINE_SHAPES_TRIED)),
  ];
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
): R['stopTimes'][number][] {
  const stations = stationsById(timetable);
  return run.stopTimes.filter(
    (stopTime) => isPassengerStop(stopTime) && stations.has(stopTime.stationId),
  );
}

export function* runLegPaths(timetable: Timetable, run: ScheduledRun): SlicedTask<Point[][]> {
  const ids = passengerStopTimes(timetable, run).map((stopTime) => stopTime.stationId);
  const legs: Point[][] = [];
  for (let at = 1; at < ids.length; at += 1) {
    yield void legs.push(pathBetweenStations(timetable, run, ids[at - 1]!, ids[at]!));
  }
  return legs;
}

const runPathCache = weakMemoize<ScheduledRun, Partial<TripShapeReply>>(() => ({}));

/** A run's whole way, simplified for a map. */
export function runPath(timetable: Timetable, run: ScheduledRun): TripShapeReply['points'] {
  return (runPathCache(run).points ??= simplify(
    runToCompletion(runLegPaths(timetable, run)).flatMap((leg) =>
      leg.map(({ lat, lon }) => ({ x: lon, y: lat })),
    ),
    SIMPLIFY_DEGREES,
  ).map(({ x, y }) => [roundCoordinate(y), roundCoordinate(x)]));
}

/** For each line, as few trains as reach all its stations in the week from `date`. */
function* representativeRuns(timetable: Timetable, date: string): SlicedTask<ScheduledRun[]> {
  const { firstDate, lastDate } = timetable;
  const latest = shiftDate(lastDate, 1 - LOOK_AHEAD_DAYS);
  const start = [firstDate, date < latest ? date : latest].sort()[1]!;
  const { packed } = timetable;
  const { trips, stopTimes, routes } = packed;
  const byLength: number[][] = [];
  for (let day = 0; day < LOOK_AHEAD_DAYS; day += 1) {
    for (const joined of timetable.day(shiftDate(start, day)).trips) {
      // Each part of a through train is drawn in the colour of its own line.
      const [, ...parts] = tripAndJoinedParts(packed, joined);
      for (const trip of parts.length > 0 ? parts : [joined]) {
        (byLength[trips.stopTimeCount[trip]!] ??= []).push(trip);
      }
    }
    yield;
  }
  const reached = new Map(timetable.lines.map(({ id }) => [id, new Set<string>()]));
  const chosen: ScheduledRun[] = [];
  for (const trip of byLength.reverse().flat()) {
    const stations = reached.get(routes[trips.route[trip]!]!.lineId)!;
    const [before, first] = [stations.size, trips.firstStopTime[trip]!];
    for (let row = first; row < first + trips.stopTimeCount[trip]!; row += 1) {
      if (stopTimes.access[row]) stations.add(stationIdAt(packed, row));
    }
    if (stations.size > before) chosen.push(timetable.day(start).run(trip));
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
    yield* runLegPaths(timetable, run);
    shapes.push({ lineId: run.lineId, points: runPath(timetable, run) });
  }
  networkShapeCache.set(timetable, shapes);
  return shapes;
}

/** The railway as it was last drawn. */
export function networkShapes(timetable: Timetable, date: string): ShapesReply['shapes'] {
  return networkShapeCache.get(timetable) ?? runToCompletion(buildNetworkShapes(timetable, date));
}

import type { Station } from '@rail/shared/schemas/stations';
import { LRUCache } from 'lru-cache';
import { isPassengerStop } from '../runs/progress';
import { trainLabelsAtStop } from '../timetable/run-parts';
import type { ScheduledRun, Timetable } from '../timetable/timetable';
import { weakMemoize } from '../weak-memoize';

const MAX_TRAINS = 4;

/** Stations that a rider passes on one line. A null direction is either. */
export interface RouteSection {
  lineId: string;
  directionId: number | null;
  stationIds: Set<string>;
  /** The stations, in order, of each ride that uses this section. */
  paths: string[][];
}

/** A train's stops from `first` to `last`, as indexes. */
interface Ride {
  run: ScheduledRun;
  first: number;
  last: number;
}

function toSections(rides: Ride[]): RouteSection[] {
  const sections = new Map<string, RouteSection>();
  for (const { run, first, last } of rides) {
    const stops = run.stopTimes.slice(first, last + 1);
    const path = stops.map(({ stationId }) => stationId);
    for (const { stationId, seq } of stops) {
      const { lineId, directionId } = trainLabelsAtStop(
        run,
        Math.min(seq, run.stopTimes[Math.max(first, last - 1)]!.seq),
      );
      const key = `${directionId} ${lineId}`;
      if (!sections.has(key))
        sections.set(key, { lineId, directionId, stationIds: new Set(), paths: [] });
      const { stationIds, paths } = sections.get(key)!;
      stationIds.add(stationId);
      if (paths.at(-1) !== path) paths.push(path);
    }
  }
  return [...sections.values()];
}

export function routeSectionsOfRun(run: ScheduledRun): RouteSection[] {
  return toSections([{ run, first: 0, last: run.stopTimes.length - 1 }]);
}

/** Whether a run, boarded at the stop at `index`, takes a rider further along a section of a route. */
export function servesSection(route: RouteSection[], run: ScheduledRun, index: number): boolean {
  const boarding = run.stopTimes[index]!;
  const goesAlong = (path: string[]): boolean => {
    const start = path.indexOf(boarding.stationId);
    return (
      start >= 0 &&
      run.stopTimes
        .slice(index + 1)
        .some(({ stationId, setDown }) => setDown && path.includes(stationId, start + 1))
    );
  };
  const { lineId } = trainLabelsAtStop(run, boarding.seq);
  return (
    boarding.pickUp &&
    route.some((section) => section.lineId === lineId && section.paths.some(goesAlong))
  );
}

/** Every ride that lies on a way from one station to another with the fewest trains, whatever the hour. */
function ridesBetween(ridesFrom: (stationId: string) => Ride[], from: string, to: string): Ride[] {
  const seen = new Set([from]);
  /** For each number of trains, the rides to the stations that it first reaches. */
  const rounds: Ride[][] = [];
  const endOf = ({ run, last }: Ride): string => run.stopTimes[last]!.stationId;
  for (let starts = [from]; !seen.has(to) && rounds.length < MAX_TRAINS;) {
    const rides: Ride[] = [];
    for (const { run, first } of starts.flatMap(ridesFrom)) {
      run.stopTimes.forEach(({ stationId, setDown }, last) => {
        if (last > first && setDown && !seen.has(stationId)) rides.push({ run, first, last });
      });
    }
    rounds.push(rides);
    starts = [...new Set(rides.map(endOf))];
    for (const stationId of starts) seen.add(stationId);
  }
  let ends = new Set([to]);
  return rounds.reverse().flatMap((rides) => {
    const used = rides.filter((ride) => ends.has(endOf(ride)));
    ends = new Set(used.map(({ run, first }) => run.stopTimes[first]!.stationId));
    return used;
  });
}

const stoppingPattern = weakMemoize(({ lineId, directionId, stopTimes }: ScheduledRun) =>
  [
    lineId,
    directionId,
    ...stopTimes.filter(isPassengerStop).map(({ stationId }) => stationId),
  ].join('\n'),
);

interface Caches {
  boardings: LRUCache<string, Ride[]>;
  routes: LRUCache<string, RouteSection[]>;
}

const caches = weakMemoize<Timetable, Caches>(() => ({
  boardings: new LRUCache({ max: 2000 }),
  routes: new LRUCache({ max: 10_000 }),
}));

/** One boarding for each stopping pattern that leaves a station on a date. */
function boardingsAt(timetable: Timetable, date: string, stationId: string): Ride[] {
  const { boardings } = caches(timetable);
  let found = boardings.get(date + stationId);
  if (found) return found;
  const departures = timetable.day(date).departures(stationId);
  const byPattern = new Map(departures.map((one) => [one.index + stoppingPattern(one.run), one]));
  found = [...byPattern.values()].map(({ run, index }) => ({ run, first: index, last: index }));
  boardings.set(date + stationId, found);
  return found;
}

/**
 * The lines, directions and stations of a rider's way on a date, across any changes. With no `to`,
 * those of the trains that leave `from`.
 */
export function riderRouteSections(
  timetable: Timetable,
  date: string,
  from: Station,
  to?: Station,
): RouteSection[] {
  const { routes } = caches(timetable);
  const key = `${date}${from.id}\n${to?.id ?? ''}`;
  let route = routes.get(key);
  if (route) return route;
  const ridesFrom = (stationId: string): Ride[] => boardingsAt(timetable, date, stationId);
  const ridden = toSections(to ? ridesBetween(ridesFrom, from.id, to.id) : ridesFrom(from.id));
  // Where a line has no train for the rider, an alert may well say why.
  const ends = to ? (ridden.length > 0 ? [] : [from, to]) : [from];
  const unserved = ends.flatMap(({ id, lineIds }) =>
    lineIds
      .filter((lineId) => !ridden.some((section) => section.lineId === lineId))
      .map((lineId) => ({ lineId, directionId: null, stationIds: new Set([id]), paths: [] })),
  );
  routes.set(key, (route = [...ridden, ...unserved]));
  return route;
}

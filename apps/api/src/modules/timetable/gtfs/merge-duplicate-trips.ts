import { addToGroup, groupBy } from '../../../domain/group-by';
import { busiestDayTotal, intersectDaySets } from '../../../domain/timetable/day-set';
import { TRIP_FLAG_BUS, ACCESS_PICK_UP } from '../../../domain/timetable/packed';
import { isSameStopTime } from '../../../domain/timetable/run-parts';
import type { FeedTrip } from './read-trips';
import { concatStops, type TrainCombiner, type TrainBuilder, type TrainStop } from './trains';

const MINUTE_SECONDS = 60;

/** Makes one train of trips that have the same number, and share stops at the same times. */
export function mergeDuplicateTrips(builder: TrainBuilder, trips: FeedTrip[]): void {
  for (const [number, namesakes] of groupBy(trips, (trip) => trip.number)) {
    if (!number || namesakes.length < 2) continue;
    const days = namesakes.map((trip) => trip.days!);
    if (busiestDayTotal(days, Array(days.length).fill(1)) < 2) continue;
    const pairs = findOverlaps(builder, namesakes);
    for (const combiner of [mergeContainedTrip, extend, combineConvergingTrips]) {
      for (const [a, b] of pairs) builder.combine(a, b, 0, combiner);
    }
  }
}

/** The pairs in which the first trip ends at a station that the second reaches at that time. */
function findOverlaps(builder: TrainBuilder, trips: FeedTrip[]): [FeedTrip, FeedTrip][] {
  const keysAt = ({ flags }: FeedTrip, row: number): string[] => {
    const { stationId, arrival, departure } = builder.stopAt(row);
    return [...new Set([arrival, departure])].map(
      (time) => `${flags & TRIP_FLAG_BUS} ${Math.floor(time / MINUTE_SECONDS)} ${stationId}`,
    );
  };
  const ending = new Map<string, FeedTrip[]>();
  for (const trip of trips) {
    for (const key of keysAt(trip, trip.end - 1)) addToGroup(ending, key, trip);
  }
  return trips.flatMap((b) => {
    const rows = Array.from({ length: b.end - b.start - 1 }, (_, at) => b.start + 1 + at);
    const found = rows.flatMap((row) => keysAt(b, row)).flatMap((key) => ending.get(key) ?? []);
    return [...new Set(found)]
      .filter((a) => a !== b && intersectDaySets(a.days!, b.days!).length > 0)
      .map((a): [FeedTrip, FeedTrip] => [a, b]);
  });
}

/** For the longest ending of `stops` that `others` also has, the index of each stop in `others`. */
function sharedEnding(stops: TrainStop[], others: TrainStop[]): number[] {
  const indexes: number[] = [];
  for (const stop of stops.toReversed()) {
    const before = indexes[0] ?? others.length;
    const index = others.findLastIndex(
      (other, at) => at < before && isSameStopTime(stop, other, MINUTE_SECONDS),
    );
    if (index < 0) break;
    indexes.unshift(index);
  }
  return indexes;
}

/** `others`, where riders may also do whatever the shared ending of `stops` lets them. */
function withAccessOf(stops: TrainStop[], others: TrainStop[], shared: number[]): TrainStop[] {
  const merged = others.map((stop) => ({ ...stop }));
  shared.forEach((index, at) => (merged[index]!.access |= stops.at(at - shared.length)!.access));
  return merged;
}

/** The first is only a stretch of the second. */
const mergeContainedTrip: TrainCombiner = (first, second) => {
  const shared = sharedEnding(first.stops, second.stops);
  if (shared.length < first.stops.length) return [];
  const stops = withAccessOf(first.stops, second.stops, shared);
  return [{ parts: [...second.parts, ...first.parts], stops, lastTrip: second.lastTrip }];
};

/** The first ends with the stretch that the second starts with. */
const extend: TrainCombiner = (first, second) => {
  const shared = sharedEnding(first.stops, second.stops);
  if (shared.length < 2 || shared[0] !== 0) return [];
  const [start, ...onward] = withAccessOf(first.stops, second.stops, shared);
  const { seq, arrival } = first.stops.at(-shared.length)!;
  const head = [
    ...first.stops.slice(0, -shared.length),
    { ...start!, seq, arrival: Math.min(arrival, start!.departure) },
  ];
  const parts = [...first.parts, ...second.parts];
  return [{ parts, stops: concatStops(head, onward), lastTrip: second.lastTrip }];
};

/**
 * They come from different stations and go on as one. Both stay, so that each origin has its direct
 * train, but only the second takes riders on along the shared stretch.
 */
const combineConvergingTrips: TrainCombiner = (first, second) => {
  const shared = sharedEnding(first.stops, second.stops);
  const from = first.stops.length - shared.length;
  const isDoubled = ({ access }: TrainStop, at: number): boolean =>
    at >= from &&
    at < first.stops.length - 1 &&
    !!(access & second.stops[shared[at - from]!]!.access & ACCESS_PICK_UP);
  if (!first.stops.some(isDoubled)) return [];
  const stops = first.stops.map((stop, at) =>
    isDoubled(stop, at) ? { ...stop, access: stop.access & ~ACCESS_PICK_UP } : stop,
  );
  return [{ ...first, stops }, second];
};

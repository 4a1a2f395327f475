import { z } from 'zod';

/** A From and a To. Both directions are one trip for saving and for the list of recent ones. */
export const stationPair = z.object({ fromId: z.string(), toId: z.string() });
export type StationPair = z.infer<typeof stationPair>;

/** The rider had this direction on screen at this time. */
export const stationPairViewSchema = stationPair.extend({ atMs: z.number() });
type StationPairView = z.infer<typeof stationPairViewSchema>;

const HOUR_MS = 3_600_000;
const MAX_VIEWS = 120;
const MAX_RECENT_TRIPS = 3;
/** Views this close in time of day count towards the usual direction. */
const SIMILAR_TIME_MIN = 150;

export function reverseStationPair({ fromId, toId }: StationPair): StationPair {
  return { fromId: toId, toId: fromId };
}

function isSameDirection(a: StationPair, b: StationPair): boolean {
  return a.fromId === b.fromId && a.toId === b.toId;
}

export function isSameStationPair(a: StationPair, b: StationPair): boolean {
  return isSameDirection(a, b) || isSameDirection(a, reverseStationPair(b));
}

/** Newest first. Within an hour only a trip's last direction counts, so a swap corrects the record. */
export function withStationPairView(
  views: readonly StationPairView[],
  view: StationPairView,
): StationPairView[] {
  const others = views.filter(
    (old) => !isSameStationPair(old, view) || Math.abs(view.atMs - old.atMs) >= HOUR_MS,
  );
  return [view, ...others].slice(0, MAX_VIEWS);
}

/** On the phone's own clock, since a habit follows it through daylight saving. */
function minuteOfDay(ms: number): number {
  const date = new Date(ms);
  return date.getHours() * 60 + date.getMinutes();
}

/** The direction most often viewed around this time of day. With no majority, the one given. */
export function usualDirection(
  trip: StationPair,
  views: readonly StationPairView[],
  nowMs: number,
): StationPair {
  const similar = views.filter(({ atMs }) => {
    const apart = Math.abs(minuteOfDay(atMs) - minuteOfDay(nowMs));
    return Math.min(apart, 24 * 60 - apart) <= SIMILAR_TIME_MIN;
  });
  const count = (direction: StationPair): number =>
    similar.filter((view) => isSameDirection(view, direction)).length;
  return count(reverseStationPair(trip)) > count(trip) ? reverseStationPair(trip) : trip;
}

/** Never for a trip that the rider has just chosen, or looked at within the hour. */
export function shouldReverse(
  trip: StationPair,
  views: readonly StationPairView[],
  nowMs: number,
): boolean {
  const [last] = views;
  if (!last || !isSameDirection(last, trip) || nowMs - last.atMs < HOUR_MS) return false;
  return !isSameDirection(usualDirection(trip, views, nowMs), trip);
}

/** The trips last viewed, each once, apart from those in `except`. */
export function recentStationPairs(
  views: readonly StationPair[],
  except: readonly StationPair[],
): StationPair[] {
  return views
    .filter((view, index) => views.findIndex((other) => isSameStationPair(other, view)) === index)
    .filter((view) => !except.some((trip) => isSameStationPair(trip, view)))
    .slice(0, MAX_RECENT_TRIPS);
}

import { LRUCache } from 'lru-cache';
import { NO_INDEX } from '../timetable/packed';
import { weakMemoize } from '../weak-memoize';
import { bestArrivals, type Arrival } from './best-arrivals';
import type { HopIndex } from './hop-index';
import { HOUR_SECONDS, SEARCH_BACKWARD, SEARCH_FORWARD, type SearchDirection } from './hops';
import { ProfileScan } from './scan';
import type { Itinerary, ItineraryRide } from './search-run';
import { stopIndexOf } from './stop-index';
import type { StationLink, TransferRules } from './transfer-rules';

export const MAX_CONNECTION_SECONDS = 24 * HOUR_SECONDS;
/** A search looks at its results this often at first, and less often as it goes on. */
const FIRST_STEP_SECONDS = 20 * 60;
const MAX_SHARED_SCAN_BYTES = 64_000_000;

/** Times are seconds. Going backward, "start", "later" and "before" are all mirrored. */
export interface ItineraryQuery {
  fromStationId: string;
  toStationId: string;
  direction: SearchDirection;
  /** When to leave at or to arrive by, counted from 1970. */
  time: number;
  /** How many results are wanted. */
  count?: number;
  /** How long after `time` a result may start, and may end. */
  startWithin?: number;
  endWithin?: number;
  /** How long before `time` a result may start. Such a result is not counted. */
  overdue?: number;
  /** All who leave one station now share one scan, wherever they go. */
  leavesNow?: boolean;
  /** For a rider who is on a train, and not at the first station: the rides that they can finish. */
  ridesUnderWay?: ItineraryRide[];
}

/** The station itself, and those a walk away. Nobody walks all the way, and takes a train as well. */
function stationsOnFoot(links: readonly StationLink[], otherEnd: number): StationLink[] {
  return links.filter(({ station, walk }) => walk !== NO_INDEX && station !== otherEnd);
}

const sharedScans = weakMemoize<HopIndex, (rules: TransferRules) => LRUCache<string, ProfileScan>>(
  () =>
    weakMemoize(
      () =>
        new LRUCache({
          maxSize: MAX_SHARED_SCAN_BYTES,
          sizeCalculation: (scan) => scan.byteLength,
        }),
    ),
);

/** What a scan has found so far that the query allows, with times counted from the query's. */
function arrivalsFor(query: ItineraryQuery, scan: ProfileScan, ends: StationLink[]): Arrival[] {
  const { direction, overdue = 0, endWithin = MAX_CONNECTION_SECONDS } = query;
  const { labels } = scan;
  const zero = (direction * query.time - scan.firstTime) | 0;
  const arrivals: Arrival[] = [];
  for (const { station, walk: lastWalk } of ends) {
    for (const label of scan.arrivalsAt(station)) {
      const start = labels.start(label) - zero;
      const time = labels.time(label) + lastWalk - zero;
      if (start >= -overdue && time <= Math.min(endWithin, start + MAX_CONNECTION_SECONDS))
        arrivals.push({ start, time, changes: labels.changes(label), label, lastWalk });
    }
  }
  return arrivals;
}

/** Takes a scan on until nothing that it has still to read can change the results. */
function scanUntilFinal(
  query: ItineraryQuery,
  scan: ProfileScan,
  origins: StationLink[],
  ends: StationLink[],
): Arrival[] {
  const { count = Infinity, startWithin = Infinity, endWithin = MAX_CONNECTION_SECONDS } = query;
  const zero = query.direction * query.time - scan.firstTime;
  const longestWalk = Math.max(0, ...origins.map(({ walk }) => walk));
  scan.scanUntil(zero + (query.startWithin ?? FIRST_STEP_SECONDS));
  for (;;) {
    const best = bestArrivals(arrivalsFor(query, scan, ends), count, startWithin);
    const last = Math.min(endWithin, Math.max(best.finalAfter, best.lastStart + longestWalk));
    const scanned = scan.scannedUntil - zero;
    if (scanned > last) return best.listed;
    scan.scanUntil(zero + Math.min(last + 1, scanned + FIRST_STEP_SECONDS + (scanned >> 3)));
  }
}

/** The unbeaten itineraries in the order of arrival, or going backward, the latest departure first. */
export function searchItineraries(
  network: HopIndex,
  rules: TransferRules,
  query: ItineraryQuery,
): Itinerary[] {
  const { direction, ridesUnderWay } = query;
  const isForward = direction === SEARCH_FORWARD;
  const { stations } = stopIndexOf(network.timetable);
  const [from, to] = [stations.get(query.fromStationId)!, stations.get(query.toStationId)!];
  const nearFrom = ridesUnderWay ? [] : stationsOnFoot(rules.links(SEARCH_FORWARD)[from]!, to);
  const nearTo = stationsOnFoot(rules.links(SEARCH_BACKWARD)[to]!, from);
  const [origins, ends] = isForward ? [nearFrom, nearTo] : [nearTo, nearFrom];
  const firstTime = direction * query.time - (query.overdue ?? 0);

  const shared = query.leavesNow ? sharedScans(network)(rules) : undefined;
  const key = origins.map(({ station }) => station).join();
  let scan = shared?.get(key);
  // An earlier start never beats a later one, so a scan from a little earlier gives the same results.
  if (!scan || firstTime < scan.firstTime || firstTime > scan.firstTime + HOUR_SECONDS)
    scan = new ProfileScan(network, rules, direction, firstTime, origins);
  for (const ride of ridesUnderWay ?? []) scan.addRideUnderWay(ride);
  const arrivals = scanUntilFinal(query, scan, origins, ends);
  // The cache measures only a new entry, and the scan may have grown.
  shared?.delete(key);
  shared?.set(key, scan);

  return arrivals.map(({ label, lastWalk }) => {
    const { rides, firstWalk } = scan.ridesTo(label);
    return isForward
      ? { rides, walkBefore: firstWalk, walkAfter: lastWalk }
      : { rides, walkBefore: lastWalk, walkAfter: firstWalk };
  });
}

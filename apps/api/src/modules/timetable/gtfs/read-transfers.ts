import { groupBy } from '../../../domain/group-by';
import { NO_INDEX, TRANSFER_COLUMNS, type PackedTimetable } from '../../../domain/timetable/packed';
import { GTFS_FEED_LIMITS } from './limits';
import { GrowableIntTable } from './packing';
import type { FeedRoute } from './read-routes';
import type { FeedStop } from './read-stops';
import type { FeedTrip } from './read-trips';
import type { FeedTables } from './tables';

/** The values of `transfer_type` that link two trips of one vehicle. */
export const TRANSFER_IN_SEAT = 4;
export const TRANSFER_NOT_IN_SEAT = 5;

interface TransferEnd {
  stop?: FeedStop;
  route?: FeedRoute;
  trip?: FeedTrip;
}

export interface FeedTransfer {
  from: TransferEnd;
  to: TransferEnd;
  type: number;
  minSeconds: number;
}

interface TransferLookups {
  stops: Map<string, FeedStop>;
  routes: Map<string, FeedRoute | null>;
  trips: Map<string, FeedTrip | null>;
}

/** The rows of `transfers.txt`, but for those about routes and trips that are not served. */
export async function readTransfers(
  tables: FeedTables,
  { stops, routes, trips }: TransferLookups,
): Promise<FeedTransfer[]> {
  const transfers: FeedTransfer[] = [];
  await tables.readExtra('transfers.txt', [], (row) => {
    const type = row.integer('transfer_type', TRANSFER_NOT_IN_SEAT, 0);
    const find = <T>(column: string, known: Map<string, T>, file: string): T | undefined =>
      row.text(column) ? row.reference(column, known, file) : undefined;
    function readEnd(stopId: string, routeId: string, tripId: string): TransferEnd | null {
      const trip = find(tripId, trips, 'trips.txt');
      const route = trip ? undefined : find(routeId, routes, 'routes.txt');
      if (trip === null || route === null) return null;
      if (!trip) row.required(type >= TRANSFER_IN_SEAT ? tripId : stopId);
      return { stop: find(stopId, stops, 'stops.txt'), route, trip };
    }
    const from = readEnd('from_stop_id', 'from_route_id', 'from_trip_id');
    const to = readEnd('to_stop_id', 'to_route_id', 'to_trip_id');
    const minSeconds = row.integer('min_transfer_time', GTFS_FEED_LIMITS.hours * 3600, NO_INDEX);
    if (from && to) transfers.push({ from, to, type, minSeconds });
  });
  return transfers;
}

interface PackedLookups {
  stopTimes: PackedTimetable['stopTimes'];
  usedStops: Set<FeedStop>;
  /** The rows of `packed.trips` that run as, or include, one of the feed's trips. */
  rowsOfTrip(trip: FeedTrip): number[];
}

/** A rule for a station is written out for each of its stops, unless that stop has its own. */
export function packTransfers(
  transfers: FeedTransfer[],
  { stopTimes, usedStops, rowsOfTrip }: PackedLookups,
): PackedTimetable['transfers'] {
  const children = groupBy(usedStops, ({ parent }) => parent);
  const stopsOf = ({ stop }: TransferEnd, rowByDefault: number): number[] =>
    stop
      ? [stop, ...(children.get(stop) ?? [])]
          .filter((it) => usedStops.has(it))
          .map((it) => it.index)
      : [stopTimes.stop[rowByDefault]!];
  const tripsOf = ({ trip }: TransferEnd): number[] => (trip ? rowsOfTrip(trip) : [NO_INDEX]);
  const stationCount = ({ from, to }: FeedTransfer): number =>
    Number(!!from.stop?.isStation) + Number(!!to.stop?.isStation);

  const table = new GrowableIntTable(TRANSFER_COLUMNS);
  const written = new Set<string>();
  const hasStationRules = transfers.some(stationCount);
  let count = 0;
  transfers.sort((a, b) => stationCount(a) - stationCount(b));
  for (const { from, to, type, minSeconds } of transfers) {
    const choices = [
      stopsOf(from, (from.trip?.end ?? 0) - 1),
      stopsOf(to, to.trip?.start ?? 0),
      [from.route?.index ?? NO_INDEX],
      [to.route?.index ?? NO_INDEX],
      tripsOf(from),
      tripsOf(to),
    ];
    const combinations = choices.reduce((product, { length }) => product * length, 1);
    if ((count += combinations) > GTFS_FEED_LIMITS.transferRules) {
      throw new Error(`transfers.txt makes over ${GTFS_FEED_LIMITS.transferRules} rules.`);
    }
    for (let combination = 0; combination < combinations; combination += 1) {
      const selectors = pickCombination(choices, combination);
      if (hasStationRules) {
        if (written.has(selectors.join())) continue;
        written.add(selectors.join());
      }
      table.add(...selectors, type, minSeconds);
    }
  }
  return table.finish();
}

/** The `n`th way to take one value from each list. */
function pickCombination(lists: number[][], n: number): number[] {
  let rest = n;
  return lists.map((list) => {
    const value = list[rest % list.length]!;
    rest = Math.floor(rest / list.length);
    return value;
  });
}

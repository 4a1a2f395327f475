import { withTimetableIndexes } from '../../../domain/timetable/build-indexes';
import type { Dialect } from '../../../domain/timetable/dialect';
import type { TimetableLoadReport, PackedTimetable } from '../../../domain/timetable/packed';
import { groupStops, servedStations } from './group-stations';
import { joinThroughTrains } from './join-through-trains';
import { GTFS_FEED_LIMITS } from './limits';
import { mergeDuplicateTrips } from './merge-duplicate-trips';
import { packTrips } from './pack-trips';
import { StringPool } from './packing';
import { groupLines, RAIL_ROUTE_TYPES, readAgency, readRoutes } from './read-routes';
import { readServices } from './read-services';
import { readShapes } from './read-shapes';
import { readStopTimes } from './read-stop-times';
import { readStops } from './read-stops';
import { packTransfers, readTransfers } from './read-transfers';
import { readTrips, type FeedTrip, type FeedTrips } from './read-trips';
import type { FeedTables } from './tables';
import { TrainBuilder } from './trains';

const hasStopTimes = ({ start, end }: FeedTrip): boolean => end - start > 1;

/** Reads and checks a whole feed, and packs the routes of the given types. */
export async function packFeed(
  tables: FeedTables,
  dialect: Dialect,
  routeTypes = RAIL_ROUTE_TYPES,
): Promise<PackedTimetable> {
  const { badRows } = tables;
  const texts = new StringPool();
  const { routes, leftOut } = await readRoutes(tables, dialect, routeTypes);
  const stops = await readStops(tables);
  const trips = await readTrips(tables, dialect, routes, await readServices(tables));
  const read = await readStopTimes(tables, { dialect, trips, stops, texts });
  const { stopTimes, details, unknownStops } = read;
  const transfers = await readTransfers(tables, { stops, routes, trips: trips.byId });

  const running = trips.listed.filter(
    (trip) => trip.days && hasStopTimes(trip) && trip.starts?.length !== 0,
  );
  if (running.length === 0) {
    throw badRows.refusal('No rail trip in trips.txt has both a service date and two stop times.');
  }
  const validTrips = trips.listed.filter(({ id }) => !trips.invalidIds.has(id));
  badRows.checkLoss('trips', trips.invalidIds.size, trips.invalidIds.size + validTrips.length);

  const servedRoutes = [...routes.values()].filter((route) => route !== null);
  const usedRoutes = new Set(running.map(({ route }) => route));
  const lines = groupLines(servedRoutes, usedRoutes);
  const linesAtStop = linesByStop(running, stopTimes, stops.size);
  const usedStops = new Set([...stops.values()].filter(({ index }) => linesAtStop[index]));
  badRows.checkLoss('stops', unknownStops, unknownStops + usedStops.size);
  const groupOfStop = groupStops([...stops.values()], usedStops, dialect);

  const agency = await readAgency(tables, [...usedRoutes, ...servedRoutes]);
  const shapes = await readShapes(tables, [...new Set(running.map(({ shapeId }) => shapeId))]);
  const { shapeBounds } = shapes;

  const builder = new TrainBuilder(stopTimes, groupOfStop);
  const timed = running.filter(({ starts }) => !starts);
  mergeDuplicateTrips(builder, timed);
  joinThroughTrains(builder, timed, transfers);
  const lookups = { dialect, texts, stopTimes, groupOfStop, shapeBounds };
  const { rowsOfTrip, ...packedTrips } = packTrips(running, builder, lookups);

  const { wallClockTimes } = dialect;
  const { firstDate } = packedTrips;
  return withTimetableIndexes({
    edition: tables.digest([routeTypes, wallClockTimes, [...dialect.aliases]]),
    ...agency,
    wallClockTimes,
    stations: servedStations(groupOfStop, { ...agency, firstDate, dialect, lines, linesAtStop }),
    lines,
    stops: [...stops.values()].map(({ id, index, platform }) => ({
      id,
      stationId: groupOfStop[index]!.id,
      platform,
    })),
    routes: servedRoutes.map(({ id, line, type, mode }) => ({ id, lineId: line.id, type, mode })),
    ...packedTrips,
    details,
    transfers: packTransfers(transfers, { stopTimes, usedStops, rowsOfTrip }),
    texts: texts.finish(),
    ...shapes,
    shapeIdsByLine: shapesByUse(running.filter(({ shapeId }) => shapeBounds.has(shapeId))),
    report: reportOf([...badRows.warnings(), ...leftOut], trips, validTrips),
  });
}

/** By stop index, the lines that let riders on or off there. */
function linesByStop(
  trips: FeedTrip[],
  { access, stop }: PackedTimetable['stopTimes'],
  stopCount: number,
): (Set<string> | undefined)[] {
  const lines = new Array<Set<string> | undefined>(stopCount);
  for (const { route, start, end } of trips) {
    for (let row = start; row < end; row += 1) {
      if (access[row]) (lines[stop[row]!] ??= new Set()).add(route.line.id);
    }
  }
  return lines;
}

function reportOf(
  warnings: string[],
  { listed }: FeedTrips,
  sound: FeedTrip[],
): TimetableLoadReport {
  const empty = sound.filter((trip) => !hasStopTimes(trip));
  const emptyWarning = `stop_times.txt has under two stops for ${empty.length} of ${listed.length} trips.`;
  // A few such trips are no sign of damage, unless they are most of a small railway's.
  const shareOf = ({ length }: FeedTrip[]): number =>
    length > Math.min(GTFS_FEED_LIMITS.invalidCount, listed.length / 2)
      ? length / listed.length
      : 0;
  return {
    warnings: empty.length > 0 ? [...warnings, emptyWarning] : warnings,
    shareWithoutStopTimes: shareOf(empty),
    shareWithoutDates: shareOf(sound.filter(({ days }) => !days)),
  };
}

function shapesByUse(trips: FeedTrip[]): Map<string, string[]> {
  const usesByLine = new Map<string, Map<string, number>>();
  for (const { route, shapeId } of trips) {
    const uses = usesByLine.get(route.line.id) ?? new Map<string, number>();
    usesByLine.set(route.line.id, uses.set(shapeId, (uses.get(shapeId) ?? 0) + 1));
  }
  return new Map(
    [...usesByLine].map(([lineId, uses]) => [
      lineId,
      [...uses.keys()].sort((a, b) => uses.get(b)! - uses.get(a)!),
    ]),
  );
}

import type { Line, Station } from '@rail/shared/schemas/stations';
import type { Dialect } from '../../../domain/timetable/dialect';
import { NONE, TRIP_COLUMNS, type PackedTimetable } from '../../../domain/timetable/packed';
import { LIMITS } from './limits';
import { NumberTable, equalValueRanges, StringPool } from './packing';
import { readStopTimes, type FeedStopTimes } from './read-stop-times';
import { readAgency, readRoutes } from './read-routes';
import { serviceDateRange, readServices } from './read-services';
import { readShapes } from './read-shapes';
import { readStops, type FeedStop } from './read-stops';
import { readTrips, type FeedTrip } from './read-trips';
import type { FeedTables } from './tables';

/** A trip that can run, with its rows among the calls. */
interface TripRows {
  trip: FeedTrip;
  start: number;
  end: number;
}

/** Reads and checks a whole feed, and packs its rail part. */
export async function packFeed(tables: FeedTables, dialect: Dialect): Promise<PackedTimetable> {
  const texts = new StringPool();
  const routesById = await readRoutes(tables, dialect);
  const stopsById = await readStops(tables, dialect);
  const tripsById = await readTrips(tables, dialect, routesById, await readServices(tables));
  const feedStopTimes = await readStopTimes(tables, {
    dialect,
    trips: tripsById,
    stops: stopsById,
    texts,
  });
  const tripRows = findTripRows([...tripsById.values()], feedStopTimes);
  const agency = await readAgency(tables, tripRows[0]!.trip.route);
  const shapeIds = distinct(tripRows.map(({ trip }) => trip.shapeId));
  const shapes = await readShapes(tables, shapeIds);

  const stops = [...stopsById.values()];
  const routes = [...routesById.values()].filter((route) => route !== null);
  const services = distinct(tripRows.map(({ trip }) => trip.service!));
  const [routeIndexes, serviceIndexes] = [indexesOf(routes), indexesOf(services)];
  const destinations = new Map(
    distinct(tripRows.map(({ trip }) => trip.headsign)).map((headsign) => [
      headsign,
      headsign && dialect.destination(headsign),
    ]),
  );
  const { trip: _trip, line: _line, ...stopTimes } = feedStopTimes;
  const trips = new NumberTable(TRIP_COLUMNS);
  let latest = 0;
  for (const { trip, start, end } of tripRows) {
    const lastStop = stops[stopTimes.stop[end - 1]!]!;
    for (const startTime of trip.starts ?? [stopTimes.departure[start]!]) {
      const shift = startTime - stopTimes.departure[start]!;
      latest = Math.max(latest, stopTimes.departure[end - 1]! + shift);
      trips.add(
        serviceIndexes.get(trip.service!)!,
        routeIndexes.get(trip.route)!,
        trip.direction,
        texts.indexOf(trip.id),
        texts.indexOf(trip.number),
        texts.indexOf(destinations.get(trip.headsign) || lastStop.station.name),
        shapes.shapeBounds.has(trip.shapeId) ? texts.indexOf(trip.shapeId) : NONE,
        start,
        end - start,
        shift,
      );
    }
  }

  const usedRoutes = new Set(tripRows.map(({ trip }) => trip.route));
  const lines = new Map<string, Line>();
  for (const route of routes) {
    if (usedRoutes.has(route) && !lines.has(route.line.id)) lines.set(route.line.id, route.line);
  }
  return {
    edition: tables.digest(),
    ...agency,
    ...serviceDateRange(services),
    // At least one day, since a train due before midnight can run late into the next.
    lookBackDays: Math.max(1, Math.floor(latest / 86_400 + 0.25)),
    stations: servedStations(tripRows, feedStopTimes, stops, [...lines.keys()]),
    lines: [...lines.values()],
    stops: stops.map(({ id, stationId, platform }) => ({ id, stationId, platform })),
    routes: routes.map(({ id, line }) => ({ id, lineId: line.id })),
    services,
    texts: texts.finish(),
    trips: trips.finish(),
    calls: stopTimes,
    ...shapes,
    shapeIdsByLine: shapesByUse(
      tripRows.filter(({ trip }) => shapes.shapeBounds.has(trip.shapeId)),
    ),
  };
}

const distinct = <T>(values: T[]): T[] => [...new Set(values)];
const indexesOf = <T>(values: T[]): Map<T, number> => new Map(values.map((one, at) => [one, at]));

function findTripRows(trips: (FeedTrip | null)[], stopTimes: FeedStopTimes): TripRows[] {
  const tripRows: TripRows[] = [];
  let repeatedStopTimes = 0;
  for (const [start, end] of equalValueRanges(stopTimes.trip)) {
    const trip = trips[stopTimes.trip[start]!]!;
    if (trip.service && end - start > 1) tripRows.push({ trip, start, end });
    repeatedStopTimes += (trip.starts?.length ?? 0) * (end - start);
  }
  if (repeatedStopTimes > LIMITS.repeatedStopTimes) {
    throw new Error(`frequencies.txt makes over ${LIMITS.repeatedStopTimes} stop times.`);
  }
  if (tripRows.length === 0) {
    throw new Error('No rail trip in trips.txt has both a service date and two stop times.');
  }
  return tripRows;
}

/** The stations where some train lets riders on or off, by name. */
function servedStations(
  tripRows: TripRows[],
  stopTimes: FeedStopTimes,
  stops: FeedStop[],
  lineIds: string[],
): Station[] {
  const linesAtStop = stops.map(() => new Set<string>());
  for (const { trip, start, end } of tripRows) {
    for (let row = start; row < end; row += 1) {
      if (stopTimes.access[row]) linesAtStop[stopTimes.stop[row]!]!.add(trip.route.line.id);
    }
  }
  const stations = new Map<string, Station>();
  for (const { index, station } of stops) {
    const here = linesAtStop[index]!;
    if (here.size === 0) continue;
    const known = stations.get(station.id) ?? { ...station, lineIds: [] };
    known.lineIds = lineIds.filter((id) => here.has(id) || known.lineIds.includes(id));
    stations.set(station.id, known);
  }
  return [...stations.values()].sort((a, b) => a.name.localeCompare(b.name, 'en'));
}

function shapesByUse(tripRows: TripRows[]): Map<string, string[]> {
  const usesByLine = new Map<string, Map<string, number>>();
  for (const { trip } of tripRows) {
    const uses = usesByLine.get(trip.route.line.id) ?? new Map<string, number>();
    usesByLine.set(trip.route.line.id, uses.set(trip.shapeId, (uses.get(trip.shapeId) ?? 0) + 1));
  }
  return new Map(
    [...usesByLine].map(([lineId, uses]) => [
      lineId,
      [...uses.keys()].sort((a, b) => uses.get(b)! - uses.get(a)!),
    ]),
  );
}

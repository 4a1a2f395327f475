import type { Line, Station } from '@rail/shared/calls/stations';
import type { Dialect } from '../../../domain/timetable/dialect';
import { NONE, TRIP_COLUMNS, type PackedTimetable } from '../../../domain/timetable/packed';
import { LIMITS } from './limits';
import { NumberTable, stretches, TextPool } from './packing';
import { readCalls, type FeedCalls } from './read-calls';
import { readAgency, readRoutes } from './read-routes';
import { dateSpan, readServices } from './read-services';
import { readShapes } from './read-shapes';
import { readStops, type FeedStop } from './read-stops';
import { readTrips, type FeedTrip } from './read-trips';
import type { Tables } from './tables';

/** A trip that can run, with its rows among the calls. */
interface Journey {
  trip: FeedTrip;
  start: number;
  end: number;
}

/** Reads and checks a whole feed, and packs its rail part. */
export async function packFeed(tables: Tables, dialect: Dialect): Promise<PackedTimetable> {
  const texts = new TextPool();
  const routesById = await readRoutes(tables, dialect);
  const stopsById = await readStops(tables, dialect);
  const tripsById = await readTrips(tables, dialect, routesById, await readServices(tables));
  const feedCalls = await readCalls(tables, { dialect, trips: tripsById, stops: stopsById, texts });
  const journeys = findJourneys([...tripsById.values()], feedCalls);
  const agency = await readAgency(tables, journeys[0]!.trip.route);
  const shapeIds = distinct(journeys.map(({ trip }) => trip.shapeId));
  const shapes = await readShapes(tables, shapeIds);

  const stops = [...stopsById.values()];
  const routes = [...routesById.values()].filter((route) => route !== null);
  const services = distinct(journeys.map(({ trip }) => trip.service!));
  const [routeIndexes, serviceIndexes] = [indexesOf(routes), indexesOf(services)];
  const destinations = new Map(
    distinct(journeys.map(({ trip }) => trip.headsign)).map((sign) => [
      sign,
      sign && dialect.destination(sign),
    ]),
  );
  const { trip: _trip, line: _line, ...calls } = feedCalls;
  const trips = new NumberTable(TRIP_COLUMNS);
  let latest = 0;
  for (const { trip, start, end } of journeys) {
    const lastStop = stops[calls.stop[end - 1]!]!;
    for (const leaves of trip.starts ?? [calls.departure[start]!]) {
      const shift = leaves - calls.departure[start]!;
      latest = Math.max(latest, calls.departure[end - 1]! + shift);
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

  const usedRoutes = new Set(journeys.map(({ trip }) => trip.route));
  const lines = new Map<string, Line>();
  for (const route of routes) {
    if (usedRoutes.has(route) && !lines.has(route.line.id)) lines.set(route.line.id, route.line);
  }
  return {
    edition: tables.digest(),
    ...agency,
    ...dateSpan(services),
    // At least one day, since a train due before midnight can run late into the next.
    lookBackDays: Math.max(1, Math.floor(latest / 86_400 + 0.25)),
    stations: servedStations(journeys, feedCalls, stops, [...lines.keys()]),
    lines: [...lines.values()],
    stops: stops.map(({ id, stationId, platform }) => ({ id, stationId, platform })),
    routes: routes.map(({ id, line }) => ({ id, lineId: line.id })),
    services,
    texts: texts.finish(),
    trips: trips.finish(),
    calls,
    ...shapes,
    shapeIdsByLine: shapesByUse(
      journeys.filter(({ trip }) => shapes.shapeBounds.has(trip.shapeId)),
    ),
  };
}

const distinct = <T>(values: T[]): T[] => [...new Set(values)];
const indexesOf = <T>(values: T[]): Map<T, number> => new Map(values.map((one, at) => [one, at]));

function findJourneys(trips: (FeedTrip | null)[], calls: FeedCalls): Journey[] {
  const journeys: Journey[] = [];
  let repeatedCalls = 0;
  for (const [start, end] of stretches(calls.trip)) {
    const trip = trips[calls.trip[start]!]!;
    if (trip.service && end - start > 1) journeys.push({ trip, start, end });
    repeatedCalls += (trip.starts?.length ?? 0) * (end - start);
  }
  if (repeatedCalls > LIMITS.repeatedCalls) {
    throw new Error(`frequencies.txt makes over ${LIMITS.repeatedCalls} stop times.`);
  }
  if (journeys.length === 0) {
    throw new Error('No rail trip in trips.txt has both a service date and two stop times.');
  }
  return journeys;
}

/** The stations where some train lets riders on or off, by name. */
function servedStations(
  journeys: Journey[],
  calls: FeedCalls,
  stops: FeedStop[],
  lineIds: string[],
): Station[] {
  const linesAtStop = stops.map(() => new Set<string>());
  for (const { trip, start, end } of journeys) {
    for (let row = start; row < end; row += 1) {
      if (calls.access[row]) linesAtStop[calls.stop[row]!]!.add(trip.route.line.id);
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

function shapesByUse(journeys: Journey[]): Map<string, string[]> {
  const usesByLine = new Map<string, Map<string, number>>();
  for (const { trip } of journeys) {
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

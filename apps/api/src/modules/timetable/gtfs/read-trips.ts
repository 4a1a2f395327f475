import type { DaySet } from '../../../domain/timetable/day-set';
import type { Dialect } from '../../../domain/timetable/dialect';
import {
  TRIP_FLAG_BUS,
  NO_INDEX,
  TRIP_FLAG_OFF_PEAK,
  TRIP_FLAG_PEAK,
} from '../../../domain/timetable/packed';
import { GTFS_FEED_LIMITS } from './limits';
import type { FeedRoute } from './read-routes';
import type { FeedServices } from './read-services';
import type { FeedTables } from './tables';

export interface FeedTrip {
  index: number;
  id: string;
  route: FeedRoute;
  /** Undefined where the calendar has no row for its service. */
  days: DaySet | undefined;
  direction: number;
  number: string;
  blockId: string;
  headsign: string;
  shapeId: string;
  flags: number;
  /** When it leaves its first stop, for a trip that `frequencies.txt` repeats. */
  starts: number[] | null;
  /** Its rows among the stop times, once those are read. Equal for a trip with none to use. */
  start: number;
  end: number;
}

export interface FeedTrips {
  /** Null for a trip that is not served. */
  byId: Map<string, FeedTrip | null>;
  /** The trips of the routes that are served, by their index. */
  listed: FeedTrip[];
  /** The ids of the trips that a bad row has cost a stop, or has left out. */
  invalidIds: Set<string>;
}

/** By `peak_offpeak`, a column that the MTA's railways add. */
const PEAK_FLAGS = [TRIP_FLAG_OFF_PEAK, TRIP_FLAG_PEAK];

export async function readTrips(
  tables: FeedTables,
  dialect: Dialect,
  routes: Map<string, FeedRoute | null>,
  services: FeedServices,
): Promise<FeedTrips> {
  const trips: FeedTrips = { byId: new Map(), listed: [], invalidIds: new Set() };
  await tables.read('trips.txt', ['route_id', 'service_id', 'trip_id'], (row) => {
    const id = row.uniqueId('trip_id', trips.byId);
    let trip: FeedTrip | null = null;
    try {
      const route = row.reference('route_id', routes, 'routes.txt');
      if (!route) return;
      const blockId = row.text('block_id');
      const number = dialect.trainNumber({ shortName: row.text('trip_short_name'), blockId });
      const isBus = route.mode === 'Bus' || dialect.isBus(number);
      trip = {
        index: trips.listed.length,
        id,
        route,
        days: services.datesOnly
          ? services.days.get(row.required('service_id'))
          : row.reference('service_id', services.days, 'a calendar file'),
        direction: row.code('direction_id', 1, NO_INDEX),
        number,
        blockId,
        headsign: row.name('trip_headsign'),
        shapeId: row.text('shape_id'),
        flags: (isBus ? TRIP_FLAG_BUS : 0) | (PEAK_FLAGS[row.code('peak_offpeak', 1, 2)] ?? 0),
        starts: null,
        start: 0,
        end: 0,
      };
      trips.listed.push(trip);
    } catch (error) {
      trips.invalidIds.add(id);
      throw error;
    } finally {
      trips.byId.set(id, trip);
    }
  });
  await readFrequencies(tables, trips);
  return trips;
}

async function readFrequencies(tables: FeedTables, trips: FeedTrips): Promise<void> {
  let repeats = 0;
  const columns = ['trip_id', 'start_time', 'end_time', 'headway_secs'];
  await tables.readIfPresent('frequencies.txt', columns, (row) => {
    const trip = row.reference('trip_id', trips.byId, 'trips.txt');
    if (!trip) return;
    // Set first: such a trip's own times are only a pattern, even if this row is bad.
    const starts = (trip.starts ??= []);
    const [from, until] = [row.time('start_time'), row.time('end_time')];
    const headway = row.integer('headway_secs', GTFS_FEED_LIMITS.hours * 3600);
    if (headway === 0) throw row.invalid('headway_secs', 'above 0');
    if (until < from) throw row.error('end_time is before start_time');
    const count = Math.ceil((until - from) / headway);
    const overLimit = (limit: string): Error =>
      new Error(row.error(`the limit is ${limit}`).message);
    if (starts.length + count > GTFS_FEED_LIMITS.repeatsOfTrip) {
      throw overLimit(
        `${GTFS_FEED_LIMITS.repeatsOfTrip} trains from one trip, and headway_secs makes more`,
      );
    }
    if ((repeats += count) > GTFS_FEED_LIMITS.tableLines)
      throw overLimit(`${GTFS_FEED_LIMITS.tableLines} trips`);
    for (let start = from; start < until; start += headway) starts.push(start);
  });
  for (const trip of trips.listed) {
    if (trip.starts?.length === 0) trips.invalidIds.add(trip.id);
    trip.starts &&= [...new Set(trip.starts)];
  }
}

import type { Dialect } from '../../../domain/timetable/dialect';
import { NONE, type ServiceCalendar } from '../../../domain/timetable/packed';
import { LIMITS } from './limits';
import type { FeedRoute } from './read-routes';
import type { FeedTables } from './tables';

export interface FeedTrip {
  index: number;
  id: string;
  route: FeedRoute;
  /** A trip whose service has no dates never runs. */
  service: ServiceCalendar | undefined;
  direction: number;
  number: string;
  headsign: string;
  shapeId: string;
  /** When it leaves its first stop, for a trip that `frequencies.txt` repeats. */
  starts: number[] | null;
}

/** Every trip by id. One that is not rail is null. */
export async function readTrips(
  tables: FeedTables,
  dialect: Dialect,
  routes: Map<string, FeedRoute | null>,
  services: Map<string, ServiceCalendar>,
): Promise<Map<string, FeedTrip | null>> {
  const trips = new Map<string, FeedTrip | null>();
  // Where every date is listed, a service with no dates left has no row at all.
  const datesOnly = [...services.values()].every(({ to }) => to === 0);
  await tables.read('trips.txt', ['route_id', 'service_id', 'trip_id'], (row) => {
    const id = row.uniqueId('trip_id', trips);
    const route = row.reference('route_id', routes, 'routes.txt');
    const labels = { shortName: row.text('trip_short_name'), blockId: row.text('block_id') };
    trips.set(
      id,
      route && {
        index: trips.size,
        id,
        route,
        service: datesOnly
          ? services.get(row.required('service_id'))
          : row.reference('service_id', services, 'a calendar file'),
        direction: row.integer('direction_id', 1, NONE),
        number: dialect.trainNumber(labels),
        headsign: row.name('trip_headsign'),
        shapeId: row.text('shape_id'),
        starts: null,
      },
    );
  });

  let repeats = 0;
  const columns = ['trip_id', 'start_time', 'end_time', 'headway_secs'];
  await tables.readIfPresent('frequencies.txt', columns, (row) => {
    const trip = row.reference('trip_id', trips, 'trips.txt');
    if (!trip) return;
    const [from, until] = [row.time('start_time'), row.time('end_time')];
    const headway = row.integer('headway_secs', LIMITS.hours * 3600);
    if (headway === 0) throw row.invalid('headway_secs', 'above 0');
    if (until < from) throw row.error('end_time is before start_time');
    repeats += (until - from) / headway;
    if (repeats > LIMITS.tableLines) throw row.error(`the limit is ${LIMITS.tableLines} trips`);
    trip.starts ??= [];
    for (let start = from; start < until; start += headway) trip.starts.push(start);
  });
  return trips;
}

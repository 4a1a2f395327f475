import type { Line } from '@rail/shared/schemas/stations';
import type { Dialect } from '../../../domain/timetable/dialect';
import { toTitleCase } from '../../../domain/timetable/title-case';
import type { FeedTables } from './tables';

export interface FeedRoute {
  id: string;
  agencyId: string;
  line: Line;
}

/** Every route by id. One that is not rail is null. */
export async function readRoutes(
  tables: FeedTables,
  dialect: Dialect,
): Promise<Map<string, FeedRoute | null>> {
  const routes = new Map<string, FeedRoute | null>();
  await tables.read('routes.txt', ['route_id', 'route_type'], (row) => {
    const id = row.uniqueId('route_id', routes);
    const shortName = row.name('route_short_name');
    const lineId = dialect.lineId({ id, shortName, type: row.integer('route_type', 9999) });
    if (lineId === null) return void routes.set(id, null);

    const name = toTitleCase(row.name('route_long_name')) || shortName || id;
    const color = row.text('route_color').replace(/^#/, '').toUpperCase() || 'FFFFFF';
    if (!/^[0-9A-F]{6}$/.test(color)) throw row.invalid('route_color', 'a colour like 0039A6');
    const line = { id: lineId, name, shortName: shortName || name, color: `#${color}` };
    routes.set(id, { id, agencyId: row.text('agency_id'), line });
  });
  if (![...routes.values()].some(Boolean)) {
    throw new Error('routes.txt has no rail route: one of route_type 2, or 100 to 117.');
  }
  return routes;
}

/** The agency that runs the given route. GTFS gives all of a feed's agencies one time zone. */
export async function readAgency(
  tables: FeedTables,
  { agencyId }: FeedRoute,
): Promise<{ agencyName: string; timeZone: string }> {
  let agency: { agencyName: string; timeZone: string } | undefined;
  await tables.read('agency.txt', ['agency_name', 'agency_timezone'], (row) => {
    if (agency && row.text('agency_id') !== agencyId) return;
    const timeZone = row.required('agency_timezone');
    try {
      new Intl.DateTimeFormat('en', { timeZone });
    } catch {
      throw row.invalid('agency_timezone', 'a time zone like America/New_York');
    }
    agency = { agencyName: row.required('agency_name'), timeZone };
  });
  return agency!;
}

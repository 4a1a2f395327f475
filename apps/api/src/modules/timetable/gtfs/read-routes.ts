import type { Line } from '@rail/shared/schemas/stations';
import { addToGroup, groupBy } from '../../../domain/group-by';
import type { Dialect } from '../../../domain/timetable/dialect';
import type { PackedTimetable } from '../../../domain/timetable/packed';
import { isTimeZone } from '../../../domain/timetable/time-zone';
import type { ServiceMode } from '../../../domain/timetable/timetable';
import { toTitleCase } from '../../../domain/timetable/title-case';
import type { FeedTables } from './tables';

/** Type 2 is rail. Among the extended types, 100 to 117 are its kinds and 714 a replacement bus. */
export const RAIL_ROUTE_TYPES = [2, ...Array.from({ length: 18 }, (_, kind) => 100 + kind), 714];
const NAMES_LISTED = 5;

/** Buses and trolleybuses, and the extended types for coaches (200s), buses and trolleybuses. */
const isBusType = (type: number): boolean =>
  [3, 11].includes(type) || [2, 7, 8].includes(Math.floor(type / 100));

export interface FeedRoute {
  /** Its position among the routes that are served. */
  index: number;
  id: string;
  agencyId: string;
  type: number;
  mode: ServiceMode;
  line: Line;
}

/** Every route by id, with null for one that is not served, and a sentence on each type left out. */
export async function readRoutes(
  tables: FeedTables,
  dialect: Dialect,
  routeTypes: number[],
): Promise<{ routes: Map<string, FeedRoute | null>; leftOut: string[] }> {
  const routes = new Map<string, FeedRoute | null>();
  const namesLeftOut = new Map<number, string[]>();
  let served = 0;
  await tables.read('routes.txt', ['route_id', 'route_type'], (row) => {
    const id = row.uniqueId('route_id', routes);
    const type = row.integer('route_type', 9999);
    const shortName = row.name('route_short_name');
    const name = toTitleCase(row.name('route_long_name')) || shortName || id;
    const lineId = dialect.lineId({ id, shortName });
    routes.set(id, null);
    if (lineId === null) return;
    if (!routeTypes.includes(type)) return addToGroup(namesLeftOut, type, shortName || name);

    let color = row.text('route_color').replace(/^#/, '').toUpperCase();
    if (!/^[0-9A-F]{6}$/.test(color)) {
      if (color) row.ignore('route_color', 'a colour like 0039A6');
      color = 'FFFFFF';
    }
    const line = { id: lineId, name, shortName: shortName || name, color: `#${color}` };
    const mode = isBusType(type) ? 'Bus' : 'Rail';
    routes.set(id, { index: served++, id, agencyId: row.text('agency_id'), type, mode, line });
  });

  const leftOut = [...namesLeftOut].slice(0, 20).map(([type, names]) => {
    const listed = names.slice(0, NAMES_LISTED).map((name) => name.slice(0, 60));
    const more = names.length > NAMES_LISTED ? ` and ${names.length - NAMES_LISTED} more` : '';
    return `ROUTE_TYPES leaves out route_type ${type}: ${listed.join(', ')}${more}.`;
  });
  if (served === 0) throw new Error(['routes.txt has no rail route.', ...leftOut].join(' '));
  return { routes, leftOut };
}

/**
 * Makes one line of an agency's routes that have the same names, sets it on each of them, and
 * returns the lines of the `used` routes.
 */
export function groupLines(routes: FeedRoute[], used: Set<FeedRoute>): Line[] {
  const lines = new Map<string, Line>();
  const namesakes = groupBy(routes, ({ agencyId, line }) =>
    [agencyId, line.name, line.shortName].join('\n').toLowerCase(),
  );
  for (const group of namesakes.values()) {
    const inUse = group.filter((route) => used.has(route));
    const { line } = inUse.find(({ mode }) => mode === 'Rail') ?? inUse[0] ?? group[0]!;
    const otherIds = new Set(group.map((route) => route.line.id).filter((id) => id !== line.id));
    if (otherIds.size > 0) line.otherIds = [...otherIds];
    for (const route of group) route.line = line;
    if (inUse.length > 0 && !lines.has(line.id)) lines.set(line.id, line);
  }
  return [...lines.values()];
}

/** The agency of the first route, and the ids of all the routes' agencies. They share a time zone. */
export async function readAgency(
  tables: FeedTables,
  routes: FeedRoute[],
): Promise<Pick<PackedTimetable, 'agencyName' | 'timeZone' | 'agencyIds' | 'otherAgencyIds'>> {
  const agencies: { id: string; agencyName: string; timeZone: string }[] = [];
  await tables.read('agency.txt', ['agency_name', 'agency_timezone'], (row) => {
    const timeZone = row.required('agency_timezone');
    if (!isTimeZone(timeZone)) {
      throw row.invalid('agency_timezone', 'a time zone like America/New_York');
    }
    agencies.push({ id: row.text('agency_id'), agencyName: row.required('agency_name'), timeZone });
  });
  const { id, ...agency } =
    agencies.findLast((it) => it.id === routes[0]!.agencyId) ?? agencies[0]!;
  const agencyIds = new Set(routes.map(({ agencyId }) => agencyId || id));
  const otherAgencyIds = agencies.map((it) => it.id).filter((it) => !agencyIds.has(it));
  return { ...agency, agencyIds: [...agencyIds].filter(Boolean), otherAgencyIds };
}

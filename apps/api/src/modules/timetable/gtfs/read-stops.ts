import { addToGroup } from '../../../domain/group-by';
import { isTimeZone } from '../../../domain/timetable/time-zone';
import { RowError } from './bad-rows';
import { GTFS_FEED_LIMITS } from './limits';
import type { FeedTables } from './tables';

/** A stop or a station of `stops.txt`. */
export interface FeedStop {
  index: number;
  id: string;
  name: string;
  lat: number;
  lon: number;
  isStation: boolean;
  parent?: FeedStop;
  platform: string | null;
  /** Empty where it is the agency's. */
  timeZone: string;
  stepFree?: boolean;
  /** Its code, and its name as spoken and in other languages. */
  aliases: string[];
}

/** Entrances, path nodes and boarding areas have a `location_type` above this. */
const STATION_TYPE = 1;
const STEP_FREE = [undefined, true, false];
/** Some feeds put a direction in `platform_code`. No sign shows it as a track. */
const DIRECTION = /^([NSEW]B|\w+bound)$/i;

/** Every stop and station by id. */
export async function readStops(tables: FeedTables): Promise<Map<string, FeedStop>> {
  const stops = new Map<string, FeedStop>();
  const parentIds = new Map<FeedStop, { parentId: string; line: number }>();
  await tables.read('stops.txt', ['stop_id', 'stop_name', 'stop_lat', 'stop_lon'], (row) => {
    const type = row.code('location_type', 4, 0);
    if (type > STATION_TYPE) return;
    const parentId = row.text('parent_station');
    // A platform goes by its station's name.
    if (!parentId) row.required('stop_name');
    let timeZone = row.text('stop_timezone');
    if (timeZone && !isTimeZone(timeZone)) {
      row.ignore('stop_timezone', 'a time zone like America/Chicago');
      timeZone = '';
    }
    const stop: FeedStop = {
      index: stops.size,
      id: row.uniqueId('stop_id', stops),
      name: row.name('stop_name') || row.text('stop_id'),
      lat: row.degrees('stop_lat', 90),
      lon: row.degrees('stop_lon', 180),
      isStation: type === STATION_TYPE,
      platform: row.text('platform_code').replace(DIRECTION, '') || null,
      timeZone,
      stepFree: STEP_FREE[row.code('wheelchair_boarding', 2, 0)],
      aliases: [row.name('stop_code'), row.name('tts_stop_name')].filter(Boolean),
    };
    stops.set(stop.id, stop);
    if (parentId) parentIds.set(stop, { parentId, line: row.line });
  });

  for (const [stop, { parentId, line }] of parentIds) {
    const parent = stops.get(parentId);
    if (parent && !parentIds.has(parent)) {
      stop.parent = parent;
      parent.isStation = true;
    } else {
      const problem = `parent_station "${parentId.slice(0, 60)}" is not a station`;
      tables.badRows.add(new RowError('stops.txt', line, problem), false);
    }
  }
  await readTranslatedNames(tables, stops);
  return stops;
}

async function readTranslatedNames(
  tables: FeedTables,
  stops: Map<string, FeedStop>,
): Promise<void> {
  const byName = new Map<string, string[]>();
  await tables.readExtra('translations.txt', ['translation'], (row) => {
    if (row.text('table_name') !== 'stops' || row.text('field_name') !== 'stop_name') return;
    const [id, translation] = [row.text('record_id'), row.name('translation')];
    if (id) stops.get(id)?.aliases.push(translation);
    else addToGroup(byName, row.name('field_value'), translation);
  });
  for (const stop of stops.values()) {
    stop.aliases.push(
      ...(byName.get(stop.name)?.slice(0, GTFS_FEED_LIMITS.aliasesOfStation) ?? []),
    );
  }
}

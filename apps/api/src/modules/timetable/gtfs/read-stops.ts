import type { Station } from '@rail/shared/schemas/stations';
import type { Dialect } from '../../../domain/timetable/dialect';
import type { PackedStop } from '../../../domain/timetable/packed';
import { lineError } from './csv';
import type { FeedTables } from './tables';

type StationInfo = Omit<Station, 'lineIds'>;

export interface FeedStop extends PackedStop {
  index: number;
  station: StationInfo;
}

interface StopRow extends StationInfo {
  parentId: string;
  platform: string | null;
  line: number;
}

/** Entrances, path nodes and boarding areas have a `location_type` above this. */
const STATION_TYPE = 1;

/** Every stop and station by id, each with the station that riders know it as. */
export async function readStops(
  tables: FeedTables,
  dialect: Dialect,
): Promise<Map<string, FeedStop>> {
  const rows = new Map<string, StopRow>();
  await tables.read('stops.txt', ['stop_id', 'stop_name', 'stop_lat', 'stop_lon'], (row) => {
    if (row.integer('location_type', 4, 0) > STATION_TYPE) return;
    const id = row.uniqueId('stop_id', rows);
    const parentId = row.text('parent_station');
    // A platform goes by its station's name.
    if (!parentId) row.required('stop_name');
    rows.set(id, {
      id,
      name: row.name('stop_name'),
      lat: row.degrees('stop_lat', 90),
      lon: row.degrees('stop_lon', 180),
      parentId,
      platform: row.text('platform_code') || null,
      line: row.line,
    });
  });

  const stops = new Map<string, FeedStop>();
  for (const { id, parentId, platform, line } of rows.values()) {
    const top = rows.get(parentId || id);
    if (!top || top.parentId) {
      throw lineError('stops.txt', line, `parent_station "${parentId}" is not a station`);
    }
    const station = { ...dialect.station(top), lat: top.lat, lon: top.lon };
    stops.set(id, { id, stationId: station.id, platform, index: stops.size, station });
  }
  return stops;
}

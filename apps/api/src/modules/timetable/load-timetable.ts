import { openTimetable } from '../../domain/timetable/open-timetable';
import type { PackedTimetable } from '../../domain/timetable/packed';
import type { Timetable } from '../../domain/timetable/timetable';
import { timetableDialects, type DialectName } from '../../operators/timetable-dialects';
import { openFeed } from './gtfs/feed-files';
import { packFeed } from './gtfs/pack-feed';
import { FeedTables } from './gtfs/tables';

export interface TimetableSource {
  /** A zip, a folder or a URL. */
  source: string;
  dialect?: DialectName;
  headers?: Record<string, string>;
  innerZip?: string;
  routeTypes?: number[];
}

export async function readTimetable(from: TimetableSource): Promise<PackedTimetable> {
  const tables = new FeedTables(await openFeed(from.source, from.innerZip, from.headers));
  return packFeed(tables, timetableDialects[from.dialect ?? 'standard'], from.routeTypes);
}

/** Loads a timetable on this thread, for commands. A server uses `TimetableService`. */
export async function loadTimetable(from: TimetableSource): Promise<Timetable> {
  return openTimetable(await readTimetable(from));
}

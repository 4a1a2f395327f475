import type { Settings } from '../../common/settings/settings';
import { operatorProfiles } from '../../operators/profiles';
import type { TimetableSource } from './load-timetable';

/** Where the settings say that the timetable is. */
export function timetableSourceOf(settings: Settings): TimetableSource {
  const { timetableUrl, dialect } = operatorProfiles[settings.OPERATOR];
  const source = settings.GTFS_SOURCE ?? timetableUrl;
  if (!source) throw new Error('Set GTFS_SOURCE to the timetable: a zip, a folder or a URL.');
  return {
    source,
    dialect,
    headers: settings.FEED_HEADERS,
    innerZip: settings.GTFS_INNER_ZIP,
    routeTypes: settings.ROUTE_TYPES,
  };
}

import type { Settings } from '../common/settings/settings';
import { GtfsRealtimeSource } from './gtfs/realtime-source';
import { standardRealtimeDialect, type RealtimeDialect } from './gtfs/realtime-trains';
import type { LiveSource, LiveSourceDeps } from './live-source';
import { MNR_FEEDS, mnrRealtimeDialect } from './mnr/realtime-dialect';
import { njtLiveSource } from './njt/live-source';
import type { DialectName } from './timetable-dialects';

/** Where an operator's data is, and which of its quirks apply. */
export interface OperatorProfile {
  timetableUrl?: string;
  dialect: DialectName;
  feedUrls?: string[];
  realtime: RealtimeDialect;
  /** What its alerts call it, where the timetable has another `agency_id`. */
  alertAgencyId?: string;
  /** A live service other than GTFS-Realtime, or null where the settings give no access to it. */
  liveSource?: (deps: LiveSourceDeps) => LiveSource | null;
}

export const operatorProfiles: Record<Settings['OPERATOR'], OperatorProfile> = {
  gtfs: { dialect: 'standard', realtime: standardRealtimeDialect },
  mnr: {
    timetableUrl: 'https://rrgtfsfeeds.s3.amazonaws.com/gtfsmnr.zip',
    dialect: 'mnr',
    feedUrls: MNR_FEEDS,
    realtime: mnrRealtimeDialect,
    alertAgencyId: 'MNR',
  },
  njt: {
    timetableUrl: 'https://www.njtransit.com/rail_data.zip',
    dialect: 'njt',
    realtime: standardRealtimeDialect,
    liveSource: njtLiveSource,
  },
};

/** Null for a deployment that serves only the timetable. */
export function createLiveSource(deps: LiveSourceDeps): LiveSource | null {
  const { OPERATOR, GTFS_SOURCE, GTFS_RT_SOURCES, FEED_HEADERS: headers } = deps.settings;
  const {
    feedUrls = [],
    realtime: dialect,
    alertAgencyId,
    liveSource,
  } = operatorProfiles[OPERATOR];
  // The operator's own feeds go only with its own timetable.
  const feeds = GTFS_RT_SOURCES ?? (GTFS_SOURCE ? [] : feedUrls);
  return feeds.length > 0
    ? new GtfsRealtimeSource(feeds, { dialect, alertAgencyId, headers }, deps.log)
    : (liveSource?.(deps) ?? null);
}

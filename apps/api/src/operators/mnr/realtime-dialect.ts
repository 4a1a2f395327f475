import type { TrainKey } from '../../domain/runs/feed-update';
import { wallClockToInstant } from '../../domain/timetable/time-zone';
import { trimmedText, type RealtimeDialect } from '../gtfs/realtime-trains';

const ZONE = 'America/New_York';

export const MNR_FEEDS = [
  'https://api-endpoint.mta.info/Dataservice/mtagtfsfeeds/mnr%2Fgtfs-mnr',
  'https://api-endpoint.mta.info/Dataservice/mtagtfsfeeds/camsys%2Fmnr-alerts',
];

/** The feed's start date is the calendar day of the first departure, not the service date. */
function startOf({ serviceDate, startSeconds, near }: TrainKey): number | undefined {
  if (serviceDate === undefined || startSeconds === undefined) return near;
  return wallClockToInstant(Date.parse(serviceDate) + startSeconds * 1000, ZONE);
}

/**
 * Metro-North's live trip ids never match its timetable; the entity's id is the train number.
 * Runs from earlier weeks linger under the same numbers, and their start tells them apart.
 */
export const mnrRealtimeDialect: RealtimeDialect = (report, entity) => ({
  ...report,
  key: {
    number: trimmedText(entity.id),
    routeId: report.key.routeId,
    near: startOf(report.key),
  },
  mayBeExtra: true,
  listsEveryStop: true,
  listsOnlyRealStops: true,
});

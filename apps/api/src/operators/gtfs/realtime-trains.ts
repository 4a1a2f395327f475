import { stopReportTimeOf } from '../../domain/runs/align-stops';
import { EARLIEST_PLAUSIBLE_TIME } from '../../domain/runs/freshness';
import type { StopReport, TimeReport, TrainKey, TrainReport } from '../../domain/runs/feed-update';
import { DAY_MS } from '../../domain/timetable/time-zone';
import {
  STOP_SCHEDULE_RELATIONSHIP,
  TRIP_SCHEDULE_RELATIONSHIP,
  VEHICLE_STATUS,
  type FeedEntity,
  type FeedStopEvent,
  type FeedStopUpdate,
  type TripDescriptor,
  type FeedTripUpdate,
  type FeedVehicle,
} from './realtime-messages';

/** An operator's departures from the standard: it corrects each report, given its entity. */
export type RealtimeDialect = (report: TrainReport, entity: FeedEntity) => TrainReport;

export const standardRealtimeDialect: RealtimeDialect = (report) => report;

const MAX_STOPS = 300;
const MAX_ID_CHARS = 200;
const MAX_TRACK_CHARS = 12;
const NOT_ALLOWED = 1;
/** A time further than this from its feed's is no time at all, such as one in milliseconds. */
const MAX_TIME_GAP_MS = 366 * DAY_MS;

const RAILROAD_STATUSES = new Map<string, Pick<StopReport, 'progress' | 'announcement'>>([
  ['boarding', { announcement: 'Boarding', progress: 'arrived' }],
  ['allaboard', { announcement: 'AllAboard', progress: 'arrived' }],
  ['arriving', { progress: 'waiting' }],
  ['arrived', { progress: 'arrived' }],
  ['departed', { progress: 'departed' }],
]);

export function trimmedText(
  value: string | undefined,
  maxChars = MAX_ID_CHARS,
): string | undefined {
  return value?.trim().slice(0, maxChars) || undefined;
}

/** Feeds send a time of 0 for one that they do not have. */
export function secondsToMs(seconds: number | undefined): number | undefined {
  return seconds ? seconds * 1000 : undefined;
}

/** Undefined for anything that is not a date of this century. */
function serviceDateOf(startDate = ''): string | undefined {
  const date = /^(20\d\d)-?(\d\d)-?(\d\d)$/.exec(startDate.trim())?.slice(1).join('-');
  // A day that its month lacks is read as one in the next month.
  return date && new Date(date).getUTCDate() === Number(date.slice(8)) ? date : undefined;
}

function measuredAt(timestamp: number | undefined, publishedAt: number): number {
  const at = secondsToMs(timestamp) ?? 0;
  return at < EARLIEST_PLAUSIBLE_TIME ? publishedAt : Math.min(at, publishedAt);
}

export function trainKeyOf(trip: TripDescriptor): TrainKey {
  const start = /^(\d{1,3}):(\d\d):(\d\d)$/.exec(trip.startTime?.trim() ?? '');
  return {
    feedTripId: trimmedText(trip.tripId),
    routeId: trimmedText(trip.routeId),
    directionId: trip.directionId,
    serviceDate: serviceDateOf(trip.startDate),
    startSeconds: start?.slice(1).reduce((sum, part) => sum * 60 + Number(part), 0),
  };
}

function plausibleTime(seconds: number | undefined, publishedAt: number): number | undefined {
  const time = secondsToMs(seconds);
  return time && Math.abs(time - publishedAt) < MAX_TIME_GAP_MS ? time : undefined;
}

function toTimeReport(
  event: FeedStopEvent | undefined,
  publishedAt: number,
): TimeReport | undefined {
  if (!event) return undefined;
  const time = plausibleTime(event.time, publishedAt);
  const planned = plausibleTime(event.scheduledTime, publishedAt);
  const delayMs = event.delay === undefined ? undefined : event.delay * 1000;
  return (time ?? planned ?? delayMs) === undefined ? undefined : { time, delayMs, planned };
}

function toStopReport(
  update: FeedStopUpdate,
  keepSequence: boolean,
  publishedAt: number,
): StopReport {
  const { scheduleRelationship: relation, stopTimeProperties: properties = {} } = update;
  const { track, trainStatus } = Object.assign({}, ...(update.railroad ?? []));
  const allowed = (type?: number): boolean | undefined =>
    type === undefined ? undefined : type !== NOT_ALLOWED;
  const status = RAILROAD_STATUSES.get(trainStatus?.toLowerCase().replace(/[^a-z]/g, ''));
  const noData = relation === STOP_SCHEDULE_RELATIONSHIP.noData ? 'noData' : undefined;
  return {
    seq: keepSequence ? update.stopSequence : undefined,
    stopId: trimmedText(update.stopId),
    arrival: toTimeReport(update.arrival, publishedAt),
    departure: toTimeReport(update.departure, publishedAt),
    state: relation === STOP_SCHEDULE_RELATIONSHIP.skipped ? 'skipped' : noData,
    track: trimmedText(track, MAX_TRACK_CHARS),
    assignedStopId: trimmedText(properties.assignedStopId),
    pickUp: allowed(properties.pickupType),
    setDown: allowed(properties.dropOffType),
    progress: status?.progress,
    announcement: status?.announcement,
  };
}

function fromTripUpdate(update: FeedTripUpdate, publishedAt: number): TrainReport {
  const { trip = {}, tripProperties: properties = {}, stopTimeUpdate = [] } = update;
  if (stopTimeUpdate.length > MAX_STOPS) throw new Error('Too many stops.');
  const is = (name: keyof typeof TRIP_SCHEDULE_RELATIONSHIP): true | undefined =>
    trip.scheduleRelationship === TRIP_SCHEDULE_RELATIONSHIP[name] || undefined;
  // These number their stops afresh, so their sequences say nothing of the timetable's.
  const hasOwnStopList = is('new') ?? is('replacement');
  const stops = stopTimeUpdate.map((stop) => toStopReport(stop, !hasOwnStopList, publishedAt));
  const key = trainKeyOf(is('duplicated') ? { ...trip, ...properties } : trip);
  const near = stops.map(stopReportTimeOf).find(Boolean);
  return {
    key: { ...key, number: trimmedText(properties.tripShortName), near },
    at: measuredAt(update.timestamp, publishedAt),
    feedAt: publishedAt,
    state: is('canceled') ? 'cancelled' : is('deleted') && 'deleted',
    mayBeExtra: is('added') ?? is('new'),
    copyOf: is('duplicated') && trimmedText(trip.tripId),
    destination: trimmedText(properties.tripHeadsign),
    stops,
    listsEveryStop: is('replacement'),
    listsOnlyRealStops: hasOwnStopList,
    hasOwnSchedule: hasOwnStopList ?? is('duplicated'),
    delayMs: update.delay === undefined ? undefined : update.delay * 1000,
  };
}

function fromVehiclePosition(vehicle: FeedVehicle, publishedAt: number): TrainReport {
  const at = measuredAt(vehicle.timestamp, publishedAt);
  const { latitude: lat = 0, longitude: lon = 0 } = vehicle.position ?? {};
  const isValidPosition = Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && (lat !== 0 || lon !== 0);
  return {
    key: { ...trainKeyOf(vehicle.trip ?? {}), near: at },
    at,
    feedAt: publishedAt,
    positionOnly: true,
    stops: [],
    nextSeq: vehicle.currentStopSequence,
    nextStopId: trimmedText(vehicle.stopId),
    isStopped: vehicle.currentStatus === VEHICLE_STATUS.stoppedAt || undefined,
    fix: isValidPosition ? { lat, lon, at } : undefined,
  };
}

/** What one entity says of trains. A vehicle with no trip says nothing. */
export function toTrainReports(
  entity: FeedEntity,
  publishedAt: number,
  dialect: RealtimeDialect,
): TrainReport[] {
  const update =
    entity.tripUpdate && dialect(fromTripUpdate(entity.tripUpdate, publishedAt), entity);
  const vehicle = entity.vehicle && fromVehiclePosition(entity.vehicle, publishedAt);
  // A position beside a trip update belongs to the same run, however it names its trip.
  if (update) return vehicle ? [update, { ...vehicle, key: update.key }] : [update];
  return vehicle && entity.vehicle!.trip ? [dialect(vehicle, entity)] : [];
}

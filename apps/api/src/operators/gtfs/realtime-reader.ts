import { Reader } from 'protobufjs';
import { runToCompletion, type SlicedTask } from '../../domain/sliced-task';
import { EARLIEST_PLAUSIBLE_TIME, isFromTheFuture } from '../../domain/runs/freshness';
import type { AlertReport, FeedUpdate, TrainReport } from '../../domain/runs/feed-update';
import { toAlertReport } from './realtime-alerts';
import {
  decodeRealtimeMessage,
  TRIP_SCHEDULE_RELATIONSHIP,
  type FeedEntity,
  type FeedHeader,
} from './realtime-messages';
import { standardRealtimeDialect, toTrainReports, type RealtimeDialect } from './realtime-trains';

export const MAX_FEED_BYTES = 10_000_000;
const MAX_ENTITY_BYTES = 200_000;
const MAX_ENTITIES = 20_000;
/** Stop updates, and alerts' periods and selectors. Two bytes can make one. */
const MAX_PARTS = 200_000;
/** Stripping their markup is slow. */
const MAX_ALERT_BYTES = 2_000_000;

const HEADER_TAG = (1 << 3) | 2;
const ENTITY_TAG = (2 << 3) | 2;

export interface ParsedFeed extends FeedUpdate {
  /** The header's time. `at` is the same, but never after the fetch, and null with only alerts. */
  publishedAt: number;
  hasTripUpdates: boolean;
}

/** Cuts a feed into undecoded entities, so that a bad one costs only itself. */
export function splitFeedEntities(bytes: Uint8Array): {
  header: FeedHeader;
  entities: Uint8Array[];
} {
  const reader = Reader.create(bytes);
  const entities: Uint8Array[] = [];
  let header: FeedHeader | undefined;
  try {
    while (reader.pos < reader.len && entities.length <= MAX_ENTITIES) {
      const tag = reader.uint32();
      if (tag === HEADER_TAG) header = decodeRealtimeMessage('Header', reader.bytes());
      else if (tag === ENTITY_TAG) entities.push(reader.bytes());
      else reader.skipType(tag & 7);
    }
  } catch {
    header = undefined;
  }
  if (entities.length > MAX_ENTITIES) throw new Error(`It has over ${MAX_ENTITIES} entities.`);
  if (!header?.gtfsRealtimeVersion) throw new Error('It is not GTFS-Realtime, or it is cut short.');
  if (header.incrementality) throw new Error('It is differential, and only full feeds are read.');
  return { header, entities };
}

function countParts({ tripUpdate, alert }: FeedEntity): number {
  const lists = [tripUpdate?.stopTimeUpdate, alert?.activePeriod, alert?.informedEntity];
  return lists.reduce((sum, list) => sum + (list?.length ?? 0), 0);
}

/** Reads one GTFS-Realtime file. It throws, with the reason, when the file as a whole is unusable. */
export function* parseFeedTask(
  bytes: Uint8Array,
  now: number,
  dialect: RealtimeDialect,
): SlicedTask<ParsedFeed> {
  const { header, entities } = splitFeedEntities(bytes);
  const publishedAt = header.timestamp ? header.timestamp * 1000 : now;
  if (publishedAt < EARLIEST_PLAUSIBLE_TIME) throw new Error('It is dated before the year 2000.');
  // An operator's clock that runs fast must neither send trains off early nor keep old data live.
  const at = publishedAt > now && !isFromTheFuture(publishedAt, now) ? now : publishedAt;
  const feed: ParsedFeed = {
    at,
    publishedAt,
    hasTripUpdates: false,
    trains: [],
    alerts: [],
    rejected: 0,
  };
  const deprecated = new Map<TrainReport, string | undefined>();
  const supersededIds = new Set<string | undefined>();
  let [parts, alertBytes] = [0, 0];
  for (const entityBytes of entities) {
    yield;
    try {
      if (entityBytes.length > MAX_ENTITY_BYTES) throw new Error('The entity is too large.');
      const entity = decodeRealtimeMessage('Entity', entityBytes);
      if (entity.isDeleted) continue;
      parts += countParts(entity);
      if (entity.alert) alertBytes += entityBytes.length;
      const reports = toTrainReports(entity, at, dialect);
      feed.trains.push(...reports);
      const { trip, tripProperties } = entity.tripUpdate ?? {};
      const relation = trip?.scheduleRelationship;
      if (relation === TRIP_SCHEDULE_RELATIONSHIP.added) deprecated.set(reports[0]!, trip!.tripId);
      if (
        relation === TRIP_SCHEDULE_RELATIONSHIP.new ||
        relation === TRIP_SCHEDULE_RELATIONSHIP.duplicated
      ) {
        supersededIds.add(trip!.tripId).add(tripProperties?.tripId);
      }
      feed.hasTripUpdates ||= entity.tripUpdate !== undefined;
      if (entity.alert) feed.alerts.push(toAlertReport(entity.id, entity.alert, now));
    } catch {
      feed.rejected += 1;
    }
    if (parts > MAX_PARTS) {
      throw new Error(`It has over ${MAX_PARTS} stop updates, alert periods and selectors.`);
    }
    if (alertBytes > MAX_ALERT_BYTES) {
      throw new Error(`It has over ${MAX_ALERT_BYTES / 1e6} MB of alerts.`);
    }
  }
  // For older readers, a feed may send a NEW or DUPLICATED train a second time, as ADDED.
  supersededIds.delete(undefined);
  feed.trains = feed.trains.filter((report) => !supersededIds.has(deprecated.get(report)));
  if (feed.trains.length === 0 && feed.alerts.length > 0) feed.at = null;
  return feed;
}

/** The same with no break, for commands. */
export function parseFeed(
  bytes: Uint8Array,
  now: number,
  dialect = standardRealtimeDialect,
): ParsedFeed {
  return runToCompletion(parseFeedTask(bytes, now, dialect));
}

/** An entity's id is unique only within its feed, so another feed's alert under it gets a new one. */
function mergeAlerts(feeds: ParsedFeed[]): AlertReport[] {
  const contentOf = ({ text, scopes }: AlertReport): string => JSON.stringify([text, scopes]);
  const earlier = new Map<string, AlertReport>();
  return feeds.flatMap((feed, index) => {
    const alerts = feed.alerts.map((alert) => {
      const other = earlier.get(alert.id);
      const isTaken = other && contentOf(other) !== contentOf(alert);
      return isTaken ? { ...alert, id: `${alert.id}~${index}` } : alert;
    });
    for (const alert of alerts) earlier.set(alert.id, alert);
    return alerts;
  });
}

/** Several feeds as one update, which is as new as its newest trip updates. Each report keeps its own age. */
export function mergeFeeds(feeds: ParsedFeed[]): FeedUpdate {
  const timesOf = (some: ParsedFeed[]): number[] => some.flatMap(({ at }) => at ?? []);
  const updates = timesOf(feeds.filter((feed) => feed.hasTripUpdates));
  const others = timesOf(feeds);
  const newestOther = others.length > 0 ? Math.max(...others) : null;
  // Trip updates go first, since only they can bring an added train into being.
  const ordered = feeds.toSorted((a, b) => Number(b.hasTripUpdates) - Number(a.hasTripUpdates));
  return {
    at: updates.length > 0 ? Math.max(...updates) : newestOther,
    trains: ordered.flatMap((feed) => feed.trains),
    alerts: mergeAlerts(feeds),
    rejected: feeds.reduce((sum, feed) => sum + feed.rejected, 0),
  };
}

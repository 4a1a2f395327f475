import { hash } from 'node:crypto';
import { basename } from 'node:path';
import type { Log } from '../../common/log';
import { readFileOrUrl, redactSourceUrl } from '../../common/read-source';
import { runInSlices } from '../../common/run-in-slices';
import type { AlertReport, FeedUpdate } from '../../domain/runs/feed-update';
import { DELAYED_AFTER_MS, isFromTheFuture } from '../../domain/runs/freshness';
import { isOnUnservedRoute } from '../../domain/runs/match-run';
import { areTrainsDue } from '../../domain/runs/trains-due';
import type { FeedHealth, LiveSource, PollContext } from '../live-source';
import { MAX_FEED_BYTES, mergeFeeds, parseFeedTask, type ParsedFeed } from './realtime-reader';
import type { RealtimeDialect } from './realtime-trains';

const TIMEOUT_MS = 8000;
const EMPTY = 'It lists no trains, although some are due.';

interface SourceOptions {
  dialect: RealtimeDialect;
  alertAgencyId?: string;
  headers?: Record<string, string>;
}

/** A feed as it was fetched. Bytes cost far less to save and publish than what is read from them. */
interface Download {
  bytes: Uint8Array;
  fetchedAt: number;
}

/** The last good content of one feed. */
interface FeedMemory {
  trains?: Download & { at: number };
  alerts?: Download;
  alertsAt?: number;
  /** The header's time in the last download that was accepted. */
  publishedAt?: number;
  /** What it has ever contained, which an empty feed does not show. */
  holds: { tripUpdates?: boolean; trains?: boolean; alerts?: boolean };
  problem?: string;
}

/** An older feed after a newer is a slow mirror's, unless the newer one was dated ahead by mistake. */
function isOutOfOrder(publishedAt: number, last: number, now: number): boolean {
  const wasMisdated = last > now && (publishedAt <= now || last - publishedAt > DELAYED_AFTER_MS);
  return publishedAt < last && !wasMisdated;
}

/** GTFS-Realtime files or URLs, read together. One that fails falls back to its last good content, which ages. */
export class GtfsRealtimeSource implements LiveSource {
  private readonly feeds = new Map<string, FeedMemory>();
  private readonly parsed = new WeakMap<Uint8Array, ParsedFeed>();

  constructor(
    private readonly sources: string[],
    private readonly options: SourceOptions,
    private readonly log: Log,
  ) {}

  /** By a hash of each feed's address, which can hold a key. */
  get memory(): Record<string, FeedMemory> {
    return Object.fromEntries(
      this.sources.map((source) => [hash('sha256', source), this.memoryOf(source)]),
    );
  }

  set memory(saved: Record<string, FeedMemory>) {
    for (const source of this.sources)
      this.feeds.set(source, saved[hash('sha256', source)] ?? this.memoryOf(source));
  }

  health(now: number): FeedHealth[] {
    return this.sources.map((source) => {
      const { trains, holds, alertsAt, problem } = this.memoryOf(source);
      const label = redactSourceUrl(source);
      const name = `/${basename(label)}`;
      const at = holds.trains ? trains?.at : alertsAt;
      const ageSeconds = at === undefined ? null : Math.max(0, Math.round((now - at) / 1000));
      return { name, ageSeconds, problem: problem?.replaceAll(label, name) ?? null };
    });
  }

  async read(context: PollContext): Promise<FeedUpdate> {
    const failures = await Promise.all(
      this.sources.map((source) =>
        this.fetch(source, context).then(
          () => [],
          ({ message }: Error) => [(this.memoryOf(source).problem = message)],
        ),
      ),
    );
    const reasons = failures.flat();
    if (reasons.length === this.sources.length) throw new Error(reasons.join(' '));
    for (const reason of reasons) this.log.write('warn', 'feed_failed', { reason });
    return this.merge(context);
  }

  private memoryOf(source: string): FeedMemory {
    return this.feeds.get(source) ?? this.feeds.set(source, { holds: {} }).get(source)!;
  }

  private async parse({ bytes, fetchedAt }: Download): Promise<ParsedFeed> {
    const feed =
      this.parsed.get(bytes) ??
      (await runInSlices(parseFeedTask(bytes, fetchedAt, this.options.dialect)));
    this.parsed.set(bytes, feed);
    return feed;
  }

  private async fetch(source: string, context: PollContext): Promise<void> {
    const { headers } = this.options;
    const bytes = await readFileOrUrl(source, {
      maxBytes: MAX_FEED_BYTES,
      timeoutMs: TIMEOUT_MS,
      signal: context.signal,
      headers,
    });
    const memory = this.memoryOf(source);
    try {
      const wasEmpty = memory.problem === EMPTY;
      await this.accept(memory, { bytes, fetchedAt: context.now }, context);
      if (memory.problem === EMPTY && !wasEmpty)
        this.log.write('warn', 'feed_empty', { source: redactSourceUrl(source) });
    } catch (cause) {
      throw new Error(`${redactSourceUrl(source)} was refused. ${(cause as Error).message}`, {
        cause,
      });
    }
  }

  private async accept(
    memory: FeedMemory,
    download: Download,
    { snapshot, now }: PollContext,
  ): Promise<void> {
    const { publishedAt, at, trains, alerts, hasTripUpdates } = await this.parse(download);
    if (isFromTheFuture(publishedAt, now)) throw new Error('It is dated in the future.');
    if (isOutOfOrder(publishedAt, memory.publishedAt ?? 0, now)) {
      memory.problem = 'It is older than the one before.';
      return;
    }
    const hasTrains = trains.some((report) => !isOnUnservedRoute(snapshot.timetable, report));
    const { holds } = memory;
    holds.tripUpdates ||= hasTripUpdates;
    holds.trains ||= hasTrains;
    holds.alerts ||= alerts.length > 0;
    memory.publishedAt = publishedAt;

    const lacksTrains = !hasTrains && areTrainsDue(snapshot, now);
    // A frozen feed keeps the time at which it was first seen, even if it is undated or dated ahead.
    const isFrozen =
      hasTrains && memory.trains && Buffer.compare(memory.trains.bytes, download.bytes) === 0;
    const isTrainFeed = holds.trains || !holds.alerts;
    if (isTrainFeed && !lacksTrains && !isFrozen)
      memory.trains = { ...download, at: at ?? Math.min(publishedAt, now) };
    memory.problem = lacksTrains && holds.trains ? EMPTY : undefined;
    if (memory.problem && alerts.length === 0) return;
    memory.alerts = download;
    // A feed of alerts alone is often dated only when one of them changes.
    memory.alertsAt = hasTrains ? memory.trains!.at : now;
  }

  private async merge({ snapshot }: PollContext): Promise<FeedUpdate> {
    const memories = this.sources.map((source) => this.memoryOf(source));
    const knowsTrainFeeds = memories.some(({ holds }) => holds.trains);
    const feeds: ParsedFeed[] = [];
    for (const { trains, alerts, alertsAt = 0, holds } of memories) {
      const [ofTrains, ofAlerts] = [
        trains && (await this.parse(trains)),
        alerts && (await this.parse(alerts)),
      ];
      const latest = ofAlerts ?? ofTrains;
      if (!latest) continue;
      feeds.push({
        ...latest,
        // A feed that has only ever been empty may be one for alerts.
        at: holds.trains || !knowsTrainFeeds ? (trains?.at ?? null) : null,
        hasTripUpdates: holds.tripUpdates === true,
        trains: ofTrains?.trains ?? [],
        alerts: ofAlerts?.alerts.map((alert) => this.asSeenAt(alert, alertsAt)) ?? [],
      });
    }
    const update = mergeFeeds(feeds);
    // Until one feed has shown an alert, any of them may be the one that carries them.
    const alertFeeds = memories.filter(({ holds }) => holds.alerts);
    const alertsAt = Math.min(
      ...(alertFeeds.length > 0 ? alertFeeds : memories).map((one) => one.alertsAt ?? 0),
    );
    // Order is checked above, feed by feed, so the whole never goes back.
    return {
      ...update,
      at: update.at && Math.max(update.at, snapshot.feedAt ?? 0),
      alertsAt: alertsAt || null,
    };
  }

  private asSeenAt(alert: AlertReport, seenAt: number): AlertReport {
    const scopes = alert.scopes.map((scope) =>
      scope.agencyId === this.options.alertAgencyId ? { ...scope, agencyId: undefined } : scope,
    );
    return { ...alert, scopes, seenAt };
  }
}

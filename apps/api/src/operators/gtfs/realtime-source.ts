import { runInSlices } from '../../common/run-in-slices';
import type { Log } from '../../common/log';
import { readSource, sourceLabel } from '../../common/read-source';
import { isFromTheFuture } from '../../domain/runs/freshness';
import type { FeedUpdate } from '../../domain/runs/feed-update';
import type { LiveSource, PollContext } from '../live-source';
import { MAX_FEED_BYTES, mergeFeeds, parseFeedTask, type ParsedFeed } from './realtime-reader';
import type { RealtimeDialect } from './realtime-trains';

const TIMEOUT_MS = 8000;

/** GTFS-Realtime files or URLs, read together. One that fails lends its last good content. */
export class GtfsRealtimeSource implements LiveSource {
  private readonly lastGood = new Map<string, ParsedFeed>();

  constructor(
    private readonly sources: string[],
    private readonly dialect: RealtimeDialect,
    private readonly log: Log,
  ) {}

  async read(context: PollContext): Promise<FeedUpdate> {
    const results = await Promise.allSettled(this.sources.map((one) => this.fetch(one, context)));
    const reasons = results.flatMap((result) =>
      result.status === 'rejected' ? (result.reason as Error).message : [],
    );
    if (reasons.length === results.length) throw new Error(reasons.join(' '));
    for (const reason of reasons) this.log.write('warn', 'feed_failed', { reason });
    return mergeFeeds(this.sources.flatMap((source) => this.lastGood.get(source) ?? []));
  }

  private async fetch(source: string, { now, signal }: PollContext): Promise<void> {
    const limits = { maxBytes: MAX_FEED_BYTES, timeoutMs: TIMEOUT_MS, signal };
    const bytes = await readSource(source, limits);
    try {
      const feed = await runInSlices(parseFeedTask(bytes, now, this.dialect));
      // Accepting such a time would make every later feed look like an old one.
      if (isFromTheFuture(feed.at ?? now, now)) throw new Error('It is dated in the future.');
      const last = this.lastGood.get(source)?.publishedAt ?? 0;
      if (feed.publishedAt >= last || isFromTheFuture(last, now)) this.lastGood.set(source, feed);
    } catch (cause) {
      throw new Error(`${sourceLabel(source)} was refused. ${(cause as Error).message}`, { cause });
    }
  }
}

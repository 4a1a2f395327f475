import { Inject, Injectable, type OnModuleDestroy, type OnModuleInit } from '@nestjs/common';
import { Mutex } from 'async-mutex';
import { take } from 'rxjs';
import { Clock } from '../../common/clock';
import { Database } from '../../common/database/database';
import { Log } from '../../common/log';
import { SETTINGS, type Settings } from '../../common/settings/settings';
import type { FeedHealth, LiveSource } from '../../operators/live-source';
import { createLiveSource } from '../../operators/profiles';
import { LiveService } from './live.service';
import type { PollerState } from './snapshot-message';
import { SnapshotStore } from './snapshot-store';

const POLL_TIMEOUT_MS = 30_000;
/** Back-off stops here, well short of the ten minutes at which live data goes stale. */
const MAX_RETRY_DELAY_MS = 120_000;
const MAX_DOUBLINGS = 3;

/** The pause after a poll: doubled for each failure in a row after the first. */
export function nextPollDelayMs(pollMs: number, failures: number): number {
  const doublings = Math.min(Math.max(0, failures - 1), MAX_DOUBLINGS);
  return Math.max(pollMs, Math.min(pollMs * 2 ** doublings, MAX_RETRY_DELAY_MS));
}

/** Fetches feed updates from the operator, one at a time, and hands them to `LiveService`. */
@Injectable()
export class Poller implements OnModuleInit, OnModuleDestroy {
  /** True once the first poll has ended, well or badly, here or on the backend that is followed. */
  hasPolled = false;
  /** Failed polls in a row. */
  failures = 0;
  private readonly source: LiveSource | null;
  /** Present from `start` until `stop`. */
  private session?: { beforePoll: () => Promise<void> };
  private abortController?: AbortController;
  private readonly polls = new Mutex();
  private timer?: NodeJS.Timeout;

  constructor(
    private readonly live: LiveService,
    private readonly store: SnapshotStore,
    private readonly clock: Clock,
    private readonly log: Log,
    database: Database,
    @Inject(SETTINGS) private readonly settings: Settings,
  ) {
    this.source = createLiveSource({ settings, log, clock, database });
  }

  get hasSource(): boolean {
    return this.source !== null;
  }

  get state(): PollerState {
    return { failures: this.failures, memory: this.source?.memory };
  }

  get feeds(): FeedHealth[] {
    return this.source?.health?.(this.clock.now()) ?? [];
  }

  resume({ failures, memory }: PollerState): void {
    this.failures = failures;
    if (this.source && memory) this.source.memory = memory;
  }

  onModuleInit(): void {
    this.live.snapshots$.pipe(take(1)).subscribe(() => void this.pollNow());
  }

  /** Polls from now on, or from when there is a timetable. `beforePoll` may still call `stop`. */
  start(beforePoll: () => Promise<void>): void {
    this.session = { beforePoll };
    void this.pollNow();
  }

  stop(): void {
    this.session = undefined;
    this.abortController?.abort();
    clearTimeout(this.timer);
  }

  async onModuleDestroy(): Promise<void> {
    this.stop();
    await this.polls.waitForUnlock();
  }

  /** Polls afresh, after any poll that is under way. It never fails. */
  pollNow(): Promise<void> {
    return this.polls.runExclusive(() => this.poll());
  }

  /** Goes on from what this backend knew when it last stopped. */
  private async restore(): Promise<void> {
    const saved = await this.store.load();
    if (!saved || !this.live.acceptsSnapshot(saved.snapshot)) return;
    this.live.applySnapshot(saved.snapshot);
    this.resume(saved.poller);
  }

  private async poll(): Promise<void> {
    const { session, source } = this;
    await session?.beforePoll();
    if (session && source && this.live.snapshot && !this.hasPolled) await this.restore();
    const { snapshot } = this.live;
    const isStillActive = (): boolean => session !== undefined && session === this.session;
    if (!snapshot || !isStillActive()) return;
    if (source) {
      clearTimeout(this.timer);
      const abortController = (this.abortController = new AbortController());
      const timeout = setTimeout(() => abortController.abort(), POLL_TIMEOUT_MS);
      try {
        const feedUpdate = await source.read({
          snapshot,
          now: this.clock.now(),
          signal: abortController.signal,
        });
        if (!isStillActive()) return;
        await this.live.apply(feedUpdate);
        this.failures = 0;
        await this.store.save(this.live.snapshot!, this.state);
      } catch (error) {
        if (!isStillActive()) return;
        this.failures += 1;
        const reason = (error as Error).message;
        this.log.write('warn', 'poll_failed', { reason, count: this.failures });
      } finally {
        clearTimeout(timeout);
      }
      const pause = nextPollDelayMs(this.settings.POLL_SECONDS * 1000, this.failures);
      this.timer = setTimeout(() => void this.pollNow(), pause).unref();
    }
    this.hasPolled = true;
  }
}

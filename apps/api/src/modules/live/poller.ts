import { Inject, Injectable, type OnModuleDestroy, type OnModuleInit } from '@nestjs/common';
import { take } from 'rxjs';
import { Clock } from '../../common/clock';
import { Database } from '../../common/database/database';
import { Log } from '../../common/log';
import { SETTINGS, type Settings } from '../../common/settings/settings';
import type { LiveSource } from '../../operators/live-source';
import { liveSourceOf } from '../../operators/profiles';
import { LiveService } from './live.service';

const POLL_TIMEOUT_MS = 30_000;
/** Back-off stops here, well short of the ten minutes at which live claims are dropped. */
const SLOWEST_RETRY_MS = 120_000;
const MOST_DOUBLINGS = 3;

/** The pause after a poll: doubled for each failure in a row after the first. */
export function pauseMs(pollMs: number, failures: number): number {
  const doublings = Math.min(Math.max(0, failures - 1), MOST_DOUBLINGS);
  return Math.max(pollMs, Math.min(pollMs * 2 ** doublings, SLOWEST_RETRY_MS));
}

/** Fetches readings from the operator, one at a time, and hands them to `LiveService`. */
@Injectable()
export class Poller implements OnModuleInit, OnModuleDestroy {
  /** True once the first poll has ended, well or badly. */
  hasPolled = false;
  /** Failed polls in a row. */
  failures = 0;
  private readonly source: LiveSource | null;
  private readonly stopping = new AbortController();
  private polling = Promise.resolve();
  private timer?: NodeJS.Timeout;

  constructor(
    private readonly live: LiveService,
    private readonly clock: Clock,
    private readonly log: Log,
    database: Database,
    @Inject(SETTINGS) private readonly settings: Settings,
  ) {
    this.source = liveSourceOf({ settings, log, clock, database });
  }

  get hasSource(): boolean {
    return this.source !== null;
  }

  onModuleInit(): void {
    this.live.snapshots$.pipe(take(1)).subscribe(() => void this.pollNow());
  }

  async onModuleDestroy(): Promise<void> {
    this.stopping.abort();
    await this.polling;
    clearTimeout(this.timer);
  }

  /** Polls afresh, after any poll that is under way. It never fails. */
  pollNow(): Promise<void> {
    return (this.polling = this.polling.then(() => this.poll()));
  }

  private async poll(): Promise<void> {
    const { snapshot } = this.live;
    if (!snapshot || this.stopping.signal.aborted) return;
    clearTimeout(this.timer);
    if (this.source) {
      const reading = new AbortController();
      const abort = (): void => reading.abort();
      const timeout = setTimeout(abort, POLL_TIMEOUT_MS);
      this.stopping.signal.addEventListener('abort', abort);
      try {
        const context = { snapshot, now: this.clock.now(), signal: reading.signal };
        this.live.apply(await this.source.read(context));
        this.failures = 0;
      } catch (error) {
        this.failures += 1;
        const reason = (error as Error).message;
        this.log.write('warn', 'poll_failed', { reason, count: this.failures });
      }
      clearTimeout(timeout);
      this.stopping.signal.removeEventListener('abort', abort);
      const pause = pauseMs(this.settings.POLL_SECONDS * 1000, this.failures);
      this.timer = setTimeout(() => void this.pollNow(), pause).unref();
    }
    this.hasPolled = true;
  }
}

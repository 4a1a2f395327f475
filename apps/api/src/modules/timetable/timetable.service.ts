import { Inject, Injectable } from '@nestjs/common';
import type { OnApplicationBootstrap, OnModuleDestroy } from '@nestjs/common';
import { BehaviorSubject, filter, type Observable } from 'rxjs';
import { Clock } from '../../common/clock';
import { Refusal } from '../../common/http/refusal';
import { errorFields, Log } from '../../common/log';
import { SETTINGS, type Settings } from '../../common/settings/settings';
import { daysLeft, mustWait } from '../../domain/timetable/editions';
import { openTimetable } from '../../domain/timetable/open-timetable';
import type { Timetable } from '../../domain/timetable/timetable';
import { DAY_MS } from '../../domain/timetable/zone';
import { KeptEdition } from './kept-edition';
import type { TimetableSource } from './load-timetable';
import { readInWorker } from './read-in-worker';
import { timetableSourceOf } from './timetable-source';
import { warmUp } from './warm-up';

const HOUR_MS = 3_600_000;
const FIRST_RETRY_MS = 2000;
const SLOWEST_RETRY_MS = 60_000;
/** How long a start waits for the source before it serves the kept edition. */
const START_PATIENCE_MS = 5000;
const WARNING_DAYS = 7;

/** Holds the edition in use, and swaps in each new one whole. */
@Injectable()
export class TimetableService implements OnApplicationBootstrap, OnModuleDestroy {
  private readonly inUse = new BehaviorSubject<Timetable | null>(null);
  private readonly stopping = new AbortController();
  private readonly from: TimetableSource;
  private readonly kept: KeptEdition;
  private keptEdition?: string;
  private checking?: Promise<void>;
  private timer?: NodeJS.Timeout;
  private retryMs = FIRST_RETRY_MS;

  /** The edition in use, then each new one. */
  readonly editions: Observable<Timetable> = this.inUse.pipe(filter((one) => one !== null));
  /** Why the last check brought no usable edition, or null when it did. It can name a path. */
  problem: string | null = 'The timetable is still loading.';

  constructor(
    @Inject(SETTINGS) settings: Settings,
    private readonly clock: Clock,
    private readonly log: Log,
  ) {
    this.from = timetableSourceOf(settings);
    this.kept = new KeptEdition(settings.DATA_DIR, settings.OPERATOR, this.from);
  }

  get current(): Timetable | null {
    return this.inUse.value;
  }

  /** The edition in use, or a 503 while there is none. */
  require(): Timetable {
    if (this.current) return this.current;
    throw new Refusal(503, 'timetable_unavailable', 'The timetable is not loaded yet.');
  }

  onApplicationBootstrap(): void {
    void this.check();
  }

  async onModuleDestroy(): Promise<void> {
    this.stopping.abort();
    await this.checking;
    clearTimeout(this.timer);
    this.inUse.complete();
  }

  /** Looks for a new edition now, or joins the look that is under way. It never fails. */
  check(): Promise<void> {
    this.checking ??= this.refresh().then(() => {
      this.checking = undefined;
      this.warnOfTheEnd();
      clearTimeout(this.timer);
      this.timer = setTimeout(() => void this.check(), this.pauseMs()).unref();
    });
    return this.checking;
  }

  private async refresh(): Promise<void> {
    const lastGood = this.current ?? (await this.restore());
    const fallBack = (): void => this.use(lastGood);
    const patience = setTimeout(fallBack, START_PATIENCE_MS);
    try {
      const { packed: offered, copy } = await readInWorker(this.from, this.stopping.signal);
      clearTimeout(patience);
      const isNew = offered.edition !== lastGood?.edition;
      if (isNew && lastGood && mustWait(offered, lastGood, this.clock.now())) {
        throw new Error(`The new edition covers only ${offered.firstDate} to ${offered.lastDate}.`);
      }
      // Kept first, so that an edition that riders have seen outlives a crash.
      await this.keep(offered.edition, copy);
      // An edition that has not changed is still prepared for the days that have come into view.
      const timetable = await warmUp(isNew ? openTimetable(offered) : lastGood!, this.clock.now());
      this.problem = null;
      this.use(timetable);
    } catch (error) {
      clearTimeout(patience);
      if (this.stopping.signal.aborted) return;
      this.problem = (error as Error).message;
      this.log.write('error', 'timetable_refused', { reason: this.problem });
      fallBack();
    }
  }

  private use(timetable: Timetable | null): void {
    if (!timetable || timetable.edition === this.current?.edition) return;
    const { edition, stations } = timetable;
    this.log.write('info', 'timetable_loaded', { edition, count: stations.length });
    this.inUse.next(timetable);
  }

  private async restore(): Promise<Timetable | null> {
    try {
      const packed = await this.kept.read();
      this.keptEdition = packed?.edition;
      return packed && (await warmUp(openTimetable(packed), this.clock.now()));
    } catch (error) {
      this.log.write('warn', 'kept_timetable_unreadable', errorFields(error));
      return null;
    }
  }

  private async keep(edition: string, copy: Uint8Array): Promise<void> {
    if (edition === this.keptEdition) return;
    try {
      await this.kept.write(copy);
      this.keptEdition = edition;
    } catch (error) {
      this.log.write('warn', 'timetable_not_kept', errorFields(error));
    }
  }

  private warnOfTheEnd(): void {
    if (!this.current || daysLeft(this.current, this.clock.now()) > WARNING_DAYS) return;
    const { edition, lastDate } = this.current;
    this.log.write('warn', 'timetable_running_out', {
      edition,
      reason: `Its last day is ${lastDate}.`,
    });
  }

  private pauseMs(): number {
    if (!this.current) {
      const pause = this.retryMs;
      this.retryMs = Math.min(pause * 2, SLOWEST_RETRY_MS);
      return pause;
    }
    return this.problem || daysLeft(this.current, this.clock.now()) <= 1 ? HOUR_MS : DAY_MS;
  }
}

import { Inject, Injectable, type OnModuleDestroy } from '@nestjs/common';
import { BehaviorSubject, filter, type Observable } from 'rxjs';
import { Clock } from '../../common/clock';
import { Refusal } from '../../common/http/refusal';
import { errorFields, Log } from '../../common/log';
import { SETTINGS, type Settings } from '../../common/settings/settings';
import { daysLeft, lastNightOf, mustWait } from '../../domain/timetable/editions';
import { openTimetable } from '../../domain/timetable/open-timetable';
import type { PackedTimetable } from '../../domain/timetable/packed';
import type { Timetable } from '../../domain/timetable/timetable';
import { DAY_MS } from '../../domain/timetable/zone';
import { copyOf, fromCopy, KeptEdition } from './kept-edition';
import type { TimetableSource } from './load-timetable';
import { readInWorker } from './read-in-worker';
import { timetableSourceOf } from './timetable-source';
import { warmUp } from './warm-up';

const HOUR_MS = 3_600_000;
const FIRST_RETRY_MS = 2000;
const SLOWEST_RETRY_MS = 60_000;
/** How long a start waits for the source before it serves the kept edition. */
export const START_PATIENCE_MS = 5000;
const WARNING_DAYS = 7;

/** Holds the edition in use, and swaps in each new one whole. */
@Injectable()
export class TimetableService implements OnModuleDestroy {
  private readonly inUse = new BehaviorSubject<Timetable | null>(null);
  private readonly copies = new WeakMap<Timetable, Uint8Array>();
  /** Aborted while the source is not this backend's to read. */
  private reading = new AbortController();
  private stopped = false;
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

  /** The bytes from which another backend can `adopt` an edition. */
  copyOf(timetable: Timetable): Uint8Array {
    return this.copies.get(timetable)!;
  }

  /** Reads the source, now and then daily. */
  async lead(): Promise<void> {
    this.reading = new AbortController();
    await this.checking;
    await this.check();
  }

  /** Leaves the source to another backend. */
  follow(): void {
    this.reading.abort();
  }

  async adopt(copy: Uint8Array): Promise<void> {
    this.follow();
    const timetable = await this.open(await fromCopy(copy), copy);
    await this.keep(timetable);
    this.problem = null;
    this.use(timetable);
    this.checkLater();
  }

  async onModuleDestroy(): Promise<void> {
    this.stopped = true;
    this.reading.abort();
    await this.checking;
    clearTimeout(this.timer);
    this.inUse.complete();
  }

  /** Looks for a new edition now, or joins the look that is under way. It never fails. */
  check(): Promise<void> {
    this.checking ??= this.refresh().then(() => {
      this.checking = undefined;
      this.warnOfTheEnd();
      this.checkLater();
    });
    return this.checking;
  }

  private checkLater(): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => void this.check(), this.pauseMs()).unref();
  }

  private async refresh(): Promise<void> {
    const { signal } = this.reading;
    if (this.stopped) return;
    if (!signal.aborted) await this.readSource(signal);
    // An edition that has not changed is still prepared for the days that have come into view.
    if (this.current) await warmUp(this.current, this.clock.now());
  }

  private async readSource(signal: AbortSignal): Promise<void> {
    const lastGood = this.current ?? (await this.restore());
    const fallBack = (): void => this.use(lastGood);
    const patience = setTimeout(fallBack, START_PATIENCE_MS);
    try {
      const { packed: offered, copy } = await readInWorker(this.from, signal);
      clearTimeout(patience);
      const isNew = offered.edition !== lastGood?.edition;
      if (isNew && lastGood && mustWait(offered, lastGood, this.clock.now())) {
        throw new Error(`The new edition covers only ${offered.firstDate} to ${offered.lastDate}.`);
      }
      const timetable = isNew ? await this.openAfter(lastGood, offered, copy) : lastGood!;
      // Kept first, so that an edition that riders have seen outlives a crash.
      await this.keep(timetable);
      this.problem = null;
      this.use(timetable);
    } catch (error) {
      clearTimeout(patience);
      if (signal.aborted) return;
      this.problem = (error as Error).message;
      this.log.write('error', 'timetable_refused', { reason: this.problem });
      fallBack();
    }
  }

  /** What it takes over from `last` goes into its copy, for a restart and for other backends. */
  private async openAfter(
    last: Timetable | null,
    offered: PackedTimetable,
    copy: Uint8Array,
  ): Promise<Timetable> {
    const inherited = lastNightOf(last, offered, this.clock.now());
    const packed = { ...offered, inherited };
    return this.open(packed, inherited.length > 0 ? await copyOf(packed) : copy);
  }

  private open(packed: PackedTimetable, copy: Uint8Array): Promise<Timetable> {
    const timetable = openTimetable(packed);
    this.copies.set(timetable, copy);
    return warmUp(timetable, this.clock.now());
  }

  private use(timetable: Timetable | null): void {
    if (!timetable || timetable.edition === this.current?.edition) return;
    const { edition, stations } = timetable;
    this.log.write('info', 'timetable_loaded', { edition, count: stations.length });
    this.inUse.next(timetable);
  }

  private async restore(): Promise<Timetable | null> {
    try {
      const copy = await this.kept.read();
      const timetable = copy && (await this.open(await fromCopy(copy), copy));
      this.keptEdition = timetable?.edition;
      return timetable;
    } catch (error) {
      this.log.write('warn', 'kept_timetable_unreadable', errorFields(error));
      return null;
    }
  }

  private async keep(timetable: Timetable): Promise<void> {
    if (timetable.edition === this.keptEdition) return;
    try {
      await this.kept.write(this.copyOf(timetable));
      this.keptEdition = timetable.edition;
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

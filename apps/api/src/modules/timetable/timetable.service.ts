import { Inject, Injectable, type OnModuleDestroy } from '@nestjs/common';
import { BehaviorSubject, filter, type Observable } from 'rxjs';
import { Clock } from '../../common/clock';
import { HttpError } from '../../common/http/http-error';
import { errorFields, Log } from '../../common/log';
import { redactSourceUrl } from '../../common/read-source';
import { SETTINGS, type Settings } from '../../common/settings/settings';
import {
  truncatedEditionReason,
  daysUntilEditionEnds,
  overnightRunsToInherit,
  isTooEarlyForEdition,
} from '../../domain/timetable/editions';
import { openTimetable } from '../../domain/timetable/open-timetable';
import type { PackedTimetable } from '../../domain/timetable/packed';
import { withFormerStationIds } from '../../domain/timetable/same-station';
import type { Timetable } from '../../domain/timetable/timetable';
import { DAY_MS } from '../../domain/timetable/time-zone';
import { serializeEdition, deserializeEdition, EditionStore } from './edition-store';
import type { TimetableSource } from './load-timetable';
import { readTimetableInWorker } from './read-in-worker';
import { timetableSourceOf } from './timetable-source';
import { warmUpTimetable } from './warm-up';

const HOUR_MS = 3_600_000;
const FIRST_RETRY_MS = 2000;
const SLOWEST_RETRY_MS = 60_000;
/** How long a start waits for the source before it serves the stored edition. */
export const STARTUP_WAIT_MS = 5000;
const WARNING_DAYS = 7;

/** Holds the edition in use, and swaps in each new one whole. */
@Injectable()
export class TimetableService implements OnModuleDestroy {
  private readonly active = new BehaviorSubject<Timetable | null>(null);
  private readonly serializedEditions = new WeakMap<Timetable, Uint8Array>();
  /** Aborted while the source is not this backend's to read. */
  private sourceAbort = new AbortController();
  private stopped = false;
  private readonly source: TimetableSource;
  private readonly store: EditionStore;
  private storedEdition?: string;
  private checking?: Promise<void>;
  private timer?: NodeJS.Timeout;
  private retryMs = FIRST_RETRY_MS;

  /** The edition in use, then each new one. */
  readonly editions: Observable<Timetable> = this.active.pipe(filter((one) => one !== null));
  /** Why the last check brought no usable edition, or null when it did. It can name a path. */
  problem: string | null = 'The timetable is still loading.';

  constructor(
    @Inject(SETTINGS) settings: Settings,
    private readonly clock: Clock,
    private readonly log: Log,
  ) {
    this.source = timetableSourceOf(settings);
    this.store = new EditionStore(settings.DATA_DIR, settings.OPERATOR, this.source);
  }

  get current(): Timetable | null {
    return this.active.value;
  }

  /** For `/health`, which anyone can read, so the source's path or address is left out. */
  get health(): { problem: string | null; warnings: string[] } {
    const source = redactSourceUrl(this.source.source);
    return {
      problem: this.problem?.replaceAll(source, 'GTFS_SOURCE') ?? null,
      warnings: this.current?.packed.report.warnings ?? [],
    };
  }

  /** The edition in use, or a 503 while there is none. */
  require(): Timetable {
    if (this.current) return this.current;
    throw new HttpError(503, 'timetable_unavailable', 'The timetable is not loaded yet.');
  }

  /** The bytes from which another backend can `adopt` an edition. */
  serialized(timetable: Timetable): Uint8Array {
    return this.serializedEditions.get(timetable)!;
  }

  /** Reads the source, now and then daily. */
  async lead(): Promise<void> {
    this.sourceAbort = new AbortController();
    await this.checking;
    await this.check();
  }

  /** Leaves the source to another backend. */
  follow(): void {
    this.sourceAbort.abort();
  }

  async adopt(bytes: Uint8Array): Promise<void> {
    this.follow();
    const timetable = await this.open(await deserializeEdition(bytes), bytes);
    await this.save(timetable);
    this.problem = null;
    this.activate(timetable);
    this.scheduleNextCheck();
  }

  async onModuleDestroy(): Promise<void> {
    this.stopped = true;
    this.sourceAbort.abort();
    await this.checking;
    clearTimeout(this.timer);
    this.active.complete();
  }

  /** Looks for a new edition now, or joins the look that is under way. It never fails. */
  check(): Promise<void> {
    this.checking ??= this.refresh().then(() => {
      this.checking = undefined;
      this.warnIfExpiring();
      this.scheduleNextCheck();
    });
    return this.checking;
  }

  private scheduleNextCheck(): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => void this.check(), this.nextCheckDelayMs()).unref();
  }

  private async refresh(): Promise<void> {
    const { signal } = this.sourceAbort;
    if (this.stopped) return;
    if (!signal.aborted) await this.readSource(signal);
    // An edition that has not changed is still prepared for the days that have come into view.
    if (this.current) await warmUpTimetable(this.current, this.clock.now());
  }

  private async readSource(signal: AbortSignal): Promise<void> {
    const lastGood = this.current ?? (await this.restore());
    const fallBack = (): void => this.activate(lastGood);
    const fallbackTimer = setTimeout(fallBack, STARTUP_WAIT_MS);
    try {
      const { packed, bytes } = await readTimetableInWorker(this.source, signal);
      clearTimeout(fallbackTimer);
      const isSame = packed.edition === lastGood?.edition;
      const timetable = isSame ? lastGood : await this.openNext(lastGood, packed, bytes);
      // Saved first, so that an edition that riders have seen outlives a crash.
      await this.save(timetable);
      this.problem = null;
      this.activate(timetable);
    } catch (error) {
      clearTimeout(fallbackTimer);
      if (signal.aborted) return;
      this.problem = (error as Error).message;
      this.log.write('error', 'timetable_refused', { reason: this.problem });
      fallBack();
    }
  }

  /** Refuses an edition that would serve riders worse than `last` does. */
  private async openNext(
    last: Timetable | null,
    packed: PackedTimetable,
    bytes: Uint8Array,
  ): Promise<Timetable> {
    if (!last) return this.open(packed, bytes);
    const [candidate, now] = [openTimetable(packed), this.clock.now()];
    if (isTooEarlyForEdition(candidate, last, now)) {
      throw new Error(`The new edition covers only ${packed.firstDate} to ${packed.lastDate}.`);
    }
    const cutOff = truncatedEditionReason(candidate, last, now);
    if (cutOff) throw new Error(cutOff);

    const stations = withFormerStationIds(candidate, last);
    const next = { ...packed, stations: stations ?? packed.stations };
    next.inherited = overnightRunsToInherit(last, openTimetable(next), now);
    // What it takes over is stored with it, for a restart and for other backends.
    const hasChanged = stations || next.inherited.length > 0;
    return this.open(next, hasChanged ? await serializeEdition(next) : bytes);
  }

  private open(packed: PackedTimetable, bytes: Uint8Array): Promise<Timetable> {
    const timetable = openTimetable(packed);
    this.serializedEditions.set(timetable, bytes);
    return warmUpTimetable(timetable, this.clock.now());
  }

  private activate(timetable: Timetable | null): void {
    if (!timetable || timetable.edition === this.current?.edition) return;
    const { edition, stations } = timetable;
    this.log.write('info', 'timetable_loaded', { edition, count: stations.length });
    for (const reason of timetable.packed.report.warnings) {
      this.log.write('warn', 'timetable_warning', { edition, reason });
    }
    this.active.next(timetable);
  }

  private async restore(): Promise<Timetable | null> {
    try {
      const bytes = await this.store.read();
      const timetable = bytes && (await this.open(await deserializeEdition(bytes), bytes));
      this.storedEdition = timetable?.edition;
      return timetable;
    } catch (error) {
      this.log.write('warn', 'kept_timetable_unreadable', errorFields(error));
      return null;
    }
  }

  private async save(timetable: Timetable): Promise<void> {
    if (timetable.edition === this.storedEdition) return;
    try {
      await this.store.write(this.serialized(timetable));
      this.storedEdition = timetable.edition;
    } catch (error) {
      this.log.write('warn', 'timetable_not_kept', errorFields(error));
    }
  }

  private warnIfExpiring(): void {
    if (!this.current || daysUntilEditionEnds(this.current, this.clock.now()) > WARNING_DAYS)
      return;
    const { edition, lastDate } = this.current;
    this.log.write('warn', 'timetable_running_out', {
      edition,
      reason: `Its last day is ${lastDate}.`,
    });
  }

  private nextCheckDelayMs(): number {
    if (!this.current) {
      const delayMs = this.retryMs;
      this.retryMs = Math.min(delayMs * 2, SLOWEST_RETRY_MS);
      return delayMs;
    }
    return this.problem || daysUntilEditionEnds(this.current, this.clock.now()) <= 1
      ? HOUR_MS
      : DAY_MS;
  }
}

import { Injectable, type OnModuleInit } from '@nestjs/common';
import { BehaviorSubject, filter, type Observable } from 'rxjs';
import { Clock } from '../../common/clock';
import { ReplyCache } from '../../common/http/reply-cache';
import { inSlices } from '../../common/in-slices';
import { Moment } from '../../domain/boards/moment';
import { advancing, emptySnapshot, isNews } from '../../domain/runs/advance';
import { isFromTheFuture } from '../../domain/runs/freshness';
import type { Reading } from '../../domain/runs/reading';
import type { Snapshot } from '../../domain/runs/run';
import type { Timetable } from '../../domain/timetable/timetable';
import { HistoryService } from '../history/history.service';
import { TimetableService } from '../timetable/timetable.service';

/** Holds the current snapshot. It comes from a reading, or from the backend that polls. */
@Injectable()
export class LiveService implements OnModuleInit {
  private readonly latest = new BehaviorSubject<Snapshot | null>(null);
  private lastReading?: Reading;

  /** The current snapshot, then each new one. The first comes with the timetable. */
  readonly snapshots$: Observable<Snapshot> = this.latest.pipe(filter((one) => one !== null));

  constructor(
    private readonly timetables: TimetableService,
    private readonly history: HistoryService,
    private readonly replies: ReplyCache,
    private readonly clock: Clock,
  ) {}

  /** Null until the timetable is loaded. */
  get snapshot(): Snapshot | null {
    return this.latest.value;
  }

  onModuleInit(): void {
    this.timetables.editions.subscribe({
      next: (timetable) => this.adopt(timetable),
      complete: () => this.latest.complete(),
    });
  }

  async apply(reading: Reading): Promise<void> {
    if (!(await this.tryToApply(reading))) await this.apply(reading);
  }

  /** False when another backend's snapshot would take the boards back, or is wrongly dated. */
  wouldFollow({ feedAt }: Pick<Snapshot, 'feedAt'>): boolean {
    const at = feedAt ?? 0;
    return at >= (this.snapshot?.feedAt ?? 0) && !isFromTheFuture(at, this.clock.now());
  }

  /** Serves another backend's snapshot, which must have been made on the edition in use. */
  follow(published: Omit<Snapshot, 'timetable'>): void {
    const next = { ...published, timetable: this.timetables.require() };
    this.lastReading = undefined;
    this.history.follow(next);
    this.show(next);
  }

  /** The railway as it stands now, or a 503 while there is no timetable. */
  moment(): Moment {
    const snapshot = this.snapshot ?? emptySnapshot(this.timetables.require());
    return new Moment(snapshot, this.history.outlook(snapshot), this.clock.now());
  }

  /** The last edition goes on serving until the last reading has been matched to the new one. */
  private adopt(timetable: Timetable): void {
    // Whatever overtakes this is on the new edition already.
    if (this.lastReading) return void this.tryToApply(this.lastReading);
    this.record({ ...(this.snapshot ?? emptySnapshot(timetable)), timetable });
  }

  /** Lets requests through as it works. False when another snapshot or edition came meanwhile. */
  private async tryToApply(reading: Reading): Promise<boolean> {
    const [shown, timetable, now] = [this.snapshot, this.timetables.require(), this.clock.now()];
    const previous = shown ?? emptySnapshot(timetable);
    const next = await inSlices(advancing(previous, timetable, reading, now));
    if (shown !== this.snapshot || timetable !== this.timetables.current) return false;
    // Kept so that a new edition can be matched to it without waiting for a poll.
    if (reading.at === null || isNews(previous, reading.at, now)) this.lastReading = reading;
    this.record(next);
    return true;
  }

  private record(next: Snapshot): void {
    this.history.record(next);
    this.show(next);
  }

  private show(next: Snapshot): void {
    this.replies.expire();
    this.latest.next(next);
  }
}

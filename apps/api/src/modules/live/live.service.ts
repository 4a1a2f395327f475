import { Injectable, type OnModuleInit } from '@nestjs/common';
import { BehaviorSubject, filter, type Observable } from 'rxjs';
import { Clock } from '../../common/clock';
import { ReplyCache } from '../../common/http/reply-cache';
import { runInSlices } from '../../common/run-in-slices';
import { BoardContext } from '../../domain/boards/board-context';
import { buildSnapshotTask, emptySnapshot, isNewerFeed } from '../../domain/runs/build-snapshot';
import { isFromTheFuture } from '../../domain/runs/freshness';
import type { FeedUpdate } from '../../domain/runs/feed-update';
import type { Snapshot } from '../../domain/runs/run';
import type { Timetable } from '../../domain/timetable/timetable';
import { HistoryService } from '../history/history.service';
import { TimetableService } from '../timetable/timetable.service';

/** Holds the current snapshot. It comes from a feed update, or from the backend that polls. */
@Injectable()
export class LiveService implements OnModuleInit {
  private readonly latest = new BehaviorSubject<Snapshot | null>(null);
  private lastFeedUpdate?: FeedUpdate;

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
      next: (timetable) => this.switchTimetable(timetable),
      complete: () => this.latest.complete(),
    });
  }

  async apply(feedUpdate: FeedUpdate): Promise<void> {
    if (!(await this.tryToApply(feedUpdate))) await this.apply(feedUpdate);
  }

  /** False when a published or saved snapshot would take the boards back, or is wrongly dated. */
  acceptsSnapshot({ feedAt }: Pick<Snapshot, 'feedAt'>): boolean {
    const at = feedAt ?? 0;
    return at >= (this.snapshot?.feedAt ?? 0) && !isFromTheFuture(at, this.clock.now());
  }

  /** Serves a snapshot that was published or saved, and so has been recorded already. */
  applySnapshot(published: Omit<Snapshot, 'timetable'>): void {
    const next = { ...published, timetable: this.timetables.require() };
    this.lastFeedUpdate = undefined;
    this.history.follow(next);
    this.serve(next);
  }

  /** The railway as it stands now, or a 503 while there is no timetable. */
  boardContext(): BoardContext {
    const snapshot = this.snapshot ?? emptySnapshot(this.timetables.require());
    return new BoardContext(snapshot, this.history.predictions(snapshot), this.clock.now());
  }

  /** The last edition goes on serving until the last update has been matched to the new one. */
  private switchTimetable(timetable: Timetable): void {
    // Whatever overtakes this is on the new edition already.
    if (this.lastFeedUpdate) return void this.tryToApply(this.lastFeedUpdate);
    this.recordAndServe({ ...(this.snapshot ?? emptySnapshot(timetable)), timetable });
  }

  /** Lets requests through as it works. False when another snapshot or edition came meanwhile. */
  private async tryToApply(feedUpdate: FeedUpdate): Promise<boolean> {
    const [current, timetable, now] = [this.snapshot, this.timetables.require(), this.clock.now()];
    const previous = current ?? emptySnapshot(timetable);
    const next = await runInSlices(buildSnapshotTask(previous, timetable, feedUpdate, now));
    if (current !== this.snapshot || timetable !== this.timetables.current) return false;
    // Kept so that a new edition can be matched to it without waiting for a poll.
    if (feedUpdate.at === null || isNewerFeed(previous, feedUpdate.at, now))
      this.lastFeedUpdate = feedUpdate;
    this.recordAndServe(next);
    return true;
  }

  private recordAndServe(next: Snapshot): void {
    this.history.record(next);
    this.serve(next);
  }

  private serve(next: Snapshot): void {
    this.replies.expire();
    this.latest.next(next);
  }
}

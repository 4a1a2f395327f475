import { Inject, Injectable, type OnModuleDestroy } from '@nestjs/common';
import type { InsightsReply, ScorecardReply } from '@rail/shared/schemas/history';
import { Mutex } from 'async-mutex';
import { Clock } from '../../common/clock';
import { HttpError } from '../../common/http/http-error';
import { ReplyCache } from '../../common/http/reply-cache';
import { errorFields, Log } from '../../common/log';
import { SETTINGS, type Settings } from '../../common/settings/settings';
import type { Predictions } from '../../domain/history/predictions';
import { SnapshotPredictions } from '../../domain/history/snapshot-predictions';
import type { Snapshot } from '../../domain/runs/run';
import { stationsById } from '../../domain/runs/stations';
import { DAY_MS } from '../../domain/timetable/time-zone';
import { HistoryRepository } from './history.repository';
import { railwayHistoryKey, HistoryRecorder } from './recorder';

export const RETENTION_DAYS = 400;
/** Only a history that has never been packed takes longer. The rest is read while serving. */
const MAX_LOAD_WAIT_MS = 5000;

/** Records each snapshot, and answers from memory: no request waits for the database. */
@Injectable()
export class HistoryService implements OnModuleDestroy {
  /** True once the first read of the database has ended, well or badly, or has taken too long. */
  loaded = false;
  private recorder?: HistoryRecorder;
  private latest?: SnapshotPredictions;
  private readonly syncs = new Mutex();
  private queued = false;
  private deletedBefore = '';

  constructor(
    private readonly repository: HistoryRepository,
    private readonly replies: ReplyCache,
    private readonly clock: Clock,
    private readonly log: Log,
    @Inject(SETTINGS) private readonly settings: Settings,
  ) {}

  /** How many runs wait for the database. A crash now would lose their latest changes. */
  get unsavedRuns(): number {
    return this.recorder?.unsavedRuns ?? 0;
  }

  record(snapshot: Snapshot): void {
    this.recorderOf(snapshot).observe(snapshot);
    this.rebuildPredictions(snapshot);
    this.synchronizeSoon();
  }

  /** Takes in a snapshot that another backend has recorded. */
  follow(snapshot: Snapshot): void {
    this.recorderOf(snapshot).observeAsFollower(snapshot);
    this.rebuildPredictions(snapshot);
    this.synchronizeSoon();
  }

  predictions(snapshot: Snapshot): Predictions {
    return this.latest?.snapshot === snapshot ? this.latest : this.rebuildPredictions(snapshot);
  }

  insights(stationId: string): InsightsReply {
    const latest = this.requireLatest();
    if (!stationsById(latest.snapshot.timetable).has(stationId)) {
      throw new HttpError(404, 'unknown_station', 'There is no such station.');
    }
    return latest.insightsAt(stationId, this.clock.now());
  }

  scorecard(): ScorecardReply {
    return this.recorderOf(this.requireLatest().snapshot).index.scorecard.toReply();
  }

  /** Resolves once every snapshot so far has been written, or has failed to be. */
  settled(): Promise<void> {
    return this.syncs.runExclusive(() => {});
  }

  onModuleDestroy(): Promise<void> {
    if (this.unsavedRuns > 0) this.synchronizeSoon();
    return this.settled();
  }

  private requireLatest(): SnapshotPredictions {
    if (this.latest) return this.latest;
    throw new HttpError(503, 'timetable_unavailable', 'The timetable is not loaded yet.');
  }

  private rebuildPredictions(snapshot: Snapshot): SnapshotPredictions {
    return (this.latest = new SnapshotPredictions(snapshot, this.recorderOf(snapshot).index));
  }

  private recorderOf({ timetable }: Snapshot): HistoryRecorder {
    const railway = railwayHistoryKey(this.settings, timetable);
    if (this.recorder?.railway !== railway) {
      this.recorder = new HistoryRecorder(railway, this.log);
    }
    return this.recorder;
  }

  private synchronizeSoon(): void {
    if (this.queued) return;
    this.queued = true;
    void this.syncs.runExclusive(() => this.synchronize());
  }

  private async synchronize(): Promise<void> {
    this.queued = false;
    const recorder = this.recorder!;
    const now = this.clock.now();
    // The next poll tries again.
    const failed = (event: string) => (error: unknown) =>
      this.log.write('warn', event, errorFields(error));
    const { timetable } = this.latest!.snapshot;
    if (recorder.isRefreshDue(timetable, now)) {
      let firstPageAt: number | undefined;
      const onPage = (): void => {
        this.loaded ||= performance.now() - (firstPageAt ??= performance.now()) > MAX_LOAD_WAIT_MS;
      };
      await recorder
        .refresh(this.repository, timetable, now, onPage)
        .catch(failed('history_not_read'));
      this.rebuildPredictions(this.latest!.snapshot);
      this.replies.expire();
      this.loaded = true;
    }
    await recorder
      .save(this.repository)
      .then(() => this.deleteOldRuns(recorder.railway))
      .catch(failed('history_not_saved'));
  }

  /** A run is old only when the operator's feed agrees, so a wrong clock deletes nothing. */
  private async deleteOldRuns(railway: string): Promise<void> {
    const { feedAt } = this.latest!.snapshot;
    if (this.settings.CLOCK_START || feedAt === null) return;
    const oldest = Math.min(feedAt, this.clock.now()) - RETENTION_DAYS * DAY_MS;
    const serviceDate = new Date(oldest).toISOString().slice(0, 10);
    if (serviceDate === this.deletedBefore) return;
    await this.repository.deleteBefore(railway, serviceDate);
    this.deletedBefore = serviceDate;
  }
}

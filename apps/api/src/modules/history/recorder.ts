import { setImmediate as yieldToRequests } from 'node:timers/promises';
import type { Log } from '../../common/log';
import type { Settings } from '../../common/settings/settings';
import { HistoryIndex } from '../../domain/history/history-index';
import { PendingPredictions } from '../../domain/history/pending-predictions';
import { TrainHistoryRestorer } from '../../domain/history/train-history-restorer';
import { mergeRunRecords, runIdOf, type RunRecord } from '../../domain/history/run-record';
import { SnapshotPredictions } from '../../domain/history/snapshot-predictions';
import { serviceDatesAround } from '../../domain/runs/day-index';
import { isStale } from '../../domain/runs/freshness';
import type { Snapshot } from '../../domain/runs/run';
import { DAY_MS } from '../../domain/timetable/time-zone';
import type { Timetable } from '../../domain/timetable/timetable';
import type { HistoryRepository } from './history.repository';

/** About four weeks of a large railway. */
const MAX_UNSAVED_RUNS = 20_000;
/** The embedded database shares the request thread, so each write is kept short. */
const RUNS_PER_WRITE = 100;

/** Whose history this is. Any railway can be behind the `gtfs` profile, so its agency is named. */
export function railwayHistoryKey({ OPERATOR }: Settings, timetable: Timetable): string {
  return OPERATOR === 'gtfs' ? `gtfs:${timetable.agencyName}` : OPERATOR;
}

/** One railway's history: in memory at once, and in the database as soon as that answers. */
export class HistoryRecorder {
  readonly index = new HistoryIndex();
  private readonly pending = new PendingPredictions();
  private readonly unsaved = new Map<string, RunRecord>();
  private previous?: Snapshot;
  private refreshed?: { at: number; edition: string };

  constructor(
    readonly railway: string,
    private readonly log: Log,
  ) {}

  get unsavedRuns(): number {
    return this.unsaved.size;
  }

  observe(snapshot: Snapshot): void {
    for (const record of this.addToIndex(snapshot)) {
      const waiting = this.unsaved.get(runIdOf(record));
      this.unsaved.set(runIdOf(record), waiting ? mergeRunRecords(waiting, record) : record);
    }
    const excess = this.unsaved.size - MAX_UNSAVED_RUNS;
    if (excess <= 0) return;
    for (const key of [...this.unsaved.keys()].slice(0, excess)) this.unsaved.delete(key);
    this.log.write('error', 'history_dropped', { count: excess });
  }

  /** Notes what another backend saves. After a gap, what was missed is read from the database. */
  observeAsFollower(snapshot: Snapshot): void {
    if (isStale(this.previous?.feedAt ?? Infinity, snapshot.feedAt ?? 0))
      this.refreshed = undefined;
    this.addToIndex(snapshot);
  }

  /** Writes what is waiting, and returns how many rows changed. After a failure it still waits. */
  async save(repository: Pick<HistoryRepository, 'merge'>): Promise<number> {
    const waiting = [...this.unsaved.values()];
    let changed = 0;
    while (waiting.length > 0) {
      const batch = waiting.splice(0, RUNS_PER_WRITE);
      changed += await repository.merge(this.railway, batch);
      for (const record of batch) {
        // A poll may have brought a later view of the run meanwhile.
        if (this.unsaved.get(runIdOf(record)) === record) this.unsaved.delete(runIdOf(record));
      }
      await yieldToRequests();
    }
    return changed;
  }

  /** Daily, and for each edition, since an edition can group stations and trips in a new way. */
  isRefreshDue({ edition }: Timetable, now: number): boolean {
    return this.refreshed?.edition !== edition || now - this.refreshed.at >= DAY_MS;
  }

  /** Reads in what is stored, by this process or another. `onPage` is called as it goes. */
  async refresh(
    repository: HistoryRepository,
    timetable: Timetable,
    now: number,
    onPage = (): void => {},
  ): Promise<void> {
    const scorecard = await repository.scorecard(this.railway);
    for (const { predictions } of this.unsaved.values()) scorecard.add(predictions ?? []);
    this.index.scorecard = scorecard;

    const recentFrom = serviceDatesAround(timetable, now)[0]!;
    const restorer = new TrainHistoryRestorer(this.index, timetable);
    for await (const trains of repository.trains(this.railway, recentFrom)) {
      for (const { recent, ...packed } of trains) restorer.restore(packed, recent);
      onPage();
      await yieldToRequests();
    }
    this.index.compactBefore(recentFrom);
    this.refreshed = { at: now, edition: timetable.edition };
  }

  /** Returns the records that changed. */
  private addToIndex(snapshot: Snapshot): RunRecord[] {
    const { timetable, feedAt, liveRuns } = snapshot;
    if (feedAt === null) return [];
    const { previous, index } = this;
    this.previous = snapshot;
    // First, so that no prediction is noted with the help of what came after it.
    if (previous && previous.feedAt! < feedAt) {
      this.pending.note(new SnapshotPredictions(previous, index), previous.feedAt!, feedAt);
    }
    const updated = [...liveRuns.values()].filter((run) => run !== previous?.liveRuns.get(run.id));
    return [...index.observe(updated, feedAt, timetable), ...this.pending.score(index, feedAt)];
  }
}

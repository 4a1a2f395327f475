import { setImmediate as yieldToRequests } from 'node:timers/promises';
import type { Log } from '../../common/log';
import type { Settings } from '../../common/settings/settings';
import { HistoryIndex, RUNS_IN_MEMORY } from '../../domain/history/history-index';
import { mergeRecords, type RunRecord } from '../../domain/history/run-record';
import { isStale } from '../../domain/runs/freshness';
import type { Snapshot } from '../../domain/runs/run';
import type { Timetable } from '../../domain/timetable/timetable';
import { DAY_MS } from '../../domain/timetable/time-zone';
import { recordKey, type HistoryRepository } from './history.repository';

export const RETENTION_DAYS = 400;
/** Long enough for 20 runs of a train that runs once a week. */
const MEMORY_DAYS = 180;
/** About four weeks of a large railway. */
const MAX_UNSAVED_RUNS = 20_000;
/** The embedded database shares the request thread, so each write is kept short. */
const RUNS_PER_WRITE = 100;

const daysBefore = (ms: number, days: number): string =>
  new Date(ms - days * DAY_MS).toISOString().slice(0, 10);

/** Whose history this is. Any railway can be behind the `gtfs` profile, so its agency is named. */
export function railwayKey({ OPERATOR }: Settings, timetable: Timetable): string {
  return OPERATOR === 'gtfs' ? `gtfs:${timetable.agencyName}` : OPERATOR;
}

/** One railway's history: in memory at once, and in the database as soon as that answers. */
export class Recorder {
  readonly index = new HistoryIndex();
  private readonly unsaved = new Map<string, RunRecord>();
  private refreshedAt = -Infinity;
  private lastFollowedAt = Infinity;

  constructor(
    readonly railway: string,
    private readonly repository: HistoryRepository,
    private readonly log: Log,
  ) {}

  get unsavedRuns(): number {
    return this.unsaved.size;
  }

  observe({ timetable, feedAt, liveRuns }: Snapshot): void {
    if (feedAt === null) return;
    for (const record of this.index.observe(liveRuns.values(), feedAt, timetable)) {
      const waiting = this.unsaved.get(recordKey(record));
      this.unsaved.set(recordKey(record), waiting ? mergeRecords(waiting, record) : record);
    }
    const excess = this.unsaved.size - MAX_UNSAVED_RUNS;
    if (excess <= 0) return;
    for (const key of [...this.unsaved.keys()].slice(0, excess)) this.unsaved.delete(key);
    this.log.write('error', 'history_dropped', { count: excess });
  }

  /** Notes what another backend saves. After a gap, what was missed is read from the database. */
  observeAsFollower({ timetable, feedAt, liveRuns }: Snapshot): void {
    if (feedAt === null) return;
    if (isStale(this.lastFollowedAt, feedAt)) this.refreshedAt = -Infinity;
    this.lastFollowedAt = feedAt;
    this.index.observe(liveRuns.values(), feedAt, timetable);
  }

  /** Writes what is waiting, and returns how many rows changed. After a failure it still waits. */
  async save(): Promise<number> {
    const waiting = [...this.unsaved.values()];
    let changed = 0;
    while (waiting.length > 0) {
      const batch = waiting.splice(0, RUNS_PER_WRITE);
      changed += await this.repository.merge(this.railway, batch);
      for (const record of batch) {
        // A poll may have brought a later view of the run meanwhile.
        if (this.unsaved.get(recordKey(record)) === record) this.unsaved.delete(recordKey(record));
      }
      await yieldToRequests();
    }
    return changed;
  }

  isRefreshDue(now: number): boolean {
    return now - this.refreshedAt >= DAY_MS;
  }

  /** Reads in what other processes have recorded, and applies the retention. */
  async refresh(now: number): Promise<void> {
    const since = daysBefore(now, MEMORY_DAYS);
    this.index.forgetBefore(since);
    for await (const records of this.repository.trains(this.railway, since, RUNS_IN_MEMORY)) {
      for (const record of records) this.index.merge(record);
      await yieldToRequests();
    }
    await this.repository.deleteBefore(this.railway, daysBefore(now, RETENTION_DAYS));
    this.refreshedAt = now;
  }
}

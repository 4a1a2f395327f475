import { Log } from '@rail/api/common/log';
import { runIdOf, type RunRecord } from '@rail/api/domain/history/run-record';
import { emptySnapshot } from '@rail/api/domain/runs/build-snapshot';
import { groupBy } from '@rail/api/domain/group-by';
import { HOUR_MS, MINUTE_MS } from '@rail/api/domain/runs/freshness';
import { unreportedRun, unreportedStopTime } from '@rail/api/domain/runs/progress';
import type { Run, StopTime } from '@rail/api/domain/runs/run';
import { runId } from '@rail/api/domain/timetable/run-id';
import { DAY_MS } from '@rail/api/domain/timetable/time-zone';
import { HistoryRecorder } from '@rail/api/modules/history/recorder';
import type { PairedRun, PairedStop } from './edition';
import { scheduledRunOf, scheduledStopOf, timetableOf } from './edition-timetable';

function passedStopOf(stop: PairedStop): StopTime {
  const { listed, served } = stop;
  const stopTime = unreportedStopTime(scheduledStopOf(stop), listed !== undefined);
  stopTime.passed = true;
  stopTime.skipped = !served;
  stopTime.outcome = served ? 'served' : 'skipped';
  stopTime.liveArrival = served?.arrived ?? null;
  stopTime.liveDeparture = served?.left ?? null;
  stopTime.track = served?.track ?? null;
  return stopTime;
}

/** A run as a feed would show it that announces nothing, and reports each stop once it is passed. */
class RunInProgress {
  run: Run;
  /** By then it has finished, and the timetable says so too. */
  readonly endsAt: number;
  private readonly passed: StopTime[] = [];

  constructor(private readonly source: PairedRun) {
    this.run = unreportedRun(scheduledRunOf(source));
    this.endsAt = Math.max(source.stops.at(-1)!.knownAt, this.run.stopTimes.at(-1)!.departure);
  }

  advanceTo(now: number): void {
    const { source, passed } = this;
    while ((source.stops[passed.length]?.knownAt ?? Infinity) <= now) {
      const stop = source.stops[passed.length]!;
      const ahead = this.run.stopTimes.slice(passed.length + (stop.listed ? 1 : 0));
      passed.push(passedStopOf(stop));
      this.run = { ...this.run, stopTimes: passed.concat(ahead) };
    }
  }
}

const nextMinute = (ms: number): number => Math.ceil(ms / MINUTE_MS) * MINUTE_MS;

/**
 * Gives the backend's recorder a snapshot each minute. Returns what it would have stored: each run
 * with its outcomes, and with the hints and tracks that stood 30 minutes before each stop.
 */
export async function replayRuns(runs: PairedRun[]): Promise<RunRecord[]> {
  if (runs.length === 0) throw new Error('No run in the file serves two listed stops.');
  const timetable = timetableOf(runs);
  const recorder = new HistoryRecorder('backtest', new Log());
  const stored = new Map<string, RunRecord>();
  const repository = {
    async merge(_railway: string, records: RunRecord[]): Promise<number> {
      for (const record of records) stored.set(runIdOf(record), record);
      return records.length;
    },
  };

  const starting = groupBy(runs, ({ stops }) => nextMinute(stops[0]!.knownAt));
  const starts = [...starting.keys()].sort((a, b) => a - b);
  let active: RunInProgress[] = [];
  for (let now = starts[0]! - DAY_MS; now <= starts.at(-1)! + DAY_MS; now += MINUTE_MS) {
    for (const run of starting.get(now) ?? []) active.push(new RunInProgress(run));
    for (const one of active) one.advanceTo(now);
    const liveRuns = new Map(active.map(({ run }) => [run.id, run]));
    recorder.observe({ ...emptySnapshot(timetable), feedAt: now, liveRuns });
    active = active.filter(({ endsAt }) => endsAt > now);
    if (now % HOUR_MS === 0) await recorder.save(repository);
  }
  await recorder.save(repository);
  return runs.flatMap(({ date, train }) => stored.get(runId(date, train)) ?? []);
}

import type { Freshness } from '@rail/shared/schemas/departures';
import { calendarDate } from '@rail/shared/schemas/envelope';
import type { Predictions } from '../history/predictions';
import { weakMemoize } from '../weak-memoize';
import { dayIndex, RunIndex } from '../runs/day-index';
import { feedState } from '../runs/freshness';
import { runAsOf } from '../runs/progress';
import type { Run, Snapshot } from '../runs/run';
import type { ScheduledRun, Timetable } from '../timetable/timetable';
import { isoInZone } from '../timetable/time-zone';

const NO_LIVE_RUNS: Snapshot['liveRuns'] = new Map();

const indexLiveRuns = weakMemoize(
  (runs: Snapshot['liveRuns']) => new RunIndex([...runs.values()].filter((run) => !run.hidden)),
);

/** A snapshot as it stands at one moment: the clock moves trains on, and ages the feed's claims. */
export class BoardContext {
  readonly timetable: Timetable;
  readonly freshness: Freshness;
  /** Empty once the feed is stale. */
  readonly liveRuns: Snapshot['liveRuns'];

  constructor(
    readonly snapshot: Snapshot,
    readonly predictions: Predictions,
    readonly now: number,
  ) {
    const { timetable, feedAt, liveRuns } = snapshot;
    const feed = feedState(feedAt, now);
    this.timetable = timetable;
    this.freshness = { updatedAt: feedAt === null ? null : this.toIso(feedAt), feed };
    this.liveRuns = feed === 'Timetable' ? NO_LIVE_RUNS : liveRuns;
  }

  get liveIndex(): RunIndex<Run> {
    return indexLiveRuns(this.liveRuns);
  }

  toIso(ms: number): string {
    return isoInZone(ms, this.timetable.timeZone);
  }

  currentRun(plan: ScheduledRun): Run {
    return runAsOf(this.liveRuns.get(plan.id) ?? plan, this.now);
  }

  findRun(id: string): Run | undefined {
    const date = `${id.slice(0, 4)}-${id.slice(4, 6)}-${id.slice(6, 8)}`;
    const plan =
      this.liveRuns.get(id) ??
      (calendarDate.safeParse(date).success &&
        dayIndex(this.timetable, date).runsWith('id', id)[0]);
    const run = plan ? this.currentRun(plan) : undefined;
    return run?.hidden ? undefined : run;
  }
}

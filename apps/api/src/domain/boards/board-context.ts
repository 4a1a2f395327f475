import type { Freshness } from '@rail/shared/schemas/departures';
import type { Station } from '@rail/shared/schemas/stations';
import type { Predictions } from '../history/predictions';
import { weakMemoize } from '../weak-memoize';
import { RunIndex } from '../runs/day-index';
import { DELAYED_AFTER_MS, feedState, isStale } from '../runs/freshness';
import { countPassedStops, expectedDeparture, lastReportedAt, runAsOf } from '../runs/progress';
import type { Run, Snapshot, StopTime } from '../runs/run';
import type { ScheduledRun, Timetable } from '../timetable/timetable';
import { isoInZone } from '../timetable/time-zone';

export interface BoardQuery {
  from: Station;
  to?: Station;
}

const indexLiveRuns = weakMemoize(
  (runs: Snapshot['liveRuns']) => new RunIndex([...runs.values()].filter((run) => !run.hidden)),
);

/** A snapshot as it stands at one moment: the clock takes trains off the board, and ages live data. */
export class BoardContext {
  readonly timetable: Timetable;
  readonly freshness: Freshness;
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
    this.liveRuns = liveRuns;
  }

  get liveIndex(): RunIndex<Run> {
    return indexLiveRuns(this.liveRuns);
  }

  /** In the station's time zone, or else the operator's. */
  toIso(ms: number, stationId?: string): string {
    const { timetable } = this;
    return isoInZone(
      ms,
      stationId === undefined ? timetable.timeZone : timetable.timeZoneOf(stationId),
    );
  }

  /** How old this run's live data is. With several feeds, one run can be older than another. */
  feedStateOf({ confirmedAt }: Run): Freshness['feed'] {
    return feedState(confirmedAt ?? this.now, this.now);
  }

  /**
   * Whether a stop is off the board: the train has passed it, or its last estimate has gone by with
   * no newer report. While reports are recent, an estimate gets a minute's grace.
   */
  hasLeft(run: Run, stopTime: StopTime): boolean {
    const { now } = this;
    if (stopTime.passed) return true;
    if (expectedDeparture(stopTime) >= now) return false;
    const index = run.stopTimes.indexOf(stopTime);
    return isStale(lastReportedAt(run) ?? 0, now)
      ? run.stopTimes
          .slice(0, index)
          .every((earlier) => earlier.passed || expectedDeparture(earlier) < now)
      : index < countPassedStops(run.stopTimes, now - DELAYED_AFTER_MS, now);
  }

  currentRun(plan: ScheduledRun): Run {
    return runAsOf(this.liveRuns.get(plan.id) ?? plan, this.now);
  }

  findRun(id: string): Run | undefined {
    const plan = this.liveRuns.get(id) ?? this.timetable.findRun(id);
    const run = plan ? this.currentRun(plan) : undefined;
    return run?.hidden ? undefined : run;
  }
}

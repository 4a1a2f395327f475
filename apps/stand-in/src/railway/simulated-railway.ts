import { HttpError } from '@rail/api/common/http/http-error';
import { groupBy } from '@rail/api/domain/group-by';
import { serviceDatesAround } from '@rail/api/domain/runs/day-index';
import { HOUR_MS } from '@rail/api/domain/runs/freshness';
import type { Snapshot } from '@rail/api/domain/runs/run';
import type { ScheduledRun, Timetable } from '@rail/api/domain/timetable/timetable';
import { DAY_MS, localDate, shiftDate } from '@rail/api/domain/timetable/time-zone';
import { encodeFeed, type FeedEntity } from '@rail/api/operators/gtfs/realtime-messages';
import { alertEntities } from './alerts';
import { feedEntitiesOf, toSeconds } from './feed';
import {
  extraRunAfter,
  simulateRun,
  MINUTE,
  type SimulatedRun,
  type RunOverrides,
} from './simulated-run';
import { snapshotOfFinishedRuns } from './finished-runs';

/** The feed carries a run from before it is on a board until it is off the departed list. */
const FEED_AHEAD_MS = 100 * MINUTE;
const FEED_AFTER_MS = 65 * MINUTE;

const endTimeOf = ({ stops }: SimulatedRun): number => stops.at(-1)!.departure;

/** Runs the trains of its timetable. Only overrides are stored; the rest follows from the time. */
export class SimulatedRailway {
  /** The alerts that were posted at the controls. */
  readonly postedAlerts: FeedEntity[] = [];
  private readonly overrides = new Map<string, RunOverrides>();

  constructor(private readonly timetable: Timetable) {}

  /** The runs in the live feed, earliest first. */
  runsInFeedAt(now: number): SimulatedRun[] {
    const near = this.runsAround(now).filter(
      ({ id, stopTimes }) =>
        this.overrides.has(id) ||
        (stopTimes[0]!.departure < now + FEED_AHEAD_MS &&
          stopTimes[0]!.departure > now - DAY_MS / 4),
    );
    const extras = near.flatMap((planned) => extraRunAfter(planned) ?? []);
    return [
      ...near.map((run) => this.simulate(run)),
      ...extras.map((run) => simulateRun(run, {}, true)),
    ]
      .filter((simulated) => endTimeOf(simulated) > now - FEED_AFTER_MS)
      .sort((a, b) => a.stops[0]!.departure - b.stops[0]!.departure);
  }

  /** Trip updates, positions and alerts, as one GTFS-Realtime file. */
  feedAt(now: number): Buffer {
    const runs = this.runsInFeedAt(now);
    return encodeFeed({ timestamp: toSeconds(now) }, [
      ...runs.flatMap((simulated) => feedEntitiesOf(simulated, now)),
      ...this.postedAlerts,
      ...alertEntities(runs, now),
    ]);
  }

  /**
   * A snapshot for each hour between two moments, of the runs that ended in it. The backend scores
   * its hints from one to the next, as it does from poll to poll.
   */
  *snapshotsBetween(from: number, until: number): Generator<Snapshot> {
    const { timeZone } = this.timetable;
    const runs: SimulatedRun[] = [];
    const last = localDate(until, timeZone);
    for (
      let date = localDate(from - 2 * DAY_MS, timeZone);
      date <= last;
      date = shiftDate(date, 1)
    ) {
      runs.push(...this.timetable.runsOn(date).map((run) => this.simulate(run)));
    }
    const hourOf = (ms: number): number => Math.ceil((ms - from) / HOUR_MS);
    const ended = runs.filter((run) => endTimeOf(run) <= until);
    const byHour = groupBy(ended, (run) => hourOf(endTimeOf(run)));
    for (let hour = 1; hour <= hourOf(until); hour += 1) {
      const at = Math.min(from + hour * HOUR_MS, until);
      yield snapshotOfFinishedRuns(this.timetable, byHour.get(hour) ?? [], at);
    }
  }

  requireRun(tripId: string, now: number): ScheduledRun {
    const run = this.runsAround(now).find(({ id }) => id === tripId);
    if (!run) {
      const today = localDate(now, this.timetable.timeZone);
      throw new HttpError(
        404,
        'unknown_trip',
        `No timetabled run around ${today} has that tripId.`,
      );
    }
    return run;
  }

  /** The overrides of a run, for the caller to change. With a station, the run must stop there. */
  overridesFor(tripId: string, now: number, stationId?: string): RunOverrides {
    const run = this.requireRun(tripId, now);
    if (
      stationId !== undefined &&
      !run.stopTimes.some((stopTime) => stopTime.stationId === stationId)
    ) {
      throw new HttpError(404, 'unknown_station', `Train ${run.number} does not stop there.`);
    }
    if (!this.overrides.has(tripId)) this.overrides.set(tripId, {});
    return this.overrides.get(tripId)!;
  }

  /** Skips a station and every later one, or takes that back. */
  skipOnward(tripId: string, now: number, stationId: string, skipped: boolean): void {
    const skips = (this.overridesFor(tripId, now, stationId).skips ??= {});
    const ids = this.requireRun(tripId, now).stopTimes.map((stopTime) => stopTime.stationId);
    for (const id of ids.slice(ids.indexOf(stationId))) skips[id] = skipped;
  }

  private runsAround(now: number): ScheduledRun[] {
    return serviceDatesAround(this.timetable, now).flatMap((date) => this.timetable.runsOn(date));
  }

  private simulate(run: ScheduledRun): SimulatedRun {
    return simulateRun(run, this.overrides.get(run.id));
  }
}

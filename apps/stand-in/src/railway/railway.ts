import { Refusal } from '@rail/api/common/http/refusal';
import { datesAround } from '@rail/api/domain/runs/day-index';
import type { Snapshot } from '@rail/api/domain/runs/run';
import type { PlannedRun, Timetable } from '@rail/api/domain/timetable/timetable';
import { DAY_MS, localDate, shiftDate } from '@rail/api/domain/timetable/zone';
import { encodeFeed } from '@rail/api/operators/gtfs/realtime-messages';
import { alertsOn } from './alerts';
import { entitiesOf, seconds } from './feed';
import { extraAfter, journeyOf, MINUTE, type Journey, type Orders } from './journey';
import { snapshotOfPast } from './past';

/** The feed speaks of a run from before it is on a board until it is off the departed list. */
const TOLD_AHEAD_MS = 100 * MINUTE;
const TOLD_AFTER_MS = 65 * MINUTE;

const endOf = ({ halts }: Journey): number => halts.at(-1)!.departure;

/** Runs the trains of its timetable. Only orders are stored; the rest follows from the time. */
export class Railway {
  private readonly orders = new Map<string, Orders>();

  constructor(private readonly timetable: Timetable) {}

  /** The journeys that the live feed speaks of, earliest first. */
  journeysAt(now: number): Journey[] {
    const near = this.runsAround(now).filter(
      ({ id, calls }) =>
        this.orders.has(id) ||
        (calls[0]!.departure < now + TOLD_AHEAD_MS && calls[0]!.departure > now - DAY_MS / 4),
    );
    const extras = near.flatMap((planned) => extraAfter(planned) ?? []);
    return [
      ...near.map((run) => this.journey(run)),
      ...extras.map((run) => journeyOf(run, {}, true)),
    ]
      .filter((journey) => endOf(journey) > now - TOLD_AFTER_MS)
      .sort((a, b) => a.halts[0]!.departure - b.halts[0]!.departure);
  }

  /** Trip updates, positions and alerts, as one GTFS-Realtime file. */
  feedAt(now: number): Buffer {
    const journeys = this.journeysAt(now);
    return encodeFeed({ timestamp: seconds(now) }, [
      ...journeys.flatMap((journey) => entitiesOf(journey, now)),
      ...alertsOn(journeys, now),
    ]);
  }

  /** A snapshot for each service date, of the runs that ended between two moments. */
  *pastBetween(from: number, until: number): Generator<Snapshot> {
    const { timeZone } = this.timetable;
    const last = localDate(until, timeZone);
    for (
      let date = localDate(from - 2 * DAY_MS, timeZone);
      date <= last;
      date = shiftDate(date, 1)
    ) {
      const ended = this.timetable
        .runsOn(date)
        .map((run) => this.journey(run))
        .filter((journey) => endOf(journey) > from && endOf(journey) <= until);
      yield snapshotOfPast(this.timetable, ended, until);
    }
  }

  /** The orders on a run, for the caller to change. With a station, the run must call there. */
  ordersOn(tripId: string, now: number, stationId?: string): Orders {
    const run = this.runsAround(now).find(({ id }) => id === tripId);
    if (!run) {
      const today = localDate(now, this.timetable.timeZone);
      throw new Refusal(404, 'unknown_trip', `No timetabled run around ${today} has that tripId.`);
    }
    if (stationId !== undefined && !run.calls.some((call) => call.stationId === stationId)) {
      throw new Refusal(404, 'unknown_station', `Train ${run.number} does not call there.`);
    }
    if (!this.orders.has(tripId)) this.orders.set(tripId, {});
    return this.orders.get(tripId)!;
  }

  private runsAround(now: number): PlannedRun[] {
    return datesAround(this.timetable, now).flatMap((date) => this.timetable.runsOn(date));
  }

  private journey(run: PlannedRun): Journey {
    return journeyOf(run, this.orders.get(run.id));
  }
}

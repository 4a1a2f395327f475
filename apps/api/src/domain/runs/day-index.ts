import { addToGroup } from '../group-by';
import { DepartureIndex } from '../timetable/departure-index';
import { localDate, shiftDate } from '../timetable/time-zone';
import type { ScheduledRun, Timetable } from '../timetable/timetable';

/** How many days ahead live reports are matched and next trains are looked for. */
export const LOOK_AHEAD_DAYS = 7;

/** The departures of runs that are already objects, such as a snapshot's. */
export class RunIndex<R extends ScheduledRun> extends DepartureIndex<R> {
  private runsByStation?: Map<string, R[]>;

  constructor(readonly runs: readonly R[]) {
    super();
  }

  protected candidates(from: string): Iterable<R> {
    if (!this.runsByStation) {
      this.runsByStation = new Map();
      for (const run of this.runs) {
        for (const { stationId } of run.stopTimes) addToGroup(this.runsByStation, stationId, run);
      }
    }
    return new Set(this.runsByStation.get(from));
  }
}

/**
 * The service dates whose runs can be moving at `at`, oldest first. Tomorrow's is among them,
 * since a run can start at, or on a clock change before, midnight.
 */
export function serviceDatesAround(timetable: Timetable, at: number): string[] {
  const { lookBackDays, timeZone } = timetable;
  const today = localDate(at, timeZone);
  const dates: string[] = [];
  for (let days = -Math.max(1, lookBackDays); days <= 1; days += 1)
    dates.push(shiftDate(today, days));
  return dates;
}

import { atOnce, type Chores } from '../chores';
import { perObject } from '../per-object';
import type { PlannedRun, Timetable } from '../timetable/timetable';
import { shiftDate, localDate } from '../timetable/zone';

/** How many days ahead live reports are matched and next trains are looked for. */
export const DAYS_AHEAD = 7;
const JOURNEYS_KEPT = 20_000;

/** One run's call at a station. */
export interface Visit<R extends PlannedRun = PlannedRun> {
  run: R;
  index: number;
  departure: number;
}

function addTo<K, T>(groups: Map<K, T[]>, key: K, item: T): void {
  const group = groups.get(key);
  if (group) group.push(item);
  else groups.set(key, [item]);
}

export function groupBy<T, K>(items: Iterable<T>, keyOf: (item: T) => K): Map<K, T[]> {
  const groups = new Map<K, T[]>();
  for (const item of items) addTo(groups, keyOf(item), item);
  return groups;
}

/** The calls at which riders can board, by station. A last stop is never one. */
function* boardingVisits<R extends PlannedRun>(runs: Iterable<R>): Chores<Map<string, Visit<R>[]>> {
  const visits = new Map<string, Visit<R>[]>();
  for (const run of runs) {
    const last = run.calls.findLastIndex((call) => call.setDown);
    for (let index = 0; index < last; index += 1) {
      const { pickUp, departure, stationId } = run.calls[index]!;
      if (pickUp) addTo(visits, stationId, { run, index, departure });
    }
    yield;
  }
  return visits;
}

export function inTimetableOrder(a: Visit, b: Visit): number {
  return a.departure - b.departure || (a.run.id < b.run.id ? -1 : 1);
}

/** The call at which a rider who boards at `visit` can get off at a station. */
export function alightingCall<R extends PlannedRun>(
  { run, index }: Visit<R>,
  stationId: string,
): R['calls'][number] | undefined {
  return run.calls.find((call, at) => at > index && call.stationId === stationId && call.setDown);
}

/** Look-ups over a set of runs. Each is built when it is first needed. */
export class RunIndex<R extends PlannedRun = PlannedRun> {
  private readonly groups: Partial<Record<string, Map<string, R[]>>> = {};
  private visits?: Map<string, Visit<R>[]>;
  /** By the station left, and then the one that the rider is bound for. */
  private readonly journeys = new Map<string, Map<string | undefined, Visit<R>[]>>();
  private journeyCount = 0;

  constructor(readonly runs: readonly R[]) {}

  runsWith(field: 'id' | 'feedTripId' | 'number' | 'routeId', value: string): R[] {
    this.groups[field] ??= groupBy(this.runs, (run) => run[field]);
    return this.groups[field].get(value) ?? [];
  }

  *indexStations(): Chores<Map<string, Visit<R>[]>> {
    return (this.visits ??= yield* boardingVisits(this.runs));
  }

  /** Where riders can board at `from`, for `to` if it is given, in timetable order. */
  departures(from: string, to?: string): readonly Visit<R>[] {
    let found = this.journeys.get(from)?.get(to);
    if (found) return found;
    found =
      to === undefined
        ? (atOnce(this.indexStations()).get(from) ?? []).sort(inTimetableOrder)
        : this.departures(from).filter((visit) => alightingCall(visit, to));
    if ((this.journeyCount += 1) % JOURNEYS_KEPT === 0) this.journeys.clear();
    this.journeys.set(from, (this.journeys.get(from) ?? new Map()).set(to, found));
    return found;
  }
}

const indexOfRuns = perObject((runs: readonly PlannedRun[]) => new RunIndex(runs));
const NO_RUNS: PlannedRun[] = [];

export function dayIndex(timetable: Timetable, date: string): RunIndex {
  const covered = date >= timetable.firstDate && date <= timetable.lastDate;
  return indexOfRuns(covered ? timetable.runsOn(date) : NO_RUNS);
}

/**
 * The service dates whose runs can be moving at `at`, oldest first. Tomorrow's is among them,
 * since a run can start at, or on a clock change before, midnight.
 */
export function datesAround(timetable: Timetable, at: number): string[] {
  const { lookBackDays, timeZone } = timetable;
  const today = localDate(at, timeZone);
  const dates: string[] = [];
  for (let days = -Math.max(1, lookBackDays); days <= 1; days += 1)
    dates.push(shiftDate(today, days));
  return dates;
}

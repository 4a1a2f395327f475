import { runToCompletion, type SlicedTask } from '../sliced-task';
import { weakMemoize } from '../weak-memoize';
import type { ScheduledRun, Timetable } from '../timetable/timetable';
import { shiftDate, localDate } from '../timetable/time-zone';

/** How many days ahead live reports are matched and next trains are looked for. */
export const DAYS_AHEAD = 7;
const MAX_CACHED_STATION_PAIRS = 20_000;

/** One run's call at a station. */
export interface RunDeparture<R extends ScheduledRun = ScheduledRun> {
  run: R;
  index: number;
  departure: number;
}

function addToGroup<K, T>(groups: Map<K, T[]>, key: K, item: T): void {
  const group = groups.get(key);
  if (group) group.push(item);
  else groups.set(key, [item]);
}

export function groupBy<T, K>(items: Iterable<T>, keyOf: (item: T) => K): Map<K, T[]> {
  const groups = new Map<K, T[]>();
  for (const item of items) addToGroup(groups, keyOf(item), item);
  return groups;
}

/** The calls at which riders can board, by station. A last stop is never one. */
function* indexDeparturesByStation<R extends ScheduledRun>(
  runs: Iterable<R>,
): SlicedTask<Map<string, RunDeparture<R>[]>> {
  const visits = new Map<string, RunDeparture<R>[]>();
  for (const run of runs) {
    const last = run.calls.findLastIndex((stopTime) => stopTime.setDown);
    for (let index = 0; index < last; index += 1) {
      const { pickUp, departure, stationId } = run.calls[index]!;
      if (pickUp) addToGroup(visits, stationId, { run, index, departure });
    }
    yield;
  }
  return visits;
}

export function inTimetableOrder(a: RunDeparture, b: RunDeparture): number {
  return a.departure - b.departure || (a.run.id < b.run.id ? -1 : 1);
}

/** The call at which a rider who boards at `visit` can get off at a station. */
export function findArrivalStopTime<R extends ScheduledRun>(
  { run, index }: RunDeparture<R>,
  stationId: string,
): R['calls'][number] | undefined {
  return run.calls.find(
    (stopTime, at) => at > index && stopTime.stationId === stationId && stopTime.setDown,
  );
}

/** Look-ups over a set of runs. Each is built when it is first needed. */
export class RunIndex<R extends ScheduledRun = ScheduledRun> {
  private readonly groups: Partial<Record<string, Map<string, R[]>>> = {};
  private departuresByStation?: Map<string, RunDeparture<R>[]>;
  /** By the station left, and then the one that the rider is bound for. */
  private readonly departuresByStationPair = new Map<
    string,
    Map<string | undefined, RunDeparture<R>[]>
  >();
  private stationPairCount = 0;

  constructor(readonly runs: readonly R[]) {}

  runsWith(field: 'id' | 'feedTripId' | 'number' | 'routeId', value: string): R[] {
    this.groups[field] ??= groupBy(this.runs, (run) => run[field]);
    return this.groups[field].get(value) ?? [];
  }

  *indexStations(): SlicedTask<Map<string, RunDeparture<R>[]>> {
    return (this.departuresByStation ??= yield* indexDeparturesByStation(this.runs));
  }

  /** Where riders can board at `from`, for `to` if it is given, in timetable order. */
  departures(from: string, to?: string): readonly RunDeparture<R>[] {
    let found = this.departuresByStationPair.get(from)?.get(to);
    if (found) return found;
    found =
      to === undefined
        ? (runToCompletion(this.indexStations()).get(from) ?? []).sort(inTimetableOrder)
        : this.departures(from).filter((visit) => findArrivalStopTime(visit, to));
    if ((this.stationPairCount += 1) % MAX_CACHED_STATION_PAIRS === 0)
      this.departuresByStationPair.clear();
    this.departuresByStationPair.set(
      from,
      (this.departuresByStationPair.get(from) ?? new Map()).set(to, found),
    );
    return found;
  }
}

const indexOfRuns = weakMemoize((runs: readonly ScheduledRun[]) => new RunIndex(runs));
const NO_RUNS: ScheduledRun[] = [];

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

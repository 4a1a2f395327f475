import type { ScheduledRun } from './timetable';

const MAX_CACHED_STATION_PAIRS = 20_000;

/** One run's departure from a station. */
export interface RunDeparture<R extends ScheduledRun = ScheduledRun> {
  run: R;
  index: number;
  departure: number;
}

export function inTimetableOrder(a: RunDeparture, b: RunDeparture): number {
  return a.departure - b.departure || (a.run.id < b.run.id ? -1 : 1);
}

/** The stop at which a rider who takes this departure can get off at a station. */
export function findArrivalStopTime<R extends ScheduledRun>(
  { run, index }: RunDeparture<R>,
  stationId: string,
): R['stopTimes'][number] | undefined {
  return run.stopTimes.find(
    (stopTime, at) => at > index && stopTime.stationId === stationId && stopTime.setDown,
  );
}

/** Where riders can board these runs at `from`, for `to` if it is given, in timetable order. */
export function departuresOf<R extends ScheduledRun>(
  runs: Iterable<R>,
  from: string,
  to?: string,
): RunDeparture<R>[] {
  const found: RunDeparture<R>[] = [];
  for (const run of runs) {
    const end = run.stopTimes.findLastIndex(
      ({ setDown, stationId }) => setDown && (to === undefined || stationId === to),
    );
    for (let index = 0; index < end; index += 1) {
      const { stationId, pickUp, departure } = run.stopTimes[index]!;
      if (stationId === from && pickUp) found.push({ run, index, departure });
    }
  }
  return found.sort(inTimetableOrder);
}

/** The departures of a set of runs. Each list is made when it is first asked for. */
export abstract class DepartureIndex<R extends ScheduledRun> {
  /** By the station left, and then the one that the rider is going to. */
  private readonly cache = new Map<string, Map<string | undefined, RunDeparture<R>[]>>();
  private cachedCount = 0;

  /** At least every run that takes riders from `from`, to `to` if it is given. Each comes once. */
  protected abstract candidates(from: string, to?: string): Iterable<R>;

  /** Where riders can board at `from`, for `to` if it is given, in timetable order. */
  departures(from: string, to?: string): readonly RunDeparture<R>[] {
    const cached = this.cache.get(from)?.get(to);
    if (cached) return cached;
    const found = departuresOf(this.candidates(from, to), from, to);
    if ((this.cachedCount += 1) % MAX_CACHED_STATION_PAIRS === 0) this.cache.clear();
    this.cache.set(from, (this.cache.get(from) ?? new Map()).set(to, found));
    return found;
  }
}

import { LRUCache } from 'lru-cache';
import { DAY_MS } from '../timetable/time-zone';
import type { Timetable } from '../timetable/timetable';
import { weakMemoize } from '../weak-memoize';
import { toSeconds, type SearchRun } from './search-run';

/** No search spans this many service dates. */
const KEY_CYCLE_DAYS = 64;
/** About 8 MB, or more than a year of Metro-North. */
const MAX_CACHED_RUNS = 300_000;
const MAX_CACHED_DATES = 1000;

/** When each run of a service date is under way, in seconds since 1970. It copies no stop times. */
class ScheduledRuns {
  readonly trips: Int32Array;
  private readonly origins: Float64Array;
  private readonly starts: Float64Array;
  private readonly ends: Float64Array;
  private readonly firstStart: number;
  private readonly lastEnd: number;
  private readonly dayKey: number;

  constructor(
    private readonly timetable: Timetable,
    private readonly date: string,
  ) {
    const { firstStopTime, stopTimeCount } = timetable.packed.trips;
    const { arrival, departure } = timetable.packed.stopTimes;
    const day = timetable.day(date);
    this.trips = new Int32Array(day.trips);
    this.origins = new Float64Array(day.trips.map((trip) => toSeconds(day.originOf(trip))));
    this.starts = this.origins.slice();
    this.ends = this.origins.slice();
    day.trips.forEach((trip, at) => {
      this.starts[at]! += departure[firstStopTime[trip]!]!;
      this.ends[at]! += arrival[firstStopTime[trip]! + stopTimeCount[trip]! - 1]!;
    });
    this.firstStart = this.starts.reduce((a, b) => Math.min(a, b), Infinity);
    this.lastEnd = this.ends.reduce((a, b) => Math.max(a, b), -Infinity);
    this.dayKey = (Date.parse(date) / DAY_MS) % KEY_CYCLE_DAYS;
  }

  between(start: number, end: number): SearchRun[] {
    const runs: SearchRun[] = [];
    if (this.firstStart > end || this.lastEnd < start) return runs;
    for (let at = 0; at < this.trips.length; at += 1) {
      if (this.starts[at]! <= end && this.ends[at]! >= start) runs.push(this.runAt(at));
    }
    return runs;
  }

  private runAt(at: number): SearchRun {
    const { trips, stopTimes } = this.timetable.packed;
    const trip = this.trips[at]!;
    return {
      key: trip * KEY_CYCLE_DAYS + this.dayKey,
      trip,
      route: trips.route[trip]!,
      stopTimes,
      firstRow: trips.firstStopTime[trip]!,
      stopCount: trips.stopTimeCount[trip]!,
      origin: this.origins[at]!,
      unpack: () => this.timetable.day(this.date).run(trip),
    };
  }
}

const cacheOf = weakMemoize(
  (timetable: Timetable) =>
    new LRUCache<string, ScheduledRuns>({
      max: MAX_CACHED_DATES,
      maxSize: MAX_CACHED_RUNS,
      sizeCalculation: ({ trips }) => trips.length + 1,
      memoMethod: (date) => new ScheduledRuns(timetable, date),
    }),
);

/** The runs of a service date that are under way at some time from `start` to `end`. */
export function scheduledRunsBetween(
  timetable: Timetable,
  date: string,
  start: number,
  end: number,
): SearchRun[] {
  return cacheOf(timetable).memo(date).between(start, end);
}

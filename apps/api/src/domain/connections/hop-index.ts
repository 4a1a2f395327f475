import { LRUCache } from 'lru-cache';
import { serviceDatesAround } from '../runs/day-index';
import { unreportedRun } from '../runs/progress';
import type { Snapshot } from '../runs/run';
import type { Timetable } from '../timetable/timetable';
import { weakMemoize } from '../weak-memoize';
import {
  buildHourOfHops,
  SEARCH_FORWARD,
  HOUR_SECONDS,
  type HourOfHops,
  type DirectedRunReader,
} from './hops';
import { scheduledRunsBetween } from './scheduled-runs';
import { arrivalSecondsAt, departureSecondsAt, liveSearchRun, type SearchRun } from './search-run';

const CACHED_HOURS = 150;

/**
 * The trains of one snapshot, an hour at a time. An hour is built when a search first reaches it,
 * so a poll pays nothing, and a search on another date pays only for the hours that it reads.
 */
export class HopIndex {
  private readonly hours = new LRUCache<number, HourOfHops>({ max: CACHED_HOURS });
  /** The live runs, and those taken over from the last edition. */
  private readonly unpackedRuns: SearchRun[] = [];
  /** By service date, the packed trips whose place a live run takes. */
  private readonly replacedTrips = new Map<string, Set<number>>();
  readonly timetable: Timetable;

  constructor({ timetable, liveRuns, feedAt }: Snapshot) {
    this.timetable = timetable;
    const inherited = (timetable.packed.inherited ?? []).filter(({ id }) => !liveRuns.has(id));
    for (const run of [...liveRuns.values(), ...inherited.map(unreportedRun)]) {
      const searchRun = liveSearchRun(timetable, run, -1 - this.unpackedRuns.length, feedAt);
      const replaced = this.replacedTrips.get(run.serviceDate) ?? new Set();
      this.replacedTrips.set(run.serviceDate, replaced.add(searchRun.trip));
      if (!run.hidden) this.unpackedRuns.push(searchRun);
    }
  }

  hopsOf(reader: DirectedRunReader, hour: number): HourOfHops {
    let hops = this.hours.get(hour);
    if (!hops) {
      const start = (reader.direction === SEARCH_FORWARD ? hour : -hour - 1) * HOUR_SECONDS;
      hops = buildHourOfHops(reader, hour, this.runsBetween(start, start + HOUR_SECONDS));
      this.hours.set(hour, hops);
    }
    return hops;
  }

  private runsBetween(start: number, end: number): SearchRun[] {
    const runs = this.unpackedRuns.filter(
      (run) =>
        departureSecondsAt(run, 0) <= end && arrivalSecondsAt(run, run.stopCount - 1) >= start,
    );
    for (const date of serviceDatesAround(this.timetable, start * 1000)) {
      const replaced = this.replacedTrips.get(date);
      for (const run of scheduledRunsBetween(this.timetable, date, start, end)) {
        if (!replaced?.has(run.trip)) runs.push(run);
      }
    }
    return runs;
  }
}

export const hopIndexOf = weakMemoize((snapshot: Snapshot) => new HopIndex(snapshot));

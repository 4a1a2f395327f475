import { ACCESS_DROP_OFF, NO_INDEX, ACCESS_PICK_UP } from '../timetable/packed';
import {
  stopAllowsAccess,
  arrivalSecondsAt,
  departureSecondsAt,
  stopIndexAt,
  type SearchRun,
} from './search-run';

export const HOUR_SECONDS = 3600;

/**
 * An arrive-by search goes backward: it starts at the destination, with every time negated and
 * every run reversed, and is otherwise the same as a forward one.
 */
export const SEARCH_FORWARD = 1;
export const SEARCH_BACKWARD = -1;
export type SearchDirection = typeof SEARCH_FORWARD | typeof SEARCH_BACKWARD;

/** The fields of a hop, which is a run's move from one stop to its next, in the search's direction. */
export const HOP_FIELD = {
  /** Seconds from the start of the hour. */
  leaves: 0,
  reaches: 1,
  /** Stations, or `NO_INDEX` where riders cannot get on, or off. */
  from: 2,
  to: 3,
  /** A position in the hour's `runs`. */
  run: 4,
  /** The index in that run of the stop that it leaves. */
  index: 5,
} as const;
export const HOP_FIELD_COUNT = 6;

/** The hops that leave within one hour, in order, `HOP_FIELD_COUNT` numbers each. */
export interface HourOfHops {
  runs: SearchRun[];
  hops: Int32Array;
  positionsBefore?: number[];
}

/** Each run's position in the hour before, or `NO_INDEX` if it is new. */
export function runIndexesInHourBefore(hour: HourOfHops, before?: HourOfHops): number[] {
  if (!before) return hour.runs.map(() => NO_INDEX);
  if (hour.positionsBefore) return hour.positionsBefore;
  const positions = new Map(before.runs.map(({ key }, position) => [key, position]));
  return (hour.positionsBefore = hour.runs.map(({ key }) => positions.get(key) ?? NO_INDEX));
}

/** Reads runs in one direction of time. */
export class DirectedRunReader {
  constructor(
    readonly direction: SearchDirection,
    private readonly stationOfStop: Int32Array,
  ) {}

  leavesAt(run: SearchRun, index: number): number {
    return this.direction === SEARCH_FORWARD
      ? departureSecondsAt(run, index)
      : -arrivalSecondsAt(run, index);
  }

  reachesAt(run: SearchRun, index: number): number {
    return this.direction === SEARCH_FORWARD
      ? arrivalSecondsAt(run, index)
      : -departureSecondsAt(run, index);
  }

  /** The station where the search can join the run, or `NO_INDEX`. */
  entryAt(run: SearchRun, index: number): number {
    return this.stationAt(
      run,
      index,
      this.direction === SEARCH_FORWARD ? ACCESS_PICK_UP : ACCESS_DROP_OFF,
    );
  }

  exitAt(run: SearchRun, index: number): number {
    return this.stationAt(
      run,
      index,
      this.direction === SEARCH_FORWARD ? ACCESS_DROP_OFF : ACCESS_PICK_UP,
    );
  }

  private stationAt(run: SearchRun, index: number, access: number): number {
    return stopAllowsAccess(run, index, access)
      ? (this.stationOfStop[stopIndexAt(run, index)] ?? NO_INDEX)
      : NO_INDEX;
  }
}

/** A hop that takes no time comes before the others of its second, since they may connect with it. */
const sortKey = (hops: number[], at: number): number =>
  2 * hops[at + HOP_FIELD.leaves]! +
  (hops[at + HOP_FIELD.reaches]! > hops[at + HOP_FIELD.leaves]! ? 1 : 0);

const DIGIT_BITS = 7;

/** One pass of a radix sort: `order` rearranged by a digit of its keys, with equals kept in order. */
function sortByDigit(order: number[], keys: number[], shift: number): number[] {
  const mask = (1 << DIGIT_BITS) - 1;
  const positions: number[] = new Array(mask + 2).fill(0);
  for (const key of keys) positions[((key >> shift) & mask) + 1]! += 1;
  for (let digit = 1; digit <= mask; digit += 1) positions[digit]! += positions[digit - 1]!;
  const sorted = order.slice();
  for (const hop of order) sorted[positions[(keys[hop]! >> shift) & mask]!++] = hop;
  return sorted;
}

function sortHops(hops: number[]): Int32Array {
  const keys: number[] = [];
  for (let at = 0; at < hops.length; at += HOP_FIELD_COUNT) keys.push(sortKey(hops, at));
  const order = sortByDigit(
    sortByDigit(
      keys.map((_, hop) => hop),
      keys,
      0,
    ),
    keys,
    DIGIT_BITS,
  );
  const sorted = new Int32Array(hops.length);
  order.forEach((hop, position) => {
    for (let field = 0; field < HOP_FIELD_COUNT; field += 1) {
      sorted[position * HOP_FIELD_COUNT + field] = hops[hop * HOP_FIELD_COUNT + field]!;
    }
  });
  return sorted;
}

/** `hour` is counted from 1970, and is negative going backward. */
export function buildHourOfHops(
  reader: DirectedRunReader,
  hour: number,
  runs: SearchRun[],
): HourOfHops {
  const { direction } = reader;
  const start = hour * HOUR_SECONDS;
  const hops: number[] = [];
  runs.forEach((run, position) => {
    const last = direction === SEARCH_FORWARD ? run.stopCount - 1 : 0;
    for (let index = run.stopCount - 1 - last; index !== last; index += direction) {
      const leaves = (reader.leavesAt(run, index) - start) | 0;
      if (leaves < 0) continue;
      if (leaves >= HOUR_SECONDS) break;
      const next = index + direction;
      const reaches = (reader.reachesAt(run, next) - start) | 0;
      hops.push(
        leaves,
        reaches,
        reader.entryAt(run, index),
        reader.exitAt(run, next),
        position,
        index,
      );
    }
  });
  return { runs, hops: sortHops(hops) };
}

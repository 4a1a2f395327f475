import { DROP_OFF, NONE, PICK_UP } from '../timetable/packed';
import { allows, arrivalAt, departureAt, stopAt, type SearchRun } from './search-run';

export const HOUR_SECONDS = 3600;

/**
 * An arrive-by search goes backward: it starts at the destination, with every time negated and
 * every run reversed, and is otherwise the same as a forward one.
 */
export const FORWARD = 1;
export const BACKWARD = -1;
export type Direction = typeof FORWARD | typeof BACKWARD;

/** The fields of a hop, which is a run's move from one stop to its next, in the search's direction. */
export const HOP = {
  /** Seconds from the start of the hour. */
  leaves: 0,
  reaches: 1,
  /** Stations, or `NONE` where riders cannot get on, or off. */
  from: 2,
  to: 3,
  /** A position in the hour's `runs`. */
  run: 4,
  /** The index in that run of the stop that it leaves. */
  index: 5,
} as const;
export const HOP_SIZE = 6;

/** The hops that leave within one hour, in order, `HOP_SIZE` numbers each. */
export interface HourOfHops {
  runs: SearchRun[];
  hops: Int32Array;
}

/** Reads runs in one direction of time. */
export class RunReader {
  constructor(
    readonly direction: Direction,
    private readonly stationOfStop: Int32Array,
  ) {}

  leavesAt(run: SearchRun, index: number): number {
    return this.direction === FORWARD ? departureAt(run, index) : -arrivalAt(run, index);
  }

  reachesAt(run: SearchRun, index: number): number {
    return this.direction === FORWARD ? arrivalAt(run, index) : -departureAt(run, index);
  }

  /** The station where the search can join the run, or `NONE`. */
  entryAt(run: SearchRun, index: number): number {
    return this.stationAt(run, index, this.direction === FORWARD ? PICK_UP : DROP_OFF);
  }

  exitAt(run: SearchRun, index: number): number {
    return this.stationAt(run, index, this.direction === FORWARD ? DROP_OFF : PICK_UP);
  }

  private stationAt(run: SearchRun, index: number, access: number): number {
    return allows(run, index, access) ? (this.stationOfStop[stopAt(run, index)] ?? NONE) : NONE;
  }
}

/** A hop that takes no time comes before the others of its second, since they may connect with it. */
const sortKey = (hops: number[], at: number): number =>
  2 * hops[at + HOP.leaves]! + (hops[at + HOP.reaches]! > hops[at + HOP.leaves]! ? 1 : 0);

/** A counting sort, which keeps the hops of one run in their order. */
function sortHops(hops: number[]): Int32Array {
  const positions = new Int32Array(2 * HOUR_SECONDS + 1);
  for (let at = 0; at < hops.length; at += HOP_SIZE) positions[sortKey(hops, at) + 1]! += HOP_SIZE;
  for (let key = 1; key < positions.length; key += 1) positions[key]! += positions[key - 1]!;
  const sorted = new Int32Array(hops.length);
  for (let at = 0; at < hops.length; at += HOP_SIZE) {
    const key = sortKey(hops, at);
    const position = positions[key]!;
    for (let field = 0; field < HOP_SIZE; field += 1) sorted[position + field] = hops[at + field]!;
    positions[key] = position + HOP_SIZE;
  }
  return sorted;
}

/** `hour` is counted from 1970, and is negative going backward. */
export function buildHour(reader: RunReader, hour: number, runs: SearchRun[]): HourOfHops {
  const { direction } = reader;
  const start = hour * HOUR_SECONDS;
  const hops: number[] = [];
  runs.forEach((run, position) => {
    const last = direction === FORWARD ? run.stopCount - 1 : 0;
    for (let index = run.stopCount - 1 - last; index !== last; index += direction) {
      const leaves = reader.leavesAt(run, index) - start;
      if (leaves < 0) continue;
      if (leaves >= HOUR_SECONDS) break;
      const next = index + direction;
      const reaches = reader.reachesAt(run, next) - start;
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

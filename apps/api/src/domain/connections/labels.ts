import type { SearchRun } from './search-run';

export const MAX_CHANGES = 3;

/**
 * One way of getting on, or off, a run at one of its stops. Through `previous`, labels of the two
 * kinds alternate back to the start. Times are seconds from the search's own.
 */
export interface SearchLabel {
  /** When the rider sets out. Of two ways to one place, the one that sets out later is better. */
  start: number;
  changes: number;
  run: SearchRun;
  index: number;
  time: number;
  /** For a rider who gets off: from then on, they can get on any train at the station. */
  readyAt: number;
  previous: SearchLabel | null;
  /** The next rider in the list of those who wait at the same station. */
  next: SearchLabel | null;
}

export const LABELS_PER_ROW = MAX_CHANGES + 1;
export const UNREACHED_START = -500_000_000;

/**
 * Whether any of the `MAX_CHANGES` starts from `a[i]` on is later than its like from `b[j]` on. Every
 * hop asks this twice, so it tests the sign of all the differences at once.
 */
export const hasLaterLabelStart = (a: Int32Array, i: number, b: Int32Array, j: number): boolean =>
  ((b[j]! - a[i]!) | (b[j + 1]! - a[i + 1]!) | (b[j + 2]! - a[i + 2]!)) < 0;

/**
 * The best labels of many stations or runs, in rows of `LEVELS` entries. Entry `row + n` is the
 * label that sets out latest, of those with at most `n` changes.
 */
export class SearchLabelTable {
  /** Apart from the labels, since most hops need only compare these. */
  starts = new Int32Array(LABELS_PER_ROW);
  private size = 0;
  readonly labels: (SearchLabel | null)[] = [];

  /** Gives the first of the new rows. It may replace `starts`. */
  addRows(count: number): number {
    const first = this.size;
    this.size += count * LABELS_PER_ROW;
    if (this.size > this.starts.length) {
      const grown = new Int32Array(2 * this.size);
      grown.set(this.starts);
      this.starts = grown;
    }
    for (let at = first; at < this.size; at += 1) this.starts[at] = UNREACHED_START;
    while (this.labels.length < this.size) this.labels.push(null);
    return first;
  }

  clear(): void {
    this.labels.fill(null, 0, this.size);
    this.size = 0;
  }

  add(row: number, label: SearchLabel): void {
    const { starts, labels } = this;
    const { start, changes } = label;
    if (start <= starts[row + changes]!) return;
    for (let at = row + changes; at < row + LABELS_PER_ROW && start >= starts[at]!; at += 1) {
      starts[at] = start;
      labels[at] = label;
    }
  }
}

const beats = (a: SearchLabel, b: SearchLabel): boolean =>
  a.start >= b.start && a.time <= b.time && a.changes <= b.changes;

/** The ways to the destination that no other beats on start, arrival and changes together. */
export class ParetoResults {
  /** Of the results that have arrived. Whatever sets out no later than these is of no use. */
  private readonly best = new SearchLabelTable();
  /** When the next of `pending` arrives. */
  nextTime = Infinity;
  readonly listed: SearchLabel[] = [];
  /** Still to arrive, so they may yet be beaten. The earliest is first. */
  private pending: SearchLabel[] = [];
  private isFull = false;

  /** It lists `count` results that start at 0 or later, or all that start by `lastStart`. */
  constructor(
    private count: number,
    private lastStart: number,
  ) {
    this.best.addRows(1);
  }

  isBeaten(start: number, changes: number): boolean {
    return start <= this.best.starts[changes]!;
  }

  add(label: SearchLabel): void {
    if (this.isBeaten(label.start, label.changes)) return;
    if (this.pending.some((other) => beats(other, label))) return;
    this.pending = this.pending.filter((other) => !beats(label, other));
    this.pending.push(label);
    this.pending.sort((a, b) => a.time - b.time || a.changes - b.changes);
    this.nextTime = this.pending[0]!.time;
  }

  /** Accepts what arrives before `time`, which the search has reached. True when it can stop. */
  advanceTo(time: number): boolean {
    while (this.pending.length > 0 && this.pending[0]!.time < time) {
      this.accept(this.pending.shift()!);
    }
    this.nextTime = this.pending[0]?.time ?? Infinity;
    return this.isFull && !this.pending.some((label) => this.isWanted(label));
  }

  /** A full list still takes a slow direct train that leaves among its results. */
  private isWanted({ start, changes }: SearchLabel): boolean {
    return start <= this.lastStart && (!this.isFull || changes === 0);
  }

  private accept(label: SearchLabel): void {
    this.best.add(0, label);
    if (!this.isWanted(label)) {
      this.isFull = true;
      return;
    }
    this.listed.push(label);
    if (label.start >= 0 && (this.count -= 1) === 0) {
      this.isFull = true;
      this.lastStart = Math.max(...this.listed.map(({ start }) => start));
    }
  }
}

import type { SearchRun } from './search-run';

export const MAX_CHANGES = 3;

/**
 * One way of getting on, or off, a run at one of its stops. Through `previous`, labels of the two
 * kinds alternate back to the start. Times are seconds from the search's own.
 */
export interface Label {
  /** When the rider sets out. Of two ways to one place, the one that sets out later is better. */
  start: number;
  changes: number;
  run: SearchRun;
  index: number;
  time: number;
  /** For a rider who gets off: from then on, they can get on any train at the station. */
  readyAt: number;
  previous: Label | null;
}

/** Entry `n` is the label that sets out latest, of those with at most `n` changes. */
export type BestLabels = Label[];

const UNREACHED: Label = {
  start: -1_000_000_000,
  changes: -1,
  run: undefined as never,
  index: 0,
  time: 0,
  readyAt: 0,
  previous: null,
};
const ALL_UNREACHED = Array.from({ length: MAX_CHANGES + 1 }, () => UNREACHED);

export const noLabels = (): BestLabels => ALL_UNREACHED.slice();

export function addLabel(best: BestLabels, label: Label): void {
  if (label.start <= best[label.changes]!.start) return;
  for (let n = label.changes; n <= MAX_CHANGES && label.start >= best[n]!.start; n += 1) {
    best[n] = label;
  }
}

const beats = (a: Label, b: Label): boolean =>
  a.start >= b.start && a.time <= b.time && a.changes <= b.changes;

/** The ways to the destination that no other beats on start, arrival and changes together. */
export class Results {
  /** Of the results that have arrived. Whatever sets out no later than these is of no use. */
  readonly best = noLabels();
  /** When the next of `pending` arrives. */
  nextTime = Infinity;
  readonly listed: Label[] = [];
  /** Still to arrive, so they may yet be beaten. The earliest is first. */
  private pending: Label[] = [];
  private isFull = false;

  /** It lists `count` results that start at 0 or later, or all that start by `lastStart`. */
  constructor(
    private count: number,
    private lastStart: number,
  ) {}

  add(label: Label): void {
    if (label.start <= this.best[label.changes]!.start) return;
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
  private isWanted({ start, changes }: Label): boolean {
    return start <= this.lastStart && (!this.isFull || changes === 0);
  }

  private accept(label: Label): void {
    addLabel(this.best, label);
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

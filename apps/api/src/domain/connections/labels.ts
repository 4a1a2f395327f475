import { NO_INDEX } from '../timetable/packed';

export const MAX_CHANGES = 3;
export const LABELS_PER_ROW = MAX_CHANGES + 1;
export const UNREACHED_START = -500_000_000;

/**
 * One way of getting on, or off, a run at one of its stops. It is a position in a `LabelStore`.
 * Through `previous`, labels of the two kinds alternate back to the start.
 */
export type Label = number;

function withRoomFor(length: number, values: Int32Array): Int32Array {
  if (length <= values.length) return values;
  const grown = new Int32Array(2 * length);
  grown.set(values);
  return grown;
}

/**
 * A scan's labels. They are rows of numbers, since thousands of objects for each kept scan would
 * hold requests up in garbage collection. Times are seconds from the scan's first.
 */
export class LabelStore {
  private fields: Int32Array = new Int32Array(4096);
  private size = 0;

  get byteLength(): number {
    return this.fields.byteLength;
  }

  add(start: number, changes: number, run: number, index: number, previous: Label): Label {
    const label = this.size;
    const fields = (this.fields = withRoomFor((this.size += 9), this.fields));
    fields[label] = start;
    fields[label + 1] = changes;
    fields[label + 2] = run;
    fields[label + 3] = index;
    fields[label + 4] = previous;
    return label;
  }

  /** The label of a rider who has `boarded` a run, and gets off at `index` at `time`. */
  addExit(boarded: Label, index: number, time: number): Label {
    const run = this.run(boarded);
    const label = this.add(this.start(boarded), this.changes(boarded), run, index, boarded);
    this.fields[label + 5] = time;
    return label;
  }

  /** When the rider sets out. Of two ways to one place, the one that sets out later is better. */
  start(label: Label): number {
    return this.fields[label]!;
  }

  changes(label: Label): number {
    return this.fields[label + 1]!;
  }

  /** A position in the scan's runs. */
  run(label: Label): number {
    return this.fields[label + 2]!;
  }

  index(label: Label): number {
    return this.fields[label + 3]!;
  }

  previous(label: Label): Label {
    return this.fields[label + 4]!;
  }

  time(label: Label): number {
    return this.fields[label + 5]!;
  }

  /** From then on, a rider who waits can get on any train at the station. */
  readyAt(label: Label): number {
    return this.fields[label + 6]!;
  }

  setReadyAt(label: Label, time: number): void {
    this.fields[label + 6] = time;
  }

  /** The next in the list of those who wait at the same station. */
  nextWaiting(label: Label): Label {
    return this.fields[label + 7]!;
  }

  setNextWaiting(label: Label, next: Label): void {
    this.fields[label + 7] = next;
  }

  /** The next in the list of all who have got off at the same station. */
  nextArrival(label: Label): Label {
    return this.fields[label + 8]!;
  }

  setNextArrival(label: Label, next: Label): void {
    this.fields[label + 8] = next;
  }
}

/**
 * The best labels of many stations or runs, in rows of `LABELS_PER_ROW` entries. A row's entry `n`
 * is the label that sets out latest, of those with at most `n` changes.
 */
export class LabelTable {
  /** Apart from the labels, since most hops need only compare these. */
  starts: Int32Array;
  labels: Int32Array;
  private size = 0;

  constructor(expectedRows: number) {
    this.starts = new Int32Array(expectedRows * LABELS_PER_ROW);
    this.labels = new Int32Array(expectedRows * LABELS_PER_ROW);
  }

  /** It may replace `starts` and `labels`. */
  growTo(rowCount: number): this {
    const [first, end] = [this.size, (this.size = rowCount * LABELS_PER_ROW)];
    this.starts = withRoomFor(end, this.starts).fill(UNREACHED_START, first, end);
    this.labels = withRoomFor(end, this.labels).fill(NO_INDEX, first, end);
    return this;
  }

  startAt(row: number, changes: number): number {
    return this.starts[row * LABELS_PER_ROW + changes]!;
  }

  labelAt(row: number, changes: number): Label {
    return this.labels[row * LABELS_PER_ROW + changes]!;
  }

  add(row: number, label: Label, start: number, changes: number): void {
    const { starts, labels } = this;
    const [first, end] = [row * LABELS_PER_ROW + changes, (row + 1) * LABELS_PER_ROW];
    if (start <= starts[first]!) return;
    for (let at = first; at < end && start >= starts[at]!; at += 1) {
      starts[at] = start;
      labels[at] = label;
    }
  }
}

/**
 * Whether any of the `MAX_CHANGES` starts from `a[i]` on is later than its like from `b[j]` on. Every
 * hop asks this twice, so it tests the sign of all the differences at once.
 */
export function hasLaterStart(a: Int32Array, i: number, b: Int32Array, j: number): boolean {
  return ((b[j]! - a[i]!) | (b[j + 1]! - a[i + 1]!) | (b[j + 2]! - a[i + 2]!)) < 0;
}

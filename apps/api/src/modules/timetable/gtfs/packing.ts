import {
  NO_INDEX,
  type PackedColumns,
  type PackedTimetable,
} from '../../../domain/timetable/packed';

/** A table of whole numbers that grows by the row, outside the JavaScript heap. */
export class GrowableIntTable<const Names extends readonly string[]> {
  length = 0;
  private columns: Int32Array[];

  constructor(private readonly names: Names) {
    this.columns = names.map(() => new Int32Array(1024));
  }

  /** Takes the values in the order of the names. */
  add(...values: number[]): void {
    if (this.length === this.columns[0]!.length) {
      this.columns = this.columns.map((full) => {
        const larger = new Int32Array(full.length * 2);
        larger.set(full);
        return larger;
      });
    }
    for (let at = 0; at < values.length; at += 1) this.columns[at]![this.length] = values[at]!;
    this.length += 1;
  }

  /** Gives up the columns, cut to size and, if asked, sorted by one column and then another. */
  finish(...sortBy: [] | [Names[number], Names[number]]): PackedColumns<Names> {
    const [major, minor] = sortBy.map((name) => this.columns[this.names.indexOf(name)]!);
    const order = new Int32Array(this.length).map((_, row) => row);
    if (major && minor) {
      const compare = (a: number, b: number): number =>
        major[a]! - major[b]! || minor[a]! - minor[b]!;
      if (order.some((row) => row > 0 && compare(row - 1, row) > 0)) order.sort(compare);
    }
    const finished = this.names.map((name) => [name, pick(this.columns.shift()!, order)]);
    return Object.fromEntries(finished) as PackedColumns<Names>;
  }
}

function pick(column: Int32Array, order: Int32Array): Int32Array {
  const picked = new Int32Array(order.length);
  for (let at = 0; at < order.length; at += 1) picked[at] = column[order[at]!]!;
  return picked;
}

/** The stretches of a sorted column in which the value stays the same. */
export function* equalValueRanges(column: Int32Array): Generator<[start: number, end: number]> {
  for (let start = 0, end = 1; start < column.length; end += 1) {
    if (end < column.length && column[end] === column[start]) continue;
    yield [start, end];
    start = end;
  }
}

/** Stores each distinct text once. */
export class StringPool {
  private readonly indexes = new Map<string, number>();

  indexOf(text: string): number {
    if (!text) return NO_INDEX;
    if (!this.indexes.has(text)) this.indexes.set(text, this.indexes.size);
    return this.indexes.get(text)!;
  }

  finish(): PackedTimetable['texts'] {
    const texts = [...this.indexes.keys()];
    const bounds = new Int32Array(texts.length + 1);
    texts.forEach((text, at) => (bounds[at + 1] = bounds[at]! + Buffer.byteLength(text)));
    return { bytes: new TextEncoder().encode(texts.join('')), bounds };
  }
}

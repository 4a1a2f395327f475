import { DAY_MS } from '../../../domain/timetable/time-zone';
import { RowError, type BadRows } from './bad-rows';
import { GTFS_FEED_LIMITS } from './limits';

const ZERO = '0'.charCodeAt(0);
const TIME = /^\d{1,3}:[0-5]\d:[0-5]\d$/;

/** Reads the digits in place, since a large feed has millions of times. */
function secondsOf(time: string): number {
  let seconds = 0;
  let part = 0;
  for (let at = 0; at < time.length; at += 1) {
    if (time[at] === ':') {
      seconds = (seconds + part) * 60;
      part = 0;
    } else {
      part = part * 10 + time.charCodeAt(at) - ZERO;
    }
  }
  return seconds + part;
}

/** The row of a table that is being read. A value that does not fit fails by file and line. */
export class GtfsRow {
  fields: string[] = [];
  line = 0;

  constructor(
    private readonly file: string,
    private readonly columns: Map<string, number>,
    private readonly badRows: BadRows,
  ) {}

  error(problem: string): RowError {
    return new RowError(this.file, this.line, problem);
  }

  invalid(column: string, expected: string): RowError {
    return this.error(`${column} "${this.text(column).slice(0, 60)}" is not ${expected}`);
  }

  /** Reports a value that the row can do without. */
  ignore(column: string, expected: string): void {
    this.badRows.add(this.invalid(column, expected), false);
  }

  /** One of the codes from 0 to `max`, or `byDefault` for an empty or a wrong value. */
  code(column: string, max: number, byDefault: number): number {
    const text = this.text(column);
    if (!text) return byDefault;
    const value = Number(text);
    if (Number.isInteger(value) && value >= 0 && value <= max) return value;
    this.ignore(column, `a whole number from 0 to ${max}`);
    return byDefault;
  }

  /** Empty where the value or its column is missing. */
  text(column: string): string {
    const at = this.columns.get(column);
    return at === undefined ? '' : (this.fields[at] ?? '').trim();
  }

  /** Text for riders, on one line. */
  name(column: string): string {
    const text = this.text(column);
    return text && text.replace(/\s+/g, ' ');
  }

  required(column: string): string {
    const text = this.text(column);
    if (!text) throw this.error(`${column} is empty`);
    return text;
  }

  /** An id that no earlier row has used. */
  uniqueId(column: string, earlier: { has(id: string): boolean }): string {
    const id = this.required(column);
    if (earlier.has(id)) throw this.invalid(column, 'unique');
    return id;
  }

  /** What another table holds under this id. */
  reference<T>(column: string, known: Map<string, T>, file: string): T {
    const found = known.get(this.text(column));
    if (found === undefined) throw this.invalid(column, `in ${file}`);
    return found;
  }

  /** A whole number from 0 to `max`. It may be empty only where there is a default. */
  integer(column: string, max: number, byDefault?: number): number {
    const text = this.text(column);
    if (!text && byDefault !== undefined) return byDefault;
    // Data tools write 1 as 1.0 in a column that has gaps.
    const value = text ? Number(text) : NaN;
    if (Number.isInteger(value) && value >= 0 && value <= max) return value;
    throw this.invalid(column, `a whole number from 0 to ${max}`);
  }

  degrees(column: string, max: number): number {
    const value = Number(this.required(column));
    if (Math.abs(value) <= max) return value;
    throw this.invalid(column, `a number from -${max} to ${max}`);
  }

  /** Seconds from the service day's origin. It may be empty only where there is a default. */
  time(column: string, byDefault?: number): number {
    const text = this.text(column);
    if (!text && byDefault !== undefined) return byDefault;
    const seconds = TIME.test(text) ? secondsOf(text) : Infinity;
    if (seconds <= GTFS_FEED_LIMITS.hours * 3600) return seconds;
    throw this.invalid(column, `a time like 08:05:00, up to hour ${GTFS_FEED_LIMITS.hours}`);
  }

  /** A date, in days from 1970. */
  day(column: string): number {
    const date = this.text(column).replace(/^(\d{4})(\d\d)(\d\d)$|.*/s, '$1-$2-$3');
    const ms = Date.parse(date);
    if (ms >= 0 && new Date(ms).toISOString().startsWith(date)) return ms / DAY_MS;
    throw this.invalid(column, 'a date like 20270131');
  }
}

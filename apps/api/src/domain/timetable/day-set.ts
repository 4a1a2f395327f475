/**
 * A set of days, counted from 1970, as the rising positions at which membership switches on and
 * off. Positions list all Thursdays in order, then all Fridays and so on, so a weekly pattern takes
 * at most 14 numbers however many years it covers.
 */
export type DaySet = readonly number[];

/** More weeks than there are until the year 9999. */
const WEEKS = 2 ** 20;

const positionOf = (day: number): number => (day % 7) * WEEKS + Math.floor(day / 7);
const dayAt = (position: number): number => (position % WEEKS) * 7 + Math.floor(position / WEEKS);

/** A service as the calendar files give it. */
export interface ServiceCalendar {
  /** Bit 0 is Sunday. */
  weekdays: number;
  from: number;
  to: number;
  /** True adds a day and false removes it. */
  exceptions: Map<number, boolean>;
}

export function daySetOf({ weekdays, from, to, exceptions }: ServiceCalendar): DaySet {
  const [weekly, added, removed]: [number[], number[], number[]] = [[], [], []];
  for (let day = from; day <= to && day < from + 7; day += 1) {
    // Day 0 was a Thursday.
    if (!(weekdays & (1 << ((day + 4) % 7)))) continue;
    weekly.push(positionOf(day), positionOf(day) + Math.floor((to - day) / 7) + 1);
  }
  for (const [day, runs] of exceptions) {
    (runs ? added : removed).push(positionOf(day), positionOf(day) + 1);
  }
  for (const positions of [weekly, added, removed]) positions.sort((a, b) => a - b);
  return subtractDaySets(union(weekly, added), removed);
}

export function daySetHas(days: DaySet, day: number): boolean {
  const position = positionOf(day);
  let [low, high] = [0, days.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (days[middle]! <= position) low = middle + 1;
    else high = middle;
  }
  return low % 2 === 1;
}

function combine(a: DaySet, b: DaySet, keeps: (inA: boolean, inB: boolean) => boolean): DaySet {
  const result: number[] = [];
  for (let i = 0, j = 0; i < a.length || j < b.length;) {
    const position = Math.min(a[i] ?? Infinity, b[j] ?? Infinity);
    while (a[i] === position) i += 1;
    while (b[j] === position) j += 1;
    if (keeps(i % 2 === 1, j % 2 === 1) !== (result.length % 2 === 1)) result.push(position);
  }
  return result;
}

const union = (a: DaySet, b: DaySet): DaySet => combine(a, b, (x, y) => x || y);
export const intersectDaySets = (a: DaySet, b: DaySet): DaySet => combine(a, b, (x, y) => x && y);
export const subtractDaySets = (a: DaySet, b: DaySet): DaySet => combine(a, b, (x, y) => x && !y);

export function shiftDays(days: DaySet, by: number): DaySet {
  return days.map((position) => positionOf(dayAt(position) + by)).sort((a, b) => a - b);
}

/** The first and last days of a set that is not empty. */
export function daySetRange(days: DaySet): [first: number, last: number] {
  let [first, last] = [Infinity, -Infinity];
  for (let at = 0; at < days.length; at += 2) {
    first = Math.min(first, dayAt(days[at]!));
    last = Math.max(last, dayAt(days[at + 1]! - 1));
  }
  return [first, last];
}

/** The highest total on any one day, where each set adds its weight to each of its days. */
export function busiestDayTotal(sets: readonly DaySet[], weights: ArrayLike<number>): number {
  const changes = new Map<number, number>();
  sets.forEach((days, set) =>
    days.forEach((position, at) =>
      changes.set(position, (changes.get(position) ?? 0) + weights[set]! * (at % 2 ? -1 : 1)),
    ),
  );
  let [total, highest] = [0, 0];
  for (const [, change] of [...changes].sort(([a], [b]) => a - b)) {
    highest = Math.max(highest, (total += change));
  }
  return highest;
}

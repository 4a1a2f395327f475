import { DAY_MS } from '../timetable/time-zone';
import type { PastRun, PastStop } from './past-run';

/** Twice the 20 that a track prediction reads, since some runs are cancelled or post no track. */
export const RUNS_PER_TRAIN = 40;

/**
 * One train's last runs at 14 bytes a stop, about a tenth of their size as objects. `values`
 * holds each run, newest first, as a header followed by its stops.
 */
export interface PackedRuns {
  stations: string[];
  tracks: string[];
  values: Int16Array;
}

export const emptyPackedRuns = (): PackedRuns => ({
  stations: [],
  tracks: [],
  values: new Int16Array(),
});

/** Days since `FIRST_DAY`, whether it was cancelled, and how many stops follow. */
const HEADER_SIZE = 3;
/** Station, outcome and listing, track, planned track, and three times. */
const STOP_SIZE = 7;
const FIRST_DAY = Date.UTC(2020, 0);
const NULL = -32_768;
const OUTCOMES = ['unknown', 'served', 'skipped'] as const;

export const toPackedDayNumber = (date: string): number => (Date.parse(date) - FIRST_DAY) / DAY_MS;

const dates = new Map<number, string>();

function dateOf(day: number): string {
  let date = dates.get(day);
  if (!date) dates.set(day, (date = new Date(FIRST_DAY + day * DAY_MS).toISOString().slice(0, 10)));
  return date;
}

const packMinutes = (minutes: number | null): number =>
  minutes === null ? NULL : Math.max(NULL + 1, Math.min(-NULL - 1, minutes));

const unpackMinutes = (value: number): number | null => (value === NULL ? null : value);

function indexIn(names: string[], name: string | null): number {
  if (name === null) return NULL;
  const index = names.indexOf(name);
  return index < 0 ? names.push(name) - 1 : index;
}

const endOfRun = (values: Int16Array, start: number): number =>
  start + HEADER_SIZE + values[start + 2]! * STOP_SIZE;

function unpackStop({ stations, tracks, values }: PackedRuns, date: string, at: number): PastStop {
  return {
    serviceDate: date,
    stationId: stations[values[at]!]!,
    listed: values[at + 1]! % 2 === 1,
    outcome: OUTCOMES[values[at + 1]! >> 1]!,
    track: values[at + 2] === NULL ? null : tracks[values[at + 2]!]!,
    plannedTrack: values[at + 3] === NULL ? null : tracks[values[at + 3]!]!,
    scheduledMin: values[at + 4]!,
    arrivedMin: unpackMinutes(values[at + 5]!),
    leftMin: unpackMinutes(values[at + 6]!),
  };
}

/** Adds a run to `packed`, in place of any of the same date. The oldest goes when it is full. */
export function upsertPackedRun(packed: PackedRuns, run: PastRun): PackedRuns {
  const { stations, tracks, values: old } = packed;
  const day = toPackedDayNumber(run.serviceDate);
  const added = [day, Number(run.cancelled), run.stops.length];
  for (const stop of run.stops) {
    added.push(
      indexIn(stations, stop.stationId),
      OUTCOMES.indexOf(stop.outcome) * 2 + Number(stop.listed),
      indexIn(tracks, stop.track),
      indexIn(tracks, stop.plannedTrack),
      packMinutes(stop.scheduledMin),
      packMinutes(stop.arrivedMin),
      packMinutes(stop.leftMin),
    );
  }

  let [newerEnd, count] = [0, 1];
  for (; newerEnd < old.length && old[newerEnd]! > day; count += 1) {
    newerEnd = endOfRun(old, newerEnd);
  }
  if (count > RUNS_PER_TRAIN) return packed;
  const olderStart = old[newerEnd] === day ? endOfRun(old, newerEnd) : newerEnd;
  if (olderStart - newerEnd === added.length) {
    old.set(added, newerEnd);
    return packed;
  }
  let olderEnd = olderStart;
  for (; olderEnd < old.length && count < RUNS_PER_TRAIN; count += 1) {
    olderEnd = endOfRun(old, olderEnd);
  }

  const values = new Int16Array(newerEnd + added.length + olderEnd - olderStart);
  values.set(old.subarray(0, newerEnd));
  values.set(added, newerEnd);
  values.set(old.subarray(olderStart, olderEnd), newerEnd + added.length);
  return Object.assign(packed, { values });
}

/** Service dates from `since` up to, but not including, `before`, as given by `toPackedDayNumber`. */
export interface DateSpan {
  since: number;
  before: number;
}

const ALL_DATES: DateSpan = { since: -Infinity, before: Infinity };

/** The runs within `span`, newest first, unpacked one at a time. */
export function* unpackRuns(packed: PackedRuns, span = ALL_DATES): Generator<PastRun, undefined> {
  const { values } = packed;
  for (let start = 0; start < values.length; start = endOfRun(values, start)) {
    const day = values[start]!;
    if (day < span.since) return;
    if (day >= span.before) continue;
    const serviceDate = dateOf(day);
    const stops: PastStop[] = [];
    for (let at = start + HEADER_SIZE, end = endOfRun(values, start); at < end; at += STOP_SIZE) {
      stops.push(unpackStop(packed, serviceDate, at));
    }
    yield { serviceDate, cancelled: values[start + 1] === 1, stops };
  }
}

/** The same runs' first stops at one station, until `maxServed` were served. None was cancelled. */
export function unpackStopsAt(
  packed: PackedRuns,
  stationId: string,
  span: DateSpan,
  maxServed = Infinity,
): PastStop[] {
  const { stations, values } = packed;
  const stops: PastStop[] = [];
  if (!stations.includes(stationId)) return stops;
  const isWanted = stations.map((id) => id === stationId);
  for (let start = 0, end, served = 0; start < values.length && served < maxServed; start = end) {
    end = endOfRun(values, start);
    const day = values[start]!;
    if (day < span.since) break;
    if (day >= span.before || values[start + 1]) continue;
    let at = start + HEADER_SIZE;
    while (at < end && !isWanted[values[at]!]) at += STOP_SIZE;
    if (at === end) continue;
    const stop = unpackStop(packed, dateOf(day), at);
    stops.push(stop);
    served += Number(stop.outcome === 'served');
  }
  return stops;
}

/** Adds the runs of `b` to those of `a`, date by date, for two trains that are now one. */
export function mergePackedRuns(a: PackedRuns, b: PackedRuns): PackedRuns {
  const stopsByDate = new Map([...unpackRuns(a)].map((run) => [run.serviceDate, run.stops]));
  return [...unpackRuns(b)].reduce((joined, run) => {
    const stops = [stopsByDate.get(run.serviceDate) ?? [], run.stops]
      .sort((x, y) => (x[0]?.scheduledMin ?? 0) - (y[0]?.scheduledMin ?? 0))
      .flat()
      .sort((x, y) => x.scheduledMin - y.scheduledMin)
      // Where one part ends and the next starts, the departure is the one that riders ask about.
      .filter((stop, index, all) => stop.stationId !== all[index + 1]?.stationId);
    return upsertPackedRun(joined, { ...run, stops });
  }, a);
}

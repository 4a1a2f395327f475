import type { Dialect } from '../../../domain/timetable/dialect';
import { CALL_COLUMNS, NONE, PICK_UP, SET_DOWN } from '../../../domain/timetable/packed';
import type { Columns } from '../../../domain/timetable/packed';
import { lineFault } from './csv';
import { NumberTable, stretches, type TextPool } from './packing';
import type { FeedStop } from './read-stops';
import type { FeedTrip } from './read-trips';
import type { Tables } from './tables';

const FILE = 'stop_times.txt';
const COLUMNS = [...CALL_COLUMNS, 'trip', 'line'] as const;
const FORBIDDEN = 1;

export type FeedCalls = Columns<typeof COLUMNS>;

interface Known {
  dialect: Dialect;
  trips: Map<string, FeedTrip | null>;
  stops: Map<string, FeedStop>;
  texts: TextPool;
}

/** The rail trips' calls, in order of trip and sequence, each with both of its times. */
export async function readCalls(tables: Tables, known: Known): Promise<FeedCalls> {
  const { dialect, trips, stops, texts } = known;
  const table = new NumberTable(COLUMNS);
  let trip: FeedTrip | null = null;
  await tables.read(FILE, ['trip_id', 'stop_id', 'stop_sequence'], (row) => {
    // A trip's rows usually follow each other, and a look-up among very many trips is slow.
    if (row.text('trip_id') !== trip?.id) trip = row.reference('trip_id', trips, 'trips.txt');
    if (!trip) return;
    const arrival = row.time('arrival_time', NONE);
    const departure = row.time('departure_time', arrival);
    const headsign = row.name('stop_headsign');
    table.add(
      row.whole('stop_sequence', 2 ** 31 - 1),
      row.reference('stop_id', stops, 'stops.txt as a stop').index,
      arrival === NONE ? departure : arrival,
      departure,
      (row.whole('pickup_type', 3, 0) === FORBIDDEN ? 0 : PICK_UP) |
        (row.whole('drop_off_type', 3, 0) === FORBIDDEN ? 0 : SET_DOWN),
      headsign ? texts.indexOf(dialect.destination(headsign)) : NONE,
      trip.index,
      row.line,
    );
  });

  const calls = table.finish('trip', 'seq');
  const places = [...stops.values()].map(({ station }) => station);
  for (const [start, end] of stretches(calls.trip)) completeTimes(calls, start, end, places);
  return calls;
}

interface Point {
  lat: number;
  lon: number;
}

/** Checks one trip's order, and gives a time to each stop that has none. */
function completeTimes(calls: FeedCalls, start: number, end: number, places: Point[]): void {
  const { seq, arrival, departure, line } = calls;
  let timed = start;
  for (let row = start; row < end; row += 1) {
    let problem: string | undefined;
    if (row > start && seq[row] === seq[row - 1]) {
      problem = `the trip has stop_sequence ${seq[row]} twice`;
    } else if (arrival[row] === NONE) {
      if (row > start && row < end - 1) continue;
      problem = 'the first and last stops of a trip need a time';
    } else if (departure[row]! < arrival[row]!) {
      problem = 'departure_time is before arrival_time';
    } else if (row > start && arrival[row]! < departure[timed]!) {
      problem = 'the train arrives before it left an earlier stop. After midnight, write 24:05:00';
    }
    if (problem) throw lineFault(FILE, line[row]!, problem);
    if (row > timed + 1) interpolate(calls, timed, row, places);
    timed = row;
  }
}

/** Shares out the time between two timed stops by the distances between the stops. */
function interpolate(calls: FeedCalls, from: number, to: number, places: Point[]): void {
  const along = [0];
  for (let row = from + 1; row <= to; row += 1) {
    const [a, b] = [places[calls.stop[row - 1]!]!, places[calls.stop[row]!]!];
    const east = (b.lon - a.lon) * Math.cos((a.lat * Math.PI) / 180);
    // Stops with the same coordinates get equal shares.
    along.push(along.at(-1)! + (Math.hypot(b.lat - a.lat, east) || 1e-9));
  }
  const left = calls.departure[from]!;
  const pace = (calls.arrival[to]! - left) / along.at(-1)!;
  for (let row = from + 1; row < to; row += 1) {
    calls.arrival[row] = calls.departure[row] = left + Math.round(pace * along[row - from]!);
  }
}

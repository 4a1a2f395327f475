import type { Dialect } from '../../../domain/timetable/dialect';
import { STOP_TIME_COLUMNS, NONE, PICK_UP, DROP_OFF } from '../../../domain/timetable/packed';
import type { Columns } from '../../../domain/timetable/packed';
import { lineError } from './csv';
import { NumberTable, equalValueRanges, type StringPool } from './packing';
import type { FeedStop } from './read-stops';
import type { FeedTrip } from './read-trips';
import type { FeedTables } from './tables';

const FILE = 'stop_times.txt';
const COLUMNS = [...STOP_TIME_COLUMNS, 'trip', 'line'] as const;
const NOT_AVAILABLE = 1;

export type FeedStopTimes = Columns<typeof COLUMNS>;

interface StopTimeLookups {
  dialect: Dialect;
  trips: Map<string, FeedTrip | null>;
  stops: Map<string, FeedStop>;
  texts: StringPool;
}

/** The rail trips' calls, in order of trip and sequence, each with both of its times. */
export async function readStopTimes(
  tables: FeedTables,
  lookups: StopTimeLookups,
): Promise<FeedStopTimes> {
  const { dialect, trips, stops, texts } = lookups;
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
      row.integer('stop_sequence', 2 ** 31 - 1),
      row.reference('stop_id', stops, 'stops.txt as a stop').index,
      arrival === NONE ? departure : arrival,
      departure,
      (row.integer('pickup_type', 3, 0) === NOT_AVAILABLE ? 0 : PICK_UP) |
        (row.integer('drop_off_type', 3, 0) === NOT_AVAILABLE ? 0 : DROP_OFF),
      headsign ? texts.indexOf(dialect.destination(headsign)) : NONE,
      trip.index,
      row.line,
    );
  });

  const stopTimes = table.finish('trip', 'seq');
  const coordinates = [...stops.values()].map(({ station }) => station);
  for (const [start, end] of equalValueRanges(stopTimes.trip))
    completeTimes(stopTimes, start, end, coordinates);
  return stopTimes;
}

interface Point {
  lat: number;
  lon: number;
}

/** Checks one trip's order, and gives a time to each stop that has none. */
function completeTimes(
  stopTimes: FeedStopTimes,
  start: number,
  end: number,
  coordinates: Point[],
): void {
  const { seq, arrival, departure, line } = stopTimes;
  let lastTimedRow = start;
  for (let row = start; row < end; row += 1) {
    let problem: string | undefined;
    if (row > start && seq[row] === seq[row - 1]) {
      problem = `the trip has stop_sequence ${seq[row]} twice`;
    } else if (arrival[row] === NONE) {
      if (row > start && row < end - 1) continue;
      problem = 'the first and last stops of a trip need a time';
    } else if (departure[row]! < arrival[row]!) {
      problem = 'departure_time is before arrival_time';
    } else if (row > start && arrival[row]! < departure[lastTimedRow]!) {
      problem = 'the train arrives before it left an earlier stop. After midnight, write 24:05:00';
    }
    if (problem) throw lineError(FILE, line[row]!, problem);
    if (row > lastTimedRow + 1) interpolate(stopTimes, lastTimedRow, row, coordinates);
    lastTimedRow = row;
  }
}

/** Shares out the time between two timed stops by the distances between the stops. */
function interpolate(
  stopTimes: FeedStopTimes,
  from: number,
  to: number,
  coordinates: Point[],
): void {
  const distances = [0];
  for (let row = from + 1; row <= to; row += 1) {
    const [a, b] = [coordinates[stopTimes.stop[row - 1]!]!, coordinates[stopTimes.stop[row]!]!];
    const east = (b.lon - a.lon) * Math.cos((a.lat * Math.PI) / 180);
    // Stops with the same coordinates get equal shares.
    distances.push(distances.at(-1)! + (Math.hypot(b.lat - a.lat, east) || 1e-9));
  }
  const startTime = stopTimes.departure[from]!;
  const secondsPerUnit = (stopTimes.arrival[to]! - startTime) / distances.at(-1)!;
  for (let row = from + 1; row < to; row += 1) {
    stopTimes.arrival[row] = stopTimes.departure[row] =
      startTime + Math.round(secondsPerUnit * distances[row - from]!);
  }
}

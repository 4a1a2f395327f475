import type { Dialect } from '../../../domain/timetable/dialect';
import {
  TRIP_FLAG_BUS,
  ACCESS_DROP_OFF,
  NO_INDEX,
  ACCESS_PICK_UP,
  STOP_TIME_COLUMNS,
} from '../../../domain/timetable/packed';
import type { PackedColumns, PackedTimetable } from '../../../domain/timetable/packed';
import { RowError } from './bad-rows';
import { equalValueRanges, GrowableIntTable, type StringPool } from './packing';
import { StopTimeDetailsPool, readFootnotes } from './read-notes';
import type { FeedStop } from './read-stops';
import type { FeedTrip, FeedTrips } from './read-trips';
import type { GtfsRow } from './row';
import type { FeedTables } from './tables';

const FILE = 'stop_times.txt';
const COLUMNS = [...STOP_TIME_COLUMNS, 'trip', 'line'] as const;
/** Of `pickup_type` and `drop_off_type`. Higher types mean that the rider has to ask. */
const NOT_AVAILABLE = 1;

type FeedStopTimes = PackedColumns<typeof COLUMNS>;

interface StopTimeLookups {
  dialect: Dialect;
  trips: FeedTrips;
  stops: Map<string, FeedStop>;
  texts: StringPool;
}

/**
 * The served trips' stop times, in order of trip and sequence, each with both of its times. Each
 * trip is given its range of them.
 */
export async function readStopTimes(
  tables: FeedTables,
  { dialect, trips, stops, texts }: StopTimeLookups,
): Promise<Pick<PackedTimetable, 'stopTimes' | 'details'> & { unknownStops: number }> {
  const notes = await readFootnotes(tables, dialect);
  const [table, details] = [new GrowableIntTable(COLUMNS), new StopTimeDetailsPool()];
  const unknownStops = new Set<string>();

  const previous = { trip: NO_INDEX, seq: NO_INDEX, stop: NO_INDEX };

  function addStopTime(row: GtfsRow, trip: FeedTrip, stop: FeedStop): void {
    const seq = row.integer('stop_sequence', 2 ** 31 - 1);
    if (seq === previous.seq && stop.index === previous.stop && trip.index === previous.trip) {
      return row.ignore('stop_sequence', 'unique');
    }
    previous.trip = trip.index;
    previous.seq = seq;
    previous.stop = stop.index;
    const arrival = row.time('arrival_time', NO_INDEX);
    const departure = row.time('departure_time', arrival);
    const headsign = row.name('stop_headsign');
    const pickUp = row.code('pickup_type', 3, 0);
    const dropOff = row.code('drop_off_type', 3, 0);
    const note = notes.get(row.text('note_id'));
    if (note?.isBus) trip.flags |= TRIP_FLAG_BUS;
    const isFlagStop = pickUp > NOT_AVAILABLE || dropOff > NOT_AVAILABLE;
    table.add(
      seq,
      stop.index,
      arrival === NO_INDEX ? departure : arrival,
      departure,
      (pickUp === NOT_AVAILABLE ? 0 : ACCESS_PICK_UP) |
        (dropOff === NOT_AVAILABLE ? 0 : ACCESS_DROP_OFF),
      headsign ? texts.indexOf(dialect.destination(headsign)) : NO_INDEX,
      details.indexOf(row.text('track') || stop.platform, note, isFlagStop),
      trip.index,
      row.line,
    );
  }

  let trip: FeedTrip | null | undefined;
  await tables.read(FILE, ['trip_id', 'stop_id', 'stop_sequence'], (row) => {
    const tripId = row.text('trip_id');
    // A trip's rows usually follow each other, and a look-up among very many trips is slow.
    if (tripId !== trip?.id) trip = trips.byId.get(tripId);
    // An unknown trip or stop is one fault, however many rows name it.
    if (trip === undefined) {
      trips.byId.set(tripId, null);
      trips.invalidIds.add(tripId);
      throw row.invalid('trip_id', 'in trips.txt');
    }
    if (!trip) return;
    const stop = stops.get(row.text('stop_id'));
    if (!stop) {
      if (unknownStops.has(row.text('stop_id'))) return;
      unknownStops.add(row.text('stop_id'));
      throw row.invalid('stop_id', 'in stops.txt as a stop');
    }
    try {
      addStopTime(row, trip, stop);
    } catch (error) {
      trips.invalidIds.add(tripId);
      throw error;
    }
  });

  const columns = table.finish('trip', 'seq');
  const stopList = [...stops.values()];
  for (const [start, end] of equalValueRanges(columns.trip)) {
    const owner = trips.listed[columns.trip[start]!]!;
    const error = completeTimes(columns, start, end, stopList);
    if (error) {
      tables.badRows.add(error);
      trips.invalidIds.add(owner.id);
    } else {
      owner.start = start;
      owner.end = end;
    }
  }
  const { trip: _trip, line: _line, ...stopTimes } = columns;
  return { stopTimes, details: details.all, unknownStops: unknownStops.size };
}

/** Gives a time to each of a trip's stops that has none, or says why the trip cannot be used. */
function completeTimes(
  stopTimes: FeedStopTimes,
  start: number,
  end: number,
  stops: FeedStop[],
): RowError | undefined {
  const { seq, arrival, departure, line } = stopTimes;
  let lastTimedRow = start;
  for (let row = start; row < end; row += 1) {
    let problem: string | undefined;
    if (row > start && seq[row] === seq[row - 1]) {
      problem = `the trip has stop_sequence ${seq[row]} twice`;
    } else if (arrival[row] === NO_INDEX) {
      if (row > start && row < end - 1) continue;
      problem = 'the first and last stops of a trip need a time';
    } else if (departure[row]! < arrival[row]!) {
      problem = 'departure_time is before arrival_time';
    } else if (row > start && arrival[row]! < departure[lastTimedRow]!) {
      problem = 'the train arrives before it left an earlier stop. After midnight, write 24:05:00';
    }
    if (problem) return new RowError(FILE, line[row]!, problem);
    if (row > lastTimedRow + 1) interpolate(stopTimes, lastTimedRow, row, stops);
    lastTimedRow = row;
  }
  return undefined;
}

/** Shares out the time between two timed stops by the distances between the stops. */
function interpolate(stopTimes: FeedStopTimes, from: number, to: number, stops: FeedStop[]): void {
  const { stop, arrival, departure } = stopTimes;
  const distances = [0];
  for (let row = from + 1; row <= to; row += 1) {
    const [a, b] = [stops[stop[row - 1]!]!, stops[stop[row]!]!];
    const east = (b.lon - a.lon) * Math.cos((a.lat * Math.PI) / 180);
    // Stops with the same coordinates get equal shares.
    distances.push(distances.at(-1)! + (Math.hypot(b.lat - a.lat, east) || 1e-9));
  }
  const startTime = departure[from]!;
  const secondsPerUnit = (arrival[to]! - startTime) / distances.at(-1)!;
  for (let row = from + 1; row < to; row += 1) {
    arrival[row] = departure[row] = startTime + Math.round(secondsPerUnit * distances[row - from]!);
  }
}

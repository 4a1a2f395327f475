import { addToGroup } from '../../../domain/group-by';
import { busiestDayTotal, daySetRange, type DaySet } from '../../../domain/timetable/day-set';
import type { Dialect } from '../../../domain/timetable/dialect';
import { NO_INDEX, STOP_TIME_COLUMNS, TRIP_COLUMNS } from '../../../domain/timetable/packed';
import { PART_COLUMNS, type PackedTimetable } from '../../../domain/timetable/packed';
import { shiftDate } from '../../../domain/timetable/time-zone';
import type { StopGroup } from './group-stations';
import { GTFS_FEED_LIMITS } from './limits';
import { GrowableIntTable, type StringPool } from './packing';
import type { FeedTrip } from './read-trips';
import { DAY_SECONDS, type Train, type TrainBuilder } from './trains';

type StopTimes = PackedTimetable['stopTimes'];
type PackedTrips = Pick<
  PackedTimetable,
  'trips' | 'stopTimes' | 'parts' | 'services' | 'firstDate' | 'lastDate' | 'lookBackDays'
>;

interface TripLookups {
  dialect: Dialect;
  texts: StringPool;
  stopTimes: StopTimes;
  groupOfStop: StopGroup[];
  shapeBounds: PackedTimetable['shapeBounds'];
}

/** Writes a row for each start of each of the feed's trips, and then one for each combined train. */
export function packTrips(
  feedTrips: FeedTrip[],
  builder: TrainBuilder,
  { dialect, texts, groupOfStop, shapeBounds, ...feed }: TripLookups,
): PackedTrips & { rowsOfTrip(trip: FeedTrip): number[] } {
  const trains = builder.combinedTrains();
  const stopTimes = withStopsOf(trains, feed.stopTimes);
  const [trips, parts] = [new GrowableIntTable(TRIP_COLUMNS), new GrowableIntTable(PART_COLUMNS)];
  const services = new Map<DaySet, number>();
  const headsigns = new Set(feedTrips.map(({ headsign }) => headsign));
  const destinations = new Map([...headsigns].map((it) => [it, it && dialect.destination(it)]));
  const distinctDays = new Map<string, DaySet>();
  let latest = 0;

  function serviceIndexOf(days: DaySet): number {
    if (services.has(days)) return services.get(days)!;
    // Combining trips makes many equal sets.
    const key = days.join();
    const first = distinctDays.get(key) ?? distinctDays.set(key, days).get(key)!;
    return services.set(days, services.get(first) ?? distinctDays.size - 1).get(days)!;
  }

  function addRow(trip: FeedTrip, days: DaySet, shift: number): void {
    const { start, end } = trip;
    latest = Math.max(latest, stopTimes.departure[end - 1]! + shift);
    trips.add(
      serviceIndexOf(days),
      trip.route.index,
      trip.direction,
      texts.indexOf(trip.id),
      texts.indexOf(trip.number),
      texts.indexOf(destinations.get(trip.headsign) || groupOfStop[stopTimes.stop[end - 1]!]!.name),
      shapeBounds.has(trip.shapeId) ? texts.indexOf(trip.shapeId) : NO_INDEX,
      start,
      end - start,
      shift,
      trip.flags,
    );
  }

  const rowsByTrip = new Map<FeedTrip, number[]>();
  for (const trip of feedTrips) {
    const departure = stopTimes.departure[trip.start]!;
    for (const startTime of trip.starts ?? [departure]) {
      addToGroup(rowsByTrip, trip, trips.length);
      addRow(trip, builder.daysAlone(trip), startTime - departure);
    }
  }
  let start = feed.stopTimes.seq.length;
  for (const train of trains) {
    for (const { trip, dayOffset } of train.parts) {
      parts.add(trips.length, rowsByTrip.get(trip)![0]!, dayOffset);
      addToGroup(rowsByTrip, trip, trips.length);
    }
    addRow(asOneTrip(train, start), train.days, 0);
    start += train.stops.length;
  }

  const packed = {
    trips: trips.finish(),
    stopTimes,
    parts: parts.finish(),
    services: [...distinctDays.values()],
    // At least one day, since a train due before midnight can run late into the next.
    lookBackDays: Math.max(1, Math.floor(latest / DAY_SECONDS + 0.25)),
  };
  checkBusiestDay(packed);
  const runs = (row: number): boolean => packed.services[packed.trips.service[row]!]!.length > 0;
  return {
    ...packed,
    ...dateRangeOf(packed.services),
    rowsOfTrip: (trip) => rowsByTrip.get(trip)?.filter(runs) ?? [],
  };
}

function asOneTrip({ parts, stops, lastTrip }: Train, start: number): FeedTrip {
  const trips = parts.map(({ trip }) => trip);
  return {
    ...trips[0]!,
    number: trips.find(({ number }) => number)?.number ?? '',
    headsign: lastTrip.headsign,
    // Parts that disagree on peak or off-peak leave it unknown.
    flags: trips.reduce((shared, { flags }) => shared & flags, ~0),
    start,
    end: start + stops.length,
  };
}

function withStopsOf(trains: Train[], stopTimes: StopTimes): StopTimes {
  const added = trains.flatMap(({ stops }) => stops);
  if (added.length === 0) return stopTimes;
  const columns = STOP_TIME_COLUMNS.map((name) => {
    const column = new Int32Array(stopTimes[name].length + added.length);
    column.set(stopTimes[name]);
    added.forEach((stop, at) => (column[stopTimes[name].length + at] = stop[name]));
    return [name, column];
  });
  return Object.fromEntries(columns) as StopTimes;
}

/** The limits are for four days in memory. Trips that last for days add to those, and lower them. */
function checkBusiestDay({
  trips,
  services,
  lookBackDays,
}: Pick<PackedTrips, 'trips' | 'services' | 'lookBackDays'>): void {
  function check(what: string, limit: number, weightOf: (trip: number) => number): void {
    const weights = new Float64Array(services.length);
    trips.service.forEach((service, trip) => (weights[service]! += weightOf(trip)));
    const [total, most] = [
      busiestDayTotal(services, weights),
      Math.floor((limit * 4) / (lookBackDays + 3)),
    ];
    if (total <= most) return;
    throw new Error(
      `trips.txt and frequencies.txt make ${total} ${what} on one day. The limit is ${most}.`,
    );
  }
  check('trains', GTFS_FEED_LIMITS.trainsPerDay, () => 1);
  check('stop times', GTFS_FEED_LIMITS.stopTimesPerDay, (trip) => trips.stopTimeCount[trip]!);
}

function dateRangeOf(services: DaySet[]): Pick<PackedTrips, 'firstDate' | 'lastDate'> {
  const [first, last] = daySetRange(services.flat());
  if (first > last) throw new Error('No train runs on any date of the calendar files.');
  return { firstDate: shiftDate('1970-01-01', first), lastDate: shiftDate('1970-01-01', last) };
}

import { weakMemoize } from '../weak-memoize';
import { NO_INDEX, tripStartSeconds, stationIdAt, unpackText, valuesForKey } from './packed';
import type { PackedTimetable } from './packed';

// Look-ups in `packed.trips`, whatever the date.

const stationIndexes = weakMemoize(
  ({ stations }: PackedTimetable) => new Map(stations.map(({ id }, index) => [id, index])),
);

/** Every train number in use, with its index in `texts`. */
export const trainNumbers = weakMemoize((packed: PackedTimetable) => {
  const { bounds } = packed.indexes.tripsByNumber;
  const numbers = new Map<string, number>();
  for (let text = 0; text + 1 < bounds.length; text += 1) {
    if (bounds[text + 1]! > bounds[text]!) numbers.set(unpackText(packed, text)!, text);
  }
  return numbers;
});

export function tripsFromStation(packed: PackedTimetable, stationId: string): Int32Array {
  return valuesForKey(
    packed.indexes.tripsByStation,
    stationIndexes(packed).get(stationId) ?? NO_INDEX,
  );
}

/** The trips with this number, and the joined trips with a part that has it. */
export function tripsWithTrainNumber(packed: PackedTimetable, number: string): Int32Array {
  return valuesForKey(packed.indexes.tripsByNumber, trainNumbers(packed).get(number) ?? NO_INDEX);
}

/** The trips that start within the same minute as `seconds`. */
export function tripsStartingAt(packed: PackedTimetable, seconds: number): Int32Array {
  return valuesForKey(packed.indexes.tripsByStartMinute, Math.floor(seconds / 60));
}

/** A trip, and then the trips that were joined to make it. */
export function tripAndJoinedParts({ indexes, parts }: PackedTimetable, trip: number): number[] {
  const { bounds } = indexes.partsByTrip;
  const trips = [trip];
  for (let row = bounds[trip]!; row < bounds[trip + 1]!; row += 1) trips.push(parts.trip[row]!);
  return trips;
}

/** Where and when a trip starts, and where it ends. */
export function tripEndpointsOf(packed: PackedTimetable, trip: number): string[] {
  const first = packed.trips.firstStopTime[trip]!;
  const last = first + packed.trips.stopTimeCount[trip]! - 1;
  return [
    stationIdAt(packed, first),
    `${tripStartSeconds(packed, trip)}`,
    stationIdAt(packed, last),
  ];
}

/** `NO_INDEX` where there is none. It compares bytes, since decoding every id would take far longer. */
export function findTripIndexByGtfsId(
  { trips, texts }: PackedTimetable,
  feedTripId: string,
): number {
  const wanted = new TextEncoder().encode(feedTripId);
  const { bytes, bounds } = texts;
  return trips.feedId.findIndex((text) => {
    const start = bounds[text]!;
    let left = bounds[text + 1]! - start;
    if (left !== wanted.length) return false;
    while (left > 0 && bytes[start + left - 1] === wanted[left - 1]) left -= 1;
    return left === 0;
  });
}

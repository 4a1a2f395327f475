import { weakMemoize } from '../weak-memoize';
import { daySetRange } from './day-set';
import { tripStartSeconds, unpackText, type PackedTimetable } from './packed';
import { splitTrainKey, trainKey, joinTrainKey } from './run-id';
import { ServiceDay } from './service-day';
import { shiftDate } from './time-zone';
import type { ScheduledRun, Timetable } from './timetable';
import {
  tripEndpointsOf,
  trainNumbers,
  tripsWithTrainNumber,
  tripsStartingAt,
  tripAndJoinedParts,
} from './trip-lookups';

// Riders' phones and recorded history hold ids from before stops were grouped or trips joined.

export function currentStationId(timetable: Timetable, id: string): string {
  return timetable.station(id)?.id ?? id;
}

/** Writes the two stations in a key, where it has them, with the ids that they have now. */
function withCurrentStations(timetable: Timetable, key: string): string {
  const [name, ...suffix] = key.split('.');
  const parts = splitTrainKey(name!);
  if (parts.length < 3) return key;
  for (const at of [parts.length - 3, parts.length - 1]) {
    parts[at] = currentStationId(timetable, parts[at]!);
  }
  return [joinTrainKey(parts), ...suffix].join('.');
}

/** The key that a trip has when its number does not name it alone. */
function longKeyOf(packed: PackedTimetable, trip: number): string {
  const number = unpackText(packed, packed.trips.number[trip]!);
  return joinTrainKey([...(number ? [number] : []), ...tripEndpointsOf(packed, trip)]);
}

/** The one run that had this key on a date, or that has a part which had it. */
export function findRunByFormerKey(
  timetable: Timetable,
  date: string,
  formerKey: string,
): ScheduledRun | undefined {
  const { packed } = timetable;
  const key = withCurrentStations(timetable, formerKey).replace(/\.\d+$/, '');
  const names = splitTrainKey(key);
  const start = Number(names.at(-2));
  const number = names.length === 1 ? trainNumbers(packed).get(names[0]!) : undefined;
  const hadKey = (trip: number): boolean =>
    packed.trips.number[trip] === number ||
    (tripStartSeconds(packed, trip) === start && longKeyOf(packed, trip) === key);

  const runs = new Set<ScheduledRun>();
  function addIfRunning(trip: number, daysBefore: number): void {
    const day = timetable.day(shiftDate(date, -daysBefore));
    if (runs.size < 2 && day.has(trip)) runs.add(day.run(trip));
  }
  for (const trip of tripsStartingAt(packed, start)) if (hadKey(trip)) addIfRunning(trip, 0);
  const { joined, trip: parts, dayOffset } = packed.parts;
  parts.forEach((part, row) => hadKey(part) && addIfRunning(joined[row]!, dayOffset[row]!));
  return runs.size === 1 ? [...runs][0] : undefined;
}

/** From the keys of parts to that of their joined train, unless a train still runs under them. */
const joinedKeys = weakMemoize((packed: PackedTimetable) => {
  const { trips, services } = packed;
  const keys = new Map<string, string>();
  for (const joined of new Set(packed.parts.joined)) {
    const [firstDay] = daySetRange(services[trips.service[joined]!]!);
    const key = trainKey(new ServiceDay(packed, shiftDate('1970-01-01', firstDay)).runIdOf(joined));
    for (const part of tripAndJoinedParts(packed, joined).slice(1)) {
      const number = unpackText(packed, trips.number[part]!);
      const runsAlone = services[trips.service[part]!]!.length > 0;
      if (number || !runsAlone) keys.set(longKeyOf(packed, part), key);
      const usesNumber = (trip: number): boolean => trips.number[trip] === trips.number[part];
      if (number && !tripsWithTrainNumber(packed, number).some(usesNumber)) {
        keys.set(joinTrainKey([number]), key);
      }
    }
  }
  return keys;
});

/** The `trainKey` under which a train that was recorded as `key` runs now. */
export function currentTrainKey(timetable: Timetable, key: string): string {
  const renamed = withCurrentStations(timetable, key);
  return joinedKeys(timetable.packed).get(renamed.replace(/\.\d+$/, '')) ?? renamed;
}

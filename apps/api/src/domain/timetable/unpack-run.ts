import {
  TRIP_FLAG_BUS,
  ACCESS_DROP_OFF,
  NO_INDEX,
  TRIP_FLAG_OFF_PEAK,
  TRIP_FLAG_PEAK,
  ACCESS_PICK_UP,
} from './packed';
import { unpackText, valuesForKey, type PackedTimetable } from './packed';
import { isSameStopTime } from './run-parts';
import { DAY_MS, shiftDate } from './time-zone';
import type { RunPart, ScheduledRun, ScheduledStopTime } from './timetable';

const MINUTE_MS = 60_000;

/** Makes one row of `packed.trips` into a run whose times count from `origin`. */
export function unpackRun(
  packed: PackedTimetable,
  trip: number,
  { id, serviceDate, origin }: { id: string; serviceDate: string; origin: number },
): ScheduledRun {
  const flags = packed.trips.flags[trip]!;
  const stopTimes = unpackStopTimes(packed, trip, origin);
  const parts = Array.from(valuesForKey(packed.indexes.partsByTrip, trip), (row): RunPart => {
    const [part, dayOffset] = [packed.parts.trip[row]!, packed.parts.dayOffset[row]!];
    return {
      ...labelsOf(packed, part),
      serviceDate: shiftDate(serviceDate, dayOffset),
      ...locatePart(unpackStopTimes(packed, part, origin + dayOffset * DAY_MS), stopTimes),
    };
  });
  const { number, feedTripId, routeId, directionId, lineId, shapeId } = labelsOf(packed, trip);
  return {
    id,
    serviceDate,
    number,
    feedTripId,
    routeId,
    directionId,
    lineId,
    destination: unpackText(packed, packed.trips.destination[trip]!)!,
    shapeId,
    stopTimes,
    mode: flags & TRIP_FLAG_BUS ? 'Bus' : 'Rail',
    peak: flags & (TRIP_FLAG_PEAK | TRIP_FLAG_OFF_PEAK) ? !!(flags & TRIP_FLAG_PEAK) : null,
    parts: parts.length > 0 ? parts : undefined,
    tripIndex: trip,
  };
}

function labelsOf(
  packed: PackedTimetable,
  trip: number,
): Omit<RunPart, 'serviceDate' | 'firstIndex' | 'lastIndex' | 'seqs'> {
  const { trips } = packed;
  const route = packed.routes[trips.route[trip]!]!;
  return {
    number: unpackText(packed, trips.number[trip]!) ?? '',
    feedTripId: unpackText(packed, trips.feedId[trip]!)!,
    routeId: route.id,
    directionId: trips.direction[trip] === NO_INDEX ? null : trips.direction[trip]!,
    lineId: route.lineId,
    shapeId: unpackText(packed, trips.shape[trip]!),
  };
}

function unpackStopTimes(
  packed: PackedTimetable,
  trip: number,
  origin: number,
): ScheduledStopTime[] {
  const { stopTimes, trips } = packed;
  const unpacked: ScheduledStopTime[] = [];
  const end = trips.firstStopTime[trip]! + trips.stopTimeCount[trip]!;
  for (let row = trips.firstStopTime[trip]!; row < end; row += 1) {
    const stop = packed.stops[stopTimes.stop[row]!]!;
    const details = stopTimes.details[row]!;
    unpacked.push({
      seq: stopTimes.seq[row]!,
      stopId: stop.id,
      stationId: stop.stationId,
      arrival: origin + stopTimes.arrival[row]! * 1000,
      departure: origin + stopTimes.departure[row]! * 1000,
      pickUp: !!(stopTimes.access[row]! & ACCESS_PICK_UP),
      setDown: !!(stopTimes.access[row]! & ACCESS_DROP_OFF),
      headsign: unpackText(packed, stopTimes.headsign[row]!),
      details: details === NO_INDEX ? undefined : packed.details[details],
    });
  }
  return unpacked;
}

/** Finds each of a part's own stop times among its run's. */
function locatePart(
  own: ScheduledStopTime[],
  all: ScheduledStopTime[],
): Pick<RunPart, 'firstIndex' | 'lastIndex' | 'seqs'> {
  const seqs = new Map<number, number>();
  let [firstIndex, lastIndex] = [NO_INDEX, NO_INDEX];
  for (const stopTime of own) {
    const index = all.findIndex(
      (other, at) => at > lastIndex && isSameStopTime(stopTime, other, MINUTE_MS),
    );
    if (index === NO_INDEX) continue;
    seqs.set(stopTime.seq, all[index]!.seq);
    if (firstIndex === NO_INDEX) firstIndex = index;
    lastIndex = index;
  }
  return { firstIndex, lastIndex, seqs };
}

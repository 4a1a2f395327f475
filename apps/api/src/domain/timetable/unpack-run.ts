import { BUS, DROP_OFF, NONE, OFF_PEAK, PEAK, PICK_UP } from './packed';
import { textAt, valuesAt, type PackedTimetable } from './packed';
import { isSameStopTime } from './run-parts';
import { DAY_MS, shiftDate } from './time-zone';
import type { RunPart, ScheduledRun, ScheduledStopTime } from './timetable';

/** Makes one row of `packed.trips` into a run whose times count from `origin`. */
export function unpackRun(
  packed: PackedTimetable,
  trip: number,
  { id, serviceDate, origin }: { id: string; serviceDate: string; origin: number },
): ScheduledRun {
  const flags = packed.trips.flags[trip]!;
  const stopTimes = unpackStopTimes(packed, trip, origin);
  const parts = Array.from(valuesAt(packed.indexes.partsByTrip, trip), (row): RunPart => {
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
    destination: textAt(packed, packed.trips.destination[trip]!)!,
    shapeId,
    calls: stopTimes,
    mode: flags & BUS ? 'Bus' : 'Rail',
    peak: flags & (PEAK | OFF_PEAK) ? !!(flags & PEAK) : null,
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
    number: textAt(packed, trips.number[trip]!) ?? '',
    feedTripId: textAt(packed, trips.feedId[trip]!)!,
    routeId: route.id,
    directionId: trips.direction[trip] === NONE ? null : trips.direction[trip]!,
    lineId: route.lineId,
    shapeId: textAt(packed, trips.shape[trip]!),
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
      pickUp: !!(stopTimes.access[row]! & PICK_UP),
      setDown: !!(stopTimes.access[row]! & DROP_OFF),
      headsign: textAt(packed, stopTimes.headsign[row]!),
      details: details === NONE ? undefined : packed.details[details],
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
  let [firstIndex, lastIndex] = [NONE, NONE];
  for (const stopTime of own) {
    const index = all.findIndex((other, at) => at > lastIndex && isSameStopTime(stopTime, other));
    if (index === NONE) continue;
    seqs.set(stopTime.seq, all[index]!.seq);
    if (firstIndex === NONE) firstIndex = index;
    lastIndex = index;
  }
  return { firstIndex, lastIndex, seqs };
}

import type { StationIndex } from '@/api/stations';
import type { RecordedRide, PassportEntry } from './entry';

/** A ticket is activated at most this long before its train is scheduled, or a companion's ticket. */
const SAME_RIDE_MS = 30 * 60_000;

/** One ride, and every entry that tells of it. */
export interface PassportRide extends RecordedRide {
  entryIds: string[];
}

/** A new timetable can give a station another id. */
const currentId = (id: string, stationIndex: StationIndex): string =>
  stationIndex.station(id)?.id ?? id;

/** Whether a ticket's journey includes some of a tracked ride, in the same direction. */
function isTicketFor(
  ride: PassportRide,
  [fromId, toId]: readonly [string, string],
  stationIndex: StationIndex,
): boolean {
  const [from, to] = [stationIndex.station(fromId), stationIndex.station(toId)];
  // A ticket between zones names no station, so only its time can tell.
  if (!from && !to) return true;

  const route = (ride.stationIds ?? [ride.fromStationId, ride.toStationId]).map((id) =>
    currentId(id, stationIndex),
  );
  const [start, end] = [route.indexOf(fromId), route.lastIndexOf(toId)];
  const startsBefore = start >= 0 && start < route.lastIndexOf(ride.toStationId);
  const endsAfter = end > route.indexOf(ride.fromStationId);
  if (start >= 0 && end >= 0) return start < end && startsBefore && endsAfter;

  // With an end off the train's route, the ride can still be one leg of the journey.
  const directLines = from?.lineIds.filter((lineId) => to?.lineIds.includes(lineId)) ?? [];
  const onRideLine = directLines.some((lineId) => lineId === ride.lineId);
  if (directLines.length > 0 && !onRideLine) return false;
  return startsBefore || endsAfter || (onRideLine && !ride.stationIds && start === end);
}

function isSameRide(ride: PassportRide, entry: RecordedRide, stationIndex: StationIndex): boolean {
  const { tripId, fromStationId, toStationId, startMs } = entry;
  if (tripId !== null) return tripId === ride.tripId;
  if (ride.tripId === null) {
    const sharesAnEnd = fromStationId === ride.fromStationId || toStationId === ride.toStationId;
    return sharesAnEnd && startMs - ride.startMs <= SAME_RIDE_MS;
  }
  if (startMs < ride.startMs - SAME_RIDE_MS || startMs > ride.endMs) return false;
  return (
    isTicketFor(ride, [fromStationId, toStationId], stationIndex) ||
    (entry.eitherDirection === true &&
      isTicketFor(ride, [toStationId, fromStationId], stationIndex))
  );
}

/** The completed rides, newest first. Each counts once, however many tickets were activated for it. */
export function completedRidesOf(
  entries: readonly PassportEntry[],
  stationIndex: StationIndex,
): PassportRide[] {
  const rides: PassportRide[] = [];
  // Tracked rides go first, since they know their train and their tickets do not.
  const completed = entries
    .flatMap((entry) =>
      entry.state === 'completed'
        ? {
            ...entry,
            fromStationId: currentId(entry.fromStationId, stationIndex),
            toStationId: currentId(entry.toStationId, stationIndex),
          }
        : [],
    )
    .sort((a, b) => Number(a.tripId === null) - Number(b.tripId === null) || a.startMs - b.startMs);
  for (const entry of completed) {
    const same = rides.find((ride) => isSameRide(ride, entry, stationIndex));
    if (same) same.entryIds.push(entry.id);
    else rides.push({ ...entry, entryIds: [entry.id] });
  }
  return rides.sort((a, b) => b.startMs - a.startMs);
}

export function visitedStationsAndLines(rides: readonly PassportRide[]): {
  stationIds: string[];
  lineIds: string[];
} {
  return {
    stationIds: [...new Set(rides.flatMap((ride) => [ride.fromStationId, ride.toStationId]))],
    lineIds: [...new Set(rides.flatMap(({ lineId }) => lineId ?? []))],
  };
}

/** The rides to ask about. One whose train the rider boarded again needs no answer. */
export function unconfirmedRides(
  entries: readonly PassportEntry[],
  ridden: readonly Pick<PassportRide, 'tripId'>[],
): RecordedRide[] {
  return entries.flatMap((entry) =>
    entry.state === 'unconfirmed' && ridden.every(({ tripId }) => tripId !== entry.tripId)
      ? entry
      : [],
  );
}

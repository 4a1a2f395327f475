import type { CompletedRide, PassportEntry } from './entry';

/** A ticket is activated at most this long before its train, or before a companion's ticket. */
const SAME_RIDE_MS = 30 * 60_000;

/** One ride, and every entry that tells of it. */
export interface Ride extends CompletedRide {
  entryIds: string[];
}

function isSameRide(ride: Ride, entry: CompletedRide): boolean {
  if (entry.tripId !== null) return entry.tripId === ride.tripId;
  if (ride.tripId !== null)
    return entry.startMs >= ride.startMs - SAME_RIDE_MS && entry.startMs <= ride.endMs;
  const sharesAnEnd =
    entry.fromStationId === ride.fromStationId || entry.toStationId === ride.toStationId;
  return sharesAnEnd && entry.startMs - ride.startMs <= SAME_RIDE_MS;
}

/** The completed rides, newest first. Each counts once, however many tickets were activated for it. */
export function ridesOf(entries: readonly PassportEntry[]): Ride[] {
  const rides: Ride[] = [];
  // Tracked rides go first, since they know their train and their tickets do not.
  const completed = entries
    .filter((entry) => entry.state === 'completed')
    .sort((a, b) => Number(a.tripId === null) - Number(b.tripId === null) || a.startMs - b.startMs);
  for (const entry of completed) {
    const same = rides.find((ride) => isSameRide(ride, entry));
    if (same) same.entryIds.push(entry.id);
    else rides.push({ ...entry, entryIds: [entry.id] });
  }
  return rides.sort((a, b) => b.startMs - a.startMs);
}

export function visitedStationsAndLines(rides: readonly Ride[]): {
  stationIds: string[];
  lineIds: string[];
} {
  return {
    stationIds: [...new Set(rides.flatMap((ride) => [ride.fromStationId, ride.toStationId]))],
    lineIds: [...new Set(rides.flatMap(({ lineId }) => lineId ?? []))],
  };
}

import { useMemo } from 'react';
import type { StationIndex } from '@/api/stations';
import { createPersistedList } from '@/storage/persistedList';
import { isSameTrip, stationPair, type StationPair } from '../model/trips';

/** Each has its plan on the phone, and the offline cache holds this many, both ways. */
export const MAX_SAVED_TRIPS = 6;

export class TooManyTripsError extends Error {}

export const savedTrips = createPersistedList('saved-trips', stationPair);
void savedTrips.load();

/** The trips whose stations are still in the timetable, under the ids that those have today. */
export function tripsWithCurrentIds(
  trips: readonly StationPair[],
  stationIndex: StationIndex,
): StationPair[] {
  return trips.flatMap(({ fromId, toId }) => {
    const [from, to] = [stationIndex.station(fromId), stationIndex.station(toId)];
    return from && to && from !== to ? { fromId: from.id, toId: to.id } : [];
  });
}

export function useSavedTrips(stationIndex: StationIndex): StationPair[] {
  const stored = savedTrips.useEntries();
  return useMemo(() => tripsWithCurrentIds(stored, stationIndex), [stored, stationIndex]);
}

export function toggleSavedTrip(trip: StationPair, stationIndex: StationIndex): Promise<void> {
  return savedTrips.update((stored) => {
    const others = stored.filter(
      (entry) =>
        !tripsWithCurrentIds([entry], stationIndex).some((saved) => isSameTrip(saved, trip)),
    );
    if (others.length < stored.length) return others;
    if (tripsWithCurrentIds(stored, stationIndex).length >= MAX_SAVED_TRIPS)
      throw new TooManyTripsError();
    return [...stored, trip];
  });
}

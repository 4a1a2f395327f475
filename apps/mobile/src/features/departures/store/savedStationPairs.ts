import { useMemo } from 'react';
import type { StationIndex } from '@/api/stations';
import { createPersistedList } from '@/storage/persistedList';
import { isSameStationPair, stationPair, type StationPair } from '../model/stationPairs';

/** Each has its plan on the phone, and the offline cache holds this many, both ways. */
export const MAX_SAVED_STATION_PAIRS = 6;

export class TooManyStationPairsError extends Error {}

export const savedStationPairs = createPersistedList('saved-trips', stationPair);
void savedStationPairs.load();

/** The trips whose stations are still in the timetable, under the ids that those have today. */
export function stationPairsWithCurrentIds(
  trips: readonly StationPair[],
  stationIndex: StationIndex,
): StationPair[] {
  return trips.flatMap(({ fromId, toId }) => {
    const [from, to] = [stationIndex.station(fromId), stationIndex.station(toId)];
    return from && to && from !== to ? { fromId: from.id, toId: to.id } : [];
  });
}

export function useSavedStationPairs(stationIndex: StationIndex): StationPair[] {
  const stored = savedStationPairs.useEntries();
  return useMemo(() => stationPairsWithCurrentIds(stored, stationIndex), [stored, stationIndex]);
}

export function toggleSavedStationPair(
  trip: StationPair,
  stationIndex: StationIndex,
): Promise<void> {
  return savedStationPairs.update((stored) => {
    const others = stored.filter(
      (entry) =>
        !stationPairsWithCurrentIds([entry], stationIndex).some((saved) =>
          isSameStationPair(saved, trip),
        ),
    );
    if (others.length < stored.length) return others;
    if (stationPairsWithCurrentIds(stored, stationIndex).length >= MAX_SAVED_STATION_PAIRS)
      throw new TooManyStationPairsError();
    return [...stored, trip];
  });
}

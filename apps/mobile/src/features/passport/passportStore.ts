import type { TripReply, TripStop } from '@rail/shared/schemas/trips';
import { randomUUID } from 'expo-crypto';
import { createPersistedList } from '@/storage/persistedList';
import { serverNow } from '@/storage/serverClock';
import {
  newTrackedRide,
  advanceRide,
  passportEntrySchema,
  type CompletedRide,
  type TrackedRide,
} from './model/entry';

export const passportStore = createPersistedList('passport', passportEntrySchema);

export const usePassportEntries = passportStore.useEntries;

/** The ride that is being tracked, if one is. */
export function useTrackedRide(): TrackedRide | undefined {
  return usePassportEntries().find((entry) => entry.state === 'riding');
}

/** Adds the rides that the passport has not had before. */
export function addRides(rides: readonly CompletedRide[]): Promise<void> {
  return passportStore.update((all) => {
    const known = new Set(all.map(({ id }) => id));
    return [...all, ...rides.filter(({ id }) => !known.has(id))];
  });
}

/** A rider is on one train at a time, so this ends the tracking of any other. */
export function startRide(trip: TripReply, from: TripStop, to: TripStop): Promise<void> {
  return passportStore.update((all) => [
    ...all.filter(({ state }) => state !== 'riding'),
    newTrackedRide(randomUUID(), trip, from, to),
  ]);
}

export function updateRide(id: string, trip: TripReply | 'forgotten'): Promise<void> {
  return passportStore.update((all) =>
    all.flatMap((entry) =>
      entry.id === id && entry.state === 'riding'
        ? (advanceRide(entry, trip, serverNow()) ?? [])
        : entry,
    ),
  );
}

export function deleteEntries(ids: readonly string[]): Promise<void> {
  return passportStore.update((all) =>
    all.map((entry) => (ids.includes(entry.id) ? { state: 'deleted', id: entry.id } : entry)),
  );
}

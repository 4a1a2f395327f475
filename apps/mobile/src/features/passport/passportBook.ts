import type { TripReply, TripStop } from '@rail/shared/calls/trips';
import { randomUUID } from 'expo-crypto';
import { openLedger } from '@/services/ledger';
import { serverNow } from '@/services/serverClock';
import { boarded, followed, passportEntry, type Completed, type Riding } from './model/entry';

export const passportLedger = openLedger('passport', passportEntry);

export const usePassportEntries = passportLedger.useEntries;

/** The ride that is being tracked, if one is. */
export function useRiding(): Riding | undefined {
  return usePassportEntries().find((entry) => entry.state === 'riding');
}

/** Adds the rides that the passport has not had before. */
export function addRides(rides: readonly Completed[]): Promise<void> {
  return passportLedger.change((all) => {
    const known = new Set(all.map(({ id }) => id));
    return [...all, ...rides.filter(({ id }) => !known.has(id))];
  });
}

/** A rider is on one train at a time, so this ends the tracking of any other. */
export function startRide(trip: TripReply, from: TripStop, to: TripStop): Promise<void> {
  return passportLedger.change((all) => [
    ...all.filter(({ state }) => state !== 'riding'),
    boarded(randomUUID(), trip, from, to),
  ]);
}

export function followRide(id: string, trip: TripReply | 'forgotten'): Promise<void> {
  return passportLedger.change((all) =>
    all.flatMap((entry) =>
      entry.id === id && entry.state === 'riding'
        ? (followed(entry, trip, serverNow()) ?? [])
        : entry,
    ),
  );
}

export function deleteEntries(ids: readonly string[]): Promise<void> {
  return passportLedger.change((all) =>
    all.map((entry) => (ids.includes(entry.id) ? { state: 'deleted', id: entry.id } : entry)),
  );
}

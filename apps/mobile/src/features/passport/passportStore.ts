import type { Station } from '@rail/shared/schemas/stations';
import { myTrainStore, type PinnedLeg } from '@/storage/myTrain';
import { createPersistedList } from '@/storage/persistedList';
import {
  passportEntrySchema,
  recordedRide,
  rideFromTicket,
  type PassportEntry,
  type RecordedRide,
} from './model/entry';

export const passportStore = createPersistedList('passport', passportEntrySchema);

export const usePassportEntries = passportStore.useEntries;

/** Adds a ride for each newly activated ticket, and removes those of refunded ones. */
export function syncTicketRides(
  tickets: readonly Parameters<typeof rideFromTicket>[0][],
  stations: readonly Station[],
): Promise<void> {
  const refunded = new Set(
    tickets.filter(({ status }) => status === 'Refunded').map(({ id }) => id),
  );
  return passportStore.update((all) => {
    const known = new Set(all.map(({ id }) => id));
    const added = tickets
      .filter(({ id }) => !known.has(id))
      .flatMap((ticket) => rideFromTicket(ticket, stations) ?? []);
    return [...all.filter(({ id }) => !refunded.has(id)), ...added];
  });
}

/** Records legs that have left "My train". A leg that is recorded twice is still one ride. */
export async function recordRides(
  legs: readonly (PinnedLeg | RecordedRide)[],
  state: RecordedRide['state'],
): Promise<void> {
  if (legs.length === 0) return;
  await passportStore.update((all) => [
    ...all.filter(({ id }) => legs.every((leg) => leg.id !== id)),
    ...legs.map((leg) => recordedRide.parse({ ...leg, state })),
  ]);
}

/** 0.2.0 kept the ride under way here. It is copied before it is removed, so a crash loses nothing. */
export async function moveToMyTrain({
  state,
  ...ride
}: Extract<PassportEntry, { state: 'riding' }>): Promise<void> {
  const leg: PinnedLeg = {
    ...ride,
    fromSeq: 0,
    boarded: true,
    announced: { disruption: null, track: null, delayMin: 0 },
  };
  await myTrainStore.update((legs) =>
    legs.some(({ id }) => id === ride.id) ? legs : [leg, ...legs],
  );
  await passportStore.update((all) =>
    all.filter((entry) => entry.id !== ride.id || entry.state !== state),
  );
}

export function deleteEntries(ids: readonly string[]): Promise<void> {
  return passportStore.update((all) =>
    all.map((entry) => (ids.includes(entry.id) ? { state: 'deleted', id: entry.id } : entry)),
  );
}

import type { ConnectionCheckReply } from '@rail/shared/schemas/connections';
import { randomUUID } from 'expo-crypto';
import i18next from 'i18next';
import type { StationIndex } from '@/api/stations';
import { recordRides } from '@/features/passport';
import { myTrainStore, type PinnedLeg } from '@/storage/myTrain';
import { clockRestored, serverNow } from '@/storage/serverClock';
import { clearMessages, removeMessages, showMessages } from './announcements';
import { knownProblems, statusChanges } from './model/changes';
import { advanceLeg, currentStop, legStops, type NewLeg } from './model/leg';
import { CONNECTION_TOPIC, problemMessage, statusMessages } from './model/messages';

/**
 * A leg on a train that is already pinned keeps its ride. A boarded leg that is dropped goes to the
 * Passport, where the rider decides whether it counts.
 */
function replaceLegs(
  next: (current: readonly PinnedLeg[]) => (NewLeg & Partial<PinnedLeg>)[],
): Promise<void> {
  return myTrainStore.update(async (current) => {
    const legs = next(current).map((leg) => {
      const same = current.find(({ tripId }) => tripId === leg.tripId);
      return { id: same?.id ?? randomUUID(), boarded: same?.boarded ?? false, ...leg };
    });
    const dropped = current.filter(
      ({ id, boarded }) => boarded && legs.every((leg) => leg.id !== id),
    );
    await recordRides(dropped, 'unconfirmed');
    clearMessages();
    if (dropped.length > 0)
      showMessages([{ topic: 'ride', tone: 'neutral', title: i18next.t('myTrain:news.rideKept') }]);
    return legs;
  });
}

export function pin(legs: NewLeg[]): Promise<void> {
  return replaceLegs(() => legs);
}

export function unpin(): Promise<void> {
  return pin([]);
}

/** "I'm on this train". A pinned connection stays pinned when this is one of its legs. */
export function confirmBoarding(ride: NewLeg): Promise<void> {
  const isSame = ({ tripId, toSeq }: NewLeg): boolean =>
    tripId === ride.tripId && toSeq === ride.toSeq;
  return replaceLegs((current) =>
    (current.some(isSame) ? current : [ride]).map((leg) =>
      isSame(leg) ? { ...leg, ...ride, boarded: true } : leg,
    ),
  );
}

/** Applies one poll of a leg's train: announces what changed, and removes the leg once it is over. */
export async function updateLeg(
  id: string,
  trip: Parameters<typeof advanceLeg>[1],
  railway: StationIndex,
): Promise<void> {
  await clockRestored;
  await myTrainStore.update(async (legs) => {
    const saved = legs.find((leg) => leg.id === id);
    if (!saved) return legs;
    const { leg, state } = advanceLeg(saved, trip, serverNow(), railway);
    if (state !== 'running') {
      if (leg.boarded) await recordRides([leg], state === 'arrived' ? 'completed' : 'unconfirmed');
      removeMessages(
        ({ topic }) => topic.startsWith(id) || (legs.length === 1 && topic === CONNECTION_TOPIC),
      );
      return legs.filter((other) => other !== saved);
    }
    if (typeof trip === 'string') return legs;

    const stops = legStops(leg, trip, railway);
    const changes = statusChanges(leg.announced, trip, stops);
    const delayStationId = currentStop(stops)?.stationId ?? leg.toStationId;
    showMessages(statusMessages(leg, changes, delayStationId, railway));
    const updated = { ...leg, announced: { ...leg.announced, ...changes } };
    return legs.map((other) => (other === saved ? updated : other));
  });
}

/** Announces a change that has become tight or missed. A leg announces its own cancellation. */
export function updateConnection(
  id: string,
  check: ConnectionCheckReply,
  railway: StationIndex,
): Promise<void> {
  return myTrainStore.update((legs) => {
    if (legs[0]?.connectionId !== id) return legs;
    const before = legs[0].announcedProblems ?? [];
    const announcedProblems = knownProblems(before, check);
    const message = problemMessage(check, railway, serverNow());
    if (!message) removeMessages(({ topic }) => topic === CONNECTION_TOPIC);
    else if (announcedProblems.length > before.length) showMessages([message]);
    return legs.map((leg) => ({ ...leg, announcedProblems }));
  });
}

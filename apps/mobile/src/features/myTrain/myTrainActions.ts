import type { TrainConnectionCheckReply } from '@rail/shared/schemas/connections';
import { randomUUID } from 'expo-crypto';
import i18next from 'i18next';
import type { StationIndex } from '@/api/stations';
import { recordRides } from '@/features/passport';
import { myTrainStore, type PinnedLeg } from '@/storage/myTrain';
import { clockRestored, serverNow } from '@/storage/serverClock';
import {
  clearBannerMessages,
  refreshBannerMessages,
  removeBannerMessages,
  showBannerMessages,
} from './announcements';
import {
  announcedChangeProblems,
  currentLegFacts,
  isChangeProblem,
  legStatusChanges,
} from './model/changes';
import { advanceLeg, currentStop, isLegMissed, legStops, type NewLeg } from './model/leg';
import { CONNECTION_TOPIC, problemMessage, RIDE_TOPIC, statusMessages } from './model/messages';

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
    clearBannerMessages();
    if (dropped.length > 0)
      showBannerMessages([
        { topic: RIDE_TOPIC, tone: 'neutral', title: i18next.t('myTrain:news.rideKept') },
      ]);
    return legs;
  });
}

export function pinMyTrain(legs: NewLeg[]): Promise<void> {
  return replaceLegs(() => legs);
}

export function unpinMyTrain(): Promise<void> {
  return pinMyTrain([]);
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
export async function updatePinnedLeg(
  id: string,
  trip: Parameters<typeof advanceLeg>[1],
  stationIndex: StationIndex,
  check?: TrainConnectionCheckReply,
): Promise<void> {
  await clockRestored;
  await myTrainStore.update(async (legs) => {
    const saved = legs.find((leg) => leg.id === id);
    if (!saved) return legs;
    const { leg, state } = advanceLeg(saved, trip, serverNow(), stationIndex);
    if (state !== 'running') {
      if (leg.boarded) await recordRides([leg], state === 'arrived' ? 'completed' : 'unconfirmed');
      removeBannerMessages(
        ({ topic }) => topic.startsWith(id) || (legs.length === 1 && topic === CONNECTION_TOPIC),
      );
      return legs.filter((other) => other !== saved);
    }
    if (typeof trip === 'string') return legs;

    const stops = legStops(leg, trip, stationIndex);
    const missed = isLegMissed(leg, stops, check);
    const facts = missed ? {} : currentLegFacts(trip, stops);
    const changes = missed ? {} : legStatusChanges(leg.announced, trip, stops);
    const delayStationId = currentStop(stops)?.stationId ?? leg.toStationId;
    refreshBannerMessages(
      ({ topic }) => topic.startsWith(id),
      statusMessages(leg, facts, delayStationId, stationIndex),
    );
    showBannerMessages(statusMessages(leg, changes, delayStationId, stationIndex));
    const updated = { ...leg, announced: { ...leg.announced, ...changes } };
    return legs.map((other) => (other === saved ? updated : other));
  });
}

/** Announces a change that has become tight or missed. */
export function updatePinnedConnection(
  id: string,
  check: TrainConnectionCheckReply,
  stationIndex: StationIndex,
): Promise<void> {
  return myTrainStore.update((legs) => {
    if (legs[0]?.connectionId !== id) return legs;
    const before = legs[0].announcedProblems ?? [];
    const announcedProblems = announcedChangeProblems(before, check);
    const message = problemMessage(check, stationIndex, serverNow());
    const messages = message && check.problem && isChangeProblem(check.problem) ? [message] : [];
    refreshBannerMessages(({ topic }) => topic === CONNECTION_TOPIC, messages);
    if (announcedProblems.length > before.length) showBannerMessages(messages);
    return legs.map((leg) => ({ ...leg, announcedProblems }));
  });
}

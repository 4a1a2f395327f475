import { openConnection, openTrip } from '@/lib/navigation';
import type { PinnedLeg } from '@/storage/myTrain';

/** Opens the connection while a change lies ahead, and otherwise the train. */
export function openMyTrain([leg, onward]: readonly PinnedLeg[]): void {
  if (onward?.connectionId) openConnection(onward.connectionId);
  else if (leg)
    openTrip(
      { tripId: leg.tripId, stationId: leg.fromStationId, seq: leg.fromSeq },
      leg.toStationId,
    );
}

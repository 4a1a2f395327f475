import { useScreenInView } from '@/lib/screenInView';
import { useLayoutEffect } from 'react';
import { useIsForeground } from '@/lib/useIsForeground';
import { serverNow } from '@/storage/serverClock';
import { swapFromTo, useMyStations } from '@/storage/useMyStations';
import { shouldReverse } from '../model/stationPairs';
import { recordStationPairView, useStationPairViews } from '../store/stationPairViews';

/** Records the direction on screen, and opens on the usual one when the rider comes back. */
export function useUsualDirection(): void {
  const { fromId, toId } = useMyStations();
  const loaded = useStationPairViews((state) => state.loaded);
  const [focused, foreground] = [useScreenInView(), useIsForeground()];
  const watching = loaded && focused && foreground;
  useLayoutEffect(() => {
    if (!watching || !fromId || !toId) return;
    const trip = { fromId, toId };
    if (shouldReverse(trip, useStationPairViews.getState().views, serverNow())) return swapFromTo();
    recordStationPairView(trip);
    return () => recordStationPairView(trip);
  }, [watching, fromId, toId]);
}

import { useScreenInView } from '@/lib/screenInView';
import { useLayoutEffect } from 'react';
import { useIsForeground } from '@/lib/useIsForeground';
import { serverNow } from '@/storage/serverClock';
import { swapFromTo, useMyStations } from '@/storage/useMyStations';
import { shouldReverse } from '../model/trips';
import { recordViewedTrip, useViewedTrips } from '../store/tripViews';

/** Records the direction on screen, and opens on the usual one when the rider comes back. */
export function useUsualDirection(): void {
  const { fromId, toId } = useMyStations();
  const loaded = useViewedTrips((state) => state.loaded);
  const [focused, foreground] = [useScreenInView(), useIsForeground()];
  const watching = loaded && focused && foreground;
  useLayoutEffect(() => {
    if (!watching || !fromId || !toId) return;
    const trip = { fromId, toId };
    if (shouldReverse(trip, useViewedTrips.getState().views, serverNow())) return swapFromTo();
    recordViewedTrip(trip);
    return () => recordViewedTrip(trip);
  }, [watching, fromId, toId]);
}

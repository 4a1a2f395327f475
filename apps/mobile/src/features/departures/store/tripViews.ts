import { z } from 'zod';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { zustandStorage } from '@/storage/persistence';
import { serverNow } from '@/storage/serverClock';
import { viewedTripSchema, withViewedTrip, type StationPair } from '../model/trips';

const storedViews = z.object({ views: z.array(viewedTripSchema) });

/** Which trips the rider looked at, and when. It never leaves the phone. */
export const useViewedTrips = create<z.infer<typeof storedViews> & { loaded: boolean }>()(
  persist(() => ({ ...storedViews.parse({ views: [] }), loaded: false as boolean }), {
    name: 'trip-views',
    version: 1,
    storage: zustandStorage(),
    partialize: ({ views }) => ({ views }),
    merge: (stored, empty) => ({ ...empty, ...storedViews.safeParse(stored).data }),
    onRehydrateStorage: () => (): void => void useViewedTrips.setState({ loaded: true }),
  }),
);

export function recordViewedTrip(trip: StationPair): void {
  useViewedTrips.setState(({ views }) => ({
    views: withViewedTrip(views, { ...trip, atMs: serverNow() }),
  }));
}

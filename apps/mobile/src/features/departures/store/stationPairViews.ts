import { z } from 'zod';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { zustandStorage } from '@/storage/persistence';
import { serverNow } from '@/storage/serverClock';
import {
  stationPairViewSchema,
  withStationPairView,
  type StationPair,
} from '../model/stationPairs';

const storedViews = z.object({ views: z.array(stationPairViewSchema) });

/** Which trips the rider looked at, and when. It never leaves the phone. */
export const useStationPairViews = create<z.infer<typeof storedViews> & { loaded: boolean }>()(
  persist(() => ({ ...storedViews.parse({ views: [] }), loaded: false as boolean }), {
    name: 'trip-views',
    version: 1,
    storage: zustandStorage(),
    partialize: ({ views }) => ({ views }),
    merge: (stored, empty) => ({ ...empty, ...storedViews.safeParse(stored).data }),
    onRehydrateStorage: () => (): void => void useStationPairViews.setState({ loaded: true }),
  }),
);

export function recordStationPairView(trip: StationPair): void {
  useStationPairViews.setState(({ views }) => ({
    views: withStationPairView(views, { ...trip, atMs: serverNow() }),
  }));
}

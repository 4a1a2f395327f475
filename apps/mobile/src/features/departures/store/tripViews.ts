import { z } from 'zod';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { zustandStorage } from '@/storage/persistence';
import { serverNow } from '@/storage/serverClock';
import { tripView, withView, type StationPair } from '../model/trips';

const storedViews = z.object({ views: z.array(tripView) });

/** Which trips the rider looked at, and when. It never leaves the phone. */
export const useTripViews = create<z.infer<typeof storedViews> & { loaded: boolean }>()(
  persist(() => ({ ...storedViews.parse({ views: [] }), loaded: false as boolean }), {
    name: 'trip-views',
    version: 1,
    storage: zustandStorage(),
    partialize: ({ views }) => ({ views }),
    merge: (stored, empty) => ({ ...empty, ...storedViews.safeParse(stored).data }),
    onRehydrateStorage: () => (): void => void useTripViews.setState({ loaded: true }),
  }),
);

export function recordView(trip: StationPair): void {
  useTripViews.setState(({ views }) => ({
    views: withView(views, { ...trip, atMs: serverNow() }),
  }));
}

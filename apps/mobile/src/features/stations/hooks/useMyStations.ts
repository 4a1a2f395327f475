import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { serverNow } from '@/services/serverClock';
import { myStations, withEnd, withStar, type End, type MyStations } from '../model/myStations';

/** The rider's From, To and favorites. `loaded` turns true once the disk has been read. */
export const useMyStations = create<MyStations & { loaded: boolean }>()(
  persist(() => ({ ...myStations.parse({}), loaded: false as boolean }), {
    name: 'my-stations',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    partialize: ({ loaded, ...mine }) => mine,
    merge: (stored, blank) => ({ ...blank, ...myStations.safeParse(stored).data, loaded: true }),
    onRehydrateStorage: () => (_, failure) => {
      if (failure) useMyStations.setState({ loaded: true });
    },
  }),
);

export function chooseStation(end: End, stationId: string | undefined): void {
  useMyStations.setState((mine) => withEnd(mine, end, stationId));
}

export function swapEnds(): void {
  useMyStations.setState(({ fromId, toId }) => ({ fromId: toId, toId: fromId }));
}

export function toggleFavorite(stationId: string): void {
  const now = new Date(serverNow()).toISOString();
  useMyStations.setState(({ favorites }) => ({ favorites: withStar(favorites, stationId, now) }));
}

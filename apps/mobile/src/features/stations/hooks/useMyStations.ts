import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { serverNow } from '@/services/serverClock';
import { myStations, withEnd, withStar, type End, type MyStations } from '../model/myStations';

const ENTRY = 'my-stations';

interface Held extends MyStations {
  /** The first try at reading the disk is over. */
  loaded: boolean;
  /** Either way a change still shows, so that a full disk never costs the rider a board. */
  trouble: 'unread' | 'unsaved' | null;
}

/** The rider's From, To and favorites. */
export const useMyStations = create<Held>(() => ({ favorites: [], loaded: false, trouble: null }));

/** Text that is not JSON has nothing in it to lose. */
function parsed(text: string | null): MyStations {
  try {
    return myStations.parse(JSON.parse(text ?? '').state);
  } catch {
    return { favorites: [] };
  }
}

async function read(): Promise<void> {
  const outcome = await AsyncStorage.getItem(ENTRY).then(
    (text) => ({ ...parsed(text), trouble: null }),
    () => ({ trouble: 'unread' as const }),
  );
  useMyStations.setState({ ...outcome, loaded: true });
}

async function save(): Promise<void> {
  const { loaded, trouble, ...state } = useMyStations.getState();
  // What could not be read may be whole, and must not be written over.
  if (!loaded || trouble === 'unread') return;
  const saved = await AsyncStorage.setItem(ENTRY, JSON.stringify({ state, version: 1 })).then(
    () => true,
    () => false,
  );
  useMyStations.setState({ trouble: saved ? null : 'unsaved' });
}

void read();

/** Tries the read or the write that failed once more. */
export function retryMyStations(): Promise<void> {
  return useMyStations.getState().trouble === 'unread' ? read() : save();
}

function change(edit: (mine: MyStations) => Partial<MyStations>): void {
  useMyStations.setState(edit);
  void save();
}

export function chooseStation(end: End, stationId: string | undefined): void {
  change((mine) => withEnd(mine, end, stationId));
}

export function swapEnds(): void {
  change(({ fromId, toId }) => ({ fromId: toId, toId: fromId }));
}

export function toggleFavorite(stationId: string): void {
  const now = new Date(serverNow()).toISOString();
  change(({ favorites }) => ({ favorites: withStar(favorites, stationId, now) }));
}

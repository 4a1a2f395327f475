import { create } from 'zustand';
import { serverNow } from './serverClock';
import {
  myStationsSchema,
  withCurrentStationIds,
  withChosenStation,
  withFavoriteToggled,
  type TripEnd,
  type MyStations,
} from './myStations';
import { persistence } from './persistence';

const STORAGE_KEY = 'my-stations';

interface MyStationsState extends MyStations {
  /** The first try at reading the disk is over. */
  loaded: boolean;
  /** Either way a change still shows, so that a full disk never costs the rider a board. */
  storageError: 'unread' | 'unsaved' | null;
}

/** The rider's From, To and favorites. */
export const useMyStations = create<MyStationsState>(() => ({
  favorites: [],
  loaded: false,
  storageError: null,
}));

/** Text that is not JSON has nothing in it to lose. */
function parseStored(text: string | null): MyStations {
  try {
    return myStationsSchema.parse(JSON.parse(text ?? '').state);
  } catch {
    return { favorites: [] };
  }
}

async function load(): Promise<void> {
  const outcome = await persistence.getItem(STORAGE_KEY).then(
    (text) => ({ ...parseStored(text), storageError: null }),
    () => ({ storageError: 'unread' as const }),
  );
  useMyStations.setState({ ...outcome, loaded: true });
}

async function save(): Promise<void> {
  const { loaded, storageError, ...state } = useMyStations.getState();
  // What could not be read may be whole, and must not be written over.
  if (!loaded || storageError === 'unread') return;
  const saved = await persistence.setItem(STORAGE_KEY, JSON.stringify({ state, version: 1 })).then(
    () => true,
    () => false,
  );
  useMyStations.setState({ storageError: saved ? null : 'unsaved' });
}

void load();

/** Tries the read or the write that failed once more. */
export function retryMyStations(): Promise<void> {
  return useMyStations.getState().storageError === 'unread' ? load() : save();
}

function update(edit: (current: MyStations) => Partial<MyStations>): void {
  useMyStations.setState(edit);
  void save();
}

/** Follows a timetable that has regrouped its stations. It writes only when an id has changed. */
export function updateStationIds(currentId: (id: string) => string): void {
  const { fromId, toId, favorites } = useMyStations.getState();
  const ids = [fromId, toId, ...favorites.map(({ stationId }) => stationId)];
  if (ids.some((id) => id && currentId(id) !== id))
    update((old) => withCurrentStationIds(old, currentId));
}

export function chooseStation(end: TripEnd, stationId: string | undefined): void {
  update((current) => withChosenStation(current, end, stationId));
}

export function chooseStationPair(fromId: string, toId: string): void {
  update(() => ({ fromId, toId }));
}

export function swapFromTo(): void {
  update(({ fromId, toId }) => ({ fromId: toId, toId: fromId }));
}

export function toggleFavorite(stationId: string): void {
  const now = new Date(serverNow()).toISOString();
  update(({ favorites }) => ({ favorites: withFavoriteToggled(favorites, stationId, now) }));
}

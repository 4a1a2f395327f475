import { useCallback, useEffect, useState } from 'react';
import type { MyStations } from '@/storage/myStations';
import { toggleFavorite, useMyStations } from '@/storage/useMyStations';

/** Longer than the gap in a double tap. */
const REORDER_DELAY_MS = 700;

type Favorites = MyStations['favorites'];

/**
 * The favorites that the picker lists first. After a tap on a star the rows stay where they are for
 * a moment, or until the search changes, so that a second tap cannot land on another station.
 */
export function useListedFavorites(search: string): {
  listed: Favorites;
  toggleFavorite: (stationId: string) => void;
} {
  const favorites = useMyStations((state) => state.favorites);
  const [frozen, setFrozen] = useState<{ favorites: Favorites; search: string }>();
  useEffect(() => {
    if (!frozen) return undefined;
    const timer = setTimeout(() => setFrozen(undefined), REORDER_DELAY_MS);
    return () => clearTimeout(timer);
  }, [frozen]);

  const toggle = useCallback(
    (stationId: string) => {
      const before = { favorites: useMyStations.getState().favorites, search };
      setFrozen((last) => (last?.search === search ? { ...last } : before));
      toggleFavorite(stationId);
    },
    [search],
  );
  return {
    listed: frozen?.search === search ? frozen.favorites : favorites,
    toggleFavorite: toggle,
  };
}

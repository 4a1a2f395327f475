import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { useInFront } from '@/services/inFront';
import { locator, type Place } from '@/services/location';
import { mayLocate } from '../askOnce';

/** Where the rider is, for as long as this map is in view. This state is its only copy. */
export function useRiderPlace(): Place | null {
  const [place, setPlace] = useState<Place | null>(null);
  const inView = [useIsFocused(), useInFront()].every(Boolean);

  useEffect(() => {
    if (!inView) return;
    let open = true;
    const watching = mayLocate()
      .then((allowed) => (allowed && open ? locator.watch((at) => open && setPlace(at)) : null))
      // With location turned off for the whole phone, the map works without the dot.
      .catch(() => null);
    return () => {
      open = false;
      setPlace(null);
      void watching.then((stop) => stop?.());
    };
  }, [inView]);

  return place;
}

import { useScreenInView } from '@/lib/screenInView';
import { useEffect, useState } from 'react';
import { useIsForeground } from '@/lib/useIsForeground';
import { deviceLocation, type Coordinates } from '@/platform/location';
import { ensureLocationPermission } from '../ensureLocationPermission';

/** Where the rider is, for as long as this map is in view. This state is its only copy. */
export function useRiderPosition(): Coordinates | null {
  const [position, setPosition] = useState<Coordinates | null>(null);
  const inView = [useScreenInView(), useIsForeground()].every(Boolean);

  useEffect(() => {
    if (!inView) return;
    let open = true;
    const subscription = ensureLocationPermission()
      .then((allowed) =>
        allowed && open ? deviceLocation.watch((at) => open && setPosition(at)) : null,
      )
      // With location turned off for the whole phone, the map works without the dot.
      .catch(() => null);
    return () => {
      open = false;
      setPosition(null);
      void subscription.then((stop) => stop?.());
    };
  }, [inView]);

  return position;
}

import { useEffect } from 'react';
import { Platform } from 'react-native';
import { useUnlocked } from '@/features/paywall';
import { platformMap } from './components/RailMap';
import { lazyModule } from './lazyModule';

export const tripMapLayout = lazyModule(
  'TripMapLayout',
  () => import('./components/TripMapLayout'),
);

/** Has a subscriber's browser fetch the maps' code early, so that they open quickly and offline. */
export function MapPreloader(): null {
  const unlocked = useUnlocked('journeyMap');
  useEffect(() => {
    if (!unlocked || Platform.OS !== 'web') return;
    platformMap.preload();
    tripMapLayout.preload();
  }, [unlocked]);
  return null;
}

import { useEffect } from 'react';
import { Platform } from 'react-native';
import { useIsFeatureUnlocked } from '@/features/paywall';
import { lazyPlatformMap } from './components/RailMap';
import { lazyModule } from './lazyModule';

export const lazyTripMapLayout = lazyModule(
  'TripMapLayout',
  () => import('./components/TripMapLayout'),
);

/** Has a subscriber's browser fetch the maps' code early, so that they open quickly and offline. */
export function MapPreloader(): null {
  const unlocked = useIsFeatureUnlocked('journeyMap');
  useEffect(() => {
    if (!unlocked || Platform.OS !== 'web') return;
    lazyPlatformMap.preload();
    lazyTripMapLayout.preload();
  }, [unlocked]);
  return null;
}

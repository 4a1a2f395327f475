import { router } from 'expo-router';
import { create } from 'zustand';
import { entitlements, type Entitlement } from '@/platform/entitlements';
import { LOCKED_FEATURE_ICONS, type LockedFeature } from '../model/lockedFeatures';

/** What the store last said. Null until it has been asked. */
export const useEntitlement = create<Entitlement | null>(() => null);

/** If the store cannot be reached, its last answer still applies. */
export function checkEntitlement(): Promise<void> {
  return entitlements.current().then(useEntitlement.setState, () => {});
}

function unlocks(entitlement: Entitlement | null, feature: LockedFeature): boolean {
  return entitlement?.pro === true && feature in LOCKED_FEATURE_ICONS;
}

export function isFeatureUnlocked(feature: LockedFeature): boolean {
  return unlocks(useEntitlement.getState(), feature);
}

export function useIsFeatureUnlocked(feature: LockedFeature): boolean {
  return useEntitlement((entitlement) => unlocks(entitlement, feature));
}

/** For a locked action. The paywall goes back by itself once the rider subscribes. */
export function openPaywall(feature: LockedFeature): void {
  router.push({ pathname: '/paywall', params: { feature } });
}

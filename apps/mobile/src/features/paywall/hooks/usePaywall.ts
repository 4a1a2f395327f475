import { useMutation, useQuery } from '@tanstack/react-query';
import { entitlements, type SubscriptionOffer } from '@/platform/entitlements';
import { useEntitlement } from './useIsFeatureUnlocked';

export interface PaywallModel {
  /** Undefined while the store is being asked, and null when it gave none. */
  offer: SubscriptionOffer | null | undefined;
  busy: 'subscribe' | 'restore' | undefined;
  problem: 'storeFailed' | 'nothingToRestore' | undefined;
  subscribe: () => void;
  restore: () => void;
  reloadOffer: () => void;
}

export function usePaywall(onUnlocked?: () => void): PaywallModel {
  const offers = useQuery({ queryKey: ['offers'], queryFn: () => entitlements.getOffers() });
  const offer = offers.isPending ? undefined : (offers.data?.[0] ?? null);
  const store = useMutation({
    mutationFn: (action: 'subscribe' | 'restore') =>
      action === 'subscribe' && offer ? entitlements.purchase(offer.id) : entitlements.restore(),
    onSuccess: (entitlement) => useEntitlement.setState(entitlement),
  });
  // Given here, the callback is dropped if the rider has left the paywall meanwhile.
  const runStoreAction = (action: 'subscribe' | 'restore'): void =>
    store.mutate(action, { onSuccess: ({ pro }) => pro && onUnlocked?.() });
  const foundNothing = store.variables === 'restore' && store.data?.pro === false;
  return {
    offer,
    busy: store.isPending ? store.variables : undefined,
    problem: store.isError ? 'storeFailed' : foundNothing ? 'nothingToRestore' : undefined,
    subscribe: () => runStoreAction('subscribe'),
    restore: () => runStoreAction('restore'),
    reloadOffer: () => void offers.refetch(),
  };
}

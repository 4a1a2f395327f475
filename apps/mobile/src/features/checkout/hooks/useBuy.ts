import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isUnlocked, openPaywall } from '@/features/paywall/hooks/useUnlocked';
import { failureText } from '@/services/failure';
import type { Bounds } from '../model/bounds';
import {
  finalizeOrder,
  InsecureCheckout,
  isOver,
  openCheckout,
  useOrders,
  usePendingOrderId,
  type OrderOutcome,
} from '../orders';
import { useOrderUpkeep } from './useOrderUpkeep';

type BuyStep = { kind: 'start' } | { kind: 'checkout'; bounds: Bounds } | OrderOutcome;

export interface BuyModel {
  step: BuyStep;
  opening: boolean;
  failure: string | undefined;
  open: () => void;
  /** Leaves the checkout page, if it is showing, and asks what became of the order. */
  finalize: () => void;
}

export function useBuy(): BuyModel {
  const { t } = useTranslation('checkout');
  useOrderUpkeep();
  const {
    mutate,
    reset,
    data: checkout,
    isPending,
    error,
  } = useMutation({ mutationFn: openCheckout });
  const pendingId = usePendingOrderId();
  // An order that ends while this screen is open stays on it, to show how it ended.
  const [orderId, setOrderId] = useState(pendingId);
  if (pendingId && pendingId !== orderId && !isPending) setOrderId(pendingId);
  const outcome = useOrders((orders) =>
    orders.outcome?.orderId === orderId ? orders.outcome : undefined,
  );

  // However the page is left, Back included, the rider may have paid on it.
  useEffect(() => checkout && ((): void => void finalizeOrder(checkout.orderId)), [checkout]);

  const showingPage = checkout && !(checkout.orderId === orderId && isOver(outcome));
  const unasked: BuyStep = { kind: pendingId && !isPending ? 'finalizing' : 'start' };
  return {
    step: showingPage ? { kind: 'checkout', bounds: checkout.bounds } : (outcome ?? unasked),
    opening: isPending,
    failure: error
      ? error instanceof InsecureCheckout
        ? t('insecure')
        : failureText(error)
      : undefined,
    open: () => (isUnlocked('buy') ? mutate() : openPaywall('buy')),
    finalize: () => {
      if (checkout) reset();
      else if (orderId) void finalizeOrder(orderId);
    },
  };
}

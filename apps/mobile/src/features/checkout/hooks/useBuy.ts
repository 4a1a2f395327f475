import type { CheckoutPrefill } from '@rail/shared/schemas/checkout';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isFeatureUnlocked, openPaywall } from '@/features/paywall';
import { errorText } from '@/api/errors';
import type { CheckoutAllowlist } from '../model/allowlist';
import {
  cancelOrder,
  finalizeOrder,
  forgetUnpaidOutcome,
  InsecureCheckoutError,
  isFinalOutcome,
  openCheckout,
  useOrderOutcome,
  type OrderOutcome,
} from '../orders';
import { usePendingOrderId } from '../storedOrders';
import { useFinalizePendingOrder } from './useFinalizePendingOrder';

type BuyStep =
  { kind: 'start' } | { kind: 'checkout'; allowlist: CheckoutAllowlist } | OrderOutcome;

export interface BuyModel {
  step: BuyStep;
  opening: boolean;
  failure: string | undefined;
  open: () => void;
  /** Leaves the checkout page, if it is showing, and asks what became of the order. */
  finalize: () => void;
  cancel: () => void;
}

export function useBuy(prefill: CheckoutPrefill): BuyModel {
  const { t } = useTranslation('checkout');
  useFinalizePendingOrder();
  const {
    mutate,
    reset,
    data: checkout,
    isPending,
    error: openError,
  } = useMutation({ mutationFn: openCheckout });
  const cancel = useMutation({ mutationFn: cancelOrder, onSuccess: () => reset() });
  const error = cancel.error ?? openError;
  const pendingId = usePendingOrderId();
  // An order that ends while this screen is open stays on it, to show how it ended.
  const [orderId, setOrderId] = useState(pendingId);
  if (pendingId && pendingId !== orderId && !isPending) setOrderId(pendingId);
  const outcome = useOrderOutcome((last) =>
    last.outcome?.orderId === orderId ? last.outcome : undefined,
  );

  // However the page is left, Back included, the rider may have paid on it.
  useEffect(() => checkout && ((): void => void finalizeOrder(checkout.orderId)), [checkout]);

  const showingPage = checkout && !(checkout.orderId === orderId && isFinalOutcome(outcome));
  const initialStep: BuyStep = { kind: pendingId && !isPending ? 'finalizing' : 'start' };
  return {
    step: showingPage
      ? { kind: 'checkout', allowlist: checkout.allowlist }
      : (outcome ?? initialStep),
    opening: isPending,
    failure: error
      ? error instanceof InsecureCheckoutError
        ? t('insecure')
        : errorText(error)
      : undefined,
    open: () => (isFeatureUnlocked('buy') ? mutate(prefill) : openPaywall('buy')),
    cancel: () => orderId && cancel.mutate(orderId),
    finalize: () => {
      forgetUnpaidOutcome();
      if (checkout) reset();
      else if (orderId) void finalizeOrder(orderId);
    },
  };
}

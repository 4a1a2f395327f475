import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useSignedIn } from '@/storage/session';
import { finalizeOrder, loadOrders, pendingOrderId, useOrders } from '../orders';

const RETRY_MS = 30_000;

/** Finalizes a pending order now and on each return to the app, subscribed or not. */
export function useFinalizePendingOrder(): UseQueryResult<null> {
  const signedIn = useSignedIn();
  const unknown = useOrders(({ outcome }) => outcome?.kind === 'unknown');
  return useQuery({
    queryKey: ['pending-order', signedIn],
    queryFn: async () => {
      await loadOrders();
      const orderId = pendingOrderId();
      if (orderId && signedIn) await finalizeOrder(orderId);
      return null;
    },
    refetchInterval: unknown && RETRY_MS,
  });
}

import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useAccountId } from '@/storage/session';
import { finalizeOrders, useOrderOutcome } from '../orders';
import { storedOrders } from '../storedOrders';

const RETRY_MS = 30_000;

/** How long after Cancel a payment is likely to be still under way. */
const LATE_PAYMENT_MS = 30 * 60_000;

/** Finalizes the account's orders now and on each return to the app, subscribed or not. */
export function useFinalizePendingOrder(): UseQueryResult<null> {
  const accountId = useAccountId();
  const orders = storedOrders.useEntries().filter((order) => order.accountId === accountId);
  const unknownId = useOrderOutcome(
    ({ outcome }) => outcome?.kind === 'unknown' && outcome.orderId,
  );
  return useQuery({
    queryKey: ['pending-order', accountId],
    queryFn: () => finalizeOrders(accountId!).then(() => null),
    enabled: accountId !== null,
    refetchInterval: () =>
      orders.some(
        ({ orderId, cancelledAt = 0 }) =>
          orderId === unknownId || Date.now() - cancelledAt < LATE_PAYMENT_MS,
      ) && RETRY_MS,
  });
}

import { z } from 'zod';
import { createPersistedList } from '@/storage/persistedList';
import { useAccountId } from '@/storage/session';

const storedOrder = z.object({
  orderId: z.string(),
  /** Null for an order that release 0.2.0 stored. It is shown to nobody. */
  accountId: z.string().nullable().default(null),
  /** When the rider cancelled it, by the phone's clock. A payment may have been under way. */
  cancelledAt: z.number().optional(),
  /** The accounts for which an order with no owner is closed. Another may still have paid it. */
  closedFor: z.array(z.string()).optional(),
});
export type Order = z.infer<typeof storedOrder>;

/** Orders that may have been paid, and whose tickets are not on the phone. */
export const storedOrders = createPersistedList('pending-orders', storedOrder);

/** Rejects while the disk cannot be read. */
export async function loadOrders(): Promise<readonly Order[]> {
  let loaded: readonly Order[] = [];
  await storedOrders.update((orders) => (loaded = orders));
  return loaded;
}

export function removeOrder(orderId: string): Promise<void> {
  return storedOrders.update((orders) => orders.filter((order) => order.orderId !== orderId));
}

export function updateOrder(orderId: string, fields: Partial<Order>): Promise<void> {
  return storedOrders.update((orders) =>
    orders.map((order) => (order.orderId === orderId ? { ...order, ...fields } : order)),
  );
}

/** The one order that an account is shown, and that Buy reopens in place of a new one. */
export function pendingOrderOf(
  orders: readonly Order[],
  accountId: string | null,
): Order | undefined {
  return orders.find(
    (order) => accountId !== null && order.accountId === accountId && !order.cancelledAt,
  );
}

export function usePendingOrderId(): string | undefined {
  return pendingOrderOf(storedOrders.useEntries(), useAccountId())?.orderId;
}

import { checkoutReply, type CheckoutPrefill } from '@rail/shared/schemas/checkout';
import { ticketsReply } from '@rail/shared/schemas/tickets';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { requireAccountId } from '@/api/account';
import { request, OFFICE_REQUEST_OPTIONS } from '@/api/client';
import { serverErrorCodeOf } from '@/api/errors';
import { ticketStore } from '@/features/tickets';
import { SERVER_URL } from '@/platform/serverAddress';
import { checkoutAllowlistOf, type CheckoutAllowlist } from './model/allowlist';
import {
  loadOrders,
  pendingOrderOf,
  removeOrder,
  storedOrders,
  updateOrder,
  type Order,
} from './storedOrders';

export type OrderOutcome =
  | { kind: 'finalizing' | 'unpaid' | 'closed' | 'cancelled' }
  | { kind: 'unknown'; error: unknown }
  | { kind: 'paid'; count: number };

/** What is known of the pending order that was last asked about. */
export const useOrderOutcome = create<{ outcome?: OrderOutcome & { orderId: string } }>(() => ({}));

export class InsecureCheckoutError extends Error {}

export interface Checkout {
  orderId: string;
  allowlist: CheckoutAllowlist;
}

/** Opens the account's pending order again, or saves a new one and opens that. */
export async function openCheckout(prefill: CheckoutPrefill): Promise<Checkout> {
  const accountId = await requireAccountId();
  const newId = randomUUID();
  let orderId = newId;
  await storedOrders.update((orders) => {
    orderId = pendingOrderOf(orders, accountId)?.orderId ?? newId;
    return orderId === newId ? [...orders, { orderId, accountId }] : orders;
  });
  try {
    const data = { ...prefill, orderId };
    const config = {
      ...OFFICE_REQUEST_OPTIONS,
      accountId,
      method: 'POST',
      url: '/v1/checkout',
      data,
    };
    const allowlist = checkoutAllowlistOf(await request(checkoutReply, config), SERVER_URL);
    if (!allowlist) throw new InsecureCheckoutError();
    return { orderId, allowlist };
  } catch (error) {
    // Its page was never shown, so it cannot have been paid.
    if (orderId === newId) await removeOrder(orderId);
    throw error;
  }
}

async function fetchOrderOutcome(orderId: string, accountId: string): Promise<OrderOutcome> {
  try {
    const url = '/v1/checkout/finalize';
    const config = { ...OFFICE_REQUEST_OPTIONS, accountId, method: 'POST', url, data: { orderId } };
    const { tickets } = await request(ticketsReply, config);
    await ticketStore.receive(tickets, accountId);
    return { kind: 'paid', count: tickets.length };
  } catch (error) {
    const code = serverErrorCodeOf(error);
    if (code === 'order_closed') return { kind: 'closed' };
    return code === 'order_unpaid' ? { kind: 'unpaid' } : { kind: 'unknown', error };
  }
}

export function isFinalOutcome(outcome: OrderOutcome | undefined): boolean {
  return outcome?.kind === 'paid' || outcome?.kind === 'closed';
}

/** The rider has been on the checkout page, so an earlier "unpaid" may no longer hold. */
export function forgetUnpaidOutcome(): void {
  if (useOrderOutcome.getState().outcome?.kind === 'unpaid')
    useOrderOutcome.setState({ outcome: undefined });
}

/** Asks what became of a pending order. It stays until its tickets are on disk or it is closed. */
export async function finalizeOrder(orderId: string): Promise<void> {
  const order = (await loadOrders()).find((stored) => stored.orderId === orderId);
  if (!order?.accountId || order.cancelledAt) return;
  const finalizing = { kind: 'finalizing', orderId } as const;
  useOrderOutcome.setState({ outcome: finalizing });
  const outcome = await fetchOrderOutcome(orderId, order.accountId);
  // An "unpaid" that a later request has overtaken is out of date.
  if (isFinalOutcome(outcome) || useOrderOutcome.getState().outcome === finalizing)
    useOrderOutcome.setState({ outcome: { ...outcome, orderId } });
  // Left on disk, the order is only finalized once more.
  if (isFinalOutcome(outcome)) await removeOrder(orderId).catch(() => {});
}

/** Hides the order and frees Buy. It is still finalized, since a payment may be under way. */
export async function cancelOrder(orderId: string): Promise<void> {
  await updateOrder(orderId, { cancelledAt: Date.now() });
  useOrderOutcome.setState({ outcome: { kind: 'cancelled', orderId } });
}

/** The server ties an order id to the asking account, so asking about another's gives "unpaid". */
async function finalizeHiddenOrder(order: Order, accountId: string): Promise<void> {
  const { orderId, closedFor = [] } = order;
  if (closedFor.includes(accountId)) return;
  const outcome = await fetchOrderOutcome(orderId, accountId);
  if (outcome.kind === 'closed' && order.accountId === null)
    await updateOrder(orderId, { closedFor: [...closedFor, accountId] });
  else if (isFinalOutcome(outcome)) await removeOrder(orderId);
}

/** Finalizes every order that is or may be the account's: pending, cancelled, or with no owner. */
export async function finalizeOrders(accountId: string): Promise<void> {
  const orders = await loadOrders();
  const pending = pendingOrderOf(orders, accountId);
  if (pending) await finalizeOrder(pending.orderId);
  for (const order of orders)
    if (order !== pending && (order.accountId ?? accountId) === accountId)
      await finalizeHiddenOrder(order, accountId);
}

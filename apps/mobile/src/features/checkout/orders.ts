import { checkoutReply, orderRequest } from '@rail/shared/schemas/checkout';
import { ticketsReply } from '@rail/shared/schemas/tickets';
import { randomUUID } from 'expo-crypto';
import { z } from 'zod';
import { create } from 'zustand';
import { ticketStore } from '@/features/tickets';
import { requireAccountId } from '@/api/account';
import { request, OFFICE_REQUEST } from '@/api/client';
import { rejectionCode } from '@/api/errors';
import { SERVER_URL } from '@/platform/serverAddress';
import { useSession } from '@/storage/session';
import { checkoutAllowlistOf, type CheckoutAllowlist } from './model/allowlist';
import { persistence } from '@/storage/persistence';

const STORAGE_KEY = 'pending-orders';

/** Only the account that began an order can finalize it. */
const storedOrders = z.array(orderRequest.extend({ account: z.string().nullable() }));
type Order = z.infer<typeof storedOrders>[number];

export type OrderOutcome =
  | { kind: 'finalizing' | 'unpaid' | 'closed' }
  | { kind: 'unknown'; error: unknown }
  | { kind: 'paid'; count: number };

interface OrdersState {
  /** Orders that may have been paid, and whose tickets are not on the phone. */
  pending: Order[];
  /** What is known of the order last asked about. */
  outcome?: OrderOutcome & { orderId: string };
}

export const useOrders = create<OrdersState>(() => ({ pending: [] }));

function orderIdForAccount(pending: Order[], account: string | null): string | undefined {
  return pending.find((order) => account === null || order.account === account)?.orderId;
}

export function pendingOrderId(): string | undefined {
  return orderIdForAccount(useOrders.getState().pending, useSession.getState().account);
}

export function usePendingOrderId(): string | undefined {
  const account = useSession((session) => session.account);
  return useOrders(({ pending }) => orderIdForAccount(pending, account));
}

/** Rejects while the disk cannot be read, so that no second order can start unawares. */
export async function loadOrders(): Promise<Order[]> {
  const pending = storedOrders.parse(JSON.parse((await persistence.getItem(STORAGE_KEY)) ?? '[]'));
  useOrders.setState({ pending });
  return pending;
}

async function saveOrders(pending: Order[]): Promise<void> {
  await persistence.setItem(STORAGE_KEY, JSON.stringify(pending));
  useOrders.setState({ pending });
}

async function removeOrder(orderId: string): Promise<void> {
  await saveOrders((await loadOrders()).filter((order) => order.orderId !== orderId));
}

export class InsecureCheckoutError extends Error {}

export interface Checkout {
  orderId: string;
  allowlist: CheckoutAllowlist;
}

/** Opens the pending order again, or saves a new one and opens that. */
export async function openCheckout(): Promise<Checkout> {
  const { account } = useSession.getState();
  const pending = await loadOrders();
  const resumed = orderIdForAccount(pending, account);
  const orderId = resumed ?? randomUUID();
  if (!resumed) await saveOrders([...pending, { orderId, account }]);
  try {
    const config = { ...OFFICE_REQUEST, method: 'POST', url: '/v1/checkout', data: { orderId } };
    const allowlist = checkoutAllowlistOf(await request(checkoutReply, config), SERVER_URL);
    if (!allowlist) throw new InsecureCheckoutError();
    return { orderId, allowlist };
  } catch (error) {
    // Its page was never shown, so it cannot have been paid.
    if (!resumed) await removeOrder(orderId);
    throw error;
  }
}

async function fetchOrderOutcome(orderId: string): Promise<OrderOutcome> {
  try {
    const accountId = await requireAccountId();
    const url = '/v1/checkout/finalize';
    const config = { ...OFFICE_REQUEST, method: 'POST', url, accountId, data: { orderId } };
    const { tickets } = await request(ticketsReply, config);
    await ticketStore.receive(tickets, accountId);
    return { kind: 'paid', count: tickets.length };
  } catch (error) {
    const code = rejectionCode(error);
    if (code === 'order_closed') return { kind: 'closed' };
    return code === 'order_unpaid' ? { kind: 'unpaid' } : { kind: 'unknown', error };
  }
}

export function isFinalOutcome(outcome: OrderOutcome | undefined): boolean {
  return outcome?.kind === 'paid' || outcome?.kind === 'closed';
}

/** Asks what became of an order. It stays pending until its tickets are on disk or it is closed. */
export async function finalizeOrder(orderId: string): Promise<void> {
  if (!useOrders.getState().pending.some((order) => order.orderId === orderId)) return;
  const finalizing = { kind: 'finalizing', orderId } as const;
  useOrders.setState({ outcome: finalizing });
  const outcome = await fetchOrderOutcome(orderId);
  // An "unpaid" that a later question has overtaken is out of date.
  if (isFinalOutcome(outcome) || useOrders.getState().outcome === finalizing)
    useOrders.setState({ outcome: { ...outcome, orderId } });
  // Left on disk, the order is only finalized once more.
  if (isFinalOutcome(outcome)) await removeOrder(orderId).catch(() => {});
}

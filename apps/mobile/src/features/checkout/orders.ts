import { checkoutReply, orderRequest } from '@rail/shared/calls/checkout';
import { ticketsReply } from '@rail/shared/calls/tickets';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { z } from 'zod';
import { create } from 'zustand';
import { ticketStore } from '@/features/tickets/storedTickets';
import { ask, OFFICE_CALL } from '@/services/backend';
import { refusalCode } from '@/services/failure';
import { SERVER_URL } from '@/services/serverAddress';
import { useSession } from '@/services/session';
import { boundsOf, type Bounds } from './model/bounds';

const ORDERS_ENTRY = 'pending-orders';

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

function mine(pending: Order[], account: string | null): string | undefined {
  return pending.find((order) => account === null || order.account === account)?.orderId;
}

export function pendingOrderId(): string | undefined {
  return mine(useOrders.getState().pending, useSession.getState().account);
}

export function usePendingOrderId(): string | undefined {
  const account = useSession((session) => session.account);
  return useOrders(({ pending }) => mine(pending, account));
}

/** Rejects while the disk cannot be read, so that no second order can start unawares. */
export async function loadOrders(): Promise<Order[]> {
  const pending = storedOrders.parse(
    JSON.parse((await AsyncStorage.getItem(ORDERS_ENTRY)) ?? '[]'),
  );
  useOrders.setState({ pending });
  return pending;
}

async function saveOrders(pending: Order[]): Promise<void> {
  await AsyncStorage.setItem(ORDERS_ENTRY, JSON.stringify(pending));
  useOrders.setState({ pending });
}

async function dropOrder(orderId: string): Promise<void> {
  await saveOrders((await loadOrders()).filter((order) => order.orderId !== orderId));
}

export class InsecureCheckout extends Error {}

export interface Checkout {
  orderId: string;
  bounds: Bounds;
}

/** Opens the pending order again, or saves a new one and opens that. */
export async function openCheckout(): Promise<Checkout> {
  const { account } = useSession.getState();
  const pending = await loadOrders();
  const resumed = mine(pending, account);
  const orderId = resumed ?? randomUUID();
  if (!resumed) await saveOrders([...pending, { orderId, account }]);
  try {
    const request = { ...OFFICE_CALL, method: 'POST', url: '/v1/checkout', data: { orderId } };
    const bounds = boundsOf(await ask(checkoutReply, request), SERVER_URL);
    if (!bounds) throw new InsecureCheckout();
    return { orderId, bounds };
  } catch (error) {
    // Its page was never shown, so it cannot have been paid.
    if (!resumed) await dropOrder(orderId);
    throw error;
  }
}

async function settle(orderId: string): Promise<OrderOutcome> {
  try {
    const url = '/v1/checkout/finalize';
    const request = { ...OFFICE_CALL, method: 'POST', url, data: { orderId } };
    const { tickets } = await ask(ticketsReply, request);
    await ticketStore.receive(tickets);
    return { kind: 'paid', count: tickets.length };
  } catch (error) {
    const code = refusalCode(error);
    if (code === 'order_closed') return { kind: 'closed' };
    return code === 'order_unpaid' ? { kind: 'unpaid' } : { kind: 'unknown', error };
  }
}

export function isOver(outcome: OrderOutcome | undefined): boolean {
  return outcome?.kind === 'paid' || outcome?.kind === 'closed';
}

/** Asks what became of an order. It stays pending until its tickets are on disk or it is closed. */
export async function finalizeOrder(orderId: string): Promise<void> {
  if (!useOrders.getState().pending.some((order) => order.orderId === orderId)) return;
  const asking = { kind: 'finalizing', orderId } as const;
  useOrders.setState({ outcome: asking });
  const outcome = await settle(orderId);
  // An "unpaid" that a later question has overtaken is out of date.
  if (isOver(outcome) || useOrders.getState().outcome === asking)
    useOrders.setState({ outcome: { ...outcome, orderId } });
  // Left on disk, the order is only finalized once more.
  if (isOver(outcome)) await dropOrder(orderId).catch(() => {});
}

import type { Clock } from '@rail/api/common/clock';
import type { OfficeReply } from '@rail/api/modules/office/office-contract';
import type { CheckoutPrefill } from '@rail/shared/schemas/checkout';
import { saleRequest } from './sale';
import type { Receipt, TicketRegistry } from './ticket-registry';

const ORDER_TTL_MS = 30 * 60_000;

interface Order {
  email: string;
  prefill: CheckoutPrefill;
  closesAt: number;
  receipt?: Receipt;
}

export class OrderService {
  /** How many orders each address has paid for. */
  readonly charges = new Map<string, number>();
  private readonly orders = new Map<string, Order>();

  constructor(
    private readonly clock: Clock,
    private readonly tickets: TicketRegistry,
  ) {}

  open(orderId: string, email: string, prefill: CheckoutPrefill): void {
    if (this.orders.has(orderId)) return;
    this.orders.set(orderId, { email, prefill, closesAt: this.clock.now() + ORDER_TTL_MS });
  }

  status(orderId: string): OfficeReply<'/orders/status'> {
    const order = this.orders.get(orderId);
    if (order?.receipt)
      return { ...this.tickets.read(order.receipt.operatorTicketIds), state: 'paid' };
    return {
      ...this.tickets.read([]),
      state: !order || this.payable(orderId) ? 'unpaid' : 'closed',
    };
  }

  payable(orderId: string): Order | undefined {
    const order = this.orders.get(orderId);
    return order && !order.receipt && this.clock.now() < order.closesAt ? order : undefined;
  }

  /** A second payment of the same order does nothing. */
  pay(orderId: string, form: object): void {
    const order = this.payable(orderId);
    if (!order) return;
    order.receipt = this.tickets.sell(saleRequest.parse({ ...form, email: order.email }));
    this.charges.set(order.email, (this.charges.get(order.email) ?? 0) + 1);
  }

  cancel(orderId: string): void {
    const order = this.payable(orderId);
    if (order) order.closesAt = -Infinity;
  }
}

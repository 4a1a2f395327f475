import { Injectable } from '@nestjs/common';
import type { CheckoutPrefill, CheckoutReply } from '@rail/shared/schemas/checkout';
import type { TicketReply } from '@rail/shared/schemas/tickets';
import { HttpError } from '../../common/http/http-error';
import type { Rider } from '../accounts/accounts.service';
import { OfficeClient } from '../office/office-client';
import { TicketsService } from '../tickets/tickets.service';
import { Vault } from '../vault/vault';

/** Orders live at the office alone, so no crash here can leave one half made or half finalized. */
@Injectable()
export class CheckoutService {
  constructor(
    private readonly office: OfficeClient,
    private readonly tickets: TicketsService,
    private readonly vault: Vault,
  ) {}

  open(rider: Rider, orderId: string, prefill: CheckoutPrefill): Promise<CheckoutReply> {
    return this.office.request('/orders/open', {
      ...prefill,
      ...this.officeOrderRef(rider, orderId),
      email: rider.email,
    });
  }

  async finalize(rider: Rider, orderId: string): Promise<TicketReply[]> {
    const order = await this.office.request('/orders/status', this.officeOrderRef(rider, orderId));
    if (order.state === 'unpaid') {
      throw new HttpError(409, 'order_unpaid', 'This order has not been paid yet.');
    }
    if (order.state === 'closed') {
      throw new HttpError(409, 'order_closed', 'This order was closed. Nothing was charged.');
    }
    return this.tickets.addToAccount(rider.accountId, order, 'Purchase');
  }

  /** Bound to the buyer's address: no one else can reach it, and it outlives a deleted account. */
  private officeOrderRef({ email }: Rider, orderId: string): { orderId: string } {
    return { orderId: this.vault.hash(['order', email, orderId]) };
  }
}

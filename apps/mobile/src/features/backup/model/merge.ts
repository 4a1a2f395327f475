import type { IssuedTicket } from '@rail/shared/schemas/tickets';
import { compareTicketStatus } from '@/features/tickets';

/** Every ticket of either list, once. The phone's record wins unless the backup's is further on. */
export function mergeTickets(backedUp: IssuedTicket[], onPhone: IssuedTicket[]): IssuedTicket[] {
  const merged = new Map(backedUp.map((ticket) => [ticket.operatorTicketId, ticket]));
  for (const ticket of onPhone) {
    const existing = merged.get(ticket.operatorTicketId);
    // Two phones may have come by a ticket in different ways, which is no reason to write again.
    if (!existing || compareTicketStatus(ticket, existing) >= 0)
      merged.set(ticket.operatorTicketId, {
        ...ticket,
        source: (existing ?? ticket).source,
        barcodePayload: ticket.barcodePayload || (existing ?? ticket).barcodePayload,
      });
  }
  return [...merged.values()];
}

import type { IssuedTicket } from '@rail/shared/calls/tickets';
import { progressOver } from '@/features/tickets/model/heldTicket';

/** Every ticket of either list, once. The phone's record wins unless the backup's is further on. */
export function mergeTickets(backedUp: IssuedTicket[], onPhone: IssuedTicket[]): IssuedTicket[] {
  const merged = new Map(backedUp.map((ticket) => [ticket.operatorTicketId, ticket]));
  for (const ticket of onPhone) {
    const kept = merged.get(ticket.operatorTicketId);
    // Two phones may have come by a ticket in different ways, which is no reason to write again.
    if (!kept || progressOver(ticket, kept) >= 0)
      merged.set(ticket.operatorTicketId, { ...ticket, source: (kept ?? ticket).source });
  }
  return [...merged.values()];
}

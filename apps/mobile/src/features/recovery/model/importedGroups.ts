import { isNotYetValid } from '@rail/shared/rules/ticket-end';
import type { TicketReply } from '@rail/shared/schemas/tickets';

interface ImportedGroup extends Pick<TicketReply, 'id' | 'origin' | 'destination' | 'product'> {
  status: TicketReply['status'] | 'Upcoming';
  count: number;
}

/** Counts like tickets together, so that a ten-trip is one row. */
export function groupImportedTickets(tickets: TicketReply[], nowMs: number): ImportedGroup[] {
  const groups = new Map<string, ImportedGroup>();
  for (const ticket of tickets) {
    const { id, origin, destination, product } = ticket;
    const status =
      ticket.status === 'Ready' && isNotYetValid(ticket, nowMs) ? 'Upcoming' : ticket.status;
    const key = JSON.stringify([origin, destination, product, status]);
    const count = (groups.get(key)?.count ?? 0) + 1;
    groups.set(key, { id, origin, destination, product, status, count });
  }
  return [...groups.values()];
}

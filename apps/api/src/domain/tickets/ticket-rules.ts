import { createHash } from 'node:crypto';
import type { IssuedTicket } from '@rail/shared/schemas/tickets';
import { ticketEndsAt } from '@rail/shared/rules/ticket-end';

/** A version 8 UUID made from the operator's id alone, so it needs no row or secret to last. */
export function ticketIdOf(operatorTicketId: string): string {
  const hex = createHash('sha256').update(operatorTicketId).digest('hex');
  return hex.replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, '$1-$2-8$3-a$4-$5');
}

type Validity = Pick<IssuedTicket, 'status' | 'activeUntil' | 'expiresAt'>;

export function ticketStatusAt(ticket: Validity, now: number): IssuedTicket['status'] {
  const live = ticket.status === 'Ready' || ticket.status === 'Active';
  return live && now >= Date.parse(ticketEndsAt(ticket)) ? 'Expired' : ticket.status;
}

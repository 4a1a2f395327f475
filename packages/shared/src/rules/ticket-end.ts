import type { IssuedTicket } from '../schemas/tickets';

/** When a ticket stops being valid: its expiry, or the end of its window if that is sooner. */
export function ticketEndsAt(ticket: Pick<IssuedTicket, 'activeUntil' | 'expiresAt'>): string {
  const { activeUntil, expiresAt } = ticket;
  return activeUntil && Date.parse(activeUntil) < Date.parse(expiresAt) ? activeUntil : expiresAt;
}

/** True before a ticket's valid-from date, as for next month's pass. */
export function isNotYetValid(
  { validFrom }: Pick<IssuedTicket, 'validFrom'>,
  nowMs: number,
): boolean {
  return validFrom !== undefined && nowMs < Date.parse(validFrom);
}

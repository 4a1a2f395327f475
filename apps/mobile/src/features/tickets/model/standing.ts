import { endOf } from '@rail/shared/rules/ticket-end';
import type { ServerTime } from '@/services/reckoning';
import type { HeldTicket } from './heldTicket';

/** A ticket's status at this moment. `Checking` is a Ready ticket with an unsettled activation. */
export type Standing = HeldTicket['status'] | 'Checking';

/**
 * - `maybeOver`: the phone's clock is past the ticket's end, and the server has not confirmed it.
 * - `clockSetBack`: less time may be left than the countdown shows.
 * - `expiresSoon`: a Ready ticket will soon expire unused.
 */
type Caveat = 'maybeOver' | 'clockSetBack' | 'expiresSoon' | null;

export interface JudgedTicket {
  ticket: HeldTicket;
  standing: Standing;
  caveat: Caveat;
  /** The end of its window or its expiry, whichever comes first. */
  endsAt: string;
  endsMs: number;
}

export const FILTERS = ['Active', 'Ready', 'Expired'] as const;
export type Filter = (typeof FILTERS)[number] | 'All';

const EXPIRY_WARNING_MS = 3 * 86_400_000;

/** Only a time that is certain ends a ticket, so the phone's clock alone never does. */
export function judge(ticket: HeldTicket, time: ServerTime): JudgedTicket {
  const { status, intentDeadline } = ticket;
  const endsAt = endOf(ticket);
  const endsMs = Date.parse(endsAt);
  const verdict = (standing: Standing, caveat: Caveat = null): JudgedTicket => ({
    ticket,
    standing,
    caveat,
    endsAt,
    endsMs,
  });

  if (status !== 'Ready' && status !== 'Active') return verdict(status);
  if (time.atLeast >= endsMs) return verdict('Expired');
  if (status === 'Ready' && intentDeadline !== null) return verdict('Checking');
  if (time.likely >= endsMs) return verdict(status, 'maybeOver');
  if (status === 'Active') return verdict(status, time.setBack ? 'clockSetBack' : null);
  return verdict(status, endsMs - time.likely <= EXPIRY_WARNING_MS ? 'expiresSoon' : null);
}

/** A ticket that is being checked may be running, so it is filed with the Active ones. */
export function filterOf({ standing }: JudgedTicket): (typeof FILTERS)[number] {
  if (standing === 'Checking') return 'Active';
  return standing === 'Active' || standing === 'Ready' ? standing : 'Expired';
}

function urgency(judged: JudgedTicket): number {
  if (judged.standing === 'Active') return judged.caveat === 'maybeOver' ? 2 : 0;
  if (judged.standing === 'Checking') return 1;
  return judged.standing === 'Ready' ? 3 : 4;
}

/** What can be used comes first, the soonest to end on top; then the rest, the latest on top. */
export function inDisplayOrder(one: JudgedTicket, other: JudgedTicket): number {
  const direction = filterOf(one) === 'Expired' ? -1 : 1;
  const [a, b] = [one.ticket.operatorTicketId, other.ticket.operatorTicketId];
  return (
    urgency(one) - urgency(other) || direction * (one.endsMs - other.endsMs) || (a < b ? -1 : 1)
  );
}

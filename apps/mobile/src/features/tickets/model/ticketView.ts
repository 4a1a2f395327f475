import { ticketEndsAt } from '@rail/shared/rules/ticket-end';
import type { ServerTime } from '@/lib/clockSync';
import type { StoredTicket } from './storedTicket';

/** A ticket's status at this moment. `Checking` is a Ready ticket with an unsettled activation. */
export type TicketDisplayStatus = StoredTicket['status'] | 'Checking';

/**
 * - `maybeOver`: the phone's clock is past the ticket's end, and the server has not confirmed it.
 * - `clockSetBack`: less time may be left than the countdown shows.
 * - `expiresSoon`: a Ready ticket will soon expire unused.
 */
type TicketWarning = 'maybeOver' | 'clockSetBack' | 'expiresSoon' | null;

export interface TicketView {
  ticket: StoredTicket;
  displayStatus: TicketDisplayStatus;
  warning: TicketWarning;
  /** The end of its window or its expiry, whichever comes first. */
  endsAt: string;
  endsMs: number;
}

export const TICKET_FILTERS = ['Active', 'Ready', 'Expired'] as const;
export type TicketFilter = (typeof TICKET_FILTERS)[number] | 'All';

const EXPIRY_WARNING_MS = 3 * 86_400_000;

/** Only a time that is certain ends a ticket, so the phone's clock alone never does. */
export function toTicketView(ticket: StoredTicket, time: ServerTime): TicketView {
  const { status, intentDeadline } = ticket;
  const endsAt = ticketEndsAt(ticket);
  const endsMs = Date.parse(endsAt);
  const viewWith = (
    displayStatus: TicketDisplayStatus,
    warning: TicketWarning = null,
  ): TicketView => ({
    ticket,
    displayStatus,
    warning,
    endsAt,
    endsMs,
  });

  if (status !== 'Ready' && status !== 'Active') return viewWith(status);
  if (time.atLeast >= endsMs) return viewWith('Expired');
  if (status === 'Ready' && intentDeadline !== null) return viewWith('Checking');
  if (time.likely >= endsMs) return viewWith(status, 'maybeOver');
  if (status === 'Active') return viewWith(status, time.setBack ? 'clockSetBack' : null);
  return viewWith(status, endsMs - time.likely <= EXPIRY_WARNING_MS ? 'expiresSoon' : null);
}

/** A ticket that is being checked may be running, so it is filed with the Active ones. */
export function filterOf({ displayStatus }: TicketView): (typeof TICKET_FILTERS)[number] {
  if (displayStatus === 'Checking') return 'Active';
  return displayStatus === 'Active' || displayStatus === 'Ready' ? displayStatus : 'Expired';
}

function sortRank(view: TicketView): number {
  if (view.displayStatus === 'Active') return view.warning === 'maybeOver' ? 2 : 0;
  if (view.displayStatus === 'Checking') return 1;
  return view.displayStatus === 'Ready' ? 3 : 4;
}

/** What can be used comes first, the soonest to end on top; then the rest, the latest on top. */
export function compareTicketViews(one: TicketView, other: TicketView): number {
  const direction = filterOf(one) === 'Expired' ? -1 : 1;
  const [a, b] = [one.ticket.operatorTicketId, other.ticket.operatorTicketId];
  return (
    sortRank(one) - sortRank(other) || direction * (one.endsMs - other.endsMs) || (a < b ? -1 : 1)
  );
}

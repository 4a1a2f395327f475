import { isNotYetValid, ticketEndsAt } from '@rail/shared/rules/ticket-end';
import type { ServerTime } from '@/lib/clockSync';
import type { StoredTicket } from './storedTicket';

/**
 * A ticket's status at this moment. Three more tell Ready tickets apart that cannot be activated:
 * - `Checking`: an activation was sent, and its result is not known.
 * - `Waiting`: the rider has confirmed it, and it has not been sent yet.
 * - `Upcoming`: its valid-from date has not come.
 */
export type TicketDisplayStatus = StoredTicket['status'] | 'Checking' | 'Waiting' | 'Upcoming';

/**
 * - `endUnconfirmed`: it is Expired by the phone's clock, and the server has not confirmed the time.
 * - `clockSetBack`: less time may be left than the countdown shows.
 * - `expiresSoon`: a Ready ticket will soon expire unused.
 */
type TicketWarning = 'endUnconfirmed' | 'clockSetBack' | 'expiresSoon' | null;

export interface TicketView {
  ticket: StoredTicket;
  displayStatus: TicketDisplayStatus;
  warning: TicketWarning;
  /** It is on this phone, but not in the signed-in account. */
  otherAccount: boolean;
  /** The end of its window or its expiry, whichever comes first. */
  endsAt: string;
  endsMs: number;
}

export const TICKET_FILTERS = ['Active', 'Ready', 'Expired'] as const;
export type TicketFilter = (typeof TICKET_FILTERS)[number] | 'All';

const EXPIRY_WARNING_MS = 3 * 86_400_000;

export function toTicketView(
  ticket: StoredTicket,
  time: ServerTime,
  { waiting = false, otherAccount = false } = {},
): TicketView {
  const { status, intentDeadline } = ticket;
  const endsAt = ticketEndsAt(ticket);
  const endsMs = Date.parse(endsAt);
  const viewWith = (
    displayStatus: TicketDisplayStatus,
    warning: TicketWarning = null,
  ): TicketView => ({ ticket, displayStatus, warning, otherAccount, endsAt, endsMs });

  if (status !== 'Ready' && status !== 'Active') return viewWith(status);
  if (time.atLeast >= endsMs) return viewWith('Expired');
  if (time.likely >= endsMs) return viewWith('Expired', 'endUnconfirmed');
  if (status === 'Active') return viewWith(status, time.setBack ? 'clockSetBack' : null);
  if (intentDeadline !== null) return viewWith('Checking');
  if (waiting) return viewWith('Waiting');
  if (isNotYetValid(ticket, time.likely)) return viewWith('Upcoming');
  return viewWith(status, endsMs - time.likely <= EXPIRY_WARNING_MS ? 'expiresSoon' : null);
}

export function canActivate({ displayStatus, otherAccount }: TicketView): boolean {
  return displayStatus === 'Ready' && !otherAccount;
}

/** It can be activated now or later, by this account or another. */
export function isUnused({ displayStatus }: TicketView): boolean {
  return displayStatus === 'Ready' || displayStatus === 'Upcoming';
}

/** Its window has started, and may be over. A refund or a use says more than that. */
export function wasActivated({ status, activatedAt }: StoredTicket): boolean {
  return status === 'Active' || (status === 'Expired' && activatedAt !== null);
}

/** Where the office does not say, a ticket that stays Active for a day or more counts as a pass. */
export function isPass({ kind, activeMinutes }: StoredTicket): boolean {
  return kind ? kind === 'Pass' : activeMinutes >= 24 * 60;
}

/** A ticket that is being checked may be Active, so it is listed with the Active ones. */
const LISTING = {
  Active: { filter: 'Active', rank: 0 },
  Checking: { filter: 'Active', rank: 1 },
  Waiting: { filter: 'Ready', rank: 2 },
  Ready: { filter: 'Ready', rank: 3 },
  Upcoming: { filter: 'Ready', rank: 4 },
  Expired: { filter: 'Expired', rank: 5 },
  Used: { filter: 'Expired', rank: 5 },
  Refunded: { filter: 'Expired', rank: 5 },
} as const;

export function ticketFilterOf({ displayStatus }: TicketView): (typeof TICKET_FILTERS)[number] {
  return LISTING[displayStatus].filter;
}

/**
 * What can be used comes first, the soonest to end on top; then what has ended, the latest on top.
 * Other accounts' tickets follow in the same order.
 */
export function compareTicketViews(one: TicketView, other: TicketView): number {
  const direction = ticketFilterOf(one) === 'Expired' ? -1 : 1;
  return (
    Number(one.otherAccount) - Number(other.otherAccount) ||
    LISTING[one.displayStatus].rank - LISTING[other.displayStatus].rank ||
    direction * (one.endsMs - other.endsMs) ||
    (one.ticket.operatorTicketId < other.ticket.operatorTicketId ? -1 : 1)
  );
}

import type { TicketReply } from '@rail/shared/schemas/tickets';
import type { TicketRecord } from './ticketFormats';

export type { TicketRecord };

export interface StoredTicket extends TicketRecord {
  /** The barcode cannot be opened any more, and must be fetched again. */
  barcodeLost: boolean;
  /** The disk does not hold this state yet. */
  unsaved: boolean;
}

/** What is known of a report of a ticket's status. */
export interface StatusUpdateContext {
  /** The server's time before it asked the office. Without it, a report settles no intent. */
  readAt?: number;
  /** It was asked for after the phone's record last changed, so it cannot be the older. */
  fresh?: boolean;
}

const STATUS_ORDER = { Ready: 0, Active: 1, Expired: 2, Used: 3, Refunded: 4 } as const;

/** How far the clocks of two backends may differ. */
const CLOCK_SKEW_MS = 1000;

/** Positive when the first is further along a ticket's life than the second. */
export function compareTicketStatus(
  one: Pick<TicketRecord, 'status'>,
  other: Pick<TicketRecord, 'status'>,
): number {
  return STATUS_ORDER[one.status] - STATUS_ORDER[other.status];
}

/**
 * True when the server does not list the ticket for the signed-in account, or has so far listed it
 * only for others. With nobody signed in, or no owner known yet, nothing is set apart.
 */
export function belongsToOtherAccount(
  { ownedBy }: Pick<TicketRecord, 'ownedBy'>,
  accountId: string | null,
): boolean {
  if (accountId === null) return false;
  return accountId in ownedBy ? !ownedBy[accountId] : Object.values(ownedBy).includes(true);
}

/** Records whether the server lists the ticket for an account. */
export function withTicketOwnership(
  record: TicketRecord,
  accountId: string,
  owned: boolean,
): TicketRecord {
  const { setback, ownedBy } = record;
  const untrue = owned && setback?.kind === 'refused' && setback.code === 'ticket_not_found';
  return {
    ...record,
    ownedBy: { ...ownedBy, [accountId]: owned },
    setback: untrue ? null : setback,
  };
}

/** The record after a report, or null when the report may be older than the record. */
export function mergeServerTicket(
  stored: TicketRecord | undefined,
  { activationPending, noActivationSent, barcodePayload, ...issued }: TicketReply,
  { readAt = 0, fresh = false }: StatusUpdateContext,
): TicketRecord | null {
  if (stored && !fresh && compareTicketStatus(issued, stored) < 0) return null;
  const record = {
    ...issued,
    source: stored?.source ?? issued.source,
    walletAdded: stored?.walletAdded ?? false,
    walletPass: stored?.walletPass,
    ownedBy: stored?.ownedBy ?? {},
    intentDeadline: null,
    setback: null,
  };
  if (issued.status !== 'Ready') return record;

  const deadline = stored?.intentDeadline ?? null;
  const ready = { ...record, setback: stored?.setback ?? null };
  // The phone's own intent counts even when the server has no record of it.
  if (noActivationSent && deadline === null) return { ...ready, unconfirmed: true };
  if (activationPending) return { ...record, intentDeadline: Math.max(deadline ?? 0, readAt) };
  if (deadline === null) return ready;
  // Until the deadline, a request that is still on its way could yet activate the ticket.
  return readAt > deadline + CLOCK_SKEW_MS
    ? { ...record, setback: { kind: 'lapsed' } }
    : { ...record, intentDeadline: deadline };
}

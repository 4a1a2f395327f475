import type { TicketingReply } from '@rail/shared/schemas/tickets';
import { isoWithOffsetOf } from '@rail/shared/rules/wall-clock';
import type { StoredTicket } from './storedTicket';
import { canActivate, ticketFilterOf, type TicketView } from './ticketView';

interface ActivationWindow {
  endsMs: number;
  /** Null while the operator's UTC offset is unknown. */
  endsAt: string | null;
  /** The ticket expires before its whole window has run. */
  cutShort: boolean;
}

/** Tickets that are alike, and would end together. */
export interface ActivationGroup extends ActivationWindow {
  ticket: StoredTicket;
  count: number;
}

type OperatorZone = Pick<TicketingReply, 'localTime' | 'clockChanges'> | undefined;

interface ActivationPlan {
  riders: number;
  mixedRoutes: boolean;
  /** The account's ticket for one of the same routes that is Active, or may be. */
  alreadyActive: TicketView | undefined;
}

/** Both directions count as the same route. */
const routeKeyOf = ({ origin, destination }: StoredTicket): string =>
  JSON.stringify([origin, destination].sort());

/** The window that a ticket would get now, with its end as the station's clock will show it. */
export function activationWindowOf(
  { activeMinutes, expiresAt }: StoredTicket,
  nowMs: number,
  zone: OperatorZone,
): ActivationWindow {
  const endsMs = nowMs + activeMinutes * 60_000;
  const expiresMs = Date.parse(expiresAt);
  if (expiresMs < endsMs) return { cutShort: true, endsMs: expiresMs, endsAt: expiresAt };
  const offsetSample =
    zone?.clockChanges.filter((change) => Date.parse(change) <= endsMs).pop() ?? zone?.localTime;
  return {
    cutShort: false,
    endsMs,
    endsAt: offsetSample ? isoWithOffsetOf(offsetSample, endsMs) : null,
  };
}

/** The chosen tickets with the like ones counted together, the first to end on top. */
export function groupForActivation(
  chosen: StoredTicket[],
  nowMs: number,
  zone: OperatorZone,
): ActivationGroup[] {
  const groups = new Map<string, ActivationGroup>();
  for (const ticket of chosen) {
    const window = activationWindowOf(ticket, nowMs, zone);
    const { product, riders, origin, destination } = ticket;
    const groupKey = JSON.stringify([product, riders, origin, destination, window.endsMs]);
    groups.set(groupKey, { ...window, ticket, count: (groups.get(groupKey)?.count ?? 0) + 1 });
  }
  return [...groups.values()].sort((one, other) => one.endsMs - other.endsMs);
}

export function activationPlanOf(chosen: StoredTicket[], all: TicketView[]): ActivationPlan {
  const routes = new Set(chosen.map(routeKeyOf));
  return {
    riders: chosen.reduce((sum, { riders }) => sum + riders, 0),
    mixedRoutes: routes.size > 1,
    alreadyActive: all.find(
      (view) =>
        ticketFilterOf(view) === 'Active' &&
        !view.otherAccount &&
        routes.has(routeKeyOf(view.ticket)),
    ),
  };
}

/** A Ready ticket for the same trip, to activate in place of one that cannot be. */
export function findReplacementTicket(
  ticket: StoredTicket,
  all: TicketView[],
): TicketView | undefined {
  const candidates = all.filter(
    (view) =>
      canActivate(view) &&
      routeKeyOf(view.ticket) === routeKeyOf(ticket) &&
      (view.ticket.eitherDirection || view.ticket.origin === ticket.origin),
  );
  const isAlike = ({ ticket: other }: TicketView): boolean =>
    other.product === ticket.product && other.farePeriod === ticket.farePeriod;
  return candidates.find(isAlike) ?? candidates[0];
}

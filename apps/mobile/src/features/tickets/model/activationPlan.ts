import type { TicketingReply } from '@rail/shared/calls/tickets';
import { atOffsetOf } from '@rail/shared/rules/wall-clock';
import type { HeldTicket } from './heldTicket';
import { filterOf, type JudgedTicket } from './standing';

interface PlannedWindow {
  endsMs: number;
  /** Null while the operator's UTC offset is unknown. */
  endsAt: string | null;
  /** The ticket expires before its whole window has run. */
  cutShort: boolean;
}

/** Tickets that are alike, and would end together. */
export interface Batch extends PlannedWindow {
  ticket: HeldTicket;
  count: number;
}

type Zone = Pick<TicketingReply, 'localTime' | 'clockChanges'> | undefined;

interface ActivationPlan {
  riders: number;
  mixedRoutes: boolean;
  /** A ticket for one of the same routes that is Active, or may be. */
  running: JudgedTicket | undefined;
}

/** Either direction is the same route, as a ticket is good for both. */
const routeOf = ({ origin, destination }: HeldTicket): string =>
  JSON.stringify([origin, destination].sort());

/** The window that a ticket would get now, with its end as the station's clock will show it. */
export function windowOf(
  { activeMinutes, expiresAt }: HeldTicket,
  nowMs: number,
  zone: Zone,
): PlannedWindow {
  const endsMs = nowMs + activeMinutes * 60_000;
  const expiresMs = Date.parse(expiresAt);
  if (expiresMs < endsMs) return { cutShort: true, endsMs: expiresMs, endsAt: expiresAt };
  const like =
    zone?.clockChanges.filter((change) => Date.parse(change) <= endsMs).pop() ?? zone?.localTime;
  return { cutShort: false, endsMs, endsAt: like ? atOffsetOf(like, endsMs) : null };
}

/** The chosen tickets with the like ones counted together, the first to end on top. */
export function batchesOf(chosen: HeldTicket[], nowMs: number, zone: Zone): Batch[] {
  const batches = new Map<string, Batch>();
  for (const ticket of chosen) {
    const window = windowOf(ticket, nowMs, zone);
    const { product, riders, origin, destination } = ticket;
    const kind = JSON.stringify([product, riders, origin, destination, window.endsMs]);
    batches.set(kind, { ...window, ticket, count: (batches.get(kind)?.count ?? 0) + 1 });
  }
  return [...batches.values()].sort((one, other) => one.endsMs - other.endsMs);
}

export function planOf(chosen: HeldTicket[], all: JudgedTicket[]): ActivationPlan {
  const routes = new Set(chosen.map(routeOf));
  return {
    riders: chosen.reduce((sum, { riders }) => sum + riders, 0),
    mixedRoutes: routes.size > 1,
    running: all.find(
      (judged) => filterOf(judged) === 'Active' && routes.has(routeOf(judged.ticket)),
    ),
  };
}

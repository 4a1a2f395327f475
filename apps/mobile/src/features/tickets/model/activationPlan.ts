import { atOffsetOf } from '@rail/shared/rules/wall-clock';
import type { HeldTicket } from './heldTicket';
import { filterOf, type JudgedTicket } from './standing';

interface PlannedWindow {
  endsAt: string;
  /** The ticket expires before its whole window has run. */
  cutShort: boolean;
}

interface ActivationPlan {
  riders: number;
  mixedRoutes: boolean;
  /** A ticket for one of the same routes that is Active, or may be. */
  running: JudgedTicket | undefined;
}

/** Either direction is the same route, as a ticket is good for both. */
const routeOf = ({ origin, destination }: HeldTicket): string =>
  JSON.stringify([origin, destination].sort());

/** The window that a ticket would get now. `localTime` is any time at the operator's offset. */
export function windowOf(ticket: HeldTicket, nowMs: number, localTime: string): PlannedWindow {
  const endsMs = nowMs + ticket.activeMinutes * 60_000;
  const cutShort = Date.parse(ticket.expiresAt) < endsMs;
  return { cutShort, endsAt: cutShort ? ticket.expiresAt : atOffsetOf(localTime, endsMs) };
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

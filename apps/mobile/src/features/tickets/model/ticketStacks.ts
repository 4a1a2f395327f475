import { canActivate, type TicketView } from './ticketView';

/** One card: a single ticket, or the unused rides of round trips or ten-trips that are alike. */
export interface TicketStack {
  key: string;
  /** In the order in which they are spent. Never empty. */
  views: TicketView[];
  /** How many rides its bundles had when new. Null for a single ticket. */
  total: number | null;
}

/** Rides with the same key are good for the same trips, so any can be spent in place of another. */
function rideKeyOf({ ticket }: TicketView): string {
  const { origin, destination, eitherDirection, product, riders, farePeriod, sample } = ticket;
  const route = eitherDirection ? [origin, destination].sort() : [origin, destination];
  return JSON.stringify([route, eitherDirection, product, riders, farePeriod, sample]);
}

/** Rides that cannot be activated may belong to different accounts, so each bundle stays apart. */
function stackKeyOf(view: TicketView): string {
  if (canActivate(view)) return rideKeyOf(view);
  const { bundle, validFrom } = view.ticket;
  return JSON.stringify([rideKeyOf(view), bundle?.id, validFrom, view.otherAccount]);
}

/** The first to expire goes first. One that was refused goes last, or it would block the others. */
function compareForSpending(one: TicketView, other: TicketView): number {
  const refused = ({ ticket }: TicketView): number => Number(ticket.setback?.kind === 'refused');
  return refused(one) - refused(other) || one.endsMs - other.endsMs;
}

/** The return half of a round trip with fixed directions is another stack's, and is not counted. */
function totalRides(rides: TicketView[], all: TicketView[]): number {
  const key = rideKeyOf(rides[0]!);
  const sizes = new Map(rides.map(({ ticket }) => [ticket.bundle?.id, ticket.bundle!.size]));
  const unlike = all.filter((view) => sizes.has(view.ticket.bundle?.id) && rideKeyOf(view) !== key);
  const sold = [...sizes.values()].reduce((sum, size) => sum + size);
  return Math.max(rides.length, sold - unlike.length);
}

/** Groups all the phone's tickets, keeping their order. Only rides that pass `canStack` share a stack. */
export function stackTickets(
  all: TicketView[],
  canStack: (view: TicketView) => boolean = canActivate,
): TicketStack[] {
  const stacks = new Map<string, TicketStack>();
  for (const view of all) {
    const bundled = view.ticket.bundle !== undefined && canStack(view);
    const key = bundled ? stackKeyOf(view) : view.ticket.id;
    if (!stacks.has(key)) stacks.set(key, { key, views: [], total: bundled ? 0 : null });
    stacks.get(key)!.views.push(view);
  }
  return Array.from(stacks.values(), ({ key, views, total }) => ({
    key,
    views: views.sort(compareForSpending),
    total: total === null ? null : totalRides(views, all),
  }));
}

/** The rides to activate. Among rides that expire together, those that the rider picked go first. */
export function ridesToActivate(
  { views }: TicketStack,
  count: number,
  pickedIds: string[],
): TicketView[] {
  const picked = ({ ticket }: TicketView): number => Number(pickedIds.includes(ticket.id));
  return [...views]
    .sort((one, other) => compareForSpending(one, other) || picked(other) - picked(one))
    .slice(0, count);
}

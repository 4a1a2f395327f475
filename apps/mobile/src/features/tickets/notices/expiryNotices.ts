import { isoWithOffsetOf } from '@rail/shared/rules/wall-clock';
import i18next from 'i18next';
import { ticketRouteText, ticketTimeText } from '../model/ticketText';
import { ticketFilterOf, isPass, type TicketView } from '../model/ticketView';

const t = i18next.getFixedT(null, 'tickets', 'expiry');

const HOUR_MS = 3_600_000;

/** iOS keeps 64 notifications for an app, and arrival reminders need the rest. */
const MAX_NOTICES = 16;

interface ExpiryNotice {
  id: string;
  title: string;
  body: string;
  link: { ticketId: string };
  /** On the server's clock. */
  atMs: number;
}

/** 18:00 three days and one day before. Past those, two hours before, unless that is at night. */
function noticeTimes({ endsAt, endsMs }: TicketView, nowMs: number): number[] {
  const lastEvening = Date.parse(endsAt.replace(/T[\d:.]+/, 'T18:00:00'));
  const evenings = [72, 24]
    .map((hours) => lastEvening - hours * HOUR_MS)
    .filter((ms) => ms > nowMs);
  if (evenings.length > 0) return evenings;
  const lastMs = endsMs - 2 * HOUR_MS;
  const hour = Number(isoWithOffsetOf(endsAt, lastMs).slice(11, 13));
  return lastMs > nowMs && hour >= 7 && hour < 22 ? [lastMs] : [];
}

/** The next notices about unused tickets and passes. Like tickets that end on one day share theirs. */
export function planExpiryNotices(all: TicketView[], nowMs: number): ExpiryNotice[] {
  const groups = new Map<string, TicketView[]>();
  for (const view of all) {
    const { ticket, displayStatus, otherAccount, endsAt } = view;
    const activePass = displayStatus === 'Active' && isPass(ticket);
    if (otherAccount || !(activePass || ticketFilterOf(view) === 'Ready')) continue;
    const key = JSON.stringify([
      activePass,
      ticket.product,
      ticketRouteText(ticket),
      endsAt.slice(0, 10),
    ]);
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key)!.push(view);
  }
  const notices = [...groups.values()].flatMap((views) => {
    const first = views[0]!;
    const { ticket, displayStatus, endsAt } = first;
    return noticeTimes(first, nowMs).map((atMs) => ({
      id: `ticket-${ticket.id}-${atMs}`,
      title: displayStatus === 'Active' ? t('pass') : t('unused', { count: views.length }),
      body: t('body', {
        product: ticket.product,
        route: ticketRouteText(ticket),
        time: ticketTimeText(endsAt, atMs),
      }),
      link: { ticketId: ticket.id },
      atMs,
    }));
  });
  return notices.sort((one, other) => one.atMs - other.atMs).slice(0, MAX_NOTICES);
}

import { formatClockTime, daysAhead } from '@rail/shared/rules/wall-clock';
import i18next from 'i18next';
import { formatDate, formatDateTime } from '@/lib/times';
import type { Tone } from '@/theme/colors';
import type { StoredTicket } from './storedTicket';
import type { TicketView } from './ticketView';

const t = i18next.getFixedT(null, 'tickets');

const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;

/** From here up, time is counted in days. */
const SHOW_DAYS_FROM_MS = 2 * DAY_MS;

export function routeText({ origin, destination }: StoredTicket): string {
  return t('route', { origin, destination });
}

export function productText({ product, riders }: StoredTicket): string {
  return `${product} · ${t('riders', { count: riders })}`;
}

export function ticketNameText(ticket: StoredTicket): string {
  return `${productText(ticket)}, ${routeText(ticket)}`;
}

/** `2 hours 45 minutes` or `30 days`, rounded down so that it never promises too much. */
export function durationText(ms: number): string {
  if (ms >= SHOW_DAYS_FROM_MS) return t('span.days', { count: Math.floor(ms / DAY_MS) });
  const whole = Math.floor(ms / MINUTE_MS);
  const [hours, minutes] = [Math.floor(whole / 60), whole % 60];
  return [
    hours > 0 && t('span.hours', { count: hours }),
    (minutes > 0 || hours === 0) && t('span.minutes', { count: minutes }),
  ]
    .filter(Boolean)
    .join(' ');
}

/** A running ticket's time left. */
export function countdownOf(
  { endsMs }: TicketView,
  nowMs: number,
): { text: string; spoken: string } {
  const leftMs = Math.max(0, endsMs - nowMs);
  const spoken = t('span.left', { span: durationText(leftMs) });
  if (leftMs >= SHOW_DAYS_FROM_MS) return { text: durationText(leftMs), spoken };
  const hours = Math.floor(leftMs / (60 * MINUTE_MS));
  const rest = new Date(leftMs).toISOString().slice(14, 19);
  return { text: hours > 0 ? `${hours}:${rest}` : rest, spoken };
}

/** A moment that always names its day, for where `23:07` alone would leave a doubt. */
function dayAndTimeText(iso: string, nowMs: number): string {
  return daysAhead(iso, nowMs) === 0
    ? t('today', { time: formatClockTime(iso) })
    : formatDateTime(iso, nowMs);
}

/** When the ticket ends, or how it ended. */
export function endText({ ticket, displayStatus, endsAt }: TicketView, nowMs: number): string {
  if (displayStatus === 'Used' || displayStatus === 'Refunded') return t(`end.${displayStatus}`);
  if (displayStatus === 'Active') return t('end.until', { moment: formatDateTime(endsAt, nowMs) });
  const moment = dayAndTimeText(endsAt, nowMs);
  if (displayStatus !== 'Expired') return t('end.expires', { moment });
  const unused = !ticket.activatedAt && ticket.intentDeadline === null;
  return t(unused ? 'end.unused' : 'end.ended', { moment });
}

/** A card's line about time. The hour of a Ready ticket's expiry is in its note, once that is near. */
export function cardCaption(view: TicketView, nowMs: number): string {
  if (view.displayStatus !== 'Ready') return endText(view, nowMs);
  const moment = formatDate(view.endsAt).replaceAll(' ', '\u00a0');
  return `${t('card.beforeBoarding')} · ${t('end.expires', { moment })}`;
}

interface TicketNote {
  tone: Tone;
  text: string;
}

/** What the rider should know of this ticket beyond its status. */
export function notesOf(view: TicketView, nowMs: number): TicketNote[] {
  const { ticket, displayStatus, warning, endsAt } = view;
  const notes: TicketNote[] = [];
  if (displayStatus === 'Checking') notes.push({ tone: 'warning', text: t('note.checking') });
  if (displayStatus === 'Ready' && ticket.setback) {
    const { setback } = ticket;
    const text = setback.kind === 'refused' ? t('note.refused', setback) : t('note.lapsed');
    notes.push({ tone: 'danger', text });
  }
  if (warning)
    notes.push({
      tone: 'warning',
      text: t(`caveat.${warning}`, { moment: dayAndTimeText(endsAt, nowMs) }),
    });
  if (ticket.unsaved) notes.push({ tone: 'danger', text: t('note.unsaved') });
  return notes;
}

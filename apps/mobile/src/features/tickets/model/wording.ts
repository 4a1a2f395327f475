import { clockText, daysAhead } from '@rail/shared/rules/wall-clock';
import i18next from 'i18next';
import { dateText, momentText } from '@/features/departures/model/times';
import type { Tone } from '@/theme/roles';
import type { HeldTicket } from './heldTicket';
import type { JudgedTicket } from './standing';

const t = i18next.getFixedT(null, 'tickets');

const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;

/** From here up, time is counted in days. */
const DAYS_FROM_MS = 2 * DAY_MS;

export function routeText({ origin, destination }: HeldTicket): string {
  return t('route', { origin, destination });
}

export function productText({ product, riders }: HeldTicket): string {
  return `${product} · ${t('riders', { count: riders })}`;
}

export function nameText(ticket: HeldTicket): string {
  return `${productText(ticket)}, ${routeText(ticket)}`;
}

/** `2 hours 45 minutes` or `30 days`, rounded down so that it never promises too much. */
export function spanText(ms: number): string {
  if (ms >= DAYS_FROM_MS) return t('span.days', { count: Math.floor(ms / DAY_MS) });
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
  { endsMs }: JudgedTicket,
  nowMs: number,
): { text: string; spoken: string } {
  const leftMs = Math.max(0, endsMs - nowMs);
  const spoken = t('span.left', { span: spanText(leftMs) });
  if (leftMs >= DAYS_FROM_MS) return { text: spanText(leftMs), spoken };
  const hours = Math.floor(leftMs / (60 * MINUTE_MS));
  const rest = new Date(leftMs).toISOString().slice(14, 19);
  return { text: hours > 0 ? `${hours}:${rest}` : rest, spoken };
}

/** A moment that always names its day, for where `23:07` alone would leave a doubt. */
function dayAndTime(iso: string, nowMs: number): string {
  return daysAhead(iso, nowMs) === 0
    ? t('today', { time: clockText(iso) })
    : momentText(iso, nowMs);
}

/** When the ticket ends, or how it ended. */
export function endText({ ticket, standing, endsAt }: JudgedTicket, nowMs: number): string {
  if (standing === 'Used' || standing === 'Refunded') return t(`end.${standing}`);
  if (standing === 'Active') return t('end.until', { moment: momentText(endsAt, nowMs) });
  const moment = dayAndTime(endsAt, nowMs);
  if (standing !== 'Expired') return t('end.expires', { moment });
  const unused = !ticket.activatedAt && ticket.intentDeadline === null;
  return t(unused ? 'end.unused' : 'end.ended', { moment });
}

/** A card's line about time. The hour of a Ready ticket's expiry is in its note, once that is near. */
export function cardCaption(judged: JudgedTicket, nowMs: number): string {
  if (judged.standing !== 'Ready') return endText(judged, nowMs);
  const moment = dateText(judged.endsAt).replaceAll(' ', '\u00a0');
  return `${t('card.beforeBoarding')} · ${t('end.expires', { moment })}`;
}

interface TicketNote {
  tone: Tone;
  text: string;
}

/** What the rider should know of this ticket beyond its status. */
export function notesOf(judged: JudgedTicket, nowMs: number): TicketNote[] {
  const { ticket, standing, caveat, endsAt } = judged;
  const notes: TicketNote[] = [];
  if (standing === 'Checking') notes.push({ tone: 'warning', text: t('note.checking') });
  if (standing === 'Ready' && ticket.setback) {
    const { setback } = ticket;
    const text = setback.kind === 'refused' ? t('note.refused', setback) : t('note.lapsed');
    notes.push({ tone: 'danger', text });
  }
  if (caveat)
    notes.push({
      tone: 'warning',
      text: t(`caveat.${caveat}`, { moment: dayAndTime(endsAt, nowMs) }),
    });
  if (ticket.unsaved) notes.push({ tone: 'danger', text: t('note.unsaved') });
  return notes;
}

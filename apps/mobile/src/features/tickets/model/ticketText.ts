import { calendarDaysUntil, isoWithOffsetOf } from '@rail/shared/rules/wall-clock';
import i18next from 'i18next';
import { joinWithDots } from '@/lib/labels';
import { formatDate, formatTime } from '@/lib/times';
import type { Tone } from '@/theme/colors';
import type { StoredTicket } from './storedTicket';
import { ticketFilterOf, type TicketView } from './ticketView';

const t = i18next.getFixedT(null, 'tickets');

const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;

/** From here up, time is counted in days. */
const SHOW_DAYS_FROM_MS = 2 * DAY_MS;

export function ticketRouteText({ origin, destination }: StoredTicket): string {
  return t('route', { origin, destination });
}

export function productText({ product, riders, farePeriod }: StoredTicket): string {
  return joinWithDots(
    product,
    farePeriod && t(`fare.${farePeriod}`),
    t('riders', { count: riders }),
  );
}

/** Nothing, where the office has not said. */
export function directionText({ eitherDirection }: StoredTicket): string | undefined {
  return eitherDirection === undefined
    ? undefined
    : t(eitherDirection ? 'direction.either' : 'direction.one');
}

export function ticketNameText(ticket: StoredTicket): string {
  return `${productText(ticket)}, ${ticketRouteText(ticket)}`;
}

/** `2 hours 45 minutes` or `30 days`, rounded down so that it never promises too much. */
export function durationText(ms: number): string {
  if (ms >= SHOW_DAYS_FROM_MS) return t('duration.days', { count: Math.floor(ms / DAY_MS) });
  const whole = Math.floor(ms / MINUTE_MS);
  const [hours, minutes] = [Math.floor(whole / 60), whole % 60];
  return [
    hours > 0 && t('duration.hours', { count: hours }),
    (minutes > 0 || hours === 0) && t('duration.minutes', { count: minutes }),
  ]
    .filter(Boolean)
    .join(' ');
}

/** An Active ticket's time left. */
export function ticketCountdownOf(
  { endsMs }: TicketView,
  nowMs: number,
): { text: string; spoken: string } {
  const leftMs = Math.max(0, endsMs - nowMs);
  const spoken = t('duration.left', { duration: durationText(leftMs) });
  if (leftMs >= SHOW_DAYS_FROM_MS) return { text: durationText(leftMs), spoken };
  const hours = Math.floor(leftMs / (60 * MINUTE_MS));
  const rest = new Date(leftMs).toISOString().slice(14, 19);
  return { text: hours > 0 ? `${hours}:${rest}` : rest, spoken };
}

/** Tickets last long enough for a date to need its year, unless that is this year. */
function ticketDateText(iso: string, nowMs: number): string {
  const thisYear = iso.slice(0, 4) === isoWithOffsetOf(iso, nowMs).slice(0, 4);
  return formatDate(iso, thisYear ? 'weekday' : 'withYear');
}

/** The time, after the date when that is not today's. */
export function ticketTimeText(iso: string, nowMs: number): string {
  const time = formatTime(iso);
  return calendarDaysUntil(iso, nowMs) === 0 ? time : `${ticketDateText(iso, nowMs)}, ${time}`;
}

/** A time that always names its day, for where `23:07` alone would leave a doubt. */
function dayAndTimeText(iso: string, nowMs: number): string {
  const time = ticketTimeText(iso, nowMs);
  return calendarDaysUntil(iso, nowMs) === 0 ? t('today', { time }) : time;
}

export function alreadyActivatedText({ activatedAt }: StoredTicket, nowMs: number): string {
  if (!activatedAt) return t('activate.already');
  const key =
    calendarDaysUntil(activatedAt, nowMs) === 0 ? 'activate.alreadyAt' : 'activate.alreadyOn';
  return t(key, { time: ticketTimeText(activatedAt, nowMs) });
}

/** When a ticket that is not yet valid can be used. Midnight goes without saying. */
export function validFromText({ validFrom = '' }: StoredTicket, nowMs: number): string {
  const format = validFrom.slice(11, 16) === '00:00' ? ticketDateText : dayAndTimeText;
  return t('card.usableFrom', { time: format(validFrom, nowMs) });
}

/** When the ticket ends, or how it ended. */
export function ticketEndText(
  { ticket, displayStatus, endsAt }: TicketView,
  nowMs: number,
): string {
  if (displayStatus === 'Used' || displayStatus === 'Refunded') return t(`end.${displayStatus}`);
  if (displayStatus === 'Active') return t('end.until', { time: ticketTimeText(endsAt, nowMs) });
  const time = dayAndTimeText(endsAt, nowMs);
  if (displayStatus !== 'Expired') return t('end.expires', { time });
  const unused = !ticket.activatedAt && ticket.intentDeadline === null;
  return t(unused ? 'end.unused' : 'end.ended', { time });
}

/** A card's line about time. The hour of a Ready ticket's expiry is in its note, once that is near. */
export function cardCaption(view: TicketView, nowMs: number): string {
  const { ticket, displayStatus, endsAt } = view;
  if (displayStatus !== 'Ready' && displayStatus !== 'Upcoming') return ticketEndText(view, nowMs);
  return joinWithDots(
    displayStatus === 'Upcoming'
      ? validFromText(ticket, nowMs)
      : !view.otherAccount && t('card.beforeBoarding'),
    t('end.expires', { time: ticketDateText(endsAt, nowMs).replaceAll(' ', '\u00a0') }),
  );
}

/** The warning that goes with the barcode of a ticket that is not Active. */
export function revealedBarcodeText({ ticket, warning }: TicketView): string {
  if (ticket.status === 'Ready' && ticket.intentDeadline === null) return t('show.notActivated');
  return t(warning === 'endUnconfirmed' ? 'show.mayHaveEnded' : 'show.hasEnded');
}

interface TicketNote {
  tone: Tone;
  text: string;
}

/** Why a ticket that has not ended may not have the status that it shows. */
function statusDoubtOf(view: TicketView): 'otherAccount' | 'checking' | 'unconfirmed' | null {
  if (ticketFilterOf(view) === 'Expired') return null;
  if (view.otherAccount) return 'otherAccount';
  if (view.displayStatus === 'Checking') return 'checking';
  return view.ticket.unconfirmed ? 'unconfirmed' : null;
}

/** What the rider should know of this ticket beyond its status. */
export function ticketNotesOf(view: TicketView, nowMs: number): TicketNote[] {
  const { ticket, displayStatus, warning, endsAt } = view;
  const notes: TicketNote[] = [];
  const doubt = statusDoubtOf(view);
  if (doubt) notes.push({ tone: 'warning', text: t(`note.${doubt}`) });
  if (displayStatus === 'Ready' && ticket.setback) {
    const { setback } = ticket;
    const text = setback.kind === 'refused' ? t('note.refused', setback) : t('note.lapsed');
    notes.push({ tone: 'danger', text });
  }
  if (warning)
    notes.push({
      tone: 'warning',
      text: t(`warning.${warning}`, { time: dayAndTimeText(endsAt, nowMs) }),
    });
  if (ticket.unsaved) notes.push({ tone: 'danger', text: t('note.unsaved') });
  return notes;
}

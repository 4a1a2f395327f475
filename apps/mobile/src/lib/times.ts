import { formatClockTime, daysAhead } from '@rail/shared/rules/wall-clock';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import i18next from 'i18next';
import type { BadgeLabel } from './labels';

const t = i18next.getFixedT(null, 'departures');

/** `Wed 6 Jan`, for the date that a date or a time begins with. */
export function formatDate(iso: string, pattern = 'EEE d MMM'): string {
  return format(parseISO(iso.slice(0, 10)), pattern);
}

/** Just before midnight, a train at 00:10 is tonight's to a rider, and "Tomorrow" would mislead. */
const SAME_NIGHT_MS = 90 * 60_000;

/** The day of a time that is not today's. */
export function formatOtherDay(iso: string, nowMs: number): string | undefined {
  const days = daysAhead(iso, nowMs);
  if (days === 0 || Math.abs(Date.parse(iso) - nowMs) <= SAME_NIGHT_MS) return undefined;
  return days === 1 ? t('day.tomorrow') : formatDate(iso);
}

/** `hh:mm`, after the date when that is not today's. */
export function formatDateTime(iso: string, nowMs: number): string {
  return daysAhead(iso, nowMs) === 0
    ? formatClockTime(iso)
    : `${formatDate(iso)}, ${formatClockTime(iso)}`;
}

/** Further off, the time itself says more than a countdown. */
const MAX_COUNTDOWN_MIN = 99;

export function countdownLabel(minutes: number | null): Omit<BadgeLabel, 'tone'> | null {
  if (minutes === null || minutes > MAX_COUNTDOWN_MIN) return null;
  if (minutes === 0) return { text: t('countdown.now'), spoken: t('countdown.spokenNow') };
  return {
    text: t('countdown.minutes', { count: minutes }),
    spoken: t('countdown.spokenMinutes', { count: minutes }),
  };
}

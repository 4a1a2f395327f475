import { formatClockTime, calendarDaysUntil } from '@rail/shared/rules/wall-clock';
import type { Station } from '@rail/shared/schemas/stations';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import i18next from 'i18next';
import { useRegionalFormats } from './region';

const t = i18next.getFixedT(null, 'departures');

/** `5:42` and `PM`, or `17:42` alone, for a view that sets them in different sizes. */
export function timeParts(iso: string): { digits: string; period?: string } {
  const digits = formatClockTime(iso);
  if (useRegionalFormats.getState().uses24HourClock) return { digits };
  const hour = Number(digits.slice(0, 2));
  return {
    digits: `${hour % 12 || 12}${digits.slice(2)}`,
    period: t(hour < 12 ? 'clock.am' : 'clock.pm'),
  };
}

/** The time on the station's clock, written as the phone writes times: `5:42 PM` or `17:42`. */
export function formatTime(iso: string): string {
  const { digits, period } = timeParts(iso);
  return period ? `${digits} ${period}` : digits;
}

/** A time at `station`, with the zone's name when the time shown beside it is in another zone. */
export function formatTimeAtStation(
  iso: string,
  station: Station | undefined,
  besideIso: string,
): string {
  const zone = iso.slice(19) !== besideIso.slice(19) && station?.timeZoneName;
  return zone ? `${formatTime(iso)} ${zone}` : formatTime(iso);
}

/** Counted between the minutes that the clocks show, so that it agrees with the times beside it. */
export function minutesBetween(fromIso: string, toIso: string): number {
  return Math.floor(Date.parse(toIso) / 60_000) - Math.floor(Date.parse(fromIso) / 60_000);
}

/** `46 min`, or `1 h 12 min`. */
export function durationLabel(totalMinutes: number): { text: string; spoken: string } {
  const [hours, minutes] = [Math.floor(totalMinutes / 60), totalMinutes % 60];
  const inWords = (form: 'duration' | 'spokenDuration'): string =>
    [
      hours > 0 && t(`${form}.hours`, { count: hours }),
      (minutes > 0 || hours === 0) && t(`${form}.minutes`, { count: minutes }),
    ]
      .filter(Boolean)
      .join(' ');
  return { text: inWords('duration'), spoken: inWords('spokenDuration') };
}

const DATE_PATTERNS = {
  weekday: { dayFirst: 'EEE d MMM', monthFirst: 'EEE, MMM d' },
  short: { dayFirst: 'd MMM', monthFirst: 'MMM d' },
  withYear: { dayFirst: 'EEE d MMM y', monthFirst: 'EEE, MMM d, y' },
  long: { dayFirst: 'd MMMM y', monthFirst: 'MMMM d, y' },
};

/** The date that a date or a time begins with, in the region's order: `Wed 6 Jan` or `Wed, Jan 6`. */
export function formatDate(iso: string, style: keyof typeof DATE_PATTERNS = 'weekday'): string {
  const order = useRegionalFormats.getState().dayBeforeMonth ? 'dayFirst' : 'monthFirst';
  return format(parseISO(iso.slice(0, 10)), DATE_PATTERNS[style][order]);
}

/** Just before midnight, a train at 00:10 is tonight's to a rider, and "Tomorrow" would mislead. */
const SAME_NIGHT_MS = 90 * 60_000;

/** The day of a time that is not today's. */
export function formatDayUnlessToday(iso: string, nowMs: number): string | undefined {
  const days = calendarDaysUntil(iso, nowMs);
  if (days === 0 || Math.abs(Date.parse(iso) - nowMs) <= SAME_NIGHT_MS) return undefined;
  return days === 1 ? t('day.tomorrow') : formatDate(iso);
}

/** The time, after the date when that is not today's. */
export function formatDateTime(iso: string, nowMs: number): string {
  return calendarDaysUntil(iso, nowMs) === 0
    ? formatTime(iso)
    : `${formatDate(iso)}, ${formatTime(iso)}`;
}

/** Further off, the time itself says more than a countdown. */
const MAX_COUNTDOWN_MIN = 99;

export function countdownLabel(minutes: number | null): { text: string; spoken: string } | null {
  if (minutes === null || minutes > MAX_COUNTDOWN_MIN) return null;
  if (minutes === 0) return { text: t('countdown.now'), spoken: t('countdown.spokenNow') };
  return {
    text: t('countdown.minutes', { count: minutes }),
    spoken: t('countdown.spokenMinutes', { count: minutes }),
  };
}

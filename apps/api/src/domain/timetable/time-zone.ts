import { tzOffset } from '@date-fns/tz';
import { LRUCache } from 'lru-cache';

const MINUTE_MS = 60_000;
const HOUR_MS = 3_600_000;
export const DAY_MS = 86_400_000;

/** Clocks change only on a quarter of an hour, so one look-up serves the whole quarter. */
const QUARTER_HOUR_MS = 15 * MINUTE_MS;
const MAX_CACHED_OFFSETS = 40_000;

interface ZoneOffset {
  offsetMs: number;
  /** `YYYY-MM-DD`. */
  date: string;
  /** Such as `-05:00`. */
  suffix: string;
}

const offsetCacheByZone = new Map<string, Map<number, ZoneOffset>>();
const TWO_DIGITS = Array.from({ length: 60 }, (_, value) => String(value).padStart(2, '0'));

function zoneOffsetAt(ms: number, zone: string): ZoneOffset {
  let offsetCache = offsetCacheByZone.get(zone);
  if (!offsetCache || offsetCache.size > MAX_CACHED_OFFSETS)
    offsetCacheByZone.set(zone, (offsetCache = new Map()));
  const index = Math.floor(ms / QUARTER_HOUR_MS);
  let offset = offsetCache.get(index);
  if (!offset) {
    const minutes = Math.round(tzOffset(zone, new Date(ms)));
    const size = Math.abs(minutes);
    offset = {
      offsetMs: minutes * MINUTE_MS,
      date: utcDate(ms + minutes * MINUTE_MS),
      suffix: `${minutes < 0 ? '-' : '+'}${TWO_DIGITS[Math.floor(size / 60)]}:${TWO_DIGITS[size % 60]}`,
    };
    offsetCache.set(index, offset);
  }
  return offset;
}

function utcDate(ms: number): string {
  return new Date(ms).toISOString().slice(0, 10);
}

/** A moment as the zone's clocks show it, to the second: `2027-01-06T08:00:00-05:00`. */
export function isoInZone(ms: number, zone: string): string {
  const { offsetMs, date, suffix } = zoneOffsetAt(ms, zone);
  const seconds = Math.floor(((ms + offsetMs) % DAY_MS) / 1000);
  const hh = TWO_DIGITS[Math.floor(seconds / 3600)];
  const mm = TWO_DIGITS[Math.floor(seconds / 60) % 60];
  return `${date}T${hh}:${mm}:${TWO_DIGITS[seconds % 60]}${suffix}`;
}

/** The zone's calendar date at a moment, as `YYYY-MM-DD`. */
export function localDate(ms: number, zone: string): string {
  return zoneOffsetAt(ms, zone).date;
}

/** Matching each live report shifts the same few dates, and parsing them is most of its cost. */
const shiftsByDate = new LRUCache<string, Map<number, string>>({ max: 1000 });

export function shiftDate(date: string, days: number): string {
  const shifts = shiftsByDate.get(date) ?? shiftsByDate.set(date, new Map()).get(date)!;
  if (!shifts.has(days)) shifts.set(days, utcDate(Date.parse(date) + days * DAY_MS));
  return shifts.get(days)!;
}

/**
 * The moment at which the zone's clocks show `wallClock`, given as if it were UTC. In the hour that
 * repeats in autumn it is the one closer to `near`.
 */
export function wallClockToInstant(wallClock: number, zone: string, near = wallClock): number {
  const before = wallClock - zoneOffsetAt(wallClock - DAY_MS, zone).offsetMs;
  const after = wallClock - zoneOffsetAt(wallClock + DAY_MS, zone).offsetMs;
  if (before === after) return before;
  const candidates = [before, after];
  const real = candidates.filter((ms) => ms + zoneOffsetAt(ms, zone).offsetMs === wallClock);
  return real.sort((a, b) => Math.abs(a - near) - Math.abs(b - near))[0] ?? candidates[0]!;
}

/** The moment that a service date's GTFS times count from: twelve hours before local noon. */
export function serviceDayOrigin(serviceDate: string, zone: string): number {
  return wallClockToInstant(Date.parse(serviceDate) + 12 * HOUR_MS, zone) - 12 * HOUR_MS;
}

const zoneNames = new LRUCache<string, string>({
  max: 1000,
  memoMethod(timeZone): string {
    try {
      const format = new Intl.DateTimeFormat('en', { timeZone, timeZoneName: 'shortGeneric' });
      return format.formatToParts().find(({ type }) => type === 'timeZoneName')!.value;
    } catch {
      return '';
    }
  },
});

/** A name that holds all year, such as `CT`. Empty for text that names no zone. */
export function timeZoneName(zone: string): string {
  return zoneNames.memo(zone);
}

export function isTimeZone(text: string): boolean {
  return timeZoneName(text) !== '';
}

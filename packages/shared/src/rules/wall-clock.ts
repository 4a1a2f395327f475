/**
 * Reads times as the station clock shows them. Every time carries its own UTC offset, so the
 * device's zone plays no part.
 */

const OFFSET = /(?:Z|([+-])(\d\d):(\d\d))$/;

function offsetMs(iso: string): number {
  const [, sign, hours = 0, minutes = 0] = OFFSET.exec(iso) ?? [];
  return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes)) * 60_000;
}

/** `hh:mm` on the 24-hour clock. */
export function formatClockTime(iso: string): string {
  return iso.slice(11, 16);
}

/** The moment `ms`, written with the same UTC offset as `like`. */
export function isoWithOffsetOf(like: string, ms: number): string {
  return new Date(ms + offsetMs(like)).toISOString().slice(0, 19) + OFFSET.exec(like)![0];
}

/** Calendar days from the day of `nowMs` to the day of `iso`: 0 today, 1 tomorrow. */
export function calendarDaysUntil(iso: string, nowMs: number): number {
  const today = isoWithOffsetOf(iso, nowMs).slice(0, 10);
  return (Date.parse(iso.slice(0, 10)) - Date.parse(today)) / 86_400_000;
}

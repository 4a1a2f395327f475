import type { Departure } from '@rail/shared/calls/departures';
import { dateText } from './times';

/** A day's trains under their hours. An hour after midnight says which date it belongs to. */
export function byHour(trains: Departure[], date: string): { title: string; items: Departure[] }[] {
  const hours = new Map<string, Departure[]>();
  for (const train of trains) {
    const at = train.scheduledAt;
    const hour = `${at.slice(11, 13)}:00`;
    const title = at.startsWith(date) ? hour : `${dateText(at)}, ${hour}`;
    hours.set(title, [...(hours.get(title) ?? []), train]);
  }
  return [...hours].map(([title, items]) => ({ title, items }));
}

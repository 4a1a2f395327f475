import type { Departure } from '@rail/shared/calls/departures';
import { clockText } from '@rail/shared/rules/wall-clock';

/** One day's trains under their hours. */
export function byHour(trains: Departure[]): { title: string; items: Departure[] }[] {
  const hourOf = (train: Departure): string => clockText(train.scheduledAt).replace(/\d\d$/, '00');
  return [...new Set(trains.map(hourOf))].map((title) => ({
    title,
    items: trains.filter((train) => hourOf(train) === title),
  }));
}

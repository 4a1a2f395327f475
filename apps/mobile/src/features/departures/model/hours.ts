import type { DayTimetableReply, Departure } from '@rail/shared/schemas/departures';
import { isoWithOffsetOf, formatClockTime } from '@rail/shared/rules/wall-clock';

/** One day's trains under their hours. */
export function groupByHour(trains: Departure[]): { title: string; items: Departure[] }[] {
  const hourOf = (train: Departure): string =>
    formatClockTime(train.scheduledAt).replace(/\d\d$/, '00');
  return [...new Set(trains.map(hourOf))].map((title) => ({
    title,
    items: trains.filter((train) => hourOf(train) === title),
  }));
}

/** The operator's date now. A kept reply's own `today` may be long past. */
export function operatorToday({ today, departures }: DayTimetableReply, nowMs: number): string {
  const last = departures.at(-1);
  return last ? isoWithOffsetOf(last.scheduledAt, nowMs).slice(0, 10) : today;
}

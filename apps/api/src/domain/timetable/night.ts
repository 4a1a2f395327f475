import { DAY_MS, wallClockToInstant } from './time-zone';

const HOUR_MS = 3_600_000;

/**
 * The moment at which the night that follows `date` gives way to the next morning. Trains before
 * 03:00 always belong to the night, and those from 05:00 never do. Between those hours the longest
 * pause divides them, so `departures` should run from the evening on into the morning, in order.
 */
export function endOfNight(departures: readonly number[], date: string, zone: string): number {
  const [earliest, latest] = [3, 5].map((hour) =>
    wallClockToInstant(Date.parse(date) + DAY_MS + hour * HOUR_MS, zone),
  ) as [number, number];
  const times = [
    departures.findLast((time) => time < earliest) ?? earliest - DAY_MS,
    ...departures.filter((time) => time >= earliest && time < latest),
    // A long pause after 06:00 does not make the morning’s first train a night train.
    Math.min(departures.find((time) => time >= latest) ?? Infinity, latest + HOUR_MS),
  ];
  const pauses = times.slice(1).map((time, at) => time - times[at]!);
  return Math.max(earliest, times[pauses.indexOf(Math.max(...pauses))]! + 1);
}

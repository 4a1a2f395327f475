import { parse } from 'date-fns';
import { wallClockToInstant } from '../../domain/timetable/time-zone';

export const EASTERN_TIME_ZONE = 'America/New_York';

const MONTHS = 'JanFebMarAprMayJunJulAugSepOctNovDec';
const TRAIN_TIME = /^(\d\d)-([A-Z][a-z]{2})-(\d{4}) (\d\d):(\d\d):(\d\d) ([AP])M$/;

/**
 * Reads `26-Oct-2024 06:27:46 PM`, which is Eastern time with no offset. In the hour that repeats
 * in autumn it is the moment closer to `near`.
 */
export function parseTrainTime(text: string, near: number): number | undefined {
  const [, day, month = '?', year, hour, minute, second, half] = TRAIN_TIME.exec(text) ?? [];
  const wallClock = Date.UTC(
    Number(year),
    MONTHS.indexOf(month) / 3,
    Number(day),
    (Number(hour) % 12) + (half === 'P' ? 12 : 0),
    Number(minute),
    Number(second),
  );
  return MONTHS.includes(month) && wallClock > 0
    ? wallClockToInstant(wallClock, EASTERN_TIME_ZONE, near)
    : undefined;
}

/** Reads a message's UTC time, such as `9/13/2024 9:31:00 AM`. */
export function parseMessageTime(text: string): number | undefined {
  return parse(`${text} Z`, 'M/d/yyyy h:mm:ss a X', 0).getTime() || undefined;
}

import { isoWithOffsetOf } from '@rail/shared/rules/wall-clock';
import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { formatDate, formatTime } from '@/lib/times';
import type { BoardRow } from './rows';

/** A rider who asks for an earlier time than this on some day means that day's night. */
const NIGHT_ENDS = '03:00';

/** The time that each mode starts with, until the rider chooses one. */
const DEFAULTS = {
  leaveAt: { fromNowMs: 0, otherDays: '00:00' },
  arriveBy: { fromNowMs: 2 * 3_600_000, otherDays: '09:00' },
};

export interface TimetableQuery {
  mode: 'leaveAt' | 'arriveBy';
  /** `hh:mm` on the station's clock. Unset until the rider chooses one. */
  time?: string;
}

export function dateAfter(date: string, days: number): string {
  return formatISO(addDays(parseISO(date), days), { representation: 'date' });
}

/** The time now on the station's clock, going by the offset of the train nearest to it. */
export function stationNow(rows: BoardRow[], nowMs: number): string | undefined {
  const nearest = rows.find(({ scheduledAt }) => Date.parse(scheduledAt) >= nowMs) ?? rows.at(-1);
  return nearest && isoWithOffsetOf(nearest.scheduledAt, nowMs);
}

/** One day's rows under their hours. The hours after its midnight carry their date. */
export function groupByHour(
  rows: BoardRow[],
  date: string,
): { title: string; items: BoardRow[] }[] {
  const hourOf = (row: BoardRow): string => `${row.scheduledAt.slice(0, 13)}:00`;
  return [...new Set(rows.map(hourOf))].map((hour) => ({
    title: hour.startsWith(date) ? formatTime(hour) : `${formatDate(hour)}, ${formatTime(hour)}`,
    items: rows.filter((row) => hourOf(row) === hour),
  }));
}

/** The date and time, with no offset, that the query means on `date`. */
function wallTimeOf(
  date: string,
  { mode, time }: TimetableQuery,
  nowToday: string | undefined,
): string {
  if (time) {
    const stillThatNight = nowToday !== undefined && nowToday.slice(11, 16) < NIGHT_ENDS;
    return `${time < NIGHT_ENDS && !stillThatNight ? dateAfter(date, 1) : date}T${time}`;
  }
  if (!nowToday) return `${date}T${DEFAULTS[mode].otherDays}`;
  return isoWithOffsetOf(nowToday, Date.parse(nowToday) + DEFAULTS[mode].fromNowMs).slice(0, 16);
}

interface Selection {
  wallTime: string;
  /** For "Arrive by", the one that leaves last comes first. */
  rows: BoardRow[];
  /** How many are hidden because they leave before the chosen time, or have left. */
  earlierCount: number;
}

export function selectRows(
  day: { date: string; rows: BoardRow[] },
  query: TimetableQuery,
  now: string | undefined,
  showEarlier: boolean,
): Selection {
  const nowToday = now?.startsWith(day.date) ? now : undefined;
  const wallTime = wallTimeOf(day.date, query, nowToday);
  const arriveBy = query.mode === 'arriveBy';
  const matching = arriveBy
    ? day.rows.filter(({ arrivesAt }) => arrivesAt && arrivesAt.slice(0, 16) <= wallTime).reverse()
    : day.rows;
  const earliest = arriveBy ? (nowToday?.slice(0, 16) ?? '') : wallTime;
  const rows = matching.filter(({ scheduledAt }) => showEarlier || scheduledAt >= earliest);
  return { wallTime, rows, earlierCount: matching.length - rows.length };
}

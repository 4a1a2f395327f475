import { isoWithOffsetOf } from '@rail/shared/rules/wall-clock';
import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { expectedAt } from '@/lib/staleness';
import { formatDate, formatTime } from '@/lib/times';
import { mergeBoardRows, type BoardRow } from './rows';
import { isBeyondSearch, type Search } from './search';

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
  /** When the rider chose the mode. A deadline that they have not set counts from then. */
  askedAt?: string;
}

export function dateAfter(date: string, days: number): string {
  return formatISO(addDays(parseISO(date), days), { representation: 'date' });
}

/** The time now on the station's clock, going by the offset of the train nearest to it. */
export function nowInStationZone(rows: BoardRow[], nowMs: number): string | undefined {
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
export function wallTimeOf(
  date: string,
  { mode, time, askedAt }: TimetableQuery,
  nowToday: string | undefined,
): string {
  if (time) {
    const stillThatNight = nowToday !== undefined && nowToday.slice(11, 16) < NIGHT_ENDS;
    return `${time < NIGHT_ENDS && !stillThatNight ? dateAfter(date, 1) : date}T${time}`;
  }
  if (!nowToday) return `${date}T${DEFAULTS[mode].otherDays}`;
  const start = mode === 'arriveBy' ? (askedAt ?? nowToday) : nowToday;
  return isoWithOffsetOf(nowToday, Date.parse(start) + DEFAULTS[mode].fromNowMs).slice(0, 16);
}

interface Selection {
  wallTime: string;
  /** For "Arrive by", the one that leaves last comes first. */
  rows: BoardRow[];
  /** How many are hidden because they leave before the chosen time, or have left. */
  earlierCount: number;
}

interface Day {
  date: string;
  rows: BoardRow[];
}

/** The day's plan, with the search's rows in place of those that it covered from `earliest` on. */
function withSearch({ date, rows }: Day, search: Search, earliest: string): BoardRow[] {
  const lastAt = rows.at(-1)?.scheduledAt ?? '';
  const found = search.rows.filter(
    ({ scheduledAt }) =>
      scheduledAt.startsWith(date) || (scheduledAt > date && scheduledAt <= lastAt),
  );
  const planned = rows.filter((row) => row.scheduledAt < earliest || isBeyondSearch(row, search));
  return mergeBoardRows(found, planned);
}

export function selectTimetableRows(
  day: Day,
  query: TimetableQuery,
  now: string | undefined,
  showEarlier: boolean,
  search?: Search,
): Selection {
  const nowToday = now?.startsWith(day.date) ? now : undefined;
  const wallTime = wallTimeOf(day.date, query, nowToday);
  const arriveBy = query.mode === 'arriveBy';
  const earliest = arriveBy ? (nowToday?.slice(0, 16) ?? '') : wallTime;
  const all = search ? withSearch(day, search, earliest) : day.rows;
  const matching = arriveBy
    ? all.filter(({ arrivesAt }) => arrivesAt && arrivesAt.slice(0, 16) <= wallTime).reverse()
    : all;
  const rows = matching.filter((row) => showEarlier || expectedAt(row) >= earliest);
  return { wallTime, rows, earlierCount: matching.length - rows.length };
}

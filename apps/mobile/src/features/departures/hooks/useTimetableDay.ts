import type { ServiceAlert } from '@rail/shared/schemas/alerts';
import { useState } from 'react';
import { useDayTimetable } from '@/api/boards';
import { dayConnectionsResource } from '@/api/connections';
import { useApiResource } from '@/api/resource';
import { serverNow } from '@/storage/serverClock';
import { connectionRow, mergeBoardRows, type BoardRow } from '../model/rows';
import { nowInStationZone } from '../model/timetable';
import { useOfflineTimetable } from '../store/offlineTimetables';

export interface TimetableDay {
  date: string;
  /** Direct trains and connections, on to the last of the night. */
  rows: BoardRow[];
  alerts: ServiceAlert[];
  /** There is a To, but its connections could not be loaded. */
  directOnly: boolean;
}

interface DayState {
  day: TimetableDay | undefined;
  error: Error | null;
  /** The time on the station's clock, once any train has given its offset. */
  now: string | undefined;
}

/** With no date, the server's today, or the day last stored as such. */
function useDay(
  fromId: string,
  toId: string | undefined,
  date: string | undefined,
  wantedDate?: string,
): DayState {
  const direct = useDayTimetable(fromId, { to: toId, date });
  const search = useApiResource(dayConnectionsResource(fromId, toId, date));
  const savedDays = useOfflineTimetable(fromId, toId, search.fromCache);
  const error = direct.error ?? search.error;

  // Copies on the phone may be of different days, so only those of one date are put together.
  const plans = [search.reply ?? [], savedDays].flat();
  const shownDate = wantedDate ?? direct.reply?.date ?? plans[0]?.date;
  const trains = direct.reply?.date === shownDate ? direct.reply : undefined;
  const plan = plans.find((day) => day.date === shownDate);
  const rows = mergeBoardRows(
    [trains?.departures ?? [], trains?.afterMidnight ?? []].flat(),
    plan?.connections.map(connectionRow) ?? [],
  );
  const directOnly = toId !== undefined && !plan;
  const ready =
    shownDate && (plan || (trains && (!directOnly || search.error || direct.fromCache)));
  return {
    day: ready ? { date: shownDate, rows, alerts: trains?.alerts ?? [], directOnly } : undefined,
    error,
    now: nowInStationZone(rows, serverNow()),
  };
}

interface TimetableModel extends DayState {
  /** Only a reply tells the operator's date, so there are no days before the first. */
  days: { today: string; selected: string; onSelect: (date: string) => void } | undefined;
}

export function useTimetableDay(fromId: string, toId: string | undefined): TimetableModel {
  const [picked, onSelect] = useState<string>();
  const { day: first, now } = useDay(fromId, toId, undefined);
  const today = now?.slice(0, 10) ?? first?.date;
  const selected = picked ?? today;
  const state = useDay(fromId, toId, selected === first?.date ? undefined : selected, selected);
  return {
    ...state,
    now,
    days: today ? { today, selected: picked ?? today, onSelect } : undefined,
  };
}

import type { DayTimetableReply } from '@rail/shared/schemas/departures';
import { useState } from 'react';
import { useDayTimetable } from '@/api/boards';
import type { ResourceState } from '@/api/resource';
import { serverNow } from '@/storage/serverClock';
import { operatorToday } from '../model/hours';

interface TimetableDay extends ResourceState<DayTimetableReply> {
  /** Only a reply tells the operator's date, so there are no days before the first. */
  days: { today: string; selected: string; onSelect: (date: string) => void } | undefined;
}

export function useTimetableDay(fromId: string, to: string | undefined): TimetableDay {
  const [picked, onSelect] = useState<string>();
  const first = useDayTimetable(fromId, { to }).reply;
  const today = first && operatorToday(first, serverNow());
  const date = picked ?? today;
  const fetched = useDayTimetable(fromId, { to, date: date === first?.date ? undefined : date });
  return { ...fetched, days: today ? { today, selected: picked ?? today, onSelect } : undefined };
}

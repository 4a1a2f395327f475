import type { DayTimetableReply } from '@rail/shared/calls/departures';
import { useState } from 'react';
import { useDayTimetable } from '@/services/boards';
import type { Fetched } from '@/services/replies';
import { serverNow } from '@/services/serverClock';
import { todayBy } from '../model/hours';

interface TimetableDay extends Fetched<DayTimetableReply> {
  /** Only a reply tells the operator's date, so there are no days before the first. */
  days: { today: string; chosen: string; onChoose: (date: string) => void } | undefined;
}

export function useTimetableDay(fromId: string, to: string | undefined): TimetableDay {
  const [picked, onChoose] = useState<string>();
  const first = useDayTimetable(fromId, { to }).reply;
  const today = first && todayBy(first, serverNow());
  const date = picked ?? today;
  const fetched = useDayTimetable(fromId, { to, date: date === first?.date ? undefined : date });
  return { ...fetched, days: today ? { today, chosen: picked ?? today, onChoose } : undefined };
}

import {
  boardReply,
  dayTimetableReply,
  departedReply,
  type BoardReply,
  type DayTimetableReply,
  type DepartedReply,
} from '@rail/shared/calls/departures';
import { useReply, type Fetched } from './replies';

function at(stationId: string, call: string): string {
  return `/v1/stations/${encodeURIComponent(stationId)}/${call}`;
}

export function useBoard(stationId: string, to?: string): Fetched<BoardReply> {
  const url = at(stationId, 'departures');
  return useReply({ schema: boardReply, url, params: { to }, shelf: 'board' });
}

export function useDeparted(stationId: string): Fetched<DepartedReply> {
  return useReply({ schema: departedReply, url: at(stationId, 'departed'), shelf: 'departed' });
}

/** One day's plan: today's, when no date is given. */
export function useDayTimetable(
  stationId: string,
  params: { to?: string; date?: string },
): Fetched<DayTimetableReply> {
  const url = at(stationId, 'timetable');
  return useReply({ schema: dayTimetableReply, url, params, shelf: 'timetable', lastsMs: 60_000 });
}

import {
  boardReply,
  dayTimetableReply,
  departedReply,
  type BoardReply,
  type DayTimetableReply,
  type DepartedReply,
} from '@rail/shared/schemas/departures';
import { offlineCache } from './offlineCache';
import { useApiResource, type ResourceState } from './resource';

function stationUrl(stationId: string, resource: string): string {
  return `/v1/stations/${encodeURIComponent(stationId)}/${resource}`;
}

export function useBoard(stationId: string, to?: string): ResourceState<BoardReply> {
  const url = stationUrl(stationId, 'departures');
  return useApiResource({ schema: boardReply, url, params: { to }, cache: offlineCache.board });
}

export function useDepartedTrains(stationId: string): ResourceState<DepartedReply> {
  return useApiResource({
    schema: departedReply,
    url: stationUrl(stationId, 'departed'),
    cache: offlineCache.departed,
  });
}

/** One day's plan: today's, when no date is given. */
export function useDayTimetable(
  stationId: string,
  params: { to?: string; date?: string },
): ResourceState<DayTimetableReply> {
  const url = stationUrl(stationId, 'timetable');
  return useApiResource({
    schema: dayTimetableReply,
    url,
    params,
    cache: offlineCache.timetable,
    staleTimeMs: 60_000,
  });
}

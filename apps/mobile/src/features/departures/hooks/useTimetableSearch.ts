import { connectionsResource } from '@/api/connections';
import { useApiResource } from '@/api/resource';
import { useDataFreshness } from '@/components/rail/useDataFreshness';
import { searchOf, type Search } from '../model/search';
import { wallTimeOf, type TimetableQuery } from '../model/timetable';

interface TimetableSearch {
  search?: Search;
  searching?: boolean;
  failed?: boolean;
}

/** The live answer to a Timetable query. It needs a To, and `nowToday`, which other days lack. */
export function useTimetableSearch(
  fromId: string,
  toId: string | undefined,
  query: TimetableQuery,
  nowToday: string | undefined,
): TimetableSearch {
  const wallTime = nowToday && wallTimeOf(nowToday.slice(0, 10), query, nowToday);
  const fromNow = connectionsResource(fromId, nowToday && toId);
  const time =
    query.mode === 'arriveBy'
      ? { arriveBy: `${wallTime}:59` }
      : query.time && { departAt: `${wallTime}:00` };
  // A search for a chosen time is not stored, since it would push out those of the home screen.
  const resource = useApiResource(
    time ? { ...fromNow, params: { ...fromNow.params, ...time }, cache: undefined } : fromNow,
  );
  const freshness = useDataFreshness(resource);
  if (!nowToday || !toId) return {};

  const { reply, receivedMs } = resource;
  const atMs = time ? Date.parse(`${wallTime}${nowToday.slice(16)}`) : receivedMs;
  const failed = freshness.refreshProblem !== null;
  return {
    search: reply && searchOf(reply, freshness, query.mode, atMs),
    searching: !reply && !failed,
    failed,
  };
}

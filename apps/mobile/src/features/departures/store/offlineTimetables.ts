import type { DayConnectionsReply } from '@rail/shared/schemas/connections';
import { useQueries, useQuery } from '@tanstack/react-query';
import { Mutex } from 'async-mutex';
import { request } from '@/api/client';
import { dayConnectionsResource } from '@/api/connections';
import { offlineCache } from '@/api/offlineCache';
import { queryClient } from '@/api/queryClient';
import { serverNow } from '@/storage/serverClock';
import { dateAfter } from '../model/timetable';
import { reverseStationPair, type StationPair } from '../model/stationPairs';

const CHECK_MS = 5 * 60_000;
const NO_PLAN: DayConnectionsReply[] = [];

/** One at a time, so that they do not hold up the board's own requests. */
const downloads = new Mutex();

const planKey = (fromId: string, toId: string | undefined): string =>
  JSON.stringify([fromId, toId]);
const hourOf = (ms: number): number => Math.floor(ms / 3_600_000);

/** Downloads today and tomorrow, at most once in each hour of the clock, so also after midnight. */
async function downloadPlan({ fromId, toId }: StationPair): Promise<null> {
  const key = planKey(fromId, toId);
  const storedMs = await offlineCache.savedPlans.receivedMs(key);
  if (storedMs !== undefined && hourOf(storedMs) === hourOf(serverNow())) return null;
  const download = (date?: string): Promise<DayConnectionsReply> => {
    const { schema, url, params } = dayConnectionsResource(fromId, toId, date);
    return request(schema, { url, params });
  };
  const today = await download();
  const tomorrow = await download(dateAfter(today.date, 1));
  await offlineCache.savedPlans.set(key, [today, tomorrow], serverNow());
  await queryClient.invalidateQueries({ queryKey: ['saved-plan', key] });
  return null;
}

/** Keeps each saved trip's plan on the phone, both ways. */
export function useOfflineTimetableDownloads(trips: StationPair[]): void {
  useQueries({
    queries: [...trips, ...trips.map(reverseStationPair)].map((trip) => ({
      queryKey: ['plan-download', trip],
      queryFn: () => downloads.runExclusive(() => downloadPlan(trip)),
      refetchInterval: CHECK_MS,
    })),
  });
}

/** The days stored for a saved trip. They are read from the disk only once they are `needed`. */
export function useOfflineTimetable(
  fromId: string,
  toId: string | undefined,
  needed: boolean,
): DayConnectionsReply[] {
  const key = planKey(fromId, toId);
  const { data } = useQuery({
    queryKey: ['saved-plan', key],
    queryFn: () => offlineCache.savedPlans.get(key),
    staleTime: Infinity,
    enabled: needed && toId !== undefined,
  });
  return (needed && data?.reply) || NO_PLAN;
}

import type { Freshness } from '@rail/shared/schemas/departures';
import { useConnectivity } from '@/platform/connectivity';
import type { ResourceState } from '@/api/resource';
import { useServerNow } from '@/storage/serverClock';
import { stalenessOf, type Staleness } from '@/lib/staleness';

const TICK_MS = 5000;

/** How far what is on screen can be trusted, recomputed as the server's clock moves. */
export interface DataFreshness extends Staleness {
  nowMs: number;
  receivedMs: number;
  /** Why it is not being refreshed, once that is known. */
  refreshProblem: 'offline' | 'unreachable' | null;
}

export function useDataFreshness({
  reply,
  receivedMs,
  fromCache,
  error,
}: ResourceState<Partial<Freshness>>): DataFreshness {
  const nowMs = useServerNow(TICK_MS);
  const offline = useConnectivity((network) => network.offline);
  const refreshProblem = offline ? 'offline' : error && 'unreachable';
  const replyFreshness = { feed: reply?.feed ?? 'Timetable', updatedAt: reply?.updatedAt ?? null };
  const staleness = stalenessOf(
    replyFreshness,
    { receivedMs, notRefreshing: fromCache || !!refreshProblem },
    nowMs,
  );
  return { ...staleness, nowMs, receivedMs, refreshProblem };
}

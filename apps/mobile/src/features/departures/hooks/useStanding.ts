import type { Freshness } from '@rail/shared/calls/departures';
import { useConnectivity } from '@/services/connectivity';
import type { Fetched } from '@/services/replies';
import { useServerNow } from '@/services/serverClock';
import { standingOf, type Standing } from '../model/standing';

const TICK_MS = 5000;

/** How far what is on screen can be trusted, judged anew as the server's clock moves. */
export interface Moment extends Standing {
  nowMs: number;
  receivedMs: number;
  updatedAt: string | null;
  /** Why it is not being refreshed, once that is known. */
  trouble: 'offline' | 'unreachable' | null;
}

export function useStanding({ reply, receivedMs, restored, error }: Fetched<Freshness>): Moment {
  const nowMs = useServerNow(TICK_MS);
  const offline = useConnectivity((network) => network.offline);
  const trouble = offline ? 'offline' : error && 'unreachable';
  const freshness = reply ?? { feed: 'Timetable', updatedAt: null };
  const standing = standingOf(freshness, { receivedMs, cutOff: restored || !!trouble }, nowMs);
  return { ...standing, nowMs, receivedMs, updatedAt: freshness.updatedAt, trouble };
}

import { queryOptions, useQuery, type UseQueryOptions } from '@tanstack/react-query';
import type { ZodType } from 'zod';
import { ask } from './backend';
import { useInView } from './inView';
import { keepReply, keptInMemory, keptReply, type Shelf } from './keptReplies';
import { queries } from './queries';
import { serverNow } from './serverClock';

const REFRESH_MS = 30_000;

/** A public read of the backend. */
export interface Resource<Reply> {
  schema: ZodType<Reply>;
  url: string;
  params?: Record<string, string | undefined>;
  /** Where its last reply is kept on disk, if it is. */
  shelf?: Shelf;
  /** How long a reply stays good, for what does not change from minute to minute. */
  lastsMs?: number;
}

export interface Fetched<Reply> {
  reply: Reply | undefined;
  /** When the reply came, on the server's clock. */
  receivedMs: number;
  /** The reply is the copy on disk. */
  restored: boolean;
  /** Why the latest try failed, if it did. */
  error: Error | null;
}

function idOf({ url, params }: Resource<unknown>): string {
  return JSON.stringify([url, params]);
}

/** Polls every 30 s while the app is in front. A lasting reply is polled only after a failure. */
export function queryOf<Reply>(resource: Resource<Reply>): UseQueryOptions<Reply> {
  const { schema, url, params, shelf, lastsMs } = resource;
  return queryOptions<Reply>({
    queryKey: ['reply', idOf(resource)],
    queryFn: async () => {
      const reply = await ask(schema, { url, params });
      if (shelf) void keepReply(shelf, idOf(resource), reply, serverNow());
      return reply;
    },
    staleTime: lastsMs,
    refetchInterval: ({ state }) => (lastsMs && !state.error ? false : REFRESH_MS),
  });
}

/** The latest reply, or the copy on disk until one comes. Only the screen in view polls. */
export function useReply<Reply>(resource: Resource<Reply>): Fetched<Reply> {
  const { shelf, schema } = resource;
  const { data, dataUpdatedAt, error } = useQuery({
    ...queryOf(resource),
    enabled: useInView(),
  });
  const wanted = shelf !== undefined && data === undefined;
  // The copy has a key of its own, so that nothing else can take it for a fresh reply.
  const kept = useQuery({
    queryKey: ['kept', idOf(resource)],
    queryFn: () => keptReply(shelf!, idOf(resource), schema),
    initialData: () => (wanted ? keptInMemory(shelf, idOf(resource), schema) : undefined),
    // Only a fresh reply changes the copy, and then that reply is shown.
    staleTime: Infinity,
    enabled: wanted,
  });
  if (data !== undefined) {
    const receivedMs = serverNow() - (Date.now() - dataUpdatedAt);
    return { reply: data, receivedMs, restored: false, error };
  }
  return {
    reply: undefined,
    receivedMs: 0,
    ...kept.data,
    restored: true,
    error: kept.isLoading ? null : error,
  };
}

/** Asks again for everything that the screen in view shows. Never rejects. */
export function refreshInView(): Promise<void> {
  return queries.refetchQueries({ queryKey: ['reply'], type: 'active' });
}

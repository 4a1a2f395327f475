import { queryOptions, useQuery, type UseQueryOptions } from '@tanstack/react-query';
import type { ZodType } from 'zod';
import { request } from './client';
import { useScreenInView } from '@/lib/screenInView';
import type { CacheBucket } from './cacheBucket';
import { RequestError } from './errors';
import { queryClient } from './queryClient';
import { serverNow } from '@/storage/serverClock';

const REFRESH_MS = 30_000;
const NO_REPLY_YET = new RequestError('unreachable');

/** A public read of the backend. */
export interface ApiResource<Reply> {
  schema: ZodType<Reply>;
  url: string;
  params?: Record<string, string | undefined>;
  /** Where its last reply is kept on disk, if it is. */
  cache?: CacheBucket<Reply>;
  /** How long a reply stays good, for what does not change from minute to minute. */
  staleTimeMs?: number;
  /** False while a parameter is still missing. */
  enabled?: boolean;
}

export interface ResourceState<Reply> {
  reply: Reply | undefined;
  /** When the reply came, on the server's clock. */
  receivedMs: number;
  /** The reply is the copy on disk. */
  fromCache: boolean;
  /** Why the latest try failed, if it did. */
  error: Error | null;
}

function resourceKey<Reply>({ url, params }: ApiResource<Reply>): string {
  return JSON.stringify([url, params]);
}

/** Polls every 30 s in the foreground. With `staleTimeMs`, it polls only after a failure. */
export function resourceQuery<Reply>(resource: ApiResource<Reply>): UseQueryOptions<Reply> {
  const { schema, url, params, cache, staleTimeMs } = resource;
  return queryOptions<Reply>({
    queryKey: ['reply', resourceKey(resource)],
    queryFn: async () => {
      const reply = await request(schema, { url, params });
      void cache?.set(resourceKey(resource), reply, serverNow());
      return reply;
    },
    staleTime: staleTimeMs,
    refetchInterval: ({ state }) => (staleTimeMs && !state.error ? false : REFRESH_MS),
  });
}

/** The latest reply, or the copy on disk until one comes. Only the screen in view polls. */
export function useApiResource<Reply>(resource: ApiResource<Reply>): ResourceState<Reply> {
  const { cache, enabled = true } = resource;
  const { data, dataUpdatedAt, error, errorUpdateCount } = useQuery({
    ...resourceQuery(resource),
    enabled: useScreenInView() && enabled,
  });
  const needsCache = enabled && cache !== undefined && data === undefined;
  // The copy has a key of its own, so that nothing else can take it for a fresh reply.
  const cached = useQuery({
    queryKey: ['cached', resourceKey(resource)],
    queryFn: () => cache!.get(resourceKey(resource)),
    initialData: () => (needsCache ? cache.peek(resourceKey(resource)) : undefined),
    // Only a fresh reply changes the copy, and then that reply is shown.
    staleTime: Infinity,
    enabled: needsCache,
  });
  if (data !== undefined) {
    const receivedMs = serverNow() - (Date.now() - dataUpdatedAt);
    return { reply: data, receivedMs, fromCache: false, error };
  }
  // A query with no data forgets its error at each new try, and the copy's warning would blink.
  const earlierError = cached.data && errorUpdateCount > 0 ? NO_REPLY_YET : null;
  return {
    reply: undefined,
    receivedMs: 0,
    ...cached.data,
    fromCache: true,
    error: cached.isLoading ? null : (error ?? earlierError),
  };
}

/** Asks again for everything that the screen in view shows. Never rejects. */
export function refetchActiveResources(): Promise<void> {
  return queryClient.refetchQueries({ queryKey: ['reply'], type: 'active' });
}

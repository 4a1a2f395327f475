import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { queryClient } from '@/api/queryClient';

interface LazyModule<Module> {
  useModule(enabled?: boolean): UseQueryResult<Module>;
  preload(): void;
}

/**
 * Code that a browser fetches on first use. Unlike `React.lazy`, a failed fetch is tried again, and
 * what has loaded is drawn at once, where Suspense keeps its fallback for at least 300 ms.
 */
export function lazyModule<Module>(name: string, load: () => Promise<Module>): LazyModule<Module> {
  const query = {
    queryKey: ['module', name],
    queryFn: load,
    staleTime: Infinity,
    gcTime: Infinity,
  };
  return {
    useModule: (enabled = true) => useQuery({ ...query, enabled }),
    preload: () => void queryClient.prefetchQuery(query),
  };
}

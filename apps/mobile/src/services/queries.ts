import { focusManager, QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { useConnectivity } from './connectivity';

/** Nothing is held back for a connection: a call is made now, and fails now if it must. */
export const queries = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false },
    mutations: { networkMode: 'always' },
  },
});

/** Refreshes what is on screen when the app returns to the front or the network returns. */
export function refreshOnReturn(): () => void {
  const front = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state === 'active'),
  );
  const stopWatching = useConnectivity.subscribe(({ offline }, before) => {
    if (before.offline && !offline)
      void queries.refetchQueries({ type: 'active' }, { cancelRefetch: false });
  });
  return () => {
    front.remove();
    stopWatching();
  };
}

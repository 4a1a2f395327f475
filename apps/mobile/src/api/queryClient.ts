import { focusManager, QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { useConnectivity } from '@/platform/connectivity';

/** Nothing is held back for a connection: a call is made now, and fails now if it must. */
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false },
    mutations: { networkMode: 'always' },
  },
});

/** Refreshes what is on screen when the app returns to the front or the network returns. */
export function refetchOnResume(): () => void {
  const subscription = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state === 'active'),
  );
  const stopWatching = useConnectivity.subscribe(({ offline }, before) => {
    if (before.offline && !offline)
      void queryClient.refetchQueries({ type: 'active' }, { cancelRefetch: false });
  });
  return () => {
    subscription.remove();
    stopWatching();
  };
}

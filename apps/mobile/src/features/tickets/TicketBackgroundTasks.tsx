import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { deletePassFile } from '@/platform/passFile';
import { useSession } from '@/storage/session';
import { ticketActivator } from './activation/activatorInstance';
import { prepareBarcode } from './barcode/prepareBarcode';
import { watchTicketViews, useTicketViews } from './hooks/useTicketViews';
import { syncTickets, useTicketSync } from './hooks/useTicketSync';
import { preloadTicketScreens } from './preloadScreens';

/** Opens the stored tickets, keeps their status true, and has the likeliest barcode ready. */
export function TicketBackgroundTasks(): null {
  useTicketSync();
  useEffect(watchTicketViews, []);
  // The app may have been ended while the share sheet was open.
  useEffect(deletePassFile, []);
  useEffect(
    () =>
      useSession.subscribe(({ token }, before) => {
        if (token && before.token !== undefined && token !== before.token) void syncTickets();
      }),
    [],
  );

  const signedOut = useSession(({ token }) => token === null);
  const checking = useTicketViews(({ views }) =>
    Boolean(views?.some(({ displayStatus }) => displayStatus === 'Checking')),
  );
  useQuery({
    queryKey: ['activation-check'],
    queryFn: () => ticketActivator.resolvePending().then(() => null),
    enabled: checking && !signedOut,
    refetchInterval: ({ state }) => (state.error ? 8000 : 3000),
  });

  const first = useTicketViews(({ views }) => views?.[0]?.ticket);
  useEffect(() => {
    if (!first) return;
    void prepareBarcode(first).then(preloadTicketScreens);
  }, [first]);
  return null;
}

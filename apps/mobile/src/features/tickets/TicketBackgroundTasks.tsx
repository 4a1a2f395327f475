import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { deletePassFile } from '@/platform/passFile';
import { persistence } from '@/storage/persistence';
import { useSession } from '@/storage/session';
import { ticketActivator } from './activation/activatorInstance';
import { prepareBarcode } from './barcode/prepareBarcode';
import { watchTicketViews, useTicketViews } from './hooks/useTicketViews';
import { syncTickets, useTicketSync } from './hooks/useTicketSync';
import { useExpiryNotices } from './notices/useExpiryNotices';
import { preloadTicketScreens } from './preloadScreens';

/** Opens the stored tickets, keeps their status true, and has the likeliest barcode ready. */
export function TicketBackgroundTasks(): null {
  useTicketSync();
  useEffect(watchTicketViews, []);
  useExpiryNotices();
  // The app may have been ended while the share sheet was open.
  useEffect(deletePassFile, []);
  // Release 0.2.0 stored an encrypted drawing of one barcode. A failure is tried again next launch.
  useEffect(() => void persistence.removeItem('barcode-drawing').catch(Boolean), []);
  useEffect(
    () =>
      useSession.subscribe(({ token }, before) => {
        if (token && before.token !== undefined && token !== before.token) void syncTickets();
      }),
    [],
  );

  const signedOut = useSession(({ token }) => token === null);
  const checking = useTicketViews(({ views }) =>
    Boolean(views?.some((view) => view.displayStatus === 'Checking' && !view.otherAccount)),
  );
  useQuery({
    queryKey: ['activation-check'],
    queryFn: () => ticketActivator.resolvePending(useSession.getState().accountId).then(() => null),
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

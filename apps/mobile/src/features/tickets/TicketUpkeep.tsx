import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { discardPassFile } from '@/services/passFile';
import { useSession } from '@/services/session';
import { activationDesk } from './activation/phoneDesk';
import { prepareBarcode } from './barcode/prepareBarcode';
import { followTickets, useJudgedTickets } from './hooks/useJudgedTickets';
import { syncTickets, useTicketSync } from './hooks/useTicketSync';
import { preloadTicketScreens } from './preloadScreens';

/** Opens the stored tickets, keeps their status true, and has the likeliest barcode ready. */
export function TicketUpkeep(): null {
  useTicketSync();
  useEffect(followTickets, []);
  // The app may have been ended while the share sheet was open.
  useEffect(discardPassFile, []);
  useEffect(
    () =>
      useSession.subscribe(({ token }, before) => {
        if (token && before.token !== undefined && token !== before.token) void syncTickets();
      }),
    [],
  );

  const signedOut = useSession(({ token }) => token === null);
  const checking = useJudgedTickets(({ judged }) =>
    Boolean(judged?.some(({ standing }) => standing === 'Checking')),
  );
  useQuery({
    queryKey: ['activation-check'],
    queryFn: () => activationDesk.settle().then(() => null),
    enabled: checking && !signedOut,
    refetchInterval: ({ state }) => (state.error ? 8000 : 3000),
  });

  const first = useJudgedTickets(({ judged }) => judged?.[0]?.ticket);
  useEffect(() => {
    if (!first) return;
    void prepareBarcode(first).then(preloadTicketScreens);
  }, [first]);
  return null;
}

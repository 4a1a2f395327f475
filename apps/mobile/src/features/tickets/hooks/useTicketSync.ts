import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { queries } from '@/services/queries';
import { sessionToken } from '@/services/session';
import { ticketStore } from '../storedTickets';
import { ticketCalls } from '../ticketCalls';

/** It caches nothing: tickets go to the store alone. */
const SYNC = {
  queryKey: ['ticket-sync'],
  queryFn: async (): Promise<null> => {
    await ticketStore.open();
    if (await sessionToken()) await ticketStore.consult(ticketCalls.readAll);
    return null;
  },
};

/** Brings the stored tickets in line with the office, now and on each return to the app. */
export function useTicketSync(): UseQueryResult<null> {
  return useQuery(SYNC);
}

/** Reads the office's status of every ticket. A failure shows on the Tickets screen. */
export function syncTickets(): Promise<void> {
  return queries.refetchQueries({ queryKey: SYNC.queryKey });
}

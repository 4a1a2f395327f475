import { useIsFetching, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { sendRequest } from '@/api/client';
import { RequestError } from '@/api/errors';
import { queryClient } from '@/api/queryClient';
import { sessionToken } from '@/storage/session';
import { ticketStore } from '../storedTickets';
import { ticketsApi } from '../ticketsApi';

const queryKey = ['ticket-sync'];

/** Tickets go to the store alone, never to the query cache. */
async function sync(): Promise<null> {
  await ticketStore.open();
  if (await sessionToken()) {
    const { withheld } = await ticketStore.syncFromServer(ticketsApi.readAll);
    if (withheld) throw new RequestError('unavailable', 503, withheld);
  } else if (ticketStore.state.getState().tickets.length > 0) {
    // With no session there is no status to ask for, but any reply confirms the time.
    await sendRequest({ url: '/health' });
  }
  return null;
}

/** Brings the stored tickets in line with the office, now and on each return to the app. */
export function useTicketSync(): UseQueryResult<null> {
  return useQuery({ queryKey, queryFn: sync });
}

export function useIsSyncingTickets(): boolean {
  return useIsFetching({ queryKey }) > 0;
}

/** Reads the office's status of every ticket afresh. A failure shows on the Tickets screen. */
export async function syncTickets(): Promise<void> {
  // A sync that began before a sign-in or a restore would not see it.
  await queryClient.cancelQueries({ queryKey });
  await queryClient.refetchQueries({ queryKey });
}

import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useSignedIn } from '@/storage/session';
import type { TicketView } from '../model/ticketView';
import { ticketStore } from '../storedTickets';
import { ticketsApi } from '../ticketsApi';

const STATUS_CHECK_MS = 10_000;

/** Reads the ticket's status for as long as it is in view, so that a refund or a use shows. */
export function useStatusCheck(view: TicketView | undefined): void {
  const { id = '', status } = view?.ticket ?? {};
  const [focused, signedIn] = [useIsFocused(), useSignedIn()];
  useQuery({
    queryKey: ['ticket-check', id],
    queryFn: () => ticketStore.syncFromServer(() => ticketsApi.readOne(id)).then(() => null),
    enabled:
      focused && signedIn && !view?.otherAccount && (status === 'Active' || status === 'Ready'),
    refetchInterval: STATUS_CHECK_MS,
    notifyOnChangeProps: [],
  });
}

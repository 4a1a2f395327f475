import { useQuery } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import { keepScreenBright } from '@/platform/brightScreen';
import { router, useFocusEffect, useIsFocused } from 'expo-router';
import { ticketFilterOf, type TicketView } from '../model/ticketView';
import { useTicketScreenOpenStore } from '@/storage/ticketScreenOpenStore';
import { useSignedIn } from '@/storage/session';
import { ticketStore } from '../storedTickets';
import { ticketsApi } from '../ticketsApi';
import { useTicketViews } from './useTicketViews';

type OpenTicketState =
  | { kind: 'opening' | 'missing' }
  | {
      kind: 'shown';
      view: TicketView;
      /** Counted from 1, among the tickets under the same filter. */
      position: number;
      count: number;
      onPage: (step: number) => void;
    };

function markTicketOpen(): () => void {
  const releaseScreen = keepScreenBright();
  useTicketScreenOpenStore.setState({ open: true });
  return () => {
    releaseScreen();
    useTicketScreenOpenStore.setState({ open: false });
  };
}

const STATUS_CHECK_MS = 10_000;

/** Reads the ticket's status for as long as it is in view, so that a refund or a use shows. */
function useStatusCheck(view: TicketView | undefined): void {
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

/** The ticket in view stays in view when its status changes; only its neighbours change. */
export function useOpenTicket(id: string): OpenTicketState {
  useFocusEffect(markTicketOpen);
  const all = useTicketViews(({ views }) => views);

  const view = all?.find(({ ticket }) => ticket.id === id);
  useStatusCheck(view);
  const group = useMemo(
    () => all?.filter((other) => view && ticketFilterOf(other) === ticketFilterOf(view)) ?? [],
    [all, view],
  );
  const index = view ? group.indexOf(view) : 0;
  const onPage = useCallback(
    (step: number) => {
      const next = group[index + step];
      if (next) router.setParams({ id: next.ticket.id });
    },
    [group, index],
  );
  if (!view) return { kind: all ? 'missing' : 'opening' };
  return { kind: 'shown', view, position: index + 1, count: group.length, onPage };
}

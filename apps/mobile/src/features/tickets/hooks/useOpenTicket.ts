import { useCallback, useMemo } from 'react';
import { keepScreenBright } from '@/platform/brightScreen';
import { router, useFocusEffect } from 'expo-router';
import { ticketFilterOf, type TicketView } from '../model/ticketView';
import { useTicketScreenOpenStore } from '@/storage/ticketScreenOpenStore';
import { useStatusCheck } from './useStatusCheck';
import { useTicketViews } from './useTicketViews';

type OpenTicketState =
  | { kind: 'opening' | 'missing' }
  | {
      kind: 'shown';
      view: TicketView;
      /** Counted from 1, among the tickets under the same filter. Other accounts' are counted apart. */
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

/** The ticket in view stays in view when its status changes; only its neighbours change. */
export function useOpenTicket(id: string): OpenTicketState {
  useFocusEffect(markTicketOpen);
  const all = useTicketViews(({ views }) => views);

  const view = all?.find(({ ticket }) => ticket.id === id);
  useStatusCheck(view);
  const group = useMemo(
    () =>
      all?.filter(
        (other) =>
          other.otherAccount === view?.otherAccount &&
          ticketFilterOf(other) === ticketFilterOf(view),
      ) ?? [],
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

import { create } from 'zustand';
import { clockRestored, saveServerTime, serverTime } from '@/storage/serverClock';
import { useSession } from '@/storage/session';
import { ticketActivator } from '../activation/activatorInstance';
import { belongsToOtherAccount } from '../model/storedTicket';
import { compareTicketViews, toTicketView, type TicketView } from '../model/ticketView';
import { ticketStore } from '../storedTickets';

/**
 * The stored tickets with their current status, in display order; null until they have been read.
 * A view keeps its identity until it changes, so the passing seconds redraw nothing.
 */
export const useTicketViews = create<{ views: TicketView[] | null }>(() => ({ views: null }));

const COMPARED_FIELDS = ['displayStatus', 'warning', 'otherAccount'] as const;

export function refreshTicketViews(): void {
  const { phase, tickets } = ticketStore.state.getState();
  if (phase === 'opening') return;
  const before = useTicketViews.getState().views;
  const previousViews = new Map(before?.map((view) => [view.ticket, view]));
  const time = serverTime();
  const { accountId } = useSession.getState();
  const confirmedIds = ticketActivator.batches.unfinishedIds();
  let changed = before?.length !== tickets.length;
  const views = tickets.map((ticket) => {
    const previous = previousViews.get(ticket);
    const current = toTicketView(ticket, time, {
      waiting: confirmedIds.includes(ticket.id),
      otherAccount: belongsToOtherAccount(ticket, accountId),
    });
    if (previous && COMPARED_FIELDS.every((field) => previous[field] === current[field]))
      return previous;
    changed = true;
    return current;
  });
  if (!changed) return;
  // A ticket that has been seen to expire must stay expired in the next run.
  saveServerTime();
  useTicketViews.setState({ views: views.sort(compareTicketViews) });
}

/** Keeps `useTicketViews` current until the result is called. */
export function watchTicketViews(): () => void {
  const refresh = (): void => void clockRestored.then(refreshTicketViews);
  const timer = setInterval(refresh, 1000);
  const subscriptions = [ticketStore.state, ticketActivator.batches.state, useSession].map(
    (store) => store.subscribe(refresh),
  );
  refresh();
  return () => {
    clearInterval(timer);
    for (const unsubscribe of subscriptions) unsubscribe();
  };
}

import { create } from 'zustand';
import { clockRestored, saveServerTime, serverTime } from '@/storage/serverClock';
import { compareTicketViews, toTicketView, type TicketView } from '../model/ticketView';
import { ticketStore } from '../storedTickets';

/**
 * The stored tickets as they stand now, in display order; null until they have been read. An entry
 * keeps its identity until it changes, so the passing seconds redraw nothing.
 */
export const useTicketViews = create<{ views: TicketView[] | null }>(() => ({ views: null }));

export function refreshTicketViews(): void {
  const { phase, tickets } = ticketStore.state.getState();
  if (phase === 'opening') return;
  const before = useTicketViews.getState().views;
  const earlier = new Map(before?.map((entry) => [entry.ticket, entry]));
  const time = serverTime();
  let changed = !before;
  const views = tickets.map((ticket) => {
    const [previous, current] = [earlier.get(ticket), toTicketView(ticket, time)];
    if (previous?.displayStatus === current.displayStatus && previous.warning === current.warning)
      return previous;
    changed = true;
    return current;
  });
  if (!changed) return;
  // A ticket that has been seen to expire must stay expired in the next run.
  saveServerTime();
  useTicketViews.setState({ views: views.sort(compareTicketViews) });
}

/** Keeps `useJudgedTickets` up with the store and the clock until the result is called. */
export function watchTicketViews(): () => void {
  const refresh = (): void => void clockRestored.then(refreshTicketViews);
  const timer = setInterval(refresh, 1000);
  const unsubscribe = ticketStore.state.subscribe(refresh);
  refresh();
  return () => {
    clearInterval(timer);
    unsubscribe();
  };
}

import { create } from 'zustand';
import { clockRestored, keepServerTime, serverTime } from '@/services/serverClock';
import { inDisplayOrder, judge, type JudgedTicket } from '../model/standing';
import { ticketStore } from '../storedTickets';

/**
 * The stored tickets as they stand now, in display order; null until they have been read. An entry
 * keeps its identity until it changes, so the passing seconds redraw nothing.
 */
export const useJudgedTickets = create<{ judged: JudgedTicket[] | null }>(() => ({ judged: null }));

export function judgeAgain(): void {
  const { phase, tickets } = ticketStore.state.getState();
  if (phase === 'opening') return;
  const before = useJudgedTickets.getState().judged;
  const earlier = new Map(before?.map((entry) => [entry.ticket, entry]));
  const time = serverTime();
  let changed = !before;
  const judged = tickets.map((ticket) => {
    const [was, now] = [earlier.get(ticket), judge(ticket, time)];
    if (was?.standing === now.standing && was.caveat === now.caveat) return was;
    changed = true;
    return now;
  });
  if (!changed) return;
  // A ticket that has been seen to expire must stay expired in the next run.
  keepServerTime();
  useJudgedTickets.setState({ judged: judged.sort(inDisplayOrder) });
}

/** Keeps `useJudgedTickets` up with the store and the clock until the result is called. */
export function followTickets(): () => void {
  const look = (): void => void clockRestored.then(judgeAgain);
  const timer = setInterval(look, 1000);
  const unsubscribe = ticketStore.state.subscribe(look);
  look();
  return () => {
    clearInterval(timer);
    unsubscribe();
  };
}

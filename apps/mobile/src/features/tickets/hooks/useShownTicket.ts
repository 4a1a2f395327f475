import { useCallback, useMemo, useState } from 'react';
import { holdScreenBright } from '@/services/brightScreen';
import { useWhileInView } from '@/services/inView';
import { filterOf, type JudgedTicket } from '../model/standing';
import { useTicketOnShow } from '../ticketOnShow';
import { useJudgedTickets } from './useJudgedTickets';

type ShownTicket =
  | { kind: 'opening' | 'missing' }
  | {
      kind: 'shown';
      judged: JudgedTicket;
      /** Counted from 1, among the tickets under the same filter. */
      place: number;
      count: number;
      turn: (step: number) => void;
    };

function holdOnShow(): () => void {
  const releaseScreen = holdScreenBright();
  useTicketOnShow.setState({ open: true });
  return () => {
    releaseScreen();
    useTicketOnShow.setState({ open: false });
  };
}

/** The ticket in view stays in view when its status changes; only its neighbours change. */
export function useShownTicket(openedId: string): ShownTicket {
  useWhileInView(holdOnShow);
  const all = useJudgedTickets(({ judged }) => judged);
  const [turned, setTurned] = useState({ from: openedId, to: openedId });
  const id = turned.from === openedId ? turned.to : openedId;
  const judged = all?.find(({ ticket }) => ticket.id === id);
  const group = useMemo(
    () => all?.filter((other) => judged && filterOf(other) === filterOf(judged)) ?? [],
    [all, judged],
  );
  const index = judged ? group.indexOf(judged) : 0;
  const turn = useCallback(
    (step: number) => {
      const next = group[index + step];
      if (next) setTurned({ from: openedId, to: next.ticket.id });
    },
    [group, index, openedId],
  );
  if (!judged) return { kind: all ? 'missing' : 'opening' };
  return { kind: 'shown', judged, place: index + 1, count: group.length, turn };
}

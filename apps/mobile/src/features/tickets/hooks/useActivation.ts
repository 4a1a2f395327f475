import { useRef, useState } from 'react';
import type { Attempt } from '../activation/activationDesk';
import { activationDesk } from '../activation/phoneDesk';
import type { JudgedTicket } from '../model/standing';
import { useJudgedTickets } from './useJudgedTickets';

/** One confirmed ticket. It has no attempt until its turn has ended. */
export interface ActivationStep {
  judged: JudgedTicket;
  attempt?: Attempt;
}

export interface Confirmed {
  kind: 'confirmed';
  steps: ActivationStep[];
  /** Returns to the question, for the tickets that are still Ready. */
  askAgain: () => void;
}

type Activation =
  | { kind: 'opening' }
  | { kind: 'asking'; ready: JudgedTicket[]; all: JudgedTicket[]; confirm: () => void }
  | Confirmed;

/** Nothing is sent before `confirm`, and then only the tickets that were on screen. */
export function useActivation(ids: string[]): Activation {
  const all = useJudgedTickets(({ judged }) => judged);
  const [confirmedIds, setConfirmedIds] = useState<string[]>();
  const [attempts, setAttempts] = useState<Record<string, Attempt>>({});
  // A second tap can come before the screen is drawn again.
  const tapped = useRef(false);
  if (!all) return { kind: 'opening' };

  if (confirmedIds) {
    const steps = confirmedIds.map((id) => ({
      judged: all.find(({ ticket }) => ticket.id === id)!,
      attempt: attempts[id],
    }));
    const askAgain = (): void => {
      tapped.current = false;
      setAttempts({});
      setConfirmedIds(undefined);
    };
    return { kind: 'confirmed', steps, askAgain };
  }

  const ready = all.filter(
    ({ ticket, standing }) => standing === 'Ready' && ids.includes(ticket.id),
  );
  function confirm(): void {
    if (tapped.current) return;
    tapped.current = true;
    const readyIds = ready.map(({ ticket }) => ticket.id);
    setConfirmedIds(readyIds);
    void activationDesk.activate(readyIds, (id, attempt) =>
      setAttempts((earlier) => ({ ...earlier, [id]: attempt })),
    );
  }
  return { kind: 'asking', ready, all, confirm };
}

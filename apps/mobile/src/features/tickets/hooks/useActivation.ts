import { useRef, useState } from 'react';
import type { ActivationAttempt } from '../activation/ticketActivator';
import { ticketActivator } from '../activation/activatorInstance';
import type { TicketView } from '../model/ticketView';
import { useTicketViews } from './useTicketViews';

/** One confirmed ticket. It has no attempt until its turn has ended. */
export interface ActivationStep {
  view: TicketView;
  attempt?: ActivationAttempt;
}

export interface ConfirmedActivation {
  kind: 'confirmed';
  steps: ActivationStep[];
  /** Returns to the question, for the tickets that are still Ready. */
  retry: () => void;
}

type ActivationState =
  | { kind: 'opening' }
  | { kind: 'asking'; ready: TicketView[]; all: TicketView[]; confirm: () => void }
  | ConfirmedActivation;

/** Nothing is sent before `confirm`, and then only the tickets that were on screen. */
export function useActivation(ids: string[]): ActivationState {
  const all = useTicketViews(({ views }) => views);
  const [confirmedIds, setConfirmedIds] = useState<string[]>();
  const [attempts, setAttempts] = useState<Record<string, ActivationAttempt>>({});
  // A second tap can come before the screen is drawn again.
  const tapped = useRef(false);
  if (!all) return { kind: 'opening' };

  if (confirmedIds) {
    const steps = confirmedIds.map((id) => ({
      view: all.find(({ ticket }) => ticket.id === id)!,
      attempt: attempts[id],
    }));
    const retry = (): void => {
      tapped.current = false;
      setAttempts({});
      setConfirmedIds(undefined);
    };
    return { kind: 'confirmed', steps, retry };
  }

  const ready = all.filter(
    ({ ticket, displayStatus }) => displayStatus === 'Ready' && ids.includes(ticket.id),
  );
  function confirm(): void {
    if (tapped.current) return;
    tapped.current = true;
    const readyIds = ready.map(({ ticket }) => ticket.id);
    setConfirmedIds(readyIds);
    void ticketActivator.activate(readyIds, (id, attempt) =>
      setAttempts((earlier) => ({ ...earlier, [id]: attempt })),
    );
  }
  return { kind: 'asking', ready, all, confirm };
}

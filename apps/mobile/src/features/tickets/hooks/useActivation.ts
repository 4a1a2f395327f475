import { useEffect, useRef, useState } from 'react';
import { ticketActivator } from '../activation/activatorInstance';
import { ridesToActivate, stackTickets, type TicketStack } from '../model/ticketStacks';
import { canActivate, type TicketView } from '../model/ticketView';
import { useActivationBatches, type ActivationBatchView } from './useActivationBatches';
import { useTicketViews } from './useTicketViews';

/** How many rides of a stack to activate. */
export interface RideCountChoice {
  stack: TicketStack;
  count: number;
  setCount: (count: number) => void;
}

type ActivationState =
  | { kind: 'opening' }
  | {
      kind: 'asking';
      ready: TicketView[];
      all: TicketView[];
      choices: RideCountChoice[];
      confirm: () => void;
    }
  | { kind: 'confirmed'; batch: ActivationBatchView };

/** Nothing is sent before `confirm`, and then only the tickets that were on screen. */
export function useActivation(ids: string[], startedBatchId?: number): ActivationState {
  const all = useTicketViews(({ views }) => views);
  const [batchId, setBatchId] = useState(startedBatchId);
  const batch = useActivationBatches().find(({ id }) => id === batchId);
  const [counts, setCounts] = useState<Record<string, number>>({});
  // A second tap can come before the screen is drawn again.
  const tapped = useRef(false);
  useEffect(() => {
    if (batchId) return () => ticketActivator.batches.dismiss(batchId);
  }, [batchId]);
  if (!all) return { kind: 'opening' };
  if (batch) return { kind: 'confirmed', batch };

  const choices = stackTickets(all).flatMap((stack): RideCountChoice[] => {
    const picked = stack.views.filter((view) => canActivate(view) && ids.includes(view.ticket.id));
    if (picked.length === 0) return [];
    const count = Math.min(counts[stack.key] ?? picked.length, stack.views.length);
    return [{ stack, count, setCount: (next) => setCounts({ ...counts, [stack.key]: next }) }];
  });
  const ready = choices.flatMap(({ stack, count }) => ridesToActivate(stack, count, ids));

  function confirm(): void {
    if (tapped.current) return;
    tapped.current = true;
    void ticketActivator.activate(
      ready.map(({ ticket }) => ticket.id),
      setBatchId,
    );
  }
  return { kind: 'asking', ready, all, choices, confirm };
}

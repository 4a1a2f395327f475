import { useStore } from 'zustand';
import { serverNow } from '@/storage/serverClock';
import {
  isBatchStepWaiting,
  type ActivationBatch,
  type BatchStep,
} from '../activation/activationBatches';
import { ticketActivator } from '../activation/activatorInstance';
import { activationSummaryOf } from '../model/activationSummary';
import type { TicketAppearance } from '../model/ticketAppearance';
import { alreadyActivatedText } from '../model/ticketText';
import type { TicketView } from '../model/ticketView';
import { useTicketViews } from './useTicketViews';

export interface ActivationStepView extends BatchStep {
  view: TicketView;
}

/** A batch with its tickets as they are now. */
export interface ActivationBatchView extends ActivationBatch {
  steps: ActivationStepView[];
  summary: TicketAppearance;
  /** The index of the step in progress, or -1 once all have ended. */
  current: number;
  waitingIds: string[];
}

function toBatchView(batch: ActivationBatch, views: TicketView[]): ActivationBatchView {
  // A ticket may have been removed from the phone since.
  const steps = batch.steps.flatMap((step) => {
    const view = views.find(({ ticket }) => ticket.id === step.ticketId);
    return view ? { ...step, view } : [];
  });
  const current = steps.findIndex(({ attempt }) => !attempt);
  const outcomes = steps.map(({ view, attempt }) =>
    attempt?.kind === 'alreadyActivated' ? 'AlreadyActivated' : view.displayStatus,
  );
  const summary = activationSummaryOf(outcomes, current);
  if (outcomes.length === 1 && outcomes[0] === 'AlreadyActivated')
    summary.label = alreadyActivatedText(steps[0]!.view.ticket, serverNow());
  const waitingIds = steps.filter(isBatchStepWaiting).map(({ ticketId }) => ticketId);
  return { ...batch, steps, summary, current, waitingIds };
}

/** The batches that are running, or whose results the rider has not seen. */
export function useActivationBatches(): ActivationBatchView[] {
  const views = useTicketViews((state) => state.views) ?? [];
  const { batches } = useStore(ticketActivator.batches.state);
  return batches.map((batch) => toBatchView(batch, views)).filter(({ steps }) => steps.length > 0);
}

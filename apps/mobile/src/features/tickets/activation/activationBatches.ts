import { createStore } from 'zustand/vanilla';

/**
 * How the attempt to activate one ticket ended.
 * - `decided`: its record in the store tells the result: Active, refused, checking or ended.
 * - `alreadyActivated`: something else had activated it, such as another phone.
 * - The others say why nothing was sent, and the ticket is as it was.
 */
export type ActivationAttempt =
  | { kind: 'decided' | 'alreadyActivated' }
  | { kind: 'notRecorded' | 'interrupted' | 'stopped' }
  | { kind: 'failed'; error: unknown };

export interface BatchStep {
  ticketId: string;
  /** It is too late to stop it. */
  sent: boolean;
  /** Absent until the step has ended. */
  attempt?: ActivationAttempt;
}

/** The tickets of one tap on Confirm. */
export interface ActivationBatch {
  id: number;
  /** On the phone's clock. */
  confirmedAt: number;
  steps: BatchStep[];
}

export const isBatchStepWaiting = ({ sent, attempt }: BatchStep): boolean => !sent && !attempt;

/** The progress of confirmed batches. It outlives the screen that started one, but not the app. */
export class ActivationBatches {
  readonly state = createStore<{ batches: ActivationBatch[] }>(() => ({ batches: [] }));
  private lastId = 0;

  /** Leaves out tickets that an earlier batch is still working on. */
  add(ticketIds: string[], confirmedAt: number): ActivationBatch {
    const busyIds = this.unfinishedIds();
    const steps = ticketIds
      .filter((id) => !busyIds.includes(id))
      .map((ticketId) => ({ ticketId, sent: false }));
    const batch = { id: (this.lastId += 1), confirmedAt, steps };
    this.state.setState(({ batches }) => ({ batches: [...batches, batch] }));
    return batch;
  }

  /** The tickets that are confirmed and have no result yet. */
  unfinishedIds(): string[] {
    return this.findTicketIds(({ attempt }) => !attempt);
  }

  /** The tickets of a batch that have been neither sent nor stopped. */
  waitingIds(batchId: number): string[] {
    return this.findTicketIds(isBatchStepWaiting, batchId);
  }

  /** Changes a step, unless it has ended. */
  update(batchId: number, ticketId: string, change: Partial<BatchStep>): void {
    this.updateWhere(
      (step, id) => id === batchId && step.ticketId === ticketId && !step.attempt,
      change,
    );
  }

  stop(ticketIds: string[]): void {
    this.updateWhere((step) => isBatchStepWaiting(step) && ticketIds.includes(step.ticketId), {
      attempt: { kind: 'stopped' },
    });
  }

  /** The rider has seen a batch's results. One that is still running stays. */
  dismiss(batchId: number): void {
    this.state.setState(({ batches }) => ({
      batches: batches.filter(
        ({ id, steps }) => id !== batchId || steps.some(({ attempt }) => !attempt),
      ),
    }));
  }

  private findTicketIds(matches: (step: BatchStep) => boolean, batchId?: number): string[] {
    return this.state
      .getState()
      .batches.filter(({ id }) => batchId === undefined || id === batchId)
      .flatMap(({ steps }) => steps.filter(matches).map(({ ticketId }) => ticketId));
  }

  private updateWhere(
    matches: (step: BatchStep, batchId: number) => boolean,
    change: Partial<BatchStep>,
  ): void {
    this.state.setState(({ batches }) => ({
      batches: batches.map((batch) => ({
        ...batch,
        steps: batch.steps.map((step) => (matches(step, batch.id) ? { ...step, ...change } : step)),
      })),
    }));
  }
}

import { ACTIVATION_DEADLINE_MS } from '@rail/shared/schemas/tickets';
import { RequestError } from '@/api/errors';
import type { StoredTicket } from '../model/storedTicket';
import type { TicketStore } from '../storage/ticketStore';
import type { ticketsApi } from '../ticketsApi';

interface ActivatorDeps {
  store: TicketStore;
  api: typeof ticketsApi;
  /** The phone's own clock, which runs on while the phone sleeps. */
  deviceNowMs(): number;
}

/**
 * How one ticket's turn ended.
 * - `decided`: its record in the store tells the result: Active, refused, checking or ended.
 * - The others say why nothing was activated, and the ticket is as it was.
 */
export type ActivationAttempt =
  | { kind: 'decided' }
  | { kind: 'notRecorded' | 'interrupted' }
  | { kind: 'failed'; error: unknown };

/** A confirmation is for now. If the phone slept in mid-batch, the rest is not sent on waking. */
const CONFIRMATION_TTL_MS = 90_000;

const DECIDED: ActivationAttempt = { kind: 'decided' };

/** A refusal that is about the ticket, not about the session or the request. */
function refusalOf(error: unknown): StoredTicket['setback'] {
  const aboutTicket =
    error instanceof RequestError && (error.status === 409 || error.status === 404);
  return aboutTicket && error.reason ? { kind: 'refused', message: error.reason.message } : null;
}

/** Activates tickets and settles activations whose result is unknown. It never sends one again. */
export class TicketActivator {
  private readonly inFlight = new Map<string, Promise<ActivationAttempt>>();

  constructor(private readonly deps: ActivatorDeps) {}

  /** Sends the tickets one at a time, and reports each as it ends. It never rejects. */
  async activate(
    ids: string[],
    onResult: (id: string, attempt: ActivationAttempt) => void,
  ): Promise<void> {
    const confirmedAt = this.deps.deviceNowMs();
    let blockingFailure: ActivationAttempt | undefined;
    for (const id of ids) {
      const attempt = blockingFailure ?? (await this.attemptOnce(id, confirmedAt));
      // What stopped one ticket from being sent would stop the next, each after a long wait.
      if (attempt.kind !== 'decided') blockingFailure = attempt;
      onResult(id, attempt);
    }
  }

  /** Reads the status of each ticket that is being checked. Rejects if any read failed. */
  async resolvePending(): Promise<void> {
    const { store } = this.deps;
    await store.open();
    const pending = store.state
      .getState()
      .tickets.filter(
        ({ id, intentDeadline }) => intentDeadline !== null && !this.inFlight.has(id),
      );
    await Promise.all(pending.map(({ id }) => this.readStatus(id)));
  }

  /** A second request for a ticket joins the first. */
  private attemptOnce(id: string, confirmedAt: number): Promise<ActivationAttempt> {
    const attempt =
      this.inFlight.get(id) ??
      this.attempt(id, confirmedAt).finally(() => this.inFlight.delete(id));
    this.inFlight.set(id, attempt);
    return attempt;
  }

  private async attempt(id: string, confirmedAt: number): Promise<ActivationAttempt> {
    const { store, deviceNowMs } = this.deps;
    const ticket = this.findReadyTicket(id);
    if (!ticket) return DECIDED;

    // Reading first costs nothing when it fails, so an outage leaves the ticket Ready, not in
    // doubt. It also gives a deadline that owes nothing to the phone's clock.
    let deadline: number;
    try {
      deadline = (await this.readStatus(id)) + ACTIVATION_DEADLINE_MS;
    } catch (error) {
      const setback = refusalOf(error);
      if (!setback) return { kind: 'failed', error };
      await store.updateLocal(ticket.operatorTicketId, { setback });
      return DECIDED;
    }
    if (!this.findReadyTicket(id)) return DECIDED;
    if (Math.abs(deviceNowMs() - confirmedAt) > CONFIRMATION_TTL_MS) return { kind: 'interrupted' };

    if (
      await store.updateLocal(ticket.operatorTicketId, { intentDeadline: deadline, setback: null })
    )
      return this.send(ticket, deadline);
    await store.updateLocal(ticket.operatorTicketId, { intentDeadline: null });
    return { kind: 'notRecorded' };
  }

  private async send(
    { id, operatorTicketId }: StoredTicket,
    deadline: number,
  ): Promise<ActivationAttempt> {
    const { store, api } = this.deps;
    try {
      await store.syncFromServer(() => api.activate(id, deadline));
    } catch (error) {
      // With no definite answer the intent stays, and the ticket reads "Checking activation".
      if (!(error instanceof RequestError) || error.kind !== 'refused') return DECIDED;
      const setback = refusalOf(error);
      await store.updateLocal(operatorTicketId, { intentDeadline: null, setback });
      if (!setback) return { kind: 'failed', error };
      // The refusal may mean a refund or a use. If this read fails, the next sync shows it.
      await this.readStatus(id).catch(Boolean);
    }
    return DECIDED;
  }

  private findReadyTicket(id: string): StoredTicket | undefined {
    const ticket = this.deps.store.state.getState().tickets.find((stored) => stored.id === id);
    return ticket?.status === 'Ready' && ticket.intentDeadline === null ? ticket : undefined;
  }

  /** Stores the ticket's status, and gives the server's time of the reading. */
  private async readStatus(id: string): Promise<number> {
    const { store, api } = this.deps;
    return (await store.syncFromServer(() => api.readOne(id))).readAt;
  }
}

import { ACTIVATION_DEADLINE_MS } from '@rail/shared/schemas/tickets';
import { RequestError } from '@/api/errors';
import { belongsToOtherAccount, type StoredTicket } from '../model/storedTicket';
import { wasActivated } from '../model/ticketView';
import type { TicketStore } from '../storage/ticketStore';
import type { ticketsApi } from '../ticketsApi';
import {
  ActivationBatches,
  type ActivationAttempt,
  type ActivationBatch,
} from './activationBatches';

interface ActivatorDeps {
  store: TicketStore;
  api: typeof ticketsApi;
  requireAccountId(): Promise<string>;
  /** The phone's own clock, which runs on while the phone sleeps. */
  deviceNowMs(): number;
}

/** A confirmation is for now. If the phone slept in mid-batch, the rest is not sent on waking. */
const CONFIRMATION_TTL_MS = 90_000;

const DECIDED: ActivationAttempt = { kind: 'decided' };

const isReady = ({ status, intentDeadline }: StoredTicket): boolean =>
  status === 'Ready' && intentDeadline === null;

function resultIfNotReady(ticket: StoredTicket | undefined): ActivationAttempt {
  return ticket && wasActivated(ticket) ? { kind: 'alreadyActivated' } : DECIDED;
}

/** A refusal that is about the ticket, not about the session or the request. */
function refusalOf(error: unknown): StoredTicket['setback'] {
  const aboutTicket =
    error instanceof RequestError && (error.status === 409 || error.status === 404);
  return aboutTicket && error.reason
    ? { kind: 'refused', code: error.reason.code, message: error.reason.message }
    : null;
}

/** Activates tickets, and finds out the result where none came. It never sends an activation again. */
export class TicketActivator {
  readonly batches = new ActivationBatches();
  /** The tickets whose activation request is on its way. */
  private readonly inFlight = new Set<string>();

  constructor(private readonly deps: ActivatorDeps) {}

  /** Sends the tickets one at a time, and records each result in `batches`. It never rejects. */
  async activate(ids: string[], onStart?: (batchId: number) => void): Promise<void> {
    const batch = this.batches.add(ids, this.deps.deviceNowMs());
    onStart?.(batch.id);
    // The whole batch is for the account that confirmed it. The first attempt reports a failure here.
    const account = this.deps.requireAccountId();
    account.catch(Boolean);
    let blockingFailure: ActivationAttempt | undefined;
    for (const { ticketId } of batch.steps) {
      if (!this.batches.waitingIds(batch.id).includes(ticketId)) continue;
      const attempt = blockingFailure ?? (await this.attempt(ticketId, batch, account));
      // What kept one ticket from being sent would keep the next too, each after a long wait.
      if (['failed', 'notRecorded', 'interrupted'].includes(attempt.kind))
        blockingFailure = attempt;
      this.batches.update(batch.id, ticketId, { attempt });
    }
  }

  /** Withdraws the confirmation of those that have not been sent yet. */
  stop(ids: string[]): void {
    this.batches.stop(ids);
  }

  /** Reads the status of each of the account's tickets that is being checked. Rejects if any read failed. */
  async resolvePending(accountId: string | null = null): Promise<void> {
    const { store } = this.deps;
    await store.open();
    const pending = store.state
      .getState()
      .tickets.filter(
        (ticket) =>
          ticket.intentDeadline !== null &&
          !this.inFlight.has(ticket.id) &&
          !belongsToOtherAccount(ticket, accountId),
      );
    await Promise.all(pending.map(({ id }) => this.readStatus(id)));
  }

  private async attempt(
    id: string,
    batch: ActivationBatch,
    account: Promise<string>,
  ): Promise<ActivationAttempt> {
    const { store, deviceNowMs } = this.deps;
    const ticket = this.findTicket(id);
    if (!ticket || !isReady(ticket)) return resultIfNotReady(ticket);

    // Reading first costs nothing when it fails, so an outage leaves the ticket Ready, not in
    // doubt. It also gives a deadline that does not depend on the phone's clock.
    let deadline: number;
    try {
      deadline = (await this.readStatus(id, await account)) + ACTIVATION_DEADLINE_MS;
    } catch (error) {
      const setback = refusalOf(error);
      if (!setback) return { kind: 'failed', error };
      await store.updateLocal(ticket.operatorTicketId, { setback });
      return DECIDED;
    }
    if (!this.batches.waitingIds(batch.id).includes(id)) return { kind: 'stopped' };
    const current = this.findTicket(id);
    if (!current || !isReady(current) || current.unconfirmed) return resultIfNotReady(current);
    if (Math.abs(deviceNowMs() - batch.confirmedAt) > CONFIRMATION_TTL_MS)
      return { kind: 'interrupted' };

    this.batches.update(batch.id, id, { sent: true });
    this.inFlight.add(id);
    return this.send(ticket, deadline, await account).finally(() => this.inFlight.delete(id));
  }

  private async send(
    { id, operatorTicketId }: StoredTicket,
    deadline: number,
    accountId: string,
  ): Promise<ActivationAttempt> {
    const { store, api } = this.deps;
    if (!(await store.updateLocal(operatorTicketId, { intentDeadline: deadline, setback: null }))) {
      await store.updateLocal(operatorTicketId, { intentDeadline: null });
      return { kind: 'notRecorded' };
    }
    try {
      await store.syncFromServer(() => api.activate(id, deadline, accountId));
    } catch (error) {
      // With no definite answer the intent stays, and the ticket reads "Checking activation".
      if (!(error instanceof RequestError) || error.kind !== 'refused') return DECIDED;
      const setback = refusalOf(error);
      await store.updateLocal(operatorTicketId, { intentDeadline: null, setback });
      if (!setback) return { kind: 'failed', error };
      // The refusal may mean a refund or a use. If this read fails, the next sync shows it.
      await this.readStatus(id, accountId).catch(Boolean);
    }
    return DECIDED;
  }

  private findTicket(id: string): StoredTicket | undefined {
    return this.deps.store.state.getState().tickets.find((stored) => stored.id === id);
  }

  /** Stores the ticket's status, and gives the server's time of the reply. */
  private async readStatus(id: string, accountId?: string): Promise<number> {
    const { store, api } = this.deps;
    return (await store.syncFromServer(() => api.readOne(id, accountId))).readAt;
  }
}

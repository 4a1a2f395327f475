import { ACTIVATION_DEADLINE_MS } from '@rail/shared/calls/tickets';
import { CallFailure } from '@/services/failure';
import type { HeldTicket } from '../model/heldTicket';
import type { TicketStore } from '../storage/ticketStore';
import type { ticketCalls } from '../ticketCalls';

interface DeskPorts {
  store: TicketStore;
  calls: typeof ticketCalls;
  /** The phone's own clock, which runs on while the phone sleeps. */
  wallMs(): number;
}

/**
 * How one ticket's turn ended.
 * - `decided`: its record in the store tells the result: Active, refused, checking or ended.
 * - The others say why nothing was activated, and the ticket is as it was.
 */
export type Attempt =
  | { kind: 'decided' }
  | { kind: 'notRecorded' | 'interrupted' }
  | { kind: 'failed'; error: unknown };

/** A confirmation is for now. If the phone slept in mid-batch, the rest is not sent on waking. */
const CONFIRMATION_LIFE_MS = 90_000;

const DECIDED: Attempt = { kind: 'decided' };

/** A refusal that is about the ticket, not about the session or the request. */
function setbackOf(error: unknown): HeldTicket['setback'] {
  const aboutTicket =
    error instanceof CallFailure && (error.status === 409 || error.status === 404);
  return aboutTicket && error.reason ? { kind: 'refused', message: error.reason.message } : null;
}

/** Activates tickets and settles activations whose result is unknown. It never sends one again. */
export class ActivationDesk {
  private readonly underway = new Map<string, Promise<Attempt>>();

  constructor(private readonly ports: DeskPorts) {}

  /** Sends the tickets one at a time, and reports each as it ends. It never rejects. */
  async activate(ids: string[], report: (id: string, attempt: Attempt) => void): Promise<void> {
    const confirmedAt = this.ports.wallMs();
    let halt: Attempt | undefined;
    for (const id of ids) {
      const attempt = halt ?? (await this.once(id, confirmedAt));
      // What stopped one ticket from being sent would stop the next, each after a long wait.
      if (attempt.kind !== 'decided') halt = attempt;
      report(id, attempt);
    }
  }

  /** Reads the status of each ticket that is being checked. Rejects if any read failed. */
  async settle(): Promise<void> {
    const { store } = this.ports;
    await store.open();
    const open = store.state
      .getState()
      .tickets.filter(
        ({ id, intentDeadline }) => intentDeadline !== null && !this.underway.has(id),
      );
    await Promise.all(open.map(({ id }) => this.readStatus(id)));
  }

  /** A second request for a ticket joins the first. */
  private once(id: string, confirmedAt: number): Promise<Attempt> {
    const attempt =
      this.underway.get(id) ??
      this.attempt(id, confirmedAt).finally(() => this.underway.delete(id));
    this.underway.set(id, attempt);
    return attempt;
  }

  private async attempt(id: string, confirmedAt: number): Promise<Attempt> {
    const { store, wallMs } = this.ports;
    const ticket = this.readyTicket(id);
    if (!ticket) return DECIDED;

    // Reading first costs nothing when it fails, so an outage leaves the ticket Ready, not in
    // doubt. It also gives a deadline that owes nothing to the phone's clock.
    let deadline: number;
    try {
      deadline = (await this.readStatus(id)) + ACTIVATION_DEADLINE_MS;
    } catch (error) {
      const setback = setbackOf(error);
      if (!setback) return { kind: 'failed', error };
      await store.amend(ticket.operatorTicketId, { setback });
      return DECIDED;
    }
    if (!this.readyTicket(id)) return DECIDED;
    if (Math.abs(wallMs() - confirmedAt) > CONFIRMATION_LIFE_MS) return { kind: 'interrupted' };

    if (await store.amend(ticket.operatorTicketId, { intentDeadline: deadline, setback: null }))
      return this.send(ticket, deadline);
    await store.amend(ticket.operatorTicketId, { intentDeadline: null });
    return { kind: 'notRecorded' };
  }

  private async send({ id, operatorTicketId }: HeldTicket, deadline: number): Promise<Attempt> {
    const { store, calls } = this.ports;
    try {
      await store.consult(() => calls.activate(id, deadline));
    } catch (error) {
      // With no definite answer the intent stays, and the ticket reads "Checking activation".
      if (!(error instanceof CallFailure) || error.kind !== 'refused') return DECIDED;
      const setback = setbackOf(error);
      await store.amend(operatorTicketId, { intentDeadline: null, setback });
      if (!setback) return { kind: 'failed', error };
      // The refusal may mean a refund or a use. If this read fails, the next sync shows it.
      await this.readStatus(id).catch(Boolean);
    }
    return DECIDED;
  }

  private readyTicket(id: string): HeldTicket | undefined {
    const ticket = this.ports.store.state.getState().tickets.find((held) => held.id === id);
    return ticket?.status === 'Ready' && ticket.intentDeadline === null ? ticket : undefined;
  }

  /** Stores the ticket's status, and gives the server's time of the reading. */
  private async readStatus(id: string): Promise<number> {
    const { store, calls } = this.ports;
    return (await store.consult(() => calls.readOne(id))).readAt;
  }
}

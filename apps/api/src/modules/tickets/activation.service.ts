import { Injectable } from '@nestjs/common';
import { ACTIVATION_DEADLINE_MS, type TicketReply } from '@rail/shared/calls/tickets';
import { Clock } from '../../common/clock';
import { Refusal } from '../../common/http/refusal';
import { OfficeClient } from '../office/office-client';
import { TicketsRepository } from './tickets.repository';
import { TicketsService, type Holding } from './tickets.service';

const SPENT: Partial<Record<TicketReply['status'], [code: string, message: string]>> = {
  Expired: ['ticket_expired', 'This ticket has expired.'],
  Used: ['ticket_used', 'This ticket has already been used.'],
  Refunded: ['ticket_refunded', 'This ticket was refunded.'],
};

const notKnown = (): Refusal =>
  new Refusal(
    503,
    'activation_unknown',
    'The operator’s ticket service has not said whether this ticket was activated.',
  );

const tooLate = (): Refusal =>
  new Refusal(409, 'deadline_passed', 'The request arrived too late. Nothing was activated.');

/** An Active ticket, or the reason that it is not: a 409 only when nothing can still activate it. */
function verdict(ticket: TicketReply, whenReady: Refusal): TicketReply {
  if (ticket.status === 'Active') return ticket;
  if (ticket.activationPending) throw notKnown();
  const spent = SPENT[ticket.status];
  throw spent ? new Refusal(409, ...spent) : whenReady;
}

/**
 * Activation cannot be undone, so it is sent at most once for each request and never later. The
 * office starts a window only once, which makes repeats and races safe with no lock here.
 */
@Injectable()
export class ActivationService {
  constructor(
    private readonly tickets: TicketsService,
    private readonly repository: TicketsRepository,
    private readonly office: OfficeClient,
    private readonly clock: Clock,
  ) {}

  async activate(accountId: string, id: string, askedDeadline?: string): Promise<TicketReply> {
    const latest = this.clock.now() + ACTIVATION_DEADLINE_MS;
    const deadline = askedDeadline ? Math.min(Date.parse(askedDeadline), latest) : latest;
    const held = await this.tickets.holding(accountId, id);
    if (held.status === 'Active') {
      return verdict(await this.tickets.read(accountId, id), notKnown());
    }

    const intent = await this.repository.openIntent(held.id, deadline);
    // Checked after the write: any read that starts past the deadline then either sees the intent
    // or knows that it will never be sent.
    if (this.clock.now() >= deadline) {
      await this.repository.dropIntent(intent);
      return verdict(await this.tickets.read(accountId, id), tooLate());
    }
    return this.send(accountId, held, intent, deadline);
  }

  private async send(
    accountId: string,
    held: Holding,
    intent: string,
    deadline: number,
  ): Promise<TicketReply> {
    const { operatorTicketId } = held;
    const answer = await this.office
      .call('/tickets/activate', { operatorTicketId, deadline: new Date(deadline).toISOString() })
      .catch(() => Promise.reject(notKnown()));
    const given = answer.tickets.find((each) => each.operatorTicketId === operatorTicketId);

    if (given?.status === 'Active') {
      // The rider can travel even if this write fails; the next read stores it.
      await this.tickets.settle(accountId, [held], answer).catch(() => undefined);
      return verdict(this.tickets.shown({ ...held, ...given }, false), notKnown());
    }
    await this.repository.dropIntent(intent);
    const [ticket] = await this.tickets.settle(accountId, [held], answer);
    const reason = answer.reason ?? 'The operator refused to activate this ticket.';
    return verdict(ticket!, new Refusal(409, 'activation_refused', reason));
  }
}

import { Injectable } from '@nestjs/common';
import { isNotYetValid } from '@rail/shared/rules/ticket-end';
import { ACTIVATION_DEADLINE_MS, type TicketReply } from '@rail/shared/schemas/tickets';
import { Clock } from '../../common/clock';
import { HttpError } from '../../common/http/http-error';
import { OfficeClient } from '../office/office-client';
import { TicketsRepository } from './tickets.repository';
import { TicketsService, type AccountTicket } from './tickets.service';

const ENDED_TICKET_ERRORS: Partial<Record<TicketReply['status'], [code: string, message: string]>> =
  {
    Expired: ['ticket_expired', 'This ticket has expired.'],
    Used: ['ticket_used', 'This ticket has already been used.'],
    Refunded: ['ticket_refunded', 'This ticket was refunded.'],
  };

const unknownResultError = (): HttpError =>
  new HttpError(
    503,
    'activation_unknown',
    'The operator’s ticket service has not said whether this ticket was activated.',
  );

const deadlinePassedError = (): HttpError =>
  new HttpError(409, 'deadline_passed', 'The request arrived too late. Nothing was activated.');

const notYetValidError = (): HttpError =>
  new HttpError(409, 'ticket_not_yet_valid', 'This ticket cannot be used before its first day.');

/** An Active ticket, or the reason that it is not: a 409 only when nothing can still activate it. */
function requireActive(ticket: TicketReply, errorIfReady: HttpError): TicketReply {
  if (ticket.status === 'Active') return ticket;
  if (ticket.activationPending) throw unknownResultError();
  const endedError = ENDED_TICKET_ERRORS[ticket.status];
  throw endedError ? new HttpError(409, ...endedError) : errorIfReady;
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

  async activate(accountId: string, id: string, requestedDeadline?: string): Promise<TicketReply> {
    const latest = this.clock.now() + ACTIVATION_DEADLINE_MS;
    const deadline = requestedDeadline ? Math.min(Date.parse(requestedDeadline), latest) : latest;
    const stored = await this.tickets.getStored(accountId, id);
    if (stored.status === 'Active') {
      return requireActive(await this.tickets.read(accountId, id), unknownResultError());
    }

    if (isNotYetValid(stored, this.clock.now())) {
      // The office may have moved the date since it was stored.
      const current = await this.tickets.read(accountId, id);
      if (isNotYetValid(current, this.clock.now()))
        return requireActive(current, notYetValidError());
    }

    const intentId = await this.repository.createIntent(stored.id, deadline);
    // Checked after the write: any read that starts past the deadline then either sees the intent
    // or knows that it will never be sent.
    if (this.clock.now() >= deadline) {
      await this.repository.deleteIntent(intentId);
      return requireActive(await this.tickets.read(accountId, id), deadlinePassedError());
    }
    return this.send(accountId, stored, intentId, deadline);
  }

  private async send(
    accountId: string,
    stored: AccountTicket,
    intentId: string,
    deadline: number,
  ): Promise<TicketReply> {
    const { operatorTicketId } = stored;
    const reply = await this.office
      .request('/tickets/activate', {
        operatorTicketId,
        deadline: new Date(deadline).toISOString(),
      })
      .catch(() => Promise.reject(unknownResultError()));
    const officeTicket = reply.tickets.find((each) => each.operatorTicketId === operatorTicketId);

    if (officeTicket?.status === 'Active') {
      // The rider can travel even if this write fails; the next read stores it.
      await this.tickets.applyOfficeUpdate(accountId, [stored], reply).catch(() => undefined);
      return requireActive(
        this.tickets.toReply({ ...officeTicket, id: stored.id, source: stored.source }, false),
        unknownResultError(),
      );
    }
    // A reply without the ticket is no answer, so the intent stays.
    if (officeTicket) await this.repository.deleteIntent(intentId);
    const [ticket] = await this.tickets.applyOfficeUpdate(accountId, [stored], reply);
    const reason = reply.reason ?? 'The operator refused to activate this ticket.';
    return requireActive(ticket!, new HttpError(409, 'activation_refused', reason));
  }
}

import { Injectable } from '@nestjs/common';
import type { IssuedTicket, TicketListReply, TicketReply } from '@rail/shared/schemas/tickets';
import { z } from 'zod';
import { Clock } from '../../common/clock';
import { HttpError } from '../../common/http/http-error';
import { ticketStatusAt, ticketIdOf } from '../../domain/tickets/ticket-rules';
import type { Rider } from '../accounts/accounts.service';
import { OfficeClient, OfficeUnavailableError } from '../office/office-client';
import type { OfficeTicket, OfficeTicketList } from '../office/office-contract';
import { Vault } from '../vault/vault';
import { TicketsRepository, type TicketRow } from './tickets.repository';

type Source = IssuedTicket['source'];

/** A ticket that an account holds. */
export type AccountTicket = OfficeTicket & Pick<IssuedTicket, 'id' | 'source'>;

const uuid = z.uuid();

/** No revision of the office's equals it, so a ticket that has it is stored. */
const NEVER_STORED = -1;

function indexByTicketId({ tickets }: OfficeTicketList): Map<string, OfficeTicket> {
  return new Map(tickets.map((ticket) => [ticketIdOf(ticket.operatorTicketId), ticket]));
}

/** Keeps riders' tickets up to date with the office, which decides their status. */
@Injectable()
export class TicketsService {
  constructor(
    private readonly repository: TicketsRepository,
    private readonly office: OfficeClient,
    private readonly vault: Vault,
    private readonly clock: Clock,
  ) {}

  /** With `partial`, an office that is down costs the rider only the tickets that were Ready. */
  async list(accountId: string, partial: boolean): Promise<TicketListReply> {
    this.office.requireConnected();
    const stored = (await this.repository.findByAccount(accountId)).map((row) => this.fromRow(row));
    return stored.length === 0 ? { tickets: [] } : this.refresh(accountId, stored, partial);
  }

  async read(accountId: string, id: string): Promise<TicketReply> {
    const { tickets } = await this.refresh(accountId, [await this.getStored(accountId, id)], false);
    return tickets[0]!;
  }

  /** The stored copy. Another rider's ticket is no different from one that does not exist. */
  async getStored(accountId: string, id: string): Promise<AccountTicket> {
    this.office.requireConnected();
    const [row] = uuid.safeParse(id).success
      ? await this.repository.findByAccount(accountId, [id])
      : [];
    if (!row) throw new HttpError(404, 'ticket_not_found', 'This account has no such ticket.');
    return this.fromRow(row);
  }

  async importPurchases({ accountId, email }: Rider): Promise<TicketReply[]> {
    const officeReply = await this.office.request('/tickets/purchased', { email });
    return this.addToAccount(accountId, officeReply, 'AutoImport');
  }

  /** Gives the account every ticket in the office's reply, once. */
  async addToAccount(
    accountId: string,
    officeReply: OfficeTicketList,
    source: Source,
  ): Promise<TicketReply[]> {
    const officeTickets = indexByTicketId(officeReply);
    if (officeTickets.size === 0) return [];
    const rows = await this.repository.findByAccount(accountId, [...officeTickets.keys()]);
    const known = new Map(rows.map((row) => [row.id, row]));
    const stored = [...officeTickets].map(([id, ticket]) => {
      const row = known.get(id);
      return {
        ...ticket,
        id,
        source: row?.source ?? source,
        revision: row?.revision ?? NEVER_STORED,
      };
    });
    return this.applyOfficeUpdate(accountId, stored, officeReply);
  }

  /**
   * Stores what the office said of these tickets. This also resolves an intent: a Ready that
   * the office read at or after the intent's deadline can no longer change through it.
   */
  async applyOfficeUpdate(
    accountId: string,
    stored: AccountTicket[],
    officeReply: OfficeTicketList,
  ): Promise<TicketReply[]> {
    const officeTickets = indexByTicketId(officeReply);
    const current = stored.map(({ id, source, ...last }) => ({
      id,
      source,
      ...(officeTickets.get(id) ?? last),
    }));
    const changed = current.filter((ticket, index) => ticket.revision !== stored[index]!.revision);
    await this.repository.save(changed.map((ticket) => this.toRow(accountId, ticket)));
    const pendingIds = await this.repository.findIdsWithOpenIntent(
      accountId,
      Date.parse(officeReply.asOf),
    );
    const replies = current.map((ticket) =>
      this.toReply(ticket, pendingIds.has(ticket.id) || !officeTickets.has(ticket.id)),
    );
    if (replies.every(({ id }) => officeTickets.has(id))) return replies;
    // A reply that leaves a ticket out resolves none of its intents, however old.
    const sentIds = await this.repository.findIdsWithOpenIntent(accountId, 0);
    return replies.map((reply) =>
      reply.activationPending && !sentIds.has(reply.id)
        ? { ...reply, noActivationSent: true }
        : reply,
    );
  }

  /** `unconfirmed` says that a Ready status may be out of date. */
  toReply({ revision, ...ticket }: AccountTicket, unconfirmed: boolean): TicketReply {
    const status = ticketStatusAt(ticket, this.clock.now());
    return { ...ticket, status, activationPending: unconfirmed && status === 'Ready' };
  }

  private async refresh(
    accountId: string,
    stored: AccountTicket[],
    partial: boolean,
  ): Promise<TicketListReply> {
    const operatorTicketIds = stored.map((ticket) => ticket.operatorTicketId);
    try {
      const officeReply = await this.office.request('/tickets/status', { operatorTicketIds });
      return { tickets: await this.applyOfficeUpdate(accountId, stored, officeReply) };
    } catch (error) {
      if (!(error instanceof OfficeUnavailableError)) throw error;
      // A stored Ready may have been activated since, so only the office can confirm it.
      const lastKnown = stored.map((ticket) => this.toReply(ticket, true));
      const tickets = lastKnown.filter((ticket) => !ticket.activationPending);
      if (tickets.length === lastKnown.length) return { tickets };
      if (!partial) throw error;
      return { tickets, withheld: { code: error.code, message: error.message } };
    }
  }

  private toRow(accountId: string, { id, source, ...ticket }: AccountTicket): TicketRow {
    const sealed = this.vault.seal(['ticket', id], ticket);
    return { accountId, id, source, revision: ticket.revision, sealed };
  }

  private fromRow({ id, source, sealed }: TicketRow): AccountTicket {
    return { id, source, ...this.vault.open<OfficeTicket>(['ticket', id], sealed) };
  }
}

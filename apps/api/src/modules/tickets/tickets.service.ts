import { Injectable } from '@nestjs/common';
import type { IssuedTicket, TicketListReply, TicketReply } from '@rail/shared/calls/tickets';
import { z } from 'zod';
import { Clock } from '../../common/clock';
import { Refusal } from '../../common/http/refusal';
import { statusAt, ticketIdOf } from '../../domain/tickets/ticket-rules';
import type { Rider } from '../accounts/accounts.service';
import { OfficeClient, OfficeSilent } from '../office/office-client';
import type { OfficeTicket, Reading } from '../office/office-contract';
import { Vault } from '../vault/vault';
import { TicketsRepository, type TicketRow } from './tickets.repository';

type Source = IssuedTicket['source'];

/** A ticket that an account holds. */
export type Holding = OfficeTicket & Pick<IssuedTicket, 'id' | 'source'>;

const uuid = z.uuid();

/** No revision of the office's equals it, so a ticket that has it is stored. */
const NEVER_STORED = -1;

function byId({ tickets }: Reading): Map<string, OfficeTicket> {
  return new Map(tickets.map((ticket) => [ticketIdOf(ticket.operatorTicketId), ticket]));
}

/** Keeps riders' tickets in step with the office, whose word always wins. */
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
    const held = (await this.repository.held(accountId)).map((row) => this.opened(row));
    return held.length === 0 ? { tickets: [] } : this.refresh(accountId, held, partial);
  }

  async read(accountId: string, id: string): Promise<TicketReply> {
    const { tickets } = await this.refresh(accountId, [await this.holding(accountId, id)], false);
    return tickets[0]!;
  }

  /** The stored copy. Another rider's ticket is no different from one that does not exist. */
  async holding(accountId: string, id: string): Promise<Holding> {
    this.office.requireConnected();
    const [row] = uuid.safeParse(id).success ? await this.repository.held(accountId, [id]) : [];
    if (!row) throw new Refusal(404, 'ticket_not_found', 'This account has no such ticket.');
    return this.opened(row);
  }

  async importPurchases({ accountId, email }: Rider): Promise<TicketReply[]> {
    const reading = await this.office.call('/tickets/purchased', { email });
    return this.take(accountId, reading, 'AutoImport');
  }

  /** Gives the account every ticket in the reading, once. */
  async take(accountId: string, reading: Reading, source: Source): Promise<TicketReply[]> {
    const given = byId(reading);
    if (given.size === 0) return [];
    const rows = await this.repository.held(accountId, [...given.keys()]);
    const known = new Map(rows.map((row) => [row.id, row]));
    const held = [...given].map(([id, ticket]) => {
      const row = known.get(id);
      return {
        ...ticket,
        id,
        source: row?.source ?? source,
        revision: row?.revision ?? NEVER_STORED,
      };
    });
    return this.settle(accountId, held, reading);
  }

  /**
   * Stores what the office said of held tickets. This is also what settles an intent: a Ready that
   * the office read at or after the intent's deadline can no longer change through it.
   */
  async settle(accountId: string, held: Holding[], reading: Reading): Promise<TicketReply[]> {
    const given = byId(reading);
    const current = held.map((ticket) => ({ ...ticket, ...given.get(ticket.id) }));
    const changed = current.filter((ticket, index) => ticket.revision !== held[index]!.revision);
    await this.repository.save(changed.map((ticket) => this.sealed(accountId, ticket)));
    const open = await this.repository.withIntentOpenAt(accountId, Date.parse(reading.asOf));
    return current.map((ticket) =>
      this.shown(ticket, open.has(ticket.id) || !given.has(ticket.id)),
    );
  }

  /** `unsure` says that a Ready is not the office's last word. */
  shown({ revision, ...ticket }: Holding, unsure: boolean): TicketReply {
    const status = statusAt(ticket, this.clock.now());
    return { ...ticket, status, activationPending: unsure && status === 'Ready' };
  }

  private async refresh(
    accountId: string,
    held: Holding[],
    partial: boolean,
  ): Promise<TicketListReply> {
    const operatorTicketIds = held.map((ticket) => ticket.operatorTicketId);
    try {
      const reading = await this.office.call('/tickets/status', { operatorTicketIds });
      return { tickets: await this.settle(accountId, held, reading) };
    } catch (error) {
      if (!(error instanceof OfficeSilent)) throw error;
      // A stored Ready may have been activated since, so only the office can vouch for it.
      const stored = held.map((ticket) => this.shown(ticket, true));
      const tickets = stored.filter((ticket) => !ticket.activationPending);
      if (tickets.length === stored.length) return { tickets };
      if (!partial) throw error;
      return { tickets, withheld: { code: error.code, message: error.message } };
    }
  }

  private sealed(accountId: string, { id, source, ...ticket }: Holding): TicketRow {
    const sealed = this.vault.seal(['ticket', id], ticket);
    return { accountId, id, source, revision: ticket.revision, sealed };
  }

  private opened({ id, source, sealed }: TicketRow): Holding {
    return { id, source, ...this.vault.open<OfficeTicket>(['ticket', id], sealed) };
  }
}

import {
  issuedTicket,
  type IssuedTicket,
  type TicketListReply,
  type TicketReply,
} from '@rail/shared/calls/tickets';
import type { StoreApi } from 'zustand/vanilla';
import { afterReport, progressOver, type TicketRecord } from '../model/heldTicket';
import { Shelf, type OpenedBarcode, type ShelfPorts, type ShelfState } from './shelf';

/** Tickets are on screen for this run, but not on disk. */
export class NotSavedError extends Error {}

/** What the server said when asked for the status of tickets. */
export interface StatusReading extends TicketListReply {
  /** The server's time before it asked the office. */
  readAt: number;
}

type PhoneFields = Partial<Pick<TicketRecord, 'intentDeadline' | 'setback' | 'walletAdded'>>;

const alike = (one: TicketRecord, other: TicketRecord): boolean =>
  Object.entries(one).every(
    ([field, value]) => JSON.stringify(value) === JSON.stringify(Reflect.get(other, field)),
  );

/** Every way to read or change the phone's tickets. Changes run one at a time, in order. */
export class TicketStore {
  readonly state: StoreApi<ShelfState>;
  private readonly shelf: Shelf;
  private lastTurn: Promise<unknown> = Promise.resolve();
  /** Counts changes, to tell whether a reply was asked for before a ticket's last one. */
  private changes = 0;
  private readonly changedAt = new Map<string, number>();

  constructor(ports: ShelfPorts) {
    this.shelf = new Shelf(ports);
    this.state = this.shelf.state;
  }

  /** Opens the database, and writes what earlier failures left out. It never rejects. */
  async open(): Promise<void> {
    await this.inTurn(() => this.shelf.save());
  }

  /** Needs no network or session, and waits for no change in progress. */
  openBarcode(operatorTicketId: string): Promise<OpenedBarcode> {
    return this.shelf.openBarcode(operatorTicketId);
  }

  /**
   * Stores tickets from a purchase, import or recovery, each once, and gives those that were new.
   * Rejects with `NotSavedError` unless all are on disk.
   */
  receive(tickets: TicketReply[]): Promise<TicketReply[]> {
    return this.inTurn(async () => {
      const added = [];
      for (const ticket of tickets) {
        const held = this.shelf.record(ticket.operatorTicketId);
        if (!held) added.push(ticket);
        await this.change(afterReport(held, ticket, {}), ticket.barcodePayload);
      }
      await this.saveAllOf(tickets);
      return added;
    });
  }

  /** Like `receive`, but a backup only adds tickets, moves them on or returns a lost barcode. */
  restore(tickets: IssuedTicket[]): Promise<IssuedTicket[]> {
    return this.inTurn(async () => {
      const added = [];
      for (const ticket of tickets) {
        const { operatorTicketId, barcodePayload } = ticket;
        const held = this.shelf.record(operatorTicketId);
        if (!held) added.push(ticket);
        if (!held || progressOver(ticket, held) > 0) {
          const report = { ...ticket, activationPending: false };
          await this.change(afterReport(held, report, {}), barcodePayload);
        } else if (ticket.status === held.status) {
          const { kind } = await this.openBarcode(operatorTicketId);
          if (kind === 'lost') await this.change(held, barcodePayload);
        }
      }
      await this.saveAllOf(tickets);
      return added;
    });
  }

  /** Every ticket that has its barcode. Rejects while the database or the key is unreadable. */
  withBarcodes(): Promise<IssuedTicket[]> {
    return this.inTurn(async () => {
      const { phase, tickets } = this.state.getState();
      if (phase !== 'open') throw new Error('The ticket database cannot be read');
      const whole = [];
      for (const ticket of tickets) {
        const barcode = await this.openBarcode(ticket.operatorTicketId);
        if (barcode.kind === 'locked') throw new Error('The ticket key cannot be read');
        if (barcode.kind === 'open')
          whole.push(issuedTicket.parse({ ...ticket, barcodePayload: barcode.payload }));
      }
      return whole;
    });
  }

  /** Asks the server and takes its word, unless a ticket changed while the reply was on its way. */
  async consult(askServer: () => Promise<StatusReading>): Promise<StatusReading> {
    const askedAt = this.changes;
    const reading = await askServer();
    await this.inTurn(async () => {
      for (const ticket of reading.tickets) {
        const id = ticket.operatorTicketId;
        const fresh = (this.changedAt.get(id) ?? 0) <= askedAt;
        const record = afterReport(this.shelf.record(id), ticket, { ...reading, fresh });
        await this.change(record, ticket.barcodePayload);
      }
      await this.shelf.save();
    });
    return reading;
  }

  /** Changes what only the phone knows of a ticket. True once it is on disk. */
  amend(operatorTicketId: string, fields: PhoneFields): Promise<boolean> {
    return this.inTurn(async () => {
      await this.change({ ...this.shelf.record(operatorTicketId)!, ...fields });
      return !(await this.shelf.save()).includes(operatorTicketId);
    });
  }

  /** The rider has read that a damaged database was set aside. If this fails, the news stays. */
  async dismissStartOver(): Promise<void> {
    await this.inTurn(() => this.shelf.dismissStartOver()).catch(Boolean);
  }

  private async change(record: TicketRecord | null, payload?: string): Promise<void> {
    if (!record) return;
    const id = record.operatorTicketId;
    const held = this.shelf.record(id);
    const barcode = payload && (await this.openBarcode(id));
    const newBarcode = barcode && (barcode.kind !== 'open' || barcode.payload !== payload);
    if (held && alike(record, held) && !newBarcode) return;
    this.changedAt.set(id, (this.changes += 1));
    this.shelf.put(record, newBarcode ? payload : undefined);
  }

  private async saveAllOf(tickets: IssuedTicket[]): Promise<void> {
    const unsaved = new Set(await this.shelf.save());
    if (tickets.some((ticket) => unsaved.has(ticket.operatorTicketId))) throw new NotSavedError();
  }

  private inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
    const turn = this.lastTurn.then(() => this.shelf.load()).then(work);
    this.lastTurn = turn.catch(Boolean);
    return turn;
  }
}

import { Mutex } from 'async-mutex';
import {
  issuedTicket,
  type IssuedTicket,
  type TicketListReply,
  type TicketReply,
} from '@rail/shared/schemas/tickets';
import type { StoreApi } from 'zustand/vanilla';
import { mergeServerTicket, compareStatus, type TicketRecord } from '../model/storedTicket';
import {
  TicketRepository,
  type DecryptedBarcode,
  type TicketStorageDeps,
  type TicketStorageState,
} from './ticketRepository';

/** Tickets are on screen for this run, but not on disk. */
export class NotSavedError extends Error {}

/** What the server said when asked for the status of tickets. */
export interface TicketStatusResult extends TicketListReply {
  /** The server's time before it asked the office. */
  readAt: number;
}

type LocalFields = Partial<Pick<TicketRecord, 'intentDeadline' | 'setback' | 'walletAdded'>>;

const isSameRecord = (one: TicketRecord, other: TicketRecord): boolean =>
  Object.entries(one).every(
    ([field, value]) => JSON.stringify(value) === JSON.stringify(Reflect.get(other, field)),
  );

/** Every way to read or change the phone's tickets. Changes run one at a time, in order. */
export class TicketStore {
  readonly state: StoreApi<TicketStorageState>;
  private readonly repository: TicketRepository;
  private readonly mutex = new Mutex();
  /** Counts changes, to tell whether a reply was asked for before a ticket's last one. */
  private changeCount = 0;
  private readonly changedAt = new Map<string, number>();

  constructor(deps: TicketStorageDeps) {
    this.repository = new TicketRepository(deps);
    this.state = this.repository.state;
  }

  /** Opens the database, and writes what earlier failures left out. It never rejects. */
  async open(): Promise<void> {
    await this.enqueue(() => this.repository.save());
  }

  /** Needs no network or session, and waits for no change in progress. */
  decryptBarcode(operatorTicketId: string): Promise<DecryptedBarcode> {
    return this.repository.decryptBarcode(operatorTicketId);
  }

  /**
   * Stores tickets from a purchase, import or recovery, each once, and gives those that were new.
   * Rejects with `NotSavedError` unless all are on disk.
   */
  receive(tickets: TicketReply[]): Promise<TicketReply[]> {
    return this.enqueue(async () => {
      const added = [];
      for (const ticket of tickets) {
        const stored = this.repository.record(ticket.operatorTicketId);
        if (!stored) added.push(ticket);
        await this.applyChange(mergeServerTicket(stored, ticket, {}), ticket.barcodePayload);
      }
      await this.saveOrThrow(tickets);
      return added;
    });
  }

  /** Like `receive`, but a backup only adds tickets, moves them on or returns a lost barcode. */
  restore(tickets: IssuedTicket[]): Promise<IssuedTicket[]> {
    return this.enqueue(async () => {
      const added = [];
      for (const ticket of tickets) {
        const { operatorTicketId, barcodePayload } = ticket;
        const stored = this.repository.record(operatorTicketId);
        if (!stored) added.push(ticket);
        if (!stored || compareStatus(ticket, stored) > 0) {
          const update = { ...ticket, activationPending: false };
          await this.applyChange(mergeServerTicket(stored, update, {}), barcodePayload);
        } else if (ticket.status === stored.status) {
          const { kind } = await this.decryptBarcode(operatorTicketId);
          if (kind === 'lost') await this.applyChange(stored, barcodePayload);
        }
      }
      await this.saveOrThrow(tickets);
      return added;
    });
  }

  /** Every ticket that has its barcode. Rejects while the database or the key is unreadable. */
  listWithBarcodes(): Promise<IssuedTicket[]> {
    return this.enqueue(async () => {
      const { phase, tickets } = this.state.getState();
      if (phase !== 'open') throw new Error('The ticket database cannot be read');
      const withBarcodes = [];
      for (const ticket of tickets) {
        const barcode = await this.decryptBarcode(ticket.operatorTicketId);
        if (barcode.kind === 'locked') throw new Error('The ticket key cannot be read');
        if (barcode.kind === 'open')
          withBarcodes.push(issuedTicket.parse({ ...ticket, barcodePayload: barcode.payload }));
      }
      return withBarcodes;
    });
  }

  /** Asks the server and takes its word, unless a ticket changed while the reply was on its way. */
  async syncFromServer(
    fetchStatus: () => Promise<TicketStatusResult>,
  ): Promise<TicketStatusResult> {
    const changeCountAtRequest = this.changeCount;
    const result = await fetchStatus();
    await this.enqueue(async () => {
      for (const ticket of result.tickets) {
        const id = ticket.operatorTicketId;
        const fresh = (this.changedAt.get(id) ?? 0) <= changeCountAtRequest;
        const record = mergeServerTicket(this.repository.record(id), ticket, { ...result, fresh });
        await this.applyChange(record, ticket.barcodePayload);
      }
      await this.repository.save();
    });
    return result;
  }

  /** Changes what only the phone knows of a ticket. True once it is on disk. */
  updateLocal(operatorTicketId: string, fields: LocalFields): Promise<boolean> {
    return this.enqueue(async () => {
      await this.applyChange({ ...this.repository.record(operatorTicketId)!, ...fields });
      return !(await this.repository.save()).includes(operatorTicketId);
    });
  }

  /** The rider has read that a damaged database was set aside. If this fails, the news stays. */
  async dismissResetNotice(): Promise<void> {
    await this.enqueue(() => this.repository.dismissResetNotice()).catch(Boolean);
  }

  private async applyChange(record: TicketRecord | null, payload?: string): Promise<void> {
    if (!record) return;
    const id = record.operatorTicketId;
    const stored = this.repository.record(id);
    const barcode = payload && (await this.decryptBarcode(id));
    const newBarcode = barcode && (barcode.kind !== 'open' || barcode.payload !== payload);
    if (stored && isSameRecord(record, stored) && !newBarcode) return;
    this.changedAt.set(id, (this.changeCount += 1));
    this.repository.put(record, newBarcode ? payload : undefined);
  }

  private async saveOrThrow(tickets: IssuedTicket[]): Promise<void> {
    const unsaved = new Set(await this.repository.save());
    if (tickets.some((ticket) => unsaved.has(ticket.operatorTicketId))) throw new NotSavedError();
  }

  private enqueue<Result>(work: () => Promise<Result>): Promise<Result> {
    return this.mutex.runExclusive(() => this.repository.load().then(work));
  }
}

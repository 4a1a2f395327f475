import { Mutex } from 'async-mutex';
import type { IssuedTicket, TicketListReply, TicketReply } from '@rail/shared/schemas/tickets';
import type { StoreApi } from 'zustand/vanilla';
import {
  mergeServerTicket,
  compareTicketStatus,
  belongsToOtherAccount,
  withTicketOwnership,
  type StatusUpdateContext,
  type TicketRecord,
} from '../model/storedTicket';
import { backupTicketFormat } from '../model/ticketFormats';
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
  /** The account that asked, and so owns these tickets. */
  accountId: string;
  /** These are all of the account's tickets. */
  complete?: boolean;
}

type LocalFields = Partial<
  Pick<TicketRecord, 'intentDeadline' | 'setback' | 'walletAdded' | 'walletPass'>
>;

const isSameRecord = (one: TicketRecord, other: TicketRecord): boolean =>
  Object.keys({ ...one, ...other }).every(
    (field) =>
      JSON.stringify(Reflect.get(one, field)) === JSON.stringify(Reflect.get(other, field)),
  );

/** Every way to read or change the phone's tickets. Changes run one at a time, in order. */
export class TicketStore {
  readonly state: StoreApi<TicketStorageState>;
  private readonly repository: TicketRepository;
  private readonly mutex = new Mutex();
  /** Counts changes, to tell whether a reply was asked for before a ticket's last one. */
  private changeCount = 0;
  private readonly changedAt = new Map<string, number>();
  /** Like `changedAt`, but also when the ticket came again unchanged. */
  private readonly receivedAt = new Map<string, number>();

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
   * Stores an account's tickets from a purchase, import or recovery, each once, and gives those that
   * were new to it on this phone. Rejects with `NotSavedError` unless all are on disk.
   */
  receive(tickets: TicketReply[], accountId: string): Promise<TicketReply[]> {
    return this.enqueue(async () => {
      const added = [];
      for (const ticket of tickets) {
        const stored = this.repository.record(ticket.operatorTicketId);
        if (!stored || belongsToOtherAccount(stored, accountId)) added.push(ticket);
        await this.applyServerTicket(ticket, accountId, {});
        this.receivedAt.set(ticket.operatorTicketId, (this.changeCount += 1));
      }
      await this.saveOrThrow(tickets);
      return added;
    });
  }

  /** A backup only adds tickets, moves them on or returns a lost barcode. It proves no owner. */
  restore(tickets: IssuedTicket[]): Promise<IssuedTicket[]> {
    return this.enqueue(async () => {
      const added = [];
      for (const ticket of tickets) {
        const { operatorTicketId, barcodePayload } = ticket;
        const stored = this.repository.record(operatorTicketId);
        if (!stored) added.push(ticket);
        if (!stored || compareTicketStatus(ticket, stored) > 0) {
          const update = { ...ticket, activationPending: false };
          await this.applyChange(mergeServerTicket(stored, update, {})!, barcodePayload);
        } else if (ticket.status === stored.status) {
          const { kind } = await this.decryptBarcode(operatorTicketId);
          if (kind === 'lost') await this.applyChange(stored, barcodePayload);
        }
      }
      await this.saveOrThrow(tickets);
      return added;
    });
  }

  /**
   * The tickets that the server has listed for an account, but for those whose barcode is lost.
   * Rejects while the database or the key is unreadable.
   */
  listForBackup(accountId: string): Promise<IssuedTicket[]> {
    return this.enqueue(async () => {
      const { phase, tickets } = this.state.getState();
      if (phase !== 'open') throw new Error('The ticket database cannot be read');
      const withBarcodes = [];
      for (const ticket of tickets.filter(({ ownedBy }) => ownedBy[accountId])) {
        const barcode = await this.decryptBarcode(ticket.operatorTicketId);
        if (barcode.kind === 'locked') throw new Error('The ticket key cannot be read');
        const barcodePayload = barcode.kind === 'open' ? barcode.payload : '';
        if (barcodePayload || ticket.barcodeUnavailable)
          withBarcodes.push(
            backupTicketFormat.parse({ ...ticket, barcodePayload }, backupTicketFormat.version),
          );
      }
      return withBarcodes;
    });
  }

  /** Asks the server and applies its reply, unless a ticket changed while the reply was on its way. */
  async syncFromServer(
    fetchStatus: () => Promise<TicketStatusResult>,
  ): Promise<TicketStatusResult> {
    const changeCountAtRequest = this.changeCount;
    const result = await fetchStatus();
    await this.enqueue(async () => {
      for (const ticket of result.tickets) {
        const id = ticket.operatorTicketId;
        const fresh = (this.changedAt.get(id) ?? 0) <= changeCountAtRequest;
        await this.applyServerTicket(ticket, result.accountId, { readAt: result.readAt, fresh });
      }
      if (result.complete) await this.markUnlisted(result, changeCountAtRequest);
      await this.repository.save();
    });
    return result;
  }

  /** Changes what only the phone knows of a ticket. True once it is on disk. */
  updateLocal(operatorTicketId: string, fields: LocalFields): Promise<boolean> {
    return this.enqueue(async () => {
      const stored = this.repository.record(operatorTicketId);
      if (!stored) return false;
      await this.applyChange({ ...stored, ...fields });
      return !(await this.repository.save()).includes(operatorTicketId);
    });
  }

  /** Deletes the phone's copy of these tickets: all of them, or none if it rejects. */
  remove(operatorTicketIds: string[]): Promise<void> {
    return this.enqueue(() => this.repository.remove(operatorTicketIds));
  }

  /** The rider has read that a damaged database was set aside. If this fails, the notice stays. */
  async dismissResetNotice(): Promise<void> {
    await this.enqueue(() => this.repository.dismissResetNotice()).catch(Boolean);
  }

  /** A reply that is too old to give the status still shows who owns the ticket. */
  private applyServerTicket(
    ticket: TicketReply,
    accountId: string,
    context: StatusUpdateContext,
  ): Promise<void> {
    const stored = this.repository.record(ticket.operatorTicketId);
    const merged = mergeServerTicket(stored, ticket, context);
    const record = withTicketOwnership(merged ?? stored!, accountId, true);
    return this.applyChange(record, merged ? ticket.barcodePayload : undefined);
  }

  /** A ticket that a complete list leaves out is not that account's, unless it was added since. */
  private async markUnlisted(
    { tickets, accountId }: TicketStatusResult,
    changeCountAtRequest: number,
  ): Promise<void> {
    const listed = new Set(tickets.map((ticket) => ticket.operatorTicketId));
    for (const { operatorTicketId: id } of this.state.getState().tickets)
      if (!listed.has(id) && (this.receivedAt.get(id) ?? 0) <= changeCountAtRequest)
        await this.applyChange(withTicketOwnership(this.repository.record(id)!, accountId, false));
  }

  private async applyChange(record: TicketRecord, payload?: string): Promise<void> {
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

import { fromByteArray, toByteArray } from 'base64-js';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { StoredTicket, TicketRecord } from '../model/storedTicket';
import { TicketDatabase, type TicketDatabaseDeps } from './ticketDatabase';
import { createTicketKeyStore, type TicketKeyDeps } from './ticketKey';
import type { TicketRow } from './ticketTable';

export type TicketStorageDeps = TicketKeyDeps & TicketDatabaseDeps;

export interface TicketStorageState {
  /** While the database is `unreadable`, `tickets` holds only what the server has sent. */
  phase: 'opening' | 'open' | 'unreadable';
  tickets: StoredTicket[];
  /** How many stored rows cannot be read. */
  damaged: number;
  /** A damaged database was set aside, so tickets may be missing. */
  startedOver: boolean;
}

/** `locked` passes once the keychain can be read; `lost` only by fetching the ticket again. */
export type DecryptedBarcode = { kind: 'open'; payload: string } | { kind: 'locked' | 'lost' };

interface TicketEntry extends TicketRow {
  ticket: StoredTicket;
  /** The barcode in base64, once it has been opened or received. */
  payload?: string;
  /** `encrypted` does not hold `payload` yet. */
  needsEncryption?: boolean;
}

/** Ties an encrypted barcode to its ticket, so that no mix-up of rows can show another's. */
const encryptionLabelOf = (record: TicketRecord): string => `barcode:${record.operatorTicketId}`;

/** A ticket that arrived while the disk was unreadable, with what only the disk knew of it. */
function withLocalFields(received: TicketRecord, stored: TicketRecord): TicketRecord {
  return {
    ...received,
    intentDeadline:
      received.status === 'Ready' ? (stored.intentDeadline ?? received.intentDeadline) : null,
    walletAdded: received.walletAdded || stored.walletAdded,
    walletPass: received.walletPass ?? stored.walletPass,
    ownedBy: { ...stored.ownedBy, ...received.ownedBy },
  };
}

/**
 * The tickets in memory, by the operator's id, and their copy on disk. Memory is always the newer,
 * so a failing disk hides nothing. `load`, `put` and `save` must not overlap.
 */
export class TicketRepository {
  readonly state: StoreApi<TicketStorageState> = createStore<TicketStorageState>(() => ({
    phase: 'opening',
    tickets: [],
    damaged: 0,
    startedOver: false,
  }));
  private readonly entries = new Map<string, TicketEntry>();
  private readonly key: ReturnType<typeof createTicketKeyStore>;
  private readonly file: TicketDatabase;
  private damaged: string[] = [];

  constructor(deps: TicketStorageDeps) {
    this.file = new TicketDatabase(deps);
    this.key = createTicketKeyStore(deps);
  }

  record(operatorTicketId: string): TicketRecord | undefined {
    return this.entries.get(operatorTicketId)?.record;
  }

  /** Reads the disk, unless that has been done. A failure shows in `state`. */
  async load(): Promise<void> {
    if (this.file.isOpen) return;
    try {
      const { rows, damaged } = await this.file.open();
      // Undefined: the keychain cannot be read for now, which says nothing about the barcodes.
      const key = await this.key.find().catch(() => undefined);
      for (const row of rows) {
        const { operatorTicketId } = row.record;
        const received = this.record(operatorTicketId);
        const barcodeLost =
          !row.encrypted || (key !== undefined && row.encrypted.keyId !== key?.id);
        const ticket = { ...row.record, barcodeLost, unsaved: false };
        if (!received) this.entries.set(operatorTicketId, { ...row, ticket });
        else this.put(withLocalFields(received, row.record));
      }
      this.damaged = damaged;
    } catch {
      // `publish` reports that there is no database.
    }
    this.publish();
  }

  /** Changes memory alone. `payload` replaces the barcode. */
  put(record: TicketRecord, payload?: string): void {
    const entry = this.entries.get(record.operatorTicketId);
    const barcodeLost = !payload && (entry?.ticket.barcodeLost ?? true);
    this.entries.set(record.operatorTicketId, {
      encrypted: null,
      ...entry,
      ...(payload && { payload, needsEncryption: true }),
      record,
      ticket: { ...record, barcodeLost, unsaved: true },
    });
  }

  /** Writes whatever the disk lacks, and gives the operator's ids of what it still lacks. */
  async save(): Promise<string[]> {
    const unsaved = (): TicketEntry[] =>
      [...this.entries.values()].filter(({ ticket }) => ticket.unsaved);
    const waiting = unsaved();
    if (waiting.length === 0) return [];
    // With no key the record is still written: a status must not wait for its barcode.
    for (const entry of waiting)
      if (entry.needsEncryption) await this.encryptBarcode(entry).catch(Boolean);
    const written = await this.file.write(waiting, [...this.entries.values()]);
    for (const entry of written)
      if (!entry.needsEncryption) entry.ticket = { ...entry.ticket, unsaved: false };
    this.publish();
    return unsaved().map(({ record }) => record.operatorTicketId);
  }

  /** Deletes from the disk first, so that a failure changes nothing. */
  async remove(operatorTicketIds: string[]): Promise<void> {
    await this.file.remove(operatorTicketIds);
    for (const id of operatorTicketIds) this.entries.delete(id);
    this.publish();
  }

  async dismissResetNotice(): Promise<void> {
    await this.file.dismissResetNotice();
    this.publish();
  }

  async decryptBarcode(operatorTicketId: string): Promise<DecryptedBarcode> {
    const entry = this.entries.get(operatorTicketId);
    if (entry?.payload) return { kind: 'open', payload: entry.payload };
    if (!entry?.encrypted || entry.ticket.barcodeLost) return { kind: 'lost' };
    const key = await this.key.find().catch(() => undefined);
    if (key === undefined) return { kind: 'locked' };
    const decrypt = async ({ base64 }: { base64: string }): Promise<Uint8Array | undefined> =>
      key?.decrypt(toByteArray(base64), encryptionLabelOf(entry.record));
    const bytes = await decrypt(entry.encrypted).catch(() => undefined);
    if (bytes) return { kind: 'open', payload: (entry.payload = fromByteArray(bytes)) };
    entry.ticket = { ...entry.ticket, barcodeLost: true };
    this.publish();
    return { kind: 'lost' };
  }

  private async encryptBarcode(entry: TicketEntry): Promise<void> {
    const key = await this.key.findOrCreate();
    const bytes = await key.encrypt(toByteArray(entry.payload!), encryptionLabelOf(entry.record));
    entry.encrypted = { keyId: key.id, base64: fromByteArray(bytes) };
    entry.needsEncryption = false;
  }

  private publish(): void {
    this.state.setState({
      phase: this.file.isOpen ? 'open' : 'unreadable',
      tickets: Array.from(this.entries.values(), ({ ticket }) => ticket),
      damaged: this.damaged.filter((id) => !this.entries.has(id)).length,
      startedOver: this.file.startedOver,
    });
  }
}

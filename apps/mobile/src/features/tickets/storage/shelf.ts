import { fromByteArray, toByteArray } from 'base64-js';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { HeldTicket, TicketRecord } from '../model/heldTicket';
import { TicketFile, type FilePorts } from './ticketFile';
import { keepTicketKey, type KeyPorts } from './ticketKey';
import type { TicketRow } from './ticketTable';

export type ShelfPorts = KeyPorts & FilePorts;

export interface ShelfState {
  /** While the database is `unreadable`, `tickets` holds only what the server has sent. */
  phase: 'opening' | 'open' | 'unreadable';
  tickets: HeldTicket[];
  /** How many stored rows cannot be read. */
  damaged: number;
  /** A damaged database was set aside, so tickets may be missing. */
  startedOver: boolean;
}

/** `locked` passes once the keychain can be read; `lost` only by fetching the ticket again. */
export type OpenedBarcode = { kind: 'open'; payload: string } | { kind: 'locked' | 'lost' };

interface Slot extends TicketRow {
  shown: HeldTicket;
  /** The barcode in base64, once it has been opened or received. */
  payload?: string;
  /** `sealed` does not hold `payload` yet. */
  unsealed?: boolean;
}

/** Ties a sealed barcode to its ticket, so that no mix-up of rows can show another's. */
const labelOf = (record: TicketRecord): string => `barcode:${record.operatorTicketId}`;

/**
 * The tickets in memory, by the operator's id, and their copy on disk. Memory is always the newer,
 * so a failing disk hides nothing. `load`, `put` and `save` must not overlap.
 */
export class Shelf {
  readonly state: StoreApi<ShelfState> = createStore<ShelfState>(() => ({
    phase: 'opening',
    tickets: [],
    damaged: 0,
    startedOver: false,
  }));
  private readonly slots = new Map<string, Slot>();
  private readonly key: ReturnType<typeof keepTicketKey>;
  private readonly file: TicketFile;
  private damaged: string[] = [];

  constructor(ports: ShelfPorts) {
    this.file = new TicketFile(ports);
    this.key = keepTicketKey(ports);
  }

  record(operatorTicketId: string): TicketRecord | undefined {
    return this.slots.get(operatorTicketId)?.record;
  }

  /** Reads the disk, unless that has been done. A failure shows in `state`. */
  async load(): Promise<void> {
    if (this.file.isOpen) return;
    try {
      const { rows, damaged } = await this.file.open();
      // Undefined: the keychain cannot be read for now, which says nothing about the barcodes.
      const key = await this.key.find().catch(() => undefined);
      for (const row of rows) {
        const { operatorTicketId, intentDeadline } = row.record;
        const received = this.record(operatorTicketId);
        const barcodeLost = !row.sealed || (key !== undefined && row.sealed.keyId !== key?.id);
        const shown = { ...row.record, barcodeLost, unsaved: false };
        if (!received) this.slots.set(operatorTicketId, { ...row, shown });
        else if (received.status === 'Ready' && intentDeadline !== null)
          this.put({ ...received, intentDeadline });
      }
      this.damaged = damaged;
    } catch {
      // `publish` reports that there is no database.
    }
    this.publish();
  }

  /** Changes memory alone. `payload` replaces the barcode. */
  put(record: TicketRecord, payload?: string): void {
    const slot = this.slots.get(record.operatorTicketId);
    const barcodeLost = !payload && (slot?.shown.barcodeLost ?? true);
    this.slots.set(record.operatorTicketId, {
      sealed: null,
      ...slot,
      ...(payload && { payload, unsealed: true }),
      record,
      shown: { ...record, barcodeLost, unsaved: true },
    });
  }

  /** Writes whatever the disk lacks, and gives the operator's ids of what it still lacks. */
  async save(): Promise<string[]> {
    const unsaved = (): Slot[] => [...this.slots.values()].filter(({ shown }) => shown.unsaved);
    const waiting = unsaved();
    if (waiting.length === 0) return [];
    // With no key the record is still written: a status must not wait for its barcode.
    for (const slot of waiting) if (slot.unsealed) await this.seal(slot).catch(Boolean);
    const written = await this.file.write(waiting, [...this.slots.values()]);
    for (const slot of written) if (!slot.unsealed) slot.shown = { ...slot.shown, unsaved: false };
    this.publish();
    return unsaved().map(({ record }) => record.operatorTicketId);
  }

  async dismissStartOver(): Promise<void> {
    await this.file.dismissNews();
    this.publish();
  }

  async openBarcode(operatorTicketId: string): Promise<OpenedBarcode> {
    const slot = this.slots.get(operatorTicketId);
    if (slot?.payload) return { kind: 'open', payload: slot.payload };
    if (!slot?.sealed || slot.shown.barcodeLost) return { kind: 'lost' };
    const key = await this.key.find().catch(() => undefined);
    if (key === undefined) return { kind: 'locked' };
    const unseal = async ({ base64 }: { base64: string }): Promise<Uint8Array | undefined> =>
      key?.open(toByteArray(base64), labelOf(slot.record));
    const bytes = await unseal(slot.sealed).catch(() => undefined);
    if (bytes) return { kind: 'open', payload: (slot.payload = fromByteArray(bytes)) };
    slot.shown = { ...slot.shown, barcodeLost: true };
    this.publish();
    return { kind: 'lost' };
  }

  private async seal(slot: Slot): Promise<void> {
    const key = await this.key.findOrMake();
    const bytes = await key.seal(toByteArray(slot.payload!), labelOf(slot.record));
    slot.sealed = { keyId: key.id, base64: fromByteArray(bytes) };
    slot.unsealed = false;
  }

  private publish(): void {
    this.state.setState({
      phase: this.file.isOpen ? 'open' : 'unreadable',
      tickets: Array.from(this.slots.values(), ({ shown }) => shown),
      damaged: this.damaged.filter((id) => !this.slots.has(id)).length,
      startedOver: this.file.startedOver,
    });
  }
}

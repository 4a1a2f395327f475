import { z } from 'zod';
import type { Database } from '@/platform/database';
import {
  deleteRows,
  migrate,
  readRows,
  writeRows,
  type StoredRows,
  type TicketRow,
} from './ticketTable';

export interface TicketDatabaseDeps {
  openDatabase(file: string): Promise<Database>;
  /** Key-value storage that does not depend on the database. */
  keyValueStorage: {
    getItem(name: string): Promise<string | null>;
    setItem(name: string, text: string): Promise<void>;
  };
}

const STORAGE_KEY = 'ticket-file';

const fileStateSchema = z.object({
  /** How many damaged files have been left behind. */
  setAside: z.int().min(0),
  /** Tickets may have stayed behind too, and the rider has not dismissed the notice. */
  startedOver: z.boolean(),
});
type FileState = z.infer<typeof fileStateSchema>;

const FIRST_FILE: FileState = { setAside: 0, startedOver: false };

/** A disk that ruins this many files will ruin the next. */
const MAX_DAMAGED_FILES = 8;

/** SQLite's words for a bad file. A busy, full or failing disk has others, and may recover. */
const CORRUPTION_PATTERN = /malformed|not a database|unsupported file format|no such table/;

/** The database file in use. A damaged one is left as it is, and the next name is taken. */
export class TicketDatabase {
  private fileState = FIRST_FILE;
  private db?: Database;

  constructor(private readonly deps: TicketDatabaseDeps) {}

  get isOpen(): boolean {
    return this.db !== undefined;
  }

  get startedOver(): boolean {
    return this.fileState.startedOver;
  }

  async open(): Promise<StoredRows> {
    // Without the saved state, passing over the damaged files leads to the same one.
    const savedState = await this.deps.keyValueStorage
      .getItem(STORAGE_KEY)
      .then((text) => (text ? fileStateSchema.parse(JSON.parse(text)) : FIRST_FILE))
      .catch(() => FIRST_FILE);
    for (let { setAside } = savedState; ; setAside += 1) {
      try {
        const db = await this.connect(setAside);
        const stored = await readRows(db);
        if (setAside === savedState.setAside) this.fileState = savedState;
        else await this.saveFileState({ setAside, startedOver: true });
        this.db = db;
        return stored;
      } catch (error) {
        if (!CORRUPTION_PATTERN.test(String(error))) throw error;
      }
    }
  }

  /** Gives the rows that reached the disk. If the file proves damaged, `all` move to a new one. */
  async write<Row extends TicketRow>(rows: Row[], all: Row[]): Promise<Row[]> {
    if (!this.db) return [];
    const { written, failures } = await writeRows(this.db, rows);
    if (!CORRUPTION_PATTERN.test(failures.join())) return written;
    return this.moveToNewFile(all).catch(() => written);
  }

  async remove(operatorTicketIds: string[]): Promise<void> {
    if (!this.db) throw new Error('The ticket database cannot be read');
    await deleteRows(this.db, operatorTicketIds);
  }

  dismissResetNotice(): Promise<void> {
    return this.saveFileState({ ...this.fileState, startedOver: false });
  }

  /** The old file stays in use until the new one holds every row. */
  private async moveToNewFile<Row extends TicketRow>(all: Row[]): Promise<Row[]> {
    const setAside = this.fileState.setAside + 1;
    const db = await this.connect(setAside);
    const { failures } = await writeRows(db, all);
    if (failures.length > 0) throw failures[0];
    await this.saveFileState({ ...this.fileState, setAside });
    this.db = db;
    return all;
  }

  private async connect(setAside: number): Promise<Database> {
    if (setAside > MAX_DAMAGED_FILES) throw new Error('Too many ticket databases were damaged');
    const db = await this.deps.openDatabase(`tickets${setAside ? `-${setAside + 1}` : ''}.db`);
    await migrate(db);
    return db;
  }

  private async saveFileState(fileState: FileState): Promise<void> {
    await this.deps.keyValueStorage.setItem(STORAGE_KEY, JSON.stringify(fileState));
    this.fileState = fileState;
  }
}

import { z } from 'zod';
import type { Database } from '@/services/database';
import { migrate, readRows, writeRows, type StoredRows, type TicketRow } from './ticketTable';

export interface FilePorts {
  openDatabase(file: string): Promise<Database>;
  /** Key-value storage that does not depend on the database. */
  notes: {
    getItem(name: string): Promise<string | null>;
    setItem(name: string, text: string): Promise<void>;
  };
}

const ENTRY = 'ticket-file';

const fileNote = z.object({
  /** How many damaged files have been left behind. */
  setAside: z.int().min(0),
  /** Tickets may have stayed behind too, and the rider has not dismissed that news. */
  startedOver: z.boolean(),
});
type FileNote = z.infer<typeof fileNote>;

const FIRST_FILE: FileNote = { setAside: 0, startedOver: false };

/** A disk that ruins this many files will ruin the next. */
const MOST_SET_ASIDE = 8;

/** SQLite's words for a bad file. A busy, full or failing disk has others, and may recover. */
const DAMAGE = /malformed|not a database|unsupported file format|no such table/;

/** The database file in use. A damaged one is left as it is, and the next name is taken. */
export class TicketFile {
  private note = FIRST_FILE;
  private db?: Database;

  constructor(private readonly ports: FilePorts) {}

  get isOpen(): boolean {
    return this.db !== undefined;
  }

  get startedOver(): boolean {
    return this.note.startedOver;
  }

  async open(): Promise<StoredRows> {
    // Without the note, passing over the damaged files leads to the same one.
    const noted = await this.ports.notes
      .getItem(ENTRY)
      .then((text) => (text ? fileNote.parse(JSON.parse(text)) : FIRST_FILE))
      .catch(() => FIRST_FILE);
    for (let { setAside } = noted; ; setAside += 1) {
      try {
        const db = await this.connect(setAside);
        const stored = await readRows(db);
        if (setAside === noted.setAside) this.note = noted;
        else await this.keep({ setAside, startedOver: true });
        this.db = db;
        return stored;
      } catch (error) {
        if (!DAMAGE.test(String(error))) throw error;
      }
    }
  }

  /** Gives the rows that reached the disk. If the file proves damaged, `all` move to a new one. */
  async write<Row extends TicketRow>(rows: Row[], all: Row[]): Promise<Row[]> {
    if (!this.db) return [];
    const { written, failures } = await writeRows(this.db, rows);
    if (!DAMAGE.test(failures.join())) return written;
    return this.moveOn(all).catch(() => written);
  }

  dismissNews(): Promise<void> {
    return this.keep({ ...this.note, startedOver: false });
  }

  /** The old file stays in use until the new one holds every row. */
  private async moveOn<Row extends TicketRow>(all: Row[]): Promise<Row[]> {
    const setAside = this.note.setAside + 1;
    const db = await this.connect(setAside);
    const { failures } = await writeRows(db, all);
    if (failures.length > 0) throw failures[0];
    await this.keep({ ...this.note, setAside });
    this.db = db;
    return all;
  }

  private async connect(setAside: number): Promise<Database> {
    if (setAside > MOST_SET_ASIDE) throw new Error('Too many ticket databases were damaged');
    const db = await this.ports.openDatabase(`tickets${setAside ? `-${setAside + 1}` : ''}.db`);
    await migrate(db);
    return db;
  }

  private async keep(note: FileNote): Promise<void> {
    await this.ports.notes.setItem(ENTRY, JSON.stringify(note));
    this.note = note;
  }
}

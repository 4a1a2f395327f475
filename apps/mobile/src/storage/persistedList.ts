import { Mutex } from 'async-mutex';
import { z, type ZodType } from 'zod';
import { create } from 'zustand';
import { persistence } from './persistence';

/** Records that the rider made, kept on this phone. The screen shows only what the disk holds. */
export interface PersistedList<Entry> {
  useEntries(): readonly Entry[];
  /** True while the disk's copy cannot be read. Every change is then refused. */
  useReadFailed(): boolean;
  /** Reads the disk, if that is still to do. Never rejects. */
  load(): Promise<void>;
  /** Gives up whatever the disk holds. */
  erase(): Promise<void>;
  /** Changes run one at a time. One that cannot be saved rejects, and leaves the entries as they were. */
  update(
    edit: (entries: readonly Entry[]) => readonly Entry[] | Promise<readonly Entry[]>,
  ): Promise<void>;
}

/** Nothing is read until the first `load` or change. */
export function createPersistedList<Entry>(
  name: string,
  schema: ZodType<Entry>,
): PersistedList<Entry> {
  const useStore = create(() => ({ entries: [] as readonly Entry[], readFailed: false }));
  /** Rows that this version cannot read. They are written back as they were. Unset before a read. */
  let unknownRows: unknown[] | undefined;
  const mutex = new Mutex();

  async function read(): Promise<void> {
    if (unknownRows) return;
    try {
      const rows = (await persistence.getJson(name, z.array(z.unknown()))) ?? [];
      const entries = rows.map((row) => schema.safeParse(row).data);
      unknownRows = rows.filter((_, at) => entries[at] === undefined);
      useStore.setState({
        entries: entries.filter((entry) => entry !== undefined),
        readFailed: false,
      });
    } catch (failure) {
      useStore.setState({ readFailed: true });
      throw failure;
    }
  }

  return {
    useEntries: () => useStore(({ entries }) => entries),
    useReadFailed: () => useStore(({ readFailed }) => readFailed),
    load: () => mutex.runExclusive(read).catch(() => {}),
    erase: () =>
      mutex.runExclusive(async () => {
        await persistence.removeItem(name);
        unknownRows = undefined;
        await read();
      }),
    update: (edit) =>
      mutex.runExclusive(async () => {
        await read();
        const before = useStore.getState().entries;
        const entries = await edit(before);
        if (JSON.stringify(entries) === JSON.stringify(before)) return;
        await persistence.setItem(name, JSON.stringify([...entries, ...unknownRows!]));
        useStore.setState({ entries });
      }),
  };
}

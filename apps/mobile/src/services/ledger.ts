import AsyncStorage from '@react-native-async-storage/async-storage';
import { z, type ZodType } from 'zod';
import { create } from 'zustand';

/** Records that the rider made, kept on this phone. The screen shows only what the disk holds. */
export interface Ledger<Entry> {
  useEntries(): readonly Entry[];
  /** Changes run one at a time. One that cannot be saved rejects, and leaves the entries as they were. */
  change(
    edit: (entries: readonly Entry[]) => readonly Entry[] | Promise<readonly Entry[]>,
  ): Promise<void>;
}

/** Nothing is read until the first `change`. */
export function openLedger<Entry>(name: string, schema: ZodType<Entry>): Ledger<Entry> {
  const useStore = create<{ entries: readonly Entry[]; read: boolean }>(() => ({
    entries: [],
    read: false,
  }));
  let queue: Promise<unknown> = Promise.resolve();

  async function current(): Promise<readonly Entry[]> {
    if (!useStore.getState().read) {
      const stored = await AsyncStorage.getItem(name);
      const rows = z.array(z.unknown()).parse(JSON.parse(stored ?? '[]'));
      const entries = rows.flatMap((row) => schema.safeParse(row).data ?? []);
      useStore.setState({ entries, read: true });
    }
    return useStore.getState().entries;
  }

  return {
    useEntries: () => useStore(({ entries }) => entries),
    change(edit) {
      const changed = queue.then(async () => {
        const before = await current();
        const entries = await edit(before);
        const text = JSON.stringify(entries);
        if (text === JSON.stringify(before)) return;
        await AsyncStorage.setItem(name, text);
        useStore.setState({ entries });
      });
      queue = changed.catch(() => {});
      return changed;
    },
  };
}

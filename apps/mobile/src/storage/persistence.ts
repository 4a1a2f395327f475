import AsyncStorage from '@react-native-async-storage/async-storage';
import type { ZodType } from 'zod';
import { createJSONStorage, type PersistStorage } from 'zustand/middleware';

/** Android stores an entry of over 2 MB, but can never read it back. */
const MAX_ENTRY_BYTES = 1_900_000;

/** Keys whose latest read failed. What they hold may be whole. */
const unreadableKeys = new Set<string>();

async function read<Value>(key: string, parse: (text: string) => Value): Promise<Value | null> {
  try {
    const text = await AsyncStorage.getItem(key);
    const value = text === null ? null : parse(text);
    unreadableKeys.delete(key);
    return value;
  } catch (error) {
    unreadableKeys.add(key);
    throw error;
  }
}

/**
 * The app's only way to key-value storage. It refuses a write that could not be read back, and one
 * over an entry that could not be read, until a read succeeds or the entry is removed.
 */
export const persistence = {
  getItem: (key: string): Promise<string | null> => read(key, String),

  /** An entry that does not fit the schema counts as unreadable. */
  getJson: <Value>(key: string, schema: ZodType<Value>): Promise<Value | null> =>
    read(key, (text) => schema.parse(JSON.parse(text))),

  async setItem(key: string, text: string): Promise<void> {
    if (unreadableKeys.has(key))
      throw new Error(`${key} could not be read, so it is left as it is.`);
    if (new TextEncoder().encode(text).length > MAX_ENTRY_BYTES)
      throw new Error(`${key} is over the limit of ${MAX_ENTRY_BYTES} bytes.`);
    await AsyncStorage.setItem(key, text);
  },

  async removeItem(key: string): Promise<void> {
    await AsyncStorage.removeItem(key);
    unreadableKeys.delete(key);
  },
};

/** For zustand's `persist`. A change that cannot be saved still holds until the app closes. */
export function zustandStorage<State>(): PersistStorage<State> | undefined {
  return createJSONStorage(() => ({
    ...persistence,
    setItem: (key, text) => persistence.setItem(key, text).catch(() => {}),
  }));
}

import * as SecureStore from 'expo-secure-store';

/** Readable while the phone is locked, and never restored onto another phone. */
const ACCESS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Secrets. A read gives null only when the entry is really absent; an unreadable one rejects. */
export const keychain = {
  read: (name: string): Promise<string | null> => SecureStore.getItemAsync(name, ACCESS),
  write: (name: string, value: string): Promise<void> =>
    SecureStore.setItemAsync(name, value, ACCESS),
  remove: (name: string): Promise<void> => SecureStore.deleteItemAsync(name, ACCESS),
};

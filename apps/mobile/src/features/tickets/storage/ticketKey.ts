import { fromByteArray, toByteArray } from 'base64-js';
import type { cipher as phoneCipher, Cipher } from '@/platform/cipher';
import type { keychain as phoneKeychain } from '@/platform/keychain';

const KEYCHAIN_KEY = 'ticket-key';

export interface TicketKeyDeps {
  keychain: typeof phoneKeychain;
  cipher: typeof phoneCipher;
}

interface TicketKey extends Cipher {
  /** Stored beside each barcode, so that one encrypted under a lost key is known without trying. */
  id: string;
}

interface TicketKeyStore {
  /** Null when there is none. Rejects while the keychain cannot be read. */
  find(): Promise<TicketKey | null>;
  /** Makes a key only once the keychain has answered that it has none. One call at a time. */
  findOrCreate(): Promise<TicketKey>;
}

export function createTicketKeyStore({ keychain, cipher }: TicketKeyDeps): TicketKeyStore {
  let key: TicketKey | undefined;

  async function loadKey(entry: string): Promise<TicketKey> {
    const [id = '', encoded = ''] = entry.split('.');
    return (key = { id, ...(await cipher.withKey(toByteArray(encoded))) });
  }

  async function find(): Promise<TicketKey | null> {
    if (key) return key;
    const entry = await keychain.read(KEYCHAIN_KEY);
    return entry === null ? null : loadKey(entry);
  }

  async function createKey(): Promise<TicketKey> {
    const entry = `${Date.now().toString(36)}.${fromByteArray(await cipher.newKey())}`;
    await keychain.write(KEYCHAIN_KEY, entry);
    return loadKey(entry);
  }

  return { find, findOrCreate: async () => (await find()) ?? createKey() };
}

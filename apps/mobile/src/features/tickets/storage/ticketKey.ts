import { fromByteArray, toByteArray } from 'base64-js';
import type { cipher as phoneCipher, Sealer } from '@/services/cipher';
import type { keychain as phoneKeychain } from '@/services/keychain';

const ENTRY = 'ticket-key';

export interface KeyPorts {
  keychain: typeof phoneKeychain;
  cipher: typeof phoneCipher;
}

interface TicketKey extends Sealer {
  /** Stored beside each barcode, so that one sealed under a lost key is known without trying. */
  id: string;
}

interface KeyKeeper {
  /** Null when there is none. Rejects while the keychain cannot be read. */
  find(): Promise<TicketKey | null>;
  /** Makes a key only once the keychain has answered that it has none. One call at a time. */
  findOrMake(): Promise<TicketKey>;
}

export function keepTicketKey({ keychain, cipher }: KeyPorts): KeyKeeper {
  let key: TicketKey | undefined;

  async function adopt(entry: string): Promise<TicketKey> {
    const [id = '', encoded = ''] = entry.split('.');
    return (key = { id, ...(await cipher.withKey(toByteArray(encoded))) });
  }

  async function find(): Promise<TicketKey | null> {
    if (key) return key;
    const entry = await keychain.read(ENTRY);
    return entry === null ? null : adopt(entry);
  }

  async function make(): Promise<TicketKey> {
    const entry = `${Date.now().toString(36)}.${fromByteArray(await cipher.newKey())}`;
    await keychain.write(ENTRY, entry);
    return adopt(entry);
  }

  return { find, findOrMake: async () => (await find()) ?? make() };
}

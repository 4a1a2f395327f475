import { issuedTicket, type IssuedTicket } from '@rail/shared/schemas/tickets';
import { fromByteArray, toByteArray } from 'base64-js';
import { CryptoDigestAlgorithm, CryptoEncoding, digestStringAsync } from 'expo-crypto';
import { z } from 'zod';
import { cipher, type Cipher } from '@/platform/cipher';

/** Names the format and its version. Four characters of base64, so that the whole is base64. */
const HEADER = 'RTB1';

const backupContentsSchema = z.object({ tickets: z.array(issuedTicket) });

/** Why a backup cannot be read or written, where no failed call is to blame. */
export class BackupError extends Error {
  constructor(readonly kind: 'wrongCode' | 'newerFormat' | 'noCode' | 'gone' | 'tooLarge') {
    super(kind);
  }
}

async function cipherForCode(code: string): Promise<Cipher> {
  const key = await digestStringAsync(CryptoDigestAlgorithm.SHA256, `${HEADER}:${code}`, {
    encoding: CryptoEncoding.BASE64,
  });
  return cipher.withKey(toByteArray(key.trim()));
}

export async function encryptBackup(tickets: IssuedTicket[], code: string): Promise<string> {
  const plain = new TextEncoder().encode(JSON.stringify({ tickets }));
  return HEADER + fromByteArray(await (await cipherForCode(code)).encrypt(plain, HEADER));
}

export async function decryptBackup(ciphertext: string, code: string): Promise<IssuedTicket[]> {
  if (!ciphertext.startsWith(HEADER)) throw new BackupError('newerFormat');
  const codeCipher = await cipherForCode(code);
  const plain = await codeCipher
    .decrypt(toByteArray(ciphertext.slice(HEADER.length)), HEADER)
    .catch(() => {
      throw new BackupError('wrongCode');
    });
  const read = backupContentsSchema.safeParse(JSON.parse(new TextDecoder().decode(plain)));
  if (!read.success) throw new BackupError('newerFormat');
  return read.data.tickets;
}

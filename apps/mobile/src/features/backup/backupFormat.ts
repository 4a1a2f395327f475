import type { IssuedTicket } from '@rail/shared/schemas/tickets';
import { fromByteArray, toByteArray } from 'base64-js';
import { CryptoDigestAlgorithm, CryptoEncoding, digestStringAsync } from 'expo-crypto';
import { z } from 'zod';
import { backupTicketFormat } from '@/features/tickets';
import { cipher, type Cipher } from '@/platform/cipher';

/** Names the encryption. Four characters of base64, so that the whole is base64. */
const HEADER = 'RTB1';

const backupContentsSchema = z.object({
  /** The version of `backupTicketFormat` that the tickets have. */
  version: z.int().max(backupTicketFormat.version).default(1),
  tickets: z.array(z.unknown()),
});

/** Why a backup cannot be read or written, where no failed request is to blame. */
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
  const plain = new TextEncoder().encode(
    JSON.stringify({ version: backupTicketFormat.version, tickets }),
  );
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
  try {
    const { version, tickets } = backupContentsSchema.parse(
      JSON.parse(new TextDecoder().decode(plain)),
    );
    return tickets.map((ticket) => backupTicketFormat.parse(ticket, version));
  } catch {
    throw new BackupError('newerFormat');
  }
}

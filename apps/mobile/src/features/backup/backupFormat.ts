import { issuedTicket, type IssuedTicket } from '@rail/shared/calls/tickets';
import { fromByteArray, toByteArray } from 'base64-js';
import { CryptoDigestAlgorithm, CryptoEncoding, digestStringAsync } from 'expo-crypto';
import { z } from 'zod';
import { cipher, type Sealer } from '@/services/cipher';

/** Names the format and its version. Four characters of base64, so that the whole is base64. */
const HEADER = 'RTB1';

const contents = z.object({ tickets: z.array(issuedTicket) });

/** Why a backup cannot be read or written, where no failed call is to blame. */
export class BackupProblem extends Error {
  constructor(readonly kind: 'wrongCode' | 'newerFormat' | 'noCode' | 'gone' | 'tooLarge') {
    super(kind);
  }
}

async function sealerFor(code: string): Promise<Sealer> {
  const key = await digestStringAsync(CryptoDigestAlgorithm.SHA256, `${HEADER}:${code}`, {
    encoding: CryptoEncoding.BASE64,
  });
  return cipher.withKey(toByteArray(key.trim()));
}

export async function sealBackup(tickets: IssuedTicket[], code: string): Promise<string> {
  const plain = new TextEncoder().encode(JSON.stringify({ tickets }));
  return HEADER + fromByteArray(await (await sealerFor(code)).seal(plain, HEADER));
}

export async function openBackup(ciphertext: string, code: string): Promise<IssuedTicket[]> {
  if (!ciphertext.startsWith(HEADER)) throw new BackupProblem('newerFormat');
  const sealer = await sealerFor(code);
  const plain = await sealer
    .open(toByteArray(ciphertext.slice(HEADER.length)), HEADER)
    .catch(() => {
      throw new BackupProblem('wrongCode');
    });
  const read = contents.safeParse(JSON.parse(new TextDecoder().decode(plain)));
  if (!read.success) throw new BackupProblem('newerFormat');
  return read.data.tickets;
}

import { z } from 'zod';

/** Crockford's base 32, which has no letter that reads as a digit. */
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

/** 120 bits: too many to guess, so the key needs no slow derivation. */
const LENGTH = 24;

export function recoveryCodeFromBytes(randomBytes: Uint8Array): string {
  return Array.from(randomBytes.slice(0, LENGTH), (byte) => ALPHABET[byte % 32]).join('');
}

/** In two lines of three groups, to be read out or written down. */
export function formatRecoveryCode(code: string): string {
  return code.replace(/.{4}(?=.)/g, (group, at) => group + (at === 8 ? '\n' : ' '));
}

/** Takes a code in any letter case and with any separators, and reads O as 0, and I or L as 1. */
export const recoveryCodeField = z
  .string()
  .max(500)
  .overwrite((typed) =>
    typed
      .normalize('NFKC')
      .toUpperCase()
      .replace(/^[\s\S]*CODE\s*:/, '')
      .replace(/[^A-Z0-9]/g, '')
      .replace(/O/g, '0')
      .replace(/[IL]/g, '1'),
  )
  .regex(new RegExp(`^[${ALPHABET}]{${LENGTH}}$`));

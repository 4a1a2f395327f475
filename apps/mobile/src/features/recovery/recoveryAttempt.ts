import { z } from 'zod';
import { keychain } from '@/platform/keychain';
import { accountSecretKey } from '@/storage/accountSecrets';
import { persistence } from '@/storage/persistence';

// A recovery is stored because the app may be closed while the rider reads their mail. It is in the
// keychain because the system backs up other storage. The purchase address is not stored.

const storedAttempt = z.object({
  receiptNumber: z.string(),
  /** The server's id for a recovery that waits for its code. */
  id: z.string().nullable(),
});
export type RecoveryAttempt = z.infer<typeof storedAttempt>;

export const NO_RECOVERY_ATTEMPT: RecoveryAttempt = { receiptNumber: '', id: null };

export async function readRecoveryAttempt(accountId: string): Promise<RecoveryAttempt | null> {
  const text = await keychain.read(accountSecretKey('recovery-attempt', accountId));
  return text === null ? null : storedAttempt.parse(JSON.parse(text));
}

export function writeRecoveryAttempt(
  accountId: string,
  attempt: RecoveryAttempt | null,
): Promise<void> {
  const key = accountSecretKey('recovery-attempt', accountId);
  return attempt ? keychain.write(key, JSON.stringify(attempt)) : keychain.remove(key);
}

/** Release 0.2.0 stored one attempt under this key in key-value storage, with no owner. */
const OWNERLESS_KEY = 'recovery-attempt';

/** The server forgets a recovery after a day. */
const RECOVERY_MS = 86_400_000;

const ownerlessAttempt = storedAttempt.extend({ movedAt: z.number() });

export const removeOwnerlessAttempt = (): Promise<void> => keychain.remove(OWNERLESS_KEY);

/** Gives the attempt that no account has claimed, first moving it to the keychain. */
export async function readOwnerlessAttempt(): Promise<RecoveryAttempt | null> {
  const old = await persistence.getJson(OWNERLESS_KEY, z.object({ state: storedAttempt }));
  if (old?.state.id)
    await keychain.write(OWNERLESS_KEY, JSON.stringify({ ...old.state, movedAt: Date.now() }));
  if (old) await persistence.removeItem(OWNERLESS_KEY);

  const text = await keychain.read(OWNERLESS_KEY);
  if (text === null) return null;
  const { movedAt, ...attempt } = ownerlessAttempt.parse(JSON.parse(text));
  if (Date.now() - movedAt < RECOVERY_MS) return attempt;
  await removeOwnerlessAttempt();
  return null;
}

import { doneReply } from '@rail/shared/schemas/account';
import { backupReply, backupRequest, type BackupReply } from '@rail/shared/schemas/backup';
import type { IssuedTicket } from '@rail/shared/schemas/tickets';
import { syncTickets, ticketStore } from '@/features/tickets';
import { requireAccountId } from '@/api/account';
import { request } from '@/api/client';
import { cipher } from '@/platform/cipher';
import { rejectionCode } from '@/api/errors';
import { keychain } from '@/platform/keychain';
import { usePreferences } from '@/storage/preferences';
import { BackupError, decryptBackup, encryptBackup } from './backupFormat';
import { mergeTickets } from './model/merge';
import { recoveryCodeFromBytes } from './model/recoveryCode';

const CODE_KEYCHAIN_KEY = 'backup-code';
const BACKUP_REQUEST = { url: '/v1/backup', signedIn: true, timeout: 30_000 };

const downloadBackup = (): Promise<BackupReply> => request(backupReply, BACKUP_REQUEST);

/** The server refuses unless `version` is the one that it holds. */
async function uploadBackup(tickets: IssuedTicket[], code: string, version: number): Promise<void> {
  const { data } = backupRequest.safeParse({
    ciphertext: await encryptBackup(tickets, code),
    version,
  });
  if (!data) throw new BackupError('tooLarge');
  await request(backupReply, { ...BACKUP_REQUEST, method: 'PUT', data });
}

export const storedRecoveryCode = (): Promise<string | null> => keychain.read(CODE_KEYCHAIN_KEY);

export type BackupSetupStep =
  { kind: 'newCode'; code: string } | { kind: 'askCode' } | { kind: 'on'; restored: number };

/** What turning backup on needs next. A copy that exists is joined, and never replaced. */
export async function beginBackup(): Promise<BackupSetupStep> {
  if ((await downloadBackup()).ciphertext === null)
    return { kind: 'newCode', code: recoveryCodeFromBytes(await cipher.newKey()) };
  const code = await storedRecoveryCode();
  if (!code) return { kind: 'askCode' };
  try {
    return { kind: 'on', restored: await restoreBackup(code) };
  } catch (error) {
    if (error instanceof BackupError && error.kind === 'wrongCode') return { kind: 'askCode' };
    throw error;
  }
}

/** Makes the first copy. The code is saved first, since the write may succeed unheard. */
export async function createBackup(code: string): Promise<void> {
  await keychain.write(CODE_KEYCHAIN_KEY, code);
  const { ciphertext, version } = await downloadBackup();
  if (ciphertext !== null) return void (await restoreBackup(code));
  await uploadBackup(await ticketStore.listForBackup(await requireAccountId()), code, version);
  usePreferences.setState({ backup: true });
}

/** Adds the backup's tickets to the phone, turns backup on, and gives how many were new. */
export async function restoreBackup(code: string): Promise<number> {
  const { ciphertext } = await downloadBackup();
  if (ciphertext === null) throw new BackupError('gone');
  const added = await ticketStore.restore(await decryptBackup(ciphertext, code));
  await keychain.write(CODE_KEYCHAIN_KEY, code);
  // The copy may be days old, so the office has the last word on each status.
  await syncTickets();
  usePreferences.setState({ backup: true });
  return added.length;
}

/** Adds the phone's tickets to the copy, and gives how many it then holds. It removes none. */
export async function updateBackup(triesLeft = 3): Promise<number> {
  const { ciphertext, version } = await downloadBackup();
  // It was deleted from another phone, whose rider does not expect it back.
  if (ciphertext === null) throw new BackupError('gone');
  const code = await storedRecoveryCode();
  if (!code) throw new BackupError('noCode');
  const backedUp = await decryptBackup(ciphertext, code);
  const merged = mergeTickets(backedUp, await ticketStore.listForBackup(await requireAccountId()));
  try {
    if (JSON.stringify(merged) !== JSON.stringify(backedUp))
      await uploadBackup(merged, code, version);
    return merged.length;
  } catch (error) {
    if (rejectionCode(error) === 'backup_changed' && triesLeft > 1)
      return updateBackup(triesLeft - 1);
    throw error;
  }
}

export async function deleteBackup(): Promise<void> {
  await request(doneReply, { ...BACKUP_REQUEST, method: 'DELETE' });
  usePreferences.setState({ backup: false });
  await keychain.remove(CODE_KEYCHAIN_KEY);
}

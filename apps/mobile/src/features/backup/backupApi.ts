import { doneReply } from '@rail/shared/schemas/account';
import { backupReply, backupRequest, type BackupReply } from '@rail/shared/schemas/backup';
import { syncTickets, ticketStore } from '@/features/tickets';
import { request } from '@/api/client';
import { cipher } from '@/platform/cipher';
import { serverErrorCodeOf } from '@/api/errors';
import { BackupError, decryptBackup, encryptBackup } from './backupFormat';
import { mergeTickets } from './model/merge';
import { recoveryCodeFromBytes } from './model/recoveryCode';
import { storedRecoveryCodes } from './storedRecoveryCodes';

const BACKUP_REQUEST = { url: '/v1/backup', signedIn: true, timeout: 30_000 };

const downloadBackup = (accountId: string): Promise<BackupReply> =>
  request(backupReply, { ...BACKUP_REQUEST, accountId });

/** The server refuses unless `version` is the one that it holds. */
async function uploadBackup(accountId: string, ciphertext: string, version: number): Promise<void> {
  const { data } = backupRequest.safeParse({ ciphertext, version });
  if (!data) throw new BackupError('tooLarge');
  await request(backupReply, { ...BACKUP_REQUEST, accountId, method: 'PUT', data });
}

export async function hasBackup(accountId: string): Promise<boolean> {
  return (await downloadBackup(accountId)).ciphertext !== null;
}

/** The account's recovery code, or null while its backup is off on this phone. */
export async function findRecoveryCode(accountId: string): Promise<string | null> {
  const unproven = await storedRecoveryCodes.readUnproven(accountId);
  const proven = await storedRecoveryCodes.read(accountId);
  if (proven || unproven.length === 0) return proven;
  const { ciphertext } = await downloadBackup(accountId);
  if (ciphertext === null) return null;
  for (const code of unproven) {
    if (!(await decryptBackup(ciphertext, code).catch(() => null))) continue;
    await storedRecoveryCodes.save(accountId, code);
    return code;
  }
  return null;
}

export type BackupSetupStep =
  { kind: 'newCode'; code: string } | { kind: 'askCode' } | { kind: 'on'; restored: number };

/** What turning backup on needs next. A copy that exists is joined, and never replaced. */
export async function beginBackup(accountId: string): Promise<BackupSetupStep> {
  if (!(await hasBackup(accountId)))
    return { kind: 'newCode', code: recoveryCodeFromBytes(await cipher.newKey()) };
  const code = await findRecoveryCode(accountId);
  if (!code) return { kind: 'askCode' };
  try {
    return { kind: 'on', restored: await restoreBackup(accountId, code) };
  } catch (error) {
    if (error instanceof BackupError && error.kind === 'wrongCode') return { kind: 'askCode' };
    throw error;
  }
}

/** Makes the first copy. The code is saved before it is sent, since the reply may be lost. */
export async function createBackup(accountId: string, code: string): Promise<void> {
  if (await hasBackup(accountId)) return void (await restoreBackup(accountId, code));
  const ciphertext = await encryptBackup(await ticketStore.listForBackup(accountId), code);
  await storedRecoveryCodes.saveUnproven(accountId, code);
  try {
    await uploadBackup(accountId, ciphertext, 0);
    await storedRecoveryCodes.save(accountId, code);
  } catch (error) {
    if (!(await findRecoveryCode(accountId))) throw error;
  }
}

/** Adds the backup's tickets to the phone, turns backup on, and gives how many were new. */
export async function restoreBackup(accountId: string, code: string): Promise<number> {
  const { ciphertext } = await downloadBackup(accountId);
  if (ciphertext === null) throw new BackupError('gone');
  const added = await ticketStore.restore(await decryptBackup(ciphertext, code));
  await storedRecoveryCodes.save(accountId, code);
  // The copy may be days old, so the server decides each status and owner.
  await syncTickets();
  return added.length;
}

/** Adds the account's tickets to its copy, and gives how many that then holds. It removes none. */
export async function updateBackup(accountId: string, triesLeft = 3): Promise<number> {
  const code = await storedRecoveryCodes.read(accountId);
  if (!code) throw new BackupError('noCode');
  const { ciphertext, version } = await downloadBackup(accountId);
  // It was deleted from another phone, whose rider does not expect it back.
  if (ciphertext === null) throw new BackupError('gone');
  const backedUp = await decryptBackup(ciphertext, code);
  const merged = mergeTickets(backedUp, await ticketStore.listForBackup(accountId));
  try {
    if (JSON.stringify(merged) !== JSON.stringify(backedUp))
      await uploadBackup(accountId, await encryptBackup(merged, code), version);
    return merged.length;
  } catch (error) {
    if (serverErrorCodeOf(error) === 'backup_changed' && triesLeft > 1)
      return updateBackup(accountId, triesLeft - 1);
    throw error;
  }
}

export async function deleteBackup(accountId: string): Promise<void> {
  await request(doneReply, { ...BACKUP_REQUEST, accountId, method: 'DELETE' });
  await storedRecoveryCodes.remove(accountId);
}

import { doneReply } from '@rail/shared/calls/account';
import { backupReply, backupRequest, type BackupReply } from '@rail/shared/calls/backup';
import type { IssuedTicket } from '@rail/shared/calls/tickets';
import { syncTickets } from '@/features/tickets/hooks/useTicketSync';
import { ticketStore } from '@/features/tickets/storedTickets';
import { ask } from '@/services/backend';
import { cipher } from '@/services/cipher';
import { refusalCode } from '@/services/failure';
import { keychain } from '@/services/keychain';
import { usePreferences } from '@/services/preferences';
import { BackupProblem, openBackup, sealBackup } from './backupFormat';
import { mergeTickets } from './model/merge';
import { codeFrom } from './model/recoveryCode';

const CODE_ENTRY = 'backup-code';
const BACKUP = { url: '/v1/backup', signedIn: true, timeout: 30_000 };

const readCopy = (): Promise<BackupReply> => ask(backupReply, BACKUP);

/** The server refuses unless `version` is the one that it holds. */
async function writeCopy(tickets: IssuedTicket[], code: string, version: number): Promise<void> {
  const { data } = backupRequest.safeParse({
    ciphertext: await sealBackup(tickets, code),
    version,
  });
  if (!data) throw new BackupProblem('tooLarge');
  await ask(backupReply, { ...BACKUP, method: 'PUT', data });
}

export const storedCode = (): Promise<string | null> => keychain.read(CODE_ENTRY);

export type Beginning =
  { kind: 'newCode'; code: string } | { kind: 'askCode' } | { kind: 'on'; restored: number };

/** What turning backup on needs next. A copy that exists is joined, and never replaced. */
export async function beginBackup(): Promise<Beginning> {
  if ((await readCopy()).ciphertext === null)
    return { kind: 'newCode', code: codeFrom(await cipher.newKey()) };
  const code = await storedCode();
  if (!code) return { kind: 'askCode' };
  try {
    return { kind: 'on', restored: await restoreBackup(code) };
  } catch (error) {
    if (error instanceof BackupProblem && error.kind === 'wrongCode') return { kind: 'askCode' };
    throw error;
  }
}

/** Makes the first copy. The code is saved first, since the write may succeed unheard. */
export async function createBackup(code: string): Promise<void> {
  await keychain.write(CODE_ENTRY, code);
  const { ciphertext, version } = await readCopy();
  if (ciphertext !== null) return void (await restoreBackup(code));
  await writeCopy(await ticketStore.withBarcodes(), code, version);
  usePreferences.setState({ backup: true });
}

/** Adds the backup's tickets to the phone, turns backup on, and gives how many were new. */
export async function restoreBackup(code: string): Promise<number> {
  const { ciphertext } = await readCopy();
  if (ciphertext === null) throw new BackupProblem('gone');
  const added = await ticketStore.restore(await openBackup(ciphertext, code));
  await keychain.write(CODE_ENTRY, code);
  // The copy may be days old, so the office has the last word on each status.
  await syncTickets();
  usePreferences.setState({ backup: true });
  return added.length;
}

/** Adds the phone's tickets to the copy, and gives how many it then holds. It removes none. */
export async function updateBackup(triesLeft = 3): Promise<number> {
  const { ciphertext, version } = await readCopy();
  // It was deleted from another phone, whose rider does not expect it back.
  if (ciphertext === null) throw new BackupProblem('gone');
  const code = await storedCode();
  if (!code) throw new BackupProblem('noCode');
  const backedUp = await openBackup(ciphertext, code);
  const merged = mergeTickets(backedUp, await ticketStore.withBarcodes());
  try {
    if (JSON.stringify(merged) !== JSON.stringify(backedUp)) await writeCopy(merged, code, version);
    return merged.length;
  } catch (error) {
    if (refusalCode(error) === 'backup_changed' && triesLeft > 1)
      return updateBackup(triesLeft - 1);
    throw error;
  }
}

export async function deleteBackup(): Promise<void> {
  await ask(doneReply, { ...BACKUP, method: 'DELETE' });
  usePreferences.setState({ backup: false });
  await keychain.remove(CODE_ENTRY);
}

import { keychain } from '@/platform/keychain';
import { accountSecretKey } from '@/storage/accountSecrets';

/** Release 0.2.0 stored one code, with no owner. */
const OWNERLESS_KEY = 'backup-code';

const newCodeKey = (accountId: string): string => accountSecretKey('new-backup-code', accountId);
const codeKey = (accountId: string): string => accountSecretKey('backup-code', accountId);

/** The recovery codes in the keychain. Backup is on for an account exactly while it has a code here. */
export const storedRecoveryCodes = {
  read: (accountId: string): Promise<string | null> => keychain.read(codeKey(accountId)),

  /** Codes that may open the account's backup. None is shown until it has done so. */
  async readUnproven(accountId: string): Promise<string[]> {
    const codes = await Promise.all([newCodeKey(accountId), OWNERLESS_KEY].map(keychain.read));
    return codes.filter((code) => code !== null);
  },

  /** For a first copy that is about to be sent. Any earlier code belonged to a deleted copy. */
  async saveUnproven(accountId: string, code: string): Promise<void> {
    await keychain.write(newCodeKey(accountId), code);
    await keychain.remove(codeKey(accountId));
  },

  /** For a code that opens the account's backup. */
  async save(accountId: string, code: string): Promise<void> {
    await keychain.write(codeKey(accountId), code);
    await keychain.remove(newCodeKey(accountId));
    if ((await keychain.read(OWNERLESS_KEY)) === code) await keychain.remove(OWNERLESS_KEY);
  },

  async remove(accountId: string): Promise<void> {
    await Promise.all([codeKey(accountId), newCodeKey(accountId)].map(keychain.remove));
  },
};

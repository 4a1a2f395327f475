import { keychain } from '@/platform/keychain';

const NAMES = ['backup-code', 'new-backup-code', 'recovery-attempt'] as const;

/** The name of a keychain entry that belongs to one account. */
export function accountSecretKey(name: (typeof NAMES)[number], accountId: string): string {
  return `${name}.${accountId}`;
}

export async function eraseAccountSecrets(accountId: string): Promise<void> {
  await Promise.all(NAMES.map((name) => keychain.remove(accountSecretKey(name, accountId))));
}

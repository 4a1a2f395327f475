import { useState } from 'react';
import { useAccountId } from '@/storage/session';

/**
 * A React key that changes when an account leaves, so that a screen shows nothing of it to the next.
 * Signing in does not change it, so what a signed-out rider typed is kept.
 */
export function useAccountRemountKey(): number {
  const accountId = useAccountId();
  const [last, setLast] = useState({ accountId, key: 0 });
  if (accountId !== last.accountId)
    setLast({ accountId, key: last.key + (last.accountId ? 1 : 0) });
  return last.key;
}

import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useIsFeatureUnlocked } from '@/features/paywall';
import { ticketStore } from '@/features/tickets';
import { requireAccountId } from '@/api/account';
import { queryClient } from '@/api/queryClient';
import { useAccountId, useSignedIn } from '@/storage/session';
import { findRecoveryCode, hasBackup, updateBackup } from '../backupApi';

const SWITCH_KEY = ['backup-switch'];
const UPDATE_KEY = ['backup-update'];

/** Activating several tickets changes them one by one, and one write covers them all. */
const DEBOUNCE_MS = 1500;

export type BackupStatus =
  | { kind: 'off' | 'lapsed' | 'signedOut' | 'checking' | 'working' }
  | { kind: 'unknown' | 'failed'; error: Error }
  | { kind: 'current'; count: number };

const refreshCopy = (): Promise<void> => queryClient.invalidateQueries({ queryKey: UPDATE_KEY });

/** Resolves once it is known whether backup is on. The copy's update goes on after that. */
export async function refreshBackup(): Promise<void> {
  void refreshCopy();
  await queryClient.invalidateQueries({ queryKey: SWITCH_KEY });
}

/** Whether the server has a copy for the account. Undefined until it has answered or failed to. */
export function useHasBackup(enabled: boolean): boolean | undefined {
  const accountId = useAccountId();
  const { data, isFetched } = useQuery({
    queryKey: [...SWITCH_KEY, accountId, 'on-server'],
    queryFn: () => hasBackup(accountId!),
    enabled: enabled && accountId !== null,
    gcTime: 0,
  });
  return isFetched ? data === true : undefined;
}

/** While the account's backup is on, updates it now and on each return to the app. */
export function useBackupStatus(): BackupStatus {
  const unlocked = useIsFeatureUnlocked('backup');
  const signedIn = useSignedIn();
  const accountId = useAccountId();
  const on = useQuery({
    queryKey: [...SWITCH_KEY, accountId],
    queryFn: async () => (await findRecoveryCode(accountId ?? (await requireAccountId()))) !== null,
    enabled: signedIn,
  });
  const { data, error, isFetching } = useQuery({
    queryKey: [...UPDATE_KEY, accountId],
    queryFn: () => updateBackup(accountId!),
    enabled: on.data === true && unlocked && accountId !== null,
  });
  if (!signedIn) return { kind: 'signedOut' };
  if (on.error) return { kind: 'unknown', error: on.error };
  if (!on.data) return { kind: on.isPending ? 'checking' : 'off' };
  if (!unlocked) return { kind: 'lapsed' };
  if (error && !isFetching) return { kind: 'failed', error };
  return data === undefined || isFetching ? { kind: 'working' } : { kind: 'current', count: data };
}

/** Also updates the backup soon after a ticket changes. */
export function useAutoBackup(): void {
  useBackupStatus();
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    const stop = ticketStore.state.subscribe(({ phase }) => {
      clearTimeout(timer);
      if (phase === 'open') timer = setTimeout(refreshCopy, DEBOUNCE_MS);
    });
    return () => {
      stop();
      clearTimeout(timer);
    };
  }, []);
}

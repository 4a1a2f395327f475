import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useUnlocked } from '@/features/paywall';
import { ticketStore } from '@/features/tickets';
import { usePreferences } from '@/storage/preferences';
import { queryClient } from '@/api/queryClient';
import { useSignedIn } from '@/storage/session';
import { updateBackup } from '../backupApi';

const queryKey = ['backup'];

/** Activating several tickets changes them one by one, and one write covers them all. */
const DEBOUNCE_MS = 1500;

export type BackupStatus =
  | { kind: 'off' | 'lapsed' | 'signedOut' | 'working' }
  | { kind: 'failed'; error: Error }
  | { kind: 'current'; count: number };

export const refreshBackup = (): Promise<void> => queryClient.invalidateQueries({ queryKey });

/** While backup is on, updates it now and on each return to the app. */
export function useBackupStatus(): BackupStatus {
  const on = usePreferences((preferences) => preferences.backup);
  const unlocked = useUnlocked('backup');
  const signedIn = useSignedIn();
  const { data, error, isFetching } = useQuery({
    queryKey,
    queryFn: () => updateBackup(),
    enabled: on && unlocked && signedIn,
  });
  if (!on) return { kind: 'off' };
  if (!signedIn) return { kind: 'signedOut' };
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
      if (phase === 'open') timer = setTimeout(refreshBackup, DEBOUNCE_MS);
    });
    return () => {
      stop();
      clearTimeout(timer);
    };
  }, []);
}

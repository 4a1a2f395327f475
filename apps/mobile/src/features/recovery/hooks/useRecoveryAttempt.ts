import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useAccountId, useSession } from '@/storage/session';
import { RECOVERY_ATTEMPT_QUERY_KEY, loadRecoveryAttempt } from '../recoveryApi';
import type { RecoveryAttempt } from '../recoveryAttempt';

/** The signed-in account's recovery in progress. */
export function useRecoveryAttempt(): UseQueryResult<RecoveryAttempt> {
  // A session that has not learnt its id must not share a result with the signed-out state.
  const signedOut = useSession(({ token }) => token === null);
  return useQuery({
    queryKey: [...RECOVERY_ATTEMPT_QUERY_KEY, useAccountId(), signedOut],
    queryFn: loadRecoveryAttempt,
    gcTime: 0,
  });
}

import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useAccountId, useSession } from '@/storage/session';
import { ATTEMPT_QUERY_KEY, loadAttempt } from '../recoveryApi';
import type { RecoveryAttempt } from '../recoveryAttempt';

/** The signed-in account's recovery in progress. */
export function useRecoveryAttempt(): UseQueryResult<RecoveryAttempt> {
  // A session that has not learnt its id must not share a result with the signed-out state.
  const signedOut = useSession(({ token }) => token === null);
  return useQuery({
    queryKey: [...ATTEMPT_QUERY_KEY, useAccountId(), signedOut],
    queryFn: loadAttempt,
    gcTime: 0,
  });
}

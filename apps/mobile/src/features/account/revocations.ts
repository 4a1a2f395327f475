import { useQuery } from '@tanstack/react-query';
import { sendRequest } from '@/api/client';
import { RequestError } from '@/api/errors';
import { keychain } from '@/platform/keychain';
import { queryClient } from '@/api/queryClient';

/** Tokens that the rider has signed out of and the server may still accept, separated by spaces. */
const KEYCHAIN_KEY = 'ended-sessions';

const queryKey = ['revocations'];

const queuedTokens = async (): Promise<string[]> =>
  (await keychain.read(KEYCHAIN_KEY))?.split(' ') ?? [];

export async function queueRevocation(token: string): Promise<void> {
  await keychain.write(KEYCHAIN_KEY, [...(await queuedTokens()), token].join(' '));
}

export const flushRevocations = (): Promise<void> => queryClient.refetchQueries({ queryKey });

/** Has the server end each such session. Rejects at the first that must wait for another try. */
async function revokeQueued(): Promise<null> {
  for (const token of await queuedTokens()) {
    const headers = { Authorization: `Bearer ${token}` };
    await sendRequest({ method: 'POST', url: '/v1/sign-out', headers }).catch((error) => {
      if (!(error instanceof RequestError && error.status === 401)) throw error;
    });
    const remaining = (await queuedTokens()).filter((other) => other !== token);
    await (remaining.length > 0
      ? keychain.write(KEYCHAIN_KEY, remaining.join(' '))
      : keychain.remove(KEYCHAIN_KEY));
  }
  return null;
}

/** Tries at launch, on each return to the app or the network, and each minute after a failure. */
export function useSessionRevocationRetry(): void {
  useQuery({
    queryKey,
    queryFn: revokeQueued,
    refetchInterval: ({ state }) => (state.error ? 60_000 : false),
  });
}

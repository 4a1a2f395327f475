import { useQuery } from '@tanstack/react-query';
import { send } from '@/services/backend';
import { CallFailure } from '@/services/failure';
import { keychain } from '@/services/keychain';
import { queries } from '@/services/queries';

/** Tokens that the rider has signed out of and the server may still accept, parted by spaces. */
const ENTRY = 'ended-sessions';

const queryKey = ['revocations'];

const waiting = async (): Promise<string[]> => (await keychain.read(ENTRY))?.split(' ') ?? [];

export async function queueRevocation(token: string): Promise<void> {
  await keychain.write(ENTRY, [...(await waiting()), token].join(' '));
}

export const revokeNow = (): Promise<void> => queries.refetchQueries({ queryKey });

/** Has the server end each such session. Rejects at the first that must wait for another try. */
async function revokeQueued(): Promise<null> {
  for (const token of await waiting()) {
    const headers = { Authorization: `Bearer ${token}` };
    await send({ method: 'POST', url: '/v1/sign-out', headers }).catch((error) => {
      if (!(error instanceof CallFailure && error.status === 401)) throw error;
    });
    const left = (await waiting()).filter((other) => other !== token);
    await (left.length > 0 ? keychain.write(ENTRY, left.join(' ')) : keychain.remove(ENTRY));
  }
  return null;
}

/** Tries at launch, on each return to the app or the network, and each minute after a failure. */
export function useRevocations(): void {
  useQuery({
    queryKey,
    queryFn: revokeQueued,
    refetchInterval: ({ state }) => (state.error ? 60_000 : false),
  });
}

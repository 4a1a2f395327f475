import { create } from 'zustand';
import { keychain } from './keychain';

const TOKEN_ENTRY = 'session-token';

interface SessionState {
  /** Undefined until the keychain has been read; a failed read is not a sign-out. */
  token: string | null | undefined;
  /** The server ended the session, and the rider has not been told yet. */
  lapsed: boolean;
}

export const useSession = create<SessionState>(() => ({ token: undefined, lapsed: false }));

/** Rejects while the keychain cannot be read. */
export async function sessionToken(): Promise<string | null> {
  if (useSession.getState().token === undefined) {
    const stored = await keychain.read(TOKEN_ENTRY);
    useSession.setState(({ token }) => ({ token: token === undefined ? stored : token }));
  }
  return useSession.getState().token ?? null;
}

export async function beginSession(token: string): Promise<void> {
  await keychain.write(TOKEN_ENTRY, token);
  useSession.setState({ token, lapsed: false });
}

/** Forgets the token, and nothing else: stored tickets stay. */
export async function endSession({ lapsed }: { lapsed: boolean }): Promise<void> {
  useSession.setState({ token: null, lapsed });
  await keychain.remove(TOKEN_ENTRY);
}

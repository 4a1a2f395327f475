import { create } from 'zustand';
import { keychain } from '@/platform/keychain';

const TOKEN_KEY = 'session-token';
const ACCOUNT_KEY = 'session-account';

interface SessionState {
  /** Undefined until the keychain has been read; a failed read is not a sign-out. */
  token: string | null | undefined;
  /** The account's address with most of it hidden, such as `an•••@example.com`. */
  account: string | null;
  /** The server ended the session, and the rider has not signed in again. */
  lapsed: boolean;
}

export const useSession = create<SessionState>(() => ({
  token: undefined,
  account: null,
  lapsed: false,
}));

export function useSignedIn(): boolean {
  return useSession(({ token }) => Boolean(token));
}

/** Rejects while the keychain cannot be read. */
export async function sessionToken(): Promise<string | null> {
  if (useSession.getState().token === undefined) {
    const [token, account] = await Promise.all([TOKEN_KEY, ACCOUNT_KEY].map(keychain.read));
    useSession.setState((known) => (known.token === undefined ? { token, account } : known));
  }
  return useSession.getState().token ?? null;
}

export async function beginSession(token: string, email: string): Promise<void> {
  const at = email.lastIndexOf('@');
  const account = `${email.slice(0, Math.min(2, at - 1))}•••${email.slice(at)}`;
  await keychain.write(ACCOUNT_KEY, account);
  await keychain.write(TOKEN_KEY, token);
  useSession.setState({ token, account, lapsed: false });
}

/** Forgets the token, and nothing else: stored tickets stay. */
export async function endSession({ lapsed }: { lapsed: boolean }): Promise<void> {
  useSession.setState({ token: null, account: null, lapsed });
  await Promise.all([TOKEN_KEY, ACCOUNT_KEY].map(keychain.remove));
}

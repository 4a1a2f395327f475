import type { SignInReply } from '@rail/shared/schemas/account';
import { create } from 'zustand';
import { keychain } from '@/platform/keychain';
import { useEmailDraft } from './emailDraft';

const TOKEN_KEY = 'session-token';
const ACCOUNT_KEY = 'session-account';
/** Holds the id and its token, so that a half-finished write cannot pair it with another session. */
const ACCOUNT_ID_KEY = 'session-account-id';
const KEYS = [TOKEN_KEY, ACCOUNT_KEY, ACCOUNT_ID_KEY];

interface SessionState {
  /** Undefined until the keychain has been read; a failed read is not a sign-out. */
  token: string | null | undefined;
  /** The account's address with most of it hidden, such as `an•••@example.com`. */
  account: string | null;
  /** The backend's id for the account. Null when signed out, and until an older session learns it. */
  accountId: string | null;
  /** The server ended the session, and the rider has not signed in again. */
  lapsed: boolean;
}

export const useSession = create<SessionState>(() => ({
  token: undefined,
  account: null,
  accountId: null,
  lapsed: false,
}));

export function useSignedIn(): boolean {
  return useSession(({ token }) => Boolean(token));
}

export function useAccountId(): string | null {
  return useSession(({ accountId }) => accountId);
}

/** Rejects while the keychain cannot be read. */
export async function sessionToken(): Promise<string | null> {
  if (useSession.getState().token === undefined) {
    const [token, account, idEntry] = await Promise.all(KEYS.map(keychain.read));
    const [id, tokenOfId] = idEntry?.split(' ') ?? [];
    const accountId = tokenOfId === token ? id : null;
    useSession.setState((known) =>
      known.token === undefined ? { token, account, accountId } : known,
    );
  }
  return useSession.getState().token ?? null;
}

export async function beginSession(
  { token, accountId }: SignInReply,
  email: string,
): Promise<void> {
  const at = email.lastIndexOf('@');
  const account = `${email.slice(0, Math.min(2, at - 1))}•••${email.slice(at)}`;
  // If the app is closed midway, an earlier session must not stay under this address.
  await keychain.remove(TOKEN_KEY);
  await keychain.write(ACCOUNT_KEY, account);
  await keychain.write(ACCOUNT_ID_KEY, `${accountId} ${token}`);
  await keychain.write(TOKEN_KEY, token);
  useSession.setState({ token, account, accountId, lapsed: false });
}

/** Gives a session the id that it was stored without, unless it has ended since. */
export async function saveAccountId({ token, accountId }: SignInReply): Promise<void> {
  if (useSession.getState().token !== token) return;
  useSession.setState({ accountId });
  // After a failure, the next launch asks the server again.
  await keychain.write(ACCOUNT_ID_KEY, `${accountId} ${token}`).catch(() => {});
}

/** Forgets the session and the address last typed. What the account stored on the phone stays. */
export async function endSession({ lapsed }: { lapsed: boolean }): Promise<void> {
  useEmailDraft.setState('');
  useSession.setState({ token: null, account: null, accountId: null, lapsed });
  await Promise.all(KEYS.map(keychain.remove));
}

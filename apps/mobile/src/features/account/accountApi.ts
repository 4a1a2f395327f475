import { doneReply, signInReply } from '@rail/shared/schemas/account';
import { request } from '@/api/client';
import { usePreferences } from '@/storage/preferences';
import { beginSession, endSession, sessionToken } from '@/storage/session';
import { queueRevocation, flushRevocations } from './revocations';
import { useEmailDraft } from '@/storage/emailDraft';

export async function requestSignInCode(email: string): Promise<void> {
  await request(doneReply, { method: 'POST', url: '/v1/sign-in/code', data: { email } });
}

export async function signInWithCode(email: string, code: string): Promise<void> {
  const data = { email, code };
  const { token } = await request(signInReply, { method: 'POST', url: '/v1/sign-in', data });
  await beginSession(token, email);
}

function clearLocalSession(): Promise<void> {
  useEmailDraft.setState('');
  return endSession({ lapsed: false });
}

/** Works offline too: the server is told now, or else when it can next be reached. */
export async function signOut(): Promise<void> {
  const token = await sessionToken();
  if (token) await queueRevocation(token);
  await clearLocalSession();
  void flushRevocations();
}

export async function deleteAccount(): Promise<void> {
  await request(doneReply, { method: 'DELETE', url: '/v1/account', signedIn: true });
  usePreferences.setState({ backup: false });
  await clearLocalSession();
}

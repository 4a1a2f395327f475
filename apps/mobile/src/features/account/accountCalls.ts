import { doneReply, signInReply } from '@rail/shared/calls/account';
import { ask } from '@/services/backend';
import { usePreferences } from '@/services/preferences';
import { beginSession, endSession, sessionToken } from '@/services/session';
import { queueRevocation, revokeNow } from './revocations';
import { useTypedEmail } from './typedEmail';

export async function requestSignInCode(email: string): Promise<void> {
  await ask(doneReply, { method: 'POST', url: '/v1/sign-in/code', data: { email } });
}

export async function signInWithCode(email: string, code: string): Promise<void> {
  const data = { email, code };
  const { token } = await ask(signInReply, { method: 'POST', url: '/v1/sign-in', data });
  await beginSession(token, email);
}

function forgetRider(): Promise<void> {
  useTypedEmail.setState('');
  return endSession({ lapsed: false });
}

/** Works offline too: the server is told now, or else when it can next be reached. */
export async function signOut(): Promise<void> {
  const token = await sessionToken();
  if (token) await queueRevocation(token);
  await forgetRider();
  void revokeNow();
}

export async function deleteAccount(): Promise<void> {
  await ask(doneReply, { method: 'DELETE', url: '/v1/account', signedIn: true });
  usePreferences.setState({ backup: false });
  await forgetRider();
}

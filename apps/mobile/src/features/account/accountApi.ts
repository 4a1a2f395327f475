import { doneReply, signInReply } from '@rail/shared/schemas/account';
import { requireAccountId } from '@/api/account';
import { request } from '@/api/client';
import { eraseAccountSecrets } from '@/storage/accountSecrets';
import { beginSession, endSession, sessionToken } from '@/storage/session';
import { queueRevocation, flushRevocations } from './revocations';

export async function requestSignInCode(email: string): Promise<void> {
  await request(doneReply, { method: 'POST', url: '/v1/sign-in/code', data: { email } });
}

/** Switches account if another is signed in. */
export async function signInWithCode(email: string, code: string): Promise<void> {
  const data = { email, code };
  const session = await request(signInReply, { method: 'POST', url: '/v1/sign-in', data });
  const previousToken = await sessionToken();
  if (previousToken) await queueRevocation(previousToken);
  await beginSession(session, email);
  if (previousToken) void flushRevocations();
}

/** Works offline too: the server is told now, or else when it can next be reached. */
export async function signOut(): Promise<void> {
  const token = await sessionToken();
  if (token) await queueRevocation(token);
  await endSession({ lapsed: false });
  void flushRevocations();
}

export async function deleteAccount(): Promise<void> {
  const accountId = await requireAccountId();
  await request(doneReply, { method: 'DELETE', url: '/v1/account', signedIn: true, accountId });
  await Promise.all([eraseAccountSecrets(accountId), endSession({ lapsed: false })]);
}

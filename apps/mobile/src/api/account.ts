import { accountReply } from '@rail/shared/schemas/account';
import { saveAccountId, sessionToken, useSession } from '@/storage/session';
import { request } from './client';

/**
 * The signed-in account's id, from the server if the session lacks it. Work for an account starts
 * here and passes the id to each request, so that a sign-in midway cannot redirect it.
 */
export async function requireAccountId(): Promise<string> {
  const token = await sessionToken();
  const known = useSession.getState().accountId;
  if (known) return known;
  const { accountId } = await request(accountReply, { url: '/v1/account', signedIn: true });
  if (token) await saveAccountId({ token, accountId });
  return accountId;
}

import { recoveryReply } from '@rail/shared/schemas/recoveries';
import { ticketsReply } from '@rail/shared/schemas/tickets';
import { ticketStore } from '@/features/tickets';
import { requireAccountId } from '@/api/account';
import { request, OFFICE_REQUEST_OPTIONS } from '@/api/client';
import { RequestError, serverErrorCodeOf } from '@/api/errors';
import { queryClient } from '@/api/queryClient';
import { sessionToken, useSession } from '@/storage/session';
import {
  NO_RECOVERY_ATTEMPT,
  readRecoveryAttempt,
  readOwnerlessAttempt,
  removeOwnerlessAttempt,
  writeRecoveryAttempt,
  type RecoveryAttempt,
} from './recoveryAttempt';
import { recoveryStepAfter, type RecoveryStep } from './model/steps';

const POLL_MS = 1500;
const MAX_POLLS = 20;

export const RECOVERY_ATTEMPT_QUERY_KEY = ['recovery-attempt'];

/** If the keychain fails, the recovery still goes on for as long as its screen is open. */
async function saveAttempt(accountId: string, attempt: RecoveryAttempt | null): Promise<void> {
  await writeRecoveryAttempt(accountId, attempt).catch(() => {});
  void queryClient.invalidateQueries({ queryKey: RECOVERY_ATTEMPT_QUERY_KEY });
}

export function abandonRecoveryAttempt(): void {
  const { accountId } = useSession.getState();
  if (accountId) void saveAttempt(accountId, null);
}

/** The signed-in account's attempt. One with no owner becomes the account's if the server says so. */
export async function loadRecoveryAttempt(): Promise<RecoveryAttempt> {
  const ownerless = await readOwnerlessAttempt().catch(() => null);
  if (!(await sessionToken())) return NO_RECOVERY_ATTEMPT;
  const accountId = await requireAccountId();
  const own = await readRecoveryAttempt(accountId);
  if (own || !ownerless) return own ?? NO_RECOVERY_ATTEMPT;

  const config = { ...OFFICE_REQUEST_OPTIONS, accountId, url: `/v1/recoveries/${ownerless.id}` };
  if (!(await request(recoveryReply, config).catch(() => null))) return NO_RECOVERY_ATTEMPT;
  await writeRecoveryAttempt(accountId, ownerless);
  await removeOwnerlessAttempt();
  return ownerless;
}

/** Sends a request, waits out LookingUp and stores any tickets. The attempt ends only after that. */
async function requestNextStep(
  { id, receiptNumber }: RecoveryAttempt,
  firstRequest: { url: string; method?: 'POST'; data?: object },
): Promise<RecoveryStep> {
  const accountId = await requireAccountId();
  const config = { ...OFFICE_REQUEST_OPTIONS, accountId };
  if (!id) await saveAttempt(accountId, { receiptNumber, id });
  try {
    let reply = await request(recoveryReply, { ...config, ...firstRequest });
    for (let polls = 0; reply.state === 'LookingUp'; polls += 1) {
      if (polls === MAX_POLLS) throw new RequestError('unavailable');
      await new Promise((resolve) => setTimeout(resolve, POLL_MS));
      reply = await request(recoveryReply, { ...config, url: `/v1/recoveries/${reply.id}` });
    }
    const added = await ticketStore.receive(reply.tickets, accountId);
    const attempt = { receiptNumber, id: reply.state === 'Failed' ? null : reply.id };
    await saveAttempt(accountId, reply.state === 'Imported' ? null : attempt);
    return recoveryStepAfter(reply, added.length);
  } catch (error) {
    if (serverErrorCodeOf(error) !== 'recovery_not_found') throw error;
    await saveAttempt(accountId, { receiptNumber, id: null });
    return { kind: 'failed', reason: 'forgotten' };
  }
}

export const recoveryApi = {
  start: (data: { receiptNumber: string; email: string }) =>
    requestNextStep({ ...data, id: null }, { method: 'POST', url: '/v1/recoveries', data }),
  resume: (attempt: RecoveryAttempt) =>
    requestNextStep(attempt, { url: `/v1/recoveries/${attempt.id}` }),
  confirm: (attempt: RecoveryAttempt, code: string) =>
    requestNextStep(attempt, {
      method: 'POST',
      url: `/v1/recoveries/${attempt.id}/confirm`,
      data: { code },
    }),
  resend: (attempt: RecoveryAttempt) =>
    requestNextStep(attempt, { method: 'POST', url: `/v1/recoveries/${attempt.id}/resend` }),
};

/** Stores every ticket that was bought with the account's verified address, each once. */
export async function importPurchases(): Promise<RecoveryStep> {
  const accountId = await requireAccountId();
  const { tickets } = await request(ticketsReply, {
    ...OFFICE_REQUEST_OPTIONS,
    accountId,
    url: '/v1/tickets/import',
  });
  if (tickets.length === 0) return { kind: 'failed', reason: 'no_purchases' };
  return {
    kind: 'imported',
    tickets,
    added: (await ticketStore.receive(tickets, accountId)).length,
  };
}

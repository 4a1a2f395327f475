import { recoveryReply } from '@rail/shared/schemas/recoveries';
import { ticketsReply } from '@rail/shared/schemas/tickets';
import { ticketStore } from '@/features/tickets';
import { requireAccountId } from '@/api/account';
import { request, OFFICE_REQUEST } from '@/api/client';
import { RequestError, rejectionCode } from '@/api/errors';
import { NO_ATTEMPT, useRecoveryAttempt } from './recoveryAttempt';
import { stepAfter, type RecoveryStep } from './model/steps';

const POLL_MS = 1500;
const MAX_POLLS = 20;

/** Makes a call, waits out LookingUp and stores any tickets. The attempt ends only after that. */
async function requestNextStep(
  method: 'GET' | 'POST',
  path: string,
  data?: object,
): Promise<RecoveryStep> {
  const accountId = await requireAccountId();
  try {
    let reply = await request(recoveryReply, {
      ...OFFICE_REQUEST,
      accountId,
      method,
      url: `/v1/recoveries${path}`,
      data,
    });
    for (let polls = 0; reply.state === 'LookingUp'; polls += 1) {
      if (polls === MAX_POLLS) throw new RequestError('unavailable');
      await new Promise((resolve) => setTimeout(resolve, POLL_MS));
      reply = await request(recoveryReply, {
        ...OFFICE_REQUEST,
        url: `/v1/recoveries/${reply.id}`,
      });
    }
    const added = await ticketStore.receive(reply.tickets, accountId);
    if (reply.state === 'Imported') useRecoveryAttempt.setState(NO_ATTEMPT);
    else useRecoveryAttempt.setState({ id: reply.state === 'Failed' ? null : reply.id });
    return stepAfter(reply, added.length);
  } catch (error) {
    if (rejectionCode(error) !== 'recovery_not_found') throw error;
    useRecoveryAttempt.setState({ id: null });
    return { kind: 'failed', reason: 'forgotten' };
  }
}

export const recoveryApi = {
  start: (receipt: { receiptNumber: string; email: string }) =>
    requestNextStep('POST', '', receipt),
  resume: (id: string) => requestNextStep('GET', `/${id}`),
  confirm: (id: string, code: string) => requestNextStep('POST', `/${id}/confirm`, { code }),
  resend: (id: string) => requestNextStep('POST', `/${id}/resend`),
};

/** Stores every ticket that was bought with the account's verified address, each once. */
export async function importPurchases(): Promise<RecoveryStep> {
  const accountId = await requireAccountId();
  const { tickets } = await request(ticketsReply, {
    ...OFFICE_REQUEST,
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

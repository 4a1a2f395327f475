import { recoveryReply } from '@rail/shared/calls/recoveries';
import { ticketsReply } from '@rail/shared/calls/tickets';
import { ticketStore } from '@/features/tickets/storedTickets';
import { ask, OFFICE_CALL } from '@/services/backend';
import { CallFailure, refusalCode } from '@/services/failure';
import { NO_ATTEMPT, useAttempt } from './attempt';
import { stepAfter, type RecoveryStep } from './model/steps';

const POLL_MS = 1500;
const MAX_POLLS = 20;

/** Makes a call, waits out LookingUp and stores any tickets. The attempt ends only after that. */
async function advance(method: 'GET' | 'POST', path: string, data?: object): Promise<RecoveryStep> {
  try {
    let reply = await ask(recoveryReply, {
      ...OFFICE_CALL,
      method,
      url: `/v1/recoveries${path}`,
      data,
    });
    for (let polls = 0; reply.state === 'LookingUp'; polls += 1) {
      if (polls === MAX_POLLS) throw new CallFailure('unavailable');
      await new Promise((resolve) => setTimeout(resolve, POLL_MS));
      reply = await ask(recoveryReply, { ...OFFICE_CALL, url: `/v1/recoveries/${reply.id}` });
    }
    const added = await ticketStore.receive(reply.tickets);
    if (reply.state === 'Imported') useAttempt.setState(NO_ATTEMPT);
    else useAttempt.setState({ id: reply.state === 'Failed' ? null : reply.id });
    return stepAfter(reply, added.length);
  } catch (error) {
    if (refusalCode(error) !== 'recovery_not_found') throw error;
    useAttempt.setState({ id: null });
    return { kind: 'failed', reason: 'forgotten' };
  }
}

export const recoveryCalls = {
  start: (receipt: { receiptNumber: string; email: string }) => advance('POST', '', receipt),
  resume: (id: string) => advance('GET', `/${id}`),
  confirm: (id: string, code: string) => advance('POST', `/${id}/confirm`, { code }),
  resend: (id: string) => advance('POST', `/${id}/resend`),
};

/** Stores every ticket that was bought with the account's verified address, each once. */
export async function importPurchases(): Promise<RecoveryStep> {
  const { tickets } = await ask(ticketsReply, { ...OFFICE_CALL, url: '/v1/tickets/import' });
  if (tickets.length === 0) return { kind: 'failed', reason: 'no_purchases' };
  return { kind: 'imported', tickets, added: (await ticketStore.receive(tickets)).length };
}

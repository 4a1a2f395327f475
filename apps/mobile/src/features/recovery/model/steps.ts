import type { RecoveryReply } from '@rail/shared/schemas/recoveries';
import type { TicketReply } from '@rail/shared/schemas/tickets';

export type RecoveryStep =
  | { kind: 'form' }
  | { kind: 'confirm'; id: string; error?: 'wrong_code' | 'expired_code' }
  | { kind: 'imported'; tickets: TicketReply[]; added: number }
  | { kind: 'failed'; reason: 'not_found' | 'too_many_tries' | 'forgotten' | 'no_purchases' };

/** The step that a settled reply leads to. `added` of its tickets were new to this phone. */
export function recoveryStepAfter(
  { id, state, error, tickets }: RecoveryReply,
  added: number,
): RecoveryStep {
  if (state === 'Imported') return { kind: 'imported', tickets, added };
  if (state === 'Failed')
    return { kind: 'failed', reason: error === 'too_many_tries' ? error : 'not_found' };
  const aboutCode = error === 'wrong_code' || error === 'expired_code';
  return { kind: 'confirm', id, error: aboutCode ? error : undefined };
}

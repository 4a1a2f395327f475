import { randomInt } from 'node:crypto';
import type { Clock } from '@rail/api/common/clock';
import type { OfficeRecovery } from '@rail/api/modules/office/office-contract';
import type { Inbox } from '../mail/inbox';
import type { Receipt, TicketRegistry } from './ticket-registry';

const CODE_MINUTES = 10;
const MAX_TRIES = 5;

interface Recovery {
  receipt: Receipt;
  /** The code that is awaited, or null once none is needed. */
  pendingCode: { code: string; expiresAt: number } | null;
  wrongTries: number;
}

/** Hands out a receipt's tickets to whoever knows it, with a mailed code where the sale asked. */
export class RecoveryService {
  private readonly recoveries = new Map<string, Recovery>();

  constructor(
    private readonly clock: Clock,
    private readonly tickets: TicketRegistry,
    private readonly inbox: Inbox,
  ) {}

  start(id: string, receiptNumber: string, email: string): OfficeRecovery {
    const receipt = this.tickets.receipts.get(receiptNumber);
    if (receipt?.email === email) {
      const pendingCode = receipt.confirm ? this.mailCode(email) : null;
      this.recoveries.set(id, { receipt, pendingCode, wrongTries: 0 });
    }
    return this.status(id);
  }

  status(id: string, error: OfficeRecovery['error'] = null): OfficeRecovery {
    const recovery = this.recoveries.get(id);
    const none = this.tickets.read([]);
    if (!recovery) return { ...none, state: 'Failed', error: 'not_found' };
    if (recovery.wrongTries >= MAX_TRIES)
      return { ...none, state: 'Failed', error: 'too_many_tries' };
    if (recovery.pendingCode) return { ...none, state: 'NeedsConfirmation', error };
    return {
      ...this.tickets.read(recovery.receipt.operatorTicketIds),
      state: 'Imported',
      error: null,
    };
  }

  confirm(id: string, code: string): OfficeRecovery {
    const recovery = this.findAwaitingCode(id);
    if (!recovery?.pendingCode) return this.status(id);
    if (this.clock.now() >= recovery.pendingCode.expiresAt) return this.status(id, 'expired_code');
    if (code === recovery.pendingCode.code) recovery.pendingCode = null;
    else recovery.wrongTries += 1;
    return this.status(id, 'wrong_code');
  }

  resend(id: string): OfficeRecovery {
    const recovery = this.findAwaitingCode(id);
    if (recovery) recovery.pendingCode = this.mailCode(recovery.receipt.email);
    return this.status(id);
  }

  private findAwaitingCode(id: string): Recovery | undefined {
    return this.status(id).state === 'NeedsConfirmation' ? this.recoveries.get(id) : undefined;
  }

  private mailCode(email: string): Recovery['pendingCode'] {
    const code = String(randomInt(1_000_000)).padStart(6, '0');
    this.inbox.deliver(email, `Sample ticket office: your confirmation code is ${code}.\n`);
    return { code, expiresAt: this.clock.now() + CODE_MINUTES * 60_000 };
  }
}

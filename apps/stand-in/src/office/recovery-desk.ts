import { randomInt } from 'node:crypto';
import type { Clock } from '@rail/api/common/clock';
import type { RecoveryStep } from '@rail/api/modules/office/office-contract';
import type { Inbox } from '../mail/inbox';
import type { Receipt, TicketBook } from './ticket-book';

const CODE_MINUTES = 10;
const TRIES = 5;

interface Claim {
  receipt: Receipt;
  /** The code that is awaited, or null once none is needed. */
  awaited: { code: string; expiresAt: number } | null;
  wrongTries: number;
}

/** Hands out a receipt's tickets to whoever knows it, with a mailed code where the sale asked. */
export class RecoveryDesk {
  private readonly claims = new Map<string, Claim>();

  constructor(
    private readonly clock: Clock,
    private readonly book: TicketBook,
    private readonly inbox: Inbox,
  ) {}

  start(id: string, receiptNumber: string, email: string): RecoveryStep {
    const receipt = this.book.receipts.get(receiptNumber);
    if (receipt?.email === email) {
      const awaited = receipt.confirm ? this.mailCode(email) : null;
      this.claims.set(id, { receipt, awaited, wrongTries: 0 });
    }
    return this.status(id);
  }

  status(id: string, error: RecoveryStep['error'] = null): RecoveryStep {
    const claim = this.claims.get(id);
    const none = this.book.read([]);
    if (!claim) return { ...none, state: 'Failed', error: 'not_found' };
    if (claim.wrongTries >= TRIES) return { ...none, state: 'Failed', error: 'too_many_tries' };
    if (claim.awaited) return { ...none, state: 'NeedsConfirmation', error };
    return { ...this.book.read(claim.receipt.operatorTicketIds), state: 'Imported', error: null };
  }

  confirm(id: string, code: string): RecoveryStep {
    const claim = this.waiting(id);
    if (!claim?.awaited) return this.status(id);
    if (this.clock.now() >= claim.awaited.expiresAt) return this.status(id, 'expired_code');
    if (code === claim.awaited.code) claim.awaited = null;
    else claim.wrongTries += 1;
    return this.status(id, 'wrong_code');
  }

  resend(id: string): RecoveryStep {
    const claim = this.waiting(id);
    if (claim) claim.awaited = this.mailCode(claim.receipt.email);
    return this.status(id);
  }

  private waiting(id: string): Claim | undefined {
    return this.status(id).state === 'NeedsConfirmation' ? this.claims.get(id) : undefined;
  }

  private mailCode(email: string): Claim['awaited'] {
    const code = String(randomInt(1_000_000)).padStart(6, '0');
    this.inbox.deliver(email, `Sample ticket office: your confirmation code is ${code}.\n`);
    return { code, expiresAt: this.clock.now() + CODE_MINUTES * 60_000 };
  }
}

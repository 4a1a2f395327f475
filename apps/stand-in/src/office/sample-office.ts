import type { Clock } from '@rail/api/common/clock';
import { Inbox } from '../mail/inbox';
import { OrderDesk } from './order-desk';
import { RecoveryDesk } from './recovery-desk';
import { TicketBook, type Railway } from './ticket-book';

export const FAULTS = ['refuse', 'lose-reply', 'hang'] as const;
export const OFFICE_STATES = ['up', 'down', 'hanging'] as const;

/** All that the made-up ticket office knows, and the faults that it has been told to meet. */
export class SampleOffice {
  readonly inbox = new Inbox();
  readonly book: TicketBook;
  readonly recoveries: RecoveryDesk;
  readonly orders: OrderDesk;
  /** What each ticket's next activation meets. */
  readonly faults = new Map<string, (typeof FAULTS)[number]>();
  state: (typeof OFFICE_STATES)[number] = 'up';

  constructor(
    readonly clock: Clock,
    readonly railway: Railway,
  ) {
    this.book = new TicketBook(clock, railway, this.inbox);
    this.recoveries = new RecoveryDesk(clock, this.book, this.inbox);
    this.orders = new OrderDesk(clock, this.book);
  }
}

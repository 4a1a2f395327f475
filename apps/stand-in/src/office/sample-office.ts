import type { Clock } from '@rail/api/common/clock';
import { Inbox } from '../mail/inbox';
import { OrderService } from './order-service';
import { RecoveryService } from './recovery-service';
import { TicketRegistry, type OfficeNetwork } from './ticket-registry';

export const OFFICE_FAULTS = ['refuse', 'lose-reply', 'hang'] as const;
export const OFFICE_STATES = ['up', 'down', 'hanging'] as const;

/** All that the made-up ticket office knows, and the faults that it has been told to meet. */
export class SampleOffice {
  readonly inbox = new Inbox();
  readonly tickets: TicketRegistry;
  readonly recoveries: RecoveryService;
  readonly orders: OrderService;
  /** What each ticket's next activation meets. */
  readonly faults = new Map<string, (typeof OFFICE_FAULTS)[number]>();
  state: (typeof OFFICE_STATES)[number] = 'up';

  constructor(
    readonly clock: Clock,
    readonly network: OfficeNetwork,
  ) {
    this.tickets = new TicketRegistry(clock, network, this.inbox);
    this.recoveries = new RecoveryService(clock, this.tickets, this.inbox);
    this.orders = new OrderService(clock, this.tickets);
  }
}

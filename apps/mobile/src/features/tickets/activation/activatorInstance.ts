import { requireAccountId } from '@/api/account';
import { ticketStore } from '../storedTickets';
import { ticketsApi } from '../ticketsApi';
import { TicketActivator } from './ticketActivator';

export const ticketActivator = new TicketActivator({
  store: ticketStore,
  api: ticketsApi,
  requireAccountId,
  deviceNowMs: () => Date.now(),
});

import { ticketStore } from '../storedTickets';
import { ticketCalls } from '../ticketCalls';
import { ActivationDesk } from './activationDesk';

export const activationDesk = new ActivationDesk({
  store: ticketStore,
  calls: ticketCalls,
  wallMs: () => Date.now(),
});

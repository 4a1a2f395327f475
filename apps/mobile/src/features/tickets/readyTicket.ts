import { clockRestored } from '@/services/serverClock';
import { prepareBarcode } from './barcode/prepareBarcode';
import { judgeAgain } from './hooks/useJudgedTickets';
import { ticketStore } from './storedTickets';

/** Reads the stored tickets and draws one's barcode, so that a first frame can hold it. */
export async function readyTicket(ticketId: string): Promise<void> {
  await Promise.all([ticketStore.open(), clockRestored]);
  judgeAgain();
  const ticket = ticketStore.state.getState().tickets.find(({ id }) => id === ticketId);
  if (ticket) await prepareBarcode(ticket);
}

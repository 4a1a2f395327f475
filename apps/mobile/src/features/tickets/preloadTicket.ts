import { clockRestored } from '@/storage/serverClock';
import { prepareBarcode } from './barcode/prepareBarcode';
import { refreshTicketViews } from './hooks/useTicketViews';
import { ticketStore } from './storedTickets';

/** Reads the stored tickets and draws one's barcode, so that a first frame can hold it. */
export async function preloadTicket(ticketId: string): Promise<void> {
  await Promise.all([ticketStore.open(), clockRestored]);
  refreshTicketViews();
  const ticket = ticketStore.state.getState().tickets.find(({ id }) => id === ticketId);
  if (ticket) await prepareBarcode(ticket);
}

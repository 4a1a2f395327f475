// Takes the place of the feature's index, which also exports components that Node cannot load.
import { ticketStore } from '@/features/tickets/storedTickets';
import { ticketsApi } from '@/features/tickets/ticketsApi';

export * from '@/features/tickets/model/storedTicket';
export * from '@/features/tickets/model/ticketFormats';
export { ticketStore };

export const syncTickets = () => ticketStore.syncFromServer(ticketsApi.readAll).catch(() => {});

export { TicketBackgroundTasks } from './TicketBackgroundTasks';
export { ActiveTicketBar } from './components/ActiveTicketBar';
export { syncTickets } from './hooks/useTicketSync';
export { compareTicketStatus } from './model/storedTicket';
export { backupTicketFormat } from './model/ticketFormats';
export { ticketStore, useStoredTickets } from './storedTickets';
export { ActiveTicketButton } from './components/ActiveTicketButton';
export { ReadyTicketOffer } from './components/ReadyTicketOffer';
export { ExpiryNoticeSettings } from './notices/ExpiryNoticeSettings';

export { TicketScreen as default } from '@/features/tickets/screen/TicketScreen';

export { TicketsScreen as default } from '@/features/tickets/screen/TicketsScreen';

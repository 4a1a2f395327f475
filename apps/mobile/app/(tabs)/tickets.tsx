export { TicketsTab as default } from '@/shell/TicketsTab';

export { TicketsTab as default } from '@/features/shell/screen/TicketsTab';

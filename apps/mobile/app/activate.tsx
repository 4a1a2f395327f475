export { ActivateScreen as default } from '@/features/tickets/screen/ActivateScreen';

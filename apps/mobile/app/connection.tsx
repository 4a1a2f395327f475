export { ConnectionScreen as default } from '@/features/departures/screen/ConnectionScreen';

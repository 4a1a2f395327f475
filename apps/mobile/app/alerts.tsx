export { AlertsScreen as default } from '@/features/departures/screen/AlertsScreen';

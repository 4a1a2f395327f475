export { TimetableScreen as default } from '@/features/departures/screen/TimetableScreen';

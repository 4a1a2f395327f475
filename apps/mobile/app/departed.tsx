export { DepartedScreen as default } from '@/features/departures/screen/DepartedScreen';

export { StationsScreen as default } from '@/features/stations/screen/StationsScreen';

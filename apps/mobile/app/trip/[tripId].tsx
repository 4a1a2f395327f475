export { TripDetailScreen as default } from '@/features/trip/screen/TripDetailScreen';

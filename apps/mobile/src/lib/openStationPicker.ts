import { router } from 'expo-router';
import type { TripEnd } from '@/storage/myStations';

export function openStationPicker(end: TripEnd): void {
  router.push({ pathname: '/stations', params: { end } });
}

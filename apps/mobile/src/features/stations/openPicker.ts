import { router } from 'expo-router';
import type { End } from './model/myStations';

export function openPicker(end: End): void {
  router.push({ pathname: '/stations', params: { end } });
}

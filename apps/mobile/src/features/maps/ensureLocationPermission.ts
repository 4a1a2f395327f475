import AsyncStorage from '@react-native-async-storage/async-storage';
import { deviceLocation } from '@/platform/location';
import type { Permission } from '@/platform/permission';

/** Android still offers to ask again after a refusal, so the app remembers that it has asked. */
const ASKED_KEY = 'location-asked';

export async function locationPermission(): Promise<Permission> {
  if (await deviceLocation.hasPermission()) return 'granted';
  return (await AsyncStorage.getItem(ASKED_KEY)) ? 'denied' : 'unasked';
}

/** Asks the first time only. */
export async function ensureLocationPermission(): Promise<boolean> {
  const permission = await locationPermission();
  if (permission !== 'unasked') return permission === 'granted';
  await AsyncStorage.setItem(ASKED_KEY, 'yes');
  return deviceLocation.requestPermission();
}

import AsyncStorage from '@react-native-async-storage/async-storage';
import { locator } from '@/services/location';
import type { Permission } from '@/services/permission';

/** Android still offers to ask again after a refusal, so the app remembers that it has asked. */
const ASKED = 'location-asked';

export async function locationPermission(): Promise<Permission> {
  if (await locator.allowed()) return 'granted';
  return (await AsyncStorage.getItem(ASKED)) ? 'denied' : 'unasked';
}

/** Asks the first time only. */
export async function mayLocate(): Promise<boolean> {
  const permission = await locationPermission();
  if (permission !== 'unasked') return permission === 'granted';
  await AsyncStorage.setItem(ASKED, 'yes');
  return locator.ask();
}

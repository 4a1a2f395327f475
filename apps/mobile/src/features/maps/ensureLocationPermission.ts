import { deviceLocation } from '@/platform/location';
import type { Permission } from '@/platform/permission';
import { persistence } from '@/storage/persistence';

/** Android still offers to ask again after a refusal, so the app remembers that it has asked. */
const ASKED_KEY = 'location-asked';

export async function locationPermission(): Promise<Permission> {
  if (await deviceLocation.hasPermission()) return 'granted';
  return (await persistence.getItem(ASKED_KEY)) ? 'denied' : 'unasked';
}

/** Asks the first time only. */
export async function ensureLocationPermission(): Promise<boolean> {
  const permission = await locationPermission();
  if (permission !== 'unasked') return permission === 'granted';
  await persistence.setItem(ASKED_KEY, 'yes');
  return deviceLocation.requestPermission();
}

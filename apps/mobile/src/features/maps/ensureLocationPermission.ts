import { deviceLocation } from '@/platform/location';
import type { Permission } from '@/platform/permission';
import { persistence } from '@/storage/persistence';

/** Set from the moment that the app asks until it sees the permission granted. */
const ASKED_KEY = 'location-asked';

/**
 * The system's answer comes first. It is undetermined again after "Allow Once" on iOS, and on a
 * new phone, where the app's own flag may have been restored from a backup.
 */
export async function locationPermission(): Promise<Permission> {
  const permission = await deviceLocation.permission();
  if (permission !== 'notGranted') return permission;
  return (await persistence.getItem(ASKED_KEY)) ? 'denied' : 'unasked';
}

/** Asks unless the rider has refused. */
export async function ensureLocationPermission(): Promise<boolean> {
  const permission = await locationPermission();
  if (permission === 'denied') return false;
  if (permission === 'unasked') {
    await persistence.setItem(ASKED_KEY, 'yes');
    if (!(await deviceLocation.requestPermission())) return false;
  }
  await persistence.removeItem(ASKED_KEY);
  return true;
}

import * as Location from 'expo-location';
import type { Permission } from './permission';

export interface Coordinates {
  lat: number;
  lon: number;
}

/** The rider's position, while the app is in use. */
export const deviceLocation = {
  /**
   * `notGranted` is for a system that does not say whether the rider refused: Android reports a
   * first refusal and an expired "Only this time" alike.
   */
  async permission(): Promise<Permission | 'notGranted'> {
    const { status, granted, canAskAgain } = await Location.getForegroundPermissionsAsync();
    if (granted) return 'granted';
    if (status === 'undetermined') return 'unasked';
    return canAskAgain ? 'notGranted' : 'denied';
  },

  requestPermission: async (): Promise<boolean> =>
    (await Location.requestForegroundPermissionsAsync()).granted,

  /** Resolves to the function that ends the watch. */
  async watch(onPosition: (position: Coordinates) => void): Promise<() => void> {
    const subscription = await Location.watchPositionAsync(
      {
        accuracy: Location.Accuracy.Balanced,
        distanceInterval: 25,
        // Android would otherwise ask, at every opening of a map, to turn location on.
        mayShowUserSettingsDialog: false,
      },
      ({ coords }) => onPosition({ lat: coords.latitude, lon: coords.longitude }),
    );
    return () => subscription.remove();
  },
};

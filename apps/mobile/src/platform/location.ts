import * as Location from 'expo-location';

export interface Coordinates {
  lat: number;
  lon: number;
}

/** The rider's position, while the app is in use. */
export const deviceLocation = {
  hasPermission: async (): Promise<boolean> =>
    (await Location.getForegroundPermissionsAsync()).granted,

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

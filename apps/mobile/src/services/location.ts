import * as Location from 'expo-location';

export interface Place {
  lat: number;
  lon: number;
}

/** The rider's position, while the app is in use. */
export const locator = {
  allowed: async (): Promise<boolean> => (await Location.getForegroundPermissionsAsync()).granted,

  ask: async (): Promise<boolean> => (await Location.requestForegroundPermissionsAsync()).granted,

  /** Resolves to the function that ends the watch. */
  async watch(onPlace: (place: Place) => void): Promise<() => void> {
    const watching = await Location.watchPositionAsync(
      {
        accuracy: Location.Accuracy.Balanced,
        distanceInterval: 25,
        // Android would otherwise ask, at every opening of a map, to turn location on.
        mayShowUserSettingsDialog: false,
      },
      ({ coords }) => onPlace({ lat: coords.latitude, lon: coords.longitude }),
    );
    return () => watching.remove();
  },
};

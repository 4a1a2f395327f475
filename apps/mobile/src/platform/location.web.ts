import type { deviceLocation as phoneLocator } from './location';

/** expo-location's web module mixes up its watch ids, and so goes silent after a first watch. */
export const deviceLocation: typeof phoneLocator = {
  hasPermission: async () =>
    (await navigator.permissions.query({ name: 'geolocation' })).state === 'granted',

  requestPermission: () =>
    new Promise((resolve) =>
      navigator.geolocation.getCurrentPosition(
        () => resolve(true),
        (failure) => resolve(failure.code !== failure.PERMISSION_DENIED),
      ),
    ),

  async watch(onPosition) {
    const id = navigator.geolocation.watchPosition(({ coords }) =>
      onPosition({ lat: coords.latitude, lon: coords.longitude }),
    );
    return () => navigator.geolocation.clearWatch(id);
  },
};

import type { locator as phoneLocator } from './location';

/** expo-location's web module mixes up its watch ids, and so goes silent after a first watch. */
export const locator: typeof phoneLocator = {
  allowed: async () =>
    (await navigator.permissions.query({ name: 'geolocation' })).state === 'granted',

  ask: () =>
    new Promise((resolve) =>
      navigator.geolocation.getCurrentPosition(
        () => resolve(true),
        (failure) => resolve(failure.code !== failure.PERMISSION_DENIED),
      ),
    ),

  async watch(onPlace) {
    const id = navigator.geolocation.watchPosition(({ coords }) =>
      onPlace({ lat: coords.latitude, lon: coords.longitude }),
    );
    return () => navigator.geolocation.clearWatch(id);
  },
};

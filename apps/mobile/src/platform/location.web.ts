import type { deviceLocation as nativeLocation } from './location';

/** expo-location's web module mixes up its watch ids, and so goes silent after a first watch. */
export const deviceLocation: typeof nativeLocation = {
  async permission() {
    const { state } = await navigator.permissions.query({ name: 'geolocation' });
    // A question that the rider dismissed leaves the state at `prompt`.
    return state === 'prompt' ? 'notGranted' : state;
  },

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

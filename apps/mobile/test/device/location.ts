jest.mock('expo-location', () => {
  const { gps } = require('../trip/deviceState');
  // As on Android, a refusal still says that the app may ask again.
  const permission = () => ({ granted: gps().granted, canAskAgain: true });
  return {
    Accuracy: jest.requireActual('expo-location/build/Location.types').LocationAccuracy,
    getForegroundPermissionsAsync: async () => permission(),
    requestForegroundPermissionsAsync: async () => {
      gps().questions += 1;
      gps().granted = gps().willGrant;
      return permission();
    },
    watchPositionAsync: async (_options, onFix) => {
      const { granted, watchers, coords } = gps();
      if (!granted) throw new Error('Not authorized to use location services');
      watchers.add(onFix);
      onFix({ coords });
      return { remove: () => watchers.delete(onFix) };
    },
  };
});

jest.mock('expo-location', () => {
  const { gps } = require('../trip/deviceState');
  function permission() {
    const { granted, answered } = gps();
    const status = granted ? 'granted' : answered ? 'denied' : 'undetermined';
    // After a first refusal, Android still says that the app may ask again.
    const canAskAgain = status !== 'denied' || require('react-native').Platform.OS === 'android';
    return { status, granted, canAskAgain };
  }
  return {
    Accuracy: jest.requireActual('expo-location/build/Location.types').LocationAccuracy,
    getForegroundPermissionsAsync: async () => permission(),
    requestForegroundPermissionsAsync: async () => {
      gps().questions += 1;
      gps().answered = true;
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

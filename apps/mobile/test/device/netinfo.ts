jest.mock('@react-native-community/netinfo', () => {
  const { network } = require('../hardware');
  const state = () => ({ isConnected: network().online, isInternetReachable: null });
  return {
    configure: () => {},
    refresh: async () => state(),
    addEventListener: (listener) => {
      const { listeners } = network();
      listeners.add(listener);
      listener(state());
      return () => listeners.delete(listener);
    },
  };
});

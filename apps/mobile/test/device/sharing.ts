jest.mock('expo-sharing', () => {
  const { cacheFiles, shareSheet } = require('../hardware');
  return {
    shareAsync: async (uri, options) =>
      void shareSheet().push({ uri, ...options, bytes: cacheFiles().get(uri) }),
  };
});

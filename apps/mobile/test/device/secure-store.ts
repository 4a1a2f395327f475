jest.mock('expo-secure-store', () => {
  const { secureStore } = require('../hardware');
  const entries = () => {
    if (secureStore().locked) throw new Error('User interaction is not allowed.');
    return secureStore().entries;
  };
  return {
    getItemAsync: async (name) => entries().get(name) ?? null,
    setItemAsync: async (name, value) => void entries().set(name, value),
    deleteItemAsync: async (name) => void entries().delete(name),
  };
});

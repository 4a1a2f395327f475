jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: (file) => require('../sqlite').openOn(require('../hardware').disk(), file),
}));

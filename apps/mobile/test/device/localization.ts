jest.mock('expo-localization', () => {
  const { regionSettings } = require('../hardware');
  return { getLocales: () => [regionSettings()], getCalendars: () => [regionSettings()] };
});

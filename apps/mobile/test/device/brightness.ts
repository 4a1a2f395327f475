jest.mock('expo-brightness', () => {
  const { display } = require('../hardware');
  return {
    getBrightnessAsync: async () => display().brightness,
    setBrightnessAsync: async (level) => void (display().brightness = level),
    restoreSystemBrightnessAsync: async () => void (display().brightness = display().system),
  };
});

jest.mock('expo-keep-awake', () => {
  const { display } = require('../hardware');
  return {
    useKeepAwake: () => {},
    activateKeepAwakeAsync: async () => void (display().awake = true),
    deactivateKeepAwake: async () => void (display().awake = false),
  };
});

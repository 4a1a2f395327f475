/**
 * The state of one part of the phone. It lives outside the module registry, so that it outlasts a
 * restart of the app, and is made anew by `newPhone`.
 */
export function hardware(part, make) {
  globalThis.phoneHardware ??= {};
  return () => (globalThis.phoneHardware[part] ??= make());
}

export const storage = hardware('storage', () => new Map());
export const secureStore = hardware('secureStore', () => ({ entries: new Map(), locked: false }));
export const network = hardware('network', () => ({
  online: true,
  listeners: new Set(),
  requests: [],
}));
export const disk = hardware('disk', () => require('./sqlite').newDisk());
export const display = hardware('display', () => ({ system: 0.4, brightness: 0.4, awake: false }));
export const cacheFiles = hardware('cacheFiles', () => new Map());
export const shareSheet = hardware('shareSheet', () => []);
export const regionSettings = hardware('regionSettings', () => ({
  languageCode: 'en',
  regionCode: 'GB',
  uses24hourClock: true,
}));

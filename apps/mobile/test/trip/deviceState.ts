import { hardware } from '../hardware';

/** `answer` is what the rider says to the system's question. */
export const notifications = hardware('notifications', () => ({
  permission: 'undetermined',
  answer: 'granted',
  pending: new Map(),
  channels: new Map(),
  lastTap: null,
}));

export const gps = hardware('gps', () => ({
  granted: false,
  answered: false,
  willGrant: true,
  questions: 0,
  watchers: new Set(),
  coords: { latitude: 12.3456789, longitude: -98.7654321 },
}));

export const googleMap = hardware('googleMap', () => ({ drawings: [] }));

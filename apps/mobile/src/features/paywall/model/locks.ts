import type { GlyphName } from '@/components/Glyph';

/** Everything that the subscription unlocks, with its icon. What is not here is free. */
export const LOCKED = {
  radar: 'radio',
  journeyMap: 'map',
  reminders: 'notifications',
  explain: 'chatbubble-ellipses',
  insights: 'stats-chart',
  passport: 'ribbon',
  departed: 'time',
  buy: 'card',
  autoImport: 'download',
  purchaseRecovery: 'search',
  backup: 'cloud-upload',
} as const satisfies Record<string, GlyphName>;

export type LockedFeature = keyof typeof LOCKED;

export const LOCKED_FEATURES = Object.keys(LOCKED) as LockedFeature[];

import type { IconName } from '@/components/ui/Icon';

/** Everything that the subscription unlocks, with its icon. What is not here is free. */
export const LOCKED_FEATURE_ICONS = {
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
} as const satisfies Record<string, IconName>;

export type LockedFeature = keyof typeof LOCKED_FEATURE_ICONS;

export const LOCKED_FEATURES = Object.keys(LOCKED_FEATURE_ICONS) as LockedFeature[];

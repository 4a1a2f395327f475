export const explain = {
  action: 'Explain',
  title: 'This journey, explained',
  working: 'Putting it into words',
  offline: 'Explanation unavailable offline',
  failed: 'Explanation unavailable',
  lastKnown: 'This is what was last known. It may have changed since.',
  source: { device: 'On device', cloud: 'Cloud' },
  note: {
    device: 'Built only from the facts on this screen. Nothing left this phone.',
    cloud:
      'Built only from the facts on this screen. They were sent with nothing that identifies you, and were not kept.',
  },
} as const;

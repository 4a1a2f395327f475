export const settings = {
  title: 'Settings',
  privacy: 'Privacy',
  subscription: {
    group: 'Subscription',
    on: 'Subscribed',
    onCaption: 'Every feature is unlocked. Fares are separate.',
    off: 'Free plan',
    offCaption: 'See what a subscription unlocks, or restore one',
  },
  diagnostics: {
    title: 'Diagnostics',
    caption: 'Keeps a short log on this phone. Never tickets or payments.',
    view: 'View and share diagnostics',
    off: 'Diagnostics are off',
    turnOn: 'Turn diagnostics on',
    contents:
      'This is the whole report. It has no barcode, receipt number, address or position, and leaves the phone only if you share it.',
    share: 'Share',
  },
  about: {
    group: 'About',
    independent: 'An independent app',
    notice:
      'It is not made, endorsed or run by {{operator}}. Where they differ, follow the station’s signs and the crew.',
    theOperator: 'the rail operator',
    version: 'Version',
  },
} as const;

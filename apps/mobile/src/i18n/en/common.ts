export const common = {
  back: 'Back',
  close: 'Close',
  cancel: 'Cancel',
  done: 'Done',
  tryAgain: 'Try again',
  locked: '{{label}}, needs a subscription',
  tabs: {
    label: 'Sections',
    index: 'Departures',
    radar: 'Radar',
    tickets: 'Tickets',
    passport: 'Passport',
    settings: 'Settings',
  },
  links: { privacy: 'Privacy policy', terms: 'Terms', support: 'Support' },
  failure: {
    unreachable: 'The server could not be reached. Check your connection and try again.',
    unavailable: 'The service is having trouble. Try again in a moment.',
    unexpected: 'Something went wrong on this phone. Try again.',
  },
  storageError: {
    text: 'They are still on this phone, untouched. Nothing can be added until they open.',
    reset: 'Start afresh',
    warning: 'What could not be read is deleted for good. Tickets are not affected.',
    confirm: 'Delete and start afresh',
  },
  screenError: {
    title: 'Something went wrong',
    text: 'This screen could not be shown.',
    tickets: 'Go to Tickets',
  },
  notFound: {
    title: 'Page not found',
    text: 'This link leads nowhere in the app.',
    home: 'Go to Departures',
  },
} as const;

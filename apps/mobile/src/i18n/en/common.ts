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
  failure: {
    unreachable: 'The server could not be reached. Check your connection and try again.',
    unavailable: 'The service is having trouble. Try again in a moment.',
    unexpected: 'Something went wrong on this phone. Try again.',
  },
  unread: {
    text: 'They are still on this phone, untouched. Nothing can be added until they open.',
    afresh: 'Start afresh',
    warning: 'What could not be read is deleted for good. Tickets are not affected.',
    verb: 'Delete and start afresh',
  },
  broken: {
    title: 'Something went wrong',
    text: 'This screen could not be shown.',
    tickets: 'Go to Tickets',
  },
  lost: {
    title: 'Page not found',
    text: 'This link leads nowhere in the app.',
    home: 'Go to Departures',
  },
} as const;

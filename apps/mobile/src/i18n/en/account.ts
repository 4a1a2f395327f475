export const account = {
  group: 'Account',
  signIn: 'Sign in',
  signedIn: 'Signed in',
  signInFirst: 'Sign in first',
  whySignIn: 'To recover, activate and buy tickets',
  changed: 'That account is no longer signed in. Sign in to continue.',
  otherAccount: {
    text_one:
      'This ticket is not in the account that is signed in. It opens here, but cannot be activated, updated or backed up.',
    text_other:
      'These tickets are not in the account that is signed in. They open here, but cannot be activated, updated or backed up.',
    switch: 'Switch account',
    recover: 'Add from receipt',
    remove: 'Remove from this phone',
    removeTitle_one: 'Remove this ticket?',
    removeTitle_other: 'Remove {{count}} tickets?',
    removeText: 'Only the copy on this phone is deleted. Nothing is cancelled or refunded.',
    removeUndo:
      'To get it back, its owner signs in or recovers it from the receipt. That needs a connection.',
    removeConfirm: 'Remove',
  },
  lapsed: {
    title: 'You were signed out',
    text: 'Your tickets are still on this phone. Sign in again to activate or update them.',
  },
  email: {
    title: 'No password needed',
    guidance:
      'We mail you a six-digit code. Use the address that you buy tickets with, so that they can be found.',
    label: 'E-mail address',
    invalid: 'Enter an address such as name@example.com.',
    send: 'Send code',
    haveCode: 'I already have a code',
  },
  code: {
    title: 'Check your mail',
    guidance: 'Enter the code that we sent to {{email}}.',
    label: 'Sign-in code',
    help: 'Nothing yet? Look in your spam folder.',
    invalid: 'A code has six digits, and the long code has 16.',
    resend: 'Send a new code',
    resent: 'A new code is on its way. Use the newest one.',
    change: 'Use another address',
  },
  demo: {
    title: 'Demo railway',
    text: 'Codes arrive on the /stand-in page, not by real mail. It also sells sample tickets.',
    open: 'Open the demo inbox',
  },
  notConnected: {
    title: 'Tickets are not connected',
    text: 'This operator’s tickets cannot be bought or recovered here. Use the operator’s own app, website or ticket machines.',
  },
  signOut: {
    row: 'Sign out',
    title: 'Sign out?',
    stays:
      'Your tickets stay on this phone, and you can still show Active ones. Anyone who uses this phone can open them. Your favorites, passport, subscription and backup are kept too.',
    goes: 'Until you sign in again, tickets cannot be activated, updated or backed up. With no connection, the session on the server ends when this app is next online.',
    confirm: 'Sign out now',
  },
  deleteAccount: {
    row: 'Delete account',
    title: 'Delete your account?',
    stays:
      'Your tickets stay on this phone and stay valid with the operator. Your favorites and passport stay too. A subscription runs on until you cancel it in your app store.',
    goes: 'The server erases your account, its copy of your tickets and your backup, for good. To activate a Ready ticket later, sign in and recover it from its receipt.',
    confirm: 'Delete for good',
  },
} as const;

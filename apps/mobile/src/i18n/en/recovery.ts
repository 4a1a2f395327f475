export const recovery = {
  title: 'Recover from receipt',
  opening: 'Opening',
  lookingUp: 'Looking up your tickets with the operator',
  form: {
    title: 'Add a ticket you already bought',
    guidance: 'Enter both details, or copy the whole receipt and paste it into either field.',
    submit: 'Find tickets',
    signInNext: 'You sign in next, with a code by mail. What you typed is kept.',
  },
  receiptNumber: {
    label: 'Receipt number',
    invalid: 'Enter the number on the receipt: 4 to 40 letters, digits or dashes.',
    found: 'Numbers on the receipt',
    which_one: 'If this is the receipt number, choose it.',
    which_other: 'The receipt has several numbers. Which is the receipt number?',
  },
  email: {
    label: 'Purchase e-mail',
    invalid: 'Enter the address that the receipt was sent to, such as name@example.com.',
    found: 'Addresses on the receipt',
    which_one: 'If the tickets were bought with this address, choose it.',
    which_other: 'The receipt has several addresses. Which one bought the tickets?',
  },
  paste: {
    filled: 'Taken from what you pasted.',
    missed: 'Not in what you pasted. Type it in.',
    tooLong: 'That is too long for a receipt. Copy only the part with the number and the address.',
    nothingFound: 'What you pasted holds no receipt number or address. Type them in.',
  },
  purchases: {
    group: 'No receipt?',
    title: 'Find past purchases',
    caption: 'Everything bought with your sign-in address',
    locked: 'By your sign-in address, with a subscription',
  },
  confirm: {
    title: 'Confirm that it is yours',
    guidance:
      'A code was mailed to the address that bought receipt {{receiptNumber}}. You can leave the app to read it: this step will wait.',
    label: 'Confirmation code',
    submit: 'Confirm',
    invalid: 'A code has six digits.',
    wrong_code: 'That is not the code. Check the newest mail and try again.',
    expired_code: 'That code has expired. Send a new one.',
    giveUp: 'Start over',
  },
  pending: {
    text: 'Receipt {{receiptNumber}} is waiting for the code that was mailed to its buyer.',
    resume: 'Enter the code',
  },
  imported: {
    title_one: '{{count}} ticket imported',
    title_other: '{{count}} tickets imported',
    nothingNew: 'Already on this phone',
    alreadyStored_one: '{{count}} ticket was here already, and was not added again.',
    alreadyStored_other: '{{count}} tickets were here already, and were not added again.',
    offline: 'Stored on this phone, to show with no signal.',
    more: 'And {{count}} more',
    show: 'Show my tickets',
    another: 'Recover another receipt',
  },
  failed: {
    back: 'Back to the details',
    not_found: {
      title: 'Receipt not found',
      text: 'The operator has no receipt {{receiptNumber}} under that address. Check both against the receipt: the address is the one that it was sent to.',
    },
    too_many_tries: {
      title: 'Too many wrong codes',
      text: 'This attempt has ended. Your tickets are untouched. Look the receipt up again for a new code.',
    },
    forgotten: {
      title: 'This attempt has ended',
      text: 'It is more than a day old. Look the receipt up again for a new code.',
    },
    no_purchases: {
      title: 'No purchases found',
      text: 'Nothing was bought with your sign-in address. For tickets bought with another address, use their receipt.',
    },
  },
} as const;

export const checkout = {
  title: 'Buy tickets',
  whySignIn: 'Your tickets are issued to your sign-in address.',
  insecure: 'The operator’s checkout is not on a secure address, so it was not opened.',
  finalizing: 'Finalizing your order',
  check: 'Check again',
  start: {
    title: 'Buy from the operator',
    text: 'You choose and pay on the operator’s own checkout page. The tickets then arrive here.',
    open: 'Open checkout',
    stations: 'For {{origin}} to {{destination}}. Check the stations before you pay.',
    fares: 'The operator’s payment provider charges the full fare. This app never sees your card.',
  },
  page: {
    title: 'Operator’s checkout',
    leave: 'Leave checkout',
    refused: 'That link leads outside the checkout, so it was not opened.',
    failed: 'The checkout page did not load. Leave it to see where your order stands.',
    elsewhere: 'The checkout opens in a new tab',
    comeBack: 'Come back to this tab once you have paid.',
    open: 'Open the tab',
  },
  unpaid: {
    title: 'This order is not paid yet',
    text: 'If you have just paid, check again in a moment. Otherwise go on to pay or cancel it. One order is never charged twice.',
    resume: 'Continue checkout',
    cancel: 'Cancel this order',
  },
  unknown: {
    title: 'Your order is still finalizing',
    text: 'If you paid, do not buy again. The order is saved, and the app keeps asking for its tickets, also after a restart.',
  },
  closed: {
    title: 'Order closed',
    text: 'It was cancelled or timed out, and nothing was charged.',
    again: 'Start a new order',
  },
  cancelled: {
    title: 'Order cancelled',
    text: 'If you had already confirmed a payment, it may still go through. Its tickets then arrive by themselves.',
  },
  paid: {
    title_one: '{{count}} ticket added',
    title_other: '{{count}} tickets added',
    text: 'Activate before you board.',
    show: 'Show my tickets',
  },
  pending: {
    unpaid: 'You have an order that is not paid yet.',
    unknown: 'An order is still finalizing. If you paid, do not buy again.',
    show: 'Show the order',
  },
} as const;

interface Page {
  title: string;
  /** `contact` is HTML that says how to reach whoever runs this backend. */
  body: (contact: string) => string;
}

/** The default pages that the app links to, by path. They must stay true to the database's tables. */
export const DEFAULT_WEB_PAGES: Record<string, Page> = {
  '/privacy': {
    title: 'Privacy',
    body: (contact) => `
      <p>Departures need no account. The app has no advertising and no analytics.</p>
      <h2>What the server stores when you sign in</h2>
      <ul>
        <li>An account id, and a keyed hash of your e-mail address.</li>
        <li>Your address, encrypted so that it opens only while your phone is making a request.</li>
        <li>A keyed hash of each session’s token, kept for a year or until you sign out.</li>
        <li>Your tickets, encrypted, how each was added (purchase, import or recovery), and which of them have a Wallet pass, with a one-way hash of the id that Wallet gives each device.</li>
        <li>For up to two hours: a record of each activation, with the ticket’s id and a time.</li>
        <li>If you turn it on, a backup of your tickets. Your phone encrypts it, and the server cannot read it.</li>
        <li>For up to two days: keyed hashes of codes, receipt numbers and network addresses, to limit misuse, and the encrypted purchase address of a receipt that you are recovering.</li>
      </ul>
      <p>The server’s log holds no e-mail address, receipt, barcode or position.</p>
      <h2>What stays on your phone</h2>
      <p>Your stations, trips, reminders and passport stay on your phone and in its system backup. The app asks the server for the stations and trains that you look at, without your account, and the server keeps no record of who asked. Your position is never stored or sent. Diagnostics leave the phone only if you share them.</p>
      <p>Your tickets are also stored on your phone, with their barcodes encrypted.</p>
      <h2>Who else receives data</h2>
      <ul>
        <li>The rail operator’s ticket office gets your e-mail address, receipt numbers, orders and activations. Its payment provider takes your payment, which this server never sees.</li>
        <li>A mail service gets your address, to deliver codes.</li>
        <li>Where the app shows Google’s map, Google receives the requests for the map and its own usage data.</li>
      </ul>
      <p>You can <a href="/delete-account">delete your account</a> at any time. ${contact}</p>`,
  },
  '/terms': {
    title: 'Terms of use',
    body: (contact) => `
      <p>This app is independent. It is not made, endorsed or run by the rail operator.</p>
      <p>Times and tracks come from the operator’s data, which can be late or wrong. Anything marked “predicted” or “Unconfirmed” is an estimate. Where the app differs from the station’s signs or the crew, follow them.</p>
      <p>The operator sells the tickets, and its conditions govern fares, validity and refunds. Activating a ticket cannot be undone. Add only tickets that are yours to use.</p>
      <p>The subscription unlocks features of the app. It does not include, waive or discount any fare. Where an app store bills it, it renews each month until you cancel it there.</p>
      <p>${contact}</p>`,
  },
  '/support': {
    title: 'Support',
    body: (contact) => `
      <h2>A ticket is missing</h2>
      <p>In Tickets, choose Recover from receipt, and enter the receipt number and the e-mail address of the purchase.</p>
      <h2>Refunds and fares</h2>
      <p>Ask the rail operator, who sold the ticket.</p>
      <h2>The subscription</h2>
      <p>Cancel it in your app store’s subscription settings.</p>
      <h2>Anything else</h2>
      <p>${contact} A report from Diagnostics, in the app’s Settings, helps.</p>`,
  },
  '/delete-account': {
    title: 'Delete your account',
    body: (contact) => `
      <p>In the app, open Settings and choose Delete account. Without the app, use the form below.</p>
      <p>This erases your account, its sessions, the server’s copy of your tickets and your backup, at once and for good. Tickets stay valid, and stay on your phone and with the operator. It does not cancel a subscription: do that in your app store.</p>
      <form id="request">
        <label>E-mail address <input name="email" type="email" autocomplete="email" required></label>
        <button>Send me a code</button>
      </form>
      <form id="confirm" hidden>
        <label>Code from the e-mail <input name="code" inputmode="numeric" autocomplete="one-time-code" required></label>
        <button>Delete my account</button>
      </form>
      <p id="result" role="status"></p>
      <p>${contact}</p>
      <script src="/page-assets/delete-account.js"></script>`,
  },
};

import {
  uniqueEmail,
  sellAndRecoverTickets,
  latestCode,
  sellTickets,
} from '@rail/stand-in/test/accounts';
import { doubleTextSize, expect, auditScreen, test } from '../fixtures';
import { signIn, subscribe } from '../account-helpers';

const tap = (page, name) => page.getByRole('button', { name, exact: true }).click();
const field = (page, name) => page.getByRole('textbox', { name, exact: true });

async function see(page, text, screen) {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  if (screen) await auditScreen(page, screen);
}

const setOffice = ({ http }, state) => http.post('/stand-in/office').send({ state });
test.afterEach(({ server }) => setOffice(server, 'up'));

test('Acceptance check 6: a free rider who taps Radar gets the paywall, with fares separate', async ({
  page,
}) => {
  await page.goto('/');
  await page.getByRole('tab', { name: 'Radar' }).click();
  await see(page, '$2.99');
  await see(page, 'Nothing is charged');
  await expect(page.getByText('Fares are separate')).toBeInViewport();
  await auditScreen(page, 'paywall');
  await tap(page, 'Restore subscription');
  await see(page, 'no subscription to restore', 'paywall-failed');
  await subscribe(page);
  await expect(page.getByText('Fares are separate')).toBeHidden();
});

test('Acceptance check 9: a confirmed recovery imports the ticket once, and again adds none', async ({
  page,
  server,
}) => {
  const email = uniqueEmail();
  const { receiptNumber } = await sellTickets(server, email, { confirm: true });
  const confirm = async () => {
    await see(page, 'Confirm that it is yours');
    await field(page, 'Confirmation code').fill(await latestCode(server, email));
    await tap(page, 'Confirm');
  };
  await page.goto('/recover');
  await see(page, 'Demo railway', 'recover');
  await field(page, 'Receipt number').fill(
    `From: jo@rail.example\nTo: ${email}\nReceipt number:\u00a0${receiptNumber}`,
  );
  await page.getByRole('radio', { name: email }).click();
  await auditScreen(page, 'recover-pasted');
  await tap(page, 'Find tickets');
  await see(page, 'No password needed', 'sign-in');
  await tap(page, 'Send code');
  await see(page, 'Check your mail', 'sign-in-code');
  await field(page, 'Sign-in code').fill(await latestCode(server, email));
  await tap(page, 'Sign in');
  await see(page, 'Confirm that it is yours', 'recover-confirm');
  await page.reload();
  await confirm();
  await see(page, '1 ticket imported', 'recover-imported');

  await tap(page, 'Recover another receipt');
  await field(page, 'Receipt number').fill('R-0000');
  await field(page, 'Purchase e-mail').fill(email);
  await tap(page, 'Find tickets');
  await see(page, 'Receipt not found', 'recover-failed');
  await tap(page, 'Back to the details');
  await field(page, 'Receipt number').fill(receiptNumber.toLowerCase());
  await tap(page, 'Find tickets');
  await confirm();
  await see(page, 'Already on this phone', 'recover-nothing-new');
  await tap(page, 'Show my tickets');
  await expect(page.getByRole('button', { name: /^Ready:/ })).toHaveCount(1);
});

test('Field case 26: a paid order that fails to finalize is shown and resumed, with one charge', async ({
  page,
  server,
}) => {
  const { email } = await signIn(page, server);
  await page.goto('/buy');
  await subscribe(page);
  await see(page, 'Buy from the operator', 'buy');
  await tap(page, 'Open checkout');
  await tap(page, 'Leave checkout');
  await see(page, 'This order is not paid yet', 'buy-unpaid');
  await tap(page, 'Cancel this order');
  await see(page, 'Order cancelled', 'buy-cancelled');
  await tap(page, 'Start a new order');
  await tap(page, 'Leave checkout');
  await tap(page, 'Continue checkout');
  const checkout = page.frameLocator('iframe');
  await checkout.getByLabel('How many').selectOption('2');
  await auditScreen(page, 'buy-checkout');
  await page.route('**/v1/checkout/finalize', (route) => route.abort('timedout'));
  await tap(checkout, 'Pay');
  await see(page, 'Your order is still finalizing', 'buy-finalizing');

  await page.goto('/tickets');
  await see(page, 'do not buy again', 'tickets-pending-order');
  await tap(page, 'Show the order');
  await see(page, 'Your order is still finalizing');
  await page.unrouteAll();
  await tap(page, 'Check again');
  await see(page, '2 tickets added', 'buy-paid');
  expect((await server.http.get('/stand-in/ledger')).body.data.charges[email]).toBe(1);
});

test('a checkout on another origin opens in a new tab, and its tickets arrive on return', async ({
  page,
  context,
  server,
}) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await doubleTextSize(page);
  await signIn(page, server);
  const elsewhere = 'https://checkout.example';
  await context.route(`${elsewhere}/**`, (route) => route.fulfill({ body: 'Checkout' }));
  await page.route('**/v1/checkout', async (route) => {
    const response = await route.fetch();
    const { data } = await response.json();
    await route.fulfill({ response, json: { data: { ...data, url: elsewhere + data.url } } });
  });
  await page.goto('/buy');
  await subscribe(page);
  await tap(page, 'Open checkout');
  await see(page, 'The checkout opens in a new tab', 'buy-new-tab');
  const [tab] = await Promise.all([context.waitForEvent('page'), tap(page, 'Open the tab')]);
  await tab.waitForURL(`${elsewhere}/**`);
  const order = new URL(tab.url()).pathname;
  await server.http.post(order).type('form').send({ action: 'pay' }).expect(303);
  await tab.close();
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await see(page, '1 ticket added');
});

test('a backup made in one browser restores in an empty one', async ({ page, browser, server }) => {
  const turnOn = async (phone) => {
    await phone.goto(`${server.url}/backup`);
    if (phone !== page) {
      await see(phone, 'There is a copy on the server', 'backup-new-phone');
      await phone.getByRole('switch').click();
    }
    await subscribe(phone);
    await phone.getByRole('switch').click();
  };
  const account = await signIn(page, server);
  await sellAndRecoverTickets(server, account, { tickets: 2 });
  await turnOn(page);
  await see(page, 'Your recovery code', 'backup-code');
  const code = await page.getByTestId('recovery-code').innerText();
  await tap(page, 'I have saved it');
  await see(page, 'Up to date, with 2 tickets', 'backup');

  const other = await (await browser.newContext()).newPage();
  await signIn(other, server, account.email);
  await setOffice(server, 'down');
  await turnOn(other);
  await field(other, 'Recovery code').fill(code.toLowerCase());
  await auditScreen(other, 'backup-restore');
  await tap(other, 'Restore');
  await see(other, '2 tickets restored');
  await other.getByRole('switch').click();
  await see(other, 'Delete the backup?', 'backup-delete');
  await other.reload();
  await see(other, 'Paused: no subscription', 'backup-lapsed');
  await other.context().close();
});

test('Settings keeps its switches, shares diagnostics and says what leaving keeps', async ({
  page,
  server,
}) => {
  await signIn(page, server);
  await page.goto('/settings');
  await see(page, 'Signed in', 'settings');
  await see(page, 'An independent app');
  await page.getByRole('switch', { name: /Diagnostics/, checked: false }).click();
  await page.reload();
  await page.getByText('An independent app').scrollIntoViewIfNeeded();
  await auditScreen(page, 'settings-end');
  await tap(page, 'View and share diagnostics');
  await see(page, 'signedIn: true', 'diagnostics');
  const [download] = await Promise.all([page.waitForEvent('download'), tap(page, 'Share')]);
  expect(download.suggestedFilename()).toBe('diagnostics.txt');
  await tap(page, 'Back');
  await tap(page, 'Delete account');
  await see(page, 'Your tickets stay on this phone', 'delete-account');
  await tap(page, 'Cancel');
  await tap(page, 'Sign out');
  await see(page, 'Your tickets stay on this phone', 'sign-out');
  await tap(page, 'Sign out now');
  await see(page, 'To recover, activate and buy tickets', 'settings-signed-out');
  await page.getByRole('switch', { name: /Diagnostics/ }).click();
  await page.goto('/diagnostics');
  await see(page, 'Diagnostics are off', 'diagnostics-off');

  await page.evaluate(() => localStorage.setItem('keychain.session-token', 'ended'));
  await page.goto('/tickets');
  await see(page, 'You were signed out', 'settings-lapsed');
  await page.getByRole('button', { name: /Ticket backup/ }).click();
  await see(page, 'Sign in first', 'sign-in-first');
});

test('after a 401, Settings shows the notice and Sign in, wherever it was scrolled', async ({
  page,
  server,
}) => {
  await page.setViewportSize({ width: 390, height: 600 });
  const { token } = await signIn(page, server);
  await page.goto('/settings');
  await see(page, 'Signed in');
  await page.getByText('Version', { exact: true }).scrollIntoViewIfNeeded();
  await expect(page.getByText('Signed in')).not.toBeInViewport();
  await page.getByRole('tab', { name: 'Tickets' }).click();
  await server.http.post('/v1/sign-out').auth(token, { type: 'bearer' });
  await page.evaluate(() =>
    document.dispatchEvent(new Event('visibilitychange', { bubbles: true })),
  );
  await expect(page.getByText('You were signed out')).toBeInViewport();
  await expect(page.getByText('To recover, activate and buy tickets')).toBeInViewport();
});

test('another account’s tickets are set apart, until they are added from the receipt or removed', async ({
  page,
  server,
}) => {
  const buyer = await signIn(page, server);
  const { receiptNumber } = await sellTickets(server, buyer.email);
  await server.http
    .post('/v1/recoveries')
    .auth(buyer.token, { type: 'bearer' })
    .send({ receiptNumber, email: buyer.email });
  await sellAndRecoverTickets(server, buyer);
  await page.goto('/tickets');
  const activate = page.getByRole('button', { name: 'Activate', exact: true });
  await expect(activate).toHaveCount(2);

  const email = uniqueEmail();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await tap(page, 'Sign out');
  await tap(page, 'Sign out now');
  await page.getByRole('button', { name: /^Sign in/ }).click();
  await field(page, 'E-mail address').fill(email);
  await tap(page, 'Send code');
  await see(page, 'Check your mail');
  await field(page, 'Sign-in code').fill(await latestCode(server, email));
  await tap(page, 'Sign in');
  await page.getByRole('tab', { name: 'Tickets' }).click();
  await see(page, 'Not in this account', 'tickets-other-account');
  await expect(activate).toHaveCount(0);

  await page.getByRole('button', { name: 'Add from receipt' }).first().click();
  await field(page, 'Receipt number').fill(`Receipt ${receiptNumber} for ${buyer.email}`);
  await tap(page, 'Find tickets');
  await see(page, 'Confirm that it is yours');
  await field(page, 'Confirmation code').fill(await latestCode(server, buyer.email));
  await tap(page, 'Confirm');
  await see(page, '1 ticket imported');
  await tap(page, 'Show my tickets');
  await expect(activate).toHaveCount(1);

  await page.emulateMedia({ colorScheme: 'dark' });
  await tap(page, 'Remove from this phone');
  await see(page, 'Remove this ticket?', 'tickets-remove');
  await tap(page, 'Remove');
  await expect(page.getByText('Not in this account')).toBeHidden();
});

test('with no ticket office, Recover and Buy say that tickets are not connected', async ({
  page,
}) => {
  await page.route('**/v1/ticketing', async (route) => {
    const response = await route.fetch();
    const { data } = await response.json();
    await route.fulfill({ response, json: { data: { ...data, connected: false } } });
  });
  for (const path of ['/recover', '/buy']) {
    await page.goto(path);
    await see(page, 'Tickets are not connected', 'not-connected');
  }
});

test('the account’s screens hold up in the dark, at 200% text on a small phone', async ({
  page,
  server,
}) => {
  await page.setViewportSize({ width: 320, height: 700 });
  await page.emulateMedia({ colorScheme: 'dark' });
  await doubleTextSize(page);
  await signIn(page, server);
  await page.goto('/settings');
  await see(page, 'Signed in', 'settings-large');
  await page.getByRole('button', { name: /Ticket backup/ }).click();
  await see(page, 'Fares are separate', 'paywall-large');
  await subscribe(page);
  await see(page, 'Back up my tickets', 'backup-large');
  await page.getByRole('switch', { name: /Back up/ }).click();
  await page.getByTestId('recovery-code').scrollIntoViewIfNeeded();
  await auditScreen(page, 'backup-code-large');

  await page.goto('/recover');
  await field(page, 'Receipt number').fill('Order 12345 for ann@example.com, bo@example.com');
  await page.getByRole('radio').first().click();
  await page.context().setOffline(true);
  await tap(page, 'Find tickets');
  await see(page, 'could not be reached', 'recover-offline-large');
});

import { uniqueEmail, latestCode, sellTickets } from '@rail/stand-in/test/accounts';
import { network } from '../hardware';
import { openApp, setOnline } from '../phone';
import { signIn, subscribe } from '../rider';
import { enterSignInCode, returnToApp, withStandIn, storedText, ticketsOnPhone } from './helpers';

const server = withStandIn();

const wrongCodeFor = (code) => (code === '000000' ? '111111' : '000000');

const storedAttempt = () => require('@/features/recovery/recoveryApi').loadRecoveryAttempt();

test('Acceptance check 9: a confirmed recovery imports the ticket once, and again adds none', async () => {
  const email = uniqueEmail();
  const { receiptNumber } = await sellTickets(server, email, { confirm: true });
  let app = openApp(server.url, '/recover');
  const receipt = `From: no-reply@rail.example\nTo: ${email}\n> Receipt no.\u00a0${receiptNumber}`;
  await app.type('Receipt number', receipt);
  await app.screen.findByDisplayValue(email);
  await app.tap('Find tickets');
  await enterSignInCode(app, server, email);
  await app.screen.findByText('Confirm that it is yours');
  await app.screen.findByText(/Codes arrive on the \/stand-in page/);

  // The system closes the app while the rider reads their mail.
  app = openApp(server.url, '/tickets');
  expect(storedText()).not.toContain(email);
  await app.tap('Enter the code');
  await app.type('Confirmation code', wrongCodeFor(await latestCode(server, email)));
  await app.tap('Confirm');
  await app.screen.findByText(/That is not the code/);
  await app.tap('Send a new code');
  await app.screen.findByText(/A new code is on its way/);
  await app.type('Confirmation code', (await latestCode(server, email)).replace(/^.../, '$& '));
  await app.tap('Confirm');
  await app.screen.findByText('1 ticket imported');
  expect(storedText()).not.toContain(receiptNumber);

  await app.tap('Recover another receipt');
  await app.type('Receipt number', ` ${receiptNumber.toLowerCase()} `);
  await app.type('Purchase e-mail', ` ${email.toUpperCase()}`);
  await app.tap('Find tickets');
  await app.screen.findByText('Confirm that it is yours');
  await app.type('Confirmation code', await latestCode(server, email));
  await app.tap('Confirm');
  await app.screen.findByText('Already on this phone');
  expect(await ticketsOnPhone()).toHaveLength(1);
});

test('a recovery that fails says why, and keeps what was typed', async () => {
  const { email, token } = await signIn(server);
  const { receiptNumber } = await sellTickets(server, email, { confirm: true });
  const { screen, tap, type } = openApp(server.url, '/recover');
  await tap('Find tickets');
  await screen.findByText(/4 to 40 letters, digits or dashes/);

  await type('Receipt number', `Order 99887766, receipt ${receiptNumber}, sent to ${email}`);
  await tap('99887766', 'radio');
  setOnline(false);
  await tap('Find tickets');
  await screen.findByText(/could not be reached/);
  setOnline(true);
  await tap('Find tickets');
  await screen.findByText('Receipt not found');

  await tap('Back to the details');
  await tap(receiptNumber, 'radio');
  await tap('Find tickets');
  await screen.findByText('Confirm that it is yours');
  await server.http.post('/stand-in/clock').send({ minutes: 60 });
  await type('Confirmation code', await latestCode(server, email));
  await tap('Confirm');
  await screen.findByText(/That code has expired/);
  await tap('Send a new code');
  await screen.findByText(/A new code is on its way/);

  const code = wrongCodeFor(await latestCode(server, email));
  const { id } = await storedAttempt();
  const guess = () =>
    server.http.post(`/v1/recoveries/${id}/confirm`).auth(token, { type: 'bearer' }).send({ code });
  while ((await guess()).body.data.state !== 'Failed');
  await type('Confirmation code', code);
  await tap('Confirm');
  await screen.findByText('Too many wrong codes');
  expect(await ticketsOnPhone()).toEqual([]);
});

test('a look-up that the office is slow with is asked after until it ends', async () => {
  const { email } = await signIn(server);
  const { receiptNumber } = await sellTickets(server, email);
  const { screen, tap, type, waitFor } = openApp(server.url, '/recover');
  let slow = true;
  require('@/api/client').httpClient.interceptors.response.use((response) => {
    if (slow && response.config.url.startsWith('/v1/recoveries'))
      Object.assign(response.data.data, { state: 'LookingUp', tickets: [] });
    return response;
  });
  const calls = () => network().requests.filter(({ url }) => url.startsWith('/v1/recoveries'));
  await type('Receipt number', `Receipt ${receiptNumber} for ${email}`);
  await tap('Find tickets');
  await waitFor(() => expect(calls().length).toBeGreaterThan(1));
  screen.getByText(/^Looking up/);
  expect((await storedAttempt()).id).toBeNull();
  slow = false;
  await screen.findByText('1 ticket imported');
  expect(calls().filter(({ method }) => method === 'post')).toHaveLength(1);
});

test('a subscriber’s purchases arrive with no receipt, each once, and a free rider’s do not', async () => {
  const { email } = await signIn(server);
  await sellTickets(server, email, { tickets: 2 });
  const { screen, tap, waitFor } = openApp(server.url, '/recover');
  await tap(/Find past purchases/);
  await screen.findByText('Find past purchases with no receipt');
  expect(await ticketsOnPhone()).toEqual([]);

  await tap('Back');
  await subscribe();
  await waitFor(async () => expect(await ticketsOnPhone()).toHaveLength(2));
  await sellTickets(server, email);
  returnToApp();
  await waitFor(async () => expect(await ticketsOnPhone()).toHaveLength(3));
  await sellTickets(server, email);
  await tap(/Find past purchases/);
  await screen.findByText('1 ticket imported');
  expect(await ticketsOnPhone()).toHaveLength(4);
});

test('imported tickets list a ten-trip as one row, and next month’s pass as not valid yet', async () => {
  const { email } = await signIn(server);
  await sellTickets(server, email, { product: 'ten-trip' });
  await sellTickets(server, email, { product: 'monthly', month: 'next' });
  const app = openApp(server.url, '/recover');
  await subscribe();
  await app.tap(/^Find past purchases/);
  await app.screen.findByText('Ten-trip · 10 tickets · Ready');
  app.screen.getByText('Monthly pass · Not valid yet');
});

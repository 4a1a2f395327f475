import {
  uniqueEmail,
  sellAndRecoverTickets,
  latestCode,
  latestLongCode,
  sellTickets,
} from '@rail/stand-in/test/accounts';
import { secureStore, storage } from '../hardware';
import { openApp, setOnline } from '../phone';
import { signIn } from '../rider';
import { enterSignInCode, goTo, returnToApp, withStandIn, ticketsOnPhone } from './helpers';

const server = withStandIn();

const withToken = (call, token) => call.auth(token, { type: 'bearer' });
const token = () => secureStore().entries.get('session-token');

test('a 401 leads to Settings sign-in only once the open ticket is closed, and tickets stay', async () => {
  const account = await signIn(server);
  const [{ id }] = await sellAndRecoverTickets(server, account);
  await withToken(server.http.post(`/v1/tickets/${id}/activate`), account.token).send({});
  const app = openApp(server.url, `/ticket/${id}`);
  const { screen, waitFor } = app;
  await waitFor(async () => expect(await ticketsOnPhone()).toHaveLength(1));
  const { useTicketScreenOpenStore } = require('@/storage/ticketScreenOpenStore');
  await waitFor(() => expect(useTicketScreenOpenStore.getState().open).toBe(true));

  await withToken(server.http.post('/v1/sign-out'), account.token);
  returnToApp();
  await waitFor(() => expect(token()).toBeUndefined());
  expect(screen.queryByText('You were signed out')).toBeNull();
  await app.tap(/^(Back|Close)/);
  await screen.findByRole('tab', { name: 'Settings', selected: true });
  await screen.findByText('You were signed out');

  await app.tap(/^Sign in/);
  await app.type('E-mail address', account.email);
  await enterSignInCode(app, server, account.email);
  await screen.findByText('ri•••@example.com');
  expect(screen.queryByText('You were signed out')).toBeNull();
  expect(await ticketsOnPhone()).toHaveLength(1);
});

test('a mistyped long code is told how long it is', async () => {
  const { screen, tap, type } = openApp(server.url, '/sign-in');
  await type('E-mail address', uniqueEmail());
  await tap('I already have a code');
  await type('Sign-in code', '1234 5678 9012 345');
  await tap('Sign in');
  await screen.findByText(/the long code has 16/);
});

test('a rider signs in with a code from before a restart, and leaving the account keeps the tickets', async () => {
  const email = uniqueEmail();
  await server.http.post('/v1/sign-in/code').send({ email });
  const code = await latestCode(server, email);
  const app = openApp(server.url, '/settings');
  const { screen, tap, type, waitFor } = app;
  await tap(/^Sign in/);
  await type('E-mail address', 'not an address');
  await tap('Send code');
  await screen.findByText(/Enter an address such as/);
  await type('E-mail address', ` ${email.toUpperCase()} `);
  await tap('I already have a code');
  await type('Sign-in code', code === '000000' ? '111111' : '000000');
  await tap('Sign in');
  await screen.findByText(/That code is not right/);
  await type('Sign-in code', code);
  await tap('Sign in');
  await screen.findByText('Signed in');
  const first = token();
  await sellAndRecoverTickets(server, { email, token: first });
  returnToApp();
  await waitFor(async () => expect(await ticketsOnPhone()).toHaveLength(1));

  await tap('Sign out');
  await screen.findByText(/Your tickets stay on this phone/);
  await tap('Sign out now');
  await tap(/^Sign in/);
  await waitFor(() => withToken(server.http.get('/v1/tickets'), first).expect(401));
  await type('E-mail address', email);
  await enterSignInCode(app, server, email);
  await tap('Delete account');
  const second = token();
  await tap('Delete for good');
  await screen.findByRole('button', { name: /^Sign in/ });
  await withToken(server.http.get('/v1/tickets'), second).expect(401);
  expect(await ticketsOnPhone()).toHaveLength(1);
});

test('a sign-out with no network ends the session on the server later, and a stranger cannot block the next sign-in', async () => {
  const account = await signIn(server);
  setOnline(false);
  const offline = openApp(server.url, '/settings');
  await offline.tap('Sign out');
  await offline.tap('Sign out now');
  await offline.screen.findByRole('button', { name: /^Sign in/ });
  expect(token()).toBeUndefined();
  await withToken(server.http.get('/v1/tickets'), account.token).expect(200);

  const { screen, tap, type, waitFor } = openApp(server.url, '/settings');
  await tap(/^Sign in/);
  setOnline(true);
  await waitFor(() => expect([...secureStore().entries.values()]).not.toContain(account.token));
  await withToken(server.http.get('/v1/tickets'), account.token).expect(401);

  for (let asked = 0; asked < 5; asked += 1)
    await server.http.post('/v1/sign-in/code').send({ email: account.email });
  await type('E-mail address', account.email);
  await tap('Send code');
  await screen.findByText(/no new one was sent\. Enter the long code/);
  await type('Sign-in code', await latestLongCode(server, account.email));
  await tap('Sign in');
  await screen.findByText('Signed in');
});

test('diagnostics start off, share nothing private, and are erased when turned off', async () => {
  const account = await signIn(server);
  const { receiptNumber } = await sellTickets(server, account.email);
  const { screen, tap, type, waitFor } = openApp(server.url, '/settings');
  await screen.findByText(/It is not made, endorsed or run by (?!the rail operator)/);
  expect(storage().get('diagnostics') ?? '').not.toContain('/v1');
  await tap(/Diagnostics/, 'switch');
  goTo('/recover');
  await type('Receipt number', `Receipt ${receiptNumber} for ${account.email}`);
  await tap('Find tickets');
  await screen.findByText('1 ticket imported');
  await tap('Back');

  const share = jest.spyOn(require('react-native').Share, 'share').mockResolvedValue({});
  await tap('View and share diagnostics');
  await tap('Share');
  await waitFor(() => expect(share).toHaveBeenCalled());
  const [[{ message }]] = share.mock.calls;
  expect(message).toMatch(/POST \/v1\/recoveries 20\d/);
  const [{ barcodePayload, id }] = await ticketsOnPhone();
  for (const secret of [receiptNumber, account.email, account.token, barcodePayload, id])
    expect(message + storage().get('diagnostics')).not.toContain(secret);

  await tap('Back');
  await tap(/Diagnostics/, 'switch');
  await waitFor(() => expect(storage().get('diagnostics')).not.toContain('/v1'));
});

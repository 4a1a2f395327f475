import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { createAccount, sellTickets } from '@rail/stand-in/test/accounts';
import {
  changeAccount,
  goTo,
  serverBackupOf,
  storedOrders,
  submitCheckout,
  ticketsOnPhone,
  withStandIn,
} from '../account/helpers';
import { disk, secureStore, storage } from '../hardware';
import { openApp, setOnline } from '../phone';
import { signIn, subscribe } from '../rider';
import { notifications } from '../trip/deviceState';
import entries from './0.2.0/async-storage.json';
import backup from './0.2.0/backup.json';
import keychain from './0.2.0/keychain.json';
import known from './0.2.0/known.json';
import scheduled from './0.2.0/notifications.json';

const server = withStandIn();

const byId = (tickets) => Object.fromEntries(tickets.map((ticket) => [ticket.id, ticket]));

const realNow = Date.now;
afterEach(() => (Date.now = realNow));

// The phone as release 0.2.0 left it, a moment after it was captured.
beforeEach(() => {
  const shiftMs = Date.parse(known.phoneTime) - realNow();
  Date.now = () => realNow() + shiftMs;
  Object.entries(entries).forEach((entry) => storage().set(...entry));
  secureStore().entries = new Map(Object.entries(keychain));
  disk().files.set('tickets.db', readFileSync(join(__dirname, '0.2.0/tickets.db')));
  notifications().permission = 'granted';
  scheduled.forEach((request) => notifications().pending.set(request.identifier, request));
});

async function openOffline(location) {
  setOnline(false);
  const app = openApp(server.url, location);
  await subscribe();
  return app;
}

test('boards, a train, the timetable, alerts and favorites open offline', async () => {
  const { screen, tap } = await openOffline('/');
  await screen.findByRole('button', { name: `From: ${known.from}` });
  screen.getByRole('button', { name: `To: ${known.to}` });
  await tap(/10:04 to Port Calloway.*Train 1021/);
  await screen.findAllByText(/^Your station/);
  for (const [path, text] of [
    ['/timetable', '13:15'],
    ['/departed', '09:07'],
    ['/alerts', /^Orchard Line: track work/],
  ]) {
    goTo(path);
    await screen.findAllByText(text);
  }
  goTo('/stations');
  for (const name of known.favorites)
    await screen.findAllByRole('button', { name: `Remove ${name} from favorites` });
});

test('the passport, the tracked ride, the reminder, settings and diagnostics open offline', async () => {
  const { screen, tap } = await openOffline('/passport');
  await screen.findByText('Cape Ansel to Larkhaven Union');
  screen.getByText('Larkhaven Union to Port Calloway');
  await screen.findByText(`Riding to ${known.trackedRide.stationName}`);
  await tap('Settings', 'tab');
  await screen.findByText('ma•••@example.com');
  await screen.findByText('Scheduled for 10:07, 5 min before arrival');
  screen.getAllByRole('radio', { name: `${known.reminderLeadMin} min`, checked: true });
  await tap('View and share diagnostics');
  await screen.findByText(/GET \/v1\/alerts 200/);
});

test('every ticket opens offline with its exact barcode, and so does the backup', async () => {
  const { screen } = await openOffline(`/ticket/${known.activeTicketId}`);
  await screen.findByRole('img', { name: /barcode of this ticket/ });
  const onPhone = byId(await ticketsOnPhone());
  expect(onPhone).toMatchObject(byId(known.tickets));
  expect(onPhone[known.walletTicketId].walletAdded).toBe(true);
  const { decryptBackup } = require('@/features/backup/backupFormat');
  const backedUp = await decryptBackup(backup.ciphertext, known.recoveryCode.replace(/\s/g, ''));
  expect(byId(backedUp)).toEqual(byId(known.tickets));
});

test('the code, order and recovery have no owner until the server proves one, and a stranger gets none', async () => {
  // This server is given what the captured one held for the rider.
  const maria = await createAccount(server, known.email);
  const send = async (method, path, body) =>
    (await server.http[method](path).auth(maria.token, { type: 'bearer' }).send(body).expect(200))
      .body.data;
  await send('put', '/v1/backup', { ...backup, version: 0 });
  const checkout = await send('post', '/v1/checkout', storedOrders()[0]);
  await submitCheckout(server, checkout.url, { action: 'pay' });
  const { email } = known.waitingRecovery;
  const { receiptNumber } = await sellTickets(server, email, { confirm: true });
  const { id } = await send('post', '/v1/recoveries', { receiptNumber, email });
  storage().set(
    'recovery-attempt',
    entries['recovery-attempt'].replace(/"id":".*?"/, `"id":"${id}"`),
  );
  const receipt = new RegExp(known.waitingRecovery.receiptNumber);

  await signIn(server, 'mark@example.com');
  let app = openApp(server.url, '/backup');
  await subscribe();
  await app.tap(/Back up my tickets/, 'switch');
  await app.tap('I have saved it');
  await app.screen.findByText('Up to date, with 0 tickets');
  goTo('/buy');
  await app.screen.findByRole('button', { name: 'Open checkout' });
  goTo('/recover');
  expect((await app.screen.findByLabelText('Receipt number')).props.value).toBe('');
  expect(JSON.stringify([...storage()])).not.toMatch(receipt);
  expect(storedOrders()).toHaveLength(1);

  app = openApp(server.url, '/settings');
  await app.screen.findByText('Signed in');
  await changeAccount(app, server, known.email);
  await app.screen.findByText('Paused: no subscription');
  await app.waitFor(() => expect(storedOrders()).toEqual([]));
  expect((await serverBackupOf(server, maria)).ciphertext).toBe(backup.ciphertext);
  await subscribe();
  await app.screen.findByText(`Up to date, with ${known.tickets.length + 1} tickets`);
  await app.tap('Tickets', 'tab');
  await app.screen.findByText(receipt);
});

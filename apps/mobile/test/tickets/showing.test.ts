import { seedTickets } from '@rail/stand-in/test/seed-tickets';

import { disk, display, network, secureStore, storage } from '../hardware';
import { openApp, setOnline } from '../phone';
import { signIn } from '../rider';
import { BARCODE, cardsWithStatus, waitForIdle, withStandIn } from './standIn';

const standIn = withStandIn();

const DAY_MS = 86_400_000;

/** Runs the app once, so that the rider's tickets are on the phone. */
async function storeTickets(order) {
  const tickets = await standIn.riderWith(order);
  const app = openApp(standIn.url, '/tickets');
  await app.screen.findAllByRole('button', cardsWithStatus('Active'));
  return { tickets, ...app };
}

const realNow = Date.now;
const movePhoneClock = (byMs) => (Date.now = () => realNow() + byMs);
afterEach(() => (Date.now = realNow));

test('Acceptance check 8: offline and signed out, the barcode and countdown show, and Activate is disabled', async () => {
  const { tickets } = await storeTickets({ tickets: 3, active: 2 });
  setOnline(false);
  secureStore().entries.delete('session-token');
  const { screen, tap, waitFor } = openApp(standIn.url, '/tickets');
  await screen.findByRole('img', BARCODE);
  screen.getAllByText(/^2:4\d:\d\d$/);
  screen.getByRole('button', { name: 'Activate', disabled: true });
  screen.getByText(/Activating needs a connection/);

  await tap(/^Show 2 active tickets/);
  await screen.findByRole('heading', { name: '1 of 2' });
  await waitFor(() => expect(display()).toMatchObject({ brightness: 1, awake: true }));
  await tap('Next ticket');
  await screen.findByText(new RegExp(tickets[1].operatorTicketId));
  await screen.findByRole('img', BARCODE);
  await tap('Back');
  await waitFor(() => expect(display()).toMatchObject({ brightness: 0.4, awake: false }));

  const stored = [
    ...disk().files.values(),
    ...storage().values(),
    ...secureStore().entries.values(),
  ];
  const everything = Buffer.concat(stored.map((each) => Buffer.from(each)));
  const bytes = Buffer.from(tickets[0].barcodePayload, 'base64');
  expect(everything.includes(tickets[0].operatorTicketId)).toBe(true);
  for (const form of [
    bytes,
    bytes.toString('base64'),
    bytes.toString('hex'),
    bytes.toString('latin1'),
  ])
    expect(everything.includes(form)).toBe(false);
});

test('the drawing that release 0.2.0 stored is deleted', async () => {
  storage().set('barcode-drawing', 'c2VhbGVk');
  const { screen } = await storeTickets({ active: 1 });
  await screen.findByRole('img', BARCODE);
  expect(storage().has('barcode-drawing')).toBe(false);
});

test('a Ready ticket’s barcode is behind a button, and is shown only with a warning', async () => {
  const [ticket] = await standIn.riderWith({});
  const { screen, tap } = openApp(standIn.url, `/ticket/${ticket.id}`);
  await screen.findByText('Not activated');
  expect(screen.queryByRole('img', BARCODE)).toBeNull();
  await tap('Show the barcode anyway');
  await screen.findByRole('img', BARCODE);
  screen.getByText('Not activated. This barcode is not valid for travel.');
});

test('a clock set past a Ready ticket’s expiry does not remove its barcode’s warning', async () => {
  const { tickets } = await storeTickets({ tickets: 2, active: 1 });
  setOnline(false);
  movePhoneClock(40 * DAY_MS);
  const { screen, tap } = openApp(standIn.url, `/ticket/${tickets[1].id}`);
  await screen.findByText('Time unconfirmed');
  await tap('Show the barcode anyway');
  await screen.findByRole('img', BARCODE);
  screen.getByText('Not activated. This barcode is not valid for travel.');
});

test('a refunded ticket opens at once from the bar, and turns Refunded while it is shown', async () => {
  const [{ operatorTicketId }] = await standIn.riderWith({ active: 1 });
  const app = openApp(standIn.url, '/');
  const { screen, tap } = app;
  await screen.findByRole('timer');
  await waitForIdle(app);
  await standIn.control('tickets', { operatorTicketId, event: 'refund' });
  let answer;
  const answered = new Promise((resolve) => (answer = resolve));
  require('@/api/client').httpClient.interceptors.response.use((reply) =>
    answered.then(() => reply),
  );
  await tap(/^Show active ticket/);
  await screen.findByRole('img', BARCODE);
  answer();
  await screen.findByText('The operator has refunded it');
  expect(screen.queryByRole('img', BARCODE)).toBeNull();
  expect(screen.queryByRole('timer')).toBeNull();
});

test('the card that shows a barcode turns Refunded while the rider stays on Tickets', async () => {
  const { tickets, ...app } = await storeTickets({ active: 1 });
  await app.screen.findByRole('img', BARCODE);
  await waitForIdle(app);
  await standIn.control('tickets', {
    operatorTicketId: tickets[0].operatorTicketId,
    event: 'refund',
  });
  await app.screen.findByRole('button', cardsWithStatus('Refunded'));
  expect(app.screen.queryByRole('img', BARCODE)).toBeNull();
});

test('another account’s Active ticket is marked in the bar, and says that it cannot be checked', async () => {
  await storeTickets({ tickets: 1, active: 1 });
  await signIn(standIn);
  const { screen, tap } = openApp(standIn.url, '/');
  await tap(/^Another account’s ticket/);
  await screen.findByRole('img', BARCODE);
  screen.getByText(/^Its status cannot be checked from this account/);
});

test('Field case 25: stored tickets open at once while every ticket call hangs', async () => {
  await storeTickets({ tickets: 2, active: 1 });
  await standIn.control('office', { state: 'hanging' });
  const { screen, tap } = openApp(standIn.url, '/tickets');
  await screen.findByRole('img', BARCODE);
  expect(screen.queryByText('Statuses may be out of date')).toBeNull();

  await standIn.control('office', { state: 'down' });
  await tap('Refresh tickets');
  await screen.findByText(/service.* The tickets on this phone still open\.$/);
});

test('an Active ticket opens when the first screen throws', async () => {
  await storeTickets({ tickets: 1, active: 1 });
  const departures = '@/features/departures/screen/DeparturesScreen';
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.doMock(departures, () => ({ DeparturesScreen: () => JSON.parse('{') }));
  const { screen, tap } = openApp(standIn.url, '/');
  await screen.findByText('This screen could not be shown.');
  await tap(/^Show active ticket/);
  await screen.findByRole('img', BARCODE);
  jest.dontMock(departures);
  consoleError.mockRestore();
});

test('a 401 waits until the open ticket is closed, and leaves the tickets stored', async () => {
  const { tickets } = await storeTickets({ tickets: 1, active: 1 });
  secureStore().entries.set('session-token', 'no-longer-valid');
  const { screen, tap, waitFor } = openApp(standIn.url, `/ticket/${tickets[0].id}`);
  await waitFor(() => expect(secureStore().entries.has('session-token')).toBe(false));
  await screen.findByRole('button', { name: 'Sign in to add to Wallet' });
  screen.getByText('Its status is not checked while you are signed out.');
  await screen.findByRole('img', BARCODE);
  await tap('Back');
  await screen.findByRole('tab', { name: 'Settings', selected: true });
  screen.getByRole('button', { name: /^Show active ticket/ });
});

test('a reply that a cache kept for two minutes revives no ticket', async () => {
  await storeTickets({ activeMinutes: 1, active: 1 });
  const cachedTime = (await standIn.http.get('/v1/stations')).headers['x-server-time'];
  // Signed out, the phone hears only the time, so its record of the ticket still says Active.
  secureStore().entries.delete('session-token');
  await standIn.control('clock', { minutes: 2 });
  const app = openApp(standIn.url, '/tickets');
  await app.screen.findByRole('button', cardsWithStatus('Expired'));
  await waitForIdle(app);

  const { httpClient, sendRequest } = require('@/api/client');
  httpClient.interceptors.response.use((reply) => {
    reply.headers['x-server-time'] = cachedTime;
    setOnline(false);
    return reply;
  });
  await sendRequest({ url: '/v1/stations' });
  await app.waitFor(() => expect(network().requests.at(-1).url).toBe('/health'));
  await openApp(standIn.url, '/tickets').screen.findByRole('button', cardsWithStatus('Expired'));
});

test('Field case 28: a day either way on the phone’s clock loses no ticket and revives none', async () => {
  const account = await signIn(standIn);
  for (const activeMinutes of [1, 165])
    await seedTickets(standIn, account, { activeMinutes, active: 1 });
  const first = openApp(standIn.url, '/tickets');
  await first.waitFor(() =>
    expect(first.screen.getAllByRole('button', cardsWithStatus('Active'))).toHaveLength(2),
  );
  // Signed out, the phone hears only the time, so its record of the short ticket still says Active.
  secureStore().entries.delete('session-token');
  await standIn.control('clock', { minutes: 2 });
  await openApp(standIn.url, '/tickets').screen.findByRole('button', cardsWithStatus('Expired'));

  setOnline(false);
  movePhoneClock(-DAY_MS);
  const behind = openApp(standIn.url, '/tickets').screen;
  await behind.findByText(/less time may be left than shown/);
  behind.getByRole('button', cardsWithStatus('Active'));
  behind.getByRole('button', cardsWithStatus('Expired'));
  await behind.findByRole('img', BARCODE);

  // Offline, this looks just like a ticket that ended while the app was closed.
  movePhoneClock(DAY_MS);
  const { screen, tap } = openApp(standIn.url, '/tickets?show=Expired');
  await screen.findByText(/cannot be confirmed without a connection/);
  expect(screen.queryByRole('button', { name: /^Show active ticket/ })).toBeNull();
  await tap(/^Expired, time unconfirmed:/);
  await tap('Show the barcode anyway');
  await screen.findByRole('img', BARCODE);
  screen.getByText('Ended by this phone’s clock.');
  setOnline(true);
  await screen.findByRole('timer');
});

import { seedTickets } from '@rail/stand-in/test/seed-tickets';
import { Platform } from 'react-native';
import { cacheFiles, disk, display, secureStore, shareSheet, storage } from '../hardware';
import { openApp, setOnline } from '../phone';
import { signIn } from '../rider';
import { cardsWithStatus, withStandIn } from './standIn';

const standIn = withStandIn();
const BARCODE = { name: /barcode of this ticket/ };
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

test('the next launch shows the first barcode without the encoder, and never for another ticket', async () => {
  const ENCODER = '@/features/tickets/barcode/drawBarcode';
  const { tickets, waitFor } = await storeTickets({ tickets: 2, active: 1 });
  await waitFor(() => expect(storage().has('barcode-drawing')).toBe(true));
  const pathOf = async ({ id }) => {
    const { screen } = openApp(standIn.url, `/ticket/${id}`);
    const barcode = await screen.findByRole('img', BARCODE);
    return barcode.find(({ props }) => props.d).props.d;
  };
  const { drawBarcode } = require(ENCODER);
  const [active, ready] = tickets.map((one) => drawBarcode(one.barcodeFormat, one.barcodePayload));
  expect(await pathOf(tickets[1])).toBe(ready.path);
  expect(atob(storage().get('barcode-drawing'))).not.toContain(active.path.slice(0, 12));

  jest.doMock(ENCODER, () => ({}));
  expect(await pathOf(tickets[0]).finally(() => jest.dontMock(ENCODER))).toBe(active.path);
  storage().set('barcode-drawing', 'damaged');
  expect(await pathOf(tickets[0])).toBe(active.path);

  await waitFor(() => expect(storage().get('barcode-drawing')).not.toBe('damaged'));
  const { keptDrawing } = require('@/features/tickets/barcode/keptDrawing');
  const kept = await Promise.all(
    tickets.map((one) => keptDrawing(one.barcodeFormat, one.barcodePayload)),
  );
  expect(kept).toEqual([active, undefined]);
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
  await screen.findByRole('img', BARCODE);
  await tap('Back');
  await screen.findByRole('tab', { name: 'Settings', selected: true });
  screen.getByRole('button', { name: /^Show active ticket/ });
});

test('a pass goes to the share sheet, its file is deleted, and the button stays', async () => {
  const { screen, tap, waitFor } = await storeTickets({ tickets: 1, active: 1 });
  await tap(/^Show active ticket/);
  await screen.findByRole('heading', { name: 'Ticket' });
  await tap('Add to Wallet');
  await screen.findByText('Sent to Wallet');
  const [{ bytes, mimeType }] = shareSheet();
  expect(mimeType).toBe('application/vnd.apple.pkpass');
  expect(Buffer.from(bytes).toString('latin1')).toMatch(/^PK.*pass\.json/s);
  await screen.findByRole('button', { name: 'Add to Wallet', disabled: false });

  if (Platform.OS === 'ios') {
    expect(cacheFiles().size).toBe(0);
    const { openURL } = require('react-native').Linking;
    await tap('Open in Safari');
    await waitFor(() => expect(openURL).toHaveBeenCalled());
    const path = openURL.mock.calls[0][0].slice(standIn.url.length);
    await standIn.http
      .get(path)
      .expect(200)
      .expect('content-type', /pkpass/);
  } else {
    expect(screen.queryByText('Open in Safari')).toBeNull();
    await openApp(standIn.url, '/tickets').waitFor(() => expect(cacheFiles().size).toBe(0));
  }
});

test('Field case 28: a day either way on the phone’s clock ends no ticket and revives none', async () => {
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
  for (const [byMs, words, status] of [
    [DAY_MS, /cannot be confirmed without a connection/, 'Active, time unconfirmed'],
    [-DAY_MS, /less time may be left than shown/, 'Active'],
  ]) {
    movePhoneClock(byMs);
    const { screen } = openApp(standIn.url, '/tickets');
    await screen.findByText(words);
    screen.getByRole('button', cardsWithStatus(status));
    screen.getByRole('button', cardsWithStatus('Expired'));
    await screen.findByRole('img', BARCODE);
  }
});

import { seedTickets } from '@rail/stand-in/test/seed-tickets';
import { storeFromTo } from '../departures/standIn';
import { network } from '../hardware';
import { openApp } from '../phone';
import { signIn, subscribe } from '../rider';
import { notifications } from '../trip/deviceState';
import { BARCODE, cardsWithStatus, tapWhenEnabled, waitForIdle, withStandIn } from './standIn';

const standIn = withStandIn({ CLOCK_START: '2027-01-06T13:00:00Z' });
const getData = async (path) => (await standIn.http.get(path)).body.data;

/** Sets From and To to the ends of a train that leaves soon, and gives their names. */
async function chooseTrip() {
  const { stations } = await getData('/v1/stations');
  const { departures } = await getData('/v1/stations/larkhaven-union/departures');
  const from = stations.find(({ id }) => id === 'larkhaven-union');
  const to = stations.find(({ name }) => name === departures[0].destination);
  storeFromTo(from.id, to.id);
  return { origin: from.name, destination: to.name };
}

function changeReplies(change) {
  require('@/api/client').httpClient.interceptors.response.use(
    (reply) => (change(reply.data.data ?? {}), reply),
  );
}

test('a ten-trip is one card, and Activate asks how many riders', async () => {
  const rides = await standIn.riderWith({ product: 'ten-trip' });
  const app = openApp(standIn.url, '/tickets');
  const { screen, tap } = app;
  await screen.findByText('10 of 10 left');
  await tap('Activate');
  await tap('More riders');
  await tap('More riders');
  await screen.findByText('3 tickets for 3 riders');
  await tapWhenEnabled(app, 'Confirm 3 activations');
  await screen.findByText('3 tickets are active');
  await tap('Done');
  await screen.findByRole('button', { name: /^Ready: 7 of 10 left/ });
  expect((await standIn.activations(rides)).filter(Boolean)).toEqual([1, 1, 1]);
});

test('next month’s pass says when it can be used, and cannot be activated', async () => {
  const [pass] = await standIn.riderWith({ product: 'monthly', month: 'next' });
  const { screen } = openApp(standIn.url, '/tickets');
  await screen.findByRole('button', { name: /^Not valid yet:.*Can be used from Mon 1 Feb/ });
  expect(screen.queryByRole('button', { name: 'Activate' })).toBeNull();
  await openApp(standIn.url, `/activate?ids=${pass.id}`).screen.findByText('Nothing to activate');
});

test('Departures offers the ticket for the trip until a pass covers it, and Confirm warns of a peak train', async () => {
  const [route, account] = [await chooseTrip(), await signIn(standIn)];
  await seedTickets(standIn, account, { ...route, farePeriod: 'OffPeak' });
  const { screen, tap } = openApp(standIn.url, '/');
  changeReplies(({ departures = [], connections = [] }) => {
    const legs = connections.flatMap((connection) => connection.legs.map((leg) => leg.departure));
    for (const departure of [...departures, ...legs]) departure.peak = true;
  });
  const warning = new RegExp(`^The \\d\\d:\\d\\d from ${route.origin} is a peak train$`);
  await tap('Activate ticket: One-way · Off-peak');
  await screen.findByText(warning);
  await tap('Back');
  await tap('Tickets', 'tab');
  await tap('Activate');
  await screen.findByText(warning);
  await tap('Back');

  await seedTickets(standIn, account, { ...route, product: 'monthly', active: 1 });
  await tap('Refresh tickets');
  await screen.findByRole('button', cardsWithStatus('Active'));
  await tap('Departures', 'tab');
  await screen.findAllByRole('button', { name: /, Train / });
  expect(screen.queryByText(/^Activate ticket/)).toBeNull();
});

test('a pass to the end of the line covers a shorter trip, and Confirm warns for a pinned peak train', async () => {
  const { stations } = await getData('/v1/stations');
  const { tripId } = (await getData('/v1/stations/larkhaven-union/departures')).departures.at(-1);
  const { stops } = await getData(`/v1/trips/${tripId}`);
  const [from, to, last] = [0, -2, -1].map((index) =>
    stations.find(({ id }) => id === stops.at(index).stationId),
  );
  storeFromTo(from.id, to.id);
  const account = await signIn(standIn);
  const [ride] = await seedTickets(standIn, account, {
    origin: from.name,
    destination: to.name,
    farePeriod: 'OffPeak',
  });
  const app = openApp(standIn.url, '/');
  const { screen } = app;
  await screen.findByText(/^Activate ticket/);
  await seedTickets(standIn, account, {
    origin: last.name,
    destination: from.name,
    product: 'monthly',
    active: 1,
  });
  await require('@/features/tickets').syncTickets();
  await screen.findByRole('button', { name: /^Show active ticket/ });
  await waitForIdle(app);
  expect(screen.queryByText(/^Activate ticket/)).toBeNull();

  changeReplies((reply) => reply.stops && (reply.peak = true));
  require('@/lib/navigation').openTrip({ tripId, stationId: from.id }, to.id);
  await app.tap('Pin');
  await screen.findByRole('button', { name: /^Unpin/ });
  require('@/lib/navigation').openActivation([ride.id]);
  await screen.findByText(
    `The ${stops[0].scheduledAt.slice(11, 16)} from ${from.name} is a peak train`,
  );
});

test('on a trip with a change, a peak second train is warned of, and a longer pass ends the offer', async () => {
  storeFromTo('foundry-junction', 'vesper-lake');
  const account = await signIn(standIn);
  const destination = 'Vesper Lake';
  await seedTickets(standIn, account, {
    origin: 'Foundry Junction',
    destination,
    farePeriod: 'OffPeak',
  });
  const app = openApp(standIn.url, '/');
  const { screen, tap } = app;
  changeReplies(({ connections = [] }) => {
    for (const { legs } of connections) legs.forEach((leg, index) => (leg.peak = index > 0));
  });
  await tap(/^Activate ticket/);
  await screen.findByText(/^The \d\d:\d\d from Wrenfield is a peak train$/);
  await tap('Back');

  await seedTickets(standIn, account, {
    origin: 'Larkhaven Union',
    destination,
    product: 'monthly',
    active: 1,
  });
  await require('@/features/tickets').syncTickets();
  await screen.findByRole('button', { name: /^Show active ticket/ });
  await waitForIdle(app);
  expect(screen.queryByText(/^Activate ticket/)).toBeNull();
});

test.each(['Buy', 'Buy again'])('%s carries the stations into the checkout', async (button) => {
  const route = await chooseTrip();
  const homeward = { origin: route.destination, destination: route.origin };
  const [{ operatorTicketId }] = await standIn.riderWith(homeward);
  await standIn.control('tickets', { operatorTicketId, event: 'use' });
  const { tap, waitFor } = openApp(standIn.url, '/tickets');
  await subscribe();
  await tap('Expired', 'radio');
  await tap(button);
  await tap('Open checkout');
  const opened = () => network().requests.find(({ url }) => url === '/v1/checkout');
  await waitFor(() =>
    expect(JSON.parse(opened().data)).toMatchObject(button === 'Buy' ? route : homeward),
  );
});

test('expiry notices need permission, follow the tickets, and open the one that is tapped', async () => {
  const rides = await standIn.riderWith({ product: 'round-trip' });
  const titles = () => Array.from(notifications().pending.values(), ({ content }) => content.title);
  notifications().answer = 'denied';
  const first = openApp(standIn.url, '/tickets');
  await first.tap(/^Expiry notices/, 'switch');
  await first.screen.findByText('Expiry notices cannot reach you');
  expect(titles()).toEqual([]);

  notifications().permission = 'granted';
  await first.tap(/^Expiry notices/, 'switch');
  await first.waitFor(() =>
    expect(titles()).toEqual(Array(2).fill('2 unused tickets expire soon')),
  );

  await standIn.control('tickets', { operatorTicketId: rides[1].operatorTicketId, event: 'use' });
  const [request] = notifications().pending.values();
  notifications().lastTap = { notification: { request } };
  const { screen, tap, waitFor } = openApp(standIn.url, '/tickets');
  await screen.findByRole('heading', { name: 'Ticket' });
  await waitFor(() => expect(titles()).toEqual(Array(2).fill('An unused ticket expires soon')));
  await tap('Back');
  await tap(/^Expiry notices/, 'switch');
  await waitFor(() => expect(titles()).toEqual([]));
});

test('a ticket whose barcode the office could not send says so, and shows no older one', async () => {
  await standIn.riderWith({ active: 1 });
  const { screen, tap } = openApp(standIn.url, '/tickets');
  await screen.findByRole('img', BARCODE);
  changeReplies(
    ({ tickets }) =>
      tickets && Object.assign(tickets[0], { barcodePayload: '', barcodeUnavailable: true }),
  );
  await tap('Refresh tickets');
  await screen.findByText(/^The operator sent no barcode/);
  screen.getByRole('button', cardsWithStatus('Active'));
  expect(screen.queryByRole('img', BARCODE)).toBeNull();
});

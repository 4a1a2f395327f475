import { network, storage } from '../hardware';
import { openApp, setOnline } from '../phone';
import { storeFromTo, rowNameOf, withStandIn } from './standIn';

const standIn = withStandIn();
const STATION = 'larkhaven-union';
const boardRequestCount = () =>
  network().requests.filter(({ url }) => url.endsWith('/departures')).length;
afterEach(() => jest.restoreAllMocks());

/** Gives a function that fires the timers of one period, since fake time would stall real sockets. */
function watchTimers() {
  const [set, cleared] = ['setInterval', 'clearInterval'].map((name) =>
    jest.spyOn(globalThis, name),
  );
  return (periodMs) =>
    set.mock.calls
      .filter(
        ([, ms], at) =>
          ms === periodMs && !cleared.mock.calls.flat().includes(set.mock.results[at].value),
      )
      .forEach(([fire]) => fire());
}

test('the countdown ticks with no row redrawn', async () => {
  const fireTimers = watchTimers();
  const { departures } = await standIn.read(`/v1/stations/${STATION}/departures`);
  const last = departures.findLast(({ status }) => status !== 'Cancelled');
  storeFromTo(STATION);
  const { screen, waitFor } = openApp(standIn.url);
  await screen.findByRole('button', { name: rowNameOf(last) });
  const countdown = () => screen.getByLabelText(/^Next train, (in|due)/).props.accessibilityLabel;
  // A row that is drawn again gets new props, even when they are equal.
  const rows = () =>
    screen.getAllByRole('button', { name: /^\d\d:\d\d to / }).map(({ props }) => props);
  const drawn = rows();
  expect(drawn.length).toBeGreaterThan(5);

  // Backwards, since a countdown that is already at Now cannot fall.
  const before = countdown();
  const { recordServerTime, serverNow } = require('@/storage/serverClock');
  recordServerTime(serverNow() - 600_000, { current: true });
  fireTimers(5000);
  await waitFor(() => expect(countdown()).not.toBe(before));
  expect(rows().filter((props) => !drawn.includes(props))).toHaveLength(0);
});

test('a refresh redraws only the rows that changed, and polling stops in the background', async () => {
  const fireTimers = watchTimers();
  const { departures } = await standIn.read(`/v1/stations/${STATION}/departures`);
  const running = departures.filter(({ status }) => status !== 'Cancelled');
  const [delayed, ...untouched] = running.slice(-4);
  storeFromTo(STATION);
  const { screen, within, waitFor } = openApp(standIn.url);
  const row = (train) => screen.getByRole('button', { name: rowNameOf(train) });
  await waitFor(() => row(running.at(-1)));
  const drawn = [delayed, ...untouched].map((train) => row(train).props);

  // Five minutes on, earlier trains have left and every row has moved up the list.
  await standIn.control('clock', { minutes: 5 });
  await standIn.control('delays', { tripId: delayed.tripId, minutes: 25 });
  fireTimers(30_000);
  await within(row(delayed)).findByText(/^Late 2\d min/);
  expect(row(delayed).props).not.toBe(drawn[0]);
  expect(untouched.filter((train) => !drawn.includes(row(train).props))).toEqual([]);

  const setAppState = (state) =>
    require('react-native')
      .AppState.addEventListener.mock.calls.filter(([event]) => event === 'change')
      .forEach(([, hear]) => hear(state));
  const before = boardRequestCount();
  setAppState('background');
  fireTimers(30_000);
  await standIn.read('/v1/alerts');
  expect(boardRequestCount()).toBe(before);
  setAppState('active');
  await waitFor(() => expect(boardRequestCount()).toBe(before + 1));
});

test('the last board and trip open offline after a restart, stamped, with no countdown', async () => {
  const example = standIn.examples.predictedTrack;
  storeFromTo(example.stationId);
  const first = openApp(standIn.url);
  await first.screen.findByRole('button', { name: /^Next train, (in|due)/ });
  await first.tap(rowNameOf(example));
  await first.screen.findByLabelText('Stops');
  const cachedKinds = () => [...storage().keys()].filter((key) => key.startsWith('kept.')).sort();
  await first.waitFor(() =>
    expect(cachedKinds()).toEqual(['kept.board', 'kept.stations', 'kept.trip']),
  );

  setOnline(false);
  const { screen, tap } = openApp(standIn.url);
  await screen.findByText('You are offline');
  expect(screen.getByText(/^Updated .*08:\d\d$/)).toBeTruthy();
  expect(screen.queryByText(/^(Boarding|All aboard|Live|Now|\d+ min)$/)).toBeNull();
  await tap(rowNameOf(example));
  await screen.findByLabelText('Stops');

  setOnline(true);
  await screen.findByText('Live');
  expect(screen.queryByText('You are offline')).toBeNull();
});

test('with nothing stored and no network, the board says why and recovers when the network is back', async () => {
  storeFromTo(STATION);
  setOnline(false);
  const { screen } = openApp(standIn.url);
  await screen.findByText(/The server could not be reached/);
  setOnline(true);
  await screen.findByRole('button', { name: /^Next train, / });
});

test('a silent feed is first said to be delayed, and then to be unavailable', async () => {
  storeFromTo(STATION);
  const { screen, tap } = openApp(standIn.url);
  await screen.findByText('Live');
  await standIn.control('feed', { up: false });
  await standIn.control('clock', { minutes: 2 });
  await tap('Refresh');
  await screen.findByText(/^Live data is delayed/);
  expect(screen.queryByText(/^(Boarding|All aboard|Live)$/)).toBeNull();

  await standIn.control('clock', { minutes: 10 });
  await tap('Refresh');
  await screen.findByText('Live data is unavailable');
  expect(screen.queryByText('On time')).toBeNull();
});

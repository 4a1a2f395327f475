import { network, storage } from '../hardware';
import { openApp, setOnline } from '../phone';
import { remember, rowOf, withStandIn } from './commuter';

const railway = withStandIn();
const STATION = 'larkhaven-union';
const boardCalls = () => network().requests.filter(({ url }) => url.endsWith('/departures')).length;
afterEach(() => jest.restoreAllMocks());

/** Gives a function that fires the 30 s timers now set, since fake time would stall real sockets. */
function watchHalfMinutes() {
  const [set, cleared] = ['setInterval', 'clearInterval'].map((name) =>
    jest.spyOn(globalThis, name),
  );
  return () =>
    set.mock.calls
      .filter(
        ([, ms], at) =>
          ms === 30_000 && !cleared.mock.calls.flat().includes(set.mock.results[at].value),
      )
      .forEach(([fire]) => fire());
}

test('a refresh redraws only the rows that changed, and polling stops in the background', async () => {
  const passHalfMinute = watchHalfMinutes();
  const { departures } = await railway.read(`/v1/stations/${STATION}/departures`);
  const [delayed, untouched] = departures.filter(({ status }) => status !== 'Cancelled').slice(-4);
  remember(STATION);
  const { screen, within, waitFor } = openApp(railway.url);
  const row = (train) => screen.getByRole('button', { name: rowOf(train) });
  await waitFor(() => row(untouched));
  const drawn = [delayed, untouched].map((train) => row(train).props);

  // Five minutes on, earlier trains have left and every row has moved up the list.
  await railway.control('clock', { minutes: 5 });
  await railway.control('delays', { tripId: delayed.tripId, minutes: 25 });
  passHalfMinute();
  await within(row(delayed)).findByText(/^Late 2\d min/);
  expect(row(delayed).props).not.toBe(drawn[0]);
  expect(row(untouched).props).toBe(drawn[1]);

  const turn = (state) =>
    require('react-native')
      .AppState.addEventListener.mock.calls.filter(([event]) => event === 'change')
      .forEach(([, hear]) => hear(state));
  const before = boardCalls();
  turn('background');
  passHalfMinute();
  await railway.read('/v1/alerts');
  expect(boardCalls()).toBe(before);
  turn('active');
  await waitFor(() => expect(boardCalls()).toBe(before + 1));
});

test('the last board and trip open offline after a restart, stamped, with no countdown', async () => {
  const example = railway.examples.predictedTrack;
  remember(example.stationId);
  const first = openApp(railway.url);
  await first.screen.findByRole('button', { name: /^Next train, (in|due)/ });
  await first.tap(rowOf(example));
  await first.screen.findByLabelText('Stops');
  const kept = () => [...storage().keys()].filter((key) => key.startsWith('kept.')).sort();
  await first.waitFor(() => expect(kept()).toEqual(['kept.board', 'kept.stations', 'kept.trip']));

  setOnline(false);
  const { screen, tap } = openApp(railway.url);
  await screen.findByText('You are offline');
  expect(screen.getByText(/^Updated .*08:\d\d$/)).toBeTruthy();
  expect(screen.queryByText(/^(Boarding|All aboard|Live|Now|\d+ min)$/)).toBeNull();
  await tap(rowOf(example));
  await screen.findByLabelText('Stops');

  setOnline(true);
  await screen.findByText('Live');
  expect(screen.queryByText('You are offline')).toBeNull();
});

test('with nothing kept and no network, the board says why and recovers when the network is back', async () => {
  remember(STATION);
  setOnline(false);
  const { screen } = openApp(railway.url);
  await screen.findByText(/The server could not be reached/);
  setOnline(true);
  await screen.findByRole('button', { name: /^Next train, / });
});

test('a silent feed is first said to be delayed, and then the board is the timetable alone', async () => {
  remember(STATION);
  const { screen, tap } = openApp(railway.url);
  await screen.findByText('Live');
  await railway.control('feed', { up: false });
  await railway.control('clock', { minutes: 2 });
  await tap('Refresh');
  await screen.findByText(/^Live data is delayed/);
  expect(screen.queryByText(/^(Boarding|All aboard|Live)$/)).toBeNull();

  await railway.control('clock', { minutes: 10 });
  await tap('Refresh');
  await screen.findByText(/^Timetable only/);
  expect(screen.queryByText('On time')).toBeNull();
});

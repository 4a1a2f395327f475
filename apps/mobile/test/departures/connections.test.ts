import { network, storage } from '../hardware';
import { openApp, setOnline } from '../phone';
import { storeFromTo, withStandIn } from './standIn';

const standIn = withStandIn();
const [CITY, BRANCH] = ['larkhaven-union', 'vesper-lake'];
const WITH_CHANGE = /Change at Wrenfield, arrives at Vesper Lake/;
const { Platform } = require('react-native');

function openBranchBoard(location) {
  storeFromTo(CITY, BRANCH);
  return openApp(standIn.url, location);
}

test('the Timetable has connections, and Arrive by puts the last one in time first, until it is cancelled', async () => {
  const { connections } = await standIn.read(`/v1/connections/day?from=${CITY}&to=${BRANCH}`);
  const last = connections.findLast(({ arrivesAt }) => arrivesAt < '2027-01-06T14:01');
  const { screen, tap, waitFor, act } = openBranchBoard('/timetable');
  await tap('Arrive by', 'radio');
  if (Platform.OS === 'android') await tap(/^Time of day/);
  const picker =
    Platform.OS === 'ios'
      ? screen.getByLabelText('Time of day').props
      : require('@react-native-community/datetimepicker').DateTimePickerAndroid.open.mock
          .lastCall[0];
  picker.onValueChange({}, new Date(2001, 0, 10, 14, 0));
  await screen.findByText('Arriving by 14:00 on Wed 6 Jan, latest first');
  await waitFor(() =>
    expect(
      screen.getAllByRole('button', { name: WITH_CHANGE })[0].props.accessibilityLabel,
    ).toContain(`Vesper Lake at ${last.arrivesAt.slice(11, 16)}`),
  );

  const { tripId } = last.legs.at(-1);
  const name = new RegExp(`Vesper Lake at ${last.arrivesAt.slice(11, 16)}`);
  await standIn.control('cancellations', { tripId });
  await act(() => require('@/api/resource').refetchActiveResources());
  await waitFor(() => expect(screen.queryAllByRole('button', { name })).toHaveLength(0));
  expect(screen.getAllByRole('button', { name: WITH_CHANGE })).not.toHaveLength(0);
  await standIn.control('cancellations', { tripId, cancelled: false });
});

test('a saved trip opens offline the other way, today and tomorrow, though it was never looked at', async () => {
  const online = openBranchBoard();
  await online.tap('Save this trip');
  await online.waitFor(() => expect(JSON.parse(storage().get('kept.plans'))).toHaveLength(2));

  setOnline(false);
  const { screen, tap, fireEvent } = openApp(standIn.url);
  await tap('Swap From and To');
  await tap(
    /^Next train, as last known, .*Scheduled, Change at Wrenfield, arrives at Larkhaven Union/,
  );
  await screen.findByRole('button', { name: /^From Wrenfield, / });
  await tap('Back');
  await tap('Timetable');
  await screen.findByText(/^Show \d+ earlier/);
  await tap('Tomorrow', 'radio');
  await screen.findByRole('radio', { name: 'Tomorrow', checked: true });
  fireEvent.press((await screen.findAllByRole('button', { name: /Change at Wrenfield/ }))[0]);
  await screen.findByText(/^Tomorrow · .* · 1 change$/);
});

test('saved and recent trips are one tap away, and a trip that cannot be saved says why', async () => {
  const { stations } = await standIn.read('/v1/stations');
  const others = stations.filter(({ id }) => ![CITY, BRANCH].includes(id)).slice(0, 6);
  storage().set(
    'saved-trips',
    JSON.stringify(others.map(({ id }) => ({ fromId: CITY, toId: id }))),
  );
  const { screen, tap } = openBranchBoard();
  await tap('Save this trip');
  await screen.findByText(/^You can save 6 trips/);
  await tap(`Saved trip: Larkhaven Union to ${others[0].name}`);
  await tap('Remove this saved trip');
  await screen.findByRole('button', { name: 'Save this trip' });
  await tap('Recent trip: Larkhaven Union to Vesper Lake');
  await screen.findByRole('button', { name: 'To: Vesper Lake' });
  expect(JSON.parse(storage().get('saved-trips'))).toHaveLength(5);
});

test('the app opens on the usual direction for the hour, and keeps a swap through a restart', async () => {
  const nowMs = Date.parse('2027-01-06T13:00:00Z');
  const views = [
    { fromId: CITY, toId: BRANCH, atMs: nowMs - 15 * 3_600_000 },
    { fromId: BRANCH, toId: CITY, atMs: nowMs - 24 * 3_600_000 },
  ];
  storage().set('server-clock', JSON.stringify({ offsetMs: nowMs - Date.now(), atLeast: nowMs }));
  storage().set('trip-views', JSON.stringify({ state: { views }, version: 1 }));
  const { screen, tap, waitFor } = openBranchBoard();
  await screen.findByRole('button', { name: 'From: Vesper Lake' });
  await tap('Swap From and To');
  await waitFor(() =>
    expect(JSON.parse(storage().get('trip-views')).state.views[0].fromId).toBe(CITY),
  );
  await openApp(standIn.url).screen.findAllByRole('button', { name: WITH_CHANGE });
  expect(network().requests.filter(({ method }) => method !== 'get')).toEqual([]);
});

test('a connection opens its legs and a leg its train, and a delay that breaks it gives an alternative', async () => {
  const { tripId, tripNumber, onwardTripNumber } = standIn.examples.connection;
  const { screen, tap } = openBranchBoard();
  await tap(new RegExp(`${WITH_CHANGE.source}.*, Train ${tripNumber}\\b`));
  await screen.findByText(/ to spare$/);
  await screen.findByText(/^Timed transfer/);
  await screen.findByRole('button', { name: 'Pin as My train' });
  await tap(new RegExp(`^From Wrenfield, .*Train ${onwardTripNumber}`));
  await screen.findByLabelText('Stops');
  await tap('Back');

  await standIn.control('delays', { tripId, minutes: 30 });
  await tap('Refresh');
  await screen.findByText(/^With the delay, you would reach Wrenfield after/);
  expect(screen.getByText('Expected to be missed')).toBeTruthy();
  await tap(WITH_CHANGE);
  await screen.findByText(/ to spare$/);
});

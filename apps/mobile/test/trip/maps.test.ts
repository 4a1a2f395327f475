import { withStandIn } from '../departures/standIn';
import { cacheFiles, disk, network, secureStore, storage } from '../hardware';
import { openApp, setOnline } from '../phone';
import { signIn, subscribe } from '../rider';
import { googleMap, gps } from './deviceState';
import { INCLUDE_HIDDEN, openTripDetail } from './helpers';

const standIn = withStandIn();

async function openRadar({ withKey = false } = {}) {
  const app = openApp(standIn.url, '/radar');
  const { OS } = require('react-native').Platform;
  require('expo-constants').default.expoConfig.extra = { googleMaps: { [OS]: withKey } };
  await subscribe();
  const mark = await app.screen.findByTestId(
    `train-${standIn.examples.enRoute.tripId}`,
    INCLUDE_HIDDEN,
  );
  return { ...app, mark };
}

test('Acceptance check 10: with location denied the map has no dot, and the question is not repeated', async () => {
  gps().willGrant = false;
  const { enRoute } = standIn.examples;
  const first = await openTripDetail(standIn, enRoute);
  await first.screen.findByTestId(`train-${enRoute.tripId}`, INCLUDE_HIDDEN);
  await first.waitFor(() => expect(gps().questions).toBe(1));
  expect(first.screen.queryByLabelText(/^You are/, INCLUDE_HIDDEN)).toBeNull();

  const { screen, tap } = await openRadar();
  expect(screen.queryByLabelText(/^You are/, INCLUDE_HIDDEN)).toBeNull();
  await tap('Settings', 'tab');
  await tap(/^Not allowed/);
  expect(require('react-native').Linking.openSettings).toHaveBeenCalled();
  expect(gps().questions).toBe(1);
});

test('the rider’s position is watched only while a map is open, and is in no request or stored byte', async () => {
  const { stations } = await standIn.read('/v1/stations');
  const near = { latitude: stations[0].lat + 0.00371234, longitude: stations[0].lon + 0.00374321 };
  const fixes = [gps().coords, near];
  await signIn(standIn.server);
  const written = [];
  for (const store of [storage(), secureStore().entries]) {
    store.set = (...entry) => (written.push(entry), Map.prototype.set.apply(store, entry));
  }

  const { screen, tap, waitFor } = await openRadar();
  await screen.findByLabelText('You are off the map, this way');
  gps().watchers.forEach((onFix) => onFix({ coords: near }));
  await screen.findByLabelText('You are here');
  await tap('List', 'radio');
  await tap(new RegExp(`^Train ${standIn.examples.enRoute.tripNumber},`));
  await screen.findByLabelText(/^Map of the route/);
  await tap('Explain');
  await screen.findByText('Cloud');
  await tap('Close');
  await tap('Back');
  await tap('Settings', 'tab');
  await screen.findByText(/^Allowed while a map is open/);
  await waitFor(() => expect(gps().watchers.size).toBe(0));

  const requests = network().requests.map(({ url, params, data, headers }) => [
    url,
    params,
    data,
    headers,
  ]);
  const files = [...cacheFiles().values(), ...disk().files.values()].map((bytes) =>
    Buffer.from(bytes).toString('latin1'),
  );
  const trace = JSON.stringify([requests, written, files, standIn.server.logLines]);
  expect(trace).toContain('/v1/trains');
  expect(trace).toContain('kept.trip');
  for (const degrees of fixes.flatMap(Object.values)) {
    expect(trace).not.toContain(Math.abs(degrees).toFixed(8).slice(0, -3));
  }
  expect(JSON.stringify(requests)).not.toMatch(/\b(lat|lon|latitude|longitude)\b/);
});

test('the radar lists its trains in words, and drops them once their positions are too old', async () => {
  const { screen, tap } = await openRadar();
  const drawn = screen.getAllByTestId(/^train-/, INCLUDE_HIDDEN).length;
  await tap('List', 'radio');
  expect(
    await screen.findAllByRole('button', { name: /(Reported|Estimated) position$/ }),
  ).toHaveLength(drawn);

  setOnline(false);
  const now = Date.now.bind(Date);
  const clock = jest.spyOn(Date, 'now').mockImplementation(() => now() + 180_000);
  await screen.findByText(/^The last positions are too old/).finally(() => clock.mockRestore());
});

test('Field case 32: Google’s markers stop tracking, and only a new delay redraws one', async () => {
  const { tripId } = standIn.examples.enRoute;
  const { screen, tap, waitFor, within, mark } = await openRadar({ withKey: true });
  const markers = () => screen.UNSAFE_getAllByType('GoogleMarker');
  const settled = () =>
    waitFor(() => expect(markers().some(({ props }) => props.tracksViewChanges)).toBe(false));
  expect(screen.UNSAFE_getByType('GoogleMapView').props).toMatchObject({ provider: 'google' });
  await settled();

  googleMap().drawings.length = 0;
  await tap('Map', 'radio');
  expect(googleMap().drawings.filter(({ testID }) => testID)).toEqual([]);

  await standIn.control('delays', { tripId, minutes: 17 });
  await tap('Refresh');
  await within(mark).findByText(/^\+1[67] min$/, INCLUDE_HIDDEN);
  expect(googleMap().drawings).toContainEqual(
    expect.objectContaining({ testID: `train-${tripId}`, tracksViewChanges: true }),
  );
  await settled();
  expect(screen.getByTestId(`train-${tripId}`, INCLUDE_HIDDEN)).toBe(mark);
});

test('with a screen reader the radar starts as a list, and a trip is one page', async () => {
  const { screen, tap } = openApp(standIn.url, '/radar');
  require('react-native').AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(true);
  await subscribe();
  await tap(new RegExp(`^Train ${standIn.examples.enRoute.tripNumber},`));
  await screen.findByLabelText(/^Map of the route/);
  await screen.findByLabelText('Stops');
  expect(screen.UNSAFE_queryByType(require('@gorhom/bottom-sheet').default)).toBeNull();
});

test('after a permission for one time only, the next launch asks again and the dot returns', async () => {
  await (await openRadar()).screen.findByLabelText(/^You are/);
  // iOS then reports undetermined, and Android reports denied.
  Object.assign(gps(), {
    granted: false,
    answered: require('react-native').Platform.OS === 'android',
  });
  await (await openRadar()).screen.findByLabelText(/^You are/);
  expect(gps().questions).toBe(2);
});

test('a new phone is asked for location, although the old one’s flag was restored to it', async () => {
  storage().set('location-asked', 'yes');
  await (await openRadar()).screen.findByLabelText(/^You are/);
  expect(gps().questions).toBe(1);
});

test('the full-screen back gesture is off over a trip’s map, and the edge swipe stays on', async () => {
  const { screen, waitFor } = await openTripDetail(standIn, standIn.examples.enRoute);
  const screens = () =>
    screen.UNSAFE_root.findAll(({ props }) => 'screenId' in props && 'headerConfig' in props);
  await waitFor(() => expect(screens().at(-1).props.fullScreenSwipeEnabled).toBe(false));
  if (require('react-native').Platform.OS === 'ios')
    expect(screens().at(-1).props.gestureEnabled).not.toBe(false);
});

test.each([false, true])(
  'a tap among close markers gives a choice that opens the right train (Google: %s)',
  async (withKey) => {
    const { trains } = await standIn.read('/v1/trains');
    const apart = ([a, b]) => Math.hypot(a.lat - b.lat, a.lon - b.lon);
    const [[meant, onTop]] = trains
      .flatMap((a, index) => trains.slice(index + 1).map((b) => [a, b]))
      .sort((a, b) => apart(a) - apart(b));
    const { screen, tap, fireEvent } = await openRadar({ withKey });
    fireEvent.press(screen.getByTestId(`train-${onTop.tripId}`, INCLUDE_HIDDEN));
    await screen.findByText('Which train?');
    await tap(new RegExp(`^Train ${meant.tripNumber},`));
    await screen.findByRole('summary', { name: new RegExp(`Train ${meant.tripNumber}`) });
  },
);

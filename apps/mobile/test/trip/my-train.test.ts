import { rowNameOf, storeFromTo, withStandIn } from '../departures/standIn';
import { storage } from '../hardware';
import { openApp, setOnline } from '../phone';

const standIn = withStandIn();

const CARD = { name: /^My train, / };
const news = ({ screen }) => screen.queryByLabelText('News of your train');

/** Fetches once whatever the app is polling. */
const refresh = () => require('@/api/resource').refetchActiveResources();

/** Waits until the replies that have come are applied. */
async function settle() {
  await new Promise((resolve) => setTimeout(resolve, 100));
  await require('@/storage/myTrain').myTrainStore.load();
}

test('a new track, a delay, a skip and a cancellation are each announced once, on any screen', async () => {
  const { tripId, stationId, stationName } = standIn.examples.predictedTrack;
  const first = openApp(standIn.url, `/trip/${tripId}?stationId=${stationId}`);
  await first.tap('Pin');
  await first.screen.findByRole('button', { name: 'Unpin' });

  const app = openApp(standIn.url, '/settings');
  const spoken = require('react-native').AccessibilityInfo.announceForAccessibilityWithOptions;
  const steps = [
    ['tracks', { stationId, track: '9' }, `Your train leaves ${stationName} from track 9`],
    ['delays', { minutes: 12 }, `Your train is 12 min late at ${stationName}`],
    ['skips', { stationId }, `Your train will not stop at ${stationName}`],
    ['cancellations', {}, /^Your train to .* is cancelled$/],
  ];
  for (const [control, body, text] of steps) {
    await standIn.control(control, { tripId, ...body });
    await refresh();
    await app.screen.findByText(text);
    await app.tap('Dismiss');
    await refresh();
    await settle();
    expect(news(app)).toBeNull();
  }
  expect(spoken).toHaveBeenCalledTimes(steps.length);

  const restarted = openApp(standIn.url, '/settings');
  await restarted.screen.findByRole('tab', { name: 'Settings' });
  await settle();
  await refresh();
  await settle();
  expect(news(restarted)).toBeNull();

  await standIn.control('cancellations', { tripId, cancelled: false });
  await standIn.control('skips', { tripId, stationId, skipped: false });
  await standIn.control('delays', { tripId, minutes: 0 });
  await refresh();
  await restarted.screen.findByText(`Your train is back on time at ${stationName}`);
});

test('a delay breaks a pinned connection, and one refresh tells the rider and offers the next', async () => {
  const { tripId, onwardTripId, stationName, fromStationId, toStationId } =
    standIn.examples.connection;
  const { connections } = await standIn.read(
    `/v1/connections?from=${fromStationId}&to=${toStationId}`,
  );
  const { id } = connections.find(({ legs }) => legs[0].tripId === tripId);
  storeFromTo(fromStationId, toStationId);
  const app = openApp(standIn.url, `/connection?id=${id}`);
  const { screen, tap, within, waitFor } = app;
  await tap('Pin as My train');
  await screen.findByRole('button', { name: 'Unpin My train' });
  await tap('Back');
  await screen.findByRole('button', {
    name: new RegExp(`^My train, Leaves .*Change at ${stationName} .*Arrives`),
  });

  await tap('Settings', 'tab');
  await standIn.control('delays', { tripId, minutes: 30 });
  await refresh();
  const banner = within(await screen.findByLabelText('News of your train'));
  const { alternative } = await standIn.read(`/v1/connections/check?id=${id}`);
  await banner.findByText(`You are likely to miss your change at ${stationName}`);
  expect(
    banner.getByText(new RegExp(`^Next train: .* arriving ${alternative.arrivesAt.slice(11, 16)}`)),
  ).toBeTruthy();

  await tap('Departures', 'tab');
  await tap('Pin this instead');
  const pinned = () => JSON.parse(storage().get('my-train')).map((leg) => leg.tripId);
  await waitFor(() => expect(pinned()).toEqual(alternative.legs.map((leg) => leg.tripId)));
  expect(pinned()).not.toEqual([tripId, onwardTripId]);
  await waitFor(() => expect(news(app)).toBeNull());
});

test('a free rider’s train stays on Departures after it has left, also offline, until it arrives', async () => {
  const { enRoute } = standIn.examples;
  const { tripId, passedStationId, stationId, stationName } = enRoute;
  storeFromTo(passedStationId, stationId);
  const first = openApp(
    standIn.url,
    `/trip/${tripId}?stationId=${passedStationId}&toId=${stationId}`,
  );
  await first.tap('Pin');
  await first.tap('Back');
  await first.screen.findByRole('button', {
    name: new RegExp(`^My train, Next stop: .*Arrives ${stationName}`),
  });
  expect(first.screen.queryByRole('button', { name: rowNameOf(enRoute) })).toBeNull();

  setOnline(false);
  await openApp(standIn.url).screen.findByRole('button', {
    name: /^My train, Next stop, as last known/,
  });

  setOnline(true);
  await standIn.control('clock', { minutes: 90 });
  const { screen, waitFor } = openApp(standIn.url);
  await waitFor(() => expect(storage().get('my-train')).toBe('[]'));
  await waitFor(() => expect(screen.queryByRole('button', CARD)).toBeNull());
  expect(storage().has('passport')).toBe(false);
});

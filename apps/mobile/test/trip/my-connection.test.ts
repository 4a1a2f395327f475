import { storeFromTo, withStandIn } from '../departures/standIn';
import { openApp } from '../phone';

const standIn = withStandIn();

/** Pins the stand-in's connection and opens Departures. `control` also refreshes the app. */
async function pinConnection() {
  const { tripId, fromStationId, toStationId } = standIn.examples.connection;
  await standIn.control('delays', { tripId, minutes: 0 });
  const { connections } = await standIn.read(
    `/v1/connections?from=${fromStationId}&to=${toStationId}`,
  );
  const connection = connections.find(({ legs }) => legs[0].tripId === tripId);
  storeFromTo(fromStationId, toStationId);
  const app = openApp(standIn.url, `/connection?id=${connection.id}`);
  await app.tap('Pin as My train');
  await app.screen.findByRole('button', { name: 'Unpin My train' });
  await app.tap('Back');
  const control = async (name, body) => {
    await standIn.control(name, body);
    await require('@/api/resource').refetchActiveResources();
  };
  const news = () => app.within(app.screen.getByLabelText('News of your train'));
  return { ...app, connection, control, news };
}

test('a banner that is left open agrees with the train, through a cancellation and its end', async () => {
  const { tripId, fromStationId } = standIn.examples.connection;
  const { control, news, waitFor } = await pinConnection();
  const expectNews = (...titles) =>
    waitFor(() =>
      expect(
        news()
          .getAllByText(/^You/)
          .map(({ props }) => props.children)
          .sort(),
      ).toEqual(titles),
    );
  const missed = 'You are likely to miss your change at Wrenfield';
  const track = 'Your train leaves Larkhaven Union from track 9';

  await control('tracks', { tripId, stationId: fromStationId, track: '9' });
  await control('delays', { tripId, minutes: 30 });
  await expectNews(missed, 'Your train is 30 min late at Larkhaven Union', track);
  await control('delays', { tripId, minutes: 33 });
  await expectNews(missed, 'Your train is 33 min late at Larkhaven Union', track);
  await control('cancellations', { tripId });
  await expectNews('Your train to Wrenfield is cancelled');
  await control('cancellations', { tripId, cancelled: false });
  await expectNews(missed, 'Your train runs from Larkhaven Union to Wrenfield after all');
});

test('after a missed change, the train that left is not followed as the rider’s', async () => {
  const { tripId, onwardTripId } = standIn.examples.connection;
  const { connection, control, screen, tap } = await pinConnection();
  await control('delays', { tripId: onwardTripId, minutes: 0 });
  await control('delays', { tripId, minutes: 7 });
  const { now } = await standIn.read('/stand-in/examples');
  const untilOnwardMs = Date.parse(connection.legs[1].scheduledAt) - Date.parse(now);
  await control('clock', { minutes: Math.ceil(untilOnwardMs / 60_000) + 5 });
  await control('delays', { tripId: onwardTripId, minutes: 20 });

  await screen.findByRole('button', {
    name: /^My train, You have probably missed the \S+ from Wrenfield$/,
  });
  expect(screen.queryByText(/^Your train is .* late at Vesper Lake/)).toBeNull();
  await tap('Pin this instead');
  await screen.findByRole('button', { name: /^My train, Leaves Wrenfield .*Arrives Vesper Lake/ });
});

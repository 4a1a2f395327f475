import { storage } from '../hardware';
import { openApp } from '../phone';
import { subscribe } from '../rider';
import { rowNameOf, storeFromTo, withStandIn } from './standIn';

const standIn = withStandIn();
const STATION = 'canal-street';

test('while requests hang after a restart, the old board is marked from its first frame, and stays so', async () => {
  storeFromTo(STATION);
  const first = openApp(standIn.url);
  await first.waitFor(() => expect(storage().has('kept.board')).toBe(true));

  const { screen, tap, waitFor } = openApp(standIn.url);
  const hanging = [];
  require('@/api/client').httpClient.defaults.adapter = () =>
    new Promise((_, timeOut) => hanging.push(timeOut));
  await screen.findByRole('button', { name: /^Next train, as last known/ });
  expect(screen.getByText('Not up to date')).toBeTruthy();
  expect(screen.queryByText('On time')).toBeNull();

  await waitFor(() => expect(hanging).not.toEqual([]));
  hanging.splice(0).forEach((timeOut) => timeOut(new Error('timeout')));
  await screen.findByText('Could not refresh');
  await tap('Refresh');
  await screen.findByRole('button', { name: 'Refresh', busy: true });
  await waitFor(() => expect(hanging).not.toEqual([]));
  expect(screen.getByText('Could not refresh')).toBeTruthy();
  expect(screen.getByText('Not up to date')).toBeTruthy();
});

test('Alerts opens on the rider’s own, with coming ones and a stamp, and other lines are a tap away', async () => {
  const { stations, lines } = await standIn.read('/v1/stations');
  const { lineIds } = stations.find(({ id }) => id === 'vesper-lake');
  const otherLine = lines.find(({ id }) => !lineIds.includes(id));
  await standIn.control('alerts', { text: 'Slow running', lineId: lineIds[0] });
  await standIn.control('alerts', {
    text: 'Closed tonight',
    lineId: lineIds[0],
    startsInMinutes: 600,
  });
  await standIn.control('alerts', { text: 'Signal fault', lineId: otherLine.id });
  storeFromTo('vesper-lake');
  const { screen, tap } = openApp(standIn.url, '/alerts');
  await screen.findByText('Slow running');
  expect(screen.getAllByText(/^(Coming up|Closed tonight|Updated 08:\d\d)$/)).toHaveLength(3);
  expect(screen.queryByText('Signal fault')).toBeNull();
  await tap(/^Other lines/, 'radio');
  await screen.findByText('Signal fault');
});

test('through an outage, the board, Recently departed and Alerts keep what was last known', async () => {
  const { departures } = await standIn.read(`/v1/stations/${STATION}/departures`);
  const running = departures.filter(({ status }) => status !== 'Cancelled');
  const [late, gone] = running;
  const [cancelled, skipping] = running.filter(
    ({ scheduledAt }) => scheduledAt > '2027-01-06T08:35',
  );
  await standIn.control('delays', { tripId: late.tripId, minutes: 70 });
  await standIn.control('tracks', { tripId: late.tripId, stationId: STATION, track: '9' });
  for (const { tripId } of [gone, cancelled]) await standIn.control('cancellations', { tripId });
  await standIn.control('skips', { tripId: skipping.tripId, stationId: STATION });
  await standIn.control('alerts', { text: 'Lift out of order', stationId: STATION });
  await standIn.control('clock', { minutes: 20 });
  await standIn.control('feed', { up: false });
  await standIn.control('clock', { minutes: 12 });

  storeFromTo(STATION);
  const { screen, tap } = openApp(standIn.url);
  await subscribe();
  const spoken = async (train) =>
    (await screen.findByRole('button', { name: rowNameOf(train) })).props.accessibilityLabel;
  await screen.findByText('Live data is unavailable');
  expect(await spoken(late)).toMatch(/Late by \d+ minutes, Track 9.*Last known 08:2\d/);
  expect(await spoken(cancelled)).toMatch(/^\d.*Cancelled, Last known 08:2\d/);
  expect(await spoken(skipping)).toMatch(/^\d.*Not stopping here, Last known 08:2\d/);
  expect(screen.queryByText(/^(On time|Boarding|Live)$/)).toBeNull();

  await tap('Recently departed');
  await screen.findByText('From Canal Street, as last known');
  expect(await spoken(gone)).toContain('Cancelled');
  expect(screen.queryByText(/to have left/)).toBeNull();
  await tap('Back');
  await tap('Alerts');
  await screen.findByText('Lift out of order');
  expect(screen.getByText(/^Canal Street.*Last known 08:2\d/)).toBeTruthy();
});

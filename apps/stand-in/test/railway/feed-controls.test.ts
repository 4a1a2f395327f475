import { launchServer } from '../launch';
import { dataOf } from '../ticket-harness';

let server;
beforeAll(async () => {
  server = await launchServer({ CLOCK_START: '2027-01-05T08:00:00-05:00' });
}, 120_000);
afterAll(() => server?.stop());

const get = (path) => dataOf(server.http.get(`/v1/${path}`));
const control = (name, body) => server.http.post(`/stand-in/${name}`).send(body).expect(200);
const board = () => get('stations/canal-street/departures');
const rowOf = async (tripId) => (await board()).departures.find((row) => row.tripId === tripId);
const lastTrain = async () =>
  (await board()).departures.findLast((row) => row.status !== 'Cancelled' && !row.extra).tripId;

test.each([{ up: false }, { empty: true }, { frozen: true }])(
  'with the feed set to %j, a cancellation and the alerts stay as last known',
  async (fault) => {
    const tripId = await lastTrain();
    await control('cancellations', { tripId });
    await control('feed', fault);
    await control('clock', { minutes: 12 });
    expect(await rowOf(tripId)).toMatchObject({ status: 'Cancelled', basis: 'LastKnown' });
    expect((await get('alerts')).alerts[0]).toHaveProperty('lastKnownAt');
    const { trains, unlocatedCount } = await get('trains');
    expect([trains, unlocatedCount > 0]).toEqual([[], true]);

    await control('cancellations', { tripId, cancelled: false });
    await control('feed', { up: true });
    expect((await rowOf(tripId)).status).not.toBe('Cancelled');
  },
);

test('a train can be cut short', async () => {
  const tripId = await lastTrain();
  const ids = (await get(`trips/${tripId}`)).stops.map(({ stationId }) => stationId);
  await control('skips', { tripId, stationId: ids[ids.indexOf('canal-street') + 1], onward: true });
  expect(await rowOf(tripId)).toMatchObject({ endsHere: true });
});

test('an alert can cancel a train, or be still to come', async () => {
  const tripId = await lastTrain();
  await control('alerts', { text: 'No crew', tripId, noService: true });
  await control('alerts', { text: 'Works', startsInMinutes: 600, lastsMinutes: 60 });
  expect(await rowOf(tripId)).toMatchObject({ status: 'Cancelled', reason: 'No crew' });
  expect((await get('alerts')).upcoming).toMatchObject([{ text: 'Works' }]);
});

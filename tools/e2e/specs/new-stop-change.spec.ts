import { openBoard, departureRow } from '../board-helpers';
import { expect, auditScreen, test } from '../fixtures';
import { button, getData } from '../page-helpers';

test.use({ serverEnv: { CLOCK_START: '2027-01-04T13:00:00Z' } });

test('a train that skips two stops three days running is marked on the fourth, and not before', async ({
  page,
  server,
}) => {
  const control = (name, body) => server.http.post(`/stand-in/${name}`).send(body).expect(200);
  const { predictedTrack: train } = await getData(server, '/stand-in/examples');
  const todaysTrip = async () => {
    const { departures } = await getData(server, `/v1/stations/${train.stationId}/timetable`);
    const { tripId } = departures.find(({ tripNumber }) => tripNumber === train.tripNumber);
    return { tripId, ...(await getData(server, `/v1/trips/${tripId}`)) };
  };
  const { stations } = await getData(server, '/v1/stations');
  const passed = (await todaysTrip()).stops
    .slice(-3, -1)
    .map(({ stationId }) => stations.find(({ id }) => id === stationId));

  for (let day = 0; day < 3; day += 1) {
    const { tripId, hints } = await todaysTrip();
    for (const { id: stationId } of passed) {
      expect(hints).not.toContainEqual(expect.objectContaining({ stationId }));
      await control('skips', { tripId, stationId });
    }
    await control('clock', { minutes: 24 * 60 });
  }

  await openBoard(page, train.stationName);
  await departureRow(page, train).click();
  await button(page, /more possible stop change/).click();
  for (const { name } of passed) {
    await expect(page.getByRole('heading', { name: `May skip ${name}` })).toBeVisible();
  }
  await expect(page.getByRole('dialog').getByText('on 3 of its last 5 runs')).toHaveCount(2);
  await auditScreen(page, 'several-hints');
});

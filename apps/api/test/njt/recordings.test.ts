import { existsSync, readFileSync } from 'node:fs';
import { unzipSync } from 'fflate';
import { gtfsFolder } from '../gtfs-files';
import { describeWithRealData, FakeClock, realDataPath } from '../harness';
import { startReadyBackend } from '../live/backend';
import { Poller } from '../../src/modules/live/poller';
import { fakeRailData, settingsFor } from './raildata-server';

const [OCTOBER, JANUARY] = ['recorded-2024-10-26', 'trimmed-2025-01-17'];

function recording(folder, name, otherwise) {
  const path = realDataPath(`njt/raildata/${folder}/${name}.json`);
  return existsSync(path) ? new Response(readFileSync(path)) : otherwise;
}

/** No timetable from the recordings' days is at hand, so a day like theirs is given their date. */
function timetableWithDateReplaced(from, to) {
  const files = unzipSync(readFileSync(realDataPath('njt/rail_2025-10.zip')), {
    filter: ({ name }) => name !== 'shapes.txt',
  });
  const dates = Buffer.from(files['calendar_dates.txt']).toString().replaceAll(from, to);
  return gtfsFolder({ ...files, 'calendar_dates.txt': dates });
}

function replayRecording(folder, likeDate, now) {
  let backend;
  beforeAll(async () => {
    const service = fakeRailData({
      getStationList: () => recording(OCTOBER, 'getStationList'),
      getStationMSG: () => recording(folder, 'getStationMSG'),
      getVehicleData: () => recording(folder, 'getVehicleData', []),
      getTrainSchedule19Rec: ({ station }) =>
        recording(folder, `getTrainSchedule19Rec_${station}`, { ITEMS: [] }),
      getTrainStopList: ({ train }) =>
        recording(
          folder,
          `getTrainStopList_${train}`,
          recording(JANUARY, 'getTrainStopList_unknown_train'),
        ),
    });
    const GTFS_SOURCE = timetableWithDateReplaced(likeDate, now.slice(0, 10).replaceAll('-', ''));
    backend = await startReadyBackend(
      { ...(await settingsFor(service)), GTFS_SOURCE },
      new FakeClock(now),
    );
    await backend.app.get(Poller).pollNow();
  });
  afterAll(() => backend.close());
  return async (path) => (await backend.http.get(`/v1/${path}`).expect(200)).body.data;
}

describeWithRealData('RailData’s recording of 26 October 2024', () => {
  const get = replayRecording(OCTOBER, '20251025', '2024-10-26T19:03:30-04:00');

  test('Train 7865 has left New York, whose stop still reads NO, and is late for Rahway', async () => {
    const { stops, status } = await get('trips/20241026-7865');
    expect(stops.filter(({ passed }) => passed).map(({ stationId }) => stationId)).toEqual([
      'new-york-penn',
      'secaucus-junction',
      'newark-penn',
      'newark-airport',
      'elizabeth',
      'linden',
    ]);
    expect(status).toBe('Late');
    expect((await get('stations/rahway/departures')).departures).toContainEqual(
      expect.objectContaining({ tripNumber: '7865', estimatedAt: '2024-10-26T19:06:16-04:00' }),
    );
  });

  test('Train 7865 is lightly loaded, and a train with no count says nothing', async () => {
    expect(await get('trips/20241026-7865')).toMatchObject({
      crowding: 'Light',
      crowdingBySection: ['Front', 'Middle', 'Back'].map((position) => ({
        position,
        crowding: 'Light',
      })),
    });
    const { departures } = await get('stations/rahway/departures');
    expect(departures.find((row) => row.tripNumber === '7865').crowding).toBe('Light');
    expect(await get('trips/20241026-7860')).not.toHaveProperty('crowding');
  });

  test('Train 7860 leaves Trenton at its DEP_TIME', async () => {
    const { stops } = await get('trips/20241026-7860');
    expect(stops[0]).toMatchObject({
      stationId: 'trenton',
      passed: false,
      estimatedAt: '2024-10-26T19:09:00-04:00',
    });
  });

  test('All five messages become alerts with their scopes', async () => {
    const { alerts } = await get('alerts');
    expect(alerts).toHaveLength(5);
    expect(alerts.map(({ stationIds }) => stationIds)).toContainEqual([
      'jersey-avenue',
      'linden',
      'metropark',
    ]);
    expect(alerts.find(({ text }) => text.includes('#7261')).lineIds).toEqual(['NC']);
  });
});

describeWithRealData('RailData’s shortened replies of 17 January 2025', () => {
  const get = replayRecording(JANUARY, '20251017', '2025-01-17T21:50:00-05:00');

  test('Train 65 is where the vehicle list puts it', async () => {
    const { trains } = await get('trains');
    expect(trains).toContainEqual(
      expect.objectContaining({
        tripNumber: '65',
        lineId: 'ML',
        source: 'Reported',
        lat: expect.closeTo(41.47177, 4),
      }),
    );
  });

  test('New York’s board is filled from the timetable, and a row at -60 seconds is not called on time', async () => {
    const { departures, feed } = await get('stations/new-york-penn/departures');
    expect([feed, departures.length > 2]).toEqual(['Live', true]);
    expect(departures.find(({ tripNumber }) => tripNumber === '3737')).toMatchObject({
      status: 'Scheduled',
      track: null,
    });
  });
});

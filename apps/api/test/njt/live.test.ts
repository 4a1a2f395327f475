import { Poller } from '../../src/modules/live/poller';
import { gtfsFiles, gtfsFolder } from '../gtfs-files';
import { FakeClock } from '../harness';
import { startReadyBackend } from '../live/backend';
import { fakeRailData, formatRailDataTime, settingsFor, UNKNOWN_TRAIN } from './raildata-server';

const NAMES = {
  NY: 'New York Penn Station',
  TS: 'Secaucus Lower Lvl',
  MP: 'Metropark',
  ED: 'Edison',
  TR: 'Trenton',
};
const FEED = gtfsFiles({
  trips: [
    { trip_id: 1, block_id: '0067', stopTimes: ['NY 10:00', 'TS 10:10', 'MP 10:30', 'TR 11:00'] },
    { trip_id: 2, block_id: '3801', stopTimes: ['NY 20:00', 'ED 20:30'] },
  ],
  stops: Object.entries(NAMES).map(([stop_id, name]) => ({
    stop_id,
    stop_name: name.toUpperCase(),
  })),
  routes: [{ route_id: 'R', route_short_name: 'NEC' }],
});

let backend, clock, service, lists, boards;
// Each test has a day to itself, so that one backend serves them all.
let day = 0;
const date = () => `2027-02-${String(day).padStart(2, '0')}`;
const timeOnDay = (time) => `${date()}T${time}:00-05:00`;
const at = (time) => formatRailDataTime(Date.parse(timeOnDay(time)));

/** Each stop is `'code TIME DEP_TIME'`, perhaps with more fields. */
function stopList(stops, fields = {}) {
  const STOPS = stops.map((stop) => {
    const [text, more] = [stop].flat();
    const [code, time, depTime = time] = text.split(' ');
    return {
      STATIONNAME: NAMES[code],
      TIME: at(time),
      DEP_TIME: at(depTime),
      DEPARTED: 'NO',
      STOP_STATUS: 'OnTime',
      ...more,
    };
  });
  return { LINECODE: 'NE', DESTINATION: 'Trenton -SEC &#9992', STOPS, ...fields };
}
const ON_TIME = ['NY 10:00', 'TS 10:10', 'MP 10:30', 'TR 11:00'];
const row = (time, fields) => ({
  TRAIN_ID: '0067',
  SCHED_DEP_DATE: at(time),
  SEC_LATE: '0',
  STATUS: ' ',
  TRACK: '',
  ...fields,
});
const vehicle = (time, fields) => ({
  ID: '67',
  LAST_MODIFIED: at(time),
  SEC_LATE: '0',
  LATITUDE: '40.15',
  LONGITUDE: '-74',
  ...fields,
});

const get = async (path) => (await backend.http.get(`/v1/${path}`).expect(200)).body.data;
const board = async (id) => (await get(`stations/${id}/departures`)).departures;
const trip = () => get(`trips/${date().replaceAll('-', '')}-67`);
const estimates = async () =>
  (await trip()).stops.map(({ estimatedAt }) => estimatedAt?.slice(11, 16));

async function pollAt(...times) {
  for (const time of times) {
    clock.set(timeOnDay(time));
    await backend.app.get(Poller).pollNow();
  }
}

beforeAll(async () => {
  clock = new FakeClock('2027-01-31T23:59:00-05:00');
  service = fakeRailData({
    getStationList: () =>
      Object.entries(NAMES).map(([STATION_2CHAR, STATIONNAME]) => ({ STATION_2CHAR, STATIONNAME })),
    getTrainStopList: ({ train }) => lists[train] ?? UNKNOWN_TRAIN,
    getTrainSchedule19Rec: ({ station }) => ({ ITEMS: boards[station] ?? [] }),
  });
  backend = await startReadyBackend(
    { ...(await settingsFor(service)), GTFS_SOURCE: gtfsFolder(FEED) },
    clock,
  );
});
afterAll(() => backend.close());

beforeEach(() => {
  day += 1;
  [lists, boards] = [{ '0067': stopList(ON_TIME) }, {}];
  Object.assign(service.methods, { getVehicleData: () => [], getStationMSG: () => [] });
});

test('A train is Scheduled, then boards, shows All Aboard, and has left when its row goes', async () => {
  const amtrak = row('10:05', { TRAIN_ID: 'A639' });
  lists['0067'] = stopList(ON_TIME.map((stop) => [stop, { STOP_STATUS: '' }]));
  boards.NY = [row('10:00', { SEC_LATE: '-60' }), amtrak, { TRAIN_ID: null }];
  await pollAt('09:49', '09:50');
  expect(await board('new-york-penn')).toMatchObject([
    { tripNumber: '67', status: 'Scheduled', track: null },
  ]);

  for (const [time, STATUS, status] of [
    ['09:51', 'BOARDING', 'Boarding'],
    ['09:59', 'All Aboard ', 'AllAboard'],
  ]) {
    lists['0067'] = stopList([['NY 10:00', { STOP_STATUS: 'BOARDING' }], ...ON_TIME.slice(1)]);
    boards.NY = [row('10:00', { STATUS, TRACK: '3' }), amtrak];
    await pollAt(time);
    expect(await board('new-york-penn')).toMatchObject([
      { status, track: '3', trackPredicted: false },
    ]);
  }

  boards.NY = [amtrak];
  await pollAt('10:01');
  expect(await board('new-york-penn')).toEqual([]);
  expect((await get('stations/new-york-penn/departed')).departures).toMatchObject([
    { status: 'Departed', track: '3' },
  ]);
  expect(service.calls.filter(({ train }) => train === 'A639')).toEqual([]);
});

test('Tracks are those on the platform’s sign, and an unknown one passes through', async () => {
  boards = { TS: [row('10:10', { TRACK: '1' })], MP: [row('10:30', { TRACK: '4' })] };
  await pollAt('10:05', '10:06', '10:19');
  expect((await trip()).stops.map(({ track }) => track)).toEqual([null, 'G', '4', null]);
});

test('The estimate is DEP_TIME at the first stop and TIME further on, and the last DEP_TIME is ignored', async () => {
  lists['0067'] = stopList([
    'NY 10:00 10:08',
    'TS 10:17 10:10',
    'MP 10:29 10:30',
    'TR 11:01 11:40',
  ]);
  await pollAt('09:55');
  expect(await estimates()).toEqual(['10:08', '10:17', '10:30', '11:01']);
});

test('An older board row does not hide a delay in a newer stop list', async () => {
  boards.MP = [row('10:30', { TRACK: '2' })];
  await pollAt('10:19', '10:20');
  lists['0067'] = stopList(['NY 10:00', 'TS 10:10', 'MP 10:42 10:30', 'TR 11:12']);
  service.methods.getVehicleData = () => [vehicle('10:21', { SEC_LATE: '720' })];
  await pollAt('10:21', '10:22');
  expect(await board('metropark')).toMatchObject([{ status: 'Late', delayMin: 12, track: '1' }]);
});

test('A train seen further on leaves the board before its stop list says so', async () => {
  await pollAt('10:09');
  service.methods.getVehicleData = () => [vehicle('10:11', { NEXT_STOP: 'Metropark' })];
  await pollAt('10:11');
  expect(await board('secaucus-junction')).toEqual([]);
  expect((await get('trains')).trains).toMatchObject([
    { tripNumber: '67', source: 'Reported', lat: 40.15 },
  ]);
});

test('A cancellation can be partial, whole or taken back', async () => {
  const cancelledFrom = (first) =>
    stopList(
      ON_TIME.map((stop, index) => [
        stop,
        index < first ? {} : { STOP_STATUS: index % 2 ? 'CANCELLED' : 'Canceled' },
      ]),
    );
  lists['0067'] = cancelledFrom(2);
  await pollAt('09:49');
  expect((await trip()).stops.map(({ skipped }) => skipped)).toEqual([false, false, true, true]);
  lists['0067'] = cancelledFrom(0);
  boards.NY = [row('10:00', { STATUS: 'Cancelled' })];
  await pollAt('09:50', '09:51');
  expect((await trip()).status).toBe('Cancelled');
  [lists['0067'], boards.NY] = [stopList(ON_TIME), [row('10:00')]];
  await pollAt('09:52', '09:53');
  expect(await board('new-york-penn')).toMatchObject([{ status: 'OnTime', skipped: false }]);
});

test('A whole list shows skipped and added stops, and one that is cut short shows none', async () => {
  const changes = async () =>
    (await trip()).stops
      .filter((stop) => stop.skipped || !stop.official)
      .map((stop) => stop.stationId);
  lists['0067'] = stopList(ON_TIME.slice(0, 2));
  await pollAt('09:50');
  expect(await changes()).toEqual([]);
  lists['0067'] = stopList(['NY 10:00', 'TS 10:10', 'ED 10:40', 'TR 11:00']);
  await pollAt('09:55');
  expect(await changes()).toEqual(['metropark', 'edison']);
});

test('A stop that only sets down is no departure', async () => {
  lists['0067'] = stopList(ON_TIME.with(2, ['MP 10:30', { DROPOFF: 'Discharge Only' }]));
  await pollAt('10:00');
  expect(await board('metropark')).toEqual([]);
});

test('A train that the timetable lacks is added, and a number is tried with and without its zeros', async () => {
  lists = { 67: stopList(ON_TIME), 9001: stopList(['TS 10:05', 'MP 10:20', 'TR 10:50']) };
  service.methods.getVehicleData = () => [vehicle('10:00', { ID: '9001' })];
  await pollAt('10:00', '10:01');
  expect(await board('metropark')).toMatchObject([
    { tripNumber: '9001', extra: true, destination: 'Trenton', lineId: 'NE' },
    { tripNumber: '67', status: 'OnTime' },
  ]);
});

test('Messages become plain alerts for their stations and lines', async () => {
  service.methods.getStationMSG = () => [
    {
      MSG_TEXT: 'Lift <b>shut</b> &amp; stairs open',
      MSG_STATION_SCOPE: '*Secaucus Upper Lvl,*Edison',
      MSG_LINE_SCOPE: ' ',
    },
    {
      MSG_TEXT: 'Delays',
      MSG_PUBDATE_UTC: '1/3/2027 2:40:00 PM',
      MSG_LINE_SCOPE: '*Northeast Corrdr',
    },
  ];
  await pollAt('10:00');
  expect((await get('alerts')).alerts).toEqual(
    expect.arrayContaining([
      expect.objectContaining({
        text: 'Lift shut & stairs open',
        stationIds: ['secaucus-junction', 'edison'],
      }),
      expect.objectContaining({
        text: 'Delays',
        lineIds: ['NE'],
        startsAt: '2027-01-03T09:40:00-05:00',
      }),
    ]),
  );
});

test('When RailData’s trains stop moving, boards fall back to the timetable until they move again', async () => {
  const feed = async () => (await get('stations/metropark/departures')).feed;
  service.methods.getVehicleData = () => [vehicle('10:00')];
  await pollAt('10:00', '10:11', '10:12');
  expect(await feed()).toBe('Timetable');
  service.methods.getVehicleData = () => [vehicle('10:13')];
  await pollAt('10:13');
  expect(await feed()).toBe('Live');
});

test('A skip stays, as last known, when stop lists fail and vehicles go on', async () => {
  lists['0067'] = stopList(['NY 10:00', 'TS 10:10', 'TR 11:00']);
  await pollAt('10:00');
  lists['0067'] = { errorMessage: 'GTFS error' };
  service.methods.getVehicleData = () => [vehicle('10:12')];
  await pollAt('10:12');
  expect(await board('metropark')).toMatchObject([
    { skipped: true, lastKnownAt: timeOnDay('10:00') },
  ]);
});

test('One failing method costs only itself, and no secret reaches the log', async () => {
  service.methods.getVehicleData = () => new Response('Null');
  await pollAt('10:00');
  expect(await board('metropark')).toMatchObject([{ status: 'OnTime' }]);
  expect(backend.logLines.join()).toContain('raildata_failed');
  expect(backend.logLines.join()).not.toMatch(/secret-token|pass word/);
});

test('Without credentials the timetable is served, and the reply and the log say so', async () => {
  const { NJT_RAILDATA_URL } = await settingsFor(service);
  const before = service.calls.length;
  const plain = await startReadyBackend(
    { OPERATOR: 'njt', NJT_RAILDATA_URL, GTFS_SOURCE: gtfsFolder(FEED) },
    new FakeClock(timeOnDay('09:50')),
  );
  const stations = await plain.http.get('/v1/stations');
  const departures = await plain.http.get('/v1/stations/new-york-penn/departures');
  await plain.close();
  expect(stations.body.data.operator.live).toBe(false);
  expect(departures.body.data).toMatchObject({
    feed: 'Timetable',
    departures: [{ status: 'Scheduled' }],
  });
  expect(plain.logLines.join()).toContain('Set NJT_USERNAME and NJT_PASSWORD');
  expect(service.calls).toHaveLength(before);
});

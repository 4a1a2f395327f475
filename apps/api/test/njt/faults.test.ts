import { boardReply } from '@rail/shared/schemas/departures';
import { trainsReply, tripReply } from '@rail/shared/schemas/trips';
import fc from 'fast-check';
import { Poller } from '../../src/modules/live/poller';
import { gtfsFiles, gtfsFolder } from '../gtfs-files';
import { FakeClock } from '../harness';
import { startReadyBackend } from '../live/backend';
import { fakeRailData, formatRailDataTime, settingsFor } from './raildata-server';

const NAMES = ['New York Penn Station', 'Metropark', 'Trenton'];
const TIMES = ['10:00', '10:30', '11:00'];
const FEED = gtfsFiles({
  trips: [{ trip_id: 1, block_id: '3801', stopTimes: TIMES.map((time, at) => `${at} ${time}`) }],
  stops: NAMES.map((stop_name, at) => ({ stop_id: `${at}`, stop_name })),
  routes: [{ route_id: 'R', route_short_name: 'NEC' }],
});

const clock = new FakeClock('2027-01-01T00:00:00-05:00');
const service = fakeRailData({
  getStationList: () => NAMES.map((STATIONNAME, at) => ({ STATION_2CHAR: `S${at}`, STATIONNAME })),
});
let backend;
// Each case has a day to itself, so that one backend serves them all.
let day = 0;
const date = () => new Date(Date.UTC(2027, 0, 1 + day)).toISOString().slice(0, 10);
const timeOnDay = (time) => Date.parse(`${date()}T${time}:00-05:00`);

/** Train 3801 is about to start, six minutes late. */
function goodReplies() {
  const late = (time) => formatRailDataTime(timeOnDay(time) + 360_000);
  const STOPS = TIMES.map((time, at) => ({
    STATIONNAME: NAMES[at],
    TIME: late(time),
    DEP_TIME: late(time),
    PICKUP: '',
    DROPOFF: '',
    DEPARTED: 'NO',
    STOP_STATUS: 'Late',
  }));
  const row = {
    TRAIN_ID: '3801',
    SCHED_DEP_DATE: formatRailDataTime(timeOnDay('10:00')),
    SEC_LATE: '360',
  };
  const place = { NEXT_STOP: NAMES[0], LATITUDE: '40', LONGITUDE: '-74' };
  const scopes = { MSG_STATION_SCOPE: '*Metropark', MSG_LINE_SCOPE: '*Northeast Corridor Line' };
  return {
    getTrainStopList: { LINECODE: 'NE', DESTINATION: 'Trenton', STOPS },
    getTrainSchedule19Rec: { ITEMS: [{ ...row, STATUS: 'BOARDING', TRACK: '7' }] },
    getVehicleData: [
      { ID: '3801', LAST_MODIFIED: formatRailDataTime(clock.now()), SEC_LATE: '360', ...place },
    ],
    getStationMSG: [{ MSG_TEXT: 'Works', MSG_PUBDATE_UTC: '1/1/2027 9:31:00 AM', ...scopes }],
  };
}

async function pollAt(time, change = (reply) => reply) {
  clock.ms = timeOnDay(time);
  for (const [method, reply] of Object.entries(goodReplies())) {
    service.methods[method] = () => change(reply, method);
  }
  await backend.app.get(Poller).pollNow();
}

const get = async (path) => (await backend.http.get(`/v1/${path}`).expect(200)).body.data;
async function feedAndStatus() {
  const { feed, departures } = await get('stations/metropark/departures');
  return `${feed} ${departures[0].status}`;
}

beforeAll(async () => {
  const env = { ...(await settingsFor(service)), GTFS_SOURCE: gtfsFolder(FEED) };
  backend = await startReadyBackend(env, clock);
});
beforeEach(() => void (day += 1));
afterAll(() => backend.close());

test.each([
  ['down', () => new Response('', { status: 503 }), 'answered HTTP 503'],
  ['slow', () => new Response(new ReadableStream()), 'it took over 5 s'],
  ['sending a web page', () => new Response('<html>'), 'HTTP 200 with no data'],
  ['sending too much', () => new Response(' '.repeat(3e6)), 'over the limit of 2 MB'],
  ['sending deep nesting', () => new Response('['.repeat(9e5) + ']'.repeat(9e5)), 'unknown form'],
])('While RailData is %s, the last trains age, and then they return', async (_, fault, reason) => {
  await pollAt('09:50');
  expect(await feedAndStatus()).toBe('Live Late');
  backend.logLines.length = 0;
  await pollAt('09:55', fault);
  expect(backend.logLines.join()).toContain(reason);
  expect(await feedAndStatus()).toMatch(/ Late$/);
  clock.ms = timeOnDay('10:06');
  expect(await feedAndStatus()).toBe('Timetable Late');
  await pollAt('10:07');
  expect(await feedAndStatus()).toBe('Live Late');
});

/** The path to every value in a reply, lists and objects included. */
const pathsIn = (value, path = []) => [
  path,
  ...(typeof value === 'object'
    ? Object.entries(value).flatMap(([key, inner]) => pathsIn(inner, [...path, key]))
    : []),
];

const PUBLISHED = ['getStationMSG', '0', 'MSG_PUBDATE_UTC'];

const junk = fc.oneof(
  fc.constantFrom(
    ...['', ' ', '-1', '1e308', '-1e308', '9'.repeat(20), 'NaN', '__proto__', '\0', '<b>', '*,*'],
    ...['YES', 'CANCELLED', 'A99', '7', '99-Jan-9999 99:99:99 PM', '01-Jan-1970 12:00:00 AM'],
    ...['1/1/9999 9:31:00 AM', '1/1/0001 9:31:00 AM', ...NAMES],
  ),
  fc.jsonValue({ maxDepth: 2 }),
);

test('Replies with mangled fields give sound boards, and fail only with a plain reason', async () => {
  const paths = pathsIn(goodReplies()).filter((path) => path.length > 0);
  const edits = fc.array(fc.tuple(fc.constantFrom(...paths), junk), { minLength: 1, maxLength: 5 });
  let live = 0;
  backend.logLines.length = 0;
  await fc.assert(
    fc.asyncProperty(edits, async (changes) => {
      day += 1;
      await pollAt('09:55', (reply, method) => {
        const replies = { [method]: reply };
        for (const [path, value] of changes) {
          const parent = path.slice(0, -1).reduce((inner, key) => inner?.[key], replies);
          if (parent && typeof parent === 'object') parent[path.at(-1)] = structuredClone(value);
        }
        return replies[method];
      });
      boardReply.parse(await get('stations/metropark/departures'));
      trainsReply.parse(await get('trains'));
      const { stops } = tripReply.parse(await get(`trips/${date().replaceAll('-', '')}-3801`));
      expect(stops.map(({ passed }) => Number(passed)).join('')).toMatch(/^1*0*$/);
      live += Number(stops.some(({ estimatedAt }) => estimatedAt));
    }),
    { seed: 1, numRuns: 100, examples: [[[[PUBLISHED, '1/1/0001 9:31:00 AM']]]] },
  );
  expect(live).toBeGreaterThan(50);
  const failures = backend.logLines.filter((line) => /"(poll|raildata)_failed"/.test(line));
  for (const line of failures) expect(JSON.parse(line).reason).toMatch(/^RailData/);
});

import { connectionsReply, dayConnectionsReply } from '@rail/shared/schemas/connections';
import { readSettings } from '../../src/common/settings/settings';
import { gtfsFiles, gtfsFolder } from '../gtfs-files';
import { describeWithRealData, FakeClock, realDataPath } from '../harness';
import { startReadyBackend } from '../live/backend';
import { summary, trip } from './test-network';

describe('a small railway with CHANGE_MINUTES=2', () => {
  const START = '2027-01-05T09:55:00-05:00';
  const clock = new FakeClock(START);
  let backend;
  const get = (path) => backend.http.get(`/v1/connections${path}`);
  beforeAll(async () => {
    const trips = [
      trip(1, 'A 10:00', 'B 10:20'),
      trip(2, 'B 10:22', 'C 10:40'),
      trip(3, 'A 09:50', 'C 10:30'),
    ];
    const env = { GTFS_SOURCE: gtfsFolder(gtfsFiles({ trips })), CHANGE_MINUTES: '2' };
    backend = await startReadyBackend(env, clock);
  });
  afterEach(() => clock.set(START));
  afterAll(() => backend.close());

  test('a cached list does not outlast its first train', async () => {
    const countAt = async (time) => {
      clock.set(`2027-01-05T${time}-05:00`);
      return (await get('?from=A&to=B')).body.data.connections.length;
    };
    expect([await countAt('09:59:55'), await countAt('10:00:05')]).toEqual([1, 0]);
  });

  test.each([
    '',
    'departAt=2027-01-08T10:00:00-05:00',
    'departAt=2027-01-08T10:00-05:00',
    'departAt=2027-01-08T15:00:00.000Z',
    'departAt=2027-01-08T16:00:00%2B01:00',
    'departAt=2027-01-08T20:30+0530',
    'departAt=2027-01-08T10:00',
    'departAt=2027-01-08%2010:00',
    'arriveBy=2027-01-05T10:40',
  ])('"%s" finds the connection, and its id can be checked', async (time) => {
    const { connections } = (await get(`?from=A&to=C&${time}`).expect(200)).body.data;
    expect(connections.map(summary)).toEqual(['1 A 10:00 B 10:20, 2 B 10:22 C 10:40']);
    const { body } = await get(`/check?id=${connections[0].id}`).expect(200);
    expect(body.data).toMatchObject({ connection: connections[0], problem: null });
  });

  test('a day’s plan is today’s unless a date is given, and is empty beyond the timetable', async () => {
    const plan = async (date) =>
      dayConnectionsReply.parse((await get(`/day?from=A&to=C&date=${date}`).expect(200)).body.data);
    expect(await plan('')).toMatchObject({
      date: '2027-01-05',
      connections: [{ changes: [] }, { changes: [{}] }],
    });
    expect((await plan('2099-12-31')).connections).toEqual([]);
  });

  test.each([
    ['?to=C', 400, /^from: /],
    ['?from=A&to=', 400, /^to: /],
    ['?from=A&to=A', 400, /other than "from"/],
    ['?from=Z&to=C', 404, /"from" station/],
    ['?from=A&to=Z', 404, /"to" station/],
    ['?from=A&to=C&departAt=noon', 400, /^departAt: /],
    ['?from=A&to=C&departAt=2027-01-05', 400, /^departAt: /],
    ['?from=A&to=C&departAt=9999-01-05T10:00Z', 400, /this century/],
    ['?from=A&to=C&arriveBy=2027-02-30T10:00Z', 400, /^arriveBy: /],
    ['?from=A&to=C&arriveBy=2027-01-05T25:00Z', 400, /^arriveBy: /],
    ['?from=A&to=C&departAt=2027-01-05T10:00&arriveBy=2027-01-05T11:00', 400, /not both/],
    ['/day?from=A&to=C&date=tomorrow', 400, /^date: /],
    ['/check?id=A~_zzzz_~20270105-1~A~1~B~2', 404, /no such connection/],
    ['/check', 400, /^id: /],
    ['/check?id=nonsense', 400, /^id: /],
    ['/check?id=A~C~20270105-1~A~1~B~2', 404, /no such connection/],
  ])('%s is refused with its cause', async (path, status, message) => {
    expect((await get(path).expect(status)).body.error.message).toMatch(message);
  });

  test.each(['-1', 'soon', '1000'])('CHANGE_MINUTES=%s stops the start', (CHANGE_MINUTES) => {
    expect(() => readSettings({ OPERATOR: 'mnr', CHANGE_MINUTES })).toThrow('CHANGE_MINUTES');
  });
});

describeWithRealData('the earliest arrivals on real timetables', () => {
  test.each([
    [
      'mnr',
      'mnr/gtfsmnr_2026-06-18.zip',
      [
        ['Grand Central', 'New Canaan', '2026-06-20T21:52-04:00', '23:18', 2],
        ['Wassaic', 'Grand Central', '2026-06-23T08:00-04:00', '10:43', 2],
        ['Poughkeepsie', 'Waterbury', '2026-06-23T08:00-04:00', '13:52', 3],
      ],
    ],
    [
      'njt',
      'njt/rail_2025-10.zip',
      [
        ['Bay Head', 'New York Penn Station', '2025-10-28T08:00-04:00', '10:54', 2],
        ['New York Penn Station', 'Westfield', '2025-10-28T17:30-04:00', '18:28', 2],
      ],
    ],
  ])('%s', async (OPERATOR, zip, answers) => {
    const env = { OPERATOR, GTFS_SOURCE: realDataPath(zip) };
    const { http, close } = await startReadyBackend(env, new FakeClock(answers[0][2]));
    try {
      const { stations } = (await http.get('/v1/stations')).body.data;
      for (const [fromName, toName, departAt, arrival, trains] of answers) {
        const [from, to] = [fromName, toName].map(
          (name) => stations.find((one) => one.name === name).id,
        );
        const search = async (time) =>
          connectionsReply.parse(
            (await http.get('/v1/connections').query({ from, to, ...time })).body.data,
          ).connections;
        const [first] = (await search({ departAt })).sort((a, b) =>
          a.arrivesAt.localeCompare(b.arrivesAt),
        );
        expect([first.arrivesAt.slice(11, 16), first.legs.length]).toEqual([arrival, trains]);
        expect((await search({ arriveBy: first.arrivesAt })).at(-1).arrivesAt).toBe(
          first.arrivesAt,
        );
      }
    } finally {
      await close();
    }
  });
});

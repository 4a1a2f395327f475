import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { connectPostgres } from '@rail/api/common/database/postgres';
import { Poller } from '@rail/api/modules/live/poller';
import { gtfsFiles, gtfsFolder } from '@rail/api/test/gtfs-files';
import { FakeClock, startBackend } from '@rail/api/test/harness';
import { fakeRailData, formatRailDataTime, settingsFor } from '@rail/api/test/njt/raildata-server';
import { retryUntilPasses } from '@rail/stand-in/test/launch';
import { describeWithPostgres, startPostgres } from '../postgres';
import { errorCodeOf, dataOf } from '@rail/stand-in/test/ticket-harness';

const NOW = '2027-01-06T09:55:00-05:00';
const TIMETABLE = gtfsFiles({
  trips: [{ trip_id: 1, block_id: '3801', stopTimes: ['NY 10:00', 'TR 11:00'] }],
  stops: [{ stop_id: 'NY', stop_name: 'NEW YORK PENN STATION' }],
  routes: [{ route_id: 'R', route_short_name: 'NEC' }],
});

/** A way to PostgreSQL on which replies can be held back, with no connection closed. */
async function startStallingProxy({ url, port }) {
  const upstreams = new Set();
  let stuck = false;
  const server = createServer((caller) => {
    const upstream = connect(port, '127.0.0.1');
    upstreams.add(upstream);
    caller.pipe(upstream).pipe(caller);
    if (stuck) upstream.pause();
    for (const socket of [caller, upstream]) socket.on('error', () => {});
    caller.on('close', () => upstream.destroy());
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: url.replace(port, server.address().port),
    stick(on) {
      stuck = on;
      for (const upstream of upstreams) upstream[on ? 'pause' : 'resume']();
    },
    close: () => server.close(),
  };
}

describeWithPostgres('NJ TRANSIT on several backends', () => {
  const clock = new FakeClock(NOW);
  const row = { TRAIN_ID: '3801', SCHED_DEP_DATE: formatRailDataTime(Date.parse(NOW) + 300_000) };
  const service = fakeRailData({
    getTrainSchedule19Rec: () => ({ ITEMS: [{ ...row, SEC_LATE: '0', STATUS: ' ', TRACK: '7' }] }),
  });
  const backends = [];
  let postgres, path, env;

  async function start() {
    const backend = await startBackend(env, { clock, connect: undefined });
    backends.push(backend);
    await retryUntilPasses(() => backend.http.get('/ready').expect(200));
    return backend;
  }
  const expectHealth = ({ http }, facts) =>
    retryUntilPasses(async () => expect(await dataOf(http.get('/health'))).toMatchObject(facts));
  const track = async ({ http }) =>
    (await dataOf(http.get('/v1/stations/new-york-penn/departures'))).departures[0].track;

  beforeAll(async () => {
    postgres = await startPostgres();
    path = await startStallingProxy(postgres);
    const GTFS_SOURCE = gtfsFolder(TIMETABLE);
    env = { ...(await settingsFor(service)), GTFS_SOURCE, DATABASE_URL: path.url };
  });
  afterAll(async () => {
    path?.stick(false);
    await Promise.all(backends.map((backend) => backend.close()));
    path?.close();
    await postgres?.stop();
  });

  test('a takeover costs RailData no call and no token, and the track stays', async () => {
    const first = await start();
    await first.app.get(Poller).pollNow();
    const second = await start();
    await retryUntilPasses(async () => expect(await track(second)).toBe('7'));
    const requests = service.calls.length;

    await backends.shift().close();
    await expectHealth(second, { role: 'poller' });
    await second.app.get(Poller).pollNow();
    expect([await track(second), service.calls.length]).toEqual(['7', requests]);
    clock.advance(60_000);
    await second.app.get(Poller).pollNow();
    expect(service.calls.length).toBeGreaterThan(requests);
    expect(service.count('getToken')).toBe(1);
  });

  test('a database that hangs fails ticket calls, spares boards, and loses no later write', async () => {
    const [backend] = backends;
    const { sql, close } = await connectPostgres(path.url);
    await sql.execute('create table notes (text text)');
    path.stick(true);
    const backup = () => backend.http.get('/v1/backup').auth('token', { type: 'bearer' });
    const [code] = await Promise.all([
      errorCodeOf(backup(), 503),
      expect(sql.transaction(async () => {})).rejects.toThrow(),
      expectHealth(backend, { role: 'poller', cutOff: true }),
    ]);
    expect([code, await track(backend)]).toEqual(['database_unavailable', '7']);

    path.stick(false);
    await sql.execute(`insert into notes values ('kept')`).finally(close);
    expect((await postgres.execute('table notes')).stdout).toContain('kept');
    await expectHealth(backend, { role: 'poller', cutOff: false });
    await backup().expect(401);
  });
});

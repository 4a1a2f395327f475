import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { encodeFeed } from '@rail/api/operators/gtfs/realtime-messages';
import { gtfsFiles, zipBytes } from '@rail/api/test/gtfs-files';
import { moment } from '@rail/api/test/history/feeds';
import { RAILWAY } from '@rail/api/test/history/runs';
import { serveOnLoopback } from '@rail/api/test/loopback';
import { launchServer, retryUntilPasses } from '@rail/stand-in/test/launch';
import known from '../released/0.1.0/known.json';
import { describeWithPostgres, startPostgres } from '../postgres';
import { errorCodeOf, dataOf } from '@rail/stand-in/test/ticket-harness';

const seconds = (time) => Date.parse(moment(0, time)) / 1000;
const leaves = (stopId, time, track) => ({
  stopId,
  departure: { time: seconds(time) },
  railroad: [{ track }],
});
const READS = ['stations/A/departures', 'stations/A/departed', 'stations/C/departures'];
const ALL_READS = [...READS, 'trips/20270129-101', 'stations/A/insights', 'stations', 'alerts'];

/** Twelve earlier runs of train 101, each from track 3 and past B. */
const HISTORY = `${readFileSync(join(__dirname, '../released/0.1.0/database.sql'), 'utf8')}
  insert into recorded_runs select railway, train, number, service_date - 3 * n, seen_at,
    cancelled, stops from recorded_runs, generate_series(1, 3) n;`;

describeWithPostgres('several backends on one PostgreSQL', () => {
  const servers = [];
  /** Who asked the operator for what, in order. */
  const feedRequests = [];
  let postgres, origin, feed, timetable, poller, follower;

  function setFeed(time, ...stopTimeUpdate) {
    const trip = { tripId: 'T1', startDate: '20270129' };
    feed = encodeFeed({ timestamp: seconds(time) }, [
      { id: '101', tripUpdate: { trip, stopTimeUpdate } },
      { id: 'works', alert: { headerText: { translation: [{ text: 'Works' }] } } },
    ]);
  }

  async function start() {
    const name = `backend-${servers.length}`;
    const server = await launchServer({
      OPERATOR: 'gtfs',
      GTFS_SOURCE: `${origin}/timetable`,
      GTFS_RT_SOURCES: `${origin}/${name}`,
      POLL_SECONDS: '0.1',
      CLOCK_START: moment(0, '10:04'),
      DATABASE_URL: postgres.url,
      TICKET_SECRET: known.secret,
    });
    servers.push(server);
    return { ...server, name };
  }

  const health = ({ http }) => dataOf(http.get('/health'));
  const read = ({ http }, path) => dataOf(http.get(`/v1/${path}`));
  // An estimated position moves with each process's own clock.
  const readAll = (server) =>
    Promise.all(ALL_READS.map(async (path) => ({ ...(await read(server, path)), position: null })));
  const expectHealth = (server, facts) =>
    retryUntilPasses(async () => expect(await health(server)).toMatchObject(facts));
  const expectFeedTime = (server, time) =>
    retryUntilPasses(async () =>
      expect((await read(server, 'trains')).updatedAt).toBe(moment(0, time)),
    );

  /** The backends that make the next ten polls. */
  async function pollingBackends() {
    const from = feedRequests.length;
    await retryUntilPasses(() => expect(feedRequests.length).toBeGreaterThan(from + 10));
    return [...new Set(feedRequests.slice(from))].filter((name) => name !== 'timetable');
  }

  beforeAll(async () => {
    postgres = await startPostgres();
    await postgres.execute(HISTORY);
    timetable = zipBytes(gtfsFiles(RAILWAY));
    origin = await serveOnLoopback(({ url }, response) => {
      feedRequests.push(url.slice(1));
      response.end(url === '/timetable' ? timetable : feed);
    });
    setFeed('09:59', leaves('A', '10:00', '3'), leaves('C', '10:30', '5'));
    poller = await start();
  });
  afterAll(async () => {
    await Promise.all(servers.map((server) => server.stop()));
    await postgres?.stop();
  });

  test('a late follower serves all that the poller does, and asks the operator nothing', async () => {
    // The feed no longer has the stop at A, nor the first track at C.
    setFeed('10:01', leaves('C', '10:37', '7'));
    await expectFeedTime(poller, '10:01');
    follower = await start();

    const [atA, departed, atC, trip] = await readAll(follower);
    expect(atA.later[0]).toMatchObject({ track: '3', trackPredicted: true });
    expect(departed.departures[1]).toMatchObject({ tripNumber: '101', track: '3' });
    expect(atC.departures).toContainEqual(
      expect.objectContaining({ track: '7', previousTrack: '5', delayMin: 7 }),
    );
    expect(trip.hints).toMatchObject([{ stationId: 'B', kind: 'MaySkip' }]);
    expect(await readAll(follower)).toEqual(await readAll(poller));
    expect(await health(poller)).toMatchObject({ role: 'poller', matchedShare: 1 });
    expect(await health(follower)).toMatchObject({ role: 'follower', matchedShare: 1 });
    expect(await pollingBackends()).toEqual([poller.name]);
    expect(feedRequests.filter((name) => name === 'timetable')).toHaveLength(1);
  });

  test('when the poller is killed the other takes over, and loses nothing', async () => {
    const before = await readAll(poller);
    await poller.stop('SIGKILL');
    poller = follower;
    await expectHealth(poller, { role: 'poller' });
    expect(await pollingBackends()).toContain(poller.name);
    expect(await readAll(poller)).toEqual(before);
  });

  test('with the database down one goes on polling, and all rejoin when it is back', async () => {
    follower = await start();
    await postgres.crash();
    setFeed('10:02', leaves('C', '10:38', '7'));
    await Promise.all([poller, follower].map((server) => expectHealth(server, { cutOff: true })));
    expect(await pollingBackends()).toEqual([poller.name]);
    await expectFeedTime(poller, '10:02');
    expect(await read(follower, READS[2])).toMatchObject({
      updatedAt: moment(0, '10:01'),
      feed: 'Delayed',
    });
    await follower.http.get('/ready').expect(200);
    const backup = () => follower.http.get('/v1/backup').auth('token', { type: 'bearer' });
    expect(await errorCodeOf(backup(), 503)).toBe('database_unavailable');

    await postgres.start();
    await expectFeedTime(follower, '10:02');
    await expectHealth(poller, { role: 'poller', cutOff: false, unsavedRuns: 0 });
    await backup().expect(401);
  });

  test('a frozen poller is replaced, and on waking follows, onto a new edition', async () => {
    process.kill(poller.pid, 'SIGSTOP');
    timetable = zipBytes(gtfsFiles({ ...RAILWAY, stops: [{ stop_id: 'A', stop_name: 'Alder' }] }));
    setFeed('10:03', leaves('C', '10:39', '7'));
    [poller, follower] = [follower, poller];
    await expectFeedTime(poller, '10:03');
    const from = feedRequests.length;
    process.kill(follower.pid, 'SIGCONT');
    await retryUntilPasses(async () => {
      expect((await read(follower, 'stations')).stations[0].name).toBe('Alder');
      expect(await readAll(follower)).toEqual(await readAll(poller));
    });
    // The freeze may have caught one poll on its way out.
    expect(feedRequests.slice(from).filter((name) => name === follower.name).length).toBeLessThan(
      2,
    );
    expect(await pollingBackends()).toEqual([poller.name]);
  });

  test('a backend that starts with the database down serves, says why, and then follows', async () => {
    await follower.stop();
    await postgres.crash();
    const late = await start();
    await expectFeedTime(late, '10:03');
    expect(late.logLines.join()).toContain(`127.0.0.1:${postgres.port} cannot be reached`);
    await postgres.start();
    await retryUntilPasses(async () => {
      const both = await Promise.all([poller, late].map(health));
      expect(both.map(({ role }) => role).sort()).toEqual(['follower', 'poller']);
    });
    expect(await pollingBackends()).toHaveLength(1);
  });

  test('after all have stopped, the next is ready only on the newest edition and feed', async () => {
    await Promise.all(servers.map((server) => server.stop()));
    timetable = zipBytes(gtfsFiles({ ...RAILWAY, stops: [{ stop_id: 'A', stop_name: 'Ash' }] }));
    setFeed('10:04', leaves('C', '10:40', '7'));
    const next = await start();
    expect((await read(next, 'stations')).stations[0].name).toBe('Ash');
    expect((await read(next, 'trains')).updatedAt).toBe(moment(0, '10:04'));
  });
});

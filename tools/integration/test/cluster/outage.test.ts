import { encodeFeed } from '@rail/api/operators/gtfs/realtime-messages';
import { gtfsFiles, gtfsFolder } from '@rail/api/test/gtfs-files';
import {
  alertEntity,
  cancellation,
  FOUR_STOPS,
  isoAt,
  seconds,
} from '@rail/api/test/live/test-railway';
import { serveOnLoopback } from '@rail/api/test/loopback';
import { launchServer, retryUntilPasses } from '@rail/stand-in/test/launch';
import { dataOf } from '@rail/stand-in/test/ticket-harness';
import { describeWithPostgres, startPostgres } from '../postgres';

describeWithPostgres('an outage of the feed, on PostgreSQL', () => {
  const servers = [];
  const stopAll = () => Promise.all(servers.splice(0).map((server) => server.stop()));
  let postgres;

  afterAll(() => stopAll().then(() => postgres?.stop()));

  test('what was last known outlasts a restart of every backend, for the follower too', async () => {
    postgres = await startPostgres();
    let feed = encodeFeed({ timestamp: seconds('09:30') }, [cancellation(), alertEntity('Works')]);
    const origin = await serveOnLoopback((_, response) =>
      response.writeHead(feed ? 200 : 503).end(feed),
    );
    const env = {
      OPERATOR: 'gtfs',
      GTFS_SOURCE: gtfsFolder(gtfsFiles(FOUR_STOPS)),
      GTFS_RT_SOURCES: `${origin}/live`,
      DATABASE_URL: postgres.url,
      TICKET_SECRET: 's'.repeat(32),
    };
    const startTwo = async (time) => {
      while (servers.length < 2)
        servers.push(await launchServer({ ...env, CLOCK_START: isoAt(time) }));
    };
    await startTwo('09:30');
    await stopAll();
    feed = undefined;
    await startTwo('09:42');

    const lastKnownAt = isoAt('09:30');
    for (const { http } of servers) {
      expect(await dataOf(http.get('/v1/stations/A/departures'))).toMatchObject({
        departures: [{ status: 'Cancelled', basis: 'LastKnown', lastKnownAt }],
        alerts: [{ text: 'Works', lastKnownAt }],
      });
    }
    await retryUntilPasses(async () =>
      expect(await dataOf(servers[1].http.get('/health'))).toMatchObject({
        role: 'follower',
        feeds: [{ name: '/live', problem: expect.stringContaining('503') }],
      }),
    );
  }, 180_000);
});

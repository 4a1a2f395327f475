import { cpSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { PGlite } from '@electric-sql/pglite';
import { Database } from '@rail/api/common/database/database';
import { RailDataQuota } from '@rail/api/operators/njt/raildata-quota';
import { REQUESTS_PER_DAY } from '@rail/api/operators/njt/usage';
import { FakeClock, makeTempDir, startBackend } from '@rail/api/test/harness';
import { serveOnLoopback } from '@rail/api/test/loopback';
import { retryUntilPasses } from '@rail/stand-in/test/launch';
import { describeWithPostgres, startPostgres } from '../postgres';
import { dataOf, riderClient } from '@rail/stand-in/test/ticket-harness';
import known from './0.1.0/known.json';

const RELEASED = join(__dirname, '0.1.0');
/** The database of 0.2.0 is that of 0.1.0, after 0.2.0 has run on it. */
const VERSIONS = ['0.1.0', '0.2.0'];
const dumpOf = (version) => readFileSync(join(__dirname, version, 'database.sql'), 'utf8');
const clock = new FakeClock(known.at);

/** `restore` loads the dump into a database, and gives the settings that name it. */
function testStoredData(restore) {
  let backend, rider;

  beforeAll(async () => {
    const DATA_DIR = makeTempDir();
    cpSync(join(RELEASED, 'timetables'), join(DATA_DIR, 'timetables'), { recursive: true });
    writeFileSync(join(DATA_DIR, 'ticket-secret'), known.secret);
    // The Active ticket can come only from the stored copy, and `activationPending` from the intent.
    const TICKET_OFFICE_URL = await serveOnLoopback((_, response) => {
      const tickets = known.tickets.map((ticket) => ({ ...ticket, revision: 1 }));
      const ready = tickets.filter(({ status }) => status === 'Ready');
      response.end(
        JSON.stringify({ asOf: known.at, tickets: ready, state: 'NeedsConfirmation', error: null }),
      );
    });
    const env = { DATA_DIR, TICKET_OFFICE_URL, GTFS_SOURCE: '/released/timetable.zip' };
    const database = await restore(DATA_DIR);
    backend = await startBackend({ ...env, ...database }, { clock, connect: undefined });
    await retryUntilPasses(() => backend.http.get('/ready').expect(200));
    rider = riderClient(backend, known.email, known.token);
  });
  afterAll(() => backend?.close());

  test('the stored timetable is served while its source is gone', async () => {
    const { stations, lines } = await dataOf(rider.get('stations'));
    expect(stations.map(({ id }) => id)).toEqual(['A', 'B', 'C', 'D', 'W', 'X']);
    expect(lines).toMatchObject([{ name: 'Line R', color: '#0039A6' }]);
    const { departures } = await dataOf(rider.get('stations/A/departures'));
    expect(departures.map((row) => `${row.tripNumber} ${row.scheduledAt}`)).toEqual([
      '101 2027-01-29T10:00:00-05:00',
      '103 2027-01-29T10:03:00-05:00',
      '105 2027-01-29T11:00:00-05:00',
    ]);
    await rider.get('trips/20271224-101').expect(200);
    await rider.get('trips/20271225-101').expect(404);
  });

  test('recorded runs give their hint and their tracks', async () => {
    expect(await dataOf(rider.get('trips/20270129-101'))).toMatchObject({
      hints: [{ stationId: 'B', kind: 'MaySkip', evidenceCount: 3 }],
      trackHistory: Array(3).fill({ stationId: 'A', track: '3' }),
    });
  });

  test('a session opens its tickets, open intent, backup and recovery', async () => {
    expect((await dataOf(rider.get('tickets'))).tickets).toEqual(known.tickets);
    expect(await dataOf(rider.get('backup'))).toMatchObject({
      ciphertext: btoa('sealed on the phone'),
      version: 1,
    });
    await rider.get(`recoveries/${known.recoveryId}`).expect(200);
  });

  test('a spent limit still holds, and a mailed code still works', async () => {
    const email = 'new@example.com';
    await rider.post('sign-in/code', { email }).expect(429);
    await rider.post('sign-in', { email, code: known.code }).expect(200);
  });

  test('RailData’s token and count are taken up', async () => {
    const quota = new RailDataQuota('rider at 127.0.0.1', backend.app.get(Database), clock);
    expect((await quota.update((usage) => usage)).after.token).toBe('made-up-token');
    expect(quota.requestsLeft).toBe(REQUESTS_PER_DAY - 1250);
  });
}

describe.each(VERSIONS)('what version %s stored in DATA_DIR', (version) => {
  testStoredData(async (dataDir) => {
    const folder = join(dataDir, 'database');
    const pglite = new PGlite(folder);
    await pglite.exec(dumpOf(version)).finally(() => pglite.close());
    // A PGlite on another major version of PostgreSQL could not open users' folders.
    expect(readFileSync(join(folder, 'PG_VERSION'), 'utf8')).toBe('19\n');
  });
});

for (const version of VERSIONS)
  describeWithPostgres(`what version ${version} stored in PostgreSQL`, () => {
    let postgres;
    testStoredData(async () => {
      postgres = await startPostgres();
      await postgres.execute(dumpOf(version));
      return { DATABASE_URL: postgres.url };
    });
    afterAll(() => postgres?.stop());
  });

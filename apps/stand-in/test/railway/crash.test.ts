import { setTimeout as sleep } from 'node:timers/promises';
import { connectFolder } from '@rail/api/common/database/connections';
import { connectPostgres } from '@rail/api/common/database/postgres';
import { recordedRuns } from '@rail/api/modules/history/history.tables';
import { gtfsFiles, gtfsFolder } from '@rail/api/test/gtfs-files';
import { scratchFolder } from '@rail/api/test/harness';
import { liveFile, moment, summaryOf } from '@rail/api/test/history/feeds';
import { RAILWAY } from '@rail/api/test/history/runs';
import { launchServer } from '../launch';
import { describeWithPostgres, startPostgres } from '../postgres';

const GTFS_SOURCE = gtfsFolder(gtfsFiles(RAILWAY));

/** The feed of the second half has dropped the earlier stops, so only the database has them. */
const FIRST_HALF = { startsAt: '10:02', polls: ['10:00', '10:01'] };
const SECOND_HALF = { startsAt: '10:42', polls: ['10:40', '10:41'] };
/** No backend was watching when the train came to C. */
const BOTH_HALVES = ['A served 3', 'B skipped', 'C unknown', 'D served'];

/** Runs a backend until it has recorded some polls, and then stops it with a signal. */
async function watch({ startsAt, polls }, database, signal) {
  const live = liveFile();
  live.show(0, polls[0]);
  const { http, stop } = await launchServer({
    OPERATOR: 'gtfs',
    GTFS_SOURCE,
    GTFS_RT_SOURCES: live.path,
    POLL_SECONDS: '0.05',
    CLOCK_START: moment(0, startsAt),
    ...database,
  });
  const data = async (path) => (await http.get(path).expect(200)).body.data;
  try {
    for (const time of polls) {
      live.show(0, time);
      while ((await data('/v1/trains')).updatedAt !== moment(0, time)) await sleep(50);
    }
    while ((await data('/health')).unsavedRuns > 0) await sleep(50);
  } finally {
    await stop(signal);
  }
}

async function storedIn({ sql, close }) {
  return (await sql.select().from(recordedRuns).finally(close)).map(summaryOf);
}

test('a backend killed in mid-run loses nothing that it recorded, and doubles nothing', async () => {
  const DATA_DIR = scratchFolder();
  await watch(FIRST_HALF, { DATA_DIR }, 'SIGKILL');
  await watch(SECOND_HALF, { DATA_DIR }, 'SIGTERM');
  expect(await storedIn(await connectFolder(DATA_DIR))).toEqual([BOTH_HALVES]);
}, 180_000);

describeWithPostgres('history on PostgreSQL', () => {
  let postgres;
  beforeAll(async () => (postgres = await startPostgres()));
  afterAll(() => postgres?.stop());

  test('a poller killed in mid-run, and the one after it, leave all of the run, once', async () => {
    const database = { DATABASE_URL: postgres.url };
    for (const half of [FIRST_HALF, SECOND_HALF]) await watch(half, database, 'SIGKILL');
    expect(await storedIn(await connectPostgres(postgres.url))).toEqual([BOTH_HALVES]);
  }, 180_000);
});

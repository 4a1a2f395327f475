import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { connectPgliteOnDisk } from '@rail/api/common/database/connections';
import { connectPostgres } from '@rail/api/common/database/postgres';
import { recordedRuns } from '@rail/api/modules/history/history.tables';
import { makeTempDir } from '@rail/api/test/harness';
import { liveFile, moment, summaryOf } from '@rail/api/test/history/feeds';
import { backupWriter } from '../backup-writer';
import { startDeployment } from '../deployment';
import { launchServer, spawnServer, retryUntilPasses } from '@rail/stand-in/test/launch';
import { describeWithPostgres, startPostgres } from '../postgres';
import { dataOf } from '@rail/stand-in/test/ticket-harness';

/** The feed of the second half has dropped the earlier stops, so only the database has them. */
const FIRST_HALF = { startsAt: '10:02', polls: ['10:00', '10:01'] };
const SECOND_HALF = { startsAt: '10:42', polls: ['10:40', '10:41'] };
/** No backend was watching when the train came to C. */
const BOTH_HALVES = ['A served 3', 'B skipped', 'C unknown', 'D served'];

let deployment;
beforeAll(async () => (deployment = await startDeployment()));
afterAll(() => deployment.close());

/** Runs a backend until it has recorded some polls, and then until `ending` has stopped it. */
async function recordPolls({ startsAt, polls }, database, ending) {
  const live = liveFile();
  live.show(0, polls[0]);
  const server = await launchServer({
    ...deployment.env,
    GTFS_RT_SOURCES: live.path,
    POLL_SECONDS: '0.05',
    CLOCK_START: moment(0, startsAt),
    ...database,
  });
  const data = (path) => dataOf(server.http.get(path));
  try {
    for (const time of polls) {
      live.show(0, time);
      await retryUntilPasses(async () =>
        expect((await data('/v1/trains')).updatedAt).toBe(moment(0, time)),
      );
    }
    await retryUntilPasses(async () => expect((await data('/health')).unsavedRuns).toBe(0));
    await ending(server);
  } finally {
    await server.stop();
  }
}

/** Records half of a run, and is killed among large writes. Another backend records the rest. */
async function killAndResume(database, kill) {
  let backups;
  await recordPolls(FIRST_HALF, database, async (server) => {
    backups = backupWriter(await deployment.signIn(server));
    await backups.write(server);
    const writing = (async () => {
      while (!(await backups.write(server).catch(() => 'no reply')));
    })();
    await sleep(300);
    await kill(server);
    await writing;
  });
  await recordPolls(SECOND_HALF, database, async (server) => {
    await backups.check(server);
    expect(await server.stop('SIGTERM')).toBe(0);
  });
}

async function storedIn({ sql, close }) {
  return (await sql.select().from(recordedRuns).finally(close)).map(summaryOf);
}

describe('the embedded database', () => {
  let holder, second;
  // Started early, since it must first wait out the lock of a process that might have been killed.
  beforeAll(async () => {
    const env = { ...deployment.env, DATA_DIR: makeTempDir() };
    // What a kill during the very first start leaves behind.
    mkdirSync(join(env.DATA_DIR, 'database'));
    writeFileSync(join(env.DATA_DIR, 'database/PG_VERSION'), '19\n');
    writeFileSync(join(env.DATA_DIR, 'database.unfinished'), '');
    holder = await launchServer(env);
    second = spawnServer(env);
  });
  afterAll(() => Promise.all([holder?.stop(), second?.stop()]));

  test('kill -9 during writes loses nothing that was confirmed, and doubles nothing', async () => {
    const DATA_DIR = makeTempDir();
    await killAndResume({ DATA_DIR }, (server) => server.stop('SIGKILL'));
    expect(await storedIn(await connectPgliteOnDisk(DATA_DIR))).toEqual([BOTH_HALVES]);
  }, 180_000);

  test('one that a kill left half made is made again', async () => {
    await (await deployment.signIn(holder)).get('backup').expect(200);
  });

  test('a second process on one DATA_DIR ends, saying why', async () => {
    expect(await second.exited).toBe(1);
    expect(second.logLines.join()).toMatch(/DATA_DIR \(.*\) is in use by another process/);
  });
});

describeWithPostgres('PostgreSQL', () => {
  let postgres;
  beforeAll(async () => (postgres = await startPostgres()));
  afterAll(() => postgres?.stop());

  test('a crash of both it and the backend during writes loses nothing that was confirmed', async () => {
    await killAndResume({ DATABASE_URL: postgres.url }, async (server) => {
      await Promise.all([server.stop('SIGKILL'), postgres.crash()]);
      await postgres.start();
    });
    expect(await storedIn(await connectPostgres(postgres.url))).toEqual([BOTH_HALVES]);
  }, 180_000);
});

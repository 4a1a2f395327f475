import { execFile } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { connectPgliteOnDisk } from '../../src/common/database/connections';
import { recordedRuns } from '../../src/modules/history/history.tables';
import { gtfsFiles, gtfsFolder } from '../gtfs-files';
import { makeTempDir } from '../harness';
import { feedAt, POLLS, summaryOf, WHOLE_RUN } from './feeds';
import { RAILWAY } from './runs';

const built = (name) => join(__dirname, '../../dist', name);

const env = {
  OPERATOR: 'gtfs',
  GTFS_SOURCE: gtfsFolder(gtfsFiles(RAILWAY)),
  DATA_DIR: makeTempDir(),
};
const command = (name, ...args) =>
  promisify(execFile)(process.execPath, [built(`${name}.command.js`), ...args], { env });

async function stored() {
  const { sql, close } = await connectPgliteOnDisk(env.DATA_DIR);
  return sql.select().from(recordedRuns).orderBy(recordedRuns.serviceDate).finally(close);
}

test('backfill records saved files in header order, names a bad one, and changes nothing twice', async () => {
  const folder = makeTempDir();
  const days = Array.from({ length: 12 }, (_, at) => at + 1);
  for (const day of days) {
    POLLS.forEach((time, at) =>
      writeFileSync(join(folder, `${9 - at}-${day}.pb`), feedAt(day, time)),
    );
  }
  writeFileSync(join(folder, 'notes.txt'), 'Saved in January.');

  const first = await command('backfill', folder);
  expect(first.stdout).toContain('Read 96 files with 12 runs. The history was updated.');
  expect(first.stderr).toMatch(/notes\.txt was left out\. It is not GTFS-Realtime/);
  const rows = await stored();
  expect(rows.map(summaryOf)).toEqual(days.map(() => WHOLE_RUN));

  expect((await command('backfill', folder)).stdout).toContain('already held all of it');
  expect(await stored()).toEqual(rows);

  // Ten runs come before the first prediction.
  expect((await command('backtest')).stdout).toMatch(
    /Station A \(A\)\W+12\W+2\W+2\W+16\.7%\W+100\.0%/,
  );
}, 180_000);

test('backfill says what is wrong with its folder', async () => {
  await expect(command('backfill')).rejects.toThrow('backfill DIR');
  await expect(command('backfill', 'no-such-folder')).rejects.toThrow('is not a folder');
  await expect(command('backfill', makeTempDir())).rejects.toThrow('holds no GTFS-Realtime');
});

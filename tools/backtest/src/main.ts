import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { runMain } from '@rail/api/common/program';
import { EDITIONS, pairWithEdition } from './real-runs/edition';
import { replayRuns } from './real-runs/replay-runs';
import { hintsAsCsv, reportRuns } from './real-runs/report';
import { readRunsFile } from './real-runs/runs-file';
import { reportRecordings } from './recordings/report';

const DEPLOYMENT_BACKTEST = join(__dirname, '../../../apps/api/dist/backtest.command.js');
const USAGE = 'npm run backtest -- --runs FILE --edition first-week|daily [--out FILE]';

async function testRuns({ runs, edition, out }: Record<string, string | undefined>): Promise<void> {
  const chosen = EDITIONS.find((name) => name === edition);
  if (!runs || !chosen) throw new Error(`Name a file of runs and an edition: ${USAGE}`);
  if (out && resolve(out) === resolve(runs)) throw new Error('--out would overwrite the runs.');
  const paired = pairWithEdition(await readRunsFile(runs), chosen);
  // A path that cannot be written should fail before the replay, not after it.
  if (out) await writeFile(out, '');
  const records = await replayRuns(paired);
  reportRuns(records, chosen);
  if (out) await writeFile(out, hintsAsCsv(records));
}

runMain(async () => {
  const text = { type: 'string' } as const;
  const { values, positionals } = parseArgs({
    options: { runs: text, edition: text, out: text },
    allowPositionals: true,
  });
  if (Object.keys(values).length > 0) return testRuns(values);

  const [folder] = positionals;
  if (process.env.OPERATOR?.trim()) {
    const { status } = spawnSync(process.execPath, [DEPLOYMENT_BACKTEST], { stdio: 'inherit' });
    process.exitCode = status ?? 1;
    if (status !== 0 || !folder) return;
  }
  const data = resolve(folder ?? '../shared/data');
  if (!existsSync(data)) {
    throw new Error(`There are no recordings at ${data}. Set OPERATOR to test your own history.`);
  }
  await reportRecordings(data);
});

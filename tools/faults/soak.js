// Runs 10,000 sequences as shards with consecutive seeds, and prints what they met in all.
const { execFile } = require('node:child_process');
const { availableParallelism } = require('node:os');
const { promisify } = require('node:util');

const SHARDS = 20;
const SEQUENCES_PER_SHARD = 500;

const firstSeed = Number(process.env.FAULT_SEED ?? 1);
const jobs = Number(process.env.FAULT_JOBS ?? availableParallelism());
const seeds = Array.from({ length: SHARDS }, (_, shard) => firstSeed + shard);
const totals = {};

async function runShard(seed) {
  const settings = `FAULT_SEED=${seed} FAULT_SEQUENCES=${SEQUENCES_PER_SHARD}`;
  const env = { ...process.env, FAULT_SEED: seed, FAULT_SEQUENCES: SEQUENCES_PER_SHARD };
  const jest = [
    '--experimental-vm-modules',
    require.resolve('jest/bin/jest'),
    'test/faults.test.ts',
  ];
  try {
    const { stdout } = await promisify(execFile)(process.execPath, jest, { env, cwd: __dirname });
    for (const [event, count] of Object.entries(JSON.parse(stdout)))
      totals[event] = (totals[event] ?? 0) + count;
    console.log(`Passed: ${settings}`);
  } catch (error) {
    console.error(`Failed: ${settings}\n${error.message}`);
    process.exitCode = 1;
  }
}

async function runRemainingShards() {
  while (seeds.length > 0) await runShard(seeds.shift());
}

Promise.all(Array.from({ length: jobs }, runRemainingShards)).then(() => console.log(totals));

import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { chmodSync, readdirSync, rmSync, statfsSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { makeTempDir } from '@rail/api/test/harness';

const mountArgs = (path, megabytes, then) => [
  '--mount',
  'sh',
  '-c',
  `mount -t tmpfs -o size=${megabytes}m none "$0" && ${then}`,
  path,
];

/** `describe`, skipped with a reason where this user may not mount a file system. */
export function describeWithSmallDisk(name, tests) {
  if (spawnSync('unshare', mountArgs(tmpdir(), 1, 'true')).status === 0)
    return describe(name, tests);
  process.stderr.write(`Skipped, because a tmpfs cannot be mounted here: ${name}\n`);
  describe.skip(name, tests);
}

/** A tmpfs at `path` that only programs run behind `enter` see. It goes when this process does. */
export async function smallDisk(megabytes) {
  const path = makeTempDir();
  chmodSync(path, 0o755);
  const holder = spawn('unshare', mountArgs(path, megabytes, 'echo && exec cat'));
  await once(holder.stdout, 'data');
  const fromOutside = `/proc/${holder.pid}/root${path}`;
  const filler = `${fromOutside}/filler`;
  return {
    path,
    enter: ['nsenter', `--target=${holder.pid}`, '--mount'],
    list: (folder) => readdirSync(`${fromOutside}/${folder}`),
    fill(bytesLeft = 0) {
      const { bavail, bsize } = statfsSync(fromOutside);
      writeFileSync(filler, Buffer.alloc(bavail * bsize - bytesLeft));
    },
    free: () => rmSync(filler),
    async remove() {
      holder.stdin.end();
      await once(holder, 'exit');
    },
  };
}

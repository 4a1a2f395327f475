import { randomBytes } from 'node:crypto';
import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { connectPgliteOnDisk } from '../src/common/database/connections';
import { Database } from '../src/common/database/database';
import { Log } from '../src/common/log';
import { accounts } from '../src/modules/accounts/accounts.tables';
import { BackupRepository } from '../src/modules/backup/backup.repository';
import { makeTempDir } from './harness';

const megabytesIn = (folder) =>
  readdirSync(folder, { recursive: true }).reduce(
    (sum, name) => sum + statSync(join(folder, name)).size / 1e6,
    0,
  );

test('rewriting a 2 MB backup 150 times reuses the embedded database’s space', async () => {
  const folder = makeTempDir();
  const logLines = [];
  const database = new Database(
    () => connectPgliteOnDisk(folder),
    new Log((line) => logLines.push(line)),
  );
  try {
    const [{ id }] = await database.run((db) =>
      db.insert(accounts).values({ emailHash: 'a' }).returning(),
    );
    const backups = new BackupRepository(database);
    const before = megabytesIn(folder);
    let ciphertext;
    for (let version = 0; version < 150; version += 1) {
      ciphertext = randomBytes(1_500_000).toString('base64');
      await backups.replace(id, ciphertext, version);
    }
    expect(await backups.read(id)).toEqual({ ciphertext, version: 150 });
    expect(megabytesIn(folder) - before).toBeLessThan(80);
    expect(logLines).toEqual([]);
  } finally {
    await database.onApplicationShutdown();
  }
}, 300_000);

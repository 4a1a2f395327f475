import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { Database } from '@rail/api/common/database/database';
import { makeTempDir } from '@rail/api/test/harness';
import { dataOf, startTicketHarness } from '../ticket-harness';

const DATA_DIR = join(makeTempDir(), 'new');
const SECRET_FILE = join(DATA_DIR, 'ticket-secret');
const ANOTHER = { TICKET_SECRET: 'x'.repeat(32) };

let harness, rider;
beforeAll(async () => {
  harness = await startTicketHarness({ TICKET_SECRET: '', DATA_DIR });
  rider = await harness.signIn();
  await rider.put('backup', { ciphertext: 'AAAA', version: 0 }).expect(200);
});
afterAll(() => harness.close());

async function backupUnder(env) {
  const backend = await harness.startAnotherBackend(env);
  await backend.app.get(Database).open();
  return (await dataOf(rider.via(backend).get('backup'))).ciphertext;
}

test('without a secret one is made once and kept, so a session outlives a restart', async () => {
  expect(await backupUnder({})).toBe('AAAA');
  expect(readdirSync(DATA_DIR).filter((name) => name.includes('secret'))).toEqual([
    'ticket-secret',
  ]);
  expect(statSync(SECRET_FILE).mode & 0o077).toBe(0);
});

test('after a generated secret another is refused, with the way to keep the first', async () => {
  await expect(backupUnder(ANOTHER)).rejects.toThrow(SECRET_FILE);
  await expect(backupUnder({ ...ANOTHER, DATA_DIR: makeTempDir() })).rejects.toThrow('not the one');
  await expect(backupUnder({ DATA_DIR: makeTempDir() })).rejects.toThrow('not the one');
  expect(await backupUnder({ TICKET_SECRET: readFileSync(SECRET_FILE, 'utf8') })).toBe('AAAA');
});

test('a database that never recorded its generated secret is protected too', async () => {
  const forget = () => harness.database.sql.execute('delete from secret_checks');
  await forget();
  await expect(backupUnder(ANOTHER)).rejects.toThrow(SECRET_FILE);
  expect(await backupUnder({})).toBe('AAAA');

  await rider.buy();
  await forget();
  await expect(backupUnder({ ...ANOTHER, DATA_DIR: makeTempDir() })).rejects.toThrow('not the one');
  expect(await backupUnder({})).toBe('AAAA');
});

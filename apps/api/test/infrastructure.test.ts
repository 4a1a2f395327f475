import { sql } from 'drizzle-orm';
import { Database } from '../src/common/database/database';
import { readSettings } from '../src/common/settings/settings';
import { startBackend } from './harness';

let backend;
beforeAll(async () => {
  backend = await startBackend({ GTFS_SOURCE: 'no-such-timetable.zip' });
});
afterAll(() => backend.close());

test('an unknown address gets the error envelope and the server’s time', async () => {
  const reply = await backend.http.get('/v1/nowhere').expect(404);
  expect(reply.body).toEqual({ error: { code: 'not_found', message: 'Not Found' } });
  expect(Date.parse(reply.headers['x-server-time'])).toBeGreaterThan(0);
});

test('the OpenAPI document is served', async () => {
  const reply = await backend.http.get('/v1/openapi.json').expect(200);
  expect(reply.body.openapi).toMatch(/^3\./);
});

test('a failed query is a 503 whose parameters reach no log', async () => {
  const query = backend.app.get(Database).run((db) => db.execute(sql`select ${'hidden'} from no`));
  await expect(query).rejects.toMatchObject({ status: 503, code: 'database_unavailable' });
  expect(backend.logLines.join()).toContain('42P01');
  expect(backend.logLines.join()).not.toContain('hidden');
});

test('wrong settings are named, and their values are not', () => {
  const read = () => readSettings({ OPERATOR: 'gtfs', PORT: 'abc', DATABASE_URL: 'hidden' });
  expect(read).toThrow(/PORT[^]*DATABASE_URL/);
  expect(read).not.toThrow(/hidden/);
});

import { execFile } from 'node:child_process';
import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, relative } from 'node:path';
import { promisify } from 'node:util';
import { launchServer, WEB_DIR } from '@rail/stand-in/test/launch';
import { version } from '../../../package.json';

const run = promisify(execFile);
const CHECKOUT = join(__dirname, '../../..');
const elsewhere = mkdtempSync(join(tmpdir(), 'rail-installed-'));
const command = join(elsewhere, 'node_modules/.bin/rail-ticket-departures');

beforeAll(async () => {
  // The checkout is built already, and other tests read what a second build would replace.
  await run('npm', ['pack', '--ignore-scripts', '--pack-destination', elsewhere], {
    cwd: CHECKOUT,
  });
  writeFileSync(join(elsewhere, 'package.json'), '{}');
  const tarball = `./rail-ticket-departures-${version}.tgz`;
  await run('npm', ['install', '--prefer-offline', '--no-audit', tarball], { cwd: elsewhere });
}, 300_000);

afterAll(() => rmSync(elsewhere, { recursive: true, force: true }));

test('the installed command gives its help and its version', async () => {
  expect((await run(command, ['--help'])).stdout).toContain('Usage: rail-ticket-departures');
  expect((await run(command, ['--version'])).stdout).toBe(`${version}\n`);
});

test.each([
  ['serve', 'There is no command "serve". Try --help.'],
  ['--port', 'There is no option "--port". Settings are environment variables: try --help.'],
])('the installed command refuses %s, and says why', async (argument, reason) => {
  await expect(run(command, [argument])).rejects.toMatchObject({ code: 2, stderr: `${reason}\n` });
});

test('in production with no operator, the installed command says so', async () => {
  const env = { PATH: process.env.PATH, NODE_ENV: 'production' };
  await expect(run(command, { env })).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/missing or wrong:.+OPERATOR/s),
  });
});

test('the installed command serves boards and every file of the web build', async () => {
  const { http, stop } = await launchServer({}, command);
  try {
    const { stations } = (await http.get('/v1/stations').expect(200)).body.data;
    const board = await http.get(`/v1/stations/${stations[0].id}/departures`).expect(200);
    expect([...board.body.data.departures, ...board.body.data.later]).not.toEqual([]);

    const files = readdirSync(WEB_DIR, { recursive: true, withFileTypes: true })
      .filter((entry) => entry.isFile())
      .map((entry) => relative(WEB_DIR, join(entry.parentPath, entry.name)));
    expect(files).toContain('index.html');
    for (const file of files) await http.get(encodeURI(`/${file}`)).expect(200);
  } finally {
    await stop();
  }
});

import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { WEB_DIR } from '@rail/stand-in/test/launch';
import { openBoard } from '../board-helpers';
import { expect, auditScreen, test } from '../fixtures';

test('a link that leads nowhere offers the way back to the five tabs', async ({ page }) => {
  await page.goto('/no-such-page');
  await expect(page.getByRole('heading', { name: 'Page not found' })).toBeVisible();
  await auditScreen(page, 'not-found');
  await page.getByRole('button', { name: 'Go to Departures' }).click();
  await expect(page.getByRole('tab')).toHaveText([
    /Departures/,
    /Radar/,
    /Tickets/,
    /Passport/,
    /Settings/,
  ]);
  await auditScreen(page, 'first-launch');
});

test('the scripts that the board needs come to less than 700 kB gzipped', async ({
  page,
  server,
}) => {
  await openBoard(page, 'Larkhaven Union');
  const train = page.getByRole('button', { name: /, Train / }).first();
  await expect(train).toBeVisible();

  const scripts = (await server.http.get('/')).text.match(/(?<=<script src=")[^"]+/g);
  await page.route(
    ({ pathname }) => pathname.endsWith('.js') && !scripts.includes(pathname),
    (route) => route.abort(),
  );
  await page.reload();
  await expect(train).toBeVisible();
  const sizes = scripts.map((path) => gzipSync(readFileSync(join(WEB_DIR, path))).length);
  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThan(700_000);
});

test('scripts are sent compressed', async ({ server }) => {
  const entry = (await server.http.get('/')).text.match(/[^"]+entry-\w+\.js/)[0];
  await server.http.get(entry).set('accept-encoding', 'gzip').expect('content-encoding', 'gzip');
});

test('until its scripts have run, the page shows the splash screen in the rider’s theme', async ({
  page,
}) => {
  await page.route('**/*.js', (route) => route.abort());
  for (const [colorScheme, canvas] of [
    ['light', 'rgb(230, 255, 251)'],
    ['dark', 'rgb(11, 18, 32)'],
  ]) {
    await page.emulateMedia({ colorScheme });
    const mark = page.waitForResponse('**/mark.png');
    await page.goto('/tickets');
    expect((await mark).ok()).toBe(true);
    await expect(page).toHaveTitle('Rail Ticket Departures');
    await expect(page.locator('body')).toHaveCSS('background-color', canvas);
  }
});

import { join } from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import { test as base, expect } from '@playwright/test';
import { launchServer, WEB_DIR } from '@rail/stand-in/test/launch';

export { expect };

/** Each worker gets a stand-in that serves the web build. `serverEnv` gives a file its own. */
export const test = base.extend({
  serverEnv: [{}, { option: true, scope: 'worker' }],
  server: [
    async ({ serverEnv }, use) => {
      const server = await launchServer({ WEB_DIR, ...serverEnv });
      await use(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],
  baseURL: ({ server }, use) => use(server.url),
});

/** Sets the browser's text size to 200%. Call it before the page loads. */
export async function doubleTextSize(page) {
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
}

/** Checks the screen with axe and for 44-point targets, and keeps a picture in `.cache/screens`. */
export async function inspect(page, name) {
  await page.evaluate(() => document.fonts.ready);
  await page.screenshot({
    path: join(__dirname, `../../.cache/screens/${name}.png`),
    animations: 'disabled',
  });
  const { violations } = await new AxeBuilder({ page }).analyze();
  const faults = violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  expect(faults).toEqual([]);

  const small = await page
    .locator(
      'button, a, input, [role=button], [role=tab], [role=radio], [role=checkbox], [role=switch]',
    )
    .evaluateAll((targets) =>
      targets
        .filter((target) => target.offsetWidth > 0 && !target.closest('[aria-hidden=true]'))
        .filter((target) => Math.min(target.offsetWidth, target.offsetHeight) < 44)
        .map((target) => target.outerHTML.slice(0, 200)),
    );
  expect(small).toEqual([]);
}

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

/** Checks the screen with axe, for 44-point targets and for text cut off at the side. Keeps a picture in `.cache/screens`. */
export async function auditScreen(page, name) {
  await page.evaluate(() => document.fonts.ready);
  await page.screenshot({
    path: join(__dirname, `../../.cache/screens/${name}.png`),
    animations: 'disabled',
  });
  // Every rule runs. These settings only skip a second tab, and the details of what passed.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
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

  const cutOff = await page.locator('[dir=auto]:not(input):visible').evaluateAll((texts) =>
    texts
      // A map and a strip of chips may run past the side: they are there to be moved.
      .filter((text) => !text.closest('[aria-hidden=true], [data-testid=strip]'))
      .filter(
        (text) =>
          text.getBoundingClientRect().right > innerWidth ||
          text.scrollWidth > text.clientWidth + 1,
      )
      .map((text) => text.textContent),
  );
  expect(cutOff).toEqual([]);
}

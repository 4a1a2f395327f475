import { expect, inspect, test } from '../fixtures';

test('a link that leads nowhere offers the way back to the five tabs', async ({ page }) => {
  await page.goto('/no-such-page');
  await expect(page.getByRole('heading', { name: 'Page not found' })).toBeVisible();
  await inspect(page, 'not-found');
  await page.getByRole('button', { name: 'Go to Departures' }).click();
  await expect(page.getByRole('tab')).toHaveText([
    /Departures/,
    /Radar/,
    /Tickets/,
    /Passport/,
    /Settings/,
  ]);
  await inspect(page, 'first-launch');
});

import { doubleTextSize, auditScreen, test } from '../fixtures';
import { visitTrainScreens } from '../visit-screens';

test.use({
  serverEnv: { CLOCK_START: '2027-01-06T13:00:00Z' },
  viewport: { width: 320, height: 700 },
});
test.slow();

// Contrast does not depend on the size of the text, nor fit on its colour, so two tours cover all four.
test('every screen about trains fits 320 points', async ({ page, server }) => {
  await visitTrainScreens(page, server, (name) => auditScreen(page, `${name}-narrow`));
});

test('every screen about trains fits 320 points in the dark, at 200% text', async ({
  page,
  server,
}) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await doubleTextSize(page);
  await visitTrainScreens(page, server, (name) => auditScreen(page, `${name}-large-dark`));
});

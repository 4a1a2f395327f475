import { postControl } from '@rail/stand-in/test/seed-tickets';
import { subscribe } from '../account-helpers';
import { auditScreen, doubleTextSize, expect, test } from '../fixtures';
import { barcode, button, cards, openWith, scanScreen } from '../ticket-helpers';

test.use({ serverEnv: { CLOCK_START: '2027-01-06T13:00:00Z' } });

const COMMUTER = [
  { product: 'ten-trip', farePeriod: 'OffPeak' },
  { product: 'monthly', month: 'next' },
];

test('an Active ticket is one tap from the detail, its map, a sheet and the timetable', async ({
  page,
  server,
}) => {
  const [ticket] = await openWith(page, server, { active: 1 });
  const { departures } = (await server.http.get('/v1/stations/larkhaven-union/departures')).body
    .data;
  async function expectOneTap(name, within = page) {
    const shortcut = within.getByRole('button', { name: 'Show active ticket' });
    await expect(shortcut).toBeInViewport();
    await auditScreen(page, `one-tap-${name}`);
    await shortcut.click();
    await expect(barcode(page)).toBeVisible();
    await expect
      .poll(async () => Buffer.from((await scanScreen(page))?.bytes ?? []).toString('base64'))
      .toBe(ticket.barcodePayload);
    await button(page, 'Back').click();
  }

  await page.goto('/timetable?stationId=larkhaven-union');
  await expectOneTap('timetable');
  await page.goto(`/trip/${departures.at(-1).tripId}?stationId=larkhaven-union`);
  await expect(page.getByRole('list', { name: 'Stops' })).toBeVisible();
  await expectOneTap('detail');
  await page.getByRole('button', { name: /^Explain/ }).click();
  await subscribe(page);
  await expect(page.locator('polyline').first()).toBeAttached();
  await expectOneTap('map');
  await page.getByRole('button', { name: /^Explain/ }).click();
  await expectOneTap('sheet', page.getByRole('dialog'));
});

for (const look of ['light', 'dark', 'large']) {
  test(`a ten-trip is activated for three, with Back and Stop in mid-batch (${look})`, async ({
    page,
    server,
  }) => {
    if (look === 'large') await doubleTextSize(page);
    else await page.emulateMedia({ colorScheme: look });
    const [first] = await openWith(page, server, ...COMMUTER);
    await auditScreen(page, `stack-${look}`);
    await button(page, 'Activate').click();
    await button(page, 'More riders').click();
    await button(page, 'More riders').click();
    await auditScreen(page, `stack-confirm-${look}`);

    await postControl(server, 'tickets', {
      operatorTicketId: first.operatorTicketId,
      event: 'activate',
    });
    const held = new Promise((resolve) => void page.route('**/v1/tickets/*/activate', resolve));
    await button(page, 'Confirm 3 activations').click();
    const request = await held;
    await button(page, 'Back').click();
    await expect(page.getByText('Activating 2 of 3')).toBeVisible();
    await auditScreen(page, `stack-waiting-${look}`);
    await button(page, 'Stop the one not yet sent').click();
    await request.continue();
    await button(page, 'See results').click();
    await expect(page.getByText(/^Already activated at/)).toBeVisible();
    await auditScreen(page, `stack-results-${look}`);
    await button(page, 'Done').click();

    await page.getByRole('radio', { name: 'Ready' }).click();
    await expect(page.getByText('8 of 10 left')).toBeVisible();
    await cards(page, 'Ready').click();
    await button(page, 'Show the barcode anyway').click();
    await button(page, 'Buy again').scrollIntoViewIfNeeded();
    await expect(page.getByText(/^Not activated\. This barcode/)).toBeInViewport();
    await auditScreen(page, `stack-revealed-${look}`);
  });
}

test('the selection’s button is clear of the tab bar at every size, also after Back', async ({
  page,
  server,
}) => {
  await openWith(page, server, { tickets: 4, active: 1 });
  for (const index of [0, 1, 2]) await page.getByRole('checkbox').nth(index).click();
  const activate = button(page, 'Activate 3 tickets');
  for (const [width, height] of [
    [390, 844],
    [320, 568],
  ]) {
    await activate.click();
    await page.setViewportSize({ width, height });
    await button(page, 'Back').click();
    await expect(activate).toBeInViewport({ ratio: 1 });
    const [own, tabs] = [
      await activate.boundingBox(),
      await page.getByRole('navigation').boundingBox(),
    ];
    expect(own.y + own.height).toBeLessThan(tabs.y);
    await auditScreen(page, `tickets-selected-${width}`);
  }
});

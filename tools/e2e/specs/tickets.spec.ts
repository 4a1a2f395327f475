import { readFileSync } from 'node:fs';
import { activationsOf, postControl } from '@rail/stand-in/test/seed-tickets';
import { doubleTextSize, expect, auditScreen, test } from '../fixtures';
import { barcode, button, cards, heading, openWith, scanScreen } from '../ticket-helpers';

test('Acceptance check 7: of three tickets, the one that fails stays Ready with its reason', async ({
  page,
  server,
}) => {
  const tickets = await openWith(page, server, { tickets: 3 });
  await postControl(server, 'faults', {
    operatorTicketId: tickets[1].operatorTicketId,
    fault: 'refuse',
  });
  for (const box of await page.getByRole('checkbox').all()) await box.click();
  await auditScreen(page, 'tickets-selected');
  const selection = await button(page, 'Activate 3 tickets').boundingBox();
  expect(selection.y + selection.height).toBeLessThan(
    (await page.getByRole('tablist').boundingBox()).y,
  );
  await button(page, 'Activate 3 tickets').click();
  await expect(heading(page, '3 tickets for 3 riders')).toBeVisible();
  await auditScreen(page, 'activate-confirm');
  expect(await activationsOf(server, tickets)).toEqual([0, 0, 0]);

  await button(page, 'Confirm 3 activations').dblclick();
  await expect(page.getByText('2 of 3 tickets active')).toBeVisible();
  await auditScreen(page, 'activate-results');
  expect(await activationsOf(server, tickets)).toEqual([1, 0, 1]);
  await button(page, 'Done').click();
  await expect(cards(page, 'Active')).toHaveCount(2);
  await page.getByRole('radio', { name: 'Ready' }).click();
  await expect(cards(page, '\\w+')).toHaveCount(1);
  await expect(page.getByRole('alert')).toHaveText(/Not activated\. \w+/);
  await auditScreen(page, 'tickets-refused');
});

test('Acceptance check 8: in airplane mode the barcode and countdown show, and Activate is disabled', async ({
  page,
  context,
  server,
}) => {
  const [active] = await openWith(page, server, { tickets: 2, active: 1, barcodeFormat: 'QR' });
  // After the restart, a barcode can come only from the browser's own store.
  await page.route('**/v1/**', (route) => route.abort());
  await page.goto('/', { waitUntil: 'networkidle' });
  await expect(page.getByRole('timer')).toBeVisible();
  await page.waitForFunction(() =>
    ['drawBarcode', 'tickets', 'activate'].every((chunk) =>
      performance.getEntriesByType('resource').some(({ name }) => name.includes(chunk)),
    ),
  );
  await context.setOffline(true);
  await page.getByRole('tab', { name: 'Tickets' }).click();
  await expect(barcode(page)).toBeVisible();
  await expect(button(page, 'Activate')).toBeDisabled();
  await expect(page.getByText('Activating needs a connection')).toBeVisible();
  await auditScreen(page, 'tickets-offline');
  expect(Buffer.from((await scanScreen(page)).bytes).toString('base64')).toBe(
    active.barcodePayload,
  );

  await page.getByRole('button', { name: /^Show active ticket/ }).click();
  await expect(heading(page, 'Ticket')).toBeVisible();
  await expect(barcode(page)).toBeVisible();
  const countdown = page.getByRole('timer');
  await expect(countdown).toHaveText(/^2:4\d:\d\d$/);
  await expect(countdown).not.toHaveText(await countdown.innerText());
  await auditScreen(page, 'ticket-active');

  await page.clock.setSystemTime(Date.now() + 86_400_000);
  await expect(countdown).not.toHaveText(await countdown.innerText());
  await expect(countdown).toHaveText(/^2:4\d:\d\d$/);
});

test('Field case 27: a decoder reads the exact bytes of each format from the screen, in the dark theme', async ({
  page,
  server,
}) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  const tickets = await openWith(page, server, { tickets: 3, active: 3 });
  await auditScreen(page, 'tickets-dark');
  await page.getByRole('button', { name: /^Show 3 active tickets/ }).click();

  const formats = [];
  for (let place = 1; place <= 3; place += 1) {
    await expect(heading(page, `${place} of 3`)).toBeVisible();
    await expect(barcode(page).locator('path')).toBeVisible();
    await auditScreen(page, `ticket-dark-${place}`);
    const number = await page
      .getByText(/^Ticket T-\S+$/)
      .filter({ visible: true })
      .innerText();
    const ticket = tickets.find(({ operatorTicketId }) => number.includes(operatorTicketId));
    const found = await scanScreen(page);
    expect(Buffer.from(found.bytes).toString('base64')).toBe(ticket.barcodePayload);
    expect(Math.max(...found.bytes)).toBeGreaterThan(0x7f);
    formats.push(found.format);

    await page.mouse.move(320, 400);
    await page.mouse.down();
    await page.mouse.move(80, 410, { steps: 8 });
    await page.mouse.up();
  }
  expect(formats.sort().join()).toMatch(/^Aztec\w*,PDF417,QRCode$/);
});

test('a lost reply reads Checking activation until the office’s status settles it', async ({
  page,
  server,
}) => {
  const [ticket] = await openWith(page, server, { product: 'monthly' });
  await button(page, 'Activate').click();
  await page.route('**/activate', async (route) => {
    await route.fetch();
    await page.route('**/v1/tickets**', (read) => read.abort());
    await page.route('**/v1/tickets/*', (read) => read.abort());
    await route.abort();
  });
  await button(page, 'Confirm activation').click();
  await expect(page.getByText('Checking the activation')).toBeVisible();
  await auditScreen(page, 'activate-checking');

  await page.goto(`/ticket/${ticket.id}`);
  await expect(page.getByText('Not confirmed')).toBeVisible();
  await auditScreen(page, 'ticket-checking');
  await page.unrouteAll();
  await expect(page.getByRole('timer')).toHaveText('29 days');
  expect(await activationsOf(server, [ticket])).toEqual([1]);
});

test('a pass downloads, a double tap on Activate confirms nothing, and a refund shows', async ({
  page,
  server,
}) => {
  const [{ operatorTicketId }] = await openWith(page, server, { expiresInMinutes: 600 });
  await expect(page.getByText(/^Use it soon: it expires/)).toBeVisible();
  await auditScreen(page, 'tickets-expiring');
  await button(page, 'Add to Wallet').click();
  const download = page.waitForEvent('download');
  await page.getByRole('dialog').getByRole('button', { name: 'Add to Wallet' }).click();
  expect(readFileSync(await (await download).path(), 'latin1')).toMatch(/^PK.*pass\.json/s);
  await expect(page.getByText('Check your wallet')).toBeVisible();
  await auditScreen(page, 'wallet-sheet');
  await button(page, 'Close').click();

  await cards(page, 'Ready').click();
  await expect(page.getByText('Not activated')).toBeVisible();
  await auditScreen(page, 'ticket-ready');
  await button(page, 'Activate').dblclick({ delay: 50 });
  await expect(button(page, 'Confirm activation')).toBeEnabled();
  await button(page, 'Back').click();
  await expect(heading(page, 'Ticket')).toBeVisible();
  await button(page, 'Back').click();
  await postControl(server, 'tickets', { operatorTicketId, event: 'refund' });
  await button(page, 'Refresh tickets').click();
  await cards(page, 'Refunded').click();
  await expect(page.getByText('Not valid for travel', { exact: true })).toBeVisible();
  await expect(barcode(page)).toBeHidden();
  await auditScreen(page, 'ticket-refunded');
});

test('every ticket screen fits a small phone with text at 200%', async ({ page, server }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await doubleTextSize(page);
  await page.goto('/tickets');
  await expect(heading(page, 'No tickets yet')).toBeVisible();
  await auditScreen(page, 'tickets-empty-large');

  const origin = 'Newark Liberty International Airport';
  await openWith(page, server, { tickets: 2, active: 1, origin, riders: 2 });
  const steps = {
    'tickets-large': () => cards(page, 'Active').scrollIntoViewIfNeeded(),
    'ticket-large': () => cards(page, 'Ready').click(),
    'activate-large': () => button(page, 'Activate').click(),
    'activate-results-large': () => button(page, 'Confirm activation').click(),
    'ticket-active-large': () => button(page, 'Show ticket').click(),
  };
  for (const [name, step] of Object.entries(steps)) {
    await step();
    await auditScreen(page, name);
  }
  await expect(page.getByRole('timer')).toBeVisible();
});

test('in a tunnel nothing is sent, Try again asks anew, and a ticket that may be over says so', async ({
  page,
  server,
}) => {
  const tickets = await openWith(page, server, {});
  const blockApi = () => page.route('**/v1/**', (route) => route.abort());
  await button(page, 'Activate').click();
  await blockApi();
  await button(page, 'Confirm activation').click();
  await expect(page.getByText('Not sent')).toBeVisible();
  await auditScreen(page, 'activate-not-sent');
  await page.unrouteAll();
  await button(page, 'Try again').click();
  await expect(button(page, 'Confirm activation')).toBeEnabled();
  expect(await activationsOf(server, tickets)).toEqual([0]);
  await button(page, 'Confirm activation').click();
  await expect(page.getByText('Your ticket is active')).toBeVisible();

  await page.goto('/health');
  await blockApi();
  await page.clock.setSystemTime(Date.now() + 86_400_000);
  await page.goto('/tickets');
  await expect(page.getByText('Statuses may be out of date')).toBeVisible();
  await auditScreen(page, 'tickets-unconfirmed');
  await cards(page, 'Expired, time unconfirmed').click();
  await button(page, 'Show the barcode anyway').click();
  await expect(barcode(page)).toBeVisible();
  await expect(page.getByText(/^Ended .+, \d\d:\d\d$/).filter({ visible: true })).toBeVisible();
  await auditScreen(page, 'ticket-unconfirmed');

  for (const [path, text] of [
    ['/ticket/none', 'This ticket is not on this phone'],
    ['/activate?ids=none', 'Nothing to activate'],
  ]) {
    await page.goto(path);
    await expect(heading(page, text)).toBeVisible();
    await auditScreen(page, text.toLowerCase().replaceAll(' ', '-'));
  }
});

test('a ruined ticket database is set aside, and the tickets are fetched again', async ({
  page,
  server,
}) => {
  await openWith(page, server, { active: 1 });
  await page.goto('/health');
  const corruptDatabase = () =>
    page.evaluate(async () => {
      const folder = await (
        await navigator.storage.getDirectory()
      ).getDirectoryHandle('expo-sqlite');
      for await (const file of folder.values()) {
        // The browser's SQLite keeps a header of its own in the first 4,096 bytes.
        if ((await file.getFile()).size <= 4096) continue;
        const writer = await file.createWritable({ keepExistingData: true });
        await writer.write({ type: 'write', position: 4096, data: 'rubbish'.repeat(20) });
        await writer.close();
      }
    });
  // The closed page's worker holds the files for a moment.
  await expect(corruptDatabase).toPass();
  await page.goto('/tickets');
  await expect(page.getByText('The ticket storage on this phone was damaged')).toBeVisible();
  await expect(barcode(page)).toBeVisible();
  await auditScreen(page, 'tickets-started-over');
});

import { sellAndRecoverTickets } from '@rail/stand-in/test/accounts';
import { signIn } from '../account-helpers';
import { chooseStation, departureRow, openBoard } from '../board-helpers';
import { auditScreen, doubleTextSize, expect, test } from '../fixtures';
import { button, getData } from '../page-helpers';

test.use({ serverEnv: { CLOCK_START: '2027-01-06T22:20:00Z' }, locale: 'en-US' });

const control = (server, name, body) =>
  server.http.post(`/stand-in/${name}`).send(body).expect(200);
const nextTrain = (page) => button(page, /^Next train, (in|due)/);
const addAlert = (server) =>
  control(server, 'alerts', {
    stationId: 'larkhaven-union',
    text: 'The north entrance of Larkhaven Union is closed. Allow five more minutes.',
  });

/** How many of the elements are wholly above the tab bar and any Active ticket. */
async function countOnFirstScreen(page, elements) {
  const { y } = await page.getByRole('navigation').boundingBox();
  return elements.evaluateAll(
    (all, limit) => all.filter((element) => element.getBoundingClientRect().bottom <= limit).length,
    y,
  );
}

const departuresShown = (page) =>
  expect.poll(() => countOnFirstScreen(page, button(page, /, Train \d/)));

async function openTrip(page, to) {
  await openBoard(page, 'Larkhaven Union');
  await chooseStation(page, 'To', to);
  await expect(nextTrain(page)).toHaveAccessibleName(new RegExp(`arrives at ${to}`));
}

test('six departures show without scrolling, on the 12-hour clock of a phone in the US', async ({
  page,
}) => {
  await openTrip(page, 'Vesper Lake');
  await button(page, 'Save this trip').click();
  await departuresShown(page).toBeGreaterThanOrEqual(6);
  await auditScreen(page, 'home-connections');
  await chooseStation(page, 'To', 'Canal Street');
  await expect(nextTrain(page)).toContainText(/5:\d\d PM.*Arrives 5:\d\d PM · \d+ min/);
  await departuresShown(page).toBeGreaterThanOrEqual(6);
  await auditScreen(page, 'home');
  await button(page, 'Saved trip: Larkhaven Union to Vesper Lake').click();
  await expect(button(page, 'To: Vesper Lake')).toBeVisible();
});

test('the Timetable finds the last connection that arrives in time', async ({ page }) => {
  await openTrip(page, 'Vesper Lake');
  await button(page, 'Timetable').click();
  await page.getByRole('radio', { name: 'Fri, Jan 8' }).click();
  await page.getByRole('radio', { name: 'Arrive by' }).click();
  await page.getByLabel('Time of day').fill('12:59');
  await expect(page.getByText('Arriving by 12:59 PM on Fri, Jan 8, latest first')).toBeVisible();
  await expect(button(page, /Change at Wrenfield/).first()).toHaveAccessibleName(
    /Vesper Lake at 12:\d\d PM/,
  );
  await auditScreen(page, 'timetable-arrive-by');
});

test('four departures show with an alert and an Active ticket', async ({ page, server }) => {
  const account = await signIn(page, server);
  const [{ id }] = await sellAndRecoverTickets(server, account);
  await server.http
    .post(`/v1/tickets/${id}/activate`)
    .auth(account.token, { type: 'bearer' })
    .send({});
  await addAlert(server);
  await openTrip(page, 'Canal Street');
  await expect(button(page, /service alert/i)).toBeVisible();
  await expect(page.getByRole('navigation').getByRole('button', { name: /active/i })).toBeVisible();
  await departuresShown(page).toBeGreaterThanOrEqual(4);
  await auditScreen(page, 'home-alert-and-ticket');
});

for (const [name, viewport, largeText] of [
  ['large-text', { width: 390, height: 844 }, true],
  ['small-phone', { width: 320, height: 568 }, false],
  ['small-phone-large-text', { width: 320, height: 568 }, true],
])
  test(`the countdown and track are on the first screen with an alert: ${name}`, async ({
    page,
    server,
  }) => {
    await page.setViewportSize(viewport);
    if (largeText) await doubleTextSize(page);
    await addAlert(server);
    await openTrip(page, 'Vesper Lake');
    await chooseStation(page, 'To', 'Canal Street');
    await expect(nextTrain(page)).toHaveAccessibleName(/arrives at Canal Street/);
    await expect(button(page, /service alert/i)).toBeInViewport();
    await auditScreen(page, `home-${name}`);
    const card = nextTrain(page);
    expect(await countOnFirstScreen(page, card.getByText(/^(\d+ min|Now)$/))).toBe(1);
    expect(await countOnFirstScreen(page, card.getByTestId('track'))).toBe(1);
  });

test('a connection shows its legs and its change, and an alternative once a delay breaks it', async ({
  page,
  server,
}) => {
  const { connection } = await getData(server, '/stand-in/examples');
  await openTrip(page, connection.toStationName);
  await departureRow(page, connection).click();
  await expect(page.getByText(/ to spare$/)).toBeVisible();
  await expect(button(page, /^From .*, Train \d/)).toHaveCount(2);
  await auditScreen(page, 'connection');
  await control(server, 'delays', { tripId: connection.tripId, minutes: 30 });
  await button(page, 'Refresh').click();
  await expect(page.getByRole('heading', { name: 'Next available connection' })).toBeVisible();
  await auditScreen(page, 'connection-broken');
});

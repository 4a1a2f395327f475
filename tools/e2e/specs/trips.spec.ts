import { expect, auditScreen, test } from '../fixtures';
import { button, openTripDetail, getData, tab } from '../page-helpers';

// A time that no other file uses gives this one its own server, whose clock the last test moves.
test.use({ serverEnv: { CLOCK_START: '2027-01-06T13:01:00Z' } });

const savedReminders = (page) => page.evaluate(() => JSON.parse(localStorage.reminders ?? '[]'));
const offer = (page, { stationName }) => button(page, new RegExp(`^${stationName}.*reminder at`));

/** A headless browser has no notification centre, so this one keeps what it is asked to show. */
function notificationCentre(page, permission) {
  return page.addInitScript((answer) => {
    window.shown = [];
    window.Notification = class {
      static permission = answer;
      static requestPermission = async () => answer;
      title;
      constructor(title) {
        this.title = title;
        window.shown.push(title);
      }
    };
  }, permission);
}

test('Acceptance check 4: a reminder for a future stop is Scheduled, and comes 5 minutes before arrival', async ({
  page,
  server,
}) => {
  await notificationCentre(page, 'granted');
  await page.clock.install();
  const train = await openTripDetail(page, server);
  await button(page, 'Remind me').click();
  await expect(page.getByRole('radio', { name: '5 min', exact: true })).toBeChecked();
  await auditScreen(page, 'remind');
  await offer(page, train).click();
  await page.getByText(/^Scheduled for \d\d:\d\d, 5 min before arrival/).scrollIntoViewIfNeeded();
  await auditScreen(page, 'reminder-set');
  expect(await savedReminders(page)).toMatchObject([{ state: 'Scheduled', leadMin: 5 }]);

  // Offline, since the server's clock does not jump with the page's.
  await page.context().setOffline(true);
  const { body, headers } = await server.http.get(`/v1/trips/${train.tripId}`);
  const { arrivesAt } = body.data.stops.find(({ stationId }) => stationId === train.stationId);
  const dueInMs = Date.parse(arrivesAt) - 300_000 - Date.parse(headers['x-server-time']);
  await page.clock.fastForward(dueInMs - 30_000);
  expect(await page.evaluate('shown')).toEqual([]);
  await page.clock.fastForward(60_000);
  expect(await page.evaluate('shown')).toEqual([`${train.stationName} is coming up`]);
});

test('Acceptance check 5: a stop that is already passed is disabled, and says why', async ({
  page,
  server,
}) => {
  await notificationCentre(page, 'denied');
  const train = await openTripDetail(page, server);
  const { stations } = await getData(server, '/v1/stations');
  const passed = stations.find(({ id }) => id === train.passedStationId);
  await button(page, 'Remind me').click();
  await expect(button(page, `${passed.name} Already passed`)).toBeDisabled();

  await offer(page, train).click();
  await expect(page.getByText('Notifications are off')).toBeVisible();
  await auditScreen(page, 'remind-denied');
  expect(await savedReminders(page)).toEqual([]);
});

test('Acceptance check 12: offline with no on-device model, the explanation is unavailable', async ({
  page,
  server,
}) => {
  await openTripDetail(page, server);
  await page.context().setOffline(true);
  await button(page, 'Explain').click();
  await expect(page.getByText('Explanation unavailable offline')).toBeVisible();
  await auditScreen(page, 'explain-offline');

  await page.context().setOffline(false);
  await button(page, 'Try again').click();
  await expect(page.getByText('Cloud', { exact: true })).toBeVisible();
  await expect(page.getByText(/^Built only from the facts on this screen/)).toBeVisible();
  await auditScreen(page, 'explain');
});

test('a tracked ride enters the passport on arrival, and can be deleted', async ({
  page,
  server,
}) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  const train = await openTripDetail(page, server);
  await auditScreen(page, 'trip-map-dark');
  await button(page, 'I’m on this train').click();
  // The train is over half an hour from the rider's From, so they cannot have boarded there.
  const firstStop = page
    .getByRole('dialog')
    .getByRole('button', { name: /\d\d:\d\d/ })
    .first();
  await firstStop.click();
  await button(page, /Change where you boarded/).click();
  await firstStop.click();
  await auditScreen(page, 'ride-dark');
  await page.getByRole('dialog').getByRole('button', { name: train.stationName }).click();
  await button(page, 'Back').click();
  await tab(page, 'Passport').click();
  await expect(page.getByText(`Riding to ${train.stationName}`)).toBeVisible();
  await expect(page.getByText(/recorded runs$/).first()).toBeVisible();
  await auditScreen(page, 'passport-empty-dark');

  await server.http.post('/stand-in/clock').send({ minutes: 60 }).expect(200);
  await page.reload();
  await button(page, /^Subscribe$/).click();
  await expect(page.getByText('1 completed ride')).toBeVisible();
  await page.emulateMedia({ colorScheme: 'light' });
  await auditScreen(page, 'passport');
  await button(page, /^Delete the ride/).click();
  await auditScreen(page, 'passport-delete');
  await button(page, 'Delete ride').click();
  await expect(page.getByText('No rides yet')).toBeVisible();
});

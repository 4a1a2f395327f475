import { chooseStation, openBoard, departureRow } from '../board-helpers';
import { expect, auditScreen, test } from '../fixtures';
import { subscribe } from '../account-helpers';
import { button, getData } from '../page-helpers';

test.use({ serverEnv: { CLOCK_START: '2027-01-06T13:00:00Z' } });

const examples = (server) => getData(server, '/stand-in/examples');
const control = (server, name, body) =>
  server.http.post(`/stand-in/${name}`).send(body).expect(200);

test('Acceptance check 1: a starred station is at the top of the picker, also after a restart', async ({
  page,
}) => {
  await page.goto('/');
  await expect(page.getByRole('heading', { name: 'Choose a station' })).toBeVisible();
  await expect(page.getByText('Demo data')).toBeVisible();
  await button(page, 'Find a station').click();
  await page.getByLabel('Search stations').fill('market street');
  await button(page, 'Add Market St to favorites').click();
  await page.getByLabel('Search stations').fill('');
  const top = button(page, /favorites$/).first();
  await expect(top).toHaveAccessibleName('Remove Market St from favorites');
  await page.reload();
  await expect(top).toHaveAccessibleName('Remove Market St from favorites');
  await auditScreen(page, 'station-picker');
});

test('Acceptance check 2: 15 of 20 runs on track 3 show as Track 3 predicted', async ({
  page,
  server,
}) => {
  const { predictedTrack: train } = await examples(server);
  await openBoard(page, train.stationName);
  await expect(departureRow(page, train)).toContainText('Track 3 predicted');
  await auditScreen(page, 'board');
  await departureRow(page, train).click();
  await expect(page.getByRole('list', { name: 'Stops' })).toBeVisible();
  await auditScreen(page, 'trip');
  await page.getByText('Track 3: 15 of the last 20').scrollIntoViewIfNeeded();
  await expect(
    page.getByRole('list', { name: 'Tracks of the latest runs' }).getByRole('listitem'),
  ).toHaveCount(10);
  await auditScreen(page, 'track-history');
});

test('Acceptance check 3: a posted track replaces the prediction, and a change is announced', async ({
  page,
  server,
}) => {
  const { predictedTrack: train } = await examples(server);
  const post = async (track) => {
    await control(server, 'tracks', { tripId: train.tripId, stationId: train.stationId, track });
    await button(page, 'Refresh').click();
  };
  await openBoard(page, train.stationName);
  await expect(departureRow(page, train)).toContainText('Track 3 predicted');
  await post('5');
  await expect(departureRow(page, train).getByText('Track 5', { exact: true })).toBeVisible();
  await expect(departureRow(page, train)).not.toContainText('predicted');
  await post('7');
  await expect(departureRow(page, train)).toContainText('Track 7, was 5');
  await expect(page.locator('body > [aria-live]')).toContainText('Track 7, was 5');
});

test('Acceptance check 11: a stop skipped on 4 of 5 runs is marked Unconfirmed in an unchanged list', async ({
  page,
  server,
}) => {
  const { maySkip: train } = await examples(server);
  const { stops } = await getData(server, `/v1/trips/${train.tripId}`);
  const { stations } = await getData(server, '/v1/stations');
  await page.goto(`/trip/${train.tripId}?stationId=${stops[0].stationId}`);
  await expect(page.getByLabel(/, scheduled at /)).toContainText(
    stops.map((stop) => stations.find(({ id }) => id === stop.stationId).name),
  );
  await expect(page.getByLabel(/, scheduled at /)).toHaveCount(stops.length);
  const stop = button(page, new RegExp(`^${train.stationName},`));
  await expect(stop).toContainText('May skip – Unconfirmed');
  await stop.click();
  const sheet = page.getByRole('dialog');
  const runs = sheet.getByRole('list', { name: 'This train’s last runs' });
  await expect(runs.getByRole('listitem')).toHaveCount(5);
  await expect(runs.getByText('Did not stop')).toHaveCount(4);
  await expect(sheet).toContainText('The operator has not confirmed this');
  await auditScreen(page, 'hint-evidence');
});

test('a train that may also stop is listed apart from the board, and between its official stops', async ({
  page,
  server,
}) => {
  const { mayAdd: train } = await examples(server);
  await openBoard(page, train.stationName);
  const possible = button(
    page,
    new RegExp(`^May also stop – Unconfirmed, .* to ${train.destination}`),
  ).first();
  await possible.scrollIntoViewIfNeeded();
  await expect(departureRow(page, train)).toHaveCount(0);
  await auditScreen(page, 'may-also-stop');
  await possible.click();
  await expect(
    button(page, `${train.stationName}, May also stop – Unconfirmed, Not an official stop`),
  ).toBeInViewport();
  await auditScreen(page, 'trip-may-also-stop');
});

test('From and To are remembered and can be swapped, and a pair with no direct train gets a connection', async ({
  page,
  server,
}) => {
  const { stations } = await getData(server, '/v1/stations');
  await openBoard(page, 'Canal Street');
  await chooseStation(page, 'To', 'Larkhaven Union');
  await expect(
    button(page, /^Next train, .*arrives at Larkhaven Union at \d\d:\d\d/),
  ).toBeVisible();
  await button(page, 'Swap From and To').click();
  await page.reload();
  await expect(button(page, /^Next train, .*arrives at Canal Street/)).toBeVisible();
  await auditScreen(page, 'board-from-to');

  const [from, ...others] = stations.filter(({ lineIds }) => lineIds.length === 1);
  await chooseStation(page, 'From', from.name);
  await chooseStation(
    page,
    'To',
    others.find(({ lineIds }) => lineIds[0] !== from.lineIds[0]).name,
  );
  await expect(button(page, /^Next train, .*Change at /)).toBeVisible();
  await auditScreen(page, 'no-direct-train');
});

test('the timetable shows a chosen day, and Recently departed opens with a subscription', async ({
  page,
}) => {
  await openBoard(page, 'Canal Street');
  await button(page, 'Timetable').click();
  await expect(button(page, /^Show \d+ earlier trains/)).toBeVisible();
  await expect(page.getByRole('heading', { level: 2 }).first()).toHaveText('08:00');
  await auditScreen(page, 'timetable');
  await page.getByRole('radio', { name: 'Fri 8 Jan' }).click();
  await expect(page.getByRole('heading', { level: 2 }).first()).toHaveText('00:00');
  await button(page, 'Back').click();

  await button(page, 'Recently departed, needs a subscription').click();
  await subscribe(page);
  await expect(button(page, /, Departed/).first()).toBeVisible();
  await auditScreen(page, 'recently-departed');
});

test('the last board, trip and timetable reopen offline, stamped, and count nothing down', async ({
  page,
  context,
  server,
}) => {
  const { maySkip: train } = await examples(server);
  await openBoard(page, train.stationName);
  await departureRow(page, train).click();
  await expect(page.getByRole('list', { name: 'Stops' })).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Timetable').click();
  await expect(departureRow(page, train)).toBeVisible();
  await button(page, 'Back').click();

  // A browser needs the server for the page itself, so at first only the API is out of reach.
  await page.route('**/v1/**', (route) => route.abort());
  await page.reload();
  await expect(page.getByText('Could not refresh')).toBeVisible();
  await expect(page.getByText(/^Updated 08:\d\d$/)).toBeVisible();
  await expect(page.getByText(/^(Boarding|All aboard|Live|Now|\d+ min)$/)).toHaveCount(0);
  await auditScreen(page, 'board-offline');
  await context.setOffline(true);
  await departureRow(page, train).click();
  await expect(page.getByRole('list', { name: 'Stops' })).toContainText(train.stationName);
  await auditScreen(page, 'trip-offline');
  await button(page, 'Back').click();
  await button(page, 'Timetable').click();
  await expect(page.getByText(/^This is the copy on your phone/)).toBeVisible();
  await expect(departureRow(page, train)).toBeVisible();
});

test('a link to a train that does not exist says so', async ({ page }) => {
  await page.goto('/trip/no-such-train');
  await expect(page.getByRole('heading', { name: 'No train to show' })).toBeVisible();
  await auditScreen(page, 'trip-failed');
});

import { chooseStation, departureRow } from '../board-helpers';
import { auditScreen, doubleTextSize, expect, test } from '../fixtures';
import { button, getData, tab } from '../page-helpers';

// A time that no other file uses gives this one its own server, whose trains it delays.
test.use({ serverEnv: { CLOCK_START: '2027-01-06T13:00:17Z' } });

const card = (page) => button(page, /^My train, /);
const banner = (page) => page.getByRole('region', { name: 'News of your train' });

test('a delay breaks a pinned connection, and the next refresh tells the rider and offers the next', async ({
  page,
  server,
}) => {
  const { connection: example } = await getData(server, '/stand-in/examples');
  const { connections } = await getData(
    server,
    `/v1/connections?from=${example.fromStationId}&to=${example.toStationId}`,
  );
  const { id } = connections.find(({ legs }) => legs[0].tripId === example.tripId);
  await page.clock.install();
  await page.goto(`/connection?id=${id}`);
  await button(page, 'Pin as My train').click();
  await button(page, 'Back').click();
  await chooseStation(page, 'From', 'Larkhaven Union');
  await chooseStation(page, 'To', example.toStationName);
  await page.reload();
  await expect(card(page)).toContainText(`Change at ${example.stationName}`);
  await auditScreen(page, 'my-train');

  await tab(page, 'Settings').click();
  await server.http
    .post('/stand-in/delays')
    .send({ tripId: example.tripId, minutes: 30 })
    .expect(200);
  await page.clock.fastForward(30_000);
  const { alternative } = await getData(server, `/v1/connections/check?id=${id}`);
  const arrival = alternative.arrivesAt.slice(11, 16);
  await expect(banner(page)).toContainText(`miss your change at ${example.stationName}`);
  await expect(banner(page)).toContainText(`arriving ${arrival}`);
  await auditScreen(page, 'my-train-news');

  await button(page, 'Dismiss').click();
  await tab(page, 'Departures').click();
  await expect(button(page, 'Pin this instead')).toBeVisible();
  await auditScreen(page, 'my-train-broken');
  await button(page, 'Pin this instead').click();
  await expect(card(page)).toContainText(`Arrives ${example.toStationName} ${arrival}`);
  await expect(banner(page)).toBeHidden();
});

test('a pinned train’s cancellation is readable in the dark with 200% text, and the pin can be removed', async ({
  page,
  server,
}) => {
  const { predictedTrack: train } = await getData(server, '/stand-in/examples');
  await page.emulateMedia({ colorScheme: 'dark' });
  await doubleTextSize(page);
  await page.goto('/');
  await chooseStation(page, 'From', train.stationName);
  await departureRow(page, train).click();
  await button(page, /^Pin$/).click();
  await button(page, 'Back').click();
  await card(page).scrollIntoViewIfNeeded();
  await auditScreen(page, 'my-train-large');

  await server.http.post('/stand-in/cancellations').send({ tripId: train.tripId }).expect(200);
  await page.reload();
  await expect(banner(page)).toContainText('is cancelled');
  await expect(card(page)).toContainText('is cancelled');
  await auditScreen(page, 'my-train-cancelled-large');
  await button(page, 'Unpin My train').click();
  await expect(card(page)).toBeHidden();
  await expect(banner(page)).toBeHidden();
});

import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { encodeFeed } from '@rail/api/operators/gtfs/realtime-messages';
import { launchServer, WEB_DIR } from '@rail/stand-in/test/launch';
import { test as plainTest } from '@playwright/test';
import { subscribe } from '../account-helpers';
import { chooseStation, openBoard, departureRow } from '../board-helpers';
import { expect, auditScreen } from '../fixtures';

/** Each test starts the real backend on a feed of its own. */
const test = plainTest.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  serve: async ({}, use) => {
    let server;
    await use(async (env) => (server = await launchServer({ WEB_DIR, ...env })).url);
    await server?.stop();
  },
});

const MNR = join(__dirname, '../../../../shared/data/mnr');

test('Grand Central’s board shows the Metro-North recording, and opens a train', async ({
  page,
  serve,
}) => {
  test.skip(!existsSync(MNR), '../shared/data is absent');
  const url = await serve({
    OPERATOR: 'mnr',
    GTFS_SOURCE: join(MNR, 'gtfsmnr_2026-06-18.zip'),
    GTFS_RT_SOURCES: join(MNR, 'feed_2026-06-21T015132Z.pb'),
    CLOCK_START: '2026-06-21T01:51:32Z',
  });
  await openBoard(page, 'Grand Central', url);
  await expect(departureRow(page, { tripNumber: 8863 })).toContainText(/21:56.*Track 35/);
  await expect(departureRow(page, { tripNumber: 6566 })).toContainText(/22:06.*Track 16/);
  await expect(page.getByText('Updated 21:51')).toBeVisible();
  await expect(page.getByText('Demo data')).toHaveCount(0);
  await auditScreen(page, 'grand-central');

  await departureRow(page, { tripNumber: 8863 }).click();
  const stops = page.getByRole('list', { name: 'Stops' }).getByRole('listitem');
  await expect(stops.first()).toHaveAccessibleName(
    /^Grand Central, scheduled at 21:56, Your station, Track 35/,
  );
  await expect(stops.nth(1)).toContainText('Harlem-125 St');
  await expect(stops.filter({ hasText: 'Highbridge Yard' })).toHaveCount(0);
  await auditScreen(page, 'grand-central-trip');

  // New Canaan has connections all Sunday, and no direct train until Monday.
  await page.getByRole('button', { name: 'Back' }).click();
  await chooseStation(page, 'To', 'New Canaan');
  const direct = page.getByRole('heading', { name: 'Direct trains after that' }).locator('..');
  await expect(direct.getByRole('button').first()).toHaveAccessibleName(/^Mon 22 Jun, 07:04/);
});

test.describe('on a phone in the US, in the dark', () => {
  test.use({ locale: 'en-US', colorScheme: 'dark' });

  test('New York Penn to Westfield at 5:30 PM leads with a change, and is saved for offline', async ({
    page,
    serve,
    context,
  }) => {
    test.skip(!existsSync(MNR), '../shared/data is absent');
    const GTFS_SOURCE = join(MNR, '../njt/rail_2025-10.zip');
    const url = await serve({ OPERATOR: 'njt', GTFS_SOURCE, CLOCK_START: '2025-10-28T21:30:00Z' });
    const { stations } = (await (await page.request.get(`${url}/v1/stations`)).json()).data;
    const nameOf = (pattern) => stations.find(({ name }) => pattern.test(name)).name;
    await openBoard(page, nameOf(/^new york/i), url);
    await chooseStation(page, 'To', nameOf(/^westfield/i));
    await expect(nextTrain(page)).toContainText(/Arrives 6:28 PM.*Change at Newark/i);
    await page.getByRole('button', { name: 'Save this trip' }).click();
    await auditScreen(page, 'westfield');
    await page.waitForFunction(() => JSON.parse(localStorage['kept.plans'] ?? '[]').length === 2);
    await context.setOffline(true);
    await page.getByRole('button', { name: 'Swap From and To' }).click();
    await expect(nextTrain(page)).toHaveAccessibleName(/Scheduled.*arrives at New York/i);
    await expect(page.getByRole('heading', { name: 'Later' })).toBeVisible();
    await expect(page.getByText(/^Updated/)).toHaveCount(0);
    await auditScreen(page, 'westfield-offline');

    // With no live feed, the radar does not say that the timetable's trains are running.
    await context.setOffline(false);
    await page.goto(`${url}/radar`);
    await subscribe(page);
    await expect(page.getByText(/^\d+ trains scheduled$/)).toBeVisible();
  });

  test('Grand Central to Waterbury has its own and tomorrow’s alerts, and Stamford’s timetable runs into the night', async ({
    page,
    serve,
  }) => {
    test.skip(!existsSync(MNR), '../shared/data is absent');
    const url = await serve({
      OPERATOR: 'mnr',
      GTFS_SOURCE: join(MNR, 'gtfsmnr_2026-06-18.zip'),
      GTFS_RT_SOURCES: join(MNR, 'alerts_2026-07-03T032805Z.pb'),
      CLOCK_START: '2026-07-03T03:28:05Z',
    });
    await openBoard(page, 'Grand Central', url);
    await chooseStation(page, 'To', 'Waterbury');
    await expect(nextTrain(page)).toContainText(/Tomorrow.*Change at Bridgeport/);
    await auditScreen(page, 'waterbury');
    await page.getByRole('button', { name: /^2 service alerts/ }).click();
    await expect(page.getByRole('article')).toHaveText([/Sunday schedule/, /New Rochelle/]);
    await page.getByRole('button', { name: 'Close', exact: true }).click();
    await page.getByRole('button', { name: 'Alerts', exact: true }).click();
    await expect(page.getByRole('article')).toHaveText([
      /New Rochelle/,
      /Buses replace trains/,
      /Sunday schedule/,
    ]);
    await auditScreen(page, 'waterbury-alerts');
    await page.getByRole('button', { name: 'Back' }).click();

    await chooseStation(page, 'To', 'Stamford');
    await page.getByRole('button', { name: 'Timetable' }).click();
    await expect(page.getByRole('heading', { name: 'Fri, Jul 3, 1:00 AM' })).toBeVisible();
    await auditScreen(page, 'stamford-timetable');
  });
});

const NIGHT_STOPS = ['Ahorn', 'Birke', 'Eiche', 'Erle', 'Linde', 'Ulme', 'Weide'];

/** A Berlin line with one train, daily from 23:37, that stops every 15 minutes. */
function nightLine(now, entities) {
  const folder = test.info().outputPath('feed');
  const times = ['23:37', '23:52', '24:07', '24:22', '24:37', '24:52', '25:07'];
  const tables = {
    agency: [
      'agency_name,agency_url,agency_timezone',
      'Night Line,https://example.com,Europe/Berlin',
    ],
    routes: ['route_id,route_long_name,route_type', 'N,Night Line,2'],
    calendar_dates: [
      'service_id,date,exception_type',
      ...[5, 6, 7].map((day) => `S,2027010${day},1`),
    ],
    trips: ['route_id,service_id,trip_id,trip_short_name', 'N,S,T,99'],
    stops: [
      'stop_id,stop_name,stop_lat,stop_lon',
      ...NIGHT_STOPS.map((id, at) => `${id},${id},52.${at},13`),
    ],
    stop_times: [
      'trip_id,stop_sequence,stop_id,arrival_time,departure_time',
      ...NIGHT_STOPS.map((id, at) => `T,${at + 1},${id},${times[at]}:00,${times[at]}:00`),
    ],
  };
  mkdirSync(folder, { recursive: true });
  for (const [name, rows] of Object.entries(tables))
    writeFileSync(join(folder, `${name}.txt`), rows.join('\n'));
  const env = { OPERATOR: 'gtfs', GTFS_SOURCE: folder, CLOCK_START: now };
  if (!entities) return env;
  const live = test.info().outputPath('live.pb');
  writeFileSync(live, encodeFeed({ timestamp: Date.parse(now) / 1000 }, entities));
  return { ...env, GTFS_RT_SOURCES: live };
}

const LATE_NIGHT = '2027-01-06T00:37:00+01:00';
const RUNNING_LATE = {
  id: 'late',
  tripUpdate: {
    trip: { tripId: 'T', startDate: '20270105' },
    stopTimeUpdate: [{ stopSequence: 5, departure: { delay: 660 } }],
  },
};
const nextTrain = (page) => page.getByRole('button', { name: /^Next train/ });

test('Field case 2: the last train opens as the run now moving, not tomorrow’s', async ({
  page,
  serve,
}) => {
  await openBoard(page, 'Linde', await serve(nightLine(LATE_NIGHT, [RUNNING_LATE])));
  await nextTrain(page).click();
  await expect(page.getByLabel(/^From Linde, 00:48, .*Late by 11 minutes/)).toBeVisible();
  await auditScreen(page, 'trip-late');
});

test('Field case 31: minutes are spoken as minutes, and focus starts at the rider’s station', async ({
  page,
  serve,
}) => {
  await openBoard(page, 'Linde', await serve(nightLine(LATE_NIGHT, [RUNNING_LATE])));
  await expect(nextTrain(page)).toHaveAccessibleName(
    /^Next train, in \d+ minutes, 00:37 to Weide, expected at 00:48, Late by 11 minutes/,
  );
  await nextTrain(page).click();
  const stop = page.getByRole('listitem', {
    name: /^Linde, scheduled at 00:37, expected at 00:48/,
  });
  await expect(stop).toBeFocused();
  await expect(stop).toBeInViewport();
  await page.getByRole('button', { name: 'Show 3 earlier stops' }).click();
  await expect(page.getByRole('list', { name: 'Stops' }).getByRole('listitem')).toContainText(
    NIGHT_STOPS,
  );
});

test('Field case 30: a phone in another zone, with a wrong clock, shows the station’s times', async ({
  page,
  serve,
}) => {
  await page.clock.setFixedTime('2031-07-01T00:00:00Z');
  await openBoard(page, 'Ahorn', await serve(nightLine('2027-01-05T23:00:00+01:00')));
  await expect(nextTrain(page)).toHaveAccessibleName(
    /^Next train, in 3\d minutes, 23:37 to Weide, Scheduled/,
  );
  await expect(page.getByText(/^Timetable only/)).toBeVisible();
  await auditScreen(page, 'board-timetable-only');
  await page.getByRole('button', { name: 'Timetable' }).click();
  await page.getByRole('button', { name: /^23:37 to Weide/ }).click();
  await expect(page.getByRole('listitem', { name: /^Ahorn, scheduled at 23:37/ })).toBeVisible();
});

test('a timetable that has run out says so, and not that there are no trains', async ({
  page,
  serve,
}) => {
  await openBoard(page, 'Ahorn', await serve(nightLine('2027-01-12T09:00:00+01:00')));
  await expect(page.getByRole('heading', { name: 'The timetable has run out' })).toBeVisible();
  await expect(page.getByText(/^Its last day is 7 January 2027/)).toBeVisible();
  await auditScreen(page, 'timetable-ended');
  await page.getByRole('button', { name: 'Timetable' }).click();
  await expect(page.getByRole('radio', { name: 'Today' })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'The timetable has run out' })).toBeVisible();
});

test('Field case 20: an alert is plain text, and a long one scrolls', async ({ page, serve }) => {
  const text = (html) => ({ translation: [{ text: html }] });
  const alert = {
    informedEntity: [{ routeId: 'N' }],
    headerText: text('Works<br/>See <a href="https://example.com">plan</a> &amp; allow <5 min'),
    descriptionText: text('Buses replace trains between Erle and Ulme. '.repeat(60)),
  };
  await openBoard(page, 'Linde', await serve(nightLine(LATE_NIGHT, [{ id: 'works', alert }])));
  await page.getByRole('button', { name: 'Service alert: Works' }).click();
  const sheet = page.getByRole('dialog');
  await expect(sheet.getByText('Works', { exact: true })).toBeInViewport();
  await expect(sheet).toContainText('See plan & allow <5 min');
  await auditScreen(page, 'alert-sheet');
  await sheet.getByRole('article').hover({ position: { x: 50, y: 50 } });
  await page.mouse.wheel(0, 5000);
  await expect(sheet.getByText('Works', { exact: true })).not.toBeInViewport();

  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Alerts', exact: true }).click();
  await expect(page.getByRole('article')).toContainText('See plan & allow <5 min');
  await auditScreen(page, 'alerts');
});

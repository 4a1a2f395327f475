import { chooseStation, departureRow } from '../board-helpers';
import { expect, auditScreen, test } from '../fixtures';
import { openAsSubscriber, signIn } from '../account-helpers';
import { button, openTripDetail, getData, tab } from '../page-helpers';

test.use({ serverEnv: { CLOCK_START: '2027-01-06T13:02:00Z' } });

const rider = (page) => page.getByRole('img', { name: /^You are/ });

async function openRadar(page) {
  await openAsSubscriber(page);
  await tab(page, 'Radar').click();
  await expect(page.getByTestId(/^train-/).first()).toBeVisible();
}

/** Every byte that the page has stored: local and session storage, cookies and the database's files. */
function storedText(page) {
  return page.evaluate(async () => {
    const texts = [JSON.stringify([localStorage, sessionStorage, document.cookie])];
    const folders = [await navigator.storage.getDirectory()];
    for (const folder of folders) {
      for await (const entry of folder.values()) {
        if (entry.kind === 'directory') folders.push(entry);
        else texts.push(await (await entry.getFile()).text());
      }
    }
    return texts.join();
  });
}

test('Acceptance check 10: with location denied the map has no dot, and the question is not repeated', async ({
  page,
  server,
}) => {
  const permissionRequests = [];
  await page.exposeFunction('noteQuestion', (call) => permissionRequests.push(call));
  await page.addInitScript(() => {
    for (const call of ['getCurrentPosition', 'watchPosition']) {
      navigator.geolocation[call] = (_onFix, onFailure) => {
        window.noteQuestion(call);
        onFailure?.({ code: 1, PERMISSION_DENIED: 1 });
      };
    }
  });
  await openTripDetail(page, server);
  await expect.poll(() => permissionRequests).toEqual(['getCurrentPosition']);
  await expect(rider(page)).toHaveCount(0);
  await auditScreen(page, 'trip-map');
  await button(page, 'Show more of the stops').click();
  await button(page, 'Show more of the stops').click();
  await expect(button(page, 'Show more of the map')).toBeVisible();
  await expect(button(page, 'Remind me')).toBeInViewport();

  await openRadar(page);
  await expect(rider(page)).toHaveCount(0);
  await tab(page, 'Settings').click();
  await expect(page.getByText(/^Not allowed\. Maps work without your dot/)).toBeVisible();
  expect(permissionRequests).toHaveLength(1);
});

test('the radar pans and zooms, shows a delay, and opens a train from the map or the list', async ({
  page,
  server,
}) => {
  const { enRoute } = await getData(server, '/stand-in/examples');
  await server.http
    .post('/stand-in/delays')
    .send({ tripId: enRoute.tripId, minutes: 9 })
    .expect(200);
  await openRadar(page);
  await expect(page.getByTestId(`train-${enRoute.tripId}`)).toContainText(/\+[89] min/);
  await auditScreen(page, 'radar');

  // Positions are compared on the stations, which a refresh does not move.
  const stations = page.getByTestId('drawn-map').locator('path').first();
  const start = await stations.boundingBox();
  const map = await page.getByTestId('drawn-map').boundingBox();
  await page.mouse.move(map.x + 10, map.y + 30);
  await page.mouse.down();
  await page.mouse.move(map.x + 50, map.y + 60, { steps: 4 });
  await page.mouse.up();
  await expect.poll(async () => (await stations.boundingBox()).x).toBeCloseTo(start.x + 40, 0);
  await button(page, 'Zoom in').click();
  await expect.poll(async () => (await stations.boundingBox()).y).not.toBeCloseTo(start.y + 30, 0);
  await auditScreen(page, 'radar-zoomed');
  await button(page, 'Fit the map').click();
  await expect.poll(async () => (await stations.boundingBox()).x).toBeCloseTo(start.x, 0);

  // Zoomed out, every marker overlaps another.
  for (let step = 0; step < 4; step += 1) await button(page, 'Zoom out').click();
  await page.getByTestId(`train-${enRoute.tripId}`).click({ force: true });
  await expect(page.getByText('Which train?')).toBeVisible();
  await auditScreen(page, 'radar-choice');
  await button(page, new RegExp(`^Train ${enRoute.tripNumber},.*Next: .* \\d\\d:\\d\\d`)).click();
  await expect(page).toHaveURL(new RegExp(enRoute.tripId));
  await expect(page.getByRole('list', { name: 'Stops' })).toBeAttached();
  await button(page, 'Back').click();
  await page.getByRole('radio', { name: 'List' }).click();
  await auditScreen(page, 'radar-list');
  await button(page, new RegExp(`^Train ${enRoute.tripNumber},.*Late by`)).click();
  await expect(page).toHaveURL(new RegExp(enRoute.tripId));
});

test('over the map, the rider’s stop and a hint are in view at once', async ({ page, server }) => {
  const { maySkip } = await getData(server, '/stand-in/examples');
  await page.setViewportSize({ width: 375, height: 740 });
  await openAsSubscriber(page);
  await chooseStation(page, 'From', 'Foundry Junction');
  await departureRow(page, maySkip).click();
  await expect(page.getByTestId('drawn-map')).toBeVisible();
  await expect(page.getByRole('listitem', { name: /Your station/ })).toBeInViewport({ ratio: 1 });
  const hint = button(page, `May skip ${maySkip.stationName} – Unconfirmed`);
  await expect(hint).toBeInViewport({ ratio: 1 });

  await page.getByRole('listitem').last().focus();
  await page.getByText('Track history').scrollIntoViewIfNeeded();
  await expect(button(page, 'Back')).toBeInViewport();
  const handle = button(page, 'Show more of the stops');
  await handle.evaluate((node) => node.scrollIntoView({ block: 'start' }));
  await expect.poll(async () => (await handle.boundingBox()).y).toBeCloseTo(740 * (1 - 0.38), 0);
  await hint.click();
  await expect(
    page.getByRole('list', { name: 'This train’s last runs' }).getByText('Did not stop'),
  ).toHaveCount(4);
});

test('from a station far along the line, the actions and the alert stay in view, and no notice covers the zoom buttons', async ({
  page,
  server,
}) => {
  const { maySkip } = await getData(server, '/stand-in/examples');
  const { stops } = await getData(server, `/v1/trips/${maySkip.tripId}`);
  const { stations } = await getData(server, '/v1/stations');
  await server.http
    .post('/stand-in/alerts')
    .send({
      text: 'This train has two cars fewer than usual, and may be crowded',
      tripId: maySkip.tripId,
    })
    .expect(200);
  await page.setViewportSize({ width: 360, height: 740 });
  await openAsSubscriber(page);
  await chooseStation(page, 'From', stations.find(({ id }) => id === stops[6].stationId).name);
  await departureRow(page, maySkip).click();
  await expect(page.getByTestId('drawn-map')).toBeVisible();
  await expect(page.getByRole('listitem', { name: /Your station/ })).toBeInViewport({ ratio: 1 });
  for (const name of ['Remind me', 'Explain', /alerts?:/i])
    await expect(button(page, name)).toBeInViewport({ ratio: 1 });

  await page.context().setOffline(true);
  await expect(page.getByText('You are offline').filter({ visible: true })).toBeVisible();
  await button(page, 'Zoom in').click();
  await auditScreen(page, 'trip-map-offline');
});

test('when the map’s code cannot be fetched, the radar’s list and a train’s stops still work', async ({
  page,
}) => {
  await page.route(/(PlatformMap|TripMapLayout)[^/]*\.js/, (route) => route.abort());
  await openAsSubscriber(page);
  await tab(page, 'Radar').click();
  await expect(page.getByText(/^The map could not be loaded/)).toBeVisible();
  await auditScreen(page, 'radar-no-map');
  await page.getByRole('radio', { name: 'List' }).click();
  await button(page, /^Train \d+, To/)
    .first()
    .click();
  await expect(page.getByRole('list', { name: 'Stops' })).toBeVisible();

  await button(page, 'Back').click();
  await page.context().setOffline(true);
  await expect(page.getByText('You are offline').filter({ visible: true })).toBeVisible();
});

test('the rider’s position is drawn, and is in no request or stored byte', async ({
  page,
  context,
  server,
}) => {
  const { stations } = await getData(server, '/v1/stations');
  const far = { latitude: 12.3456789, longitude: -98.7654321 };
  const near = { latitude: stations[5].lat + 0.02371234, longitude: stations[5].lon + 0.02374321 };
  const requests = [];
  context.on('request', (request) =>
    requests.push([request.url(), request.headers(), request.postData()]),
  );
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation(far);
  await signIn(page, server);

  await openTripDetail(page, server);
  await expect(rider(page)).toHaveAccessibleName('You are off the map, this way');
  await expect(rider(page)).toBeInViewport({ ratio: 0.9 });
  await auditScreen(page, 'trip-pointer');
  await button(page, 'Explain').click();
  await expect(page.getByText('Cloud', { exact: true })).toBeVisible();
  await button(page, 'Close').click();
  await button(page, 'Back').click();
  await context.setGeolocation(near);
  await tab(page, 'Radar').click();
  await expect(rider(page)).toHaveAccessibleName('You are here');
  await auditScreen(page, 'radar-dot');

  const trace = JSON.stringify([requests, await storedText(page), server.logLines]);
  expect(trace).toMatch(/v1\/trains.*kept\.trip/s);
  for (const degrees of [far, near].flatMap(Object.values)) {
    expect(trace).not.toContain(Math.abs(degrees).toFixed(8).slice(0, -3));
  }
});

test('on every tab, a map and the checkout, the app calls no host but the backend', async ({
  page,
  context,
  server,
}) => {
  const addresses = [];
  context.on('request', (request) => addresses.push(request.url()));
  // The page's security policy would stop a call elsewhere before it became a request.
  await page.exposeFunction('noteBlocked', (address) => addresses.push(address));
  await page.addInitScript(() =>
    addEventListener('securitypolicyviolation', ({ blockedURI }) => window.noteBlocked(blockedURI)),
  );
  await signIn(page, server);
  await openTripDetail(page, server);
  await button(page, 'Back').click();
  for (const name of ['Radar', 'Passport', 'Settings', 'Tickets']) {
    await tab(page, name).click();
    await expect(page.getByRole('heading', { name, exact: true, level: 1 })).toBeVisible();
  }
  await button(page, /^Buy/).first().click();
  await button(page, 'Open checkout').click();
  await page.frameLocator('iframe').getByRole('button', { name: 'Pay' }).click();
  await expect(page.getByText(/tickets? added/)).toBeVisible();

  const origins = addresses
    .filter((address) => /^(http|ws)/.test(address))
    .map((address) => new URL(address).origin);
  expect(new Set(origins)).toEqual(new Set([server.url]));
});

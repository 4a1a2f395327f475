import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { createAccount, sellAndRecoverTickets } from '@rail/stand-in/test/accounts';
import { launchServer, retryUntilPasses } from '@rail/stand-in/test/launch';
import { bootReleaseBuild } from './boot';

let server, account, screens;

beforeAll(async () => {
  server = await launchServer({ CLOCK_START: '2027-01-06T08:00:00-05:00' });
  account = await createAccount(server);
  const [active, ready] = await sellAndRecoverTickets(server, account, { tickets: 2 });
  await server.http
    .post(`/v1/tickets/${active.id}/activate`)
    .auth(account.token, { type: 'bearer' })
    .send({})
    .expect(200);
  const read = async (path) => (await server.http.get(path).expect(200)).body.data;
  const { enRoute, connection } = await read('/stand-in/examples');
  const { connections } = await read(
    `/v1/connections?from=${connection.fromStationId}&to=${connection.toStationId}`,
  );

  /** For each route file: text that its screen shows, and the link that opens it. */
  screens = {
    radar: [/trains? running/],
    tickets: [/^Ready/],
    passport: [/^No rides yet|^Rides/],
    settings: [/^An independent app/],
    stations: [/^Bellwether/],
    timetable: [/^Tomorrow/],
    departed: [/^Departed/],
    alerts: [/^Other lines/],
    connection: [/^Change at/, `/connection?id=${encodeURIComponent(connections[0].id)}`],
    'trip/[tripId]': [/^Remind me/, `/trip/${enRoute.tripId}`],
    activate: [/cannot be undone/, `/activate?ids=${ready.id}`],
    recover: [/^Receipt number/],
    buy: [/checkout/],
    backup: [/^Back up my tickets/],
    'sign-in': [/^Sign in/],
    diagnostics: [/^Diagnostics are off/],
    paywall: [/^What it unlocks/],
    '+not-found': [/^Page not found/, '/nowhere'],
    'ticket/[id]': [/^Active/, `/ticket/${active.id}`],
  };
}, 120_000);
afterAll(() => server.stop());

test('the list has every screen but the first', () => {
  const routes = readdirSync(join(__dirname, '../../app'), { recursive: true })
    .filter((file) => /(?<!_layout|index)\.tsx$/.test(file))
    .map((file) => file.replace(/^\(tabs\)\/|\.tsx$/g, ''));
  expect(Object.keys(screens).sort()).toEqual(routes.sort());
});

test.each([
  ['ios', false],
  ['android', true],
])(
  'the %s release JavaScript boots and opens every screen (Google’s map: %s)',
  async (platform, googleMaps) => {
    const keychain = new Map([['session-token', account.token]]);
    const app = await bootReleaseBuild({ platform, googleMaps, keychain, serverUrl: server.url });
    const until = (check) => retryUntilPasses(() => app.errors.length > 0 || check());
    const count = (pattern) => app.texts().filter((text) => pattern.test(text)).length;
    /** Screens behind the top one stay mounted, so the text must appear once more than it did. */
    async function expectToShow(pattern, action) {
      const before = count(pattern);
      await until(action);
      await until(() => expect([pattern, count(pattern) > before]).toEqual([pattern, true]));
      expect(app.errors).toEqual([]);
    }
    try {
      await expectToShow(/^Choose a station/, () => {});
      await expectToShow(/^Canal Street/, () => app.tap(/^Find a station/));
      await expectToShow(/^Next train/, () => app.tap(/^Canal Street/));
      await expectToShow(/^\$2\.99/, () => app.openLink('/radar'));
      for (const [route, [pattern, link = `/${route}`]] of Object.entries(screens))
        await expectToShow(pattern, () =>
          route === 'radar' ? app.tap(/^Subscribe$/) : app.openLink(link),
        );
      await until(() => expect(app.viewsUnder(/barcode/i)).toContain('RNSVGPath'));
      expect(app.all().some(({ name }) => /^RNMaps/.test(name))).toBe(googleMaps);
    } finally {
      app.close();
    }
  },
  240_000,
);

import { launchServer } from '@rail/stand-in/test/launch';
import { openApp } from './phone';

let server;
beforeAll(async () => {
  server = await launchServer();
});
afterAll(() => server.stop());

test('a link that leads nowhere offers the way back to the five tabs', async () => {
  const { screen, tap } = openApp(server.url, '/no-such-page');
  await tap('Go to Departures');
  await screen.findByRole('tab', { name: 'Departures', selected: true });
  const tabs = screen.getAllByRole('tab').map((tab) => tab.props.accessibilityLabel);
  expect(tabs).toEqual(['Departures', 'Radar', 'Tickets', 'Passport', 'Settings']);
});

test.each(['/settings', '/paywall'])(
  '%s links to the backend’s privacy, terms and support pages',
  async (location) => {
    const { tap } = openApp(server.url, location);
    const { openURL } = require('react-native').Linking;
    for (const [name, path] of [
      ['Privacy policy', '/privacy'],
      ['Terms', '/terms'],
      ['Support', '/support'],
    ]) {
      await tap(name, 'link');
      expect(openURL).toHaveBeenLastCalledWith(server.url + path);
      await server.http.get(path).expect(200);
    }
  },
);

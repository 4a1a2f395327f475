import { Platform } from 'react-native';
import { cacheFiles, shareSheet } from '../hardware';
import { openApp } from '../phone';
import { tapWhenEnabled, withStandIn } from './standIn';

const standIn = withStandIn();
const IOS = Platform.OS === 'ios';

test('a shared pass is never called sent, and its file is deleted', async () => {
  const [ticket] = await standIn.riderWith({ active: 1 });
  const { screen, tap } = openApp(standIn.url, `/ticket/${ticket.id}`);
  await tap(IOS ? 'Open as file' : 'Add to Wallet');
  await screen.findByText('This app cannot tell whether the pass was added.');
  expect(screen.queryByText('Sent to Wallet')).toBeNull();
  const [{ bytes, mimeType }] = shareSheet();
  expect(mimeType).toBe('application/vnd.apple.pkpass');
  expect(Buffer.from(bytes).toString('latin1')).toMatch(/^PK.*pass\.json/s);
  await screen.findByRole('button', { name: 'Add to Wallet', disabled: false });

  if (IOS) expect(cacheFiles().size).toBe(0);
  else await openApp(standIn.url, '/tickets').waitFor(() => expect(cacheFiles().size).toBe(0));
});

test('the result of an activation offers to update a pass, which on iOS goes by link', async () => {
  const [ticket] = await standIn.riderWith({});
  const app = openApp(standIn.url, `/ticket/${ticket.id}`);
  const { screen, tap } = app;
  const handedOver = IOS ? 'Sent to Wallet' : 'Check your wallet';
  await tap('Add to Wallet');
  await screen.findByText(handedOver);
  await tap('Activate');
  await tapWhenEnabled(app, 'Confirm activation');
  await screen.findByText('Your pass may be out of date');
  expect(screen.queryByText(handedOver)).toBeNull();
  await tap('Update in Wallet');
  await screen.findByText(handedOver);

  const links = require('react-native').Linking.openURL.mock.calls;
  expect([links.length, shareSheet().length]).toEqual(IOS ? [2, 0] : [0, 2]);
  for (const [url] of links)
    await standIn.http
      .get(url.slice(standIn.url.length))
      .expect(200)
      .expect('content-type', /pkpass/);
});

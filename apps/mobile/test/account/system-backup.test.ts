import { sellTickets } from '@rail/stand-in/test/accounts';
import { seedTickets } from '@rail/stand-in/test/seed-tickets';
import { Platform } from 'react-native';
import { disk, secureStore, storage } from '../hardware';
import { newPhone, openApp } from '../phone';
import { signIn, subscribe } from '../rider';
import { enterSignInCode, goTo, ticketsOnPhone, withStandIn } from './helpers';

const server = withStandIn();
const BARCODE = { name: /barcode of this ticket/ };

test('the system’s backup holds no secret, and a phone restored from it fetches its barcodes again', async () => {
  const account = await signIn(server);
  const [{ id, barcodePayload }] = await seedTickets(server, account, { active: 1 });
  const { receiptNumber } = await sellTickets(server, account.email, { confirm: true });
  let app = openApp(server.url, `/ticket/${id}`);
  await app.screen.findByRole('img', BARCODE);
  await subscribe();
  goTo('/backup');
  await app.tap(/Back up my tickets/, 'switch');
  const code = (await app.screen.findByTestId('recovery-code')).props.children;
  await app.tap('I have saved it');
  await app.screen.findByText('Up to date, with 2 tickets');
  goTo('/recover');
  await app.type('Receipt number', `Receipt ${receiptNumber} for ${account.email}`);
  await app.tap('Find tickets');
  await app.screen.findByText('Confirm that it is yours');

  const [entries, files] = [[...storage()], [...disk().files]];
  const backedUp = Buffer.concat([...entries, ...files].flat().map((part) => Buffer.from(part)));
  const key = secureStore().entries.get('ticket-key').split('.')[1];
  const secrets = [
    key,
    account.token,
    account.email,
    receiptNumber,
    code.replace(/\s/g, ''),
    barcodePayload,
    Buffer.from(barcodePayload, 'base64'),
  ];
  expect(secrets.filter((secret) => backedUp.includes(secret))).toEqual([]);

  // Neither system restores the keychain, and only iOS restores the ticket database.
  newPhone();
  entries.forEach((entry) => storage().set(...entry));
  if (Platform.OS === 'ios') files.forEach((file) => disk().files.set(...file));
  app = openApp(server.url, '/settings');
  await app.tap(/^Sign in/);
  expect((await ticketsOnPhone()).map(({ barcodeLost }) => barcodeLost)).toEqual(
    Platform.OS === 'ios' ? [true, true] : [],
  );
  await app.type('E-mail address', account.email);
  await enterSignInCode(app, server, account.email);
  await app.screen.findByText('Off on this phone');
  await app.waitFor(async () =>
    expect(await ticketsOnPhone()).toContainEqual(
      expect.objectContaining({ id, barcodePayload, unsaved: false }),
    ),
  );
  await openApp(server.url, `/ticket/${id}`).screen.findByRole('img', BARCODE);
});

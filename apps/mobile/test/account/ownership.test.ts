import {
  createAccount,
  latestCode,
  sellAndRecoverTickets,
  sellTickets,
  uniqueEmail,
} from '@rail/stand-in/test/accounts';
import { openApp } from '../phone';
import { signIn, subscribe } from '../rider';
import {
  changeAccount,
  enterSignInCode,
  goTo,
  serverBackupOf,
  setOffice,
  storedOrders,
  submitCheckout,
  ticketsOnPhone,
  withStandIn,
} from './helpers';

const server = withStandIn();

async function startBackup({ screen, tap }) {
  await tap(/Off on this phone/);
  await tap(/Back up my tickets/, 'switch');
  const code = (await screen.findByTestId('recovery-code')).props.children;
  await tap('I have saved it');
  await screen.findByText('Up to date, with 1 ticket');
  return code;
}

test('a backup holds only its account’s tickets, and another account finds its own as it was left', async () => {
  const [ann, bo] = [await signIn(server), await createAccount(server)];
  await sellAndRecoverTickets(server, ann);
  const [{ id }] = await sellAndRecoverTickets(server, bo);
  const app = openApp(server.url, '/settings');
  await subscribe();
  const annsCode = await startBackup(app);

  await changeAccount(app, server, bo.email);
  const bosCode = await startBackup(app);
  expect(bosCode).not.toBe(annsCode);
  const { ciphertext } = await serverBackupOf(server, bo);
  const { decryptBackup } = require('@/features/backup/backupFormat');
  expect(await decryptBackup(ciphertext, bosCode.replace(/\s/g, ''))).toMatchObject([{ id }]);
  await app.tap(/Back up my tickets/, 'switch');
  await app.tap('Delete the backup');
  await app.screen.findByRole('switch', { name: /Back up my tickets/, checked: false });

  await changeAccount(app, server, ann.email);
  await app.tap(/Up to date, with 1 ticket/);
  await app.tap('Show recovery code');
  expect((await app.screen.findByTestId('recovery-code')).props.children).toBe(annsCode);
});

test('two addresses with the same mask each see only their own order', async () => {
  await signIn(server);
  let app = openApp(server.url, '/settings');
  await app.screen.findByText('Signed in');
  await changeAccount(app, server, 'maria@example.com');
  await subscribe();
  goTo('/buy');
  await app.tap('Open checkout');
  const { uri } = (await app.screen.findByTestId('checkout-page')).props.source;
  await setOffice(server, 'down');
  await submitCheckout(server, uri, { action: 'pay' });
  await changeAccount(app, server, 'mark@example.com');
  await setOffice(server, 'up');

  goTo('/buy');
  await app.tap('Open checkout');
  await app.screen.findByTestId('checkout-page');
  expect(storedOrders()).toHaveLength(2);
  expect(await ticketsOnPhone()).toEqual([]);

  app = openApp(server.url, '/settings');
  await app.screen.findByText('Signed in');
  await changeAccount(app, server, 'maria@example.com');
  await app.waitFor(() => expect(storedOrders()).toHaveLength(1));
  expect(await ticketsOnPhone()).toMatchObject([{ source: 'Purchase' }]);
});

test('a recovery left at the code step shows no trace to the next account, and waits for its own', async () => {
  const { email } = await signIn(server);
  const buyer = uniqueEmail();
  const { receiptNumber } = await sellTickets(server, buyer);
  const app = openApp(server.url, '/tickets');
  const { screen, tap, type } = app;
  await screen.findByRole('heading', { name: 'Tickets' });
  goTo('/recover');
  await type('Receipt number', `Receipt ${receiptNumber} for ${buyer}`);
  await tap('Find tickets');
  await screen.findByText('Confirm that it is yours');

  const next = uniqueEmail();
  goTo('/sign-in');
  await type('E-mail address', next);
  await enterSignInCode(app, server, next);
  expect((await screen.findByLabelText('Receipt number')).props.value).toBe('');
  expect(screen.queryByDisplayValue(buyer)).toBeNull();
  expect(screen.queryByText(new RegExp(receiptNumber), { includeHiddenElements: true })).toBeNull();

  await changeAccount(app, server, email);
  await tap('Tickets', 'tab');
  await tap('Enter the code');
  await type('Confirmation code', await latestCode(server, buyer));
  await tap('Confirm');
  await screen.findByText('1 ticket imported');
});

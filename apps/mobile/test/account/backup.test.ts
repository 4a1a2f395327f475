import { sellAndRecoverTickets, sellTickets } from '@rail/stand-in/test/accounts';
import { network } from '../hardware';
import { newPhone, openApp, setOnline } from '../phone';
import { lapse, signIn, subscribe } from '../rider';
import { ticket } from '../tickets/samples';
import {
  returnToApp,
  serverBackupOf,
  setOffice,
  signedInAccountId,
  withStandIn,
  ticketsOnPhone,
} from './helpers';

const server = withStandIn();

const barcodes = (tickets) =>
  Object.fromEntries(tickets.map((ticket) => [ticket.operatorTicketId, ticket.barcodePayload]));

async function turnBackupOn() {
  const app = openApp(server.url, '/backup');
  await subscribe();
  await app.tap(/Back up my tickets/, 'switch');
  return app;
}

test('a backup made on one empty install restores on another, with the same barcode bytes', async () => {
  const account = await signIn(server);
  const tickets = await sellAndRecoverTickets(server, account, { tickets: 3 });
  let app = await turnBackupOn();
  const code = (await app.screen.findByTestId('recovery-code')).props.children;
  expect((await serverBackupOf(server, account)).ciphertext).toBeNull();
  await app.tap('I have saved it');
  await app.screen.findByText('Up to date, with 3 tickets');
  const copy = await serverBackupOf(server, account);
  const sent = JSON.stringify(network().requests.map(({ url, data }) => [url, data]));
  expect(sent).not.toContain(code.replace(/\s/g, ''));
  expect(Buffer.from(copy.ciphertext, 'base64').includes(tickets[0].operatorTicketId)).toBe(false);

  // With the office down, the backup is the only place that the tickets can come from.
  newPhone();
  await signIn(server, account.email);
  await setOffice(server, 'down');
  app = await turnBackupOn();
  await app.type('Recovery code', 'A'.repeat(24));
  await app.tap('Restore');
  await app.screen.findByText(/That code does not open this backup/);
  expect(await ticketsOnPhone()).toEqual([]);
  await app.type('Recovery code', code.toLowerCase().replaceAll(' ', '-'));
  await app.tap('Restore');
  await app.screen.findByText('3 tickets restored.');
  await app.screen.findByText('Up to date, with 3 tickets');
  expect(barcodes(await ticketsOnPhone())).toEqual(barcodes(tickets));
  expect(await serverBackupOf(server, account)).toEqual(copy);

  await setOffice(server, 'up');
  const { operatorTicketId } = tickets[0];
  await server.http.post('/stand-in/tickets').send({ operatorTicketId, event: 'refund' });
  await sellTickets(server, account.email);
  await app.tap('Restore from the backup');
  returnToApp();
  await app.screen.findByText('Up to date, with 4 tickets');
  expect(await ticketsOnPhone()).toContainEqual(
    expect.objectContaining({ operatorTicketId, status: 'Refunded' }),
  );

  await lapse();
  await app.screen.findByText('Paused: no subscription');
  await app.tap(/Back up my tickets/, 'switch');
  await app.tap('Delete the backup');
  await app.screen.findByRole('button', { name: 'Subscribe' });
  expect((await serverBackupOf(server, account)).ciphertext).toBeNull();
  expect(await ticketsOnPhone()).toHaveLength(4);
});

test('a backup that was deleted on another phone is not made again unasked', async () => {
  const account = await signIn(server);
  const { screen, tap } = await turnBackupOn();
  await tap('I have saved it');
  await screen.findByText('Up to date, with 0 tickets');
  await server.http.delete('/v1/backup').auth(account.token, { type: 'bearer' });
  returnToApp();
  await screen.findByText(/This account has no backup now/);
  expect((await serverBackupOf(server, account)).ciphertext).toBeNull();
});

test('an update that another phone overtakes keeps both phones’ tickets, and one too large changes nothing', async () => {
  const account = await signIn(server);
  const { screen, tap } = await turnBackupOn();
  await tap('I have saved it');
  await screen.findByText('Up to date, with 0 tickets');
  const { ticketStore } = require('@/features/tickets/storedTickets');
  const code = await require('@/features/backup/backupApi').findRecoveryCode(
    await signedInAccountId(),
  );
  const ciphertext = await require('@/features/backup/backupFormat').encryptBackup(
    [ticket(1)],
    code,
  );
  const { interceptors } = require('@/api/client').httpClient;
  const otherPhone = interceptors.request.use(async (request) => {
    if (request.method !== 'put') return request;
    interceptors.request.eject(otherPhone);
    const write = server.http.put('/v1/backup').auth(account.token, { type: 'bearer' });
    await write.send({ ciphertext, version: request.data.version }).expect(200);
    return request;
  });
  await ticketStore.receive([ticket(2)], await signedInAccountId());
  await screen.findByText('Up to date, with 2 tickets');

  const copy = await serverBackupOf(server, account);
  await ticketStore.receive(
    [ticket(3, { status: 'Used', product: 'x'.repeat(1_500_000) })],
    await signedInAccountId(),
  );
  await screen.findByText(/too many tickets for one backup/);
  expect(await serverBackupOf(server, account)).toEqual(copy);
});

test('on a new phone with no subscription, a rider can delete their backup but not restore it', async () => {
  const account = await signIn(server);
  await server.http
    .put('/v1/backup')
    .auth(account.token, { type: 'bearer' })
    .send({ ciphertext: 'RTB1', version: 0 });
  const { screen, tap } = openApp(server.url, '/backup');
  await tap(/Back up my tickets/, 'switch');
  await screen.findByRole('button', { name: 'Subscribe' });
  await tap('Back');
  await tap('Delete the copy');
  await tap('Delete the backup');
  await screen.findByRole('button', { name: 'Subscribe' });
  expect((await serverBackupOf(server, account)).ciphertext).toBeNull();
});

test('a first backup whose reply is lost is never called off, and is on once the server is reached', async () => {
  await signIn(server);
  const { screen, tap } = await turnBackupOn();
  require('@/api/client').httpClient.interceptors.response.use((response) => {
    if (response.config.method !== 'put') return response;
    setOnline(false);
    throw new Error('Network Error');
  });
  const code = (await screen.findByTestId('recovery-code')).props.children;
  await tap('I have saved it');
  await screen.findByText(/could not be reached/);
  await tap('Cancel');
  await screen.findByText('Your backup could not be checked');
  setOnline(true);
  await screen.findByText('Up to date, with 0 tickets');
  await tap('Show recovery code');
  expect((await screen.findByTestId('recovery-code')).props.children).toBe(code);
});

import { sellAndRecoverTickets, sellTickets } from '@rail/stand-in/test/accounts';
import { network } from '../hardware';
import { newPhone, openApp } from '../phone';
import { lapse, signIn } from '../rider';
import { ticket } from '../tickets/samples';
import { returnToApp, setOffice, signedInAccountId, withStandIn, ticketsOnPhone } from './helpers';

const server = withStandIn();

const serverBackupOf = async ({ token }) =>
  (await server.http.get('/v1/backup').auth(token, { type: 'bearer' })).body.data;

const barcodes = (tickets) =>
  Object.fromEntries(tickets.map((ticket) => [ticket.operatorTicketId, ticket.barcodePayload]));

async function turnBackupOn() {
  const app = openApp(server.url, '/backup');
  await app.tap('Subscribe');
  await app.tap(/Back up my tickets/, 'switch');
  return app;
}

test('a backup made on one empty install restores on another, with the same barcode bytes', async () => {
  const account = await signIn(server);
  const tickets = await sellAndRecoverTickets(server, account, { tickets: 3 });
  let app = await turnBackupOn();
  const code = (await app.screen.findByTestId('recovery-code')).props.children;
  expect((await serverBackupOf(account)).ciphertext).toBeNull();
  await app.tap('I have saved it');
  await app.screen.findByText('Up to date, with 3 tickets');
  const copy = await serverBackupOf(account);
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
  expect(await serverBackupOf(account)).toEqual(copy);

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
  expect((await serverBackupOf(account)).ciphertext).toBeNull();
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
  expect((await serverBackupOf(account)).ciphertext).toBeNull();
});

test('an update that another phone overtakes keeps both phones’ tickets, and one too large changes nothing', async () => {
  const account = await signIn(server);
  const { screen, tap } = await turnBackupOn();
  await tap('I have saved it');
  await screen.findByText('Up to date, with 0 tickets');
  const { ticketStore } = require('@/features/tickets/storedTickets');
  const code = await require('@/features/backup/backupApi').storedCode();
  const ciphertext = await require('@/features/backup/backupFormat').sealBackup([ticket(1)], code);
  const { interceptors } = require('@/api/client').backend;
  const otherPhone = interceptors.request.use(async (request) => {
    if (request.method !== 'put') return request;
    interceptors.request.eject(otherPhone);
    const write = server.http.put('/v1/backup').auth(account.token, { type: 'bearer' });
    await write.send({ ciphertext, version: request.data.version }).expect(200);
    return request;
  });
  await ticketStore.receive([ticket(2)], await signedInAccountId());
  await screen.findByText('Up to date, with 2 tickets');

  const copy = await serverBackupOf(account);
  await ticketStore.receive(
    [ticket(3, { status: 'Used', product: 'x'.repeat(1_500_000) })],
    await signedInAccountId(),
  );
  await screen.findByText(/too many tickets for one backup/);
  expect(await serverBackupOf(account)).toEqual(copy);
});

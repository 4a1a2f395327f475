import { readSettings } from '@rail/api/common/settings/settings';
import { ticketSettingsMissing } from '@rail/api/common/settings/ticket-settings';
import supertest from 'supertest';
import { latestCode, sellTickets } from '../accounts';
import { errorCodeOf, dataOf, startTicketHarness } from '../ticket-harness';

let harness;
beforeAll(async () => {
  harness = await startTicketHarness();
});
afterAll(() => harness.close());

async function everyRow() {
  const query = async (text) => (await harness.database.sql.execute(text)).rows;
  const tables = await query(`select tablename from pg_tables where schemaname = 'public'`);
  return JSON.stringify(await Promise.all(tables.map((t) => query(`table "${t.tablename}"`))));
}

test('the privacy page names sessions, ticket sources, activation records and the phone’s copy', async () => {
  const { text } = await harness.http.get('/privacy').expect(200);
  expect(text).toContain('session’s token, kept for a year');
  expect(text).toContain('how each was added');
  expect(text).toContain('two hours: a record of each activation');
  expect(text).toContain('on your phone, with their barcodes encrypted');
});

test('neither the database nor the log holds a barcode, receipt, address, route or token', async () => {
  const rider = await harness.signIn('needle.rider@example.com');
  const email = 'needle.buyer@example.com';
  const { receiptNumber } = await sellTickets(harness, email, {
    confirm: true,
    origin: 'Needle Junction',
  });
  const recovery = await dataOf(rider.post('recoveries', { receiptNumber, email }));
  const code = await latestCode(harness, email);
  const [ticket] = (await dataOf(rider.post(`recoveries/${recovery.id}/confirm`, { code })))
    .tickets;
  const { path } = await dataOf(rider.post(`tickets/${ticket.id}/pass-link`));
  await harness.http.post('/v1/sign-in/code').send({ email }).expect(200);

  const forwarded = await sellTickets(harness, email);
  await rider.post('recoveries', { receiptNumber: forwarded.receiptNumber, email }).expect(200);

  // Failures are what gets logged.
  await harness.control('office', { state: 'down' });
  await rider.post('recoveries', { receiptNumber, email }).expect(503);
  await rider.post(`tickets/${ticket.id}/activate`).expect(503);
  await rider.get('tickets/import').expect(503);
  await harness.http.get(path).expect(503);
  await harness.control('office', { state: 'up' });
  await rider.post(`tickets/${ticket.id}/activate`).expect(200);

  const [rows, log] = [await everyRow(), harness.logLines.join()];
  expect(rows).toContain(ticket.id);
  expect(log).toContain('office_failed');
  const decoded = rows.match(/[\w-]{20,}/g).map((cell) => Buffer.from(cell, 'base64url'));
  const haystack = `${rows}${log}${decoded.join()}`.toLowerCase();
  const needles = [
    ticket.barcodePayload.slice(0, 24),
    Buffer.from(ticket.barcodePayload, 'base64').toString('hex'),
    'not valid for travel',
    ticket.operatorTicketId,
    receiptNumber,
    'needle',
    rider.token,
    path,
  ];
  expect(needles.filter((needle) => haystack.includes(needle.toLowerCase()))).toEqual([]);
});

test('with the database down every ticket call is a clear 503, and none a sign-out', async () => {
  const rider = await harness.signIn();
  const [{ id, operatorTicketId }] = await rider.buy();
  const connect = () => Promise.reject(new Error(`no database for ${rider.email}`));
  const backend = await harness.startAnotherBackend({}, { connect });
  const there = rider.via(backend);
  for (const call of [
    () => there.post('sign-in/code', { email: rider.email }),
    () => there.get('tickets'),
    () => there.post(`tickets/${id}/activate`),
    () => there.get('backup'),
  ]) {
    expect(await errorCodeOf(call(), 503)).toBe('database_unavailable');
  }
  expect((await harness.ledger()).activations[operatorTicketId]).toBe(0);
  expect(backend.logLines.join()).not.toContain(rider.email);
});

test('with no office, tickets are not connected and no sample is issued', async () => {
  const backend = await harness.startAnotherBackend({ TICKET_OFFICE_URL: '' });
  const rider = (await harness.signIn()).via(backend);
  expect((await dataOf(rider.get('ticketing'))).connected).toBe(false);
  for (const call of [
    () => rider.get('tickets'),
    () => rider.get('tickets/import'),
    () => rider.post('recoveries', { receiptNumber: 'R-1234', email: rider.email }),
    () => rider.post('checkout', { orderId: 'order-0001' }),
  ]) {
    expect(await errorCodeOf(call(), 409)).toBe('tickets_not_connected');
  }
});

test('the office serves only a backend with its key, and a wrong key signs no rider out', async () => {
  await supertest(harness.office.env.TICKET_OFFICE_URL).post('/tickets/purchased').expect(401);
  const rider = (await harness.signIn()).via(
    await harness.startAnotherBackend({ TICKET_OFFICE_KEY: 'other' }),
  );
  expect(await errorCodeOf(rider.get('tickets/import'), 503)).toBe('office_unavailable');
});

test('a mail server that refuses is reported without the address', async () => {
  const backend = await harness.startAnotherBackend();
  jest.spyOn(harness.office.sample.inbox, 'deliver').mockImplementationOnce(() => {
    throw new Error('no mailbox for needle@example.com');
  });
  const call = backend.http.post('/v1/sign-in/code').send({ email: 'needle@example.com' });
  expect(await errorCodeOf(call, 503)).toBe('mail_unavailable');
  expect(backend.logLines.join()).toContain('mail_failed');
  expect(backend.logLines.join()).not.toContain('needle');
});

test('production needs a secret, and with an office also its key and mail', () => {
  const missing = (env) => ticketSettingsMissing(readSettings({ OPERATOR: 'mnr', ...env }));
  expect(missing({})).toEqual(['TICKET_SECRET']);
  expect(
    missing({ TICKET_SECRET: 's'.repeat(32), TICKET_OFFICE_URL: 'https://office.example' }),
  ).toEqual(['TICKET_OFFICE_KEY', 'SMTP_URL', 'MAIL_FROM']);
});

test('the stand-in’s controls name what is wrong', async () => {
  const post = (name, body) => harness.http.post(`/stand-in/${name}`).send(body);
  const { body } = await post('receipts', { email: 'a@example.com', tickets: 1001 }).expect(400);
  expect(body.error.message).toContain('tickets');
  const unknown = post('faults', { operatorTicketId: 'none', fault: 'hang' });
  expect(await errorCodeOf(unknown, 404)).toBe('ticket_not_found');
});

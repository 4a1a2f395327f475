import { recoveryReply } from '@rail/shared/schemas/recoveries';
import { uniqueEmail, latestCode, sellTickets } from '../accounts';
import { errorCodeOf, dataOf, startTicketHarness } from '../ticket-harness';

let harness, rider, email, receiptNumber, operatorTicketIds;
beforeAll(async () => {
  harness = await startTicketHarness();
});
beforeEach(async () => {
  rider = await harness.signIn();
  email = uniqueEmail();
  ({ receiptNumber, operatorTicketIds } = await sellTickets(harness, email, {
    tickets: 3,
    confirm: true,
  }));
});
afterEach(() => jest.restoreAllMocks());
afterAll(() => harness.close());

const start = (who = rider) => dataOf(who.post('recoveries', { receiptNumber, email }));
const confirm = async (id, code, who = rider) =>
  dataOf(
    who.post(`recoveries/${id}/confirm`, { code: code ?? (await latestCode(harness, email)) }),
  );
const wrongCode = async () =>
  (await latestCode(harness, email)) === '000000' ? '000001' : '000000';
const accountTickets = async (who = rider) => (await dataOf(who.get('tickets'))).tickets;

test('Acceptance check 9: a confirmed recovery imports once, however often it is repeated', async () => {
  const asked = await start();
  expect(asked).toMatchObject({ state: 'NeedsConfirmation', error: null, tickets: [] });
  expect(await accountTickets()).toEqual([]);
  const done = recoveryReply.parse(await confirm(asked.id));
  expect(done).toMatchObject({ id: asked.id, state: 'Imported', error: null });
  expect(done.tickets.map((ticket) => ticket.operatorTicketId)).toEqual(operatorTicketIds);
  expect(await confirm(asked.id)).toEqual(done);
  expect(await dataOf(rider.get(`recoveries/${asked.id}`))).toEqual(done);
  expect((await confirm((await start()).id)).tickets).toEqual(done.tickets);
  expect(await accountTickets()).toHaveLength(3);
});

test('Field case 27: samples come in all three formats, with their exact bytes', async () => {
  await confirm((await start()).id);
  const issued = harness.office.sample.tickets.read(operatorTicketIds).tickets;
  expect(issued.map((ticket) => ticket.barcodeFormat)).toEqual(['Aztec', 'QR', 'PDF417']);
  for (const { revision, ...ticket } of issued) {
    const bytes = Buffer.from(ticket.barcodePayload, 'base64');
    expect(bytes.includes('Sample, not valid for travel') && bytes.includes(0xff)).toBe(true);
    expect(await accountTickets()).toContainEqual(
      expect.objectContaining({ ...ticket, sample: true }),
    );
  }
});

test('stray spaces and other letter case find the same receipt', async () => {
  const sale = await sellTickets(harness, email);
  const typed = {
    receiptNumber: ` #${sale.receiptNumber.toLowerCase().replace('-', '- ')}\n`,
    email: ` ${email.toUpperCase()}`,
  };
  const buyer = await harness.signIn(email);
  expect((await dataOf(buyer.post('recoveries', typed))).state).toBe('Imported');
});

test('an unknown receipt and a wrong address fail alike', async () => {
  for (const claim of [{ receiptNumber: 'R-NONE' }, { email: uniqueEmail() }]) {
    const reply = await dataOf(rider.post('recoveries', { receiptNumber, email, ...claim }));
    expect(reply).toMatchObject({ state: 'Failed', error: 'not_found', tickets: [] });
  }
});

test('a wrong or expired code can be followed by a new one, also after a restart', async () => {
  const { id } = await start();
  const waiting = { state: 'NeedsConfirmation', tickets: [] };
  expect(await confirm(id, await wrongCode())).toMatchObject({ ...waiting, error: 'wrong_code' });
  harness.clock.advance(600_000);
  expect(await confirm(id)).toMatchObject({ ...waiting, error: 'expired_code' });
  await harness.restart();
  expect(await dataOf(rider.post(`recoveries/${id}/resend`))).toMatchObject(waiting);
  expect((await confirm(id)).state).toBe('Imported');
});

test('five wrong codes end a recovery, and starting again cannot go on for ever', async () => {
  let id;
  for (let round = 0; round < 4; round += 1) {
    ({ id } = await start());
    const code = await wrongCode();
    for (let tries = 0; tries < 4; tries += 1) await confirm(id, code);
    expect(await confirm(id, code)).toMatchObject({ state: 'Failed', error: 'too_many_tries' });
  }
  await rider.post(`recoveries/${(await start()).id}/confirm`, { code: '000000' }).expect(429);
  harness.clock.advance(3_600_000);
  expect((await confirm(id)).error).toBe('too_many_tries');
});

test('a buyer cannot be flooded with codes', async () => {
  const { id } = await start();
  for (let sent = 1; sent < 8; sent += 1) await rider.post(`recoveries/${id}/resend`).expect(200);
  await rider.post(`recoveries/${id}/resend`).expect(429);
});

test('only failed look-ups are limited, for that account, on every backend', async () => {
  for (let round = 0; round < 11; round += 1) expect(await rider.buy()).toHaveLength(1);
  const guess = (who, n) => who.post('recoveries', { receiptNumber: `R-000${n}`, email });
  await harness.control('office', { state: 'down' });
  await guess(rider, 0).expect(503);
  await harness.control('office', { state: 'up' });
  for (let n = 0; n < 10; n += 1) await guess(rider, n).expect(200);
  const elsewhere = rider.via(await harness.startAnotherBackend());
  expect(await errorCodeOf(guess(elsewhere, 10), 429)).toBe('too_many_requests');
  expect((await start(await harness.signIn())).state).toBe('NeedsConfirmation');
});

test('an office that is still looking is asked again by a read', async () => {
  const { recoveries, tickets: registry } = harness.office.sample;
  const looking = { ...registry.read(operatorTicketIds), state: 'LookingUp', error: null };
  jest.spyOn(recoveries, 'status').mockReturnValueOnce(looking);
  const { id, ...first } = await start();
  expect(first).toEqual({ state: 'LookingUp', error: null, tickets: [] });
  expect((await dataOf(rider.get(`recoveries/${id}`))).state).toBe('NeedsConfirmation');
});

test('another rider’s ticket, pass or recovery is no different from none', async () => {
  const { id, tickets } = await confirm((await start()).id);
  const stranger = await harness.signIn();
  for (const ticket of [tickets[0].id, crypto.randomUUID(), "1'or'1"]) {
    for (const call of ['get ', 'get /pass', 'post /activate', 'post /pass-link']) {
      const [method, tail] = call.split(' ');
      expect(await errorCodeOf(stranger[method](`tickets/${ticket}${tail}`), 404)).toBe(
        'ticket_not_found',
      );
    }
  }
  await stranger.get('recoveries/nonsense').expect(404);
  await stranger.get(`recoveries/${id}`).expect(404);
  await stranger.post(`recoveries/${id}/resend`).expect(404);
  await stranger
    .post(`recoveries/${id}/confirm`, { code: await latestCode(harness, email) })
    .expect(404);
  expect(await dataOf(stranger.get('tickets/import'))).toEqual({ tickets: [] });
  expect(await accountTickets(stranger)).toEqual([]);
});

test('two riders who both prove a receipt hold the same ticket', async () => {
  const partner = await harness.signIn();
  const [{ id }] = (await confirm((await start()).id)).tickets;
  await confirm((await start(partner)).id, undefined, partner);
  const active = await dataOf(rider.post(`tickets/${id}/activate`));
  expect(await dataOf(partner.get(`tickets/${id}`))).toEqual(active);
});

import { latestCode, sellTickets } from '../accounts';
import { dataOf, errorCodeOf, startTicketHarness } from '../ticket-harness';

const WAITING = { state: 'NeedsConfirmation', tickets: [] };

let harness, buyer, other, receipt;
beforeAll(async () => {
  harness = await startTicketHarness();
});
beforeEach(async () => {
  [buyer, other] = [await harness.signIn(), await harness.signIn()];
  const { receiptNumber } = await sellTickets(harness, buyer.email, { product: 'monthly' });
  receipt = { receiptNumber, email: buyer.email };
});
afterEach(() => jest.restoreAllMocks());
afterAll(() => harness.close());

const start = (who = other) => dataOf(who.post('recoveries', receipt));
const mailedCode = () => latestCode(harness, buyer.email);
const wrongCode = async () => ((await mailedCode()) === '000000' ? '000001' : '000000');
const confirm = (id, code) => dataOf(other.post(`recoveries/${id}/confirm`, { code }));
const codeMails = () =>
  harness.office.sample.inbox
    .read(buyer.email)
    .filter(({ text }) => text.includes('confirmation code'));

test('a forwarded receipt gives nothing until the code mailed to the buyer is entered', async () => {
  const { id, ...asked } = await start();
  expect(asked).toEqual({ ...WAITING, error: null });
  expect(await dataOf(other.get(`recoveries/${id}`))).toMatchObject(WAITING);
  expect(await confirm(id, await wrongCode())).toMatchObject({ ...WAITING, error: 'wrong_code' });
  expect(await dataOf(other.get('tickets'))).toEqual({ tickets: [] });
  expect(codeMails()).toHaveLength(1);

  const done = await confirm(id, await mailedCode());
  expect(done).toMatchObject({ state: 'Imported', tickets: [{ status: 'Ready' }] });
  expect(await confirm(id, await mailedCode())).toEqual(done);
});

test('the buyer needs no code, and an office’s code is the only one', async () => {
  expect((await start(buyer)).state).toBe('Imported');
  receipt.receiptNumber = (
    await sellTickets(harness, buyer.email, { confirm: true })
  ).receiptNumber;
  const { id } = await start();
  expect((await confirm(id, await mailedCode())).state).toBe('Imported');
  expect(codeMails()).toHaveLength(1);
});

test('a look-up that ends later mails one code, however many reads see it end', async () => {
  const { recoveries, tickets } = harness.office.sample;
  jest
    .spyOn(recoveries, 'status')
    .mockReturnValueOnce({ ...tickets.read([]), state: 'LookingUp', error: null });
  const { id } = await start();
  const reads = await Promise.all([1, 2, 3].map(() => dataOf(other.get(`recoveries/${id}`))));
  expect(reads).toMatchObject([WAITING, WAITING, WAITING]);
  expect(codeMails()).toHaveLength(1);
});

test('the code expires, can be sent again, and survives an office that is down', async () => {
  const { id } = await start();
  harness.clock.advance(600_000);
  expect(await confirm(id, await mailedCode())).toMatchObject({
    ...WAITING,
    error: 'expired_code',
  });
  expect(await dataOf(other.post(`recoveries/${id}/resend`))).toMatchObject(WAITING);
  const code = await mailedCode();
  await harness.control('office', { state: 'down' });
  await other.post(`recoveries/${id}/confirm`, { code }).expect(503);
  await harness.control('office', { state: 'up' });
  expect((await confirm(id, code)).state).toBe('Imported');
});

test('with no mail, a forwarded receipt is refused', async () => {
  const noMail = other.via(await harness.startAnotherBackend({ SMTP_URL: '' }));
  expect(await errorCodeOf(noMail.post('recoveries', receipt), 503)).toBe('mail_unavailable');
  expect(await dataOf(other.get('tickets'))).toEqual({ tickets: [] });
});

test('guesses and mails are limited, and using them up leaves the buyer’s own tries', async () => {
  for (let round = 0; round < 3; round += 1) {
    const { id } = await start();
    const wrong = await wrongCode();
    await Promise.all([1, 2, 3, 4, 5].map(() => confirm(id, wrong)));
    expect(await confirm(id, await mailedCode())).toMatchObject({
      state: 'Failed',
      error: 'too_many_tries',
      tickets: [],
    });
  }
  const { id } = await start();
  for (let tries = 18; tries < 20; tries += 1) await confirm(id, await wrongCode());
  await other.post(`recoveries/${id}/confirm`, { code: await mailedCode() }).expect(429);
  for (let sent = 4; sent < 8; sent += 1) await other.post(`recoveries/${id}/resend`).expect(200);
  await other.post(`recoveries/${id}/resend`).expect(429);
  expect(codeMails()).toHaveLength(8);
  expect((await start(buyer)).state).toBe('Imported');
});

test('five accounts’ wrong look-ups with the buyer’s address do not lock the buyer out', async () => {
  for (let account = 0; account < 5; account += 1) {
    const stranger = await harness.signIn();
    for (let guess = 0; guess < 10; guess += 1)
      await stranger
        .post('recoveries', { ...receipt, receiptNumber: `R-${account}0${guess}` })
        .expect(200);
  }
  await other.post('recoveries', receipt).expect(429);
  expect((await start(buyer)).state).toBe('Imported');
});

test('an account’s id is its own, on every phone and after deletion', async () => {
  const idOf = async (rider) => (await dataOf(rider.get('account'))).accountId;
  const id = await idOf(buyer);
  expect(await idOf(other)).not.toBe(id);
  await buyer.delete('account').expect(200);
  expect(await idOf(await harness.signIn(buyer.email))).toBe(id);
});

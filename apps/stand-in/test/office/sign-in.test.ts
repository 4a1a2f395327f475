import { ExpiredRowSweeper } from '@rail/api/modules/sweeper/sweeper';
import { uniqueEmail, latestCode, latestLongCode } from '../accounts';
import { errorCodeOf, dataOf, startTicketHarness } from '../ticket-harness';

let harness, email;
beforeAll(async () => {
  harness = await startTicketHarness();
});
beforeEach(() => {
  email = uniqueEmail();
});
afterAll(() => harness.close());

const requestCode = (backend = harness, address = email) =>
  backend.http.post('/v1/sign-in/code').send({ email: address });
const enter = (code, backend = harness) => backend.http.post('/v1/sign-in').send({ email, code });
const other = (code) => String((Number(code) + 1) % 1e6).padStart(6, '0');
async function newCode() {
  await requestCode().expect(200);
  return latestCode(harness, email);
}

test('an address and code as people type them sign in to the same account', async () => {
  const [ticket] = await (await harness.signIn(email)).buy();
  await requestCode(harness, `  ${email.toUpperCase()} `).expect(200);
  const code = await latestCode(harness, email);
  const { token } = await dataOf(enter(` ${code.slice(0, 3)} ${code.slice(3)}`));
  const { tickets } = await dataOf(harness.http.get('/v1/tickets').auth(token, { type: 'bearer' }));
  expect(tickets).toEqual([ticket]);
});

test('replies are the same whether or not the address has an account', async () => {
  const replies = async () => {
    const unasked = await enter('000000');
    const asked = await requestCode();
    const wrong = await enter(other(await latestCode(harness, email)));
    return [unasked, asked, wrong].map(({ status, body }) => [status, body]);
  };
  const stranger = await replies();
  await harness.signIn(email);
  expect(await replies()).toEqual(stranger);
});

test('a code works once, even when it is sent twice at the same moment', async () => {
  const code = await newCode();
  const replies = await Promise.all([enter(code), enter(code)]);
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 400]);
  expect(await errorCodeOf(enter(code), 400)).toBe('wrong_code');
});

test('a code expires after ten minutes', async () => {
  const code = await newCode();
  harness.clock.advance(600_000);
  expect(await errorCodeOf(enter(code), 400)).toBe('expired_code');
});

test('five wrong tries, through any backend, end a code', async () => {
  const second = await harness.startAnotherBackend();
  const code = await newCode();
  await Promise.all(
    [harness, second, harness, second, harness].map((via) => enter(other(code), via).expect(400)),
  );
  expect(await errorCodeOf(enter(code), 400)).toBe('too_many_tries');
  await enter(await newCode()).expect(200);
});

test('unused codes for one address are limited across backends, and spare its neighbours', async () => {
  const second = await harness.startAnotherBackend();
  await Promise.all(
    [harness, second, harness, second, harness].map((via) => requestCode(via).expect(200)),
  );
  expect(await errorCodeOf(requestCode(second), 429)).toBe('code_already_sent');
  await requestCode(harness, uniqueEmail()).expect(200);
  harness.clock.advance(15 * 60_000);
  await requestCode().expect(200);
});

test('a stranger who uses up an address’s mails and guesses never shuts its owner out', async () => {
  const second = await harness.startAnotherBackend();
  await newCode();
  let [mails, checkedGuesses] = [1, 0];
  async function floodWithRequests() {
    const asked = await Promise.all(
      [harness, second, harness, second, harness, second].map((via) => requestCode(via)),
    );
    mails += asked.filter(({ status }) => status === 200).length;
    const wrong = other(await latestCode(harness, email));
    for (const via of [harness, second, harness, second, harness, second])
      if ((await errorCodeOf(enter(wrong, via), 400)) === 'wrong_code') checkedGuesses += 1;
  }
  for (let halfHour = 0; halfHour < 10; halfHour += 1) {
    harness.clock.advance(30 * 60_000);
    await floodWithRequests();
  }
  // Past the day's 20, a mail goes out only when the last one's long code has run out.
  expect({ mails, judged: checkedGuesses }).toEqual({ mails: 20 + 3, judged: 20 });
  expect(await errorCodeOf(enter(await latestCode(harness, email)), 400)).toBe('too_many_tries');

  for (let phone = 1; phone <= 2; phone += 1) {
    harness.clock.advance(60_000);
    await floodWithRequests();
    const long = await latestLongCode(harness, email);
    await enter(long, second).expect(200);
    await enter(long).expect(400);
  }
});

test('a long code must be the newest mail’s, and expires after an hour', async () => {
  await newCode();
  const replaced = await latestLongCode(harness, email);
  await newCode();
  harness.clock.advance(59 * 60_000);
  expect(await errorCodeOf(enter(replaced), 400)).toBe('wrong_code');
  harness.clock.advance(60_000);
  expect(await errorCodeOf(enter(await latestLongCode(harness, email)), 400)).toBe('expired_code');
});

test('codes that were used, or that could not be sent, do not count', async () => {
  const noMail = await harness.startAnotherBackend({ SMTP_URL: '' });
  for (let round = 0; round < 6; round += 1) {
    expect(await errorCodeOf(requestCode(noMail), 503)).toBe('mail_unavailable');
    await enter(await newCode()).expect(200);
  }
});

test('behind a proxy each network has its own limit, which a forged header cannot move', async () => {
  const proxied = await harness.startAnotherBackend({
    TRUST_PROXY_HOPS: '1',
    SIGN_IN_LIMIT_PER_MINUTE: '1',
  });
  const from = (chain) => enter('000000', proxied).set('x-forwarded-for', chain);
  await from('192.0.2.1').expect(400);
  await from('192.0.2.9, 192.0.2.1').expect(429);
  await from('192.0.2.2').expect(400);
});

test('bad input names its field', async () => {
  const { body } = await requestCode(harness, 'a@example.com\r\nBcc: b@example.com').expect(400);
  expect(body.error.message).toMatch(/^email: /);
  expect((await enter('12345').expect(400)).body.error.message).toContain('six digits');
});

test('every private call needs a live token', async () => {
  const { paths } = (await harness.http.get('/v1/openapi.json')).body;
  const calls = Object.entries(paths)
    .filter(([path]) => /^\/v1\/(tickets|recoveries|checkout|backup|account|sign-out)\b/.test(path))
    .flatMap(([path, methods]) => Object.keys(methods).map((method) => [method, path]));
  expect(calls).toHaveLength(18);
  for (const [method, path] of calls) {
    expect(await errorCodeOf(harness.http[method](path), 401)).toBe('signed_out');
    await harness.http[method](path).auth('made-up', { type: 'bearer' }).expect(401);
  }
});

test('signing out ends that session alone', async () => {
  const [phone, tablet] = [await harness.signIn(email), await harness.signIn(email)];
  await phone.post('sign-out').expect(200);
  await phone.get('tickets').expect(401);
  await tablet.get('tickets').expect(200);
});

test('deleting the account removes its data, and a ticket comes back with the same id', async () => {
  const [phone, tablet] = [await harness.signIn(email), await harness.signIn(email)];
  const [{ id }] = await phone.buy();
  const { activeUntil } = await dataOf(phone.post(`tickets/${id}/activate`));
  const link = await dataOf(phone.post(`tickets/${id}/pass-link`));
  await phone.put('backup', { ciphertext: 'AAAA', version: 0 }).expect(200);
  await phone.delete('account').expect(200);
  await tablet.get('tickets').expect(401);
  await harness.http.get(link.path).expect(404);

  const again = await harness.signIn(email);
  expect(await dataOf(again.get('tickets'))).toEqual({ tickets: [] });
  expect(await dataOf(again.get('backup'))).toEqual({ ciphertext: null, version: 0 });
  expect((await dataOf(again.get('tickets/import'))).tickets).toMatchObject([{ id, activeUntil }]);
});

test('a session ends after a year, and the sweep removes only what has ended', async () => {
  const old = await harness.signIn();
  await old.buy();
  await newCode();
  harness.clock.advance(366 * 86_400_000);
  await old.get('tickets').expect(401);
  const fresh = await harness.signIn();
  await harness.app.get(ExpiredRowSweeper).sweep();
  const { rows } = await harness.database.sql.execute(`select
    (select count(*) from sessions) as sessions,
    (select count(*) from sign_in_codes) + (select count(*) from recoveries) +
      (select count(*) from activation_intents) as others`);
  expect(rows).toEqual([{ sessions: 1, others: 0 }]);
  await fresh.get('tickets').expect(200);
});

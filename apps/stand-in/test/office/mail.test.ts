import { once } from 'node:events';
import net from 'node:net';
import { SMTPServer } from 'smtp-server';
import { latestCode } from '../accounts';
import { retryUntilPasses } from '../launch';
import { errorCodeOf, startTicketHarness } from '../ticket-harness';

let harness;
const servers = [];
beforeAll(async () => {
  harness = await startTicketHarness();
  // smtp-server warns each time that its built-in certificate is used.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  // A name that is not loopback's leads to this file's own servers.
  const { connect } = net;
  jest
    .spyOn(net, 'connect')
    .mockImplementation((to, ...rest) =>
      connect(to.host === 'mail.test' ? { ...to, host: '127.0.0.1' } : to, ...rest),
    );
});
afterAll(() => {
  jest.restoreAllMocks();
  servers.forEach((server) => server.close());
  return harness.close();
});

const askForCode = (email, backend = harness) =>
  backend.http.post('/v1/sign-in/code').send({ email });
const failureIn = ({ logLines }) =>
  JSON.parse(logLines.find((line) => line.includes('mail_failed')));

async function portOf(server) {
  servers.push(server);
  await once(server, 'listening');
  return server.address().port;
}

/** A mail server that notes whether each login came over TLS. */
async function startMailServer(options) {
  const logins = [];
  const smtp = new SMTPServer({
    allowInsecureAuth: true,
    disableReverseLookup: true,
    onAuth(_auth, { secure }, done) {
      logins.push({ secure });
      done(null, { user: 'rail' });
    },
    onData: (stream, _session, done) => stream.resume().on('end', done),
    ...options,
  }).on('error', () => {});
  return { logins, port: await portOf(smtp.listen(0, '127.0.0.1')) };
}

test.each([
  ['offers no STARTTLS', { disabledCommands: ['STARTTLS'] }, { code: 'ETLS', status: 500 }],
  ['has a certificate that is not trusted', {}, { code: 'ESOCKET' }],
])('a remote mail server that %s is sent no password', async (_, options, logged) => {
  const { logins, port } = await startMailServer(options);
  const SMTP_URL = `smtp://rail:password@mail.test:${port}?ignoreTLS=true`;
  const backend = await harness.startAnotherBackend({ SMTP_URL });
  expect(await errorCodeOf(askForCode('a@example.com', backend), 503)).toBe('mail_unavailable');
  expect(logins).toEqual([]);
  expect(failureIn(backend)).toMatchObject(logged);
});

test.each(['smtp', 'smtps'])('mail goes to a remote %s:// server over TLS', async (scheme) => {
  const { logins, port } = await startMailServer({ secure: scheme === 'smtps' });
  const SMTP_URL = `${scheme}://rail:password@mail.test:${port}?tls.rejectUnauthorized=false`;
  await askForCode('b@example.com', await harness.startAnotherBackend({ SMTP_URL })).expect(200);
  expect(logins).toEqual([{ secure: true }]);
});

test('a mail server that drips, or stalls inside TLS, is cut off at the deadline', async () => {
  let closed;
  const dripping = net.createServer((socket) => {
    socket.write('220 ready\r\n');
    const timer = setInterval(() => socket.write('250-wait\r\n'), 20);
    closed = new Promise((resolve) => socket.on('close', resolve)).then(() => clearInterval(timer));
    socket.resume().on('error', () => {});
  });
  const stalling = await startMailServer({ onAuth() {} });
  for (const port of [await portOf(dripping.listen(0, '127.0.0.1')), stalling.port]) {
    const SMTP_URL = `smtp://rail:password@127.0.0.1:${port}?tls.rejectUnauthorized=false`;
    const backend = await harness.startAnotherBackend({ SMTP_URL, SMTP_TIMEOUT_MS: '1000' });
    await askForCode('c@example.com', backend).expect(503);
    expect(failureIn(backend).reason).toContain('SMTP_TIMEOUT_MS');
  }
  await closed;
});

test('a refusal is logged with its SMTP code, and without its text', async () => {
  const refusal = Object.assign(new Error('No mailbox for needle@example.com'), {
    responseCode: 550,
  });
  jest.spyOn(harness.office.sample.inbox, 'deliver').mockImplementationOnce(() => {
    throw refusal;
  });
  await askForCode('needle@example.com').expect(503);
  expect(failureIn(harness)).toMatchObject({ status: 550 });
  expect(harness.logLines.join()).not.toContain('needle');
});

test.each([
  ['tags', 'tagged@example.com', (n) => `tagged+${n}@example.com`],
  [
    'Gmail’s dots',
    `${'d'.repeat(31)}@gmail.com`,
    (n) => `${'d'.repeat(n)}.${'d'.repeat(31 - n)}@gmail.com`,
  ],
])(
  'aliases by %s share their inbox’s limit, which shuts out none of its accounts',
  async (_, plain, alias) => {
    const mails = () => harness.office.sample.inbox.read().filter(({ to }) => to[0] === plain[0]);
    await harness.signIn(alias(30));
    for (let n = 1; n < 30; n += 1) await askForCode(alias(n)).expect(n <= 5 ? 200 : 429);
    // The sign-in, five within the limit, and the one that new aliases share.
    await retryUntilPasses(() => expect(mails()).toHaveLength(7));

    const [withAccount, without] = [await askForCode(alias(30)), await askForCode(alias(29))];
    expect([withAccount.status, withAccount.body]).toEqual([without.status, without.body]);
    await retryUntilPasses(() => expect(mails()).toHaveLength(8));
    await askForCode(plain).expect(200);
    for (const email of [plain, alias(30)])
      await harness.http
        .post('/v1/sign-in')
        .send({ email, code: await latestCode(harness, email) })
        .expect(200);
    expect(mails()).toHaveLength(9);
  },
);

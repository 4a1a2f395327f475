import { spawnSync } from 'node:child_process';
import { createHash, createPrivateKey } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { PassSigner } from '@rail/api/modules/passes/pass-signer';
import { FakeClock, makeTempDir } from '@rail/api/test/harness';
import { unzipSync } from 'fflate';
import { createPassCertificates } from '../../src/office/pass-certificates';
import { errorCodeOf, dataOf, startTicketHarness } from '../ticket-harness';

const PASS_DATE = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d-05:00$/;

let harness, rider, ticket, otherChain;
beforeAll(async () => {
  [harness, otherChain] = await Promise.all([startTicketHarness(), createPassCertificates()]);
  rider = await harness.signIn();
});
beforeEach(async () => {
  [ticket] = await rider.buy({ origin: 'Zoë "St" <b>', riders: 2 });
});
afterAll(() => harness.close());

async function download(call = rider.get(`tickets/${ticket.id}/pass`)) {
  const { body } = await call
    .responseType('blob')
    .expect(200)
    .expect('content-type', 'application/vnd.apple.pkpass')
    .expect('cache-control', 'no-store');
  const files = unzipSync(body);
  const json = (name) => JSON.parse(Buffer.from(files[name]).toString());
  return { files, pass: json('pass.json'), manifest: json('manifest.json') };
}

const activate = () => dataOf(rider.post(`tickets/${ticket.id}/activate`));

function opensslAccepts(files, authority) {
  const cwd = makeTempDir();
  for (const [name, bytes] of Object.entries({ ...files, authority })) {
    writeFileSync(join(cwd, name), bytes);
  }
  const command = 'smime -verify -binary -inform DER -in signature -content manifest.json';
  const run = spawnSync('openssl', `${command} -CAfile authority -purpose any`.split(' '), { cwd });
  if (run.error) throw run.error;
  return run.status === 0;
}

test('openssl verifies the pass, and the manifest covers every file', async () => {
  const { files, manifest } = await download();
  const authority = harness.office.env.PASS_INTERMEDIATE;
  expect(opensslAccepts(files, authority)).toBe(true);
  expect(opensslAccepts({ ...files, 'manifest.json': '{}' }, authority)).toBe(false);
  expect(opensslAccepts(files, otherChain.PASS_INTERMEDIATE)).toBe(false);
  const covered = ['icon.png', 'icon@2x.png', 'icon@3x.png', 'pass.json'];
  const sha1 = (name) => [name, createHash('sha1').update(files[name]).digest('hex')];
  expect(manifest).toEqual(Object.fromEntries(covered.map(sha1)));
  expect(Object.keys(files)).toHaveLength(covered.length + 2);
});

test('it is a train pass with the ticket’s own words, marked as a sample', async () => {
  expect((await download()).pass).toMatchObject({
    formatVersion: 1,
    passTypeIdentifier: 'pass.example.rail-ticket-departures',
    teamIdentifier: 'SAMPLE0000',
    voided: false,
    sharingProhibited: true,
    boardingPass: {
      backFields: [
        { value: 'Sample, not valid for travel' },
        {
          attributedValue: `<a href="railticketdepartures://ticket/${ticket.id}">Open this ticket</a>`,
        },
        { key: 'about' },
        { label: 'Issued by Rail Ticket Departures', value: 'support@rail.example' },
      ],
      transitType: 'PKTransitTypeTrain',
      headerFields: [{ value: 'Not activated' }],
      primaryFields: [{ value: 'Zoë "St" <b>' }, { value: 'Birch & <Co>' }],
      auxiliaryFields: [{ value: 'One-way' }, { value: 2 }],
    },
  });
});

test('a pass has a barcode only while its ticket is Active', async () => {
  const hasBarcode = async () =>
    JSON.stringify((await download()).pass).includes('PKBarcodeFormat');
  expect(await hasBarcode()).toBe(false);
  await activate();
  expect((await download()).pass.barcodes).toMatchObject([
    { altText: 'Sample, not valid for travel' },
  ]);
  await harness.control('tickets', { operatorTicketId: ticket.operatorTicketId, event: 'use' });
  expect(await hasBarcode()).toBe(false);
});

test('Field case 27: each format carries the barcode’s exact bytes', async () => {
  for (ticket of await rider.buy({ tickets: 3 })) {
    await activate();
    const [{ format, message, messageEncoding }] = (await download()).pass.barcodes;
    expect([format, messageEncoding]).toEqual([
      `PKBarcodeFormat${ticket.barcodeFormat}`,
      'iso-8859-1',
    ]);
    expect(Buffer.from(message, 'latin1').toString('base64')).toBe(ticket.barcodePayload);
  }
});

test('Field case 33: every date has a zone and no fraction, whatever the office sends', async () => {
  harness.office.sample.tickets.update(ticket.operatorTicketId, {
    expiresAt: '2027-03-01T08:00:00.000-05:00',
  });
  const { expirationDate, relevantDate, boardingPass } = (await download()).pass;
  for (const date of [expirationDate, relevantDate, boardingPass.secondaryFields[0].value]) {
    expect(date).toMatch(PASS_DATE);
  }
});

test('the serial stays through activation and expiry, and a spent pass is voided', async () => {
  const { serialNumber } = (await download()).pass;
  const { activatedAt, activeUntil } = await dataOf(rider.post(`tickets/${ticket.id}/activate`));
  expect((await download()).pass).toMatchObject({
    serialNumber,
    voided: false,
    relevantDate: activatedAt,
    expirationDate: activeUntil,
    boardingPass: { headerFields: [{ value: 'Active' }] },
  });
  harness.clock.set(activeUntil);
  expect((await download()).pass).toMatchObject({ serialNumber, voided: true });
});

test('a refunded ticket’s pass is voided', async () => {
  await harness.control('tickets', { operatorTicketId: ticket.operatorTicketId, event: 'refund' });
  expect((await download()).pass.voided).toBe(true);
});

test('a link serves its one pass with no token, on any backend, for five minutes', async () => {
  const { path, expiresAt } = await dataOf(rider.post(`tickets/${ticket.id}/pass-link`));
  expect(Date.parse(expiresAt) - harness.clock.now()).toBe(300_000);
  await harness.restart();
  expect((await download(harness.http.get(path))).pass.serialNumber).toBe(ticket.id);
  await harness.http.get(path.slice(0, -4)).expect(404);
  await harness.http.get('/v1/passes/x').expect(404);
  harness.clock.set(expiresAt);
  expect(await errorCodeOf(harness.http.get(path), 404)).toBe('link_expired');
});

test('with the office down, a link is refused for a Ready ticket and works for an Active one', async () => {
  const [ready] = await rider.buy();
  await activate();
  harness.office.sample.state = 'down';
  try {
    const refused = rider.post(`tickets/${ready.id}/pass-link`);
    expect(await errorCodeOf(refused, 503)).toBe('office_unavailable');
    const { path } = await dataOf(rider.post(`tickets/${ticket.id}/pass-link`));
    await download(harness.http.get(path));
  } finally {
    harness.office.sample.state = 'up';
  }
});

test('a key with a passphrase signs too', async () => {
  const locked = { type: 'pkcs8', format: 'pem', cipher: 'aes-256-cbc', passphrase: 'open up' };
  const PASS_KEY = createPrivateKey(harness.office.env.PASS_KEY).export(locked);
  const backend = await harness.startAnotherBackend({ PASS_KEY, PASS_KEY_PASSPHRASE: 'open up' });
  const { files } = await download(rider.via(backend).get(`tickets/${ticket.id}/pass`));
  expect(opensslAccepts(files, harness.office.env.PASS_INTERMEDIATE)).toBe(true);
});

test.each([
  [
    'another intermediate',
    () => ({ PASS_INTERMEDIATE: otherChain.PASS_INTERMEDIATE }),
    'not issue',
  ],
  ['another key', () => ({ PASS_KEY: otherChain.PASS_KEY }), 'not the RSA key'],
  ['a file name in place of PEM', () => ({ PASS_CERTIFICATE: 'pass.pem' }), 'not PEM'],
  ['no certificate', () => ({ PASS_CERTIFICATE: '', PASS_KEY: '', PASS_INTERMEDIATE: '' }), ''],
])('Field case 33: with %s, Wallet is unavailable and tickets work', async (_what, env, reason) => {
  const backend = await harness.startAnotherBackend(env());
  expect(backend.logLines.join()).toContain(reason);
  expect(await dataOf(backend.http.get('/v1/ticketing'))).toEqual({
    connected: true,
    wallet: false,
    localTime: null,
    clockChanges: [],
  });
  const there = rider.via(backend);
  expect(await errorCodeOf(there.get(`tickets/${ticket.id}/pass`), 409)).toBe('wallet_unavailable');
  await there.post(`tickets/${ticket.id}/activate`).expect(200);
});

test('Field case 33: a certificate that has expired, before or after start, signs nothing', async () => {
  const clock = new FakeClock('2099-12-31T00:00:00Z');
  const wallet = async ({ http }) => (await dataOf(http.get('/v1/ticketing'))).wallet;
  const early = await harness.startAnotherBackend({}, { clock });
  expect(await wallet(early)).toBe(true);
  clock.advance(86_400_000);
  const late = await harness.startAnotherBackend({}, { clock });
  expect([await wallet(early), await wallet(late)]).toEqual([false, false]);
  expect(late.logLines.join()).toContain('PASS_CERTIFICATE is valid only from');
});

test('a pass that cannot be signed fails alone, and passes asked together are not mixed up', async () => {
  const signer = harness.app.get(PassSigner);
  await expect(signer.sign({ ticket }, { certificates: {} })).rejects.toThrow('not signed');
  const tickets = await rider.buy({ tickets: 3 });
  const got = await Promise.all(tickets.map(({ id }) => download(rider.get(`tickets/${id}/pass`))));
  expect(got.map(({ pass }) => pass.serialNumber)).toEqual(tickets.map(({ id }) => id));
});

describe('the pass web service', () => {
  /** Wallet on one device, which knows nothing but what the pass says. */
  async function addToWallet(device = `device-${ticket.id}`) {
    const { webServiceURL, authenticationToken, passTypeIdentifier, serialNumber } = (
      await download()
    ).pass;
    expect(webServiceURL).toBe(`${harness.url}/v1/wallet`);
    const call = (method, path, token = authenticationToken) =>
      harness.http[method](`/v1/wallet/v1/${path}`).set('authorization', `ApplePass ${token}`);
    const registrations = `devices/${device}/registrations/${passTypeIdentifier}`;
    return {
      token: authenticationToken,
      register: (token) =>
        call('post', `${registrations}/${serialNumber}`, token).send({ pushToken: 'push-me' }),
      unregister: (token) => call('delete', `${registrations}/${serialNumber}`, token),
      list: (passesUpdatedSince) =>
        harness.http.get(`/v1/wallet/v1/${registrations}`).query({ passesUpdatedSince }),
      refresh: (token) => call('get', `passes/${passTypeIdentifier}/${serialNumber}`, token),
    };
  }

  test('a refreshed pass shows activation, expiry and a refund, and is 304 in between', async () => {
    const wallet = await addToWallet();
    let since = (await wallet.refresh().expect(200)).headers['last-modified'];
    const refresh = () => wallet.refresh().set('if-modified-since', since);
    async function expectChange(status) {
      const { pass } = await download(
        refresh().expect(({ headers }) => void (since = headers['last-modified'])),
      );
      expect(pass.boardingPass.headerFields[0].value).toBe(status);
      expect([pass.voided, Boolean(pass.barcodes)]).toEqual([
        status !== 'Active',
        status === 'Active',
      ]);
      expect(pass.authenticationToken).toBe(wallet.token);
      await refresh().expect(304);
    }
    await refresh().expect(304);
    const { activeUntil } = await activate();
    await expectChange('Active');
    harness.clock.set(activeUntil);
    await expectChange('Expired');
    await harness.control('tickets', {
      operatorTicketId: ticket.operatorTicketId,
      event: 'refund',
    });
    await expectChange('Refunded');
  });

  test('a device registers, lists what has changed and unregisters', async () => {
    const wallet = await addToWallet();
    await wallet.list().expect(204);
    await wallet.register().expect(201);
    await wallet.register().expect(200);
    const { serialNumbers, lastUpdated } = (await wallet.list().expect(200)).body;
    expect(serialNumbers).toEqual([ticket.id]);
    await wallet.list(lastUpdated).expect(204);
    await activate();
    await wallet.list(lastUpdated).expect(200);
    await wallet.unregister().expect(200);
    await wallet.list().expect(204);

    await harness.http
      .post('/v1/wallet/v1/log')
      .send({ logs: [wallet.token] })
      .expect(200);
    expect(harness.logLines.join()).not.toMatch(new RegExp(`${wallet.token}|push-me|device-`));
  });

  test('a token opens its own pass alone, and nothing once the account is deleted', async () => {
    rider = await harness.signIn();
    [ticket] = await rider.buy();
    const other = await addToWallet();
    [ticket] = await rider.buy();
    const wallet = await addToWallet();
    for (const token of [other.token, rider.token, wallet.token.slice(0, -1), 'é'])
      for (const call of [wallet.refresh, wallet.register, wallet.unregister])
        await call(token).expect(401);
    await harness.http.get('/v1/tickets').auth(wallet.token, { type: 'bearer' }).expect(401);

    await wallet.register().expect(201);
    await rider.delete('account');
    await wallet.refresh().expect(401);
    await wallet.list().expect(204);
    rider = await harness.signIn();
  });

  test('its address is PUBLIC_URL where that is set', async () => {
    const backend = await harness.startAnotherBackend({ PUBLIC_URL: 'https://my-rail.example/' });
    const { pass } = await download(rider.via(backend).get(`tickets/${ticket.id}/pass`));
    expect(pass.webServiceURL).toBe('https://my-rail.example/v1/wallet');
  });
});

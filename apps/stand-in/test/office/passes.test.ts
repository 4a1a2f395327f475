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
    barcodes: [{ altText: 'Sample, not valid for travel' }],
    boardingPass: {
      transitType: 'PKTransitTypeTrain',
      headerFields: [{ value: 'Not activated' }],
      primaryFields: [{ value: 'Zoë "St" <b>' }, { value: 'Birch & <Co>' }],
      auxiliaryFields: [{ value: 'One-way' }, { value: 2 }],
    },
  });
});

test('Field case 27: each format carries the barcode’s exact bytes', async () => {
  for (ticket of await rider.buy({ tickets: 3 })) {
    const [{ format, message, messageEncoding }] = (await download()).pass.barcodes;
    expect([format, messageEncoding]).toEqual([
      `PKBarcodeFormat${ticket.barcodeFormat}`,
      'iso-8859-1',
    ]);
    expect(Buffer.from(message, 'latin1').toString('base64')).toBe(ticket.barcodePayload);
  }
});

test('Field case 33: every date has a zone and no fraction, whatever the office sends', async () => {
  harness.office.sample.tickets.change(ticket.operatorTicketId, {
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
  await expect(signer.sign(ticket, { certificates: {} })).rejects.toThrow('not signed');
  const tickets = await rider.buy({ tickets: 3 });
  const got = await Promise.all(tickets.map(({ id }) => download(rider.get(`tickets/${id}/pass`))));
  expect(got.map(({ pass }) => pass.serialNumber)).toEqual(tickets.map(({ id }) => id));
});

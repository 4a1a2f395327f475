import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { issuedTicket } from '@rail/shared/schemas/tickets';
import { belongsToOtherAccount } from '@/features/tickets/model/storedTicket';
import { NotSavedError, TicketStore } from '@/features/tickets/storage/ticketStore';
import { cipher } from '@/platform/cipher';
import { openDatabase } from '@/platform/database';
import { keychain } from '@/platform/keychain';
import { disk, secureStore, storage } from '../hardware';
import { ACTIVE, bytesOf, ticket } from './samples';

beforeEach(() => (globalThis.phoneHardware = {}));

/** The store as a newly started app finds it. */
async function launch() {
  const store = new TicketStore({ openDatabase, keychain, cipher, keyValueStorage: AsyncStorage });
  await store.open();
  return store;
}
async function launchWith(...tickets) {
  await (await launch()).receive(tickets, 'ann');
  return launch();
}
function launchOn(fixture) {
  disk().files.set('tickets.db', readFileSync(join(__dirname, fixture)));
  secureStore().entries.set('ticket-key', `fixture.${Buffer.alloc(32, 7).toString('base64')}`);
  return launch();
}
const storedTickets = (store) => store.state.getState().tickets;
const decrypted = (n) => ({ kind: 'open', payload: ticket(n).barcodePayload });
const statusResult = (...tickets) => ({ tickets, readAt: 0, accountId: 'ann' });
const tamper = async (sql) => (await openDatabase('tickets.db')).execAsync(sql);

test('a ticket is stored once, and its exact bytes outlast a restart', async () => {
  const store = await launch();
  expect(await store.receive([ticket(1), ticket(1)], 'ann')).toEqual([ticket(1)]);
  expect(await store.receive([ticket(1), ticket(2)], 'ann')).toEqual([ticket(2)]);
  const again = await launch();
  expect(storedTickets(again).map(({ operatorTicketId }) => operatorTicketId)).toEqual([
    'T1',
    'T2',
  ]);
  expect(await again.decryptBarcode('T2')).toEqual(decrypted(2));
});

test('the first version of the database file still opens', async () => {
  const store = await launchOn('tickets-v1.db');
  expect(storedTickets(store)).toMatchObject([
    { ...ACTIVE, walletAdded: true },
    { status: 'Ready', intentDeadline: 1_799_240_420_000 },
  ]);
  expect(await store.decryptBarcode('T1')).toEqual(decrypted(1));
});

test('every status, setback, source and barcode format of the first version is read back', async () => {
  const store = await launchOn('tickets-v1-every-state.db');
  expect(store.state.getState()).toMatchObject({ damaged: 0, startedOver: false });
  const byNumber = (one, other) => one.operatorTicketId.localeCompare(other.operatorTicketId);
  expect([...storedTickets(store)].sort(byNumber)).toMatchObject([
    { barcodeFormat: 'QR', source: 'Purchase', sample: false, setback: { kind: 'refused' } },
    { barcodeFormat: 'PDF417', source: 'AutoImport', setback: { kind: 'lapsed' } },
    { status: 'Expired' },
    { status: 'Used' },
    { status: 'Refunded', origin: 'Zürich' },
    { barcodeLost: true },
  ]);
  for (const n of [1, 2, 3, 4, 5])
    expect(await store.decryptBarcode(`T${n}`)).toEqual(decrypted(n));
});

test('a file from a newer app is left as it is', async () => {
  await launchWith(ticket(1));
  await tamper('PRAGMA user_version = 99');
  const before = disk().files.get('tickets.db');
  const store = await launch();
  await expect(store.receive([ticket(2)], 'ann')).rejects.toThrow(NotSavedError);
  expect(store.state.getState().phase).toBe('unreadable');
  expect(await store.decryptBarcode('T2')).toEqual(decrypted(2));
  expect(disk().files.get('tickets.db')).toBe(before);
});

test.each([
  ['header', 0],
  ['table', 4096],
])('a file with a ruined %s is kept, and a new one takes the fetched tickets', async (_, at) => {
  await launchWith(ticket(1));
  const ruined = Buffer.from(
    disk()
      .files.get('tickets.db')
      .fill(0xab, at, at + 100),
  );
  const store = await launch();
  expect(store.state.getState()).toMatchObject({ phase: 'open', startedOver: true, tickets: [] });
  await store.syncFromServer(async () => statusResult(ticket(1)));
  expect(await store.updateLocal('T1', { intentDeadline: 5 })).toBe(true);

  const again = await launch();
  expect(again.state.getState()).toMatchObject({
    startedOver: true,
    tickets: [{ intentDeadline: 5 }],
  });
  await again.dismissResetNotice();
  expect((await launch()).state.getState().startedOver).toBe(false);
  storage().clear();
  expect(await (await launch()).decryptBarcode('T1')).toEqual(decrypted(1));
  expect(ruined.equals(disk().files.get('tickets.db'))).toBe(true);
});

test('damage that shows only on a write moves every ticket to a new file', async () => {
  const store = await launchWith(ticket(1), ticket(2));
  const { connection } = disk();
  disk().failure = 'database disk image is malformed';
  disk().fails = (sql) => disk().connection === connection && sql.startsWith('INSERT');
  expect(await store.updateLocal('T2', { intentDeadline: 5 })).toBe(true);
  const again = await launch();
  expect(again.state.getState().startedOver).toBe(false);
  expect(storedTickets(again).map(({ intentDeadline }) => intentDeadline)).toEqual([null, 5]);
  expect(await again.decryptBarcode('T1')).toEqual(decrypted(1));
});

test.each(['database is locked', 'disk I/O error', 'database or disk is full', 'out of memory'])(
  'a file that answers "%s" is waited for, and never set aside',
  async (failure) => {
    await launchWith(ticket(1));
    Object.assign(disk(), { failure, fails: () => true });
    const store = await launch();
    expect(store.state.getState().phase).toBe('unreadable');
    disk().fails = () => false;
    await store.open();
    expect(await store.decryptBarcode('T1')).toEqual(decrypted(1));
    expect([...disk().files.keys()]).toEqual(['tickets.db']);
  },
);

test('Field case 21: with the key gone, the cards stay and fetching returns the barcodes', async () => {
  await launchWith(ticket(1, ACTIVE), ticket(2));
  secureStore().entries.clear();
  const store = await launch();
  expect(storedTickets(store)).toMatchObject([
    { ...ACTIVE, barcodeLost: true },
    { barcodeLost: true },
  ]);
  expect(await store.decryptBarcode('T1')).toEqual({ kind: 'lost' });

  await store.syncFromServer(async () => statusResult(ticket(1, ACTIVE)));
  const again = await launch();
  expect(storedTickets(again).map(({ barcodeLost }) => barcodeLost)).toEqual([true, false]);
  expect(await again.decryptBarcode('T1')).toEqual(decrypted(1));
});

test('Field case 22: a locked keychain is waited for, and never gets a new key', async () => {
  await launchWith(ticket(1));
  const key = secureStore().entries.get('ticket-key');
  secureStore().locked = true;
  const store = await launch();
  expect(storedTickets(store)).toMatchObject([{ barcodeLost: false }]);
  expect(await store.decryptBarcode('T1')).toEqual({ kind: 'locked' });
  await expect(store.listForBackup('ann')).rejects.toThrow('key cannot be read');
  await expect(store.receive([ticket(2)], 'ann')).rejects.toThrow(NotSavedError);

  secureStore().locked = false;
  await store.open();
  expect(secureStore().entries.get('ticket-key')).toBe(key);
  const again = await launch();
  expect([await again.decryptBarcode('T1'), await again.decryptBarcode('T2')]).toEqual(
    [1, 2].map(decrypted),
  );
});

test('a corrupt row or a barcode in the wrong row costs only itself, until it is fetched', async () => {
  await launchWith(ticket(1), ticket(2), ticket(3));
  await tamper(`
    UPDATE tickets SET record = '{"id' WHERE operator_ticket_id = 'T1';
    UPDATE tickets SET barcode = (SELECT barcode FROM tickets WHERE operator_ticket_id = 'T3')`);
  const store = await launch();
  expect(store.state.getState().damaged).toBe(1);
  expect(await store.decryptBarcode('T2')).toEqual({ kind: 'lost' });
  expect(await store.decryptBarcode('T3')).toEqual(decrypted(3));

  await store.syncFromServer(async () => statusResult(ticket(1), ticket(2)));
  const again = await launch();
  expect(again.state.getState().damaged).toBe(0);
  expect(await again.listForBackup('ann')).toHaveLength(3);
});

test('a failed write costs only its own row, is marked, and is made good later', async () => {
  const store = await launch();
  disk().fails = (_, values) => values?.[0] === 'T2';
  await expect(
    store.receive(
      [1, 2, 3].map((n) => ticket(n)),
      'ann',
    ),
  ).rejects.toThrow(NotSavedError);
  expect(storedTickets(store).map(({ unsaved }) => unsaved)).toEqual([false, true, false]);
  expect(await store.decryptBarcode('T2')).toEqual(decrypted(2));

  disk().fails = () => false;
  await store.open();
  expect(await (await launch()).decryptBarcode('T2')).toEqual(decrypted(2));
});

test('a reply that was overtaken never turns an Active ticket back, but a fresh one is obeyed', async () => {
  const store = await launchWith(ticket(1));
  await store.syncFromServer(async () => {
    await store.syncFromServer(async () => statusResult(ticket(1, ACTIVE)));
    return statusResult(ticket(1));
  });
  expect(storedTickets(store)).toMatchObject([ACTIVE]);
  await store.syncFromServer(async () => statusResult(ticket(1)));
  expect(storedTickets(store)).toMatchObject([{ status: 'Ready' }]);
});

test('a restore adds and advances tickets, and overrides no newer status or open intent', async () => {
  const store = await launchWith(ticket(1, { status: 'Refunded' }), ticket(2), ticket(3));
  await store.updateLocal('T3', { intentDeadline: 5 });
  const added = await store.restore([ticket(1, ACTIVE), ticket(2, ACTIVE), ticket(3), ticket(4)]);
  expect(added).toEqual([ticket(4)]);
  expect(storedTickets(store)).toMatchObject([
    { status: 'Refunded' },
    ACTIVE,
    { intentDeadline: 5 },
    {},
  ]);
  const { payload: barcodePayload } = await store.decryptBarcode('T4');
  expect([...Buffer.from(barcodePayload, 'base64')]).toEqual([...bytesOf(4)]);
});

test('every field of an issued ticket is stored, and reaches a backup', async () => {
  const full = ticket(1, {
    kind: 'Ride',
    bundle: { id: 'B1', size: 10 },
    validFrom: '2027-01-01T00:00:00-05:00',
    farePeriod: 'OffPeak',
    eitherDirection: true,
    originId: 'A',
    destinationId: 'B',
    barcodePayload: '',
    barcodeUnavailable: true,
  });
  expect(Object.keys(full)).toEqual(expect.arrayContaining(Object.keys(issuedTicket.shape)));
  const { activationPending, ...issued } = full;
  const store = await launchWith(full);
  expect(await store.listForBackup('ann')).toEqual([issued]);

  const { farePeriod, ...anyPeriod } = full;
  await store.syncFromServer(async () => statusResult(anyPeriod));
  expect(storedTickets(await launch())[0].farePeriod).toBeUndefined();
});

describe('ownership', () => {
  const listFor = (accountId, ...tickets) => ({ tickets, readAt: 0, accountId, complete: true });
  const setApart = (store, accountId) =>
    storedTickets(store).map((each) => belongsToOtherAccount(each, accountId));

  test('a ticket is an account’s only once the server lists it, and may have several owners', async () => {
    const store = await launchWith(ticket(1));
    await store.restore([ticket(2)]);
    expect(setApart(store, 'ann')).toEqual([false, false]);
    expect(setApart(store, 'bo')).toEqual([true, false]);
    expect(await store.listForBackup('ann')).toHaveLength(1);

    await store.syncFromServer(async () => listFor('bo', ticket(1)));
    const again = await launch();
    expect(
      Object.fromEntries(storedTickets(again).map((each) => [each.operatorTicketId, each.ownedBy])),
    ).toEqual({ T1: { ann: true, bo: true }, T2: { bo: false } });
    expect(setApart(again, null)).toEqual([false, false]);
  });

  test('a partial list, or one that an import overtook, takes no ticket from its account', async () => {
    const store = await launchWith(ticket(1));
    await store.syncFromServer(async () => statusResult());
    await store.syncFromServer(async () => {
      await store.receive([ticket(1)], 'ann');
      return listFor('ann');
    });
    expect(setApart(store, 'ann')).toEqual([false]);
    await store.syncFromServer(async () => listFor('ann'));
    expect(setApart(store, 'ann')).toEqual([true]);
  });

  test('"no such ticket" goes once the server lists the ticket, and another refusal stays', async () => {
    const store = await launchWith(ticket(1), ticket(2));
    const refused = (code) => ({ kind: 'refused', code, message: 'No.' });
    await store.updateLocal('T1', { setback: refused('ticket_not_found') });
    await store.updateLocal('T2', { setback: refused('activation_refused') });
    await store.syncFromServer(async () => statusResult(ticket(1), ticket(2)));
    expect(storedTickets(store).map(({ setback }) => setback)).toEqual([
      null,
      refused('activation_refused'),
    ]);
  });

  test('a removal that the disk refuses removes nothing', async () => {
    const store = await launchWith(ticket(1), ticket(2), ticket(3));
    disk().fails = (_, values) => values?.[0] === 'T2';
    await expect(store.remove(['T1', 'T2'])).rejects.toThrow('full');
    expect(storedTickets(store)).toHaveLength(3);
    disk().fails = () => false;
    await store.remove(['T2']);
    expect(await store.updateLocal('T2', { intentDeadline: 5 })).toBe(false);
    expect(storedTickets(await launch())).toMatchObject([
      { operatorTicketId: 'T1' },
      { operatorTicketId: 'T3' },
    ]);
  });
});

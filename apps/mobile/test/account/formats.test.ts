import fc from 'fast-check';
import { storedRecoveryCodes } from '@/features/backup/storedRecoveryCodes';
import { decryptBackup, encryptBackup } from '@/features/backup/backupFormat';
import { mergeTickets } from '@/features/backup/model/merge';
import {
  recoveryCodeFromBytes,
  formatRecoveryCode,
  recoveryCodeField,
} from '@/features/backup/model/recoveryCode';
import { loadOrders } from '@/features/checkout/storedOrders';
import { readOwnerlessAttempt } from '@/features/recovery/recoveryAttempt';
import { recordRequest, setDiagnosticsEnabled, useDiagnostics } from '@/storage/diagnostics';
import { usePreferences } from '@/storage/preferences';
import { sessionToken, useSession } from '@/storage/session';
import { secureStore, storage } from '../hardware';
import backup from './fixtures/backup-v1.json';
import session from './fixtures/session-v1.json';
import stored from './fixtures/storage-v1.json';

test('settings, a recovery and an order stored in format 1 are read back', async () => {
  for (const [key, value] of Object.entries(stored)) storage().set(key, JSON.stringify(value));
  await usePreferences.persist.rehydrate();
  expect(usePreferences.getState()).toEqual({
    reminderLeadMin: 10,
    diagnostics: true,
  });
  expect(await readOwnerlessAttempt()).toEqual(stored['recovery-attempt'].state);
  expect(await loadOrders()).toEqual([
    { orderId: stored['pending-orders'][0].orderId, accountId: null },
  ]);
});

test('a session, a recovery code, the clock and diagnostics stored in format 1 are read back', async () => {
  for (const [key, value] of Object.entries(session.storage))
    storage().set(key, JSON.stringify(value));
  secureStore().entries = new Map(Object.entries(session.keychain));
  expect(await sessionToken()).toBe('a-token');
  expect(useSession.getState().account).toBe('an•••@example.com');
  expect(await storedRecoveryCodes.readUnproven('ann')).toEqual([session.keychain['backup-code']]);
  await useDiagnostics.persist.rehydrate();
  expect(useDiagnostics.getState()).toEqual(session.storage.diagnostics.state);

  // The clock reads its entry once, as its module loads.
  let clock;
  jest.isolateModules(() => (clock = require('@/storage/serverClock')));
  await clock.clockRestored;
  expect(clock.serverTime().atLeast).toBeGreaterThanOrEqual(
    session.storage['server-clock'].atLeast,
  );
});

test('a damaged setting takes its default, which is off, and the rest are kept', async () => {
  const state = { reminderLeadMin: 15, diagnostics: 'yes' };
  storage().set('preferences', JSON.stringify({ state, version: 1 }));
  await usePreferences.persist.rehydrate();
  expect(usePreferences.getState()).toEqual({
    reminderLeadMin: 15,
    diagnostics: false,
  });
});

test('a backup in format 1 opens with its barcode’s exact bytes', async () => {
  const [ticket] = await decryptBackup(backup.ciphertext, backup.code);
  expect([...Buffer.from(ticket.barcodePayload, 'base64')]).toEqual([0, 127, 128, 255, 195, 40]);
  const renamed = [{ ...ticket, origin: 'Zürich 🚆' }];
  expect(await decryptBackup(await encryptBackup(renamed, backup.code), backup.code)).toEqual(
    renamed,
  );
});

test('a wrong code and a newer format are told apart', async () => {
  await expect(decryptBackup(backup.ciphertext, '0'.repeat(24))).rejects.toThrow('wrongCode');
  const newer = backup.ciphertext.replace('RTB1', 'RTB2');
  await expect(decryptBackup(newer, backup.code)).rejects.toThrow('newerFormat');
});

test('a recovery code reads the same however it is typed', () => {
  const habits = [
    (code) => code.toLowerCase(),
    (code) => code.replaceAll('0', 'O').replaceAll('1', 'l'),
    (code) => code.replaceAll(' ', '–'),
    (code) => code.replaceAll(' ', '\u00a0\n'),
    (code) => `Recovery code: ${code}. `,
  ];
  fc.assert(
    fc.property(
      fc.uint8Array({ minLength: 32, maxLength: 32 }),
      fc.subarray(habits),
      (bytes, some) => {
        const code = recoveryCodeFromBytes(bytes);
        const typed = some.reduce((text, habit) => habit(text), formatRecoveryCode(code));
        expect(recoveryCodeField.parse(typed)).toBe(code);
        expect(recoveryCodeField.safeParse(code.slice(1)).success).toBe(false);
      },
    ),
    { seed: 5 },
  );
});

test('merging into a backup drops no ticket, doubles none and turns no status back', () => {
  const LIFE = ['Ready', 'Active', 'Expired', 'Used', 'Refunded'];
  const tickets = fc.uniqueArray(
    fc.record({ operatorTicketId: fc.constantFrom(...'abcde'), status: fc.constantFrom(...LIFE) }),
    { selector: (ticket) => ticket.operatorTicketId },
  );
  fc.assert(
    fc.property(tickets, tickets, (backedUp, onPhone) => {
      const merged = mergeTickets(backedUp, onPhone);
      for (const { operatorTicketId, status } of [...backedUp, ...onPhone]) {
        const kept = merged.filter((ticket) => ticket.operatorTicketId === operatorTicketId);
        expect(kept).toHaveLength(1);
        expect(LIFE.indexOf(kept[0].status)).toBeGreaterThanOrEqual(LIFE.indexOf(status));
      }
    }),
    { seed: 5 },
  );
});

test('diagnostics keep the last 100 calls, and of a path only the API’s own words', () => {
  setDiagnosticsEnabled(true);
  for (let call = 0; call <= 100; call += 1)
    recordRequest({ url: '/v1/recoveries/R-1234/confirm?to=ann@example.com' }, 200, call);
  const { calls } = useDiagnostics.getState();
  expect(calls).toHaveLength(100);
  expect(calls[0]).toEqual({
    at: expect.any(String),
    method: 'GET',
    route: '/v1/recoveries/{id}/confirm',
    status: 200,
    ms: 100,
  });
});

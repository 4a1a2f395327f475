import { AccountsService } from '@rail/api/modules/accounts/accounts.service';
import { dataOf, startTicketHarness } from '@rail/stand-in/test/ticket-harness';
import fc from 'fast-check';
import { ACTIONS } from './actions';
import { expectInvariants, expectNothingLost } from './invariants';
import { bundleApp } from './load-app';
import { REQUEST_FAULTS } from './network-faults';
import { startScenario } from './scenario';

const SEQUENCES = Number(process.env.FAULT_SEQUENCES ?? 100);
const SEED = Number(process.env.FAULT_SEED ?? 1);

const weighted = (weights) =>
  fc.oneof(
    ...Object.entries(weights).map(([name, weight]) => ({ weight, arbitrary: fc.constant(name) })),
  );

const action = fc.record({
  name: weighted(
    Object.fromEntries(Object.entries(ACTIONS).map(([name, [weight]]) => [name, weight])),
  ),
  phoneIndex: fc.constantFrom(0, 0, 1),
  picks: fc.uniqueArray(fc.nat(5), { minLength: 1, maxLength: 3 }),
  // The first request of an activation is its read, so a fault that is rarer there reaches its POST.
  faults: fc.oneof(fc.constant([]), {
    weight: 2,
    arbitrary: fc.tuple(
      ...[80, 10, 40, 10, 40, 10].map((none) =>
        weighted({
          ...Object.fromEntries(Object.keys(REQUEST_FAULTS).map((name) => [name, 3])),
          serverRestarts: 1,
          none,
        }),
      ),
    ),
  }),
  killAfter: fc.oneof(fc.constant(Infinity), fc.constant(Infinity), fc.nat(24)),
  diskFailsAt: fc.oneof({ weight: 5, arbitrary: fc.constant(-1) }, fc.nat(8)),
  /** The worst order: a status read comes back, and only then does a late request arrive. */
  thenOvertake: fc.boolean(),
  thenWaitMs: fc.constantFrom(0, 0, 2000, 19_000, 20_500, 22_000),
});

let harness;
const riders = [];
beforeAll(async () => {
  await bundleApp();
  harness = await startTicketHarness({ RATE_LIMIT_PER_MINUTE: '1000000' });
  // The phone shows both as ma•••@example.com.
  for (const email of ['maria@example.com', 'mark@example.com']) {
    const rider = await harness.signIn(email);
    const row = await harness.app.get(AccountsService).findRiderByToken(rider.token);
    riders.push({ ...rider, ...(await dataOf(rider.get('account'))), rowId: row.accountId });
  }
});
afterAll(() => harness.close());

const eventCounts = {};
const countEvent = (what, times = 1) => (eventCounts[what] = (eventCounts[what] ?? 0) + times);

async function perform(
  scenario,
  { name, phoneIndex, picks, faults, killAfter, diskFailsAt, thenWaitMs, thenOvertake },
) {
  const { accounts, network } = scenario;
  const phone = scenario.phones[phoneIndex];
  if (!phone.accountId) await phone.signIn(accounts[phoneIndex === 0 ? picks[0] % 2 : 0]);
  const account = accounts.find(({ accountId }) => accountId === phone.accountId);

  network.faults = [...faults];
  let statements = 0;
  phone.disk.fails = (sql) =>
    /^(BEGIN|INSERT|DELETE|COMMIT)/.test(sql) && statements++ === diskFailsAt;
  const [, act] = ACTIONS[name];
  await phone.run(() => act({ ...scenario, phone, account, picks }), killAfter);
  await network.idle;
  network.faults = [];
  phone.disk.fails = () => false;
  await expectInvariants(scenario);

  harness.clock.advance(thenWaitMs);
  if (!thenOvertake || network.late.length === 0) return;
  await phone.run(() => phone.app.ticketActivator.resolvePending(phone.accountId));
  await expectInvariants(scenario);
  await network.deliverLate();
  await expectInvariants(scenario);
}

async function runSequence(actions) {
  const scenario = await startScenario(harness, riders, countEvent);
  for (const each of actions) await perform(scenario, each);

  const { accounts, phones, network } = scenario;
  const sessions = [
    [phones[0], accounts[1]],
    [phones[0], accounts[0]],
    [phones[1], accounts[0]],
  ];
  harness.clock.advance(22_000);
  for (const phone of phones) await phone.launch();
  await expectInvariants(scenario);
  for (const [phone, account] of sessions) {
    await phone.signIn(account);
    await phone.app.finalizeOrders(account.accountId);
    await phone.run(() => phone.app.ticketActivator.resolvePending(account.accountId));
  }
  await network.deliverLate();
  await expectInvariants(scenario);
  for (const [phone, account] of sessions) {
    await phone.signIn(account);
    await phone.app.syncTickets();
  }
  for (const phone of phones) await phone.launch();
  for (const [phone, account] of sessions) await expectNothingLost(scenario, phone, account);

  // Nothing else clears the rows that sequences leave behind.
  if (countEvent('sequences') % 50 === 0) await harness.database.reclaimSpace();
  for (const phone of phones) {
    countEvent('kills', phone.kills);
    // sql.js can hold only about 4,000 files open.
    phone.disk.connection.close();
  }
}

test(
  `no ticket is lost, wasted, misreported or given away in ${SEQUENCES} sequences of faults`,
  async () => {
    const sequence = fc.array(action, { minLength: 3, maxLength: 7 });
    const run = { seed: SEED, numRuns: SEQUENCES, unbiased: true, endOnFailure: true };
    await fc.assert(fc.asyncProperty(sequence, runSequence), run);

    const everyFault = Object.keys(REQUEST_FAULTS).flatMap((name) => [
      `get ${name}`,
      `post ${name}`,
    ]);
    const outcomes = [
      'ended Active',
      'paid orders',
      'shared receipts',
      'backups grown',
      'interrupted batches',
    ];
    expect(Object.keys(eventCounts)).toEqual(expect.arrayContaining([...everyFault, ...outcomes]));
    if (process.env.FAULT_SEQUENCES) process.stdout.write(`${JSON.stringify(eventCounts)}\n`);
  },
  SEQUENCES * 5000,
);

import { startTicketHarness } from '@rail/stand-in/test/ticket-harness';
import fc from 'fast-check';
import { beginSession } from '@/storage/session';
import { SimulatedPhone } from './simulated-phone';
import { REQUEST_FAULTS, injectNetworkFaults } from './network-faults';

// The parts of the app's one way to the backend that need a phone.
jest.mock('@/platform/connectivity', () => ({ reportResponse() {}, reportNoResponse() {} }));
jest.mock('@/storage/diagnostics', () => ({ recordRequest() {} }));
jest.mock('@/storage/serverClock', () => ({ recordServerTime() {} }));
jest.mock('@/platform/keychain', () => ({ keychain: { write() {}, async remove() {} } }));

const SEQUENCES = Number(process.env.FAULT_SEQUENCES ?? 100);
const SEED = Number(process.env.FAULT_SEED ?? 1);
const TICKETS = 3;

const weighted = (weights) =>
  fc.oneof(
    ...Object.entries(weights).map(([name, weight]) => ({ weight, arbitrary: fc.constant(name) })),
  );

const action = fc.record({
  does: weighted({
    activate: 8,
    doubleTap: 2,
    settle: 3,
    sync: 2,
    lateArrival: 3,
    otherPhone: 1,
    refund: 1,
  }),
  which: fc.uniqueArray(fc.nat(TICKETS - 1), { minLength: 1 }),
  // The first call of an activation is its read, so a fault that is rarer there reaches its POST.
  faults: fc.tuple(
    ...[80, 10, 40, 10, 40, 10].map((none) =>
      weighted({
        ...Object.fromEntries(Object.keys(REQUEST_FAULTS).map((name) => [name, 3])),
        serverRestarts: 1,
        none,
      }),
    ),
  ),
  killAfter: fc.oneof(fc.constant(Infinity), fc.constant(Infinity), fc.nat(24)),
  diskFailsAt: fc.oneof({ weight: 5, arbitrary: fc.constant(-1) }, fc.nat(8)),
  /** The worst order: a status read comes back, and only then does a late request arrive. */
  thenOvertake: fc.boolean(),
  thenWaitMs: fc.constantFrom(0, 0, 2000, 19_000, 20_500, 22_000),
});

let harness;
let rider;
beforeAll(async () => {
  harness = await startTicketHarness();
});
afterAll(() => harness.close());

const eventCounts = {};
const countEvent = (what, times = 1) => (eventCounts[what] = (eventCounts[what] ?? 0) + times);

async function runSequence(actions) {
  const { tickets: registry } = harness.office.sample;
  harness.clock.advance(3_600_000);
  if (countEvent('sequences') % 100 === 1) rider = await harness.signIn();
  await harness.database.sql.execute('DELETE FROM tickets');
  const bought = await rider.buy({ tickets: TICKETS });
  const network = injectNetworkFaults(harness, bought, countEvent);
  const phone = new SimulatedPhone(harness.clock);
  await phone.launch();
  await phone.store.receive(bought, 'rider');

  const confirmed = new Set();
  const touchedElsewhere = new Set();
  const atOffice = ({ operatorTicketId }) => registry.read([operatorTicketId]).tickets[0];
  const activate = (chosen) => {
    chosen.forEach(({ id }) => confirmed.add(id));
    return phone.desk.activate(
      chosen.map(({ id }) => id),
      () => {},
    );
  };
  const elsewhere =
    (change) =>
    async ([{ id, operatorTicketId }]) => {
      touchedElsewhere.add(id);
      change(operatorTicketId);
    };
  const actionHandlers = {
    activate,
    doubleTap: (chosen) => Promise.all([activate(chosen), activate(chosen)]),
    settle: () => phone.desk.resolvePending(),
    sync: () => phone.sync(),
    lateArrival: async () => Promise.all(network.late.splice(0).map((deliver) => deliver())),
    otherPhone: elsewhere((id) => registry.activate(id)),
    refund: elsewhere((id) => registry.change(id, { status: 'Refunded' })),
  };

  /** At every moment: no ticket is missing, and none claims a status that the office denies. */
  function expectPhoneMatchesOffice() {
    expect(phone.tickets).toHaveLength(TICKETS);
    for (const ticket of phone.tickets) {
      const starts = registry.activations.get(ticket.operatorTicketId);
      const allowed = confirmed.has(ticket.id) || touchedElsewhere.has(ticket.id);
      expect(starts).toBeLessThanOrEqual(allowed ? 1 : 0);
      if (ticket.status === 'Active') expect(ticket.activeUntil).toBe(atOffice(ticket).activeUntil);
      if (ticket.status === 'Ready' && ticket.intentDeadline === null) {
        if (!touchedElsewhere.has(ticket.id)) expect(starts).toBe(0);
        // The rider has been told that it is unused, so only a new confirmation may start it.
        confirmed.delete(ticket.id);
      }
    }
  }

  for (const { does, which, faults, killAfter, diskFailsAt, thenWaitMs, thenOvertake } of actions) {
    await beginSession({ token: rider.token, accountId: 'rider' }, rider.email);
    network.faults = [...faults];
    let statements = 0;
    phone.disk.fails = (sql) => /^(BEGIN|INSERT|COMMIT)/.test(sql) && statements++ === diskFailsAt;
    await phone.run(() => actionHandlers[does](which.map((index) => bought[index])), killAfter);
    await Promise.allSettled(network.inFlight);
    expectPhoneMatchesOffice();
    harness.clock.advance(thenWaitMs);
    if (!thenOvertake || network.late.length === 0) continue;
    network.faults = [];
    await phone.run(actionHandlers.settle);
    await actionHandlers.lateArrival();
    expectPhoneMatchesOffice();
  }

  network.faults = [];
  phone.disk.fails = () => false;
  await beginSession({ token: rider.token, accountId: 'rider' }, rider.email);
  await phone.launch();
  expectPhoneMatchesOffice();
  harness.clock.advance(22_000);
  await phone.desk.resolvePending();
  await actionHandlers.lateArrival();
  expectPhoneMatchesOffice();
  await phone.sync();
  await phone.launch();
  for (const ticket of phone.tickets) {
    const { status, activeUntil, barcodePayload: payload } = atOffice(ticket);
    expect(ticket).toMatchObject({ status, activeUntil, intentDeadline: null, unsaved: false });
    expect(await phone.store.decryptBarcode(ticket.operatorTicketId)).toEqual({
      kind: 'open',
      payload,
    });
    countEvent(`ended ${status}`);
  }
  countEvent('kills', phone.kills);
  // sql.js can hold only about 4,000 files open.
  phone.disk.connection.close();
}

test(
  `no ticket is lost, wasted or misreported in ${SEQUENCES} sequences of faults`,
  async () => {
    const sequence = fc.array(action, { minLength: 2, maxLength: 6 });
    const run = { seed: SEED, numRuns: SEQUENCES, unbiased: true, endOnFailure: true };
    await fc.assert(fc.asyncProperty(sequence, runSequence), run);

    const everyFault = Object.keys(REQUEST_FAULTS).flatMap((name) => [
      `get ${name}`,
      `post ${name}`,
    ]);
    expect(Object.keys(eventCounts)).toEqual(
      expect.arrayContaining([...everyFault, 'ended Active']),
    );
    if (process.env.FAULT_SEQUENCES)
      process.stdout.write(`${JSON.stringify(eventCounts, null, 2)}\n`);
  },
  SEQUENCES * 3000,
);

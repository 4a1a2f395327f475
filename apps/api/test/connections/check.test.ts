import { skippedStop } from '../live/test-railway';
import { cancelled, createTestNetwork, delayed, summary, trip, update } from './test-network';

let network, pinned;
beforeEach(async () => {
  network = await createTestNetwork([
    trip(1, 'A 10:00', 'B 10:20', 'D 10:40'),
    trip(2, 'B 10:28', 'E 10:40', 'C 10:50'),
    trip(3, 'B 11:28', 'E 11:40', 'C 11:50'),
    trip(4, 'D 11:40', 'C 12:00'),
    trip(5, 'A 10:30', 'C 11:40'),
    trip(6, 'A 09:10', 'C 09:50'),
  ]);
  [pinned] = network.search('A', 'C', { departAt: '09:55' });
});

function checkAt(now, ...entities) {
  network.poll(now, entities);
  const { connection, problem, alternative } = network.check(now, pinned);
  expect(connection.id).toBe(pinned.id);
  if (alternative)
    expect(network.check(now, alternative)).toMatchObject({
      connection: alternative,
      problem: null,
    });
  return { change: connection.changes[0], problem, wayOn: alternative && summary(alternative) };
}

test('a connection that holds is the same when checked, before, during and after its journey', () => {
  expect(network.check('09:00', pinned)).toMatchObject({
    connection: pinned,
    problem: null,
    alternative: null,
  });
  for (const now of ['10:10', '10:25', '10:45', '11:30']) {
    expect(checkAt(now, delayed(1, 3))).toMatchObject({
      change: { status: 'Ok', spareMin: 0, plannedSpareMin: 3 },
      problem: null,
    });
  }
});

test('a delay that uses up the spare time is reported, with an alternative', () => {
  expect(checkAt('10:10', delayed(1, 6, 2))).toMatchObject({
    change: { status: 'Tight', waitMin: 2, spareMin: -3 },
    problem: { kind: 'TightChange', legIndex: 1, stationId: 'B' },
    wayOn: '1 A 10:00 B 10:26, 3 B 11:28 C 11:50',
  });
  expect(checkAt('10:35', delayed(1, 6, 2)).problem).toBeNull();
});

test('a missed change stays missed after the next train has left, and while the rider waits', () => {
  for (const now of ['10:10', '10:32', '10:50']) {
    expect(checkAt(now, delayed(1, 15, 2))).toMatchObject({
      problem: { kind: 'MissedChange', legIndex: 1 },
      wayOn: '1 A 10:00 B 10:35, 3 B 11:28 C 11:50',
    });
  }
});

test('a rider who has not left may take another first train, but not an earlier one', () => {
  expect(checkAt('09:00', delayed(1, 15)).wayOn).toBe('5 A 10:30 C 11:40');
  expect(checkAt('09:05', cancelled(1))).toMatchObject({
    problem: { kind: 'Cancelled', legIndex: 0, stationId: 'A' },
    wayOn: '5 A 10:30 C 11:40',
  });
});

test('a rider whose train skips the change stays aboard to another', () => {
  expect(checkAt('10:10', update(1, [skippedStop('B')]))).toMatchObject({
    problem: { kind: 'Skipped', legIndex: 0, stationId: 'B' },
    wayOn: '1 A 10:00 D 10:40, 4 D 11:40 C 12:00',
  });
});

test('the way on keeps the legs already ridden', () => {
  expect(checkAt('10:35', update(2, [skippedStop('C')])).wayOn).toBe(
    '1 A 10:00 B 10:20, 2 B 10:28 E 10:40, 3 E 11:40 C 11:50',
  );
});

test('with no way on within a day, the problem comes alone', () => {
  expect(checkAt('10:10', cancelled(2), cancelled(3), cancelled(4))).toMatchObject({
    problem: { kind: 'Cancelled', legIndex: 1 },
    wayOn: null,
  });
});

test('a connection survives a new edition, unless its train or stop has gone', async () => {
  const onward = trip(2, 'B 10:30', 'C 10:52');
  const check = async (first) => (await createTestNetwork([first, onward])).check('09:00', pinned);
  expect(summary((await check(trip(1, 'Z 09:50', 'A 10:01', 'B 10:21'))).connection)).toBe(
    '1 A 10:01 B 10:21, 2 B 10:30 C 10:52',
  );
  expect(await check(trip(1, 'A 10:00', 'D 10:40'))).toBeUndefined();
  expect(await check(trip(9, 'A 10:00', 'B 10:20'))).toBeUndefined();
});

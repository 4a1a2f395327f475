import { departureAt, railroadStatus, seconds, skippedStop } from '../live/test-railway';
import {
  cancelled,
  createTestNetwork,
  delayed,
  summary,
  transfer,
  trip,
  update,
} from './test-network';

const FIRST = trip(1, 'A 10:00', 'B 10:20');
const ONWARD = [
  trip(2, 'B 10:20', 'C 10:40'),
  trip(3, 'B 10:25', 'C 10:45'),
  trip(4, 'B 10:40', 'C 11:00'),
];
const between = (from_trip_id, to_trip_id) => ({ from_trip_id, to_trip_id });
const takes = (minutes) => ({ min_transfer_time: minutes * 60 });
const numbers = (connections) =>
  connections.map(({ legs }) => legs.map((leg) => leg.tripNumber).join());

test.each([
  ['five minutes by default', [], '1,3'],
  ['no time when it is timed', [transfer('B', 'B', 1, between(1, 2))], '1,2'],
  [
    'the default when other trains have the timed transfer',
    [transfer('B', 'B', 1, between(1, 4))],
    '1,3',
  ],
  ['a longer minimum time', [transfer('B', 'B', 2, takes(6))], '1,4'],
  ['a shorter minimum time', [transfer('B', 'B', 2, takes(0))], '1,2'],
  ['the next train when one is forbidden', [transfer('B', 'B', 3, between(1, 3))], '1,4'],
  ['the most specific rule', [transfer('B', 'B', 3), transfer('B', 'B', 1, between(1, 4))], '1,4'],
])('a change takes %s', async (_name, transfers, expected) => {
  const network = await createTestNetwork([FIRST, ...ONWARD], transfers);
  expect(numbers(network.search('A', 'C'))).toEqual([expected]);
  expect(numbers(network.search('A', 'C', { arriveBy: '12:00' }))).toEqual([expected]);
});

test('a change gives its station, the minutes to spare and both tracks', async () => {
  const network = await createTestNetwork([FIRST, ONWARD[2]]);
  network.poll('09:00', [
    update(1, [{ stopId: 'B', arrival: { time: seconds('10:26') }, ...railroadStatus('', '2') }]),
    update(4, [departureAt('B', '10:40', railroadStatus('', '5'))]),
  ]);
  expect(network.search('A', 'C')).toMatchObject([
    {
      departsAt: '2027-01-05T10:00:00-05:00',
      arrivesAt: '2027-01-05T11:00:00-05:00',
      legs: [{ arrival: { track: '2', delayMin: 6 } }, { track: '5', status: 'OnTime' }],
      changes: [
        {
          stationId: 'B',
          timed: false,
          waitMin: 14,
          spareMin: 9,
          plannedSpareMin: 15,
          status: 'Ok',
          history: null,
        },
      ],
    },
  ]);
});

test('riders walk only where the timetable joins two stations, and in that direction', async () => {
  const trips = [FIRST, trip(2, 'X 10:25', 'C 10:45'), trip(3, 'X 10:30', 'C 10:50')];
  expect(
    (await createTestNetwork(trips, [transfer('X', 'B', 2, takes(1))])).search('A', 'C'),
  ).toEqual([]);
  const network = await createTestNetwork(trips, [transfer('B', 'X', 2, takes(8))]);
  expect(network.search('A', 'C')).toMatchObject([
    { changes: [{ stationId: 'B', toStationId: 'X', spareMin: 2 }] },
  ]);
  expect(network.search('A', 'X')).toMatchObject([
    { walkAfterMin: 8, arrivesAt: '2027-01-05T10:28:00-05:00' },
  ]);
  expect(network.search('B', 'C', { now: '10:20' })).toMatchObject([
    { walkBeforeMin: 8, departsAt: '2027-01-05T10:22:00-05:00' },
  ]);
});

test('staying aboard a through train is no change', async () => {
  const network = await createTestNetwork(
    [FIRST, ONWARD[0]],
    [transfer('B', 'B', 4, between(1, 2))],
  );
  expect(network.summaries('A', 'C')).toEqual(['1 A 10:00 C 10:40']);
});

test('nobody gets on where a train only sets down, or off where it only picks up', async () => {
  const network = await createTestNetwork([
    FIRST,
    trip(5, 'A 10:05', ['B 10:15', { drop_off_type: 1 }], 'D 10:30'),
    trip(6, 'D 10:00', ['B 10:30', { pickup_type: 1 }], 'C 10:35'),
    ONWARD[2],
  ]);
  expect(numbers(network.search('A', 'C'))).toEqual(['1,4']);
});

test('a connection has at most three changes, and ends within 24 hours', async () => {
  const stations = [...'ABCDEF'];
  const network = await createTestNetwork(
    stations
      .slice(1)
      .map((to, at) => trip(at + 1, `${stations[at]} ${10 + at}:00`, `${to} ${10 + at}:30`)),
  );
  expect(numbers(network.search('A', 'E'))).toEqual(['1,2,3,4']);
  expect(network.search('A', 'F')).toEqual([]);
  expect(network.search('A', 'E', { departAt: '13:29' })).toEqual([]);
  expect(network.search('A', 'E', { departAt: '13:30' })).toMatchObject([
    { arrivesAt: '2027-01-06T13:30:00-05:00' },
  ]);
});

test('a slow direct train stays listed, however many changes overtake it', async () => {
  const quick = [11, 12, 13, 14, 15, 16, 17].flatMap((hour) => [
    trip(hour, `A ${hour}:00`, `B ${hour}:10`),
    trip(hour + 100, `B ${hour}:20`, `C ${hour}:30`),
  ]);
  const network = await createTestNetwork([trip(1, 'A 10:00', 'D 19:00', 'C 20:00'), ...quick]);
  expect(numbers(network.search('A', 'C'))).toEqual([
    '1',
    '11,111',
    '12,112',
    '13,113',
    '14,114',
    '15,115',
    '16,116',
  ]);
});

test('the change is where there is most time for it, with no doubling back', async () => {
  const network = await createTestNetwork([
    trip(1, 'A 10:00', 'B 10:20', 'T 10:30'),
    trip(2, 'T 10:40', 'B 10:50', 'C 11:10'),
  ]);
  for (const times of [{}, { arriveBy: '12:00' }]) {
    expect(network.summaries('A', 'C', times)).toEqual(['1 A 10:00 B 10:20, 2 B 10:50 C 11:10']);
  }
});

test.each([
  ['midnight', '2027-01-05T23:00-05:00', '2027-01-06T01:50:00-05:00', 2, 80],
  ['the clocks going forward', '2027-03-13T23:00-05:00', '2027-03-14T01:50:00-05:00', 3, 70],
  ['the clocks going back', '2027-11-06T23:00-04:00', '2027-11-07T01:50:00-04:00', 2, 140],
])('a connection runs across %s', async (_name, departAt, arrivesAt, number, waitMin) => {
  const network = await createTestNetwork(
    [trip(1, 'A 23:30', 'B 25:50'), trip(2, 'B 03:10', 'C 03:30'), trip(3, 'B 04:00', 'C 04:20')],
    [transfer('B', 'B', 2, takes(30))],
  );
  const [found] = network.search('A', 'C', { departAt });
  expect(found).toMatchObject({
    legs: [{ arrivesAt }, { tripNumber: String(number) }],
    changes: [{ waitMin }],
  });
  expect(network.search('A', 'C', { arriveBy: found.arrivesAt })).toEqual([found]);
});

describe('with a live feed', () => {
  let network;
  beforeEach(async () => (network = await createTestNetwork([FIRST, ...ONWARD])));
  const added = update('X9', [departureAt('B', '10:26'), departureAt('C', '10:35')], {
    scheduleRelationship: 1,
    routeId: 'R',
  });
  added.tripUpdate.tripProperties = { tripShortName: 'X9' };

  test.each([
    ['a delay breaks a change', [delayed(1, 3)], ['1,4']],
    ['a delay makes one possible', [delayed(2, 5), cancelled(3)], ['1,2']],
    ['a cancelled train is not offered', [cancelled(3)], ['1,4']],
    ['nor is a stop that is skipped', [update(3, [skippedStop('B')])], ['1,4']],
    ['an added train is', [added], ['1,X9']],
  ])('%s', (_name, entities, expected) => {
    network.poll('09:50', entities);
    expect(numbers(network.search('A', 'C', { now: '09:50' }))).toEqual(expected);
  });

  test('a cancellation still counts during an outage', () => {
    network.poll('09:30', [cancelled(3)]);
    expect(numbers(network.search('A', 'C', { now: '09:50' }))).toEqual(['1,4']);
  });

  test('a late train is offered for as long as it is on the board', () => {
    network.poll('10:10', [delayed(1, 10)]);
    expect(network.summaries('A', 'C', { now: '10:10:30' })).toEqual([
      '1 A 10:10 B 10:30, 4 B 10:40 C 11:00',
    ]);
    expect(network.search('A', 'C', { now: '10:12' })).toEqual([]);
  });

  test('a train that has left early is not offered', () => {
    network.poll('09:58', [update(1, [departureAt('A', '10:00', railroadStatus('Departed'))])]);
    expect(network.search('A', 'C', { now: '09:58' })).toEqual([]);
  });

  test('a late train whose estimates end never arrives before it has left', () => {
    network.poll('09:50', [
      update(1, [departureAt('A', '10:30'), { stopId: 'B', scheduleRelationship: 2 }]),
    ]);
    expect(network.summaries('A', 'B', { now: '09:50' })).toEqual(['1 A 10:30 B 10:50']);
  });

  test('a day’s plan ignores it', () => {
    network.poll('09:00', [cancelled(3)]);
    expect(numbers(network.dayPlan('A', 'C').connections)).toEqual(['1,3']);
  });
});

test('arrive by offers a train that has left only when that time is past too', async () => {
  const network = await createTestNetwork([FIRST, ...ONWARD]);
  expect(network.search('A', 'C', { now: '10:10', arriveBy: '11:00' })).toEqual([]);
  expect(numbers(network.search('A', 'C', { now: '12:00', arriveBy: '11:00' }))).toEqual(['1,3']);
});

test('a day’s plan runs on to the last train of its night', async () => {
  const network = await createTestNetwork([
    FIRST,
    ONWARD[1],
    trip(5, 'A 24:30', 'B 24:50'),
    trip(6, 'B 25:00', 'C 25:20'),
  ]);
  const { date, today, connections } = network.dayPlan('A', 'C', '2027-02-01');
  expect([date, today]).toEqual(['2027-02-01', '2027-01-05']);
  expect(connections.map(({ departsAt }) => departsAt.slice(5, 16))).toEqual([
    '02-01T00:30',
    '02-01T10:00',
    '02-02T00:30',
  ]);
  expect(summary(connections[2])).toBe('5 A 00:30 B 00:50, 6 B 01:00 C 01:20');
});

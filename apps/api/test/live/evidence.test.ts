import { mnrRealtimeDialect } from '../../src/operators/mnr/realtime-dialect';
import {
  FOUR_STOPS,
  delayAt,
  departureAt,
  createTestRailway,
  railroadStatus,
  skippedStop,
  T1,
  tripUpdate,
} from './test-railway';

const WITH_X = {
  trips: [...FOUR_STOPS.trips, { trip_id: 'T2', stopTimes: ['X 20:00', 'D 20:10'] }],
};

describe('in a feed that drops passed stops', () => {
  test('SKIPPED is evidence once the train is beyond the stop, and a dropped stop was served', async () => {
    const line = await createTestRailway();
    line.poll('09:59', [
      tripUpdate([departureAt('A', '10:00'), skippedStop('B'), departureAt('C', '10:20')]),
    ]);
    expect(line.outcomes()).toBe('A unknown, B unknown, C unknown, D unknown');
    line.poll('10:01', [tripUpdate([skippedStop('B'), departureAt('C', '10:20')])]);
    line.poll('10:11', [tripUpdate([departureAt('C', '10:20')])]);
    expect(line.outcomes()).toBe('A served, B skipped, C unknown, D unknown');
  });

  test.each([
    ['an estimate puts the train beyond it', [tripUpdate([departureAt('C', '10:15')])], 'skipped'],
    [
      'its position is beyond it',
      [
        tripUpdate([departureAt('C', '10:20')]),
        { id: 'v', vehicle: { trip: T1, currentStopSequence: 3 } },
      ],
      'skipped',
    ],
    ['the train has yet to reach it', [tripUpdate([departureAt('C', '10:20')])], 'unknown'],
    [
      'an earlier stop is still listed',
      [tripUpdate([delayAt(1, 0), departureAt('C', '10:15')])],
      'unknown',
    ],
  ])(
    'a SKIPPED stop that is dropped early stands only if passed: %s',
    async (_, entities, outcome) => {
      const line = await createTestRailway();
      line.poll('10:01', [
        tripUpdate([delayAt(1, 0), skippedStop('B'), departureAt('C', '10:20')]),
      ]);
      line.poll('10:06', entities);
      expect(line.outcomes()).toContain(`B ${outcome}`);
      expect(line.trip('10:06').stops[1].skipped).toBe(outcome === 'skipped');
    },
  );

  test('a stop that was dropped before the run was first seen is no evidence', async () => {
    const line = await createTestRailway();
    line.poll('10:15', [tripUpdate([departureAt('C', '10:20')])]);
    expect(line.outcomes()).toBe('A unknown, B unknown, C unknown, D unknown');
    expect(line.trip('10:15').stops.map((stop) => stop.skipped)).not.toContain(true);
  });

  test('stops passed during an outage are no evidence', async () => {
    const line = await createTestRailway();
    line.poll('09:58', [
      tripUpdate([departureAt('A', '10:00'), departureAt('B', '10:10'), departureAt('C', '10:20')]),
    ]);
    line.poll('10:15', [tripUpdate([departureAt('C', '10:20')])]);
    expect(line.outcomes()).toBe('A unknown, B unknown, C unknown, D unknown');
  });

  test('an added stop counts once served, and not if it is withdrawn first', async () => {
    const stops = [
      departureAt('B', '10:10'),
      departureAt('X', '10:15', { stopTimeProperties: { pickupType: 0 } }),
      departureAt('C', '10:20'),
    ];
    const [served, withdrawn] = [await createTestRailway(WITH_X), await createTestRailway(WITH_X)];
    served.poll('10:14', [tripUpdate(stops)]);
    served.poll('10:16', [tripUpdate(stops.slice(2))]);
    served.poll('10:21', [tripUpdate([departureAt('D', '10:30')])]);
    expect(served.outcomes()).toBe('A unknown, B served, X served, C served, D unknown');
    withdrawn.poll('10:08', [tripUpdate(stops)]);
    withdrawn.poll('10:11', [tripUpdate(stops.slice(2))]);
    expect(withdrawn.outcomes()).toBe('A unknown, B served, C unknown, D unknown');
  });

  test('a carried delay and GPS alone move the train on, but are no evidence', async () => {
    const line = await createTestRailway();
    const vehicle = {
      trip: T1,
      currentStopSequence: 4,
      position: { latitude: 40.25, longitude: -74 },
    };
    line.poll('10:22', [tripUpdate([], {}, { delay: 60 }), { id: 'v', vehicle }]);
    expect(line.trip('10:22').stops.map((stop) => stop.passed)).toEqual([true, true, true, false]);
    expect(line.outcomes()).toBe('A unknown, B unknown, C unknown, D unknown');
  });

  test('a train that is cut short and then leaves the feed still skips the rest', async () => {
    const line = await createTestRailway();
    line.poll('10:11', [tripUpdate([delayAt(2, 0), skippedStop('C'), skippedStop('D')])]);
    line.poll('10:12', []);
    expect(line.rows('10:12', 'C')).toMatchObject([{ skipped: true }]);
    line.poll('10:31', []);
    expect(line.outcomes()).toBe('A unknown, B served, C skipped, D skipped');
  });

  test('a cancelled run is no evidence', async () => {
    const line = await createTestRailway();
    line.poll('10:35', [tripUpdate(['A', 'B', 'C', 'D'].map(skippedStop))]);
    expect(line.outcomes()).toBe('A unknown, B unknown, C unknown, D unknown');
  });
});

describe('in a feed that lists every stop', () => {
  const stopTimes = [
    'A 10:00',
    'B 10:10',
    ['Y 10:12', { pickup_type: 1, drop_off_type: 1 }],
    ['C 10:20', { pickup_type: 1 }],
    'D 10:30',
  ];
  const start = () =>
    createTestRailway(
      { trips: [{ trip_id: 'T1', trip_short_name: '101', stopTimes }] },
      mnrRealtimeDialect,
    );
  const listing = (stops, id = '101') => ({
    ...tripUpdate(stops, { tripId: '9', startTime: '10:00:00' }),
    id,
  });

  test('a missing stop is a skip, unless it is set-down-only or for staff', async () => {
    const line = await start();
    line.poll('10:31', [
      listing([departureAt('A', '10:00'), departureAt('D', '10:30', railroadStatus('Arrived'))]),
    ]);
    expect(line.outcomes()).toBe('A served, B skipped, Y unknown, C unknown, D served');
  });

  test('a served stop stays served if the list later loses it', async () => {
    const line = await start();
    line.poll('10:11', [
      listing([departureAt('A', '10:00'), departureAt('B', '10:10'), departureAt('D', '10:30')]),
    ]);
    line.poll('10:12', [listing([departureAt('A', '10:00'), departureAt('D', '10:30')])]);
    expect(line.outcomes()).toBe('A served, B served, Y unknown, C unknown, D unknown');
  });

  test('an empty list says nothing', async () => {
    const line = await start();
    line.poll('10:31', [listing([])]);
    expect(line.outcomes()).not.toMatch(/skipped|served/);
  });

  test('a number that the timetable lacks is an added train', async () => {
    const line = await start();
    line.poll('09:50', [
      listing(
        [departureAt('A', '10:02'), departureAt('Y', '10:14'), departureAt('D', '10:32')],
        '777',
      ),
    ]);
    const [, added] = line.rows('09:50', 'A');
    expect(added).toMatchObject({ tripNumber: '777', extra: true });
    expect(line.trip('09:50', added.tripId).stops).toHaveLength(2);
  });
});

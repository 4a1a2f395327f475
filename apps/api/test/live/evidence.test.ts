import { mnrRealtime } from '../../src/operators/mnr/realtime-dialect';
import { FOUR_STOPS, late, leaves, railway, says, skips, T1, update } from './railway';

const WITH_X = { trips: [...FOUR_STOPS.trips, { trip_id: 'T2', calls: ['X 20:00', 'D 20:10'] }] };

describe('in a feed that drops passed stops', () => {
  test('SKIPPED is evidence once the train is beyond the stop, and a dropped stop was served', async () => {
    const line = await railway();
    line.poll('09:59', [update([leaves('A', '10:00'), skips('B'), leaves('C', '10:20')])]);
    expect(line.outcomes()).toBe('A unknown, B unknown, C unknown, D unknown');
    line.poll('10:01', [update([skips('B'), leaves('C', '10:20')])]);
    line.poll('10:11', [update([leaves('C', '10:20')])]);
    expect(line.outcomes()).toBe('A served, B skipped, C unknown, D unknown');
  });

  test.each([
    ['an estimate puts the train beyond it', [update([leaves('C', '10:15')])], 'skipped'],
    [
      'its position is beyond it',
      [update([leaves('C', '10:20')]), { id: 'v', vehicle: { trip: T1, currentStopSequence: 3 } }],
      'skipped',
    ],
    ['the train has yet to reach it', [update([leaves('C', '10:20')])], 'unknown'],
    ['an earlier stop is still listed', [update([late(1, 0), leaves('C', '10:15')])], 'unknown'],
  ])(
    'a SKIPPED stop that is dropped early stands only if passed: %s',
    async (_, entities, outcome) => {
      const line = await railway();
      line.poll('10:01', [update([late(1, 0), skips('B'), leaves('C', '10:20')])]);
      line.poll('10:06', entities);
      expect(line.outcomes()).toContain(`B ${outcome}`);
      expect(line.trip('10:06').stops[1].skipped).toBe(outcome === 'skipped');
    },
  );

  test('a stop that was dropped before the run was first seen is no evidence', async () => {
    const line = await railway();
    line.poll('10:15', [update([leaves('C', '10:20')])]);
    expect(line.outcomes()).toBe('A unknown, B unknown, C unknown, D unknown');
    expect(line.trip('10:15').stops.map((stop) => stop.skipped)).not.toContain(true);
  });

  test('stops passed during an outage are no evidence', async () => {
    const line = await railway();
    line.poll('09:58', [
      update([leaves('A', '10:00'), leaves('B', '10:10'), leaves('C', '10:20')]),
    ]);
    line.poll('10:15', [update([leaves('C', '10:20')])]);
    expect(line.outcomes()).toBe('A unknown, B unknown, C unknown, D unknown');
  });

  test('an added stop counts once served, and not if it is withdrawn first', async () => {
    const stops = [leaves('B', '10:10'), leaves('X', '10:15'), leaves('C', '10:20')];
    const [served, withdrawn] = [await railway(WITH_X), await railway(WITH_X)];
    served.poll('10:14', [update(stops)]);
    served.poll('10:16', [update(stops.slice(2))]);
    served.poll('10:21', [update([leaves('D', '10:30')])]);
    expect(served.outcomes()).toBe('A unknown, B served, X served, C served, D unknown');
    withdrawn.poll('10:08', [update(stops)]);
    withdrawn.poll('10:11', [update(stops.slice(2))]);
    expect(withdrawn.outcomes()).toBe('A unknown, B served, C unknown, D unknown');
  });

  test('a carried delay and GPS alone move the train on, but are no evidence', async () => {
    const line = await railway();
    const vehicle = {
      trip: T1,
      currentStopSequence: 4,
      position: { latitude: 40.25, longitude: -74 },
    };
    line.poll('10:22', [update([], {}, { delay: 60 }), { id: 'v', vehicle }]);
    expect(line.trip('10:22').stops.map((stop) => stop.passed)).toEqual([true, true, true, false]);
    expect(line.outcomes()).toBe('A unknown, B unknown, C unknown, D unknown');
  });

  test('a train that is cut short and then leaves the feed still skips the rest', async () => {
    const line = await railway();
    line.poll('10:11', [update([late(2, 0), skips('C'), skips('D')])]);
    line.poll('10:12', []);
    expect(line.rows('10:12', 'C')).toMatchObject([{ skipped: true }]);
    line.poll('10:31', []);
    expect(line.outcomes()).toBe('A unknown, B served, C skipped, D skipped');
  });

  test('a cancelled run is no evidence', async () => {
    const line = await railway();
    line.poll('10:35', [update(['A', 'B', 'C', 'D'].map(skips))]);
    expect(line.outcomes()).toBe('A unknown, B unknown, C unknown, D unknown');
  });
});

describe('in a feed that lists every stop', () => {
  const calls = [
    'A 10:00',
    'B 10:10',
    ['Y 10:12', { pickup_type: 1, drop_off_type: 1 }],
    ['C 10:20', { pickup_type: 1 }],
    'D 10:30',
  ];
  const start = () =>
    railway({ trips: [{ trip_id: 'T1', trip_short_name: '101', calls }] }, mnrRealtime);
  const listing = (stops, id = '101') => ({
    ...update(stops, { tripId: '9', startTime: '10:00:00' }),
    id,
  });

  test('a missing stop is a skip, unless it is set-down-only or for staff', async () => {
    const line = await start();
    line.poll('10:31', [listing([leaves('A', '10:00'), leaves('D', '10:30', says('Arrived'))])]);
    expect(line.outcomes()).toBe('A served, B skipped, Y unknown, C unknown, D served');
  });

  test('a served stop stays served if the list later loses it', async () => {
    const line = await start();
    line.poll('10:11', [
      listing([leaves('A', '10:00'), leaves('B', '10:10'), leaves('D', '10:30')]),
    ]);
    line.poll('10:12', [listing([leaves('A', '10:00'), leaves('D', '10:30')])]);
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
      listing([leaves('A', '10:02'), leaves('Y', '10:14'), leaves('D', '10:32')], '777'),
    ]);
    const [, added] = line.rows('09:50', 'A');
    expect(added).toMatchObject({ tripNumber: '777', extra: true });
    expect(line.trip('09:50', added.tripId).stops).toHaveLength(2);
  });
});

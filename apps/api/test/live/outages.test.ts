import { toLastKnownStop, toLastKnownTrip } from '@rail/shared/rules/last-known';
import { TRIP_SCHEDULE_RELATIONSHIP } from '../../src/operators/gtfs/realtime-messages';
import {
  cancellation,
  createTestRailway,
  delayAt,
  departureAt,
  isoAt,
  railroadStatus,
  skippedStop,
  tripUpdate,
} from './test-railway';

const lastKnown = (time) => ({ basis: 'LastKnown', lastKnownAt: isoAt(time) });
const plain = (reply) => JSON.parse(JSON.stringify(reply));

async function lastPolled(time, ...entities) {
  const line = await createTestRailway();
  line.poll(time, entities);
  return line;
}

describe('twelve minutes into an outage', () => {
  test('a cancellation stays, and is listed as one once its time has gone', async () => {
    const line = await lastPolled('09:55', cancellation());
    const cancelled = { status: 'Cancelled', ...lastKnown('09:55') };
    expect(line.rows('10:07', 'B')).toMatchObject([cancelled]);
    expect(line.departed('10:07', 'A')).toMatchObject([cancelled]);
    expect(line.trip('10:07')).toMatchObject(cancelled);
  });

  test('a skip stays, at the rider’s station and at their destination', async () => {
    const line = await lastPolled('09:55', tripUpdate([skippedStop('C')]));
    expect(line.rows('10:07', 'C')).toMatchObject([{ skipped: true, ...lastKnown('09:55') }]);
    expect(line.rows('10:07', 'B', 'C')).toMatchObject([
      { arrivalSkipped: true, ...lastKnown('09:55') },
    ]);
  });

  test('an added train stays', async () => {
    const trip = { tripId: 'X', scheduleRelationship: TRIP_SCHEDULE_RELATIONSHIP.new };
    const line = await lastPolled(
      '09:55',
      tripUpdate([departureAt('A', '10:15'), departureAt('D', '10:45')], trip),
    );
    expect(line.rows('10:07', 'A')).toMatchObject([
      { extra: true, status: 'Scheduled', ...lastKnown('09:55') },
    ]);
  });

  test('a late train keeps its delay and track until its last estimate, and never departs', async () => {
    const line = await lastPolled(
      '10:05',
      tripUpdate([departureAt('B', '10:40', railroadStatus('', '5'))]),
    );
    const late = { status: 'Late', delayMin: 30, track: '5', ...lastKnown('10:05') };
    expect(['10:17', '10:40', '10:40:01'].map((time) => line.rows(time, 'B'))).toMatchObject([
      [late],
      [late],
      [],
    ]);
    expect(line.departed('10:45', 'B')).toEqual([]);
    expect(line.trip('12:00').stops[1]).toMatchObject({ ...late, passed: false });
  });

  test('a train that had left late still did', async () => {
    const line = await lastPolled('10:09', tripUpdate([departureAt('A', '10:08')]));
    expect(line.departed('10:21', 'A')).toMatchObject([
      { status: 'Departed', delayMin: 8, basis: 'Reported' },
    ]);
  });

  test('on time, a boarding announcement and a position expire, and the train is counted as unlocated', async () => {
    const line = await lastPolled(
      '10:05',
      tripUpdate([delayAt(1, 0), departureAt('C', '10:20', railroadStatus('Boarding'))]),
    );
    expect(line.rows('10:17', 'C')).toMatchObject([
      { status: 'Scheduled', estimatedAt: null, basis: 'Timetable' },
    ]);
    expect(line.radar('10:17')).toMatchObject({ trains: [], unlocatedCount: 1 });
  });

  test('a short delay stays at both ends of a ride', async () => {
    const line = await lastPolled('09:55', tripUpdate([delayAt(1, 240)]));
    expect(line.rows('10:07', 'B', 'D')).toMatchObject([
      {
        status: 'Scheduled',
        estimatedAt: isoAt('10:14'),
        arrivesAt: isoAt('10:34'),
        ...lastKnown('09:55'),
      },
    ]);
  });

  test.each([0, 30, 240, 1800])(
    'a reply that a phone has cached ages as the backend’s own do: %i s late',
    async (delay) => {
      const line = await lastPolled(
        '09:45',
        tripUpdate([
          { ...delayAt(1, delay), ...railroadStatus('Boarding', '2') },
          skippedStop('C'),
        ]),
      );
      const freshness = { feed: 'Timetable', updatedAt: isoAt('09:45') };
      expect(toLastKnownStop(line.rows('09:45', 'A', 'D')[0], freshness)).toEqual(
        line.rows('09:57', 'A', 'D')[0],
      );
      expect(plain(toLastKnownTrip(line.trip('09:45'), freshness))).toEqual(
        plain(line.trip('09:57')),
      );
    },
  );
});

describe('a train that a sound feed drops', () => {
  test('keeps its delay and track as last known, and is only presumed to leave', async () => {
    const line = await lastPolled(
      '10:05',
      tripUpdate([departureAt('B', '10:40', railroadStatus('', '5'))]),
    );
    line.poll('10:20', []);
    expect(line.board('10:20', 'B')).toMatchObject({
      feed: 'Live',
      departures: [{ delayMin: 30, track: '5', ...lastKnown('10:05') }],
    });
    line.poll('10:41', []);
    expect(line.departed('10:41', 'B')).toMatchObject([lastKnown('10:05')]);
    expect(line.outcomes()).not.toContain('served');
  });

  test('has arrived, if it was about to', async () => {
    const line = await lastPolled('10:29', tripUpdate([departureAt('D', '10:31')]));
    for (const time of ['10:30', '10:32']) line.poll(time, []);
    expect(line.trip('10:32')).toMatchObject({ status: 'Departed', basis: 'Reported' });
    line.poll('12:00', []);
    expect(line.trip('12:00')).toMatchObject({ status: 'Departed', basis: 'Reported' });
  });
});

test('a cancellation leaves alone the stops that the train had left, and can be taken back', async () => {
  const running = tripUpdate([departureAt('A', '10:02', railroadStatus('Departed', '9'))]);
  const line = await lastPolled('10:05', running);
  for (const time of ['10:06', '10:14']) line.poll(time, [cancellation()]);
  expect(line.departed('10:14', 'A')).toMatchObject([
    { status: 'Departed', track: '9', basis: 'Reported' },
  ]);
  expect(line.departed('10:14', 'B')).toMatchObject([{ status: 'Cancelled' }]);
  expect(line.trip('10:14').status).toBe('Cancelled');
  line.poll('10:15', [tripUpdate([departureAt('B', '10:25')])]);
  expect(line.trip('10:15').stops.map(({ status }) => status)).toEqual([
    'Departed',
    'Late',
    'Late',
    'Late',
  ]);
});

test.each([
  ['B', 'OnTime'],
  ['A', 'Cancelled'],
])(
  'with every stop after %s skipped, the board and the trip both say that it ends there',
  async (stationId, status) => {
    const later = ['A', 'B', 'C', 'D'].filter((id) => id > stationId);
    const line = await lastPolled(
      '09:55',
      tripUpdate([
        { stopId: stationId, departure: { delay: 0 }, ...railroadStatus('', '2') },
        ...later.map(skippedStop),
      ]),
    );
    expect(line.rows('09:55', stationId)).toMatchObject([
      { status: 'Cancelled', endsHere: true, track: null },
    ]);
    expect(line.trip('09:55').stops.filter((stop) => stop.endsHere)).toMatchObject([
      { stationId, status, track: null, pickUp: false },
    ]);
  },
);

test('a train whose remaining stops are skipped after it has left a station still left it', async () => {
  const line = await lastPolled('10:11', tripUpdate([departureAt('B', '10:10')]));
  for (const time of ['10:12', '10:13']) line.poll(time, [tripUpdate(['C', 'D'].map(skippedStop))]);
  expect(line.departed('10:13', 'B')).toMatchObject([{ status: 'Departed', basis: 'Reported' }]);
});

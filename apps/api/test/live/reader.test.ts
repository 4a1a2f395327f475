import { boardReply, departedReply } from '@rail/shared/schemas/departures';
import { trainsReply, tripReply } from '@rail/shared/schemas/trips';
import fc from 'fast-check';
import { buildSnapshot, emptySnapshot } from '../../src/domain/runs/build-snapshot';
import { encodeFeed } from '../../src/operators/gtfs/realtime-messages';
import { parseFeed } from '../../src/operators/gtfs/realtime-reader';
import {
  FOUR_STOPS,
  delayAt,
  departureAt,
  ms,
  createTestRailway,
  railroadStatus,
  seconds,
  T1,
  tripUpdate,
} from './test-railway';

const NOW = ms('10:05');
const header = { timestamp: seconds('10:05') };
const good = tripUpdate([
  delayAt(1, 60),
  departureAt('B', '10:12', railroadStatus('Boarding', '2')),
]);

test('a bad entity costs only itself, and is counted', () => {
  const undecodable = Buffer.from([0x12, 3, 0x1a, 0x7f, 0]);
  const others = [tripUpdate(Array(301).fill(delayAt(1, 0))), { id: 'a', alert: {} }];
  const feedUpdate = parseFeed(
    Buffer.concat([encodeFeed(header, [...others, good]), undecodable]),
    NOW,
  );
  expect([feedUpdate.trains.length, feedUpdate.rejected]).toEqual([1, 3]);
});

test.each([
  ['an empty reply', Buffer.alloc(0), /not GTFS-Realtime/],
  ['a web page', Buffer.from('<html><body>Bad gateway</body></html>'), /not GTFS-Realtime/],
  ['a feed cut short', encodeFeed(header, [good]).subarray(0, -3), /cut short/],
  ['a deeply nested one', Buffer.alloc(1_000_000, 0x1b), /not GTFS-Realtime/],
  ['a differential one', encodeFeed({ incrementality: 1 }, []), /differential/],
  ['millions of entities', Buffer.alloc(8_000_000, Buffer.from([0x12, 0])), /over 20000 entities/],
  [
    'too many stop updates',
    encodeFeed(header, Array(700).fill(tripUpdate(Array(300).fill({})))),
    /stop updates/,
  ],
])('%s is refused with the reason', (_name, bytes, reason) => {
  expect(() => parseFeed(bytes, NOW)).toThrow(reason);
});

function expectValidReplies(line, time) {
  for (const station of ['A', 'B', 'C', 'D', 'X']) {
    const rows = boardReply.parse(line.board(time, station)).departures;
    const gone = departedReply.shape.departures.parse(line.departed(time, station));
    const stopTimes = [...rows, ...gone].map((row) => `${row.tripId} ${row.seq}`);
    expect(new Set(stopTimes).size).toBe(stopTimes.length);
  }
  trainsReply.shape.trains.parse(line.trains(time));
  for (const run of line.at(time).liveIndex.runs) {
    const { stops } = tripReply.parse(line.trip(time, run.id));
    expect(stops.map((stop) => Number(stop.passed)).join('')).toMatch(/^1*0*$/);
    expect(stops.map((stop) => stop.seq)).toEqual(
      [...new Set(stops.map((stop) => stop.seq))].sort((a, b) => a - b),
    );
    expect(
      run.stopTimes.filter((stopTime) => stopTime.outcome !== 'unknown' && !stopTime.passed),
    ).toEqual([]);
  }
}

const FEED = { trips: [...FOUR_STOPS.trips, { trip_id: 'T2', stopTimes: ['X 10:00', 'D 10:10'] }] };

test('a feed with damaged bytes is refused or gives sound replies', async () => {
  const line = await createTestRailway(FEED);
  const vehicle = {
    trip: T1,
    position: { latitude: 40.05, longitude: -74 },
    currentStopSequence: 2,
  };
  const alert = {
    headerText: { translation: [{ text: 'Works' }] },
    activePeriod: [{ start: 1, end: 2e9 }],
  };
  const whole = encodeFeed(header, [good, { id: 'v', vehicle }, { id: 'a', alert }]);
  const damage = fc.array(fc.tuple(fc.nat(whole.length - 1), fc.nat(255)), {
    minLength: 1,
    maxLength: 4,
  });
  let accepted = 0;
  fc.assert(
    fc.property(damage, (changes) => {
      const bytes = Buffer.from(whole);
      for (const [at, value] of changes) bytes[at] = value;
      let feedUpdate;
      try {
        feedUpdate = parseFeed(bytes, NOW);
      } catch (error) {
        return void expect(error.message).toMatch(/^It /);
      }
      accepted += 1;
      line.snapshot = buildSnapshot(emptySnapshot(line.timetable), line.timetable, feedUpdate, NOW);
      expectValidReplies(line, '10:05');
    }),
    { seed: 1, numRuns: 600 },
  );
  expect(accepted).toBeGreaterThan(200);
});

test('any sequence of well-formed nonsense gives sound replies', async () => {
  const line = await createTestRailway(FEED);
  const some = (fields) => fc.record(fields, { requiredKeys: [] });
  const time = fc.oneof(
    { weight: 6, arbitrary: fc.integer({ min: seconds('09:50'), max: seconds('10:50') }) },
    { weight: 1, arbitrary: fc.maxSafeInteger() },
  );
  const event = some({
    time,
    scheduledTime: time,
    delay: fc.oneof(fc.integer({ min: -600, max: 900 }), fc.integer()),
  });
  const stop = some({
    stopId: fc.constantFrom('A', 'B', 'C', 'D', 'X', '?'),
    stopSequence: fc.nat(5),
    arrival: event,
    departure: event,
    scheduleRelationship: fc.nat(3),
    stopTimeProperties: some({ pickupType: fc.nat(1), dropOffType: fc.nat(1) }),
    railroad: fc.array(some({ trainStatus: fc.constantFrom('Boarding', 'Departed', 'Arriving') }), {
      maxLength: 1,
    }),
  });
  const trip = some({
    tripId: fc.constantFrom('T1', 'T1', 'T2', 'new'),
    startDate: fc.constantFrom('20270105', '20270105', '20270104', '99999999'),
    startTime: fc.constantFrom('10:00:00', '999:99:99'),
    scheduleRelationship: fc.constantFrom(0, 0, 0, 1, 3, 5, 6, 7, 8, 99),
  });
  const entity = some({
    tripUpdate: fc.record({ trip, stopTimeUpdate: fc.array(stop, { maxLength: 6 }) }),
    vehicle: some({
      trip,
      timestamp: time,
      currentStopSequence: fc.nat(5),
      position: some({ latitude: fc.float(), longitude: fc.float() }),
    }),
  });
  fc.assert(
    fc.property(
      fc.array(fc.array(entity, { maxLength: 4 }), { minLength: 3, maxLength: 6 }),
      (polls) => {
        line.snapshot = emptySnapshot(line.timetable);
        polls.forEach((entities, at) => {
          line.poll(`10:${at}2`, entities);
          expectValidReplies(line, `10:${at}4`);
        });
      },
    ),
    { seed: 1, numRuns: 300 },
  );
});

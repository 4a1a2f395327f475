import fc from 'fast-check';
import { currentTrainKey } from '../../src/domain/timetable/former-ids';
import { trainLabelsAtStop } from '../../src/domain/timetable/run-parts';
import { shiftDate } from '../../src/domain/timetable/time-zone';
import { ALL_STOPS, calendar, DAY, load, stopsOf, trip } from './lake-line';

const [FIRST, SECOND] = [ALL_STOPS.slice(0, 2), ALL_STOPS.slice(1)];
const BLOCK = { block_id: 'K' };
const link = (from_trip_id, to_trip_id, transfer_type = 4) => ({
  from_trip_id,
  to_trip_id,
  transfer_type,
});
const feedOf = (trips, transfers = null, services = {}) => ({
  trips,
  files: { 'transfers.txt': transfers, 'calendar.txt': calendar(services) },
});

describe('Feed case 5: a through train', () => {
  test('Two trips with one block and number are one train, which goes where the second does', async () => {
    const ends = ['A 08:00', ['B 08:07', { pickup_type: 1 }]];
    const starts = [['B 08:10', { drop_off_type: 1 }], 'C 08:20', 'D 08:30'];
    const timetable = await load(
      feedOf([
        trip('T2', '101', starts, { ...BLOCK, trip_headsign: 'Dogwood' }),
        trip('T1', '101', ends, { ...BLOCK, trip_headsign: 'Birch' }),
      ]),
    );
    const [run, ...others] = timetable.runsOn(DAY);
    expect([run.id, run.destination, others]).toEqual(['20270105-101', 'Dogwood', []]);
    expect(stopsOf(run)).toEqual(ALL_STOPS);
    expect(run.stopTimes[1]).toMatchObject({
      arrival: Date.parse(`${DAY}T08:07-05:00`),
      pickUp: true,
      setDown: true,
    });
    expect(Object.fromEntries(run.parts[1].seqs)).toEqual({ 1: 2, 2: 3, 3: 4 });
    expect(timetable.day(DAY).runsWith('feedTripId', 'T2')).toEqual([run]);
  });

  test('In-seat transfers, in any order, join trips of other numbers and lines', async () => {
    const timetable = await load(
      feedOf(
        [0, 1, 2].map((at) =>
          trip(`T${at}`, `10${at}`, ALL_STOPS.slice(at, at + 2), { route_id: `R${at}` }),
        ),
        [link('T1', 'T2'), link('T0', 'T1')],
      ),
    );
    const [run] = timetable.runsOn(DAY);
    expect(timetable.runsOn(DAY).map(stopsOf)).toEqual([ALL_STOPS]);
    expect(run.stopTimes.map(({ seq }) => trainLabelsAtStop(run, seq).lineId)).toEqual([
      'R0',
      'R1',
      'R2',
      'R2',
    ]);
    expect(timetable.day(DAY).runsWith('number', '102')).toEqual([run]);
    expect(timetable.findRun('20270105-102')).toBe(run);
    expect(currentTrainKey(timetable, '102')).toBe('100');
  });

  test.each([
    ['turns back', ['B 08:15', 'A 08:25'], BLOCK, null],
    ['turns back at an in-seat transfer', ['B 08:15', 'A 08:25'], {}, [link('T1', 'T2')]],
    ['goes the other way on its route', SECOND, { ...BLOCK, direction_id: 1 }, null],
    ['has only the block', SECOND, { ...BLOCK, trip_short_name: '102' }, null],
    ['has only the number', SECOND, {}, null],
    ['starts elsewhere', ['C 08:20', 'D 08:30'], BLOCK, null],
    ['leaves hours later', ['B 12:00', 'D 12:30'], BLOCK, null],
    ['makes riders get off', SECOND, BLOCK, [link('T1', 'T2', 5)]],
  ])('A trip that %s is another train', async (_, stops, more, transfers) => {
    const trips = [
      trip('T1', '101', FIRST, { ...BLOCK, direction_id: 0 }),
      trip('T2', '101', stops, more),
    ];
    expect((await load(feedOf(trips, transfers))).runsOn(DAY)).toHaveLength(2);
  });

  test.each([
    ['goes straight on', 'D', 1],
    ['turns back to a station that it ran through', 'B', 2],
  ])('At an in-seat transfer its direction changes, and it %s', async (_, last, count) => {
    const trips = [
      trip('T1', '101', ['A 08:00', 'C 08:20'], { direction_id: 0 }),
      trip('T2', '102', ['C 08:25', `${last} 08:35`], { direction_id: 1 }),
    ];
    const stops = [...'ABCD'].map((stop_id, at) => ({ stop_id, stop_lat: 40 + at / 10 }));
    const timetable = await load({ ...feedOf(trips, [link('T1', 'T2')]), stops });
    expect(timetable.runsOn(DAY)).toHaveLength(count);
  });

  test('It runs on into the next service day’s trip', async () => {
    const timetable = await load(
      feedOf(
        [
          trip('T1', '1', ['A 23:40', 'B 23:55'], { service_id: 'tuesday' }),
          trip('T2', '2', ['B 00:05', 'C 00:20'], { service_id: 'wednesday' }),
        ],
        [link('T1', 'T2')],
        { tuesday: '0100000', wednesday: '0010000' },
      ),
    );
    const [run] = timetable.runsOn(DAY);
    expect(run.stopTimes[2].arrival).toBe(Date.parse('2027-01-06T00:20-05:00'));
    expect(run.parts[1]).toMatchObject({ serviceDate: '2027-01-06', firstIndex: 1, lastIndex: 2 });
    expect(timetable.runsOn('2027-01-06')).toEqual([]);
    expect(timetable.findRun('20270106-2')).toBe(run);
  });

  test('Where it divides, the portion with its number goes on, and the other stays an in-seat transfer', async () => {
    const { runsOn, packed } = await load(
      feedOf(
        [trip('T1', '1', FIRST), trip('T2', '7', ['B 08:12', 'X 08:40']), trip('T3', '1', SECOND)],
        [link('T1', 'T2'), link('T1', 'T3')],
      ),
    );
    const [branch, through] = runsOn(DAY);
    expect(stopsOf(through)).toEqual(ALL_STOPS);
    const { fromTrip, toTrip, type } = packed.transfers;
    expect([fromTrip[0], toTrip[0], type[0]]).toEqual([through.tripIndex, branch.tripIndex, 4]);
  });

  test('Whatever days its parts run on, each stretch is served once, by as few trains as can be', async () => {
    const week = fc.stringMatching(/^[01]{6}1$/);
    await fc.assert(
      fc.asyncProperty(fc.tuple(week, week, week), async (weeks) => {
        const trips = weeks.map((_, at) =>
          trip(`T${at}`, '101', ALL_STOPS.slice(at, at + 2), { ...BLOCK, service_id: at }),
        );
        const timetable = await load(feedOf(trips, null, weeks));
        for (let weekday = 0; weekday < 7; weekday += 1) {
          const stretches = weeks.map((days, at) => (days[weekday] === '1' ? 'ABC'[at] : ' '));
          const runs = timetable.runsOn(shiftDate('2027-01-04', weekday));
          const served = runs.map(({ stopTimes }) =>
            stopTimes.slice(0, -1).map((it) => it.stationId),
          );
          expect(served.map((ids) => ids.join('')).sort()).toEqual([
            ...(stretches.join('').match(/\w+/g) ?? []),
          ]);
          for (const run of runs) expect(timetable.findRun(run.id)).toBe(run);
        }
      }),
      { seed: 5, numRuns: 30 },
    );
  });

  test('The ids that its parts had as trains of their own still open it, and name its history', async () => {
    const timetable = await load(
      feedOf([trip('T1', '101', FIRST, BLOCK), trip('T2', '101', SECOND, BLOCK)]),
    );
    for (const key of ['101-A-28800-B', '101-B-29400-D']) {
      expect(timetable.findRun(`20270105-${key}`).id).toBe('20270105-101');
      expect(currentTrainKey(timetable, key)).toBe('101');
    }
    expect(timetable.findRun('20270105-101-B-29460-D')).toBeUndefined();
  });
});

describe('Feed case 20: one train published twice', () => {
  const rowCounts = (timetable) =>
    [...'ABCD'].map((id) => timetable.day(DAY).departures(id).length);

  test.each([
    ['starts later', SECOND, ALL_STOPS],
    ['ends sooner', ALL_STOPS.slice(0, 3), ALL_STOPS],
    ['is the same', ALL_STOPS, ALL_STOPS],
    ['leaves a stop out', ['B 08:10', 'D 08:30'], ALL_STOPS],
    ['overlaps the other', ALL_STOPS.slice(0, 3), SECOND],
  ])('It is one train when one trip %s', async (_, a, b) => {
    const trips = [trip('T1', '101', a), trip('T2', '101', b)];
    for (const inOrder of [trips, trips.toReversed()]) {
      const timetable = await load({ trips: inOrder });
      expect(timetable.runsOn(DAY).map(stopsOf)).toEqual([ALL_STOPS]);
      expect(rowCounts(timetable)).toEqual([1, 1, 1, 0]);
      for (const id of ['T1', 'T2']) {
        expect(timetable.day(DAY).runsWith('feedTripId', id)).toEqual(timetable.runsOn(DAY));
      }
    }
  });

  test('From two origins, each keeps its direct train, and the shared stations have one row', async () => {
    const timetable = await load({
      trips: [trip('T1', '101'), trip('T2', '101', ['X 07:55', ...SECOND])],
    });
    expect(rowCounts(timetable)).toEqual([1, 1, 1, 0]);
    for (const from of 'AXB') expect(timetable.day(DAY).departures(from, 'D')).toHaveLength(1);
  });

  test('It is one train when only one of its trips gives seconds', async () => {
    const exact = ['A 08:00', 'B 08:10:30', 'C 08:20', 'D 08:30:30'];
    const timetable = await load(feedOf([trip('T1', '101', exact), trip('T2', '101', SECOND)]));
    expect(timetable.runsOn(DAY).map(stopsOf)).toEqual([ALL_STOPS]);
    expect(timetable.runsOn(DAY)[0].parts[1]).toMatchObject({ firstIndex: 1, lastIndex: 3 });
  });

  test('Trains with other numbers, or at other times, stay apart', async () => {
    const trips = [trip('T1', '101'), trip('T2', '103'), trip('T3', '101', ['C 08:22', 'D 08:30'])];
    expect(rowCounts(await load({ trips }))).toEqual([2, 2, 3, 0]);
  });

  test('Routes of one name are one line', async () => {
    const timetable = await load({
      trips: ['R1', 'R2'].map((route_id) => trip(route_id, route_id, ALL_STOPS, { route_id })),
      routes: ['R1', 'R2'].map((route_id) => ({
        route_id,
        route_short_name: 'LK',
        route_long_name: 'Lake Line',
      })),
    });
    expect(timetable.lines).toMatchObject([{ id: 'R1', name: 'Lake Line', otherIds: ['R2'] }]);
    expect([timetable.lineOfRoute('R2'), timetable.stations[0].lineIds]).toEqual(['R1', ['R1']]);
  });
});

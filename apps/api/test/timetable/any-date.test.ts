import fc from 'fast-check';
import { openTimetable } from '../../src/domain/timetable/open-timetable';
import { ServiceDay } from '../../src/domain/timetable/service-day';
import { shiftDate } from '../../src/domain/timetable/time-zone';
import { TimetableService } from '../../src/modules/timetable/timetable.service';
import { ALL_STOPS, calendar, DAY, load, serve, trip } from './lake-line';

test('Browsing 30 dates unpacks only that station’s trains, and leaves today’s in place', async () => {
  const elsewhere = Array.from({ length: 50 }, (_, at) =>
    trip(`X${at}`, `X${at}`, ['X 09:00', 'Y 09:10']),
  );
  const { get, http, app } = await serve({ trips: [trip('T1', '101'), ...elsewhere] });
  const timetable = app.get(TimetableService).current;
  await app.get(TimetableService).check();
  const today = timetable.runsOn(DAY);
  const unpack = jest.spyOn(ServiceDay.prototype, 'unpack');
  for (let days = 20; days < 50; days += 1) {
    const { departures } = await get(`/v1/stations/A/timetable?date=${shiftDate(DAY, days)}`);
    await get(`/v1/trips/${departures[0].tripId}`);
    await http.get(`/v1/trips/${departures[0].tripId}9`).expect(404);
  }
  const unpacked = unpack.mock.results.map(({ value }) => value);
  unpack.mockRestore();
  const later = unpacked.filter(({ serviceDate }) => serviceDate > shiftDate(DAY, 10));
  expect(new Set(later.map(({ number }) => number))).toEqual(new Set(['101']));
  expect(timetable.runsOn(DAY)).toBe(today);
});

test('A board does not wait for timetables that were asked for before it', async () => {
  const trips = Array.from({ length: 300 }, (_, at) => trip(at, at));
  const { url } = await serve({ trips });
  const paths = Array.from({ length: 30 }, (_, at) => `timetable?date=${shiftDate(DAY, 20 + at)}`);
  const answered = [];
  await Promise.all(
    [...paths, 'departures'].map(async (path) => {
      const reply = await fetch(`${url}/v1/stations/A/${path}`);
      answered.push(reply.ok && path);
      await reply.text();
    }),
  );
  expect(answered.toSorted()).toEqual(['departures', ...paths]);
  expect(answered.indexOf('departures')).toBeLessThan(20);
});

test('On random railways, a look-up finds what a scan of the whole day does', async () => {
  const anyTrip = fc.record({
    number: fc.constantFrom('', '1', '2', '3/a'),
    stops: fc.array(fc.constantFrom(...'ABCD'), { minLength: 2, maxLength: 4 }),
    hour: fc.constantFrom(0, 8, 24),
    service_id: fc.constantFrom('daily', 'weekend'),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(anyTrip, { minLength: 1, maxLength: 8 }), async (plans) => {
      const trips = plans.map(({ number, stops, hour, service_id }, id) =>
        trip(
          id,
          number,
          stops.map((stop, at) => `${stop} ${hour}:${at}0`),
          { service_id },
        ),
      );
      const whole = await load({
        trips,
        files: { 'calendar.txt': calendar({ weekend: '0000011' }) },
      });
      const [runs, fresh] = [whole.runsOn(DAY), openTimetable(whole.packed)];
      for (const run of runs) expect(fresh.findRun(run.id)).toEqual(run);
      const scanned = runs.flatMap(({ id, stopTimes }) =>
        stopTimes
          .filter(({ stationId, pickUp }) => stationId === 'A' && pickUp)
          .filter(({ seq }) =>
            stopTimes.some((later) => later.seq > seq && later.stationId === 'B'),
          )
          .map(({ departure }) => `${departure} ${id}`),
      );
      const found = fresh.day(DAY).departures('A', 'B');
      expect(found.map(({ departure, run }) => `${departure} ${run.id}`)).toEqual(scanned.sort());
    }),
    { seed: 6, numRuns: 100 },
  );
});

test.each([
  '',
  '20270105',
  '20270231-101',
  '20270105-_zzzzzzzz_',
  '20270105-A-1e99-D',
  '00000101-101',
])('“%s” names no run', async (id) => expect((await load()).findRun(id)).toBeUndefined());

describe('A train’s number', () => {
  const FEED = {
    trips: [
      trip('T1', '0101'),
      trip('T2', 'RE 7', ALL_STOPS, { service_id: 'saturday' }),
      trip('T3', '9', ['A 23:50', 'B 24:40']),
    ],
    files: { 'calendar.txt': calendar({ saturday: '0000010' }) },
  };

  test('finds the run that is under way, or else the next', async () => {
    const { get, clock, http } = await serve(FEED);
    const idsAt = async (time, number) => {
      clock.set(`${time}-05:00`);
      return (await get(`/v1/train-search?number=${number}`)).trains.map(({ tripId }) => tripId);
    };
    expect(await idsAt(`${DAY}T08:15`, '101')).toEqual(['20270105-0101']);
    expect(await idsAt(`${DAY}T12:00`, '101')).toEqual(['20270106-0101']);
    expect(await idsAt(`${DAY}T12:00`, 're7')).toEqual(['20270109-RE_w_7']);
    expect(await idsAt(`${DAY}T12:00`, '10')).toEqual([]);
    expect(await idsAt('2027-01-06T00:20', '9')).toEqual(['20270105-9']);
    await http.get('/v1/train-search').expect(400);
  });
});

test.each([
  [
    ['23:38', '24:08', '01:53', '04:50'],
    ['00:08', '01:53'],
  ],
  [
    ['23:38', '25:50', '03:10', '05:40'],
    ['01:50', '03:10'],
  ],
  [['20:00', '01:30', '05:00'], ['01:30']],
  [['23:00', '27:50', '04:30', '05:10'], []],
])('With trains at %j, a day’s timetable runs on to %j', async (times, night) => {
  const { get } = await serve({
    trips: times.map((time) => trip(time, time, [`A ${time}`, `B ${time}:30`])),
  });
  const { departures, afterMidnight } = await get('/v1/stations/A/timetable?to=B');
  expect(departures.map(({ scheduledAt }) => scheduledAt.slice(0, 10))).toEqual(
    times.map(() => DAY),
  );
  expect(afterMidnight.map(({ scheduledAt }) => scheduledAt.slice(0, 16))).toEqual(
    night.map((time) => `2027-01-06T${time}`),
  );
});

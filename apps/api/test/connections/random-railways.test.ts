import fc from 'fast-check';
import { ms } from '../live/test-railway';
import { DAY, everyJourney, unbeaten } from './exhaustive-search';
import { cancelled, createTestNetwork, transfer, trip, update } from './test-network';

const RAILWAYS = Number(process.env.CONNECTION_RAILWAYS ?? 120);
const STATIONS = [...'ABCDEFG'];
const MIDNIGHT = ms('00:00');
/** The feed is read before any of the day's trains has left. */
const POLLED_AT = '21:00';

const between = (min, max) => fc.integer({ min, max });
const oneIn = (count) => between(1, count).map((value) => value === 1);
const station = fc.constantFrom(...STATIONS);
const route = fc.constantFrom('R', 'S');
const stop = fc.record({
  station,
  running: between(1, 12),
  dwell: between(0, 2),
  loses: fc.constantFrom(0, 0, 0, 2, 9),
  noPickUp: oneIn(10),
  noDropOff: oneIn(10),
  skipped: oneIn(8),
});
const train = fc.record({
  route,
  // Around midnight, so that many connections run into the next day.
  start: between(23 * 60, 24 * 60 + 20),
  stops: fc
    .array(stop, { minLength: 2, maxLength: 4 })
    .filter((stops) => stops.every((one, at) => one.station !== stops[at - 1]?.station)),
  state: fc.constantFrom('planned', 'planned', 'planned', 'live', 'live', 'live', 'cancelled'),
});
const limit = fc.constantFrom('any', 'any', 'route', 'trip');
const rule = fc.record({
  first: fc.nat(),
  second: fc.nat(),
  limits: fc.tuple(limit, limit),
  walks: oneIn(4),
  type: between(0, 3),
  minutes: between(0, 15),
});
const description = fc.record({
  trains: fc.array(train, { minLength: 6, maxLength: 14 }),
  rules: fc.array(rule, { minLength: 2, maxLength: 12 }),
  changeMinutes: fc.constantFrom(0, 2, 5),
  departAt: between(22 * 60 + 30, 23 * 60 + 50),
  arriveBy: between(24 * 60, 26 * 60),
});

/** A train's run on a day. Only that of day 0 is in the live feed. */
function runOf({ route, start, stops, state }, at, day) {
  const isLive = day === 0 && state === 'live';
  let time = day * DAY + start;
  const timed = stops.map(({ station, running, dwell, loses, noPickUp, noDropOff, skipped }) => {
    const arrival = (time += running + (isLive ? loses : 0));
    const served = !(isLive && skipped) && !(day === 0 && state === 'cancelled');
    return {
      station,
      arrival,
      departure: (time += dwell),
      served,
      pickUp: served && !noPickUp,
      dropOff: served && !noDropOff,
    };
  });
  return { number: at + 1, route, stops: timed };
}

/** Rules between stops that the trains do make, so that most of them matter. */
function transfersOf(rules, runs) {
  const stops = runs.flatMap((run) => run.stops.map(({ station }) => ({ run, station })));
  const limitOf = (kind, { run }) =>
    ({ any: {}, route: { route: run.route }, trip: { trip: run.number } })[kind];
  const rows = rules.map(({ first, second, limits, walks, type, minutes }) => {
    const off = stops[first % stops.length];
    const choices = stops.filter(({ station }) => walks || station === off.station);
    const on = choices[second % choices.length];
    const key = {
      from: off.station,
      to: on.station,
      first: limitOf(limits[0], off),
      second: limitOf(limits[1], on),
    };
    return [JSON.stringify(key), { ...key, type, minutes }];
  });
  return [...new Map(rows).values()];
}

async function load({ trains, changeMinutes }, transfers) {
  const clock = (minutes) => `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`;
  const trips = trains.map((train, at) => {
    const { number, stops } = runOf({ ...train, state: 'planned' }, at, 0);
    const calls = stops.map(({ station, arrival, departure, pickUp, dropOff }) => [
      `${station} ${clock(arrival)} ${clock(departure)}`,
      { pickup_type: Number(!pickUp), drop_off_type: Number(!dropOff) },
    ]);
    return { ...trip(number, ...calls), route_id: train.route };
  });
  const rows = transfers.map(({ from, to, type, minutes, first, second }) =>
    transfer(from, to, type, {
      min_transfer_time: type === 2 ? minutes * 60 : '',
      from_trip_id: first.trip,
      from_route_id: first.route,
      to_trip_id: second.trip,
      to_route_id: second.route,
    }),
  );
  const network = await createTestNetwork(trips, rows, { changeMinutes });
  const time = (minutes) => ({ time: MIDNIGHT / 1000 + minutes * 60 });
  const entities = trains.flatMap((train, at) => {
    const { number, stops } = runOf(train, at, 0);
    const updates = stops.map(({ served, arrival, departure }, index) => ({
      stopSequence: index + 1,
      ...(served
        ? { arrival: time(arrival), departure: time(departure) }
        : { scheduleRelationship: 1 }),
    }));
    return { planned: [], live: update(number, updates), cancelled: cancelled(number) }[
      train.state
    ];
  });
  network.poll(POLLED_AT, entities);
  return network;
}

const toMinutes = (iso) => (Date.parse(iso) - MIDNIGHT) / 60_000;
const toIso = (minutes) => new Date(MIDNIGHT + minutes * 60_000).toISOString();
const scoreOf = ({ departsAt, arrivesAt, legs }) => [
  toMinutes(departsAt),
  toMinutes(arrivesAt),
  legs.length,
];
const mirrored = ([start, end, trains]) => [-end, -start, trains];

/** The six that arrive first, and the direct trains that leave among them. */
function listed(scores) {
  const first = scores.toSorted((a, b) => a[1] - b[1] || a[2] - b[2]).slice(0, 6);
  const lastStart = Math.max(...first.map(([start]) => start));
  return scores.filter(
    (score) => first.includes(score) || (score[2] === 1 && score[0] <= lastStart),
  );
}

function expectSame(found, journeys, orient) {
  const expected = listed(unbeaten(journeys).map(orient)).map(orient);
  expect(found.map(scoreOf).sort()).toEqual(expected.sort());
  const possible = journeys.map(({ legs }) =>
    legs
      .map(({ run, on, off }) => [run.number, on.station, on.departure, off.station, off.arrival])
      .join(),
  );
  for (const { legs, changes } of found) {
    const rides = legs.map((leg) => [
      leg.tripNumber,
      leg.fromStationId,
      toMinutes(leg.departsAt),
      leg.toStationId,
      toMinutes(leg.arrivesAt),
    ]);
    expect(possible).toContain(rides.join());
    expect(changes.filter(({ status }) => status !== 'Ok')).toEqual([]);
  }
}

test('on random railways, the search gives what an exhaustive one does, in both directions of time', async () => {
  const seen = new Set();
  const property = fc.asyncProperty(description, async (described) => {
    const { trains, rules, changeMinutes, departAt, arriveBy } = described;
    const runs = [-1, 0, 1].flatMap((day) => trains.map((train, at) => runOf(train, at, day)));
    const railway = { runs, changeMinutes, transfers: transfersOf(rules, runs) };
    const network = await load(described, railway.transfers);
    const [from, ...others] = network.timetable.stations.map(({ id }) => id);
    // Asked afterwards, so that no train is left out for having gone.
    const now = toIso(arriveBy + 1);
    for (const to of others) {
      const leaving = network.search(from, to, { now: POLLED_AT, departAt: toIso(departAt) });
      expectSame(
        leaving,
        everyJourney(railway, from, to, departAt, departAt + DAY),
        (score) => score,
      );
      const arriving = network.search(from, to, { now, arriveBy: toIso(arriveBy) });
      expectSame(arriving, everyJourney(railway, from, to, arriveBy - DAY, arriveBy), mirrored);
      for (const { changes } of [...leaving, ...arriving]) {
        seen.add(changes.length);
        if (changes.some(({ timed }) => timed)) seen.add('timed');
        if (changes.some((change) => change.stationId !== change.toStationId)) seen.add('walk');
      }
    }
  });
  await fc.assert(property, { seed: 13, numRuns: RAILWAYS, unbiased: true, endOnFailure: true });
  expect(seen).toEqual(new Set([0, 1, 2, 3, 'timed', 'walk']));
}, 600_000);

test('riders who leave now share a scan, and each gets what a search of their own gives', async () => {
  const asks = fc.array(fc.tuple(fc.nat(), fc.nat(), between(22 * 60, 24 * 60)), { minLength: 30 });
  let listedCount = 0;
  const property = fc.asyncProperty(description, asks, async (described, asked) => {
    // A live train may be overdue, which only leaving now lists.
    const trains = described.trains.map((train) => ({ ...train, state: 'planned' }));
    const runs = trains.map((train, at) => runOf(train, at, 0));
    const network = await load({ ...described, trains }, transfersOf(described.rules, runs));
    const ids = network.timetable.stations.map(({ id }) => id);
    for (const [first, second, minute] of asked) {
      const from = ids[first % 2];
      const to = ids.filter((id) => id !== from)[second % (ids.length - 1)];
      const now = toIso(minute);
      const shared = network.search(from, to, { now });
      expect(shared).toEqual(network.search(from, to, { now, departAt: now }));
      listedCount += shared.length;
    }
  });
  await fc.assert(property, {
    seed: 13,
    numRuns: RAILWAYS / 3,
    unbiased: true,
    endOnFailure: true,
  });
  expect(listedCount).toBeGreaterThan(RAILWAYS);
}, 600_000);

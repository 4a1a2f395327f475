import assert from 'node:assert/strict';
import { isConfirmedDeparted } from '../../../packages/shared/src/rules/status';
import fc from 'fast-check';
import { createDayPlayer, randomDay } from './random-day';
import { assertDetailMatchesBoard, createRider } from './random-day-rider';

// The phone's settings come from a native module.
jest.mock('@/lib/region', () => ({
  useRegionalFormats: { getState: () => ({ uses24HourClock: true }) },
}));

const DAYS = Number(process.env.RANDOM_DAYS ?? 100);

const pick = (record, names) => names.map((name) => record[name]);
const FACTS = ['status', 'delayMin', 'estimatedAt', 'track', 'skipped', 'basis', 'lastKnownAt'];
const ARRIVAL = ['arrivesAt', 'scheduledArrivalAt'];
const expectedMs = (stop) => Date.parse(stop.estimatedAt ?? stop.scheduledAt);

function assertRepliesAgree({ now, trips, boards, departed, radar }) {
  for (const trip of trips) {
    const isOwn = ({ tripId }) => tripId === trip.tripId;
    for (const stop of trip.stops.slice(0, -1)) {
      const coming = boards[stop.stationId].departures.filter(isOwn);
      const gone = departed[stop.stationId].filter(isOwn);
      assert.ok(coming.length + gone.length <= 1, 'a train is on one list at most');
      // Where a train ends, the board speaks of its departure and the trip of its arrival.
      const shared = stop.endsHere ? ['endsHere', 'track'] : FACTS;
      for (const row of [...coming, ...gone])
        assert.deepEqual(pick(row, shared), pick(stop, shared));
      if (stop.passed) assert.equal(coming.length, 0);
      else if (expectedMs(stop) >= now) assert.equal(coming.length, 1, 'it is still to come');
      if (stop.status === 'Departed' && now - expectedMs(stop) <= 3_600_000)
        assert.equal(gone.length, 1);
    }
    const summary = ['status', 'delayMin', 'basis', 'lastKnownAt'];
    const next = trip.stops.find((stop) => !stop.passed && !stop.skipped);
    if (next) assert.deepEqual(pick(trip, summary), pick(next, summary));
    const onRadar = radar.trains.find(isOwn);
    assert.equal(onRadar?.lat, trip.position?.lat);
    if (onRadar)
      assert.deepEqual(
        pick(onRadar, [...summary, 'nextStop']),
        pick(trip, [...summary, 'nextStop']),
      );
  }
}

function assertArrivalsAgree({ trips, rowsByTo }) {
  for (const [to, rows] of Object.entries(rowsByTo))
    for (const row of rows) {
      const { stops } = trips.find(({ tripId }) => tripId === row.tripId);
      const stop = stops.find(({ stationId }) => stationId === to);
      assert.deepEqual(pick(row, ARRIVAL), pick(stop, ARRIVAL));
      assert.equal(row.arrivalSkipped, stop.skipped);
      if (row.status !== 'Cancelled' && stop.status !== 'Cancelled')
        assert.ok(Date.parse(row.arrivesAt) >= expectedMs(row), 'it arrives after it leaves');
    }
}

function assertMatchesReality({ now, feedState, trains, trips }) {
  trains.forEach(({ cancelled, stops }, train) =>
    stops.forEach((real, index) => {
      const stop = trips[train].stops[index];
      if (isConfirmedDeparted(stop)) assert.ok(real.at < now, 'it has really left');
      if (feedState !== 'up' || real.at < now || stop.endsHere) return;
      assert.equal(stop.status === 'Cancelled', cancelled || real.skipped);
      if (stop.status !== 'Cancelled')
        assert.deepEqual(
          [expectedMs(stop), stop.passed, stop.track],
          [real.at, false, real.track ?? null],
        );
    }),
  );
}

function assertPastStays(previous, { trips }) {
  previous.trips.forEach((trip, train) =>
    trip.stops.forEach((stop, index) => {
      if (isConfirmedDeparted(stop)) assert.ok(isConfirmedDeparted(trips[train].stops[index]));
    }),
  );
}

/** `known` is the last step at which the feed was up. */
function assertNoBetterThan(known, { now, trips, radar }) {
  const isStale = now - known.now > 600_000;
  if (isStale) assert.equal(radar.trains.length, 0);
  trips.forEach((trip, train) =>
    trip.stops.forEach((stop, index) => {
      const before = known.trips[train].stops[index];
      const lasting = ['passed', 'delayMin', 'track', 'skipped', 'endsHere'];
      assert.deepEqual(pick(stop, lasting), pick(before, lasting));
      if (before.status !== 'OnTime') assert.equal(stop.status, before.status);
      else if (isStale) assert.equal(stop.status, 'Scheduled');
      if (isStale && ['Late', 'Cancelled'].includes(stop.status))
        assert.ok(Date.parse(stop.lastKnownAt) <= known.now);
    }),
  );
}

test(
  'on random days every reply, explanation, reminder and ride agrees, and an outage makes no train look better or further along',
  async () => {
    const play = await createDayPlayer();
    let staleSteps = 0;
    const statesSeen = new Set();
    await fc.assert(
      fc.asyncProperty(randomDay, async (day) => {
        let known;
        let riders;
        for await (const step of play(day)) {
          assertRepliesAgree(step);
          assertArrivalsAgree(step);
          assertMatchesReality(step);
          assertPastStays(known ?? step, step);
          assertDetailMatchesBoard(step);
          riders ??= step.trips.flatMap(({ stops }, train) =>
            stops.slice(1).map((_, index) => createRider(step, train, index + 1)),
          );
          for (const state of riders.flatMap((follow) => follow(step))) statesSeen.add(state);
          // An empty feed is sound once no train is due.
          const isSound = step.feedState === 'up' || Date.parse(step.radar.updatedAt) > known.now;
          if (isSound) known = step;
          else assertNoBetterThan(known, step);
          if (step.radar.feed === 'Timetable') staleSteps += 1;
        }
      }),
      { seed: 12, numRuns: DAYS },
    );
    expect(staleSteps).toBeGreaterThan(DAYS);
    expect([...statesSeen]).toEqual(
      expect.arrayContaining(['Scheduled', 'Fired', 'Stale', 'running', 'arrived']),
    );
  },
  60_000 + DAYS * 500,
);

test(
  'on random days whose estimates end part of the way, no train arrives before it leaves',
  async () => {
    const play = await createDayPlayer();
    await fc.assert(
      fc.asyncProperty(randomDay, fc.constantFrom('B', 'C', 'D'), async (day, noDataFrom) => {
        for await (const step of play({ ...day, noDataFrom })) assertArrivalsAgree(step);
      }),
      { seed: 12, numRuns: Math.ceil(DAYS / 4) },
    );
  },
  60_000 + DAYS * 500,
);

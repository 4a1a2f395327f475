import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import fc from 'fast-check';
import { Log } from '@rail/api/common/log';
import { buildSnapshot, emptySnapshot } from '@rail/api/domain/runs/build-snapshot';
import { decodeSnapshot, encodeSnapshot } from '@rail/api/modules/live/snapshot-message';
import {
  encodeFeed,
  STOP_SCHEDULE_RELATIONSHIP,
  TRIP_SCHEDULE_RELATIONSHIP,
} from '@rail/api/operators/gtfs/realtime-messages';
import { GtfsRealtimeSource } from '@rail/api/operators/gtfs/realtime-source';
import { standardRealtimeDialect } from '@rail/api/operators/gtfs/realtime-trains';
import { makeTempDir } from '@rail/api/test/harness';
import { createTestRailway, ms } from '@rail/api/test/live/test-railway';

const MINUTE = 60_000;
const STATIONS = ['A', 'B', 'C', 'D'];
const TIMES = {
  101: ['10:00', '10:10', '10:20', '10:30'],
  102: ['10:15', '10:25', '10:35', '10:45'],
  103: ['10:40', '10:50', '11:00', '11:10'],
};
const NUMBERS = Object.keys(TIMES);
const TRIP_IDS = NUMBERS.map((number) => `20270105-${number}`);

const train = fc.nat(NUMBERS.length - 1);
const stop = fc.nat(STATIONS.length - 1);
const event = (weight, kind, fields = {}) => ({
  weight,
  arbitrary: fc.record({ kind: fc.constant(kind), ...fields }),
});

/** What can happen to the railway, its feed and the backend. A poll follows each event. */
export const randomDay = fc.record({
  /** Whether the feed drops a stop, and in the end a train, once it is passed. */
  dropsPassed: fc.boolean(),
  events: fc.array(
    fc.oneof(
      event(8, 'wait', { minutes: fc.constantFrom(0.5, 2, 4, 7, 12) }),
      event(2, 'delay', { train, minutes: fc.constantFrom(0, 3, 13, 30) }),
      event(2, 'cancel', { train, cancelled: fc.boolean() }),
      event(2, 'skip', { train, stop, skipped: fc.boolean(), onward: fc.boolean() }),
      event(1, 'track', { train, stop, track: fc.constantFrom('1', '5') }),
      event(3, 'feed', { state: fc.constantFrom('up', 'up', 'up', 'down', 'empty', 'frozen') }),
      event(1, 'restart'),
    ),
    { maxLength: 70, size: 'max' },
  ),
});

/** What the trains really do. Nothing changes at a stop that a train has gone by. */
function applyEvent(trains, { kind, ...event }, now) {
  const changed = trains[event.train];
  const ahead = changed.stops.filter(({ at }) => at >= now);
  if (kind === 'cancel' && ahead.length > 0) changed.cancelled = event.cancelled;
  for (const one of ahead) {
    const index = changed.stops.indexOf(one);
    if (kind === 'delay')
      one.at = Math.max(
        one.planned + event.minutes * MINUTE,
        now + (ahead.indexOf(one) + 1) * MINUTE,
      );
    if (index !== event.stop && !(event.onward && index > event.stop)) continue;
    if (kind === 'skip') one.skipped = event.skipped;
    else one.track = event.track;
  }
}

function entitiesOf(trains, now, { dropsPassed, noDataFrom }) {
  return trains.flatMap(({ number, cancelled, stops }) => {
    const listed = stops.filter(({ at }) => !dropsPassed || at >= now);
    const stopTimeUpdate = listed.map(({ stationId: stopId, at, skipped, track }) =>
      skipped
        ? { stopId, scheduleRelationship: STOP_SCHEDULE_RELATIONSHIP.skipped }
        : noDataFrom && stopId >= noDataFrom
          ? { stopId, scheduleRelationship: STOP_SCHEDULE_RELATIONSHIP.noData }
          : { stopId, departure: { time: at / 1000 }, railroad: [{ track }] },
    );
    const trip = {
      tripId: number,
      startDate: '20270105',
      scheduleRelationship: TRIP_SCHEDULE_RELATIONSHIP[cancelled ? 'canceled' : 'scheduled'],
    };
    return listed.length > 0
      ? { id: number, tripUpdate: cancelled ? { trip } : { trip, stopTimeUpdate } }
      : [];
  });
}

/** Every reply, as a phone would receive it. Boards are by station, and trips in the order of `TRIP_IDS`. */
function repliesAt(line, now) {
  const time = new Date(now).toISOString();
  const byStation = (reply) => Object.fromEntries(STATIONS.map((id) => [id, reply(time, id)]));
  const trips = TRIP_IDS.map((id) => line.trip(time, id));
  return JSON.parse(
    JSON.stringify({
      trips,
      boards: byStation(line.board),
      rowsByTo: byStation((_, to) =>
        STATIONS.filter((from) => from < to).flatMap((from) => line.rows(time, from, to)),
      ),
      departed: byStation(line.departed),
      radar: line.radar(time),
    }),
  );
}

/**
 * A small railway behind the backend's real feed reader, snapshots and replies. It gives a function
 * that plays a day, and after each event yields the replies, the time, and the `trains` as they
 * really are.
 */
export async function createDayPlayer() {
  const trips = NUMBERS.map((number) => ({
    trip_id: number,
    trip_short_name: number,
    stopTimes: STATIONS.map((id, index) => `${id} ${TIMES[number][index]}`),
  }));
  const line = await createTestRailway({ trips });
  const path = join(makeTempDir(), 'feed.pb');
  const newSource = () =>
    new GtfsRealtimeSource([path], { dialect: standardRealtimeDialect }, new Log(() => {}));

  return async function* play({ events, ...feedHabits }) {
    const trains = NUMBERS.map((number) => ({
      number,
      cancelled: false,
      stops: TIMES[number].map((time, index) => ({
        stationId: STATIONS[index],
        planned: ms(time),
        at: ms(time),
        skipped: false,
      })),
    }));
    let [now, feedState, source] = [ms('09:50:10'), 'up', newSource()];
    line.snapshot = emptySnapshot(line.timetable);

    for (const event of [{ kind: 'start' }, ...events]) {
      if (event.kind === 'wait') now += event.minutes * MINUTE;
      if (event.kind === 'feed') feedState = event.state;
      if ('train' in event) applyEvent(trains, event, now);
      if (event.kind === 'restart') {
        const saved = await decodeSnapshot(
          await encodeSnapshot(line.snapshot, { memory: source.memory }),
        );
        line.snapshot = { ...saved.snapshot, timetable: line.timetable };
        source = Object.assign(newSource(), saved.poller);
      }
      const entities = feedState === 'up' ? entitiesOf(trains, now, feedHabits) : [];
      if (feedState !== 'frozen')
        writeFileSync(
          path,
          feedState === 'down' ? 'Bad gateway' : encodeFeed({ timestamp: now / 1000 }, entities),
        );
      const update = await source.read({ snapshot: line.snapshot, now }).catch((error) => {
        if (!error.message.includes('not GTFS-Realtime')) throw error;
      });
      if (update) line.snapshot = buildSnapshot(line.snapshot, line.timetable, update, now);
      yield { event, now, feedState, trains, ...repliesAt(line, now) };
    }
  };
}

import { formatClockTime } from '@rail/shared/rules/wall-clock';
import { buildBoard, NO_PREDICTIONS, buildRecentlyDeparted } from '../../src/domain/boards/boards';
import { BoardContext } from '../../src/domain/boards/board-context';
import { buildDayTimetable } from '../../src/domain/boards/day-timetable';
import { buildAlerts } from '../../src/domain/boards/service-alerts';
import { buildActiveTrains, buildTrip } from '../../src/domain/boards/trips';
import { buildSnapshot, emptySnapshot } from '../../src/domain/runs/build-snapshot';
import { stationsById } from '../../src/domain/runs/stations';
import { encodeFeed } from '../../src/operators/gtfs/realtime-messages';
import { parseFeed } from '../../src/operators/gtfs/realtime-reader';
import { timetableOf } from '../gtfs-files';

/** A time of day on Tuesday 5 January 2027 in New York, or a whole ISO time, in milliseconds. */
export const ms = (time) => Date.parse(time.includes('T') ? time : `2027-01-05T${time}-05:00`);
export const seconds = (time) => ms(time) / 1000;

export const T1 = { tripId: 'T1', startDate: '20270105' };
export const FOUR_STOPS = {
  trips: [
    {
      trip_id: 'T1',
      trip_short_name: '101',
      stopTimes: ['A 10:00', 'B 10:10', 'C 10:20', 'D 10:30'],
    },
  ],
};

export const tripUpdate = (stopTimeUpdate, trip = {}, more = {}) => ({
  id: 'update',
  tripUpdate: { trip: { ...T1, ...trip }, stopTimeUpdate, ...more },
});
export const delayAt = (stopSequence, delay) => ({ stopSequence, departure: { delay } });
export const departureAt = (stopId, time, more = {}) => ({
  stopId,
  departure: { time: seconds(time) },
  ...more,
});
export const skippedStop = (stopId) => ({ stopId, scheduleRelationship: 1 });
export const railroadStatus = (trainStatus, track) => ({ railroad: [{ trainStatus, track }] });

export const estimatedTimes = (rows) =>
  rows.map((row) => row.estimatedAt && formatClockTime(row.estimatedAt));

/** A small railway that takes encoded feeds and answers as the backend would, at any time. */
export async function createTestRailway(feed = FOUR_STOPS, dialect = undefined) {
  const timetable = await timetableOf(feed);
  const boardQuery = (from, to) => ({
    from: stationsById(timetable).get(from),
    to: stationsById(timetable).get(to),
  });
  const line = {
    timetable,
    snapshot: emptySnapshot(timetable),
    poll(time, entities, stamped = time) {
      const feedUpdate = parseFeed(
        encodeFeed({ timestamp: seconds(stamped) }, entities),
        ms(time),
        dialect,
      );
      // Through JSON, which an update must survive.
      line.snapshot = buildSnapshot(
        line.snapshot,
        line.timetable,
        JSON.parse(JSON.stringify(feedUpdate)),
        ms(time),
      );
    },
    at: (time) => new BoardContext(line.snapshot, NO_PREDICTIONS, ms(time)),
    board: (time, from, to) => buildBoard(line.at(time), boardQuery(from, to)),
    rows: (time, from, to) => line.board(time, from, to).departures,
    departed: (time, from) =>
      buildRecentlyDeparted(line.at(time), boardQuery(from).from).departures,
    day: (time, date, from, to) => buildDayTimetable(line.at(time), boardQuery(from, to), date),
    trip: (time, id = '20270105-101') => buildTrip(line.at(time), line.at(time).findRun(id), true),
    alerts: (time, from, to) => buildAlerts(line.at(time), from && boardQuery(from, to)),
    radar: (time) => buildActiveTrains(line.at(time), true),
    trains: (time, hasSource = true) => buildActiveTrains(line.at(time), hasSource).trains,
    outcomes: (id = '20270105-101') =>
      line.snapshot.liveRuns
        .get(id)
        .stopTimes.map((stopTime) => `${stopTime.stationId} ${stopTime.outcome}`)
        .join(', '),
  };
  return line;
}

export const cancellation = (trip = {}) => tripUpdate([], { scheduleRelationship: 3, ...trip });
export const translated = (text, language) => ({ translation: [{ text, language }] });
export const alertEntity = (id, more = {}) => ({
  id,
  alert: { headerText: translated(id), ...more },
});
export const isoAt = (time) => `2027-01-05T${time}:00-05:00`;

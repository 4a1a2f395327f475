import { clockText } from '@rail/shared/rules/wall-clock';
import { board, dayTimetable, NO_OUTLOOK, recentlyDeparted } from '../../src/domain/boards/boards';
import { Moment } from '../../src/domain/boards/moment';
import { activeTrains, trip } from '../../src/domain/boards/trips';
import { advance, emptySnapshot } from '../../src/domain/runs/advance';
import { stationsOf } from '../../src/domain/runs/stations';
import { encodeFeed } from '../../src/operators/gtfs/realtime-messages';
import { readFeed } from '../../src/operators/gtfs/realtime-reader';
import { timetableOf } from '../gtfs-files';

/** A time of day on Tuesday 5 January 2027 in New York, or a whole ISO time, in milliseconds. */
export const ms = (time) => Date.parse(time.includes('T') ? time : `2027-01-05T${time}-05:00`);
export const seconds = (time) => ms(time) / 1000;

export const T1 = { tripId: 'T1', startDate: '20270105' };
export const FOUR_STOPS = {
  trips: [
    { trip_id: 'T1', trip_short_name: '101', calls: ['A 10:00', 'B 10:10', 'C 10:20', 'D 10:30'] },
  ],
};

export const update = (stopTimeUpdate, trip = {}, more = {}) => ({
  id: 'update',
  tripUpdate: { trip: { ...T1, ...trip }, stopTimeUpdate, ...more },
});
export const late = (stopSequence, delay) => ({ stopSequence, departure: { delay } });
export const leaves = (stopId, time, more = {}) => ({
  stopId,
  departure: { time: seconds(time) },
  ...more,
});
export const skips = (stopId) => ({ stopId, scheduleRelationship: 1 });
export const says = (trainStatus, track) => ({ railroad: [{ trainStatus, track }] });

export const estimates = (rows) => rows.map((row) => row.estimatedAt && clockText(row.estimatedAt));

/** A small railway that takes encoded feeds and answers as the backend would, at any time. */
export async function railway(feed = FOUR_STOPS, dialect = undefined) {
  const timetable = await timetableOf(feed);
  const journey = (from, to) => ({
    from: stationsOf(timetable).get(from),
    to: stationsOf(timetable).get(to),
  });
  const line = {
    timetable,
    snapshot: emptySnapshot(timetable),
    poll(time, entities, stamped = time) {
      const reading = readFeed(
        encodeFeed({ timestamp: seconds(stamped) }, entities),
        ms(time),
        dialect,
      );
      // Through JSON, as a reading that another backend published would come.
      line.snapshot = advance(
        line.snapshot,
        line.timetable,
        JSON.parse(JSON.stringify(reading)),
        ms(time),
      );
    },
    at: (time) => new Moment(line.snapshot, NO_OUTLOOK, ms(time)),
    board: (time, from, to) => board(line.at(time), journey(from, to)),
    rows: (time, from, to) => line.board(time, from, to).departures,
    departed: (time, from) => recentlyDeparted(line.at(time), journey(from).from).departures,
    day: (time, date, from, to) => dayTimetable(line.at(time), journey(from, to), date),
    trip: (time, id = '20270105-101') => trip(line.at(time), line.at(time).findRun(id), true),
    trains: (time, hasSource = true) => activeTrains(line.at(time), hasSource).trains,
    outcomes: (id = '20270105-101') =>
      line.snapshot.liveRuns
        .get(id)
        .calls.map((call) => `${call.stationId} ${call.outcome}`)
        .join(', '),
  };
  return line;
}

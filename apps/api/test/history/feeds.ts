import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { recordedStopOutcome } from '../../src/domain/history/run-record';
import { encodeFeed, STOP_SCHEDULE_RELATIONSHIP } from '../../src/operators/gtfs/realtime-messages';
import { makeTempDir } from '../harness';
import { daysAgo } from './runs';

export const moment = (days, time) => `${daysAgo(days)}T${time}:00-05:00`;
const seconds = (days, time) => Date.parse(moment(days, time)) / 1000;

/** Train 101 leaves A on track 3, skips B and runs on time. Passed stops drop out of the feed. */
export function feedAt(days, time) {
  const stops = [
    ['10:00', { stopId: 'A', railroad: [{ track: '3' }] }],
    ['10:10', { stopId: 'B', scheduleRelationship: STOP_SCHEDULE_RELATIONSHIP.skipped }],
    ['10:30', { stopId: 'C' }],
    ['10:40', { stopId: 'D' }],
  ];
  const stopTimeUpdate = stops
    .filter(([due]) => due >= time)
    .map(([due, stop]) => ({ ...stop, departure: { time: seconds(days, due) } }));
  const trip = { tripId: 'T1', startDate: daysAgo(days).replaceAll('-', '') };
  const entities =
    stopTimeUpdate.length > 0 ? [{ id: '1', tripUpdate: { trip, stopTimeUpdate } }] : [];
  return encodeFeed({ timestamp: seconds(days, time) }, entities);
}

/** Polls that catch the train just before and just after each stop. */
export const POLLS = ['09:59', '10:01', '10:09', '10:11', '10:29', '10:31', '10:39', '10:41'];

export const WHOLE_RUN = ['A served 3', 'B skipped', 'C served', 'D served'];

export const summaryOf = ({ stops }) =>
  stops.map((stop) => `${stop.stationId} ${recordedStopOutcome(stop)} ${stop.track ?? ''}`.trim());

/** A file that a backend polls, and a way to put a new feed in it. */
export function liveFile() {
  const path = join(makeTempDir(), 'live.pb');
  return { path, show: (days, time) => writeFileSync(path, feedAt(days, time)) };
}

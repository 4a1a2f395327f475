import { HistoryIndex } from '../../src/domain/history/history-index';
import { SnapshotPredictions } from '../../src/domain/history/snapshot-predictions';
import { emptySnapshot } from '../../src/domain/runs/build-snapshot';
import { unreportedStopTime, unreportedRun } from '../../src/domain/runs/progress';
import { shiftDate } from '../../src/domain/timetable/time-zone';

export const TODAY = '2027-01-29';
export const daysAgo = (days) => shiftDate(TODAY, -days);

/** Train 101 runs through X, which 103 serves. Y is a staff stop of 101. */
export const RAILWAY = {
  trips: [
    {
      trip_id: 'T1',
      trip_short_name: '101',
      stopTimes: ['A 10:00', 'B 10:10', 'C 10:30', 'D 10:40'],
    },
    {
      trip_id: 'T3',
      trip_short_name: '103',
      stopTimes: [
        'A 10:03',
        'X 10:25',
        ['Y 10:30', { pickup_type: 1, drop_off_type: 1 }],
        'D 10:38',
      ],
    },
    { trip_id: 'T5', trip_short_name: '105', stopTimes: ['A 11:00', 'W 11:30'] },
  ],
};

const SERVED = { passed: true, outcome: 'served' };
export const SKIPPED = { passed: true, outcome: 'skipped', skipped: true };
export const UNSEEN = { passed: true, outcome: 'unknown' };

/** Builds runs of a timetable, and the predictions that follow from recording them. */
export function runsOf(timetable) {
  const upcoming = (changes = {}, { number = '101', date = TODAY, ...rest } = {}) => {
    const run = unreportedRun(timetable.runsOn(date).find((it) => it.number === number));
    const stopTimes = run.stopTimes.map((stopTime) => ({
      ...stopTime,
      ...changes[stopTime.stationId],
    }));
    return { ...run, stopTimes, ...rest };
  };

  /** A run that served every stop on time, but for `changes` by station. */
  const finished = (days, changes = {}, options = {}) => {
    const run = upcoming({}, { date: daysAgo(days), ...options });
    const stopTimes = run.stopTimes.map((stopTime) => ({
      ...stopTime,
      ...SERVED,
      liveArrival: stopTime.arrival,
      liveDeparture: stopTime.departure,
      ...changes[stopTime.stationId],
    }));
    return { ...run, stopTimes };
  };

  /** The run with an unlisted stop put in at `index`, 8 minutes from its neighbour. */
  const adding = (run, stationId, index, changes = {}) => {
    const time = run.stopTimes[Math.max(0, index - 1)].departure + (index > 0 ? 480_000 : -480_000);
    const plan = {
      ...run.stopTimes[0],
      seq: index + 0.5,
      stationId,
      arrival: time,
      departure: time,
    };
    const stopTime = {
      ...unreportedStopTime(plan, false),
      ...SERVED,
      liveDeparture: time,
      ...changes,
    };
    return { ...run, stopTimes: run.stopTimes.toSpliced(index, 0, stopTime) };
  };

  const predictionsAfter = (past, live = []) => {
    const history = new HistoryIndex();
    history.observe([...past, ...live], 1, timetable);
    const liveRuns = new Map(live.map((run) => [run.id, run]));
    return new SnapshotPredictions({ ...emptySnapshot(timetable), liveRuns }, history);
  };

  return { timetable, upcoming, finished, adding, predictionsAfter };
}

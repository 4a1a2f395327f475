import { weakMemoize } from '../weak-memoize';
import type { ScheduledStopTime, ScheduledRun } from '../timetable/timetable';
import type { StopTime, Run } from './run';

/** A stop of which the operator has said nothing. Written out, since a spread is slower. */
export function unreportedStopTime(plan: ScheduledStopTime, listed = true): StopTime {
  return {
    seq: plan.seq,
    stopId: plan.stopId,
    stationId: plan.stationId,
    arrival: plan.arrival,
    departure: plan.departure,
    pickUp: plan.pickUp,
    setDown: plan.setDown,
    headsign: plan.headsign,
    details: plan.details,
    listed,
    reported: false,
    liveArrival: null,
    liveDeparture: null,
    skipped: false,
    cancelled: false,
    passed: false,
    presumed: false,
    departedOnward: false,
    arrived: false,
    held: false,
    outcome: 'unknown',
    track: null,
    previousTrack: null,
    announcement: null,
  };
}

export function unreportedRun(plan: ScheduledRun): Run {
  // A spread with further fields is many times slower.
  return Object.assign({}, plan, {
    stopTimes: plan.stopTimes.map((stopTime) => unreportedStopTime(stopTime)),
    cancelled: false,
    hidden: false,
    heardAt: null,
    confirmedAt: null,
    extra: false,
    fix: null,
  });
}

export function isPassengerStop(stopTime: ScheduledStopTime): boolean {
  return stopTime.pickUp || stopTime.setDown;
}

export function expectedDeparture(stopTime: StopTime): number {
  return stopTime.liveDeparture ?? stopTime.departure;
}

export function expectedArrival(stopTime: StopTime): number {
  return stopTime.liveArrival ?? stopTime.arrival;
}

/** When a feed last said anything of the run. */
export function lastReportedAt({ heardAt, confirmedAt }: Run): number | null {
  return heardAt === null ? null : Math.max(heardAt, confirmedAt ?? heardAt);
}

/**
 * How many stops the train is beyond: those already marked, then those whose time has gone by.
 * Estimates are compared with `liveNow` and the timetable with `now`. A stop that is only
 * overdue by the timetable cannot be passed before a late stop that precedes it.
 */
export function countPassedStops(
  stopTimes: readonly StopTime[],
  liveNow: number,
  now: number,
): number {
  let count = stopTimes.findLastIndex((stopTime) => stopTime.passed) + 1;
  for (let index = count; index < stopTimes.length; index += 1) {
    const { held, liveDeparture, departure } = stopTimes[index]!;
    if (held || (liveDeparture !== null && liveDeparture >= liveNow)) break;
    if (liveDeparture !== null || (index === count && departure < now)) count = index + 1;
  }
  return count;
}

const progressCache = weakMemoize((source: ScheduledRun | Run) => {
  const base = 'heardAt' in source ? source : unreportedRun(source);
  return {
    base,
    run: base,
    passed: base.stopTimes.findLastIndex((stopTime) => stopTime.passed) + 1,
  };
});

/**
 * A run with the stops marked that it has passed. The clock moves only a train that follows the
 * timetable: one that the feed has reported is moved by polls alone, so an outage never takes it
 * further. The same object comes back until the train passes another stop.
 */
export function runAsOf(source: ScheduledRun | Run, now: number): Run {
  if ('heardAt' in source && source.heardAt !== null) return source;
  const cached = progressCache(source);
  const passed = countPassedStops(cached.base.stopTimes, now, now);
  if (passed !== cached.passed) {
    const stopTimes = cached.base.stopTimes.map((stopTime, index) =>
      index < passed && !stopTime.passed ? { ...stopTime, passed: true, presumed: true } : stopTime,
    );
    Object.assign(cached, { passed, run: { ...cached.base, stopTimes } });
  }
  return cached.run;
}

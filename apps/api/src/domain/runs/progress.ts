import { weakMemoize } from '../weak-memoize';
import type { ScheduledStopTime, ScheduledRun } from '../timetable/timetable';
import { DELAYED_AFTER_MS } from './freshness';
import type { StopTime, Run } from './run';

/** A call of which the operator has said nothing. Written out, since a spread is slower. */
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
    listed,
    reported: false,
    liveArrival: null,
    liveDeparture: null,
    skipped: false,
    passed: false,
    held: false,
    outcome: 'unknown',
    track: null,
    previousTrack: null,
    announcement: null,
  };
}

export function unreportedRun(plan: ScheduledRun): Run {
  return {
    ...plan,
    calls: plan.calls.map((stopTime) => unreportedStopTime(stopTime)),
    cancelled: false,
    hidden: false,
    heardAt: null,
    extra: false,
    fix: null,
  };
}

export function isPassengerStop(stopTime: ScheduledStopTime): boolean {
  return stopTime.pickUp || stopTime.setDown;
}

export function expectedDeparture(stopTime: StopTime): number {
  return stopTime.liveDeparture ?? stopTime.departure;
}

/**
 * How many calls the train is beyond: those already marked, then those whose time has gone by.
 * Estimates are held against `liveNow` and the timetable against `now`. A stop that is only
 * overdue by the timetable cannot be passed before a late stop that precedes it.
 */
export function countPassed(calls: readonly StopTime[], liveNow: number, now: number): number {
  let count = calls.findLastIndex((stopTime) => stopTime.passed) + 1;
  for (let index = count; index < calls.length; index += 1) {
    const { held, liveDeparture, departure } = calls[index]!;
    if (held || (liveDeparture !== null && liveDeparture >= liveNow)) break;
    if (liveDeparture !== null || (index === count && departure < now)) count = index + 1;
  }
  return count;
}

const progressCache = weakMemoize((source: ScheduledRun | Run) => {
  const base = 'heardAt' in source ? source : unreportedRun(source);
  return { base, run: base, passed: base.calls.findLastIndex((stopTime) => stopTime.passed) + 1 };
});

/**
 * A run with the stops marked that the clock says it has passed since the last poll. An estimate
 * gets a minute's grace, in which the next poll can still put it back. The same object comes back
 * until the train passes another stop.
 */
export function runAsOf(source: ScheduledRun | Run, now: number): Run {
  const cached = progressCache(source);
  const passed = countPassed(cached.base.calls, now - DELAYED_AFTER_MS, now);
  if (passed !== cached.passed) {
    const calls = cached.base.calls.map((stopTime, index) =>
      index < passed && !stopTime.passed ? { ...stopTime, passed: true } : stopTime,
    );
    Object.assign(cached, { passed, run: { ...cached.base, calls } });
  }
  return cached.run;
}

import { perObject } from '../per-object';
import type { PlannedCall, PlannedRun } from '../timetable/timetable';
import { DELAYED_AFTER_MS } from './freshness';
import type { Call, Run } from './run';

/** A call of which the operator has said nothing. Written out, since a spread is slower. */
export function quietCall(plan: PlannedCall, listed = true): Call {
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

export function quietRun(plan: PlannedRun): Run {
  return {
    ...plan,
    calls: plan.calls.map((call) => quietCall(call)),
    cancelled: false,
    hidden: false,
    heardAt: null,
    extra: false,
    fix: null,
  };
}

export function isForRiders(call: PlannedCall): boolean {
  return call.pickUp || call.setDown;
}

export function leavesAt(call: Call): number {
  return call.liveDeparture ?? call.departure;
}

/**
 * How many calls the train is beyond: those already marked, then those whose time has gone by.
 * Estimates are held against `liveNow` and the timetable against `now`. A stop that is only
 * overdue by the timetable cannot be passed before a late stop that precedes it.
 */
export function countPassed(calls: readonly Call[], liveNow: number, now: number): number {
  let count = calls.findLastIndex((call) => call.passed) + 1;
  for (let index = count; index < calls.length; index += 1) {
    const { held, liveDeparture, departure } = calls[index]!;
    if (held || (liveDeparture !== null && liveDeparture >= liveNow)) break;
    if (liveDeparture !== null || (index === count && departure < now)) count = index + 1;
  }
  return count;
}

const lastSeen = perObject((source: PlannedRun | Run) => {
  const base = 'heardAt' in source ? source : quietRun(source);
  return { base, run: base, passed: base.calls.findLastIndex((call) => call.passed) + 1 };
});

/**
 * A run with the stops marked that the clock says it has passed since the last poll. An estimate
 * gets a minute's grace, in which the next poll can still put it back. The same object comes back
 * until the train passes another stop.
 */
export function runAt(source: PlannedRun | Run, now: number): Run {
  const seen = lastSeen(source);
  const passed = countPassed(seen.base.calls, now - DELAYED_AFTER_MS, now);
  if (passed !== seen.passed) {
    const calls = seen.base.calls.map((call, index) =>
      index < passed && !call.passed ? { ...call, passed: true } : call,
    );
    Object.assign(seen, { passed, run: { ...seen.base, calls } });
  }
  return seen.run;
}

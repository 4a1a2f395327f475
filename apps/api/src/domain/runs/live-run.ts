import type { PlannedRun, Timetable } from '../timetable/timetable';
import { alignStops, type Slot } from './align';
import { isStale } from './freshness';
import { liveCalls } from './live-calls';
import { countPassed, isForRiders, quietCall } from './progress';
import type { TrainReport } from './reading';
import type { Call, Run } from './run';
import { stationsOf } from './stations';

export interface RunInput {
  plan: PlannedRun;
  extra: boolean;
  /** Empty for a run that the feed has stopped speaking of. */
  reports: TrainReport[];
}

/** Estimates age, but a cancellation or a skip stands for as long as the feed carries it. */
function withoutStaleClaims(report: TrainReport, now: number): TrainReport {
  if (!isStale(report.at, now)) return report;
  const { key, at, state, stops } = report;
  return { key, at, state, stops: stops.filter((stop) => stop.state === 'skipped') };
}

/** Each call keeps its last estimate, so that a late train's riders get to see the cancellation. */
function cancelledCalls(slots: Slot[], at: number): Call[] {
  const calls = slots.map(({ plan, listed, before }) => ({
    ...quietCall(plan, listed),
    liveArrival: before?.liveArrival ?? null,
    liveDeparture: before?.liveDeparture ?? null,
  }));
  const passed = countPassed(calls, at, at);
  return calls.map((call, index) => ({ ...call, passed: index < passed }));
}

function skipsEveryStop(slots: Slot[]): boolean {
  return slots.every(({ plan, said }) => !isForRiders(plan) || said?.state === 'skipped');
}

function latest<K extends keyof TrainReport>(
  reports: TrainReport[],
  field: K,
): TrainReport[K] | undefined {
  return reports.findLast((report) => report[field] !== undefined)?.[field];
}

/** One run after one poll, or undefined when too little is known to make a run of it. */
export function liveRun(
  timetable: Timetable,
  input: RunInput,
  before: Run | undefined,
  feedAt: number,
  now: number,
): Run | undefined {
  const { plan, extra } = input;
  const reports = input.reports.map((report) => withoutStaleClaims(report, now));
  const slots = alignStops(timetable, plan.calls, before?.calls ?? [], reports);
  const heardAt = reports.length > 0 ? Math.max(...reports.map(({ at }) => at)) : before!.heardAt!;
  // An operator's clock that runs fast must not send trains off early.
  const at = Math.min(now, reports.length === 0 || isStale(heardAt, now) ? feedAt : heardAt);

  // Feeds drop a cancelled or cut-short train once it is under way. That does not reinstate it.
  const dropped = reports.length === 0 && before!.calls[0]!.passed ? before : undefined;
  for (const slot of dropped ? slots : []) {
    if (slot.before?.skipped && !slot.before.passed) slot.said = { state: 'skipped', at };
  }
  const state = latest(reports, 'state');
  const cancelled = dropped ? dropped.cancelled : state !== undefined || skipsEveryStop(slots);
  const listsEveryStop =
    reports.some((report) => report.listsEveryStop) && slots.some((slot) => slot.said);
  const calls = cancelled
    ? cancelledCalls(slots, at)
    : liveCalls(timetable, slots, {
        at,
        silenceMs: at - (before?.heardAt ?? -Infinity),
        delayMs: latest(reports, 'delayMs'),
        // A list of the feed's own can number its stops afresh.
        nextSeq: listsEveryStop ? undefined : latest(reports, 'nextSeq'),
        listsEveryStop,
      });
  if (calls.length < 2) return undefined;

  // A spread with further fields is several times slower, and this is done for each train in a poll.
  return Object.assign({}, plan, {
    destination: plan.destination || stationsOf(timetable).get(calls.at(-1)!.stationId)?.name || '',
    calls,
    cancelled,
    hidden: dropped?.hidden ?? state === 'deleted',
    heardAt,
    extra,
    fix: latest(reports, 'fix') ?? before?.fix ?? null,
  });
}

import type { ScheduledRun, Timetable } from '../timetable/timetable';
import { alignStops, type AlignedStop } from './align-stops';
import { isStale } from './freshness';
import { buildLiveStopTimes } from './live-stop-times';
import { countPassed, isPassengerStop, unreportedStopTime } from './progress';
import type { TrainReport } from './feed-update';
import type { StopTime, Run } from './run';
import { stationsById } from './stations';

export interface RunInput {
  plan: ScheduledRun;
  extra: boolean;
  /** Empty for a run that the feed has stopped speaking of. */
  reports: TrainReport[];
}

/** Estimates age, but a cancellation or a skip stands for as long as the feed carries it. */
function withoutStaleEstimates(report: TrainReport, now: number): TrainReport {
  if (!isStale(report.at, now)) return report;
  const { key, at, state, stops } = report;
  return { key, at, state, stops: stops.filter((stop) => stop.state === 'skipped') };
}

/** Each call keeps its last estimate, so that a late train's riders get to see the cancellation. */
function cancelledStopTimes(alignedStops: AlignedStop[], at: number): StopTime[] {
  const calls = alignedStops.map(({ plan, listed, before }) => ({
    ...unreportedStopTime(plan, listed),
    liveArrival: before?.liveArrival ?? null,
    liveDeparture: before?.liveDeparture ?? null,
  }));
  const passed = countPassed(calls, at, at);
  return calls.map((stopTime, index) => ({ ...stopTime, passed: index < passed }));
}

function skipsEveryStop(alignedStops: AlignedStop[]): boolean {
  return alignedStops.every(
    ({ plan, said }) => !isPassengerStop(plan) || said?.state === 'skipped',
  );
}

function latestReported<K extends keyof TrainReport>(
  reports: TrainReport[],
  field: K,
): TrainReport[K] | undefined {
  return reports.findLast((report) => report[field] !== undefined)?.[field];
}

/** One run after one poll, or undefined when too little is known to make a run of it. */
export function buildLiveRun(
  timetable: Timetable,
  input: RunInput,
  before: Run | undefined,
  feedAt: number,
  now: number,
): Run | undefined {
  const { plan, extra } = input;
  const reports = input.reports.map((report) => withoutStaleEstimates(report, now));
  const alignedStops = alignStops(timetable, plan.calls, before?.calls ?? [], reports);
  const heardAt = reports.length > 0 ? Math.max(...reports.map(({ at }) => at)) : before!.heardAt!;
  // An operator's clock that runs fast must not send trains off early.
  const at = Math.min(now, reports.length === 0 || isStale(heardAt, now) ? feedAt : heardAt);

  // Feeds drop a cancelled or cut-short train once it is under way. That does not reinstate it.
  const dropped = reports.length === 0 && before!.calls[0]!.passed ? before : undefined;
  for (const aligned of dropped ? alignedStops : []) {
    if (aligned.before?.skipped && !aligned.before.passed) aligned.said = { state: 'skipped', at };
  }
  const state = latestReported(reports, 'state');
  const cancelled = dropped
    ? dropped.cancelled
    : state !== undefined || skipsEveryStop(alignedStops);
  const listsEveryStop =
    reports.some((report) => report.listsEveryStop) && alignedStops.some((aligned) => aligned.said);
  const calls = cancelled
    ? cancelledStopTimes(alignedStops, at)
    : buildLiveStopTimes(timetable, alignedStops, {
        at,
        silenceMs: at - (before?.heardAt ?? -Infinity),
        delayMs: latestReported(reports, 'delayMs'),
        // A list of the feed's own can number its stops afresh.
        nextSeq: listsEveryStop ? undefined : latestReported(reports, 'nextSeq'),
        listsEveryStop,
      });
  if (calls.length < 2) return undefined;

  // A spread with further fields is several times slower, and this is done for each train in a poll.
  return Object.assign({}, plan, {
    destination:
      plan.destination || stationsById(timetable).get(calls.at(-1)!.stationId)?.name || '',
    calls,
    cancelled,
    hidden: dropped?.hidden ?? state === 'deleted',
    heardAt,
    extra,
    fix: latestReported(reports, 'fix') ?? before?.fix ?? null,
  });
}

import { alertClosuresByRun, resolveAlerts } from '../alerts/alerts';
import { runToCompletion, type SlicedTask } from '../sliced-task';
import type { Timetable } from '../timetable/timetable';
import { extraRunId, scheduleOfExtraRun } from './extra-run';
import { HOUR_MS, isFromTheFuture } from './freshness';
import { buildLiveRun, isUnderWay, type LiveRunInput } from './live-run';
import { isInMatchWindow, matchRun, reportedStartTime } from './match-run';
import { expectedDeparture } from './progress';
import type { FeedUpdate, TrainReport } from './feed-update';
import type { Run, Snapshot, PollCounts } from './run';

/** Long enough for the recently departed list, and for a rider to look back at the trip. */
const RETAIN_AFTER_END_MS = 3 * HOUR_MS;

const EMPTY_POLL_COUNTS: PollCounts = {
  matched: 0,
  added: 0,
  unmatched: 0,
  outdated: 0,
  rejected: 0,
};

export function emptySnapshot(timetable: Timetable): Snapshot {
  return {
    timetable,
    feedAt: null,
    liveRuns: new Map(),
    alerts: [],
    alertsAt: null,
    tally: EMPTY_POLL_COUNTS,
  };
}

function findScheduledRun(
  snapshot: Snapshot,
  report: TrainReport,
  isKnown: (runId: string) => boolean,
): Omit<LiveRunInput, 'reports'> | undefined {
  const { timetable } = snapshot;
  const planned =
    report.copyOf === undefined ? matchRun(timetable, report.key, report.at) : undefined;
  if (planned) {
    // Older feeds add a train under the id of a trip like it, with a start of its own.
    const start = reportedStartTime(timetable, report.key, planned.serviceDate);
    const isAddedTrain =
      start !== undefined &&
      start !== planned.stopTimes[0]!.departure &&
      (report.mayBeExtra || isKnown(extraRunId(timetable, planned.serviceDate, report)));
    if (!isAddedTrain) return { plan: planned, extra: false };
  }
  const plan = scheduleOfExtraRun(snapshot, report);
  return plan && { plan, extra: true };
}

/** Gathers the reports of each run, and counts the trains that have none. */
function* groupReportsByRun(
  snapshot: Snapshot,
  feedUpdate: FeedUpdate,
  now: number,
  tally: PollCounts,
): SlicedTask<Map<string, LiveRunInput>> {
  const inputs = new Map<string, LiveRunInput>();
  const isKnown = (id: string): boolean => inputs.has(id) || snapshot.liveRuns.has(id);
  const addReport = (report: TrainReport): boolean => {
    const found = findScheduledRun(snapshot, report, isKnown);
    if (!found) return false;
    const input = inputs.get(found.plan.id) ?? { ...found, reports: [] };
    inputs.set(found.plan.id, input);
    input.reports.push(report);
    return true;
  };
  const current = feedUpdate.trains.filter(({ key }) =>
    isInMatchWindow(snapshot.timetable, key, now),
  );
  const countTrains = (reports: TrainReport[]): number =>
    new Set(reports.map(({ key }) => key.feedTripId ?? JSON.stringify(key))).size;
  tally.outdated = countTrains(
    feedUpdate.trains.filter(({ key }) => !isInMatchWindow(snapshot.timetable, key, now)),
  );
  const unmatched: TrainReport[] = [];
  for (const report of current) {
    if (!addReport(report)) unmatched.push(report);
    yield;
  }
  tally.unmatched = countTrains(unmatched);
  return inputs;
}

/** A run that the feed has dropped keeps what is known of it, once it is under way. */
function inputForUnreportedRun(
  timetable: Timetable,
  run: Run,
  at: number,
): LiveRunInput | undefined {
  const plan = run.extra
    ? { ...run, stopTimes: run.stopTimes.filter((stopTime) => stopTime.listed) }
    : timetable.day(run.serviceDate).runsWith('id', run.id)[0];
  return plan && isUnderWay(run, at) ? { plan, extra: run.extra, reports: [] } : undefined;
}

/** An update that is older than the last one, or dated in the future, says nothing of trains. */
export function isNewerFeed(previous: Snapshot, at: number | null, now: number): at is number {
  return at !== null && at >= (previous.feedAt ?? at) && !isFromTheFuture(at, now);
}

/** The snapshot that follows from one more feed update. It changes none of its arguments. */
export function* buildSnapshotTask(
  previous: Snapshot,
  timetable: Timetable,
  feedUpdate: FeedUpdate,
  now: number,
): SlicedTask<Snapshot> {
  const snapshot = {
    ...previous,
    timetable,
    alerts: resolveAlerts({ ...previous, timetable }, feedUpdate.alerts, now),
    alertsAt: feedUpdate.alertsAt === undefined ? now : feedUpdate.alertsAt,
  };
  // Where the only live data is alerts, those can still cancel trains.
  const hasOnlyAlerts = feedUpdate.at === null && previous.feedAt === null;
  if (!hasOnlyAlerts && !isNewerFeed(previous, feedUpdate.at, now)) return snapshot;
  const feedAt = feedUpdate.at;
  const asOf = Math.min(feedAt ?? now, now);

  const tally = { ...EMPTY_POLL_COUNTS, rejected: feedUpdate.rejected };
  const inputs = yield* groupReportsByRun(snapshot, feedUpdate, now, tally);
  for (const [id, run] of previous.liveRuns) {
    const input = inputs.get(id) ?? inputForUnreportedRun(timetable, run, asOf);
    if (input) inputs.set(id, input);
  }
  for (const [id, closures] of alertClosuresByRun(snapshot.alerts)) {
    const { run } = closures[0]!;
    const input =
      inputs.get(id) ?? ('extra' in run ? undefined : { plan: run, extra: false, reports: [] });
    if (input) inputs.set(id, { ...input, closures });
  }

  const liveRuns = new Map<string, Run>();
  for (const [id, input] of inputs) {
    yield;
    const run = buildLiveRun(timetable, input, previous.liveRuns.get(id), asOf);
    const isExpired = run && now - expectedDeparture(run.stopTimes.at(-1)!) > RETAIN_AFTER_END_MS;
    if (run && !isExpired) liveRuns.set(id, run);
    if (input.reports.length === 0) continue;
    tally[!run ? 'rejected' : isExpired ? 'outdated' : run.extra ? 'added' : 'matched'] += 1;
  }
  return { ...snapshot, feedAt, liveRuns, tally };
}

/** The same with no break, for commands. */
export function buildSnapshot(...args: Parameters<typeof buildSnapshotTask>): Snapshot {
  return runToCompletion(buildSnapshotTask(...args));
}

import { resolveAlerts } from '../alerts/alerts';
import { atOnce, type Chores } from '../chores';
import type { Timetable } from '../timetable/timetable';
import { dayIndex } from './day-index';
import { extraPlan } from './extra-run';
import { HOUR_MS, isFromTheFuture } from './freshness';
import { liveRun, type RunInput } from './live-run';
import { isWithinReach, matchRun, statedStart } from './match';
import { leavesAt } from './progress';
import type { Reading, TrainReport } from './reading';
import type { Run, Snapshot, Tally } from './run';

/** Long enough for the recently departed list, and for a rider to look back at the journey. */
const KEPT_AFTER_END_MS = 3 * HOUR_MS;

const NO_TRAINS: Tally = { matched: 0, added: 0, unmatched: 0, outdated: 0, rejected: 0 };

export function emptySnapshot(timetable: Timetable): Snapshot {
  return { timetable, feedAt: null, liveRuns: new Map(), alerts: [], tally: NO_TRAINS };
}

function findPlan(known: Snapshot, report: TrainReport): Omit<RunInput, 'reports'> | undefined {
  const { timetable } = known;
  const planned =
    report.copyOf === undefined ? matchRun(timetable, report.key, report.at) : undefined;
  if (planned) {
    // Older feeds add a train under the id of a trip like it, with a start of its own.
    const start = statedStart(timetable, report.key, planned.serviceDate);
    const another =
      report.mayBeExtra && start !== undefined && start !== planned.calls[0]!.departure;
    if (!another) return { plan: planned, extra: false };
  }
  const plan = extraPlan(known, report);
  return plan && { plan, extra: true };
}

/** Gathers the reports of each run, and counts the trains that have none. */
function* gather(
  known: Snapshot,
  reading: Reading,
  now: number,
  tally: Tally,
): Chores<Map<string, RunInput>> {
  const inputs = new Map<string, RunInput>();
  const take = (report: TrainReport): boolean => {
    const found = findPlan(known, report);
    if (!found) return false;
    const input = inputs.get(found.plan.id) ?? { ...found, reports: [] };
    inputs.set(found.plan.id, input);
    input.reports.push(report);
    return true;
  };
  const current = reading.trains.filter(({ key }) => isWithinReach(known.timetable, key, now));
  const names = (reports: TrainReport[]): number =>
    new Set(reports.map(({ key }) => key.feedTripId ?? JSON.stringify(key))).size;
  tally.outdated = names(
    reading.trains.filter(({ key }) => !isWithinReach(known.timetable, key, now)),
  );
  const unmatched: TrainReport[] = [];
  for (const report of current) {
    if (!take(report)) unmatched.push(report);
    yield;
  }
  tally.unmatched = names(unmatched);
  return inputs;
}

/** A run that the feed no longer speaks of keeps what is known of its past. */
function unreported(timetable: Timetable, run: Run): RunInput | undefined {
  const plan = run.extra
    ? { ...run, calls: run.calls.filter((call) => call.listed) }
    : dayIndex(timetable, run.serviceDate).runsWith('id', run.id)[0];
  const hasPast = run.calls[0]!.passed || run.calls[0]!.reported;
  return plan && hasPast ? { plan, extra: run.extra, reports: [] } : undefined;
}

/** A reading that is older than the last one, or dated in the future, says nothing of trains. */
export function isNews(previous: Snapshot, at: number | null, now: number): at is number {
  return at !== null && at >= (previous.feedAt ?? at) && !isFromTheFuture(at, now);
}

/** The snapshot that follows from one more reading. It changes none of its arguments. */
export function* advancing(
  previous: Snapshot,
  timetable: Timetable,
  reading: Reading,
  now: number,
): Chores<Snapshot> {
  const known = { ...previous, timetable, alerts: resolveAlerts(timetable, reading.alerts, now) };
  const feedAt = reading.at;
  if (!isNews(previous, feedAt, now)) return known;

  const tally = { ...NO_TRAINS, rejected: reading.rejected };
  const inputs = yield* gather(known, reading, now, tally);
  for (const [id, run] of previous.liveRuns) {
    const input = inputs.get(id) ?? unreported(timetable, run);
    if (input) inputs.set(id, input);
  }

  const liveRuns = new Map<string, Run>();
  for (const [id, input] of inputs) {
    yield;
    const run = liveRun(timetable, input, previous.liveRuns.get(id), feedAt, now);
    const over = run && now - leavesAt(run.calls.at(-1)!) > KEPT_AFTER_END_MS;
    if (run && !over) liveRuns.set(id, run);
    if (input.reports.length === 0) continue;
    tally[!run ? 'rejected' : over ? 'outdated' : run.extra ? 'added' : 'matched'] += 1;
  }
  return { ...known, feedAt, liveRuns, tally };
}

/** The same with no break, for commands. */
export function advance(...given: Parameters<typeof advancing>): Snapshot {
  return atOnce(advancing(...given));
}

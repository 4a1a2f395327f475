import type { RunPart, ScheduledRun, ScheduledStopTime, Timetable } from '../timetable/timetable';
import { reportedTime } from './align-stops';
import type { StopReport, TrainReport } from './feed-update';
import { matchPart } from './match-run';
import { resolveStationId } from './stations';

/** A stop report, and the stop of the run that it names. */
interface PlacedStop {
  stop: StopReport;
  plan: ScheduledStopTime | undefined;
}

function stopsOf({ stopTimes }: ScheduledRun, part: RunPart): ScheduledStopTime[] {
  return stopTimes.slice(part.firstIndex, part.lastIndex + 1);
}

/** The same train published twice, as against two trips that meet at one stop. */
function hasDuplicateAmong(parts: readonly RunPart[], part: RunPart): boolean {
  return parts.some(
    (other) =>
      other !== part && other.firstIndex < part.lastIndex && part.firstIndex < other.lastIndex,
  );
}

/**
 * The stops that a run loses with its `cancelled` parts, or undefined when it loses them all. A train
 * published twice is cancelled under either id, unless the other is among those reported `running`.
 */
export function stopsLostWith(
  run: ScheduledRun,
  cancelled: RunPart[],
  running: RunPart[] = [],
): ScheduledStopTime[] | undefined {
  const remaining = (run.parts ?? []).filter((part) => !cancelled.includes(part));
  const standsForAll = (part: RunPart): boolean =>
    hasDuplicateAmong(remaining, part) && !hasDuplicateAmong(running, part);
  if (remaining.length === 0 || cancelled.some(standsForAll)) return undefined;
  const served = new Set(remaining.flatMap((part) => stopsOf(run, part)));
  return run.stopTimes.filter((stopTime) => !served.has(stopTime));
}

function delayOf({ stop, plan }: PlacedStop): number | undefined {
  const event = stop.departure ? 'departure' : 'arrival';
  const time = plan && !stop.state ? reportedTime(stop[event], plan[event]) : undefined;
  return time === undefined ? undefined : time - plan![event];
}

/** Where two parts meet, the first knows the arrival and the second the departure. */
function atJunction(
  { stopTimes }: ScheduledRun,
  part: RunPart,
  { stop, plan }: PlacedStop,
): StopReport {
  const { arrival, departure, progress, ...rest } = stop;
  if (part.firstIndex > 0 && plan === stopTimes[part.firstIndex]) {
    const leaves = departure ?? arrival;
    return { ...rest, ...(leaves && { departure: leaves }), ...(progress && { progress }) };
  }
  if (plan !== stopTimes[part.lastIndex] || plan === stopTimes.at(-1)) return stop;
  const isLate = departure?.time === undefined && (departure?.delayMs ?? 0) > 0;
  return {
    ...rest,
    arrival: arrival ?? departure,
    ...(isLate && { departure }),
    ...(progress && { progress: progress === 'departed' ? 'arrived' : progress }),
  };
}

const skipOf = ({ seq }: ScheduledStopTime): StopReport => ({ seq, state: 'skipped' });

/**
 * Puts the reports of a joined run's trips into the run's own terms, in the order of travel. A
 * cancelled part skips its stops, and a part cannot run earlier than the one before it allows.
 */
export function reportsOfWholeRun(
  timetable: Timetable,
  run: ScheduledRun,
  reports: TrainReport[],
): TrainReport[] {
  const { parts } = run;
  if (!parts) return reports;
  const byPart = reports
    .map((report) => ({ report, part: matchPart(timetable, run, report.key) }))
    .sort((a, b) => (a.part?.firstIndex ?? 0) - (b.part?.firstIndex ?? 0));
  const partsWith = (test: (report: TrainReport) => unknown): RunPart[] =>
    byPart.flatMap(({ part, report }) => (part && test(report) ? part : []));
  const lost = stopsLostWith(
    run,
    partsWith(({ state }) => state),
    partsWith(({ state, positionOnly }) => !state && !positionOnly),
  );
  /** The delay at the end of each part so far, by the index of its last stop. */
  const delays = new Map<number, number>();

  return byPart.flatMap(({ report, part }): TrainReport[] => {
    if (!part || (report.state && !lost)) return [report];
    const { state, listsEveryStop, delayMs, nextSeq, ...rest } = report;
    const own = stopsOf(run, part);
    if (state) return [{ ...rest, stops: lost!.map(skipOf) }];

    const placed = report.stops.map((given): PlacedStop => {
      const stop = { ...given, seq: part.seqs.get(given.seq ?? NaN) };
      const stationId = resolveStationId(timetable, stop);
      return {
        stop,
        plan: own.find((one) =>
          stop.seq === undefined ? one.stationId === stationId : one.seq === stop.seq,
        ),
      };
    });
    const isMissing = (one: ScheduledStopTime): boolean => !placed.some(({ plan }) => plan === one);
    const skips =
      listsEveryStop && placed.length > 0 ? own.filter((one) => one.pickUp && isMissing(one)) : [];
    const start = own[0]!;
    const startsLater = part.firstIndex > 0 && !hasDuplicateAmong(parts, part);
    if (delayMs !== undefined && startsLater && isMissing(start)) {
      placed.unshift({ stop: { seq: start.seq, departure: { delayMs } }, plan: start });
    }

    const inherited = (delays.get(part.firstIndex) ?? 0) - (start.departure - start.arrival);
    const ownDelays = placed.flatMap((one) => delayOf(one) ?? []);
    // Once its first stop has gone from its list, a part is under way and knows best.
    const shouldInheritDelay = inherited > Math.max(0, ownDelays[0] ?? 0) && !isMissing(start);
    const lastDelay = shouldInheritDelay ? inherited : (ownDelays.at(-1) ?? delayMs);
    if (lastDelay !== undefined) delays.set(part.lastIndex, lastDelay);
    const stops = placed.map((one) => {
      const stop = { ...atJunction(run, part, one) };
      if (shouldInheritDelay && (delayOf(one) ?? Infinity) < inherited) {
        delete stop.arrival;
        delete stop.departure;
      }
      return stop;
    });
    return [
      {
        ...rest,
        stops: [...stops, ...skips.map(skipOf)],
        delayMs: startsLater ? undefined : delayMs,
        nextSeq: part.seqs.get(nextSeq ?? NaN),
      },
    ];
  });
}

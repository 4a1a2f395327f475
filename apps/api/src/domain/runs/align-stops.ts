import type { ScheduledStopTime, Timetable } from '../timetable/timetable';
import { HOUR_MS } from './freshness';
import type { StopReport, TimeReport, TrainReport } from './feed-update';
import type { StopTime } from './run';
import { resolveStationId, stationsById } from './stations';

/** One stop of a run: its plan, what was known of it, and what this poll says. */
export interface AlignedStop {
  plan: ScheduledStopTime;
  listed: boolean;
  before?: StopTime;
  said?: StopReport & { at: number };
}

/** A time further than this from its plan is a fault in the feed. */
const MAX_PLAUSIBLE_DELAY_MS = 20 * HOUR_MS;

/** The moment that a report means. A time beats a delay. */
export function reportedTime(report: TimeReport | undefined, planned: number): number | undefined {
  if (!report) return undefined;
  const { time, delayMs } = report;
  if (time !== undefined && Math.abs(time - planned) < MAX_PLAUSIBLE_DELAY_MS) return time;
  return delayMs !== undefined && Math.abs(delayMs) < MAX_PLAUSIBLE_DELAY_MS
    ? planned + delayMs
    : undefined;
}

function absoluteTimeOf(stop: StopReport): number | undefined {
  return stop.departure?.time ?? stop.arrival?.time;
}

function delayAt({ plan, said }: AlignedStop): number | undefined {
  const time = reportedTime(said?.departure ?? said?.arrival, plan.departure);
  return time === undefined ? undefined : time - plan.departure;
}

/** Carries what was known over to the plan, which a new edition may have changed. */
function alignWithPreviousPoll(
  planned: readonly ScheduledStopTime[],
  previousStopTimes: readonly StopTime[],
): AlignedStop[] {
  const alignedStops: AlignedStop[] = planned.map((plan) => ({ plan, listed: true }));
  let next = 0;
  for (const before of previousStopTimes) {
    let index = next;
    while (index < alignedStops.length && alignedStops[index]!.plan.stationId !== before.stationId)
      index += 1;
    if (index < alignedStops.length) {
      alignedStops[index]!.before = before;
      next = index + 1;
    } else if (!before.listed) {
      alignedStops.splice(next++, 0, { plan: before, listed: false, before });
    }
  }
  return alignedStops;
}

/** By sequence, else by station. Of two visits to one station, the nearer in time. */
function findAlignedStop(
  unmatched: AlignedStop[],
  stop: StopReport,
  stationId: string | undefined,
): AlignedStop | undefined {
  const atStation =
    stationId === undefined ? unmatched : unmatched.filter((s) => s.plan.stationId === stationId);
  const bySeq = atStation.find(({ plan, listed }) => listed && plan.seq === stop.seq);
  if (bySeq || stationId === undefined) return bySeq;
  const time = absoluteTimeOf(stop);
  if (time === undefined || atStation.length < 2) return atStation[0];
  const gap = ({ plan }: AlignedStop): number => Math.abs(plan.departure - time);
  return atStation.reduce((best, aligned) => (gap(aligned) < gap(best) ? aligned : best));
}

function addedStopTime(
  stop: StopReport,
  stationId: string,
  seq: number,
  delay: number,
): ScheduledStopTime {
  const time = absoluteTimeOf(stop)!;
  const { planned, delayMs = delay } = (stop.departure?.time ? stop.departure : stop.arrival)!;
  const departure = reportedTime({ time: planned, delayMs: -delayMs }, time) ?? time;
  const dwell = time - (reportedTime({ time: stop.arrival?.time }, time) ?? time);
  const arrival = departure - Math.max(0, dwell);
  const { stopId = stationId } = stop;
  return {
    seq,
    stopId,
    stationId,
    arrival,
    departure,
    pickUp: true,
    setDown: true,
    headsign: null,
  };
}

/** Puts a stop that the plan lacks after `after`, and before the next stop that `named` holds. */
function insertStop(
  alignedStops: AlignedStop[],
  matched: Set<AlignedStop>,
  after: AlignedStop | undefined,
  stop: StopReport,
  stationId: string,
): AlignedStop {
  let index = after ? alignedStops.indexOf(after) + 1 : 0;
  const anchor = after ?? alignedStops.find((aligned) => aligned.said);
  const delay = (anchor && delayAt(anchor)) ?? 0;
  const comesFirst = (aligned?: AlignedStop): boolean =>
    aligned !== undefined &&
    !matched.has(aligned) &&
    aligned.plan.departure + delay < absoluteTimeOf(stop)!;
  while (comesFirst(alignedStops[index])) index += 1;
  const [low, high] = [alignedStops[index - 1]?.plan.seq, alignedStops[index]?.plan.seq];
  // The timetable's own sequence numbers must not move, so one between two is a fraction.
  const seq = high === undefined ? (low ?? 0) + 1 : ((low ?? high - 2) + high) / 2;
  const aligned = { plan: addedStopTime(stop, stationId, seq, delay), listed: false };
  alignedStops.splice(index, 0, aligned);
  return aligned;
}

function applyReport(
  timetable: Timetable,
  alignedStops: AlignedStop[],
  { stops, at }: TrainReport,
): void {
  const unmatched = [...alignedStops];
  const found = stops.map((stop) => {
    const aligned = findAlignedStop(unmatched, stop, resolveStationId(timetable, stop));
    if (!aligned) return undefined;
    unmatched.splice(unmatched.indexOf(aligned), 1);
    aligned.said = Object.assign({}, aligned.said, stop, { at });
    return aligned;
  });
  if (!found.includes(undefined)) return;

  const matched = new Set(found.filter((aligned) => aligned !== undefined));
  let after: AlignedStop | undefined;
  stops.forEach((stop, index) => {
    after = found[index] ?? after;
    const stationId = resolveStationId(timetable, stop) ?? '';
    const time = absoluteTimeOf(stop) ?? Infinity;
    const isPlausible = Math.abs(time - at) < 2 * MAX_PLAUSIBLE_DELAY_MS;
    const repeated = after?.plan.stationId === stationId;
    if (found[index] || repeated || stop.state || !isPlausible) return;
    if (!stationsById(timetable).has(stationId)) return;
    after = insertStop(alignedStops, matched, after, stop, stationId);
    after.said = { ...stop, at };
  });
}

/** Lines up the plan, the last poll and this poll's reports, stop by stop. */
export function alignStops(
  timetable: Timetable,
  planned: readonly ScheduledStopTime[],
  previousStopTimes: readonly StopTime[],
  reports: readonly TrainReport[],
): AlignedStop[] {
  const alignedStops = alignWithPreviousPoll(planned, previousStopTimes);
  for (const report of reports) applyReport(timetable, alignedStops, report);
  return alignedStops;
}

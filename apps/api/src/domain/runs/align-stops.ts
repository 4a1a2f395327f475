import type { ScheduledStopTime, Timetable } from '../timetable/timetable';
import type { StopReport, TimeReport, TrainReport } from './feed-update';
import { HOUR_MS } from './freshness';
import type { StopTime } from './run';
import { resolveStationId, stationsById } from './stations';

/** One stop of a run: its plan, what was known of it, and what this poll says. */
export interface AlignedStop {
  plan: ScheduledStopTime;
  listed: boolean;
  before?: StopTime;
  report?: StopReport;
  /** When the operator made `report`. */
  reportedAt?: number;
}

/** A time further than this from its plan is a fault in the feed. */
const MAX_PLAUSIBLE_DELAY_MS = 20 * HOUR_MS;
/** So is an estimate this far before its plan, which would send the train off before it has come. */
const MAX_PLAUSIBLE_EARLY_MS = 3 * HOUR_MS;

const isPlausibleDelay = (delayMs: number, maxEarlyMs: number): boolean =>
  -maxEarlyMs < delayMs && delayMs < MAX_PLAUSIBLE_DELAY_MS;

/** The moment that a report means. A time beats a delay. */
export function reportedTime(
  report: TimeReport | undefined,
  planned: number,
  maxEarlyMs = MAX_PLAUSIBLE_EARLY_MS,
): number | undefined {
  if (!report) return undefined;
  const { time, delayMs = Infinity } = report;
  if (time !== undefined && isPlausibleDelay(time - planned, maxEarlyMs)) return time;
  return isPlausibleDelay(delayMs, maxEarlyMs) ? planned + delayMs : undefined;
}

/** The same for a new plan, which can lie as far before `near` as after it. */
function reportedPlan(report: TimeReport, near: number): number | undefined {
  return reportedTime(report, near, MAX_PLAUSIBLE_DELAY_MS);
}

/** The stop's estimate, or else its planned time. */
export function stopReportTimeOf({ arrival, departure }: StopReport): number | undefined {
  return departure?.time ?? arrival?.time ?? departure?.planned ?? arrival?.planned;
}

export function delayAt({ plan, report }: AlignedStop): number | undefined {
  const event = report?.departure ? 'departure' : 'arrival';
  const time = reportedTime(report?.[event], plan[event]);
  return time === undefined ? undefined : time - plan[event];
}

/** Carries what was known over to the plan, which a new edition may have changed. */
function alignWithPreviousPoll(
  planned: readonly ScheduledStopTime[],
  previous: readonly StopTime[],
): AlignedStop[] {
  const stops: AlignedStop[] = planned.map((plan) => ({ plan, listed: true }));
  let next = 0;
  for (const before of previous) {
    let index = next;
    while (index < stops.length && stops[index]!.plan.stationId !== before.stationId) index += 1;
    if (index < stops.length) {
      stops[index]!.before = before;
      next = index + 1;
    } else if (!before.listed) {
      stops.splice(next++, 0, { plan: before, listed: false, before });
    }
  }
  return stops;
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
  const time = stopReportTimeOf(stop);
  if (time === undefined || atStation.length < 2) return atStation[0];
  const gap = ({ plan }: AlignedStop): number => Math.abs(plan.departure - time);
  return atStation.reduce((best, aligned) => (gap(aligned) < gap(best) ? aligned : best));
}

/** The plan with the feed's own planned times, where it gives any. */
function retimed(plan: ScheduledStopTime, stop: StopReport): ScheduledStopTime {
  const arrival = reportedPlan({ time: stop.arrival?.planned }, plan.arrival);
  const departure = reportedPlan({ time: stop.departure?.planned }, plan.departure) ?? arrival;
  if (departure === undefined) return plan;
  return { ...plan, arrival: Math.min(arrival ?? departure, departure), departure };
}

function addedStopTime(
  stop: StopReport,
  stationId: string,
  seq: number,
  delay: number,
): ScheduledStopTime {
  const time = stopReportTimeOf(stop)!;
  const event = stop.departure?.time ? stop.departure : (stop.arrival ?? stop.departure);
  const { planned, delayMs = delay } = event!;
  const departure = reportedPlan({ time: planned, delayMs: -delayMs }, time) ?? time;
  const dwell = time - (reportedPlan({ time: stop.arrival?.time }, time) ?? time);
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

/** Puts a stop that the plan lacks after `after`, and before the next stop that `matched` holds. */
function insertStop(
  stops: AlignedStop[],
  matched: Set<AlignedStop>,
  after: AlignedStop | undefined,
  stop: StopReport,
  stationId: string,
): AlignedStop {
  let index = after ? stops.indexOf(after) + 1 : 0;
  const anchor = after ?? stops.find((aligned) => aligned.report);
  const delay = (anchor && delayAt(anchor)) ?? 0;
  const comesFirst = (other?: AlignedStop): boolean =>
    other !== undefined &&
    !matched.has(other) &&
    other.plan.departure + delay < stopReportTimeOf(stop)!;
  while (comesFirst(stops[index])) index += 1;
  const [low, high] = [stops[index - 1]?.plan.seq, stops[index]?.plan.seq];
  // The timetable's own sequence numbers must not move, so one between two is a fraction.
  const seq = high === undefined ? (low ?? 0) + 1 : ((low ?? high - 2) + high) / 2;
  const aligned = { plan: addedStopTime(stop, stationId, seq, delay), listed: false };
  stops.splice(index, 0, aligned);
  return aligned;
}

/** Some feeds change a platform by skipping the old one beside the new. That is one served stop. */
function withoutPlatformSkips(
  timetable: Timetable,
  aligned: AlignedStop[],
  reports: StopReport[],
): StopReport[] {
  if (!reports.some((stop) => stop.state === 'skipped')) return reports;
  const replaces = (other: StopReport, skip: StopReport): boolean => {
    if (other.state === 'skipped' || (other.stopId === skip.stopId && !other.assignedStopId))
      return false;
    const [station, otherStation] = [skip, other].map((one) => resolveStationId(timetable, one));
    const sameSeq = skip.seq !== undefined && skip.seq === other.seq;
    if (station === undefined || otherStation === undefined) return sameSeq;
    if (station !== otherStation) return false;
    return sameSeq || aligned.filter(({ plan }) => plan.stationId === station).length < 2;
  };
  return reports.filter(
    (stop) => stop.state !== 'skipped' || !reports.some((other) => replaces(other, stop)),
  );
}

/** Feeds also time stations that a train runs through, so an unplanned stop needs more than a time. */
function isRealStop({ arrival, departure, pickUp, setDown }: StopReport): boolean {
  return Boolean(pickUp || setDown) || (departure?.time ?? 0) > (arrival?.time ?? Infinity);
}

/** The later report wins, in each field that it gives. */
function mergeReports(earlier: StopReport, later: StopReport): StopReport {
  const given = Object.entries(later).filter(([, value]) => value !== undefined);
  return { ...earlier, ...Object.fromEntries(given) };
}

function applyReport(timetable: Timetable, stops: AlignedStop[], train: TrainReport): void {
  const { at, hasOwnSchedule } = train;
  const attach = (aligned: AlignedStop, stop: StopReport): AlignedStop => {
    aligned.report = aligned.report ? mergeReports(aligned.report, stop) : stop;
    aligned.reportedAt = at;
    if (hasOwnSchedule) aligned.plan = retimed(aligned.plan, stop);
    return aligned;
  };
  const reports = withoutPlatformSkips(timetable, stops, train.stops);
  const unmatched = [...stops];
  const found = reports.map((stop) => {
    const aligned = findAlignedStop(unmatched, stop, resolveStationId(timetable, stop));
    if (!aligned) return undefined;
    unmatched.splice(unmatched.indexOf(aligned), 1);
    return attach(aligned, stop);
  });
  if (!found.includes(undefined)) return;

  const matched = new Set(found.filter((aligned) => aligned !== undefined));
  const allAreReal = train.listsOnlyRealStops || !stops.some(({ listed }) => listed);
  let after: AlignedStop | undefined;
  reports.forEach((stop, index) => {
    after = found[index] ?? after;
    const stationId = resolveStationId(timetable, stop) ?? '';
    const isPlausible =
      Math.abs((stopReportTimeOf(stop) ?? Infinity) - at) < 2 * MAX_PLAUSIBLE_DELAY_MS;
    const repeated = after?.plan.stationId === stationId;
    if (found[index] || repeated || stop.state === 'skipped' || !isPlausible) return;
    if (!stationsById(timetable).has(stationId) || !(allAreReal || isRealStop(stop))) return;
    after = attach(insertStop(stops, matched, after, stop, stationId), stop);
  });
}

/** Lines up the plan, the last poll and this poll's reports, stop by stop. */
export function alignStops(
  timetable: Timetable,
  planned: readonly ScheduledStopTime[],
  previous: readonly StopTime[],
  reports: readonly TrainReport[],
): AlignedStop[] {
  const stops = alignWithPreviousPoll(planned, previous);
  for (const report of reports) if (report.stops.length > 0) applyReport(timetable, stops, report);
  return stops;
}

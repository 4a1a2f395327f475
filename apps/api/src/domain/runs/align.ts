import type { PlannedCall, Timetable } from '../timetable/timetable';
import { HOUR_MS } from './freshness';
import type { StopReport, TimeReport, TrainReport } from './reading';
import type { Call } from './run';
import { stationNamedBy, stationsOf } from './stations';

/** One stop of a run: its plan, what was known of it, and what this poll says. */
export interface Slot {
  plan: PlannedCall;
  listed: boolean;
  before?: Call;
  said?: StopReport & { at: number };
}

/** A time further than this from its plan is a fault in the feed. */
const BELIEVABLE_MS = 20 * HOUR_MS;

/** The moment that a report means. A time beats a delay. */
export function reportedTime(report: TimeReport | undefined, planned: number): number | undefined {
  if (!report) return undefined;
  const { time, delayMs } = report;
  if (time !== undefined && Math.abs(time - planned) < BELIEVABLE_MS) return time;
  return delayMs !== undefined && Math.abs(delayMs) < BELIEVABLE_MS ? planned + delayMs : undefined;
}

function timeOf(stop: StopReport): number | undefined {
  return stop.departure?.time ?? stop.arrival?.time;
}

function delayAt({ plan, said }: Slot): number | undefined {
  const time = reportedTime(said?.departure ?? said?.arrival, plan.departure);
  return time === undefined ? undefined : time - plan.departure;
}

/** Carries what was known over to the plan, which a new edition may have changed. */
function slotsOf(planned: readonly PlannedCall[], earlier: readonly Call[]): Slot[] {
  const slots: Slot[] = planned.map((plan) => ({ plan, listed: true }));
  let next = 0;
  for (const before of earlier) {
    let index = next;
    while (index < slots.length && slots[index]!.plan.stationId !== before.stationId) index += 1;
    if (index < slots.length) {
      slots[index]!.before = before;
      next = index + 1;
    } else if (!before.listed) {
      slots.splice(next++, 0, { plan: before, listed: false, before });
    }
  }
  return slots;
}

/** By sequence, else by station. Of two visits to one station, the nearer in time. */
function findSlot(free: Slot[], stop: StopReport, stationId: string | undefined): Slot | undefined {
  const here = stationId === undefined ? free : free.filter((s) => s.plan.stationId === stationId);
  const bySeq = here.find(({ plan, listed }) => listed && plan.seq === stop.seq);
  if (bySeq || stationId === undefined) return bySeq;
  const time = timeOf(stop);
  if (time === undefined || here.length < 2) return here[0];
  const gap = ({ plan }: Slot): number => Math.abs(plan.departure - time);
  return here.reduce((best, slot) => (gap(slot) < gap(best) ? slot : best));
}

function addedCall(stop: StopReport, stationId: string, seq: number, delay: number): PlannedCall {
  const time = timeOf(stop)!;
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
  slots: Slot[],
  named: Set<Slot>,
  after: Slot | undefined,
  stop: StopReport,
  stationId: string,
): Slot {
  let index = after ? slots.indexOf(after) + 1 : 0;
  const anchor = after ?? slots.find((slot) => slot.said);
  const delay = (anchor && delayAt(anchor)) ?? 0;
  const comesFirst = (slot?: Slot): boolean =>
    slot !== undefined && !named.has(slot) && slot.plan.departure + delay < timeOf(stop)!;
  while (comesFirst(slots[index])) index += 1;
  const [low, high] = [slots[index - 1]?.plan.seq, slots[index]?.plan.seq];
  // The timetable's own sequence numbers must not move, so one between two is a fraction.
  const seq = high === undefined ? (low ?? 0) + 1 : ((low ?? high - 2) + high) / 2;
  const slot = { plan: addedCall(stop, stationId, seq, delay), listed: false };
  slots.splice(index, 0, slot);
  return slot;
}

function applyReport(timetable: Timetable, slots: Slot[], { stops, at }: TrainReport): void {
  const free = [...slots];
  const found = stops.map((stop) => {
    const slot = findSlot(free, stop, stationNamedBy(timetable, stop));
    if (!slot) return undefined;
    free.splice(free.indexOf(slot), 1);
    slot.said = Object.assign({}, slot.said, stop, { at });
    return slot;
  });
  if (!found.includes(undefined)) return;

  const named = new Set(found.filter((slot) => slot !== undefined));
  let after: Slot | undefined;
  stops.forEach((stop, index) => {
    after = found[index] ?? after;
    const stationId = stationNamedBy(timetable, stop) ?? '';
    const time = timeOf(stop) ?? Infinity;
    const believable = Math.abs(time - at) < 2 * BELIEVABLE_MS;
    const repeated = after?.plan.stationId === stationId;
    if (found[index] || repeated || stop.state || !believable) return;
    if (!stationsOf(timetable).has(stationId)) return;
    after = insertStop(slots, named, after, stop, stationId);
    after.said = { ...stop, at };
  });
}

/** Lines up the plan, the last poll and this poll's reports, stop by stop. */
export function alignStops(
  timetable: Timetable,
  planned: readonly PlannedCall[],
  earlier: readonly Call[],
  reports: readonly TrainReport[],
): Slot[] {
  const slots = slotsOf(planned, earlier);
  for (const report of reports) applyReport(timetable, slots, report);
  return slots;
}

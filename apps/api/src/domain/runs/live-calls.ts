import type { Timetable } from '../timetable/timetable';
import { reportedTime, type Slot } from './align';
import { MINUTE_MS } from './freshness';
import { countPassed, isForRiders, leavesAt, quietCall } from './progress';
import type { Call } from './run';

/** What this poll says of a run as a whole. */
export interface RunNews {
  at: number;
  /** How long before `at` the run was last heard of. */
  silenceMs: number;
  delayMs?: number;
  nextSeq?: number;
  listsEveryStop: boolean;
}

/** After a longer silence, nobody knows whether the train kept to its last list. */
const UNBROKEN_WITHIN_MS = 5 * MINUTE_MS;
/** A stop dropped from the head of a list this long before its estimate has been passed early. */
const EARLY_MS = 2 * MINUTE_MS;
/** A status that never moves on must not hold a train for ever, least of all at its last stop. */
const HOLD_MS = 90 * MINUTE_MS;
const LAST_STOP_HOLD_MS = 5 * MINUTE_MS;
/** A train that still stands this long after its estimate is at least that late. */
const OVERDUE_MS = 5 * MINUTE_MS;

function postedTrack(timetable: Timetable, { said, plan, before }: Slot): string | null {
  if (!said) return null;
  // The timetable's own platform is a plan, unless the feed is moving the train back to it.
  const moved = said.stopId !== plan.stopId || before?.track != null;
  const stopId = said.assignedStopId ?? (moved ? said.stopId : undefined);
  return said.track ?? (stopId === undefined ? null : (timetable.stop(stopId)?.platform ?? null));
}

/** What is said of each stop, with each delay carried forward to the next. */
function readSlots(timetable: Timetable, slots: Slot[], news: RunNews): Call[] {
  let delay = reportedTime({ delayMs: news.delayMs }, 0);
  return slots.map((slot) => {
    const { plan, listed, said } = slot;
    const call = quietCall(plan, listed);
    const timed = said?.state ? undefined : said;
    const arrival = reportedTime(timed?.arrival, plan.arrival);
    const departure = reportedTime(timed?.departure, plan.departure);
    const shift =
      departure === undefined ? (arrival ?? NaN) - plan.arrival : departure - plan.departure;
    if (said?.state === 'noData') delay = undefined;
    // An added stop has no real plan, so it has no delay to pass on.
    if (listed && !Number.isNaN(shift)) delay = shift;
    const late = Number.isNaN(shift) ? delay : shift;
    if (late !== undefined) {
      call.liveArrival = arrival ?? plan.arrival + late;
      call.liveDeparture = plan.departure + late;
    }
    call.pickUp = said?.pickUp ?? plan.pickUp;
    call.setDown = said?.setDown ?? plan.setDown;
    call.reported = timed !== undefined;
    // Feeds that list every stop still leave out set-down-only calls and staff stops.
    const missing = !said && news.listsEveryStop && listed && plan.pickUp;
    call.skipped = isForRiders(call) && (said?.state === 'skipped' || missing);
    call.track = postedTrack(timetable, slot);
    call.announcement = said?.announcement ?? null;
    return call;
  });
}

/** Marks the calls that the operator says the train has left, and those that it says it has not. */
function markProgress(calls: Call[], slots: Slot[], news: RunNews): void {
  const nextIndex = calls.findIndex((call) => call.listed && call.seq === news.nextSeq);
  let left = nextIndex;
  slots.forEach(({ said }, index) => {
    if (said?.progress === 'departed') left = Math.max(left, index + 1);
    if (said?.progress !== 'arrived') return;
    left = Math.max(left, index === slots.length - 1 ? slots.length : index);
  });
  calls.forEach((call, index) => {
    const { said, before } = slots[index]!;
    call.passed = index < left;
    if (call.passed && before?.held && call.liveDeparture === null) {
      call.liveArrival = call.liveDeparture = news.at;
    }
    const waits = index === nextIndex || Boolean(said?.progress ?? said?.announcement);
    const overdue = (said?.at ?? news.at) - leavesAt(call);
    const limit = index === calls.length - 1 ? LAST_STOP_HOLD_MS : HOLD_MS;
    call.held = waits && !call.passed && !call.skipped && overdue < limit;
    if (call.held && overdue >= OVERDUE_MS && call.liveDeparture !== null) {
      call.liveDeparture += overdue;
    }
  });
}

/** Keeps what was known of the stops that the feed has dropped as the train passed them. */
function rememberPassed(calls: Call[], slots: Slot[], news: RunNews): void {
  const firstSaid = slots.findIndex((slot) => slot.said);
  const dueBy = news.at + (firstSaid < 0 ? 0 : EARLY_MS);
  const timed = calls.find((call) => call.reported && call.liveArrival !== null);
  const delay = timed ? timed.liveArrival! - timed.arrival : Infinity;
  let ahead = false;
  slots.forEach(({ said, before }, index) => {
    const call = calls[index]!;
    ahead ||= call.held;
    if (said || !before || ahead) return;
    const leading = firstSaid < 0 || index < firstSaid;
    const settled = before.outcome !== 'unknown';
    const known = before.skipped || before.liveDeparture !== null;
    // A train gains time by skipping, so this poll's word counts, not only the last one's estimate.
    const wentBy = before.skipped && (call.passed || call.departure + delay <= dueBy);
    const due = wentBy || (known && (before.passed || leavesAt(before) <= dueBy));
    // A delay for the whole trip can undo a guess that the train had left.
    const guessed = !before.reported && news.delayMs !== undefined && !call.passed;
    const dropped = leading && (settled || (due && !guessed));
    if (!dropped && !(news.listsEveryStop && before.outcome === 'served')) return;
    const served = before.reported && news.silenceMs <= UNBROKEN_WITHIN_MS;
    calls[index] = {
      ...before,
      seq: call.seq,
      listed: call.listed,
      reported: false,
      liveDeparture: before.liveDeparture && Math.min(before.liveDeparture, news.at),
      passed: true,
      held: false,
      outcome: served ? 'served' : before.outcome,
    };
  });
}

function keepTimesInOrder(calls: Call[]): void {
  let earliest = -Infinity;
  for (const call of calls) {
    if (call.liveDeparture === null) continue;
    call.liveDeparture = Math.max(call.liveDeparture, earliest);
    call.liveArrival = Math.max(Math.min(call.liveArrival!, call.liveDeparture), earliest);
    if (!call.skipped && (call.reported || call.passed)) earliest = call.liveDeparture;
  }
}

function outcomeOf(call: Call, { said }: Slot, leftByReport: boolean): Call['outcome'] {
  if (!isForRiders(call)) return 'unknown';
  if (call.skipped) return 'skipped';
  if (!said || !call.reported) return call.outcome;
  const timeWentBy = call.liveDeparture !== null && call.liveDeparture < said.at;
  return leftByReport || timeWentBy ? 'served' : 'unknown';
}

function followTrack(call: Call, before: Call | undefined): void {
  if (!before) return;
  const last = before.track ?? before.previousTrack;
  if (call.passed) call.track ??= last;
  if (call.track !== last) call.previousTrack = last;
  else call.previousTrack = before.track === null ? null : before.previousTrack;
}

/** A run's calls after one poll. An added stop that the feed no longer lists is gone. */
export function liveCalls(timetable: Timetable, slots: Slot[], news: RunNews): Call[] {
  const calls = readSlots(timetable, slots, news);
  markProgress(calls, slots, news);
  const leftByReport = calls.findLastIndex((call) => call.passed) + 1;
  rememberPassed(calls, slots, news);
  keepTimesInOrder(calls);
  const stays = calls.map((call, index) => call.listed || call.passed || slots[index]!.said);
  const passed = countPassed(calls, news.at, news.at);
  calls.forEach((call, index) => {
    call.passed = index < passed;
    if (call.passed) call.outcome = outcomeOf(call, slots[index]!, index < leftByReport);
    followTrack(call, slots[index]!.before);
  });
  return calls.filter((_, index) => stays[index]);
}

import { isoInstant } from '@rail/shared/schemas/envelope';
import type { TripReply, TripStop } from '@rail/shared/schemas/trips';
import { findSavedStopInTrip } from '@rail/shared/rules/find-stop';
import { isConfirmedDeparted, LATE_THRESHOLD_MINUTES } from '@rail/shared/rules/status';
import { isoWithOffsetOf } from '@rail/shared/rules/wall-clock';
import { z } from 'zod';
import type { StationIndex } from '@/api/stations';
import { formatTime } from '@/lib/times';

export const LEAD_TIMES_MIN = [2, 5, 10, 15];

const MINUTE = 60_000;
const RESCHEDULE_THRESHOLD_MS = 2 * MINUTE;

/** A reminder that has come is set again once its train has lost this much more. */
const REPEAT_THRESHOLD_MS = LATE_THRESHOLD_MINUTES * MINUTE;

/** A reminder leaves the list this long after its train was due. */
const EXPIRES_AFTER_MS = 6 * 60 * MINUTE;

const withdrawalReasonSchema = z.enum(['cancelled', 'passed', 'skipped']);
type WithdrawalReason = z.infer<typeof withdrawalReasonSchema>;

export const reminderSchema = z.object({
  id: z.string(),
  tripId: z.string(),
  tripNumber: z.string(),
  stopStationId: z.string(),
  stopSeq: z.number(),
  stopName: z.string(),
  leadMin: z.number(),
  notificationId: z.string(),
  state: z.enum(['Scheduled', 'Fired', 'Cancelled', 'Stale']),
  /** The arrival that the notification was last scheduled for. */
  arrivesAt: isoInstant,
  /** Why it is Stale. */
  reason: withdrawalReasonSchema.optional(),
  /** The train was reported past the stop, so nothing can bring the reminder back. */
  finished: z.boolean().optional(),
});
export type Reminder = z.infer<typeof reminderSchema>;

type Timing = Pick<Reminder, 'arrivesAt' | 'leadMin'>;

export function reminderDueMs({ arrivesAt, leadMin }: Timing): number {
  return Date.parse(arrivesAt) - leadMin * MINUTE;
}

export function formatDueTime(timing: Timing): string {
  return formatTime(isoWithOffsetOf(timing.arrivesAt, reminderDueMs(timing)));
}

export function isReminderExpired({ arrivesAt }: Reminder, nowMs: number): boolean {
  return nowMs > Date.parse(arrivesAt) + EXPIRES_AFTER_MS;
}

/** Whether news of its train could still change it. */
export function canReminderStillChange(reminder: Reminder, nowMs: number): boolean {
  const { state, reason, finished } = reminder;
  return (
    state !== 'Cancelled' && reason !== 'passed' && !finished && !isReminderExpired(reminder, nowMs)
  );
}

function disruptionAt(trip: TripReply, stop: TripStop | undefined): WithdrawalReason | null {
  if (trip.status === 'Cancelled') return 'cancelled';
  return !stop || stop.skipped || stop.status === 'Cancelled' ? 'skipped' : null;
}

export type ReminderBlocker = WithdrawalReason | 'next' | 'noSetDown' | 'tooLate';

/** Why no reminder can be set for a stop, or null when one can. */
export function reminderBlocker(
  trip: TripReply,
  stop: TripStop,
  leadMin: number,
  nowMs: number,
): ReminderBlocker | null {
  const disruption = disruptionAt(trip, stop);
  if (disruption) return disruption;
  if (stop.passed) return 'passed';
  const next = trip.stops.find(({ passed, skipped }) => !passed && !skipped)!;
  if (stop.seq <= next.seq) return 'next';
  if (!stop.setDown) return 'noSetDown';
  return reminderDueMs({ ...stop, leadMin }) <= nowMs ? 'tooLate' : null;
}

type ReminderChange =
  | { kind: 'keep' | 'fired' | 'finish' }
  | { kind: 'move' | 'restore'; arrivesAt: string }
  | { kind: 'withdraw'; reason: WithdrawalReason };

/** What becomes of a reminder, given the time and, if there is one, the latest reply on its train. */
export function reminderChange(
  reminder: Reminder,
  trip: TripReply | undefined,
  nowMs: number,
  stationIndex?: StationIndex,
): ReminderChange {
  const { state, leadMin } = reminder;
  const pending = state === 'Scheduled' && nowMs < reminderDueMs(reminder);
  const unchanged: ReminderChange = { kind: state === 'Scheduled' && !pending ? 'fired' : 'keep' };
  if (trip?.tripId !== reminder.tripId || !canReminderStillChange(reminder, nowMs))
    return unchanged;

  const stop = findSavedStopInTrip(trip, reminder.stopStationId, reminder.stopSeq, stationIndex);
  if (stop && isConfirmedDeparted(stop))
    return pending ? { kind: 'withdraw', reason: 'passed' } : { kind: 'finish' };
  const reason = disruptionAt(trip, stop);
  if (!stop || reason) {
    const stillExpected = state !== 'Stale' && nowMs < Date.parse(reminder.arrivesAt);
    return reason && stillExpected ? { kind: 'withdraw', reason } : unchanged;
  }

  const { arrivesAt } = stop;
  if (state === 'Stale')
    return nowMs < Date.parse(arrivesAt) ? { kind: 'restore', arrivesAt } : unchanged;
  // With no estimate now, the last one is still better than the timetable.
  if (stop.estimatedAt === null) return unchanged;
  const shiftMs = Date.parse(arrivesAt) - Date.parse(reminder.arrivesAt);
  const moves = pending
    ? Math.abs(shiftMs) >= RESCHEDULE_THRESHOLD_MS
    : shiftMs >= REPEAT_THRESHOLD_MS && nowMs < reminderDueMs({ arrivesAt, leadMin });
  return moves ? { kind: 'move', arrivesAt } : unchanged;
}

export function applyReminderChange(reminder: Reminder, change: ReminderChange): Reminder {
  switch (change.kind) {
    case 'keep':
      return reminder;
    case 'fired':
      return { ...reminder, state: 'Fired' };
    case 'finish':
      return { ...reminder, state: reminder.reason ? 'Stale' : 'Fired', finished: true };
    case 'move':
    case 'restore':
      return { ...reminder, state: 'Scheduled', reason: undefined, arrivesAt: change.arrivesAt };
    case 'withdraw':
      return { ...reminder, state: 'Stale', reason: change.reason };
  }
}

import { instant } from '@rail/shared/schemas/envelope';
import type { TripReply, TripStop } from '@rail/shared/schemas/trips';
import { findStop } from '@rail/shared/rules/find-stop';
import { isoWithOffsetOf, formatClockTime } from '@rail/shared/rules/wall-clock';
import { z } from 'zod';

export const LEAD_TIMES_MIN = [2, 5, 10, 15];

const MINUTE = 60_000;
const RESCHEDULE_THRESHOLD_MS = 2 * MINUTE;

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
  arrivesAt: instant,
  /** Why it is Stale. */
  reason: withdrawalReasonSchema.optional(),
});
export type Reminder = z.infer<typeof reminderSchema>;

type Timing = Pick<Reminder, 'arrivesAt' | 'leadMin'>;

export function dueMs({ arrivesAt, leadMin }: Timing): number {
  return Date.parse(arrivesAt) - leadMin * MINUTE;
}

export function formatDueTime(timing: Timing): string {
  return formatClockTime(isoWithOffsetOf(timing.arrivesAt, dueMs(timing)));
}

export function isExpired({ arrivesAt }: Reminder, nowMs: number): boolean {
  return nowMs > Date.parse(arrivesAt) + EXPIRES_AFTER_MS;
}

function withdrawalReason(trip: TripReply, stop: TripStop): WithdrawalReason | null {
  if (trip.status === 'Cancelled') return 'cancelled';
  if (stop.skipped || stop.status === 'Cancelled') return 'skipped';
  return stop.passed ? 'passed' : null;
}

export type ReminderBlocker = WithdrawalReason | 'next' | 'noSetDown' | 'tooLate';

/** Why no reminder can be set for a stop, or null when one can. */
export function reminderBlocker(
  trip: TripReply,
  stop: TripStop,
  leadMin: number,
  nowMs: number,
): ReminderBlocker | null {
  const withdrawn = withdrawalReason(trip, stop);
  if (withdrawn) return withdrawn;
  const next = trip.stops.find(({ passed, skipped }) => !passed && !skipped)!;
  if (stop.seq <= next.seq) return 'next';
  if (!stop.setDown) return 'noSetDown';
  return dueMs({ ...stop, leadMin }) <= nowMs ? 'tooLate' : null;
}

export type ReminderChange =
  | { kind: 'keep' | 'fired' }
  | { kind: 'move'; arrivesAt: string }
  | { kind: 'withdraw'; reason: WithdrawalReason };

/** What becomes of a reminder, given the time and, if there is one, the latest word on its train. */
export function reminderChange(
  reminder: Reminder,
  trip: TripReply | undefined,
  nowMs: number,
): ReminderChange {
  if (reminder.state !== 'Scheduled') return { kind: 'keep' };
  if (nowMs >= dueMs(reminder)) return { kind: 'fired' };
  if (trip?.tripId !== reminder.tripId) return { kind: 'keep' };

  const stop = findStop(trip, reminder.stopStationId, reminder.stopSeq);
  if (!stop) return { kind: 'withdraw', reason: 'skipped' };
  const reason = withdrawalReason(trip, stop);
  if (reason) return { kind: 'withdraw', reason };
  // When the feed drops out, the last estimate is still better than the timetable.
  const moved =
    stop.estimatedAt !== null &&
    Math.abs(Date.parse(stop.arrivesAt) - Date.parse(reminder.arrivesAt)) >=
      RESCHEDULE_THRESHOLD_MS;
  return moved ? { kind: 'move', arrivesAt: stop.arrivesAt } : { kind: 'keep' };
}

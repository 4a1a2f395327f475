import { instant } from '@rail/shared/calls/envelope';
import type { TripReply, TripStop } from '@rail/shared/calls/trips';
import { callOf } from '@rail/shared/rules/calls';
import { atOffsetOf, clockText } from '@rail/shared/rules/wall-clock';
import { z } from 'zod';

export const LEAD_CHOICES = [2, 5, 10, 15];

const MINUTE = 60_000;
const MOVES_FROM_MS = 2 * MINUTE;

/** A reminder leaves the list this long after its train was due. */
const LISTED_MS = 6 * 60 * MINUTE;

const withdrawal = z.enum(['cancelled', 'passed', 'skipped']);
type Withdrawal = z.infer<typeof withdrawal>;

export const reminder = z.object({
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
  reason: withdrawal.optional(),
});
export type Reminder = z.infer<typeof reminder>;

type Timing = Pick<Reminder, 'arrivesAt' | 'leadMin'>;

export function dueMs({ arrivesAt, leadMin }: Timing): number {
  return Date.parse(arrivesAt) - leadMin * MINUTE;
}

export function dueText(timing: Timing): string {
  return clockText(atOffsetOf(timing.arrivesAt, dueMs(timing)));
}

export function outlived({ arrivesAt }: Reminder, nowMs: number): boolean {
  return nowMs > Date.parse(arrivesAt) + LISTED_MS;
}

function withdrawalAt(trip: TripReply, stop: TripStop): Withdrawal | null {
  if (trip.status === 'Cancelled') return 'cancelled';
  if (stop.skipped || stop.status === 'Cancelled') return 'skipped';
  return stop.passed ? 'passed' : null;
}

export type Bar = Withdrawal | 'next' | 'noSetDown' | 'tooLate';

/** Why no reminder can be set for a stop, or null when one can. */
export function barAt(trip: TripReply, stop: TripStop, leadMin: number, nowMs: number): Bar | null {
  const withdrawn = withdrawalAt(trip, stop);
  if (withdrawn) return withdrawn;
  const next = trip.stops.find(({ passed, skipped }) => !passed && !skipped)!;
  if (stop.seq <= next.seq) return 'next';
  if (!stop.setDown) return 'noSetDown';
  return dueMs({ ...stop, leadMin }) <= nowMs ? 'tooLate' : null;
}

export type Review =
  | { kind: 'keep' | 'fired' }
  | { kind: 'move'; arrivesAt: string }
  | { kind: 'withdraw'; reason: Withdrawal };

/** What becomes of a reminder, given the time and, if there is one, the latest word on its train. */
export function review(held: Reminder, trip: TripReply | undefined, nowMs: number): Review {
  if (held.state !== 'Scheduled') return { kind: 'keep' };
  if (nowMs >= dueMs(held)) return { kind: 'fired' };
  if (trip?.tripId !== held.tripId) return { kind: 'keep' };

  const stop = callOf(trip, held.stopStationId, held.stopSeq);
  if (!stop) return { kind: 'withdraw', reason: 'skipped' };
  const reason = withdrawalAt(trip, stop);
  if (reason) return { kind: 'withdraw', reason };
  // When the feed drops out, the last estimate is still better than the timetable.
  const moved =
    stop.estimatedAt !== null &&
    Math.abs(Date.parse(stop.arrivesAt) - Date.parse(held.arrivesAt)) >= MOVES_FROM_MS;
  return moved ? { kind: 'move', arrivesAt: stop.arrivesAt } : { kind: 'keep' };
}

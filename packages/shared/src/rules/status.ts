import type { StopTimeReply, TrainStatus } from '../schemas/departures';
import type { TripReply, TripStop } from '../schemas/trips';

export const LATE_THRESHOLD_MINUTES = 5;

export interface TrainStatusInput {
  scheduledMs: number;
  /** Null when the operator has said nothing about this stop. */
  estimatedMs: number | null;
  cancelled: boolean;
  departed: boolean;
  announcement: 'Boarding' | 'AllAboard' | null;
}

/** Whole minutes behind the timetable, rounded down, so that 4:59 is not late. */
export function minutesLate(scheduledMs: number, estimatedMs: number | null): number {
  return estimatedMs === null ? 0 : Math.max(0, Math.floor((estimatedMs - scheduledMs) / 60_000));
}

/** The one place that decides what a train's status and delay are, for every screen. */
export function computeTrainStatus(facts: TrainStatusInput): {
  status: TrainStatus;
  delayMin: number;
} {
  if (facts.cancelled) return { status: 'Cancelled', delayMin: 0 };
  const delayMin = minutesLate(facts.scheduledMs, facts.estimatedMs);
  if (facts.departed) return { status: 'Departed', delayMin };
  if (facts.announcement) return { status: facts.announcement, delayMin };
  if (facts.estimatedMs === null) return { status: 'Scheduled', delayMin };
  return { status: delayMin >= LATE_THRESHOLD_MINUTES ? 'Late' : 'OnTime', delayMin };
}

/** Also true of a train that is boarding, or has left, behind its time. */
export function isLate({ delayMin }: { delayMin: number }): boolean {
  return delayMin >= LATE_THRESHOLD_MINUTES;
}

/**
 * A stop as the rider who gets off there sees it, with the times, delay and status of the arrival.
 * A train with a timetabled wait can arrive late and still leave on time.
 */
export function asArrival(stop: TripStop): TripStop {
  if (stop.status === 'Cancelled') return stop;
  const { arrivesAt, scheduledArrivalAt: scheduledAt = arrivesAt } = stop;
  // A late stop stored by 0.2.0 has no scheduled arrival, so its own delay is all that is known.
  if (Date.parse(scheduledAt) > Date.parse(stop.scheduledAt)) return stop;
  const delayMin = minutesLate(Date.parse(scheduledAt), Date.parse(arrivesAt));
  const estimatedAt = stop.estimatedAt || stop.scheduledArrivalAt ? arrivesAt : null;
  const arrival = { ...stop, scheduledAt, estimatedAt, delayMin };
  if (stop.status === 'Departed') return arrival;
  if (isLate(arrival)) return { ...arrival, status: 'Late' };
  // "Late" outlasts an outage, and must not turn into an "on time" that would have lapsed.
  const unconfirmed =
    stop.status === 'Scheduled' || (stop.status === 'Late' && stop.basis === 'LastKnown');
  return { ...arrival, status: unconfirmed ? 'Scheduled' : 'OnTime' };
}

/** The operator's data shows that the train has left. Nothing irreversible may rest on less. */
export function isConfirmedDeparted(stop: Pick<StopTimeReply, 'status' | 'basis'>): boolean {
  return stop.status === 'Departed' && stop.basis === 'Reported';
}

/** A train's status as a whole, given its next stop, or its last once it has finished. */
export function trainStatusAt(
  stop: StopTimeReply,
): Pick<TripReply, 'status' | 'delayMin' | 'basis' | 'lastKnownAt' | 'nextStop'> {
  const { status, delayMin, basis, lastKnownAt, stationId } = stop;
  const isRunning = status !== 'Departed' && status !== 'Cancelled';
  const nextStop = isRunning ? { stationId, at: stop.estimatedAt ?? stop.scheduledAt } : undefined;
  return { status, delayMin, basis, lastKnownAt, nextStop };
}

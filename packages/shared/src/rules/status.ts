import type { StopTimeReply, TrainStatus } from '../schemas/departures';
import type { TripReply } from '../schemas/trips';

export const LATE_FROM_MIN = 5;

export interface StatusInput {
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
export function computeStatus(facts: StatusInput): { status: TrainStatus; delayMin: number } {
  if (facts.cancelled) return { status: 'Cancelled', delayMin: 0 };
  const delayMin = minutesLate(facts.scheduledMs, facts.estimatedMs);
  if (facts.departed) return { status: 'Departed', delayMin };
  if (facts.announcement) return { status: facts.announcement, delayMin };
  if (facts.estimatedMs === null) return { status: 'Scheduled', delayMin };
  return { status: delayMin >= LATE_FROM_MIN ? 'Late' : 'OnTime', delayMin };
}

/** Also true of a train that is boarding, or has left, behind its time. */
export function isLate({ delayMin }: { delayMin: number }): boolean {
  return delayMin >= LATE_FROM_MIN;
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

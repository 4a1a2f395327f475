import type { Departure } from '../schemas/departures';

const STRONG_FROM = 0.5;

/** A strong hint shows on the board and the train's card. A weak one stays in the stop list. */
export function isStrongHint({ confidence }: { confidence: number }): boolean {
  return confidence >= STRONG_FROM;
}

/** What the rules below read of a train between the rider's From and To. */
export type DepartureFacts = Pick<
  Departure,
  | 'tripId'
  | 'lineId'
  | 'destination'
  | 'status'
  | 'scheduledAt'
  | 'estimatedAt'
  | 'arrivesAt'
  | 'skipped'
  | 'arrivalSkipped'
  | 'hints'
>;

/** Cancelled, announced to skip From or To, or with a strong hint that it will. */
export function isAtRisk({ status, skipped, arrivalSkipped, hints }: DepartureFacts): boolean {
  return (
    status === 'Cancelled' ||
    skipped ||
    arrivalSkipped === true ||
    hints.some(({ kind }) => kind === 'MaySkip')
  );
}

export interface AlternativeDeparture<T> {
  departure: T;
  /** How much later it reaches To or, with no To, leaves. Zero when it is no later. */
  extraMinutes: number;
}

const leavesAt = (train: DepartureFacts): number =>
  Date.parse(train.estimatedAt ?? train.scheduledAt);

/** Clocks show whole minutes, and the cost must agree with the times beside it. */
const toMinute = (ms: number): number => Math.floor(ms / 60_000);

/** The next train in no doubt. With no To, it must be on the same line to the same destination. */
export function findAlternativeDeparture<T extends DepartureFacts>(
  train: DepartureFacts,
  candidates: readonly T[],
): AlternativeDeparture<T> | undefined {
  const goesThere = (other: T): boolean =>
    train.arrivesAt === undefined
      ? other.lineId === train.lineId && other.destination === train.destination
      : other.arrivesAt !== undefined;
  const [departure] = candidates
    .filter((other) => other.tripId !== train.tripId && other.status !== 'Departed')
    .filter((other) => goesThere(other) && !isAtRisk(other) && leavesAt(other) >= leavesAt(train))
    .sort((a, b) => leavesAt(a) - leavesAt(b));
  if (!departure) return undefined;
  const minuteOf = (one: DepartureFacts): number =>
    toMinute(train.arrivesAt === undefined ? leavesAt(one) : Date.parse(one.arrivesAt!));
  return { departure, extraMinutes: Math.max(0, minuteOf(departure) - minuteOf(train)) };
}

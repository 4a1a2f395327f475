import { formatClockTime } from '@rail/shared/rules/wall-clock';
import type { Departure } from '@rail/shared/schemas/departures';
import type { InsightsReply } from '@rail/shared/schemas/history';

type Train = InsightsReply['trains'][number];

/**
 * The trains that the rider has ridden or pinned, then those between their From and To, then the
 * rest. Within each group, the latest come first.
 */
export function ownTrainsFirst(
  trains: readonly Train[],
  ridden: readonly { id: string; tripNumber?: string }[],
  commute: readonly Departure[],
): Train[] {
  const riddenNumbers = new Set(ridden.map(({ tripNumber }) => tripNumber || undefined));
  // A train with no number is known by its time.
  const commuteKeys = new Set(
    commute.map(({ tripNumber, scheduledAt }) => tripNumber || formatClockTime(scheduledAt)),
  );
  const rank = ({ tripNumber, time = '' }: Train): number =>
    riddenNumbers.has(tripNumber) ? 0 : commuteKeys.has(tripNumber || time) ? 1 : 2;
  return [...trains].sort((a, b) => rank(a) - rank(b) || b.medianDelayMin - a.medianDelayMin);
}

import { LATE_THRESHOLD_MINUTES } from '@rail/shared/rules/status';
import type {
  ConnectionProblem,
  TrainConnectionCheckReply,
} from '@rail/shared/schemas/connections';
import type { TripReply } from '@rail/shared/schemas/trips';
import type { LegStatus } from '@/storage/myTrain';
import { currentStop, legStatus, type LegStops } from './leg';

/** A change that was tight counts as safe again with this much to spare, so that it cannot flicker. */
const SAFE_SPARE_MIN = 2;

/** The parts of a leg's status that differ enough from what the rider knows to be announced. */
export function legStatusChanges(
  announced: LegStatus,
  trip: TripReply,
  stops: LegStops,
): Partial<LegStatus> {
  const { disruption, track, delayMin } = legStatus(trip, stops);
  const stop = currentStop(stops);
  const changes: Partial<LegStatus> = disruption === announced.disruption ? {} : { disruption };
  if (disruption) return changes;
  if (!stop || stop.passed) return {};
  if (track !== null && track !== announced.track) changes.track = track;

  const growth = delayMin - announced.delayMin;
  const becameLate =
    delayMin >= LATE_THRESHOLD_MINUTES && announced.delayMin < LATE_THRESHOLD_MINUTES;
  // A delay that only vanished with its estimate has not been made up.
  const madeUp = -growth >= LATE_THRESHOLD_MINUTES && stop.estimatedAt !== null;
  if (becameLate || growth >= LATE_THRESHOLD_MINUTES || madeUp) changes.delayMin = delayMin;
  return changes;
}

/** The parts of a leg's status that can still be stated. A cancelled train has no track or delay. */
export function currentLegFacts(trip: TripReply, stops: LegStops): Partial<LegStatus> {
  const { disruption, track, delayMin } = legStatus(trip, stops);
  const stop = currentStop(stops);
  if (disruption) return { disruption };
  if (!stop || stop.passed) return {};
  return { disruption, track, ...(stop.estimatedAt !== null && { delayMin }) };
}

/** A tight or missed change. A cancellation or a skip is announced by its own leg. */
export function isChangeProblem({ kind }: ConnectionProblem): boolean {
  return kind === 'TightChange' || kind === 'MissedChange';
}

/** The tight and missed changes that the rider knows of, once they have been told of this reply. */
export function announcedChangeProblems(
  announced: readonly string[],
  { connection, problem }: TrainConnectionCheckReply,
): string[] {
  if (problem && isChangeProblem(problem))
    return [...new Set([...announced, `${problem.kind} ${problem.stationId}`])];
  const safe = connection.changes.every(
    ({ spareMin, plannedSpareMin }) => spareMin >= Math.min(SAFE_SPARE_MIN, plannedSpareMin),
  );
  // A train that is reinstated may still miss its change, and the rider is then told again.
  return problem || safe ? [] : [...announced];
}

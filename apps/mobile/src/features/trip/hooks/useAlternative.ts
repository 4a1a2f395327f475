import {
  findAlternative,
  isInDoubt,
  isStrongHint,
  type Alternative,
  type DepartureFacts,
} from '@rail/shared/rules/hints';
import type { Departure, StopTimeReply } from '@rail/shared/schemas/departures';
import { useBoard } from '@/api/boards';
import { connectionsResource } from '@/api/connections';
import { useApiResource } from '@/api/resource';
import { expectedAt } from '@/lib/staleness';
import type { TripDetail } from '../model/tripDetail';

export type DoubtfulRide = StopTimeReply & DepartureFacts & { toId: string | undefined };

/** The rider's part of a trip, when they have yet to board and it may not serve both stations. */
export function doubtfulRideOf({
  trip,
  boarding,
  alighting,
}: TripDetail): DoubtfulRide | undefined {
  if (!boarding || boarding.status === 'Departed') return undefined;
  const ride = {
    ...boarding,
    lineId: trip.lineId,
    destination: trip.destination,
    toId: alighting?.stationId,
    arrivesAt: alighting?.arrivesAt,
    arrivalSkipped: alighting?.skipped,
    hints: trip.hints.filter(
      (hint) => isStrongHint(hint) && (hint.seq === boarding.seq || hint.seq === alighting?.seq),
    ),
  };
  return isInDoubt(ride) ? ride : undefined;
}

/** The next train in no doubt: from the board or, beyond its end, from a search for connections. */
export function useAlternative(ride: DoubtfulRide): Alternative<Departure> | undefined {
  const { stationId, toId } = ride;
  const board = useBoard(stationId, toId).reply;
  const onBoard = board && findAlternative(ride, [...board.departures, ...board.later]);
  const search = connectionsResource(stationId, toId);
  const { reply } = useApiResource({
    ...search,
    params: { ...search.params, departAt: expectedAt(ride) },
    cache: undefined,
    enabled: search.enabled && board !== undefined && !onBoard,
  });
  const direct = (reply?.connections ?? [])
    .flatMap(({ legs }) => legs)
    .filter((leg) => leg.fromStationId === stationId && leg.toStationId === toId);
  return onBoard ?? findAlternative(ride, direct);
}

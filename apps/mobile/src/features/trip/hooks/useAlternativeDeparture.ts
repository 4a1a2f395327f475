import {
  findAlternativeDeparture,
  isAtRisk,
  isStrongHint,
  type AlternativeDeparture,
  type DepartureFacts,
} from '@rail/shared/rules/hints';
import type { StopTimeReply } from '@rail/shared/schemas/departures';
import { connectionsResource } from '@/api/connections';
import { useApiResource } from '@/api/resource';
import { comingRows, connectionRow, useLiveBoard, type BoardRow } from '@/features/departures';
import { expectedAt } from '@/lib/staleness';
import type { TripDetail } from '../model/tripDetail';

export type AtRiskRide = StopTimeReply & DepartureFacts & { toId: string | undefined };

/** The rider's part of a trip, when they have yet to board and it may not serve both stations. */
export function atRiskRideOf({
  trip,
  boarding,
  alighting,
  possibleAlighting,
}: TripDetail): AtRiskRide | undefined {
  if (!boarding || boarding.status === 'Departed') return undefined;
  const ride = {
    ...boarding,
    lineId: trip.lineId,
    destination: trip.destination,
    toId: (alighting ?? possibleAlighting)?.stationId,
    arrivesAt: alighting?.arrivesAt ?? possibleAlighting?.aroundAt,
    arrivalSkipped: alighting?.skipped,
    hints: trip.hints.filter(
      (hint) => isStrongHint(hint) && (hint.seq === boarding.seq || hint.seq === alighting?.seq),
    ),
  };
  return isAtRisk(ride) ? ride : undefined;
}

/** The next way in no doubt: the one that the board names or, beyond its end, one from a search. */
export function useAlternativeDeparture(
  ride: AtRiskRide,
): AlternativeDeparture<BoardRow> | undefined {
  const { stationId, toId } = ride;
  const { board } = useLiveBoard(stationId, toId);
  const onBoard = board && findAlternativeDeparture(ride, comingRows(board));
  const search = connectionsResource(stationId, toId);
  const { reply } = useApiResource({
    ...search,
    params: { ...search.params, departAt: expectedAt(ride) },
    cache: undefined,
    enabled: search.enabled && board !== undefined && !onBoard,
  });
  return onBoard ?? findAlternativeDeparture(ride, reply?.connections.map(connectionRow) ?? []);
}

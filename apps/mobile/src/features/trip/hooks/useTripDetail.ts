import type { TripReply } from '@rail/shared/schemas/trips';
import { useMemo } from 'react';
import { useDataFreshness, type DataFreshness } from '@/components/rail/useDataFreshness';
import { useTrackAnnouncements } from '@/components/rail/useTrackAnnouncements';
import type { ResourceState } from '@/api/resource';
import { useTrip } from '@/api/trips';
import { useStations } from '@/api/stations';
import { useMyTrainLegs } from '@/storage/myTrain';
import { useMyStations } from '@/storage/useMyStations';
import {
  riderStationsOnTrip,
  tripDetailOf,
  type TripDetail,
  type RiderStations,
} from '../model/tripDetail';

interface TripDetailState extends ResourceState<TripReply> {
  detail: TripDetail | undefined;
  freshness: DataFreshness;
}

/** The stations in the link, or else the pinned leg's, or else the rider's own From and To. */
function useRiderStations(trip: TripReply | undefined, linked: RiderStations): RiderStations {
  const { stationIndex } = useStations();
  const { fromId, toId } = useMyStations();
  const leg = useMyTrainLegs().find(({ tripId }) => tripId === trip?.tripId);
  // A saved id can be one that its station had in an earlier timetable.
  const current = (id: string | null | undefined): string | undefined =>
    stationIndex?.station(id)?.id ?? id ?? undefined;
  if (!trip || linked.stationId || linked.toId)
    return {
      ...linked,
      stationId: current(linked.stationId),
      toId: current(linked.toId ?? leg?.toStationId),
    };
  if (leg)
    return {
      stationId: current(leg.fromStationId),
      seq: leg.fromSeq,
      toId: current(leg.toStationId),
    };
  return riderStationsOnTrip(trip, { fromId: current(fromId), toId: current(toId) });
}

export function useTripDetail(tripId: string, linked: RiderStations): TripDetailState {
  const resource = useTrip(tripId);
  const freshness = useDataFreshness(resource);
  const { reply } = resource;
  const { outdated, feed, updatedAt } = freshness;
  const { stationId, seq, toId } = useRiderStations(reply, linked);
  const detail = useMemo(
    () => reply && tripDetailOf(reply, { stationId, seq, toId }, { outdated, feed, updatedAt }),
    [reply, stationId, seq, toId, outdated, feed, updatedAt],
  );
  useTrackAnnouncements(detail ? [{ ...detail.focus, destination: detail.trip.destination }] : []);
  return { ...resource, detail, freshness };
}

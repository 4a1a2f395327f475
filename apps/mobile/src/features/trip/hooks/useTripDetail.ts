import type { TripReply } from '@rail/shared/schemas/trips';
import { useMemo } from 'react';
import { useDataFreshness, type DataFreshness } from '@/components/rail/useDataFreshness';
import { useTrackAnnouncements } from '@/components/rail/useTrackAnnouncements';
import type { ResourceState } from '@/api/resource';
import { useTrip } from '@/api/trips';
import { tripDetailOf, type TripDetail, type RiderStations } from '../model/tripDetail';

interface TripDetailState extends ResourceState<TripReply> {
  detail: TripDetail | undefined;
  freshness: DataFreshness;
}

export function useTripDetail(
  tripId: string,
  { stationId, seq, toId }: RiderStations,
): TripDetailState {
  const resource = useTrip(tripId);
  const freshness = useDataFreshness(resource);
  const { reply } = resource;
  const { kept, feed, updatedAt } = freshness;
  const detail = useMemo(
    () => reply && tripDetailOf(reply, { stationId, seq, toId }, { kept, feed, updatedAt }),
    [reply, stationId, seq, toId, kept, feed, updatedAt],
  );
  useTrackAnnouncements(detail ? [{ ...detail.focus, destination: detail.trip.destination }] : []);
  return { ...resource, detail, freshness };
}

import { tripReply, type TripReply } from '@rail/shared/calls/trips';
import type { UseQueryOptions } from '@tanstack/react-query';
import { queryOf, useReply, type Fetched, type Resource } from './replies';

function trip(tripId: string): Resource<TripReply> {
  return { schema: tripReply, url: `/v1/trips/${encodeURIComponent(tripId)}`, shelf: 'trip' };
}

/** For background work: it only ever gives what the server has just said. */
export function tripQuery(tripId: string): UseQueryOptions<TripReply> {
  return queryOf(trip(tripId));
}

export function useTrip(tripId: string): Fetched<TripReply> {
  return useReply(trip(tripId));
}

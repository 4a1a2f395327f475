import { tripReply, type TripReply } from '@rail/shared/schemas/trips';
import type { UseQueryOptions } from '@tanstack/react-query';
import { offlineCache } from './offlineCache';
import { resourceQuery, useApiResource, type ResourceState, type ApiResource } from './resource';

function tripResource(tripId: string): ApiResource<TripReply> {
  return {
    schema: tripReply,
    url: `/v1/trips/${encodeURIComponent(tripId)}`,
    cache: offlineCache.trip,
  };
}

/** For background work: it only ever gives what the server has just said. */
export function tripQuery(tripId: string): UseQueryOptions<TripReply> {
  return resourceQuery(tripResource(tripId));
}

export function useTrip(tripId: string): ResourceState<TripReply> {
  return useApiResource(tripResource(tripId));
}

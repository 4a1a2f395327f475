import { findStop } from '@rail/shared/rules/find-stop';
import { tripReply, type TripReply, type TripStop } from '@rail/shared/schemas/trips';
import type { UseQueryOptions } from '@tanstack/react-query';
import { offlineCache } from './offlineCache';
import { resourceQuery, useApiResource, type ResourceState, type ApiResource } from './resource';
import type { StationIndex } from './stations';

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

/** Finds a stop that was saved on the phone, also after its station has been given another id. */
export function findSavedStop(
  trip: TripReply,
  stationId: string,
  seq: number,
  railway: StationIndex | undefined,
): TripStop | undefined {
  const currentId = railway?.station(stationId)?.id ?? stationId;
  return findStop(trip, stationId, seq) ?? findStop(trip, currentId, seq);
}

import {
  stationsReply,
  trainSearchReply,
  type Line,
  type Station,
  type StationsReply,
  type TrainSearchReply,
} from '@rail/shared/schemas/stations';
import { useMemo } from 'react';
import { offlineCache } from './offlineCache';
import { useApiResource, type ResourceState } from './resource';

/** The stations and lines, with look-ups by id. */
export interface StationIndex extends StationsReply {
  station: (id: string | null | undefined) => Station | undefined;
  /** Falls back to the id, for a station that is newer than the list. */
  stationName: (id: string) => string;
  line: (id: string) => Line | undefined;
}

/** By id, and by the ids that were saved before the backend grouped stops or routes. */
function byEveryId<Item extends Station | Line>(items: Item[]): Map<string, Item> {
  return new Map([
    ...items.flatMap((item) => (item.otherIds ?? []).map((id) => [id, item] as const)),
    ...items.map((item) => [item.id, item] as const),
  ]);
}

function indexStations(reply: StationsReply): StationIndex {
  const stations = byEveryId(reply.stations);
  const lines = byEveryId(reply.lines);
  return {
    ...reply,
    station: (id) => (id ? stations.get(id) : undefined),
    stationName: (id) => stations.get(id)?.name ?? id,
    line: (id) => lines.get(id),
  };
}

export function useStations(): Omit<ResourceState<unknown>, 'reply'> & {
  stationIndex: StationIndex | undefined;
} {
  const { reply, ...rest } = useApiResource({
    schema: stationsReply,
    url: '/v1/stations',
    cache: offlineCache.stations,
    staleTimeMs: 3_600_000,
  });
  return { ...rest, stationIndex: useMemo(() => reply && indexStations(reply), [reply]) };
}

export function useTrainSearch(number: string | undefined): ResourceState<TrainSearchReply> {
  return useApiResource({
    schema: trainSearchReply,
    url: '/v1/train-search',
    params: { number },
    enabled: number !== undefined,
  });
}

import {
  stationsReply,
  type Line,
  type Station,
  type StationsReply,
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

function indexStations(reply: StationsReply): StationIndex {
  const stations = new Map(reply.stations.map((station) => [station.id, station]));
  const lines = new Map(reply.lines.map((line) => [line.id, line]));
  return {
    ...reply,
    station: (id) => (id ? stations.get(id) : undefined),
    stationName: (id) => stations.get(id)?.name ?? id,
    line: (id) => lines.get(id),
  };
}

export function useStations(): Omit<ResourceState<unknown>, 'reply'> & {
  railway: StationIndex | undefined;
} {
  const { reply, ...rest } = useApiResource({
    schema: stationsReply,
    url: '/v1/stations',
    cache: offlineCache.stations,
    staleTimeMs: 3_600_000,
  });
  return { ...rest, railway: useMemo(() => reply && indexStations(reply), [reply]) };
}

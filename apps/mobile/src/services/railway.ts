import {
  stationsReply,
  type Line,
  type Station,
  type StationsReply,
} from '@rail/shared/calls/stations';
import { useMemo } from 'react';
import { useReply, type Fetched } from './replies';

/** The stations and lines, with look-ups by id. */
export interface Railway extends StationsReply {
  station: (id: string | null | undefined) => Station | undefined;
  /** Falls back to the id, for a station that is newer than the list. */
  stationName: (id: string) => string;
  line: (id: string) => Line | undefined;
}

function indexed(reply: StationsReply): Railway {
  const stations = new Map(reply.stations.map((station) => [station.id, station]));
  const lines = new Map(reply.lines.map((line) => [line.id, line]));
  return {
    ...reply,
    station: (id) => (id ? stations.get(id) : undefined),
    stationName: (id) => stations.get(id)?.name ?? id,
    line: (id) => lines.get(id),
  };
}

export function useRailway(): Omit<Fetched<unknown>, 'reply'> & { railway: Railway | undefined } {
  const { reply, ...rest } = useReply({
    schema: stationsReply,
    url: '/v1/stations',
    shelf: 'stations',
    lastsMs: 3_600_000,
  });
  return { ...rest, railway: useMemo(() => reply && indexed(reply), [reply]) };
}

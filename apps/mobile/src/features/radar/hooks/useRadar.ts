import { POSITION_MAX_AGE_MS } from '@rail/shared/rules/freshness';
import { shapesReply } from '@rail/shared/schemas/stations';
import { trainsReply, type RadarTrain } from '@rail/shared/schemas/trips';
import { useMemo } from 'react';
import { useDataFreshness, type DataFreshness } from '@/components/rail/useDataFreshness';
import { toMapTrain, toCoordinates, type MapTrain, type MapNetwork } from '@/features/maps';
import { useStations, type StationIndex } from '@/api/stations';
import { useApiResource } from '@/api/resource';

export type RadarEntry = RadarTrain & { marker: MapTrain };

export interface RadarData {
  stationIndex: StationIndex;
  network: MapNetwork;
  freshness: DataFreshness;
  entries: RadarEntry[];
  /** The last reply is too old to say where any train is, so `entries` is empty. */
  outdated: boolean;
  /** How many more trains are due to be running, with no known position. */
  unlocatedCount: number;
}

export function useRadar(): { radar: RadarData | undefined; error: Error | null } {
  const { stationIndex, error } = useStations();
  const trains = useApiResource({ schema: trainsReply, url: '/v1/trains' });
  const { reply: shapesData } = useApiResource({
    schema: shapesReply,
    url: '/v1/shapes',
    staleTimeMs: 3_600_000,
  });
  const freshness = useDataFreshness(trains);

  const network = useMemo(
    () =>
      stationIndex && {
        lines: (shapesData?.shapes ?? []).map(({ lineId, points }) => ({
          color: stationIndex.line(lineId)?.color,
          path: toCoordinates(points),
        })),
        stations: [...stationIndex.stations].sort((a, b) => b.lineIds.length - a.lineIds.length),
      },
    [stationIndex, shapesData],
  );
  if (!stationIndex || !network || !trains.reply)
    return { radar: undefined, error: trains.error ?? error };

  const outdated = freshness.nowMs - freshness.receivedMs > POSITION_MAX_AGE_MS;
  const entries = (outdated ? [] : trains.reply.trains).map((train) => ({
    ...train,
    marker: toMapTrain(train, stationIndex.line(train.lineId)?.color, freshness.nowMs),
  }));
  const unlocatedCount = trains.reply.unlocatedCount ?? 0;
  return {
    radar: { stationIndex, network, freshness, entries, outdated, unlocatedCount },
    error: null,
  };
}

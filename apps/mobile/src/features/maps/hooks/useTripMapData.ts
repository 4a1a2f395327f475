import { tripShapeReply } from '@rail/shared/schemas/stations';
import type { TripReply } from '@rail/shared/schemas/trips';
import { useMemo } from 'react';
import { useStations } from '@/api/stations';
import { useApiResource } from '@/api/resource';
import { useServerNow } from '@/storage/serverClock';
import { toMapTrain, toCoordinates, type MapTrain, type MapNetwork } from '../model/mapData';

/** One train's route and position. Until its shape has come, the stops are joined directly. */
export function useTripMapData(trip: TripReply): { network: MapNetwork; trains: MapTrain[] } {
  const { stationIndex } = useStations();
  const { reply: shape } = useApiResource({
    schema: tripShapeReply,
    url: `/v1/trips/${encodeURIComponent(trip.tripId)}/shape`,
    staleTimeMs: Infinity,
  });
  const nowMs = useServerNow(15_000);
  const { stops, position, delayMin } = trip;
  const color = stationIndex?.line(trip.lineId)?.color;

  const network = useMemo(() => {
    const stopStations = stops.flatMap(({ stationId }) => stationIndex?.station(stationId) ?? []);
    return {
      lines: [{ color, path: shape ? toCoordinates(shape.points) : stopStations }],
      stations: [...new Set([...stopStations.slice(-1), ...stopStations])],
    };
  }, [stops, stationIndex, shape, color]);

  return { network, trains: position ? [toMapTrain({ ...position, delayMin }, color, nowMs)] : [] };
}

import { tripShapeReply } from '@rail/shared/calls/stations';
import type { TripReply } from '@rail/shared/calls/trips';
import { useMemo } from 'react';
import { useRailway } from '@/services/railway';
import { useReply } from '@/services/replies';
import { useServerNow } from '@/services/serverClock';
import { mapTrain, placesOf, type MapTrain, type Network } from '../model/scene';

/** One train's route and position. Until its shape has come, the stops are joined directly. */
export function useJourneyScene(trip: TripReply): { network: Network; trains: MapTrain[] } {
  const { railway } = useRailway();
  const { reply: shape } = useReply({
    schema: tripShapeReply,
    url: `/v1/trips/${encodeURIComponent(trip.tripId)}/shape`,
    lastsMs: Infinity,
  });
  const nowMs = useServerNow(15_000);
  const { stops, position, delayMin } = trip;
  const color = railway?.line(trip.lineId)?.color;

  const network = useMemo(() => {
    const calls = stops.flatMap(({ stationId }) => railway?.station(stationId) ?? []);
    return {
      lines: [{ color, places: shape ? placesOf(shape.points) : calls }],
      stations: [...new Set([...calls.slice(-1), ...calls])],
    };
  }, [stops, railway, shape, color]);

  return { network, trains: position ? [mapTrain({ ...position, delayMin }, color, nowMs)] : [] };
}

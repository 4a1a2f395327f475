import { shapesReply } from '@rail/shared/calls/stations';
import { trainsReply, type RadarTrain } from '@rail/shared/calls/trips';
import { useMemo } from 'react';
import { useStanding, type Moment } from '@/features/departures/hooks/useStanding';
import {
  FIX_LASTS_MS,
  mapTrain,
  placesOf,
  type MapTrain,
  type Network,
} from '@/features/maps/model/scene';
import { useRailway, type Railway } from '@/services/railway';
import { useReply } from '@/services/replies';

export type Blip = RadarTrain & { mark: MapTrain };

export interface Sweep {
  railway: Railway;
  network: Network;
  moment: Moment;
  blips: Blip[];
  /** The last reply is too old to say where any train is, so `blips` is empty. */
  outdated: boolean;
}

export function useRadar(): { sweep: Sweep | undefined; error: Error | null } {
  const { railway, error } = useRailway();
  const trains = useReply({ schema: trainsReply, url: '/v1/trains' });
  const { reply: drawn } = useReply({ schema: shapesReply, url: '/v1/shapes', lastsMs: 3_600_000 });
  const moment = useStanding(trains);

  const network = useMemo(
    () =>
      railway && {
        lines: (drawn?.shapes ?? []).map(({ lineId, points }) => ({
          color: railway.line(lineId)?.color,
          places: placesOf(points),
        })),
        stations: [...railway.stations].sort((a, b) => b.lineIds.length - a.lineIds.length),
      },
    [railway, drawn],
  );
  if (!railway || !network || !trains.reply)
    return { sweep: undefined, error: trains.error ?? error };

  const outdated = moment.nowMs - moment.receivedMs > FIX_LASTS_MS;
  const blips = (outdated ? [] : trains.reply.trains).map((train) => ({
    ...train,
    mark: mapTrain(train, railway.line(train.lineId)?.color, moment.nowMs),
  }));
  return { sweep: { railway, network, moment, blips, outdated }, error: null };
}

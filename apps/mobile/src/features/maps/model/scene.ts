import type { Station } from '@rail/shared/calls/stations';
import type { TrainPosition } from '@rail/shared/calls/trips';
import { LATE_FROM_MIN } from '@rail/shared/rules/status';
import type { Place } from '@/services/location';
import type { Frame } from './camera';

/** A fix is a fact for this long. After that it is only an estimate of where the train is. */
export const FIX_LASTS_MS = 120_000;

/** Only plain values, so that a marker is drawn again only when one of them changes. */
export interface MapTrain extends Place {
  tripId: string;
  color: string | undefined;
  reported: boolean;
  /** Null unless the train is late. */
  lateMin: number | null;
}

/** The part of a map that does not move. It has at least one station. */
export interface Network {
  lines: { color: string | undefined; places: Place[] }[];
  /** Where names would overlap, the earlier station keeps its own. */
  stations: Station[];
}

/** What either kind of map is given. */
export interface MapProps {
  network: Network;
  trains: MapTrain[];
  rider: Place | null;
  frame: Frame;
  /** The height of what covers the foot of the view. */
  coveredBelow: number;
  onOpenTrain?: (tripId: string) => void;
}

export function placesOf(points: readonly (readonly [number, number])[]): Place[] {
  return points.map(([lat, lon]) => ({ lat, lon }));
}

export function mapTrain(
  { tripId, lat, lon, source, reportedAt, delayMin }: TrainPosition & { delayMin: number },
  color: string | undefined,
  nowMs: number,
): MapTrain {
  const reported = source === 'Reported' && nowMs - Date.parse(reportedAt) < FIX_LASTS_MS;
  return {
    tripId,
    lat,
    lon,
    color,
    reported,
    lateMin: delayMin >= LATE_FROM_MIN ? delayMin : null,
  };
}

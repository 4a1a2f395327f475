import type { Station } from '@rail/shared/schemas/stations';
import type { TrainPosition } from '@rail/shared/schemas/trips';
import { LATE_FROM_MIN } from '@rail/shared/rules/status';
import type { Coordinates } from '@/platform/location';
import type { Viewport } from './camera';

/** A fix is a fact for this long. After that it is only an estimate of where the train is. */
export const POSITION_TTL_MS = 120_000;

/** Only plain values, so that a marker is drawn again only when one of them changes. */
export interface MapTrain extends Coordinates {
  tripId: string;
  color: string | undefined;
  reported: boolean;
  /** Null unless the train is late. */
  lateMin: number | null;
}

/** The part of a map that does not move. It has at least one station. */
export interface Network {
  lines: { color: string | undefined; path: Coordinates[] }[];
  /** Where names would overlap, the earlier station keeps its own. */
  stations: Station[];
}

/** What either kind of map is given. */
export interface MapProps {
  network: Network;
  trains: MapTrain[];
  rider: Coordinates | null;
  viewport: Viewport;
  /** The height of what covers the bottom of the view. */
  insetBottom: number;
  /** Gets every train that a tap may have been meant for. */
  onPressTrains?: (tripIds: string[]) => void;
}

export function toCoordinates(points: readonly (readonly [number, number])[]): Coordinates[] {
  return points.map(([lat, lon]) => ({ lat, lon }));
}

export function mapTrain(
  { tripId, lat, lon, source, reportedAt, delayMin }: TrainPosition & { delayMin: number },
  color: string | undefined,
  nowMs: number,
): MapTrain {
  const reported = source === 'Reported' && nowMs - Date.parse(reportedAt) < POSITION_TTL_MS;
  return {
    tripId,
    lat,
    lon,
    color,
    reported,
    lateMin: delayMin >= LATE_FROM_MIN ? delayMin : null,
  };
}

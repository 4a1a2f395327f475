import type { Station } from '@rail/shared/schemas/stations';
import type { TrainPosition } from '@rail/shared/schemas/trips';
import { POSITION_MAX_AGE_MS } from '@rail/shared/rules/freshness';
import { isLate } from '@rail/shared/rules/status';
import type { Coordinates } from '@/platform/location';
import type { Viewport } from './camera';

/** Only plain values, so that a marker is drawn again only when one of them changes. */
export interface MapTrain extends Coordinates {
  tripId: string;
  color: string | undefined;
  reported: boolean;
  /** Null unless the train is late. */
  lateMin: number | null;
}

/** The part of a map that does not move. It has at least one station. */
export interface MapNetwork {
  lines: { color: string | undefined; path: Coordinates[] }[];
  /** Where names would overlap, the earlier station keeps its own. */
  stations: Station[];
}

/** What either kind of map is given. */
export interface MapProps {
  network: MapNetwork;
  trains: MapTrain[];
  rider: Coordinates | null;
  viewport: Viewport;
  /** The height of what covers the bottom of the view. */
  insetBottom: number;
  /** Where the zoom buttons go, below whatever covers the top of the view. */
  controlsTop?: number;
  /** Gets every train that a tap may have been meant for. */
  onPressTrains?: (tripIds: string[]) => void;
}

export function toCoordinates(points: readonly (readonly [number, number])[]): Coordinates[] {
  return points.map(([lat, lon]) => ({ lat, lon }));
}

export function toMapTrain(
  { tripId, lat, lon, source, reportedAt, delayMin }: TrainPosition & { delayMin: number },
  color: string | undefined,
  nowMs: number,
): MapTrain {
  const reported = source === 'Reported' && nowMs - Date.parse(reportedAt) < POSITION_MAX_AGE_MS;
  return {
    tripId,
    lat,
    lon,
    color,
    reported,
    lateMin: isLate({ delayMin }) ? delayMin : null,
  };
}

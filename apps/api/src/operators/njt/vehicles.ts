import type { TrainReport } from '../../domain/runs/feed-update';
import { isNjtPassengerTrain } from './boards';
import type { RailDataVehicle } from './replies';
import { stationFromName } from './stations';
import { normalizeTrainNumber } from './timetable-dialect';
import { parseTrainTime } from './times';

/** One train of `getVehicleData`. */
export interface VehicleReport {
  number: string;
  at: number;
  delayMs?: number;
  nextStationId: string;
  fix: TrainReport['fix'];
}

export function readVehicles(vehicles: RailDataVehicle[], now: number): VehicleReport[] {
  return vehicles.flatMap((vehicle) => {
    const { LATITUDE: lat, LONGITUDE: lon, SEC_LATE: late } = vehicle;
    const at = Math.min(parseTrainTime(vehicle.LAST_MODIFIED, now) ?? NaN, now);
    if (!at || !isNjtPassengerTrain(vehicle.ID)) return [];
    const hasPosition = lat && lon && Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
    return {
      number: normalizeTrainNumber(vehicle.ID),
      at,
      delayMs: late && Math.max(0, late) * 1000,
      nextStationId: stationFromName(vehicle.NEXT_STOP).id,
      fix: hasPosition ? { lat, lon, at } : undefined,
    };
  });
}

import type { TrainReport } from '../../domain/runs/reading';
import { isOwnTrain } from './boards';
import type { Vehicle } from './replies';
import { stationNamed } from './stations';
import { plainTrainNumber } from './timetable-dialect';
import { trainTime } from './times';

/** One train of `getVehicleData`. */
export interface Sighting {
  number: string;
  at: number;
  delayMs?: number;
  nextStationId: string;
  fix: TrainReport['fix'];
}

export function readVehicles(vehicles: Vehicle[], now: number): Sighting[] {
  return vehicles.flatMap((vehicle) => {
    const { LATITUDE: lat, LONGITUDE: lon, SEC_LATE: late } = vehicle;
    const at = Math.min(trainTime(vehicle.LAST_MODIFIED, now) ?? NaN, now);
    if (!at || !isOwnTrain(vehicle.ID)) return [];
    const placed = lat && lon && Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
    return {
      number: plainTrainNumber(vehicle.ID),
      at,
      delayMs: late && Math.max(0, late) * 1000,
      nextStationId: stationNamed(vehicle.NEXT_STOP).id,
      fix: placed ? { lat, lon, at } : undefined,
    };
  });
}

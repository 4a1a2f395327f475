import type { StopReport } from '../../domain/runs/feed-update';
import type { TrainCrowding } from '../../domain/runs/run';
import { readCrowding } from './crowding';
import type { RailDataStop, RailDataStopList } from './replies';
import { stationFromName } from './stations';
import { parseStopStatusText } from './status';
import { parseTrainTime } from './times';

/** One reply of `getTrainStopList`. */
export interface TrainStopList {
  at: number;
  /** A moment early in the run, which tells it from other days' runs. */
  near: number;
  lineCode: string;

  crowding?: TrainCrowding;
  stops: StopReport[];
  /** False until RailData follows the train. Its times are then only the timetable's. */
  tracked: boolean;
  /** True when the list goes as far as the destination. */
  complete: boolean;
}

const isSet = (flag: string): boolean => !/^(|no|false)$/i.test(flag);

/** `TIME` and `DEP_TIME` swap roles after the first stop, and the last `DEP_TIME` is another run's. */
function timesOf(stop: RailDataStop, index: number, count: number, at: number): StopReport {
  const [time, depTime] = [parseTrainTime(stop.TIME, at), parseTrainTime(stop.DEP_TIME, at)];
  if (index === 0) return depTime ? { departure: { time: depTime } } : {};
  if (!time) return {};
  if (index === count - 1) return { arrival: { time } };
  const departure = { time: Math.max(time, depTime ?? time), planned: depTime };
  return { arrival: { time, planned: depTime && Math.min(time, depTime) }, departure };
}

function progressOf(stop: RailDataStop, isLast: boolean): StopReport {
  if (isSet(stop.DEPARTED)) return { progress: 'departed' };
  return isLast ? {} : { progress: 'waiting' };
}

/** Undefined for a train that RailData does not know. */
export function readStopList(list: RailDataStopList, at: number): TrainStopList | undefined {
  if (!list.STOPS?.length) return undefined;
  const stops = list.STOPS.map((stop, index, { length }): StopReport => {
    const status = parseStopStatusText(stop.STOP_STATUS);
    return {
      stationId: stationFromName(stop.STATIONNAME).id,
      ...status,
      ...(!status.state && timesOf(stop, index, length, at)),
      ...(!status.state && progressOf(stop, index === length - 1)),
      ...(isSet(stop.PICKUP) && { setDown: false }),
      ...(isSet(stop.DROPOFF) && { pickUp: false }),
    };
  });
  // Markers follow the name: `Trenton -SEC &#9992`.
  const destination = stationFromName(list.DESTINATION.replace(/\s+-SEC\b.*|\s*(&#\d|✈).*/, ''));
  return {
    at,
    near: list.STOPS.map((stop) => parseTrainTime(stop.TIME, at)).find(Boolean) ?? at,
    lineCode: list.LINECODE,
    crowding: readCrowding(list.CAPACITY, at),
    stops,
    tracked: list.STOPS.some((stop) => stop.STOP_STATUS || isSet(stop.DEPARTED)),
    complete: stops.at(-1)!.stationId === destination.id,
  };
}

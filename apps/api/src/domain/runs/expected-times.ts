import { weakMemoize } from '../weak-memoize';
import type { Run, StopTime } from './run';

type Times = Pick<StopTime, 'arrival' | 'departure'>;

export const isServed = (stopTime: StopTime): boolean => !stopTime.cancelled && !stopTime.skipped;

/**
 * The times to plan by at each of a run's stops: the estimate, or else the timetable's. They never
 * go backward. A stop that is not served takes the departure from the stop before it.
 */
export const expectedTimes = weakMemoize(({ stopTimes }: Run): Times[] => {
  let previous = stopTimes.find(isServed) ?? stopTimes[0]!;
  let departure = Math.min(
    previous.liveArrival ?? previous.arrival,
    previous.liveDeparture ?? Infinity,
  );
  return stopTimes.map((stopTime) => {
    if (!isServed(stopTime)) return { arrival: departure, departure };
    // Where estimates end, a late train cannot be back on time before it has got there.
    const runningMs = Math.max(0, stopTime.arrival - previous.departure);
    const planned = stopTime.arrival >= departure ? stopTime.arrival : departure + runningMs;
    const arrival = Math.max(departure, stopTime.liveArrival ?? planned);
    departure = Math.max(arrival, stopTime.liveDeparture ?? stopTime.departure);
    previous = stopTime;
    return { arrival, departure };
  });
});

import { serviceDatesAround } from './day-index';
import { HOUR_MS } from './freshness';
import { expectedArrival } from './progress';
import type { Snapshot } from './run';

/** Whether a train is due to be running, or one that the feed has reported starts within the hour. */
export function areTrainsDue({ timetable, liveRuns }: Snapshot, now: number): boolean {
  const isReportedTrainDue = [...liveRuns.values()].some(
    ({ stopTimes }) =>
      stopTimes[0]!.departure < now + HOUR_MS &&
      now < expectedArrival(stopTimes.at(-1)!) &&
      !stopTimes.at(-1)!.passed,
  );
  return (
    isReportedTrainDue ||
    serviceDatesAround(timetable, now).some((date) =>
      timetable
        .runsOn(date)
        .some(
          ({ id, stopTimes }) =>
            stopTimes[0]!.departure <= now && now < stopTimes.at(-1)!.arrival && !liveRuns.has(id),
        ),
    )
  );
}

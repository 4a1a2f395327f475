import { serviceDatesAround } from './day-index';
import { HOUR_MS } from './freshness';
import { expectedArrival } from './progress';
import type { Snapshot } from './run';

/** Whether a train is due to be running, or one that the feed has reported starts within the hour. */
export function areTrainsDue({ timetable, liveRuns }: Snapshot, now: number): boolean {
  const isReportedTrainDue = [...liveRuns.values()].some(
    ({ calls }) =>
      calls[0]!.departure < now + HOUR_MS &&
      now < expectedArrival(calls.at(-1)!) &&
      !calls.at(-1)!.passed,
  );
  return (
    isReportedTrainDue ||
    serviceDatesAround(timetable, now).some((date) =>
      timetable
        .runsOn(date)
        .some(
          ({ id, calls }) =>
            calls[0]!.departure <= now && now < calls.at(-1)!.arrival && !liveRuns.has(id),
        ),
    )
  );
}

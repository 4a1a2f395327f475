import type { FoundTrain } from '@rail/shared/schemas/stations';
import { groupBy } from '../../domain/group-by';
import { LOOK_AHEAD_DAYS } from '../../domain/runs/day-index';
import type { Snapshot } from '../../domain/runs/run';
import { isoInZone, localDate, shiftDate } from '../../domain/timetable/time-zone';
import type { ScheduledRun, Timetable } from '../../domain/timetable/timetable';
import { trainNumbers } from '../../domain/timetable/trip-lookups';
import { weakMemoize } from '../../domain/weak-memoize';

const MAX_RESULTS = 5;
/** A train with no live data may be late, so it is still found for a while after it is due in. */
const FOUND_AFTER_END_MS = 30 * 60_000;

/** Equal for `0067` and `67`, and for `RE 7` and `re7`. */
function normalizeNumber(number: string): string {
  return number
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '')
    .replace(/^0+(?=.)/, '');
}

const numbersByNormalForm = weakMemoize(({ packed }: Timetable) =>
  groupBy(trainNumbers(packed).keys(), normalizeNumber),
);

/** The runs with a number that are under way or still to come, on the first day that has any. */
export function searchTrains(
  { timetable, liveRuns }: Pick<Snapshot, 'timetable' | 'liveRuns'>,
  typed: string,
  now: number,
): FoundTrain[] {
  const numbers = numbersByNormalForm(timetable).get(normalizeNumber(typed)) ?? [];
  const endOf = ({ id, stopTimes }: ScheduledRun): number =>
    liveRuns.get(id)?.stopTimes.at(-1)!.liveArrival ?? stopTimes.at(-1)!.arrival;
  const today = localDate(now, timetable.timeZone);
  for (let days = -timetable.lookBackDays; days <= LOOK_AHEAD_DAYS; days += 1) {
    const day = timetable.day(shiftDate(today, days));
    const found = numbers
      .flatMap((number) => day.runsWith('number', number).map((run) => ({ number, run })))
      .filter(({ run }) => endOf(run) + FOUND_AFTER_END_MS > now)
      .sort((a, b) => a.run.stopTimes[0]!.departure - b.run.stopTimes[0]!.departure)
      .flatMap(({ number, run }) => {
        const start = run.stopTimes.find(({ pickUp }) => pickUp);
        if (!start || liveRuns.get(run.id)?.hidden) return [];
        return {
          tripId: run.id,
          tripNumber: number,
          lineId: run.lineId,
          fromStationId: start.stationId,
          scheduledAt: isoInZone(start.departure, timetable.timeZoneOf(start.stationId)),
          destination: run.destination,
        };
      });
    if (found.length > 0) return found.slice(0, MAX_RESULTS);
  }
  return [];
}

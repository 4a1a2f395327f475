import { LATE_FROM_MIN } from '@rail/shared/rules/status';
import type { InsightsReply } from '@rail/shared/schemas/history';
import { trainKeyOf } from '../timetable/run-id';
import { isoInZone } from '../timetable/time-zone';
import type { Timetable } from '../timetable/timetable';
import type { PackedTrain } from './history-index';
import { unpackRuns, unpackStopsAt, type DateSpan } from './packed-runs';
import { scheduledTimeOf, type PastStop } from './past-run';
import { countTracks, trackedVisits } from './tracks';

const RUNS_COUNTED = 20;

const { compare } = new Intl.Collator('en', { numeric: true });

/** Of one train's visits to a station, newest first, the last 20 with a reported time. */
export function timedVisits(visits: readonly PastStop[]): PastStop[] {
  return visits
    .filter((visit) => visit.outcome === 'served' && (visit.leftMin ?? visit.arrivedMin) !== null)
    .slice(0, RUNS_COUNTED);
}

export function median(values: number[]): number {
  const sorted = values.toSorted((a, b) => a - b);
  const middle = (sorted.length - 1) / 2;
  return (sorted[Math.floor(middle)]! + sorted[Math.ceil(middle)]!) / 2;
}

/** 0.2.0 recorded the feed's trip id for a train with no number. A real one starts the key. */
function publicNumber({ train, number }: PackedTrain): string {
  return `${train}-`.startsWith(`${trainKeyOf([number])}-`) ? number : '';
}

/** Typical lateness by train, and track use, over each train's last 20 runs at a station. */
export function insightsAt(
  timetable: Timetable,
  stationId: string,
  allTrains: Iterable<PackedTrain>,
  span: DateSpan,
): InsightsReply {
  const trains: InsightsReply['trains'] = [];
  const tracked: { track: string }[] = [];
  for (const train of allTrains) {
    const visits = unpackStopsAt(train.runs, stationId, span);
    const [latest] = visits;
    if (!latest) continue;
    tracked.push(...trackedVisits(visits));
    const delays = timedVisits(visits).map((it) => Math.max(0, it.leftMin ?? it.arrivedMin!));
    if (delays.length === 0) continue;
    const [lastRun] = unpackRuns(train.runs, span);
    const lastStop = lastRun!.stops.findLast(({ listed }) => listed);
    trains.push({
      tripNumber: publicNumber(train),
      time: isoInZone(scheduledTimeOf(latest), timetable.timeZoneOf(stationId)).slice(11, 16),
      destination: timetable.station(lastStop?.stationId ?? '')?.name ?? null,
      lineId: train.lineId,
      runs: delays.length,
      medianDelayMin: Math.floor(median(delays)),
      lateRuns: delays.filter((minutes) => minutes >= LATE_FROM_MIN).length,
    });
  }
  trains.sort((a, b) => compare(a.tripNumber, b.tripNumber) || compare(a.time!, b.time!));
  const tracks = countTracks(tracked).sort(
    (a, b) => b.count - a.count || compare(a.track, b.track),
  );
  return { trains, tracks };
}

import { LATE_THRESHOLD_MINUTES } from '@rail/shared/rules/status';
import type { InsightsReply } from '@rail/shared/schemas/history';
import { joinTrainKey } from '../timetable/run-id';
import { isoInZone } from '../timetable/time-zone';
import type { Timetable } from '../timetable/timetable';
import type { PackedTrain } from './history-index';
import { unpackRuns, unpackStopsAt, type DateSpan } from './packed-runs';
import { scheduledTimeOf, type PastStop } from './past-run';
import { countVisitsByTrack, recentVisitsWithTrack } from './tracks';

const RUNS_COUNTED = 20;

/** Puts "9" before "10". A numeric collator does too, but takes many times as long. */
const compare = (a: string, b: string): number =>
  a.length - b.length || Number(a > b) - Number(a < b);

function delaysOf(visits: readonly PastStop[]): number[] {
  const delays: number[] = [];
  for (const { outcome, leftMin, arrivedMin } of visits) {
    const delay = leftMin ?? arrivedMin;
    if (outcome === 'served' && delay !== null) delays.push(Math.max(0, delay));
  }
  return delays;
}

export function median(values: number[]): number {
  const sorted = values.toSorted((a, b) => a - b);
  const middle = (sorted.length - 1) / 2;
  return (sorted[Math.floor(middle)]! + sorted[Math.ceil(middle)]!) / 2;
}

/** 0.2.0 recorded the feed's trip id for a train with no number. A real one starts the key. */
function publicNumber({ train, number }: PackedTrain): string {
  return `${train}-`.startsWith(`${joinTrainKey([number])}-`) ? number : '';
}

/** Typical lateness by train, and track use, over each train's last 20 runs at a station. */
export function buildStationInsights(
  timetable: Timetable,
  stationId: string,
  allTrains: Iterable<PackedTrain>,
  span: DateSpan,
): InsightsReply {
  const trains: InsightsReply['trains'] = [];
  const tracked: { track: string }[] = [];
  for (const train of allTrains) {
    const visits = unpackStopsAt(train.runs, stationId, span, RUNS_COUNTED);
    const [latest] = visits;
    if (!latest) continue;
    tracked.push(...recentVisitsWithTrack(visits));
    const delays = delaysOf(visits);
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
      lateRuns: delays.filter((minutes) => minutes >= LATE_THRESHOLD_MINUTES).length,
    });
  }
  trains.sort((a, b) => compare(a.tripNumber, b.tripNumber) || compare(a.time!, b.time!));
  const tracks = countVisitsByTrack(tracked).sort(
    (a, b) => b.count - a.count || compare(a.track, b.track),
  );
  return { trains, tracks };
}

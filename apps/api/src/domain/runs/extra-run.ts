import { runId } from '../timetable/run-id';
import type { ScheduledRun, Timetable } from '../timetable/timetable';
import { shiftDate, localDate } from '../timetable/time-zone';
import { HOUR_MS } from './freshness';
import { timeGapToRun, reportedStartTime } from './match-run';
import type { TrainReport } from './feed-update';
import type { Snapshot } from './run';
import { resolveStationId, stationsById } from './stations';

const SAME_EXTRA_WITHIN_MS = 6 * HOUR_MS;

export function extraRunId(timetable: Timetable, date: string, { key }: TrainReport): string {
  const name = key.feedTripId ?? key.number ?? `${key.routeId} ${key.startSeconds}`;
  // One of the timetable's trips can be added several times in a day.
  const isScheduled = timetable.day(date).runsWith('feedTripId', name).length > 0;
  const start = isScheduled && key.startSeconds !== undefined ? [`${key.startSeconds}`] : [];
  return runId(date, 'extra', name, ...start);
}

/** A train with no stated date keeps the one that it had before midnight. */
function serviceDateOf(snapshot: Snapshot, report: TrainReport): string {
  const { serviceDate, near = report.at } = report.key;
  if (serviceDate !== undefined) return serviceDate;
  const today = localDate(near, snapshot.timetable.timeZone);
  const earlier = snapshot.liveRuns.get(
    extraRunId(snapshot.timetable, shiftDate(today, -1), report),
  );
  const isStillRunning = earlier && timeGapToRun(earlier, near) < SAME_EXTRA_WITHIN_MS;
  return isStillRunning ? earlier.serviceDate : today;
}

function lineOf(timetable: Timetable, report: TrainReport): string | undefined {
  if (report.lineId !== undefined) return report.lineId;
  if (report.key.routeId !== undefined) return timetable.lineOfRoute(report.key.routeId);
  const lines = report.stops.flatMap((stop) => {
    const station = stationsById(timetable).get(resolveStationId(timetable, stop) ?? '');
    return station ? [station.lineIds] : [];
  });
  return lines[0]?.find((id) => lines.every((ids) => ids.includes(id))) ?? lines[0]?.[0];
}

function duplicatedRun(
  timetable: Timetable,
  feedTripId: string,
  report: TrainReport,
  date: string,
): ScheduledRun | undefined {
  const original = timetable.runOfTrip(feedTripId, date);
  const start = reportedStartTime(timetable, report.key, date);
  if (!original || start === undefined) return undefined;
  const shift = start - original.stopTimes[0]!.departure;
  const stopTimes = original.stopTimes.map((stopTime) => ({
    ...stopTime,
    arrival: stopTime.arrival + shift,
    departure: stopTime.departure + shift,
  }));
  return { ...original, stopTimes, tripIndex: undefined, parts: undefined };
}

/** The plan of a train that the operator added. Unless it is a copy, its reports give its stops. */
export function scheduleOfExtraRun(
  snapshot: Snapshot,
  report: TrainReport,
): ScheduledRun | undefined {
  const { timetable } = snapshot;
  const { key, copyOf } = report;
  const serviceDate = serviceDateOf(snapshot, report);
  const id = extraRunId(timetable, serviceDate, report);
  const identity = { id, serviceDate, number: key.number ?? '', feedTripId: key.feedTripId ?? '' };
  if (copyOf !== undefined) {
    const copy = duplicatedRun(timetable, copyOf, report, serviceDate);
    return copy && { ...copy, ...identity };
  }
  // A cancellation or a position names an added train without saying that it is one.
  const earlier = snapshot.liveRuns.get(id);
  if (earlier)
    return { ...earlier, stopTimes: earlier.stopTimes.filter((stopTime) => stopTime.listed) };
  // The older form of a copy: ADDED, with the id of a trip and no times of its own.
  const isCopy = report.mayBeExtra && key.feedTripId !== undefined && key.near === undefined;
  const copy = isCopy && duplicatedRun(timetable, key.feedTripId!, report, serviceDate);
  if (copy) return { ...copy, ...identity };
  const lineId = report.mayBeExtra ? lineOf(timetable, report) : undefined;
  if (lineId === undefined) return undefined;
  return {
    ...identity,
    routeId: key.routeId ?? '',
    directionId: key.directionId ?? null,
    lineId,
    destination: report.destination ?? '',
    mode: key.routeId === undefined ? 'Rail' : timetable.modeOfRoute(key.routeId),
    shapeId: null,
    stopTimes: [],
  };
}

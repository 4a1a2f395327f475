import { runId } from '../timetable/run-id';
import type { PlannedRun, Timetable } from '../timetable/timetable';
import { shiftDate, localDate } from '../timetable/zone';
import { datesAround, dayIndex } from './day-index';
import { HOUR_MS } from './freshness';
import { distanceFromRun, statedStart } from './match';
import type { TrainReport } from './reading';
import type { Snapshot } from './run';
import { stationNamedBy, stationsOf } from './stations';

const SAME_EXTRA_WITHIN_MS = 6 * HOUR_MS;

function extraId(date: string, { key }: TrainReport): string {
  const name = key.feedTripId ?? key.number ?? `${key.routeId} ${key.startSeconds}`;
  return runId(date, 'extra', name);
}

/** A train with no stated date keeps the one that it had before midnight. */
function serviceDateOf(known: Snapshot, report: TrainReport): string {
  const { serviceDate, near = report.at } = report.key;
  if (serviceDate !== undefined) return serviceDate;
  const today = localDate(near, known.timetable.timeZone);
  const earlier = known.liveRuns.get(extraId(shiftDate(today, -1), report));
  const goesOn = earlier && distanceFromRun(earlier, near) < SAME_EXTRA_WITHIN_MS;
  return goesOn ? earlier.serviceDate : today;
}

function lineOf(timetable: Timetable, report: TrainReport): string | undefined {
  if (report.lineId !== undefined) return report.lineId;
  if (report.key.routeId !== undefined) return timetable.lineOfRoute(report.key.routeId);
  const lines = report.stops.flatMap((stop) => {
    const station = stationsOf(timetable).get(stationNamedBy(timetable, stop) ?? '');
    return station ? [station.lineIds] : [];
  });
  return lines[0]?.find((id) => lines.every((ids) => ids.includes(id))) ?? lines[0]?.[0];
}

function copiedRun(
  timetable: Timetable,
  report: TrainReport,
  date: string,
): PlannedRun | undefined {
  const start = statedStart(timetable, report.key, date);
  const [original] = datesAround(timetable, start ?? report.at).flatMap((day) =>
    dayIndex(timetable, day).runsWith('feedTripId', report.copyOf!),
  );
  if (!original || start === undefined) return undefined;
  const shift = start - original.calls[0]!.departure;
  const calls = original.calls.map((call) => ({
    ...call,
    arrival: call.arrival + shift,
    departure: call.departure + shift,
  }));
  return { ...original, calls };
}

/** The plan of a train that the operator added. Unless it is a copy, its reports give its calls. */
export function extraPlan(known: Snapshot, report: TrainReport): PlannedRun | undefined {
  const { timetable } = known;
  const { key, copyOf } = report;
  const serviceDate = serviceDateOf(known, report);
  const id = extraId(serviceDate, report);
  const names = { id, serviceDate, number: key.number ?? key.feedTripId ?? '' };
  if (copyOf !== undefined) {
    const copy = copiedRun(timetable, report, serviceDate);
    return copy && { ...copy, ...names, feedTripId: key.feedTripId ?? '' };
  }
  // A cancellation or a position names an added train without saying that it is one.
  const earlier = known.liveRuns.get(id);
  if (earlier) return { ...earlier, calls: earlier.calls.filter((call) => call.listed) };
  const lineId = report.mayBeExtra ? lineOf(timetable, report) : undefined;
  if (lineId === undefined) return undefined;
  return {
    ...names,
    feedTripId: key.feedTripId ?? '',
    routeId: key.routeId ?? '',
    directionId: key.directionId ?? null,
    lineId,
    destination: report.destination ?? '',
    shapeId: null,
    calls: [],
  };
}

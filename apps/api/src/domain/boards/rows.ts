import type { Departure, StopTimeReply } from '@rail/shared/schemas/departures';
import { computeStatus } from '@rail/shared/rules/status';
import type { Predictions } from '../history/predictions';
import { weakMemoize } from '../weak-memoize';
import { findArrivalStopTime, type RunDeparture } from '../runs/day-index';
import type { StopTime, Run } from '../runs/run';
import { stationsById } from '../runs/stations';
import type { BoardContext } from './board-context';

/** The last stop at which the train still sets riders down. */
function lastServedStop(run: Run): StopTime | undefined {
  return run.calls.findLast((stopTime) => stopTime.setDown && !stopTime.skipped);
}

/** The operator's own words, unless the train has been cut short. */
export function destinationOf({ timetable }: BoardContext, run: Run, stopTime?: StopTime): string {
  const cutShort = !stopTime?.skipped && run.calls.findLast((one) => one.setDown)?.skipped;
  const end = cutShort
    ? stationsById(timetable).get(lastServedStop(run)?.stationId ?? '')
    : undefined;
  return (
    (end?.id === stopTime?.stationId ? undefined : end?.name) ??
    stopTime?.headsign ??
    run.destination
  );
}

export function arrivalTimeOf(context: BoardContext, run: Run, stopTime: StopTime): string {
  return context.toIso(
    run.cancelled || stopTime.skipped
      ? stopTime.arrival
      : (stopTime.liveArrival ?? stopTime.arrival),
  );
}

/** One train at one station: its departure, or its arrival where nobody boards. */
export function buildStopStatus(
  context: BoardContext,
  run: Run,
  stopTime: StopTime,
  continuesOnward = true,
): StopTimeReply {
  const boards = stopTime.pickUp && stopTime !== run.calls.at(-1);
  const cancelled = run.cancelled || stopTime.skipped || !continuesOnward;
  const scheduledMs = boards ? stopTime.departure : stopTime.arrival;
  const liveMs = boards ? stopTime.liveDeparture : stopTime.liveArrival;
  const estimatedMs = cancelled ? null : liveMs;
  const { announcement, passed: departed } = stopTime;
  const { status, delayMin } = computeStatus({
    scheduledMs,
    estimatedMs,
    cancelled,
    departed,
    announcement,
  });
  const posted = cancelled ? null : stopTime.track;
  const predicted = cancelled || departed ? null : context.predictions.predictTrack(run, stopTime);
  return {
    tripId: run.id,
    seq: stopTime.seq,
    stationId: stopTime.stationId,
    scheduledAt: context.toIso(scheduledMs),
    estimatedAt: estimatedMs === null ? null : context.toIso(estimatedMs),
    status,
    delayMin,
    track: posted ?? predicted?.track ?? null,
    trackPredicted: predicted !== null,
    trackConfidence: posted === null ? (predicted?.confidence ?? 0) : 1,
    previousTrack: posted === null ? null : stopTime.previousTrack,
    skipped: stopTime.skipped,
  };
}

export function buildDepartureRow(
  context: BoardContext,
  visit: RunDeparture<Run>,
  to?: string,
): Departure {
  const { run, index } = visit;
  const stopTime = run.calls[index]!;
  // A train whose every later stop is cancelled takes nobody anywhere from here.
  const continuesOnward = (lastServedStop(run)?.seq ?? -Infinity) > stopTime.seq;
  const row = buildStopStatus(context, run, stopTime, continuesOnward) as Departure;
  row.tripNumber = run.number;
  row.lineId = run.lineId;
  row.destination = destinationOf(context, run, stopTime);
  row.extra = run.extra || !stopTime.listed;
  row.hints = context.predictions
    .hintsFor(run)
    .filter(({ stationId }) => stationId === stopTime.stationId || stationId === to)
    .map(({ stationId, kind }) => ({ stationId, kind }));
  const arrivalStop = to === undefined ? undefined : findArrivalStopTime(visit, to);
  if (arrivalStop) {
    row.arrivesAt = arrivalTimeOf(context, run, arrivalStop);
    row.arrivalSkipped = arrivalStop.skipped;
  }
  return row;
}

/** By outlook, run, the station that the rider is bound for, and the index of the call. */
const rowCache = weakMemoize<Predictions, (run: Run) => Map<string | undefined, Departure[]>>(() =>
  weakMemoize(() => new Map()),
);

/**
 * A row changes only with its run, which is new whenever the train passes a stop, and with the
 * outlook, which is new at each poll. Until then every reply that shows it shares it.
 */
export function cachedDepartureRow(
  context: BoardContext,
  visit: RunDeparture<Run>,
  to?: string,
): Departure {
  const byStation = rowCache(context.predictions)(visit.run);
  const rows = byStation.get(to) ?? byStation.set(to, []).get(to)!;
  return (rows[visit.index] ??= Object.freeze(buildDepartureRow(context, visit, to)));
}

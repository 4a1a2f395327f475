import type { RadarTrain, TrainPosition, TrainsReply, TripReply } from '@rail/shared/schemas/trips';
import { affectsRun } from '../alerts/alerts';
import { roundCoordinate } from '../position/geometry';
import { SHOW_BEFORE_START_MS, positionOf } from '../position/position';
import { datesAround, dayIndex } from '../runs/day-index';
import { isPassengerStop } from '../runs/progress';
import type { Run } from '../runs/run';
import type { BoardContext } from './board-context';
import { arrivalTimeOf, destinationOf, buildStopStatus } from './rows';
import { currentAlerts } from './service-alerts';

/** A train as a whole: as at its next stop, or at its last once it has finished. */
function trainSummary(context: BoardContext, run: Run): Omit<RadarTrain, keyof TrainPosition> {
  const served = run.calls.filter((stopTime) => isPassengerStop(stopTime) && !stopTime.skipped);
  const next = served.find((stopTime) => !stopTime.passed) ?? served.at(-1) ?? run.calls[0]!;
  const { status, delayMin } = buildStopStatus(context, run, next);
  const destination = destinationOf(context, run);
  return { tripNumber: run.number, lineId: run.lineId, destination, status, delayMin };
}

/** Where there is a live feed, a train that it does not vouch for has likely arrived, or never ran. */
function trainPosition(
  context: BoardContext,
  run: Run,
  hasLiveSource: boolean,
): TrainPosition | null {
  if (hasLiveSource && run.heardAt === null) return null;
  const position = positionOf(context.timetable, run, context.now);
  if (!position) return null;
  const { lat, lon, at, source } = position;
  return {
    tripId: run.id,
    lat: roundCoordinate(lat),
    lon: roundCoordinate(lon),
    reportedAt: context.toIso(at),
    source,
  };
}

export function buildTrip(context: BoardContext, run: Run, hasLiveSource: boolean): TripReply {
  const stops = run.calls.filter(isPassengerStop).map((stopTime) => ({
    ...buildStopStatus(context, run, stopTime),
    arrivesAt: arrivalTimeOf(context, run, stopTime),
    passed: stopTime.passed,
    official: stopTime.listed || run.extra,
    pickUp: stopTime.pickUp && stopTime !== run.calls.at(-1),
    setDown: stopTime.setDown,
  }));
  return {
    tripId: run.id,
    ...trainSummary(context, run),
    serviceDate: run.serviceDate,
    extra: run.extra,
    stops,
    position: trainPosition(context, run, hasLiveSource),
    ...context.predictions.tracksOf(run),
    hints: context.predictions.hintsFor(run),
    alerts: currentAlerts(context, (alert) => affectsRun(alert, run)),
    ...context.freshness,
  };
}

export function buildActiveTrains(context: BoardContext, hasLiveSource: boolean): TrainsReply {
  const { timetable, now, liveRuns } = context;
  const planned = datesAround(timetable, now).flatMap((date) =>
    dayIndex(timetable, date).runs.filter(
      ({ id, calls }) =>
        calls[0]!.departure < now && now <= calls.at(-1)!.departure && !liveRuns.has(id),
    ),
  );
  const live = context.liveIndex.runs.filter(
    ({ calls }) => calls[0]!.departure - now <= SHOW_BEFORE_START_MS && !calls.at(-1)!.passed,
  );
  const trains = [...live, ...planned].flatMap((plan) => {
    const run = context.currentRun(plan);
    const position = trainPosition(context, run, hasLiveSource);
    return position ? { ...position, ...trainSummary(context, run) } : [];
  });
  return { trains, ...context.freshness };
}

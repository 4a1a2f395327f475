import { trainStatusAt } from '@rail/shared/rules/status';
import type {
  RadarTrain,
  TrainPosition,
  TrainsReply,
  TripReply,
  TripStop,
} from '@rail/shared/schemas/trips';
import { roundCoordinate } from '../position/geometry';
import { SHOW_BEFORE_START_MS, runPositionAt } from '../position/position';
import { serviceDatesAround } from '../runs/day-index';
import { isPassengerStop } from '../runs/progress';
import type { Run, StopTime } from '../runs/run';
import { trainLabelsAtStop } from '../timetable/run-parts';
import type { BoardContext } from './board-context';
import { destinationOf } from './rows';
import { alertsForRun } from './service-alerts';
import {
  buildArrivalFields,
  buildStopStatus,
  terminatesEarlyAt,
  lastServedStop,
  withProvenance,
} from './stop-status';

/** A stop's departure, or its arrival where nobody boards. */
export function buildTripStop(context: BoardContext, run: Run, stopTime: StopTime): TripStop {
  const pickUp =
    stopTime.pickUp && stopTime !== run.stopTimes.at(-1) && !terminatesEarlyAt(run, stopTime);
  const isOrigin =
    stopTime.pickUp &&
    stopTime === run.stopTimes.find((one) => one.pickUp && !one.skipped) &&
    stopTime !== run.stopTimes.at(-1);
  const event = pickUp || isOrigin ? 'departure' : 'arrival';
  const stop: TripStop = Object.assign(
    buildStopStatus(context, run, stopTime, event),
    buildArrivalFields(context, run, stopTime),
    {
      passed: stopTime.passed,
      official: stopTime.listed || run.extra,
      pickUp,
      setDown: stopTime.setDown,
      plannedTrack: stopTime.details?.plannedTrack ?? undefined,
    },
  );
  return withProvenance(context, run, stopTime, stop);
}

/** A train as a whole: as at its next stop, or at its last once it has finished. */
function trainSummary(context: BoardContext, run: Run): Omit<RadarTrain, keyof TrainPosition> {
  const served = run.stopTimes.filter((stopTime) => isPassengerStop(stopTime) && !stopTime.skipped);
  const next = served.find((stopTime) => !stopTime.passed) ?? served.at(-1) ?? run.stopTimes[0]!;
  const { number, lineId } = trainLabelsAtStop(run, next.seq);
  return {
    tripNumber: number,
    lineId,
    destination: destinationOf(context, run),
    mode: run.mode ?? 'Rail',
    peak: run.peak ?? undefined,
    ...trainStatusAt(buildTripStop(context, run, next)),
  };
}

/** Where there is a live feed, a train that it does not report has likely arrived, or never ran. */
function trainPosition(
  context: BoardContext,
  run: Run,
  hasLiveSource: boolean,
): TrainPosition | null {
  if (hasLiveSource && run.heardAt === null) return null;
  const position = runPositionAt(context.timetable, run, context.now);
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

/** Where a through train changes its number or line, each stop says which it has there. */
function buildTripStops(context: BoardContext, run: Run): TripStop[] {
  const changes = (label: 'number' | 'lineId'): boolean =>
    new Set(run.parts?.map((part) => part[label])).size > 1;
  const [changesNumber, changesLine] = [changes('number'), changes('lineId')];
  return run.stopTimes.filter(isPassengerStop).map((stopTime) => {
    const stop = buildTripStop(context, run, stopTime);
    const { number, lineId } = trainLabelsAtStop(run, stopTime.seq);
    if (changesNumber) stop.tripNumber = number;
    if (changesLine) stop.lineId = lineId;
    return stop;
  });
}

export function buildTrip(context: BoardContext, run: Run, hasLiveSource: boolean): TripReply {
  return {
    tripId: run.id,
    ...trainSummary(context, run),
    ...(context.feedStateOf(run) !== 'Timetable' && run.crowding),
    serviceDate: run.serviceDate,
    extra: run.extra,
    stops: buildTripStops(context, run),
    position: trainPosition(context, run, hasLiveSource),
    ...context.predictions.tracksOf(run),
    hints: context.predictions.hintsFor(run, context.now),
    alerts: alertsForRun(context, run),
    ...context.freshness,
  };
}

function isDueToBeRunning(context: BoardContext, run: Run): boolean {
  const last = lastServedStop(run);
  if (run.cancelled || !last) return false;
  return context.hasLeft(run, run.stopTimes[0]!) && !context.hasLeft(run, last);
}

export function buildActiveTrains(context: BoardContext, hasLiveSource: boolean): TrainsReply {
  const { timetable, now, liveRuns } = context;
  const planned = serviceDatesAround(timetable, now).flatMap((date) =>
    timetable
      .day(date)
      .runs.filter(
        ({ id, stopTimes }) =>
          stopTimes[0]!.departure < now && now <= stopTimes.at(-1)!.departure && !liveRuns.has(id),
      ),
  );
  const live = context.liveIndex.runs.filter(
    ({ stopTimes }) =>
      stopTimes[0]!.departure - now <= SHOW_BEFORE_START_MS && !stopTimes.at(-1)!.passed,
  );
  const trains: RadarTrain[] = [];
  let unlocatedCount = 0;
  for (const plan of [...live, ...planned]) {
    const run = context.currentRun(plan);
    const position = trainPosition(context, run, hasLiveSource);
    if (position) trains.push(Object.assign(position, trainSummary(context, run)));
    else if (isDueToBeRunning(context, run)) unlocatedCount += 1;
  }
  return { trains, unlocatedCount, ...context.freshness };
}

import type { RadarTrain, TrainPosition, TrainsReply, TripReply } from '@rail/shared/calls/trips';
import { touchesRun } from '../alerts/alerts';
import { rounded } from '../position/geometry';
import { AT_ORIGIN_MS, positionOf } from '../position/position';
import { datesAround, dayIndex } from '../runs/day-index';
import { isForRiders } from '../runs/progress';
import type { Run } from '../runs/run';
import type { Moment } from './moment';
import { arrivalOf, destinationOf, stationCall } from './rows';
import { currentAlerts } from './service-alerts';

/** A train as a whole: as at its next stop, or at its last once it has finished. */
function summary(moment: Moment, run: Run): Omit<RadarTrain, keyof TrainPosition> {
  const served = run.calls.filter((call) => isForRiders(call) && !call.skipped);
  const next = served.find((call) => !call.passed) ?? served.at(-1) ?? run.calls[0]!;
  const { status, delayMin } = stationCall(moment, run, next);
  const destination = destinationOf(moment, run);
  return { tripNumber: run.number, lineId: run.lineId, destination, status, delayMin };
}

/** Where there is a live feed, a train that it does not vouch for has likely arrived, or never ran. */
function trainPosition(moment: Moment, run: Run, hasLiveSource: boolean): TrainPosition | null {
  if (hasLiveSource && run.heardAt === null) return null;
  const position = positionOf(moment.timetable, run, moment.now);
  if (!position) return null;
  const { lat, lon, at, source } = position;
  return {
    tripId: run.id,
    lat: rounded(lat),
    lon: rounded(lon),
    reportedAt: moment.iso(at),
    source,
  };
}

export function trip(moment: Moment, run: Run, hasLiveSource: boolean): TripReply {
  const stops = run.calls.filter(isForRiders).map((call) => ({
    ...stationCall(moment, run, call),
    arrivesAt: arrivalOf(moment, run, call),
    passed: call.passed,
    official: call.listed || run.extra,
    pickUp: call.pickUp && call !== run.calls.at(-1),
    setDown: call.setDown,
  }));
  return {
    tripId: run.id,
    ...summary(moment, run),
    serviceDate: run.serviceDate,
    extra: run.extra,
    stops,
    position: trainPosition(moment, run, hasLiveSource),
    ...moment.outlook.tracksOf(run),
    hints: moment.outlook.hintsFor(run),
    alerts: currentAlerts(moment, (alert) => touchesRun(alert, run)),
    ...moment.freshness,
  };
}

export function activeTrains(moment: Moment, hasLiveSource: boolean): TrainsReply {
  const { timetable, now, liveRuns } = moment;
  const planned = datesAround(timetable, now).flatMap((date) =>
    dayIndex(timetable, date).runs.filter(
      ({ id, calls }) =>
        calls[0]!.departure < now && now <= calls.at(-1)!.departure && !liveRuns.has(id),
    ),
  );
  const live = moment.liveIndex.runs.filter(
    ({ calls }) => calls[0]!.departure - now <= AT_ORIGIN_MS && !calls.at(-1)!.passed,
  );
  const trains = [...live, ...planned].flatMap((plan) => {
    const run = moment.current(plan);
    const position = trainPosition(moment, run, hasLiveSource);
    return position ? { ...position, ...summary(moment, run) } : [];
  });
  return { trains, ...moment.freshness };
}

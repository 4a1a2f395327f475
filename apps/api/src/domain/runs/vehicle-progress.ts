import { POSITION_MAX_AGE_MS } from '@rail/shared/rules/freshness';
import { metresBetween, metresFromPath, type Point } from '../position/geometry';
import { pathBetweenStations, MAX_DISTANCE_FROM_SHAPE_METRES } from '../position/paths';
import type { ScheduledRun, Timetable } from '../timetable/timetable';
import type { AlignedStop } from './align-stops';
import type { TrainReport } from './feed-update';
import { isPassengerStop } from './progress';
import { resolveStationId, stationsById } from './stations';

/** A long platform, with some error in the GPS. */
const AT_STATION_METRES = 300;

/** Where a vehicle's position puts it among its run's stops. */
export interface VehicleProgress {
  at: number;
  /** The stop that it stands at, or is on its way to. */
  nextIndex: number;
  /** How many stops it has left. */
  leftCount: number;
  isStopped: boolean;
  /** GPS shows that it has yet to reach that stop. */
  isBetweenStops: boolean;
}

function isAtStation(timetable: Timetable, { plan }: AlignedStop, fix: Point): boolean {
  const station = stationsById(timetable).get(plan.stationId);
  return station !== undefined && metresBetween(station, fix) <= AT_STATION_METRES;
}

/** Of two visits to one place, the first that the train is not known to have left. */
function firstAhead(candidates: AlignedStop[]): AlignedStop | undefined {
  return candidates.find(({ before }) => !before?.passed || before.presumed) ?? candidates.at(-1);
}

function nextStopByGps(
  timetable: Timetable,
  run: ScheduledRun,
  all: AlignedStop[],
  fix: Point,
): AlignedStop | undefined {
  const stations = stationsById(timetable);
  const stops = all.filter(({ plan }) => isPassengerStop(plan) && stations.has(plan.stationId));
  const here = firstAhead(stops.filter((stop) => isAtStation(timetable, stop, fix)));
  if (here) return here;
  const legs = stops.slice(1).flatMap((end, index) => {
    const path = pathBetweenStations(
      timetable,
      run,
      stops[index]!.plan.stationId,
      end.plan.stationId,
    );
    // With no shape the path is a straight line, from which the real track can stray far.
    const slack = path.length === 2 ? metresBetween(path[0]!, path[1]!) / 4 : 0;
    const metres = metresFromPath(path, fix);
    return metres <= MAX_DISTANCE_FROM_SHAPE_METRES + slack ? { end, metres } : [];
  });
  const nearest = Math.min(...legs.map(({ metres }) => metres));
  return firstAhead(legs.filter(({ metres }) => metres < nearest + 50).map(({ end }) => end));
}

/**
 * Places a train by the stop that its position names or, with `useGps`, by its coordinates.
 * Where there are estimates, a position over two minutes old adds nothing to them.
 */
export function vehicleProgress(
  timetable: Timetable,
  run: ScheduledRun,
  stops: AlignedStop[],
  { at, feedAt = at, nextSeq, nextStopId, isStopped = false, fix }: TrainReport,
  useGps: boolean,
): VehicleProgress | undefined {
  if (!useGps && feedAt - at >= POSITION_MAX_AGE_MS) return undefined;
  // A moving vehicle's stop id is the stop behind it in some feeds, so estimates come before it.
  const stationId =
    useGps || isStopped ? resolveStationId(timetable, { stopId: nextStopId }) : undefined;
  const named =
    stops.find(({ plan, listed }) => listed && plan.seq === nextSeq) ??
    firstAhead(stops.filter(({ plan }) => plan.stationId === stationId));
  const next = named ?? (useGps && fix ? nextStopByGps(timetable, run, stops, fix) : undefined);
  if (!next) return undefined;

  const nextIndex = stops.indexOf(next);
  const isThere = (named && isStopped) || (fix !== undefined && isAtStation(timetable, next, fix));
  const reached = isThere && next === stops.at(-1) ? stops.length : nextIndex;
  // Only a sequence shows that the vehicle is on this run, and not still on its way to start it.
  const notDue =
    next.plan.seq === nextSeq ? -1 : stops.findIndex(({ plan }) => plan.departure > at);
  return {
    at,
    nextIndex,
    leftCount: notDue < 0 ? reached : Math.min(reached, notDue),
    isStopped: named !== undefined && isStopped,
    isBetweenStops: useGps && fix !== undefined && !isThere,
  };
}

import type { ConnectionChange, Connection, ConnectionLeg } from '@rail/shared/schemas/connections';
import { freshness } from '@rail/shared/schemas/departures';
import type { BoardContext } from '../boards/board-context';
import { buildDepartureRow } from '../boards/rows';
import { buildStopStatus, withProvenance } from '../boards/stop-status';
import { isServed } from '../runs/expected-times';
import type { Predictions } from '../history/predictions';
import type { Run } from '../runs/run';
import { withCachedJson } from '../cached-json';
import { weakMemoize } from '../weak-memoize';
import { changeSuccessHistory, pastVisitsToStation } from './change-history';
import { encodeConnectionId } from './connection-id';
import {
  arrivalSecondsAt,
  departureSecondsAt,
  toSeconds,
  type Itinerary,
  type ItineraryRide,
} from './search-run';
import type { TransferRules } from './transfer-rules';

export interface StationPair {
  fromStationId: string;
  toStationId: string;
}

export const currentRunOfRide = (context: BoardContext, { run }: ItineraryRide): Run =>
  context.currentRun(run.unpack());

/** Whether a ride's train has left the stop at `index`, as its board has it. */
export function hasRideLeftStop(
  context: BoardContext,
  ride: ItineraryRide,
  index: number,
): boolean {
  const run = currentRunOfRide(context, ride);
  return context.hasLeft(run, run.stopTimes[index]!);
}

const wholeMinutes = (seconds: number): number => Math.floor(seconds / 60);

/** The times that the search went by. A stop that is not served has only its scheduled ones. */
function timesOf(ride: ItineraryRide, { stopTimes }: Run): { departure: number; arrival: number } {
  const [on, off] = [stopTimes[ride.from]!, stopTimes[ride.to]!];
  return {
    departure: isServed(on) ? departureSecondsAt(ride.run, ride.from) : toSeconds(on.departure),
    arrival: isServed(off) ? arrivalSecondsAt(ride.run, ride.to) : toSeconds(off.arrival),
  };
}

function buildLeg(context: BoardContext, ride: ItineraryRide, run: Run): ConnectionLeg {
  const [on, off] = [run.stopTimes[ride.from]!, run.stopTimes[ride.to]!];
  const { departure, arrival } = timesOf(ride, run);
  const status = withProvenance(context, run, off, buildStopStatus(context, run, off, 'arrival'));
  const { seq, scheduledAt, estimatedAt, delayMin, track, trackPredicted } = status;
  const boarding = { run, index: ride.from, departure: on.departure };
  const leg = buildDepartureRow(context, boarding, off.stationId) as ConnectionLeg;
  leg.fromStationId = on.stationId;
  leg.toStationId = off.stationId;
  leg.departsAt = context.toIso(departure * 1000, on.stationId);
  leg.arrivesAt = context.toIso(arrival * 1000, off.stationId);
  leg.arrivalSkipped = off.skipped;
  leg.arrival = {
    seq,
    scheduledAt,
    estimatedAt,
    delayMin,
    track,
    trackPredicted,
    passed: off.passed,
  };
  return leg;
}

const FEED_STATES = freshness.shape.feed.options;
const legCache = weakMemoize<Predictions, (run: Run) => Map<number, ConnectionLeg>>(() =>
  weakMemoize(() => new Map()),
);

/** Replies share a leg as they do a board's row: until its run, the predictions or its age change. */
function cachedLeg(context: BoardContext, ride: ItineraryRide, run: Run): ConnectionLeg {
  const legs = legCache(context.predictions)(run);
  const stops = ride.from * run.stopTimes.length + ride.to;
  const key = stops * FEED_STATES.length + FEED_STATES.indexOf(context.feedStateOf(run));
  let leg = legs.get(key);
  if (!leg) legs.set(key, (leg = withCachedJson(buildLeg(context, ride, run))));
  return leg;
}

interface CurrentRide {
  ride: ItineraryRide;
  run: Run;
}

function buildChange(
  context: BoardContext,
  rules: TransferRules,
  { ride: first, run: firstRun }: CurrentRide,
  { ride: second, run: secondRun }: CurrentRide,
): ConnectionChange {
  const [off, on] = [firstRun.stopTimes[first.to]!, secondRun.stopTimes[second.from]!];
  const needed = rules.secondsToChange(first.run, first.to, second.run, second.from);
  const wait = timesOf(second, secondRun).departure - timesOf(first, firstRun).arrival;
  return {
    stationId: off.stationId,
    toStationId: on.stationId,
    timed: rules.isTimed(first.run, first.to, second.run, second.from),
    waitMin: wholeMinutes(wait),
    spareMin: wholeMinutes(wait - needed),
    plannedSpareMin: wholeMinutes(toSeconds(on.departure - off.arrival) - needed),
    status: wait >= needed ? 'Ok' : wait >= 0 ? 'Tight' : 'Missed',
    // Past runs are paired by their service date.
    history:
      firstRun.serviceDate === secondRun.serviceDate
        ? changeSuccessHistory(
            pastVisitsToStation(context.predictions.historyOf(firstRun), off.stationId),
            pastVisitsToStation(context.predictions.historyOf(secondRun), on.stationId),
            needed,
          )
        : null,
  };
}

export function buildConnection(
  context: BoardContext,
  rules: TransferRules,
  { fromStationId, toStationId }: StationPair,
  { rides, walkBefore, walkAfter }: Itinerary,
): Connection {
  const current = rides.map((ride) => ({ ride, run: currentRunOfRide(context, ride) }));
  const legs = current.map(({ ride, run }) => cachedLeg(context, ride, run));
  const timeAt = (stationId: string, trainTime: string, walk: number): string =>
    walk === 0 ? trainTime : context.toIso(Date.parse(trainTime) + walk * 1000, stationId);
  return {
    id: encodeConnectionId(fromStationId, toStationId, legs),
    departsAt: timeAt(fromStationId, legs[0]!.departsAt, -walkBefore),
    arrivesAt: timeAt(toStationId, legs.at(-1)!.arrivesAt, walkAfter),
    walkBeforeMin: Math.ceil(walkBefore / 60),
    walkAfterMin: Math.ceil(walkAfter / 60),
    legs,
    changes: current.slice(1).map((next, at) => buildChange(context, rules, current[at]!, next)),
  };
}

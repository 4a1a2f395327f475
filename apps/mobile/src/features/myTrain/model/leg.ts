import { findSavedStopInTrip } from '@rail/shared/rules/find-stop';
import { asArrival, isConfirmedDeparted } from '@rail/shared/rules/status';
import type { Connection, TrainConnectionCheckReply } from '@rail/shared/schemas/connections';
import type { StopTimeReply } from '@rail/shared/schemas/departures';
import type { TripReply, TripStop } from '@rail/shared/schemas/trips';
import type { StationIndex } from '@/api/stations';
import { expectedAt } from '@/lib/staleness';
import type { LegStatus, PinnedLeg } from '@/storage/myTrain';

const MINUTE = 60_000;

/** A train can stand open at its first station for about this long. */
const BOARDING_OPENS_MS = 30 * MINUTE;

/** How long past its last known arrival a leg stays: one that seems over, and one that may not be. */
const RETAIN_AFTER_ARRIVAL_MS = { over: 30 * MINUTE, unknown: 120 * MINUTE };

export type NewLeg = Omit<PinnedLeg, 'id' | 'boarded'>;

/** A leg's ends in a reply. One is undefined when the train no longer has that stop. */
export interface LegStops {
  from: TripStop | undefined;
  to: TripStop | undefined;
}

export function legStops(leg: PinnedLeg, trip: TripReply, stationIndex?: StationIndex): LegStops {
  return {
    from: findSavedStopInTrip(trip, leg.fromStationId, leg.fromSeq, stationIndex),
    to: findSavedStopInTrip(trip, leg.toStationId, leg.toSeq, stationIndex),
  };
}

/** Where the rider boards until the train has left it, and then their arrival. */
export function currentStop({ from, to }: LegStops): TripStop | undefined {
  return from && !from.passed ? from : to && asArrival(to);
}

function postedTrack({ track, trackPredicted }: StopTimeReply): string | null {
  return trackPredicted ? null : track;
}

function disruptionOf(trip: TripReply, { from, to }: LegStops): LegStatus['disruption'] {
  if (trip.status === 'Cancelled' && to?.status !== 'Departed') return 'cancelled';
  if (!to || to.status === 'Cancelled') return 'skipsTo';
  return !from || from.status === 'Cancelled' ? 'skipsFrom' : null;
}

export function legStatus(trip: TripReply, stops: LegStops): LegStatus {
  return {
    disruption: disruptionOf(trip, stops),
    track: stops.from && !stops.from.passed ? postedTrack(stops.from) : null,
    delayMin: currentStop(stops)?.delayMin ?? 0,
  };
}

/** Whether the leg's train has left a station that the broken connection did not reach in time. */
export function isLegMissed(
  leg: PinnedLeg,
  { from }: LegStops,
  check: TrainConnectionCheckReply | undefined,
): boolean {
  if (leg.boarded || !from?.passed || !check?.problem) return false;
  const { kind, legIndex } = check.problem;
  const index = check.connection.legs.findIndex(({ tripId }) => tripId === leg.tripId);
  return kind === 'MissedChange' ? index >= legIndex : kind !== 'TightChange' && index > legIndex;
}

function legTimes(
  scheduledAt: string,
  arrivesAt: string,
): Pick<NewLeg, 'date' | 'startMs' | 'endMs' | 'arrivesAt'> {
  return {
    date: scheduledAt.slice(0, 10),
    startMs: Date.parse(scheduledAt),
    endMs: Date.parse(arrivesAt),
    arrivesAt,
  };
}

export function tripLeg(trip: TripReply, from: TripStop, to: TripStop): NewLeg {
  return {
    tripId: trip.tripId,
    tripNumber: from.tripNumber ?? trip.tripNumber,
    lineId: from.lineId ?? trip.lineId,
    fromStationId: from.stationId,
    fromSeq: from.seq,
    toStationId: to.stationId,
    toSeq: to.seq,
    ...legTimes(from.scheduledAt, to.arrivesAt),
    stationIds: trip.stops.map(({ stationId }) => stationId),
    announced: legStatus(trip, { from, to }),
  };
}

/**
 * What pinning a train follows: the rider's stops where they are known, and otherwise its next stop
 * and its last. Undefined when that ride is over.
 */
export function defaultLeg(trip: TripReply, stops: LegStops): NewLeg | undefined {
  const to =
    stops.to ?? trip.stops.findLast((stop) => stop.setDown && !stop.skipped) ?? trip.stops.at(-1);
  if (!to || to.passed) return undefined;
  const before = trip.stops.filter(({ seq }) => seq < to.seq);
  const served = before.filter((stop) => !stop.skipped);
  const from =
    before.find((stop) => stop === stops.from) ??
    served.find((stop) => !stop.passed) ??
    served.at(-1);
  return from && tripLeg(trip, from, to);
}

export function connectionLegs({ id, legs }: Connection): NewLeg[] {
  return legs
    .filter(({ arrival }) => !arrival.passed)
    .map((leg) => ({
      connectionId: id,
      tripId: leg.tripId,
      tripNumber: leg.tripNumber,
      lineId: leg.lineId,
      fromStationId: leg.fromStationId,
      fromSeq: leg.seq,
      toStationId: leg.toStationId,
      toSeq: leg.arrival.seq,
      ...legTimes(leg.scheduledAt, leg.arrivesAt),
      announced: {
        disruption: null,
        track: postedTrack(leg),
        delayMin: (leg.status === 'Departed' ? leg.arrival : leg).delayMin,
      },
    }));
}

/** Whether the rider can be on the train by now, having boarded at this stop. */
export function canHaveBoarded(stop: TripStop, nowMs: number): boolean {
  const leavesMs = Math.min(Date.parse(stop.scheduledAt), Date.parse(expectedAt(stop)));
  return stop.passed || leavesMs - nowMs <= BOARDING_OPENS_MS;
}

interface LegProgress {
  leg: PinnedLeg;
  /** `expired` means that its time is well past, and that no arrival was reported. */
  state: 'running' | 'arrived' | 'expired';
}

/** A leg after a poll: the reply, `notFound` when the server has no such train, or `unreachable`. */
export function advanceLeg(
  saved: PinnedLeg,
  trip: TripReply | 'notFound' | 'unreachable',
  nowMs: number,
  stationIndex?: StationIndex,
): LegProgress {
  const unlessPast = (leg: PinnedLeg, seemsOver: boolean): LegProgress => ({
    leg,
    state:
      nowMs > leg.endMs + RETAIN_AFTER_ARRIVAL_MS[seemsOver ? 'over' : 'unknown']
        ? 'expired'
        : 'running',
  });
  if (typeof trip === 'string') return unlessPast(saved, trip === 'notFound');

  const { to } = legStops(saved, trip, stationIndex);
  if (!to || to.status === 'Cancelled') return unlessPast(saved, true);
  const endMs = Date.parse(to.arrivesAt);
  // The timetable's time never replaces a later estimate.
  const outdated = to.estimatedAt === null && endMs < saved.endMs;
  const leg = {
    ...saved,
    ...(!outdated && { endMs, arrivesAt: to.arrivesAt }),
    stationIds: trip.stops.map(({ stationId }) => stationId),
  };
  return isConfirmedDeparted(to) ? { leg, state: 'arrived' } : unlessPast(leg, to.passed);
}

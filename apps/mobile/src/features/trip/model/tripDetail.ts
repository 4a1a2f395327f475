import { isOutage } from '@rail/shared/rules/freshness';
import { toLastKnownTrip } from '@rail/shared/rules/last-known';
import type { ServiceAlert } from '@rail/shared/schemas/alerts';
import type { StopChangeHint } from '@rail/shared/schemas/history';
import type { TripReply, TripStop } from '@rail/shared/schemas/trips';
import { nextStopOf } from '@/components/rail/trainProgress';
import type { Staleness } from '@/lib/staleness';

/** Where the rider opened the train from, and where they are going. */
export interface RiderStations {
  stationId?: string;
  seq?: number;
  toId?: string;
}

export type StopProgress = 'passed' | 'next' | 'upcoming';

/** One line of the timeline. A possible stop sits between official ones, and is never one. */
export type TimelineEntry =
  | { kind: 'stop'; stop: TripStop; progress: StopProgress; hint: StopChangeHint | undefined }
  | { kind: 'possible'; hint: StopChangeHint };

export interface TripDetail {
  /** With only what may still be claimed of it. */
  trip: TripReply;
  boarding: TripStop | undefined;
  alighting: TripStop | undefined;
  /** The rider's station is not an official stop, but the train may stop there. */
  possibleBoarding: StopChangeHint | undefined;
  /** The same for their destination. */
  possibleAlighting: StopChangeHint | undefined;
  /** The official stop whose time matters most to the rider now. */
  focus: TripStop;
  /** Those about the rider's own stations come first. */
  hints: StopChangeHint[];
  /** The hints' evidence may lack the latest trains: the reply is old, or the feed is down. */
  hintsOutdated: boolean;
  entries: TimelineEntry[];
  /** The entry at which the timeline opens. */
  initialIndex: number;
}

/** On a loop, the visit that was tapped, or else the first that is still to come. */
function findBoardingStop(
  stops: TripStop[],
  { stationId, seq }: RiderStations,
): TripStop | undefined {
  const visits = stops.filter((stop) => stop.stationId === stationId);
  return (
    visits.find((stop) => stop.seq === seq) ?? visits.find((stop) => !stop.passed) ?? visits[0]
  );
}

function timelineOf({ stops, hints }: TripReply, next: TripStop | undefined): TimelineEntry[] {
  const official = stops.map((stop): TimelineEntry => ({
    kind: 'stop',
    stop,
    progress: stop.passed ? 'passed' : stop === next ? 'next' : 'upcoming',
    hint: hints.find(({ kind, seq }) => kind === 'MaySkip' && seq === stop.seq),
  }));
  const possible = hints
    .filter(({ kind }) => kind === 'MayAdd')
    .map((hint): TimelineEntry => ({ kind: 'possible', hint }));
  // A possible stop has the `seq` of the stop before it, and so sorts after that one.
  return [...official, ...possible].sort(
    (a, b) =>
      timelineEntryStop(a).seq - timelineEntryStop(b).seq ||
      Number(a.kind === 'possible') - Number(b.kind === 'possible'),
  );
}

export function timelineEntryStop(entry: TimelineEntry): { stationId: string; seq: number } {
  return entry.kind === 'stop' ? entry.stop : entry.hint;
}

/** Leaves out alerts that name only stations before the rider gets on, or after they get off. */
function alertsOnTheWay(
  { alerts, stops }: TripReply,
  fromSeq = -Infinity,
  toSeq = Infinity,
): ServiceAlert[] {
  const ridden = stops.filter(({ seq }) => seq >= fromSeq && seq <= toSeq);
  const namesAny = ({ stationIds }: ServiceAlert, some: TripStop[]): boolean =>
    some.some(({ stationId }) => stationIds.includes(stationId));
  return alerts.filter(
    (alert) => alert.tripIds?.length || !namesAny(alert, stops) || namesAny(alert, ridden),
  );
}

/** Undefined for a train that has no stop for riders. */
export function tripDetailOf(
  reply: TripReply,
  riderStations: RiderStations,
  staleness: Staleness,
): TripDetail | undefined {
  const aged = toLastKnownTrip(reply, staleness);
  const { stops } = aged;
  const next = nextStopOf(aged);
  const boarding = findBoardingStop(stops, riderStations);
  const possibleBoarding = boarding
    ? undefined
    : aged.hints.find(
        ({ kind, stationId }) => kind === 'MayAdd' && stationId === riderStations.stationId,
      );
  const fromSeq = (boarding ?? possibleBoarding)?.seq;
  const alighting = stops.find(
    (stop) =>
      stop.stationId === riderStations.toId && stop.setDown && stop.seq > (fromSeq ?? -Infinity),
  );
  const possibleAlighting = alighting
    ? undefined
    : aged.hints.find(
        ({ kind, stationId, seq }) =>
          kind === 'MayAdd' && stationId === riderStations.toId && seq >= (fromSeq ?? -Infinity),
      );
  const onwardStop = possibleAlighting ? next : alighting;
  const riderStop = boarding && !boarding.passed ? boarding : (onwardStop ?? boarding);
  const focus = riderStop ?? next ?? stops.find((stop) => !stop.passed) ?? stops.at(-1);
  if (!focus) return undefined;

  const fromStop = stops.find(({ seq }) => seq === fromSeq);
  const trip = {
    ...aged,
    tripNumber: fromStop?.tripNumber ?? aged.tripNumber,
    lineId: fromStop?.lineId ?? aged.lineId,
    position: staleness.outdated ? null : aged.position,
    alerts: alertsOnTheWay(aged, fromSeq, (alighting ?? possibleAlighting)?.seq),
  };
  const entries = timelineOf(trip, next);
  const initialIndex = entries.findIndex((entry) =>
    possibleBoarding
      ? entry.hint === possibleBoarding
      : entry.kind === 'stop' && entry.stop === (boarding ?? focus),
  );
  const isRiderStation = ({ stationId }: StopChangeHint): number =>
    Number(stationId === riderStations.stationId || stationId === riderStations.toId);
  const hints = [...trip.hints].sort((a, b) => isRiderStation(b) - isRiderStation(a));
  return {
    trip,
    boarding,
    alighting,
    possibleBoarding,
    possibleAlighting,
    focus,
    hints,
    hintsOutdated: staleness.outdated || isOutage(staleness),
    entries,
    initialIndex,
  };
}

/**
 * For a train opened with no station, as from the radar: the rider's From and To, where the train
 * has still to reach them, in whichever order it does.
 */
export function riderStationsOnTrip(
  { stops }: TripReply,
  { fromId, toId }: { fromId?: string; toId?: string },
): RiderStations {
  const ahead = stops.filter((stop) => !stop.passed);
  const first = ahead.find(({ stationId }) => stationId === fromId || stationId === toId);
  if (!first) return {};
  const otherId = first.stationId === fromId ? toId : fromId;
  const goesOn = ahead.some(({ stationId }) => stationId === otherId);
  return goesOn || first.stationId === fromId
    ? { stationId: first.stationId, toId: otherId }
    : { toId };
}

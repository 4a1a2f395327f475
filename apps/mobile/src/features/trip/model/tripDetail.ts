import type { StopChangeHint } from '@rail/shared/schemas/history';
import type { TripReply, TripStop } from '@rail/shared/schemas/trips';
import { withoutStaleStatus, type Staleness } from '@/lib/staleness';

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
  /** The train's next stop. None once it has finished, or when it is cancelled. */
  next: TripStop | undefined;
  /** The stop whose time matters most to the rider now. */
  focus: TripStop;
  /** Those about the rider's own stations come first. */
  hints: StopChangeHint[];
  entries: TimelineEntry[];
  /** The entry at which the timeline opens. */
  initialIndex: number;
}

function withoutStaleData(trip: TripReply, staleness: Staleness): TripReply {
  const stops = trip.stops.map((stop) => withoutStaleStatus(stop, staleness));
  const { status, delayMin } = nextStop(stops) ?? trip;
  return { ...trip, stops, status, delayMin, position: staleness.kept ? null : trip.position };
}

function nextStop(stops: TripStop[]): TripStop | undefined {
  return stops.find((stop) => !stop.passed && stop.status !== 'Cancelled');
}

/** On a loop, the call that was tapped, or else the first that is still to come. */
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
      positionOf(a).seq - positionOf(b).seq ||
      Number(a.kind === 'possible') - Number(b.kind === 'possible'),
  );
}

export function positionOf(entry: TimelineEntry): { stationId: string; seq: number } {
  return entry.kind === 'stop' ? entry.stop : entry.hint;
}

/** Undefined for a train that has no stop for riders. */
export function tripDetailOf(
  reply: TripReply,
  riderStations: RiderStations,
  staleness: Staleness,
): TripDetail | undefined {
  const trip = withoutStaleData(reply, staleness);
  const { stops } = trip;
  const next = nextStop(stops);
  const boarding = findBoardingStop(stops, riderStations);
  const alighting = stops.find(
    (stop) =>
      stop.stationId === riderStations.toId &&
      stop.setDown &&
      stop.seq > (boarding?.seq ?? -Infinity),
  );
  const riderStop = boarding?.passed ? (alighting ?? boarding) : boarding;
  const focus = riderStop ?? next ?? (trip.status === 'Cancelled' ? stops[0] : stops.at(-1));
  if (!focus) return undefined;

  const entries = timelineOf(trip, next);
  const hintIndex = entries.findIndex(
    (entry) =>
      !boarding && entry.kind === 'possible' && entry.hint.stationId === riderStations.stationId,
  );
  const initialIndex =
    hintIndex >= 0
      ? hintIndex
      : entries.findIndex((entry) => entry.kind === 'stop' && entry.stop === (boarding ?? focus));
  const isRiderStation = ({ stationId }: StopChangeHint): number =>
    Number(stationId === riderStations.stationId || stationId === riderStations.toId);
  const hints = [...trip.hints].sort((a, b) => isRiderStation(b) - isRiderStation(a));
  return { trip, boarding, alighting, next, focus, hints, entries, initialIndex };
}

export type TrainProgress =
  | { kind: 'cancelled' | 'finished' }
  | { kind: 'waiting' | 'seen' | 'lastSeen' | 'planned'; stationId: string };

/** Where the train is, and on whose word. */
export function trainProgressOf({ trip, next }: TripDetail, { kept }: Staleness): TrainProgress {
  if (!next) return { kind: trip.status === 'Cancelled' ? 'cancelled' : 'finished' };
  const { stationId } = next;
  if (!trip.stops.some((stop) => stop.passed)) return { kind: 'waiting', stationId };
  if (kept) return { kind: 'lastSeen', stationId };
  return { kind: next.status === 'Scheduled' ? 'planned' : 'seen', stationId };
}

import type { StopChangeHint } from '@rail/shared/calls/history';
import type { TripReply, TripStop } from '@rail/shared/calls/trips';
import { aged, type Standing } from '@/features/departures/model/standing';

/** Where the rider opened the train from, and where they are going. */
export interface RiderEnds {
  stationId?: string;
  seq?: number;
  toId?: string;
}

export type Progress = 'passed' | 'next' | 'upcoming';

/** One line of the timeline. A possible stop sits between official ones, and is never one. */
export type TimelineEntry =
  | { kind: 'stop'; stop: TripStop; progress: Progress; hint: StopChangeHint | undefined }
  | { kind: 'possible'; hint: StopChangeHint };

export interface Journey {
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
  opensAt: number;
}

function agedTrip(trip: TripReply, standing: Standing): TripReply {
  const stops = trip.stops.map((stop) => aged(stop, standing));
  const { status, delayMin } = nextStop(stops) ?? trip;
  return { ...trip, stops, status, delayMin, position: standing.kept ? null : trip.position };
}

function nextStop(stops: TripStop[]): TripStop | undefined {
  return stops.find((stop) => !stop.passed && stop.status !== 'Cancelled');
}

/** On a loop, the call that was tapped, or else the first that is still to come. */
function callAt(stops: TripStop[], { stationId, seq }: RiderEnds): TripStop | undefined {
  const calls = stops.filter((stop) => stop.stationId === stationId);
  return calls.find((stop) => stop.seq === seq) ?? calls.find((stop) => !stop.passed) ?? calls[0];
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
      placeOf(a).seq - placeOf(b).seq ||
      Number(a.kind === 'possible') - Number(b.kind === 'possible'),
  );
}

export function placeOf(entry: TimelineEntry): { stationId: string; seq: number } {
  return entry.kind === 'stop' ? entry.stop : entry.hint;
}

/** Undefined for a train that has no stop for riders. */
export function journeyOf(
  reply: TripReply,
  ends: RiderEnds,
  standing: Standing,
): Journey | undefined {
  const trip = agedTrip(reply, standing);
  const { stops } = trip;
  const next = nextStop(stops);
  const boarding = callAt(stops, ends);
  const alighting = stops.find(
    (stop) =>
      stop.stationId === ends.toId && stop.setDown && stop.seq > (boarding?.seq ?? -Infinity),
  );
  const riders = boarding?.passed ? (alighting ?? boarding) : boarding;
  const focus = riders ?? next ?? (trip.status === 'Cancelled' ? stops[0] : stops.at(-1));
  if (!focus) return undefined;

  const entries = timelineOf(trip, next);
  const hinted = entries.findIndex(
    (entry) => !boarding && entry.kind === 'possible' && entry.hint.stationId === ends.stationId,
  );
  const opensAt =
    hinted >= 0
      ? hinted
      : entries.findIndex((entry) => entry.kind === 'stop' && entry.stop === (boarding ?? focus));
  const isOwn = ({ stationId }: StopChangeHint): number =>
    Number(stationId === ends.stationId || stationId === ends.toId);
  const hints = [...trip.hints].sort((a, b) => isOwn(b) - isOwn(a));
  return { trip, boarding, alighting, next, focus, hints, entries, opensAt };
}

export type Whereabouts =
  | { kind: 'cancelled' | 'finished' }
  | { kind: 'waiting' | 'seen' | 'lastSeen' | 'planned'; stationId: string };

/** Where the train is, and on whose word. */
export function whereaboutsOf({ trip, next }: Journey, { kept }: Standing): Whereabouts {
  if (!next) return { kind: trip.status === 'Cancelled' ? 'cancelled' : 'finished' };
  const { stationId } = next;
  if (!trip.stops.some((stop) => stop.passed)) return { kind: 'waiting', stationId };
  if (kept) return { kind: 'lastSeen', stationId };
  return { kind: next.status === 'Scheduled' ? 'planned' : 'seen', stationId };
}

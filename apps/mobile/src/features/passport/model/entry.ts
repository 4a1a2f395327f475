import { calendarDate } from '@rail/shared/schemas/envelope';
import type { Station } from '@rail/shared/schemas/stations';
import type { IssuedTicket } from '@rail/shared/schemas/tickets';
import type { TripReply, TripStop } from '@rail/shared/schemas/trips';
import { findStop } from '@rail/shared/rules/find-stop';
import { z } from 'zod';

const ride = z.object({
  /** A ticket's own id, for the ride that it stands for. */
  id: z.string(),
  /** Null for an activated ticket, which names no train. */
  tripId: z.string().nullable(),
  lineId: z.string().nullable(),
  /** The name as printed, where a ticket's station is not in the timetable. */
  fromStationId: z.string(),
  toStationId: z.string(),
  date: calendarDate,
  startMs: z.number(),
  endMs: z.number(),
});

export const passportEntrySchema = z.discriminatedUnion('state', [
  ride.extend({ state: z.literal('riding'), tripId: z.string(), toSeq: z.number() }),
  ride.extend({ state: z.literal('completed') }),
  // Only the id stays, so that a ticket still on the phone does not bring its ride back.
  z.object({ state: z.literal('deleted'), id: z.string() }),
]);
export type PassportEntry = z.infer<typeof passportEntrySchema>;
export type TrackedRide = Extract<PassportEntry, { state: 'riding' }>;
export type CompletedRide = Extract<PassportEntry, { state: 'completed' }>;

export function newTrackedRide(
  id: string,
  trip: TripReply,
  from: TripStop,
  to: TripStop,
): TrackedRide {
  const leavesAt = from.estimatedAt ?? from.scheduledAt;
  return {
    state: 'riding',
    id,
    tripId: trip.tripId,
    lineId: trip.lineId,
    fromStationId: from.stationId,
    toStationId: to.stationId,
    toSeq: to.seq,
    date: leavesAt.slice(0, 10),
    startMs: Date.parse(leavesAt),
    endMs: Date.parse(to.arrivesAt),
  };
}

/**
 * A tracked ride after the latest word on its train, or null when it will never be completed.
 * The server forgets a train some time after its run, and the rider's word then stands.
 */
export function advanceRide(
  trackedRide: TrackedRide,
  trip: TripReply | 'forgotten',
  nowMs: number,
): PassportEntry | null {
  const { toSeq, ...rest } = trackedRide;
  if (trip === 'forgotten')
    return nowMs > trackedRide.endMs ? { ...rest, state: 'completed' } : trackedRide;
  const stop = findStop(trip, trackedRide.toStationId, toSeq);
  if (!stop || stop.skipped || stop.status === 'Cancelled') return null;
  const endMs = Date.parse(stop.arrivesAt);
  return stop.passed ? { ...rest, endMs, state: 'completed' } : { ...trackedRide, endMs };
}

const normalizeName = (name: string): string => name.toLowerCase().replace(/[\s.,'’-]+/g, '');

type Activation = Pick<IssuedTicket, 'id' | 'origin' | 'destination' | 'activatedAt' | 'status'>;

/** The ride that a ticket stands for. Its line is known only when just one serves both ends. */
export function ticketRide(ticket: Activation, stations: readonly Station[]): CompletedRide | null {
  const { id, origin, destination, activatedAt, status } = ticket;
  if (activatedAt === null || status === 'Refunded') return null;
  const [from, to] = [origin, destination].map((printed) =>
    stations.find(({ name }) => normalizeName(name) === normalizeName(printed)),
  );
  const lineIds = from?.lineIds.filter((lineId) => to?.lineIds.includes(lineId)) ?? [];
  return {
    state: 'completed',
    id,
    tripId: null,
    lineId: lineIds.length === 1 ? lineIds[0]! : null,
    fromStationId: from?.id ?? origin,
    toStationId: to?.id ?? destination,
    date: activatedAt.slice(0, 10),
    startMs: Date.parse(activatedAt),
    endMs: Date.parse(activatedAt),
  };
}

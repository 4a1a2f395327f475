import { calendarDate } from '@rail/shared/schemas/envelope';
import type { Station } from '@rail/shared/schemas/stations';
import type { IssuedTicket } from '@rail/shared/schemas/tickets';
import { z } from 'zod';

const ride = z.object({
  /** A ticket's own id, for the ride that it stands for. */
  id: z.string(),
  /** Null for an activated ticket, which names no train. */
  tripId: z.string().nullable(),
  tripNumber: z.string().optional(),
  lineId: z.string().nullable(),
  /** The name as printed, where a ticket's station is not in the timetable. */
  fromStationId: z.string(),
  toStationId: z.string(),
  date: calendarDate,
  startMs: z.number(),
  endMs: z.number(),
  /** Every stop of a tracked ride's train, in order. 0.2.0 did not store it. */
  stationIds: z.array(z.string()).optional(),
  /** The ticket is also good from its destination to its origin. */
  eitherDirection: z.boolean().optional(),
});

/** An unconfirmed ride was boarded, but no arrival was reported. The rider says whether it counts. */
export const recordedRide = ride.extend({ state: z.enum(['completed', 'unconfirmed']) });

export const passportEntrySchema = z.discriminatedUnion('state', [
  // Written by 0.2.0. It moves to the "My train" store when the app starts.
  ride.extend({ state: z.literal('riding'), tripId: z.string(), toSeq: z.number() }),
  recordedRide,
  // Only the id stays, so that a ticket still on the phone does not bring its ride back.
  z.object({ state: z.literal('deleted'), id: z.string() }),
]);
export type PassportEntry = z.infer<typeof passportEntrySchema>;
export type RecordedRide = z.infer<typeof recordedRide>;

const normalizeName = (name: string): string => name.toLowerCase().replace(/[\s.,'’-]+/g, '');

type Activation = Pick<
  IssuedTicket,
  | 'id'
  | 'origin'
  | 'destination'
  | 'activatedAt'
  | 'status'
  | 'originId'
  | 'destinationId'
  | 'eitherDirection'
>;

/** The ride that a ticket stands for. Its line is known only when just one serves both ends. */
export function rideFromTicket(
  ticket: Activation,
  stations: readonly Station[],
): RecordedRide | null {
  const { id, origin, destination, activatedAt, status, eitherDirection } = ticket;
  if (activatedAt === null || status === 'Refunded') return null;
  const find = (stationId: string | undefined, printed: string): Station | undefined =>
    stations.find((station) => station.id === stationId) ??
    stations.find(({ name }) => normalizeName(name) === normalizeName(printed));
  const [from, to] = [find(ticket.originId, origin), find(ticket.destinationId, destination)];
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
    eitherDirection,
  };
}

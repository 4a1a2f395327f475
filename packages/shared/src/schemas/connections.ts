import { z } from 'zod';
import { boardReply, freshness, stopTimeReply } from './departures';
import { calendarDate, isoInstant } from './envelope';

/** One train of a connection: its board row where the rider gets on, and where they get off. */
const connectionLeg = boardReply.shape.departures.element.extend({
  fromStationId: z.string(),
  toStationId: z.string(),
  /** The estimates, or the scheduled times where there are none. */
  departsAt: isoInstant,
  arrivesAt: isoInstant,
  /** The stop at `toStationId`. Its times and delay are those of the arrival. */
  arrival: stopTimeReply
    .pick({
      seq: true,
      scheduledAt: true,
      estimatedAt: true,
      delayMin: true,
      track: true,
      trackPredicted: true,
    })
    .extend({ passed: z.boolean() }),
});
export type ConnectionLeg = z.infer<typeof connectionLeg>;

/** A change of trains. Its tracks are the earlier leg's `arrival.track` and the later one's `track`. */
const change = z.object({
  stationId: z.string(),
  /** Where the next train leaves from. It differs from `stationId` when the rider walks. */
  toStationId: z.string(),
  /** The timetable plans the two trains to meet, so the change needs no margin. */
  timed: z.boolean(),
  /** From the arrival to the departure, rounded down. */
  waitMin: z.number(),
  /** The wait less the time that the change takes. A delay can make it negative. */
  spareMin: z.number(),
  /** The same by the timetable alone. */
  plannedSpareMin: z.number(),
  /**
   * `Tight` leaves less time than the change takes. With `Missed`, the next train leaves before
   * the rider arrives. A search gives only `Ok`.
   */
  status: z.enum(['Ok', 'Tight', 'Missed']),
  /** On how many of the last recorded `days` there was time for it. Null with too few days. */
  history: z.object({ made: z.number(), days: z.number() }).nullable(),
});
export type ConnectionChange = z.infer<typeof change>;

/** One way from a station to another, on one train or several. */
export const connection = z.object({
  /** Opaque and safe in a URL. Delays do not change it. */
  id: z.string(),
  /** From the first station and at the last, walks included. */
  departsAt: isoInstant,
  arrivesAt: isoInstant,
  /** A walk to the first train's station, and from the last one's. Usually 0. */
  walkBeforeMin: z.number(),
  walkAfterMin: z.number(),
  legs: z.array(connectionLeg),
  /** `changes[n]` lies between `legs[n]` and `legs[n + 1]`. */
  changes: z.array(change),
});
export type Connection = z.infer<typeof connection>;

/** GET /v1/connections?from=&to=, with `departAt=` or `arriveBy=`. */
export const connectionsReply = freshness.extend({
  /** In the order of leaving. Direct trains are among them. */
  connections: z.array(connection),
  /** The search went through all its 24 hours, and did not stop at the first few results. */
  exhaustive: z.boolean().optional(),
});
export type ConnectionsReply = z.infer<typeof connectionsReply>;

/** GET /v1/connections/day?from=&to=&date=: one day's plan, on to the end of its night. */
export const dayConnectionsReply = z.object({
  date: calendarDate,
  today: calendarDate,
  connections: z.array(connection),
});
export type DayConnectionsReply = z.infer<typeof dayConnectionsReply>;

/** The first thing that stands in the way of a connection. */
const connectionProblem = z.object({
  kind: z.enum(['TightChange', 'MissedChange', 'Cancelled', 'Skipped']),
  /** The leg that may not be ridden as planned. */
  legIndex: z.number(),
  stationId: z.string(),
});
export type ConnectionProblem = z.infer<typeof connectionProblem>;

/** GET /v1/connections/check?id=: a connection as it stands now, also once it is under way. */
export const trainConnectionCheckReply = freshness.extend({
  connection,
  problem: connectionProblem.nullable(),
  /** With a problem: the quickest way that is left. It begins with the legs already ridden. */
  alternative: connection.nullable(),
});
export type TrainConnectionCheckReply = z.infer<typeof trainConnectionCheckReply>;

import { z } from 'zod';
import { board, timetable } from './version1';

// As in `version1.ts`, each record keeps the fields that it does not name.
const record = timetable.pick({});

const text = z.string();
const number = z.number();
const flag = z.boolean();
const instant = z.iso.datetime({ offset: true });
const freshness = board.pick({ feed: true, updatedAt: true });
const departure = board.shape.departures.element;

const connection = record.extend({
  id: text,
  departsAt: instant,
  arrivesAt: instant,
  walkBeforeMin: number,
  walkAfterMin: number,
  legs: departure
    .extend({
      fromStationId: text,
      toStationId: text,
      departsAt: instant,
      arrivesAt: instant,
      arrival: departure
        .pick({ seq: true, scheduledAt: true, estimatedAt: true, delayMin: true, track: true })
        .extend({ trackPredicted: flag, passed: flag }),
    })
    .array(),
  changes: record
    .extend({
      stationId: text,
      toStationId: text,
      timed: flag,
      waitMin: number,
      spareMin: number,
      plannedSpareMin: number,
      status: z.enum(['Ok', 'Tight', 'Missed']),
      history: record.extend({ made: number, days: number }).nullable(),
    })
    .array(),
});

export const search = freshness.extend({ connections: connection.array() });

export const day = timetable
  .pick({ date: true, today: true })
  .extend({ connections: connection.array() });

export const check = freshness.extend({
  connection,
  problem: record
    .extend({
      kind: z.enum(['TightChange', 'MissedChange', 'Cancelled', 'Skipped']),
      legIndex: number,
      stationId: text,
    })
    .nullable(),
  alternative: connection.nullable(),
});

import { z } from 'zod';

/** Keeps the fields that it does not name, so an optional field of a reply needs no new version. */
function record<Shape extends z.ZodRawShape>(shape: Shape): z.ZodObject<Shape> {
  return z.looseObject(shape) as z.ZodObject<Shape>;
}

const text = z.string();
const number = z.number();
const flag = z.boolean();
const instant = z.iso.datetime({ offset: true });
const date = z.iso.date();
const hintKind = z.enum(['MaySkip', 'MayAdd']);
const status = z.enum([
  'Scheduled',
  'OnTime',
  'Late',
  'Boarding',
  'AllAboard',
  'Departed',
  'Cancelled',
]);

const freshness = { updatedAt: instant.nullable(), feed: z.enum(['Live', 'Delayed', 'Timetable']) };
const train = { tripId: text, tripNumber: text, lineId: text, destination: text };
const stopTime = {
  tripId: text,
  seq: number,
  stationId: text,
  scheduledAt: instant,
  estimatedAt: instant.nullable(),
  status,
  delayMin: number,
  track: text.nullable(),
  trackPredicted: flag,
  trackConfidence: number,
  previousTrack: text.nullable(),
  skipped: flag,
};

const alertList = record({
  id: text,
  lineIds: text.array(),
  stationIds: text.array(),
  text,
  spokenText: text.optional(),
  startsAt: instant.nullable(),
  endsAt: instant.nullable(),
}).array();

const departures = record({
  ...stopTime,
  ...train,
  extra: flag,
  hints: record({ stationId: text, kind: hintKind }).array(),
  arrivesAt: instant.optional(),
  arrivalSkipped: flag.optional(),
}).array();

export const stations = record({
  stations: record({
    id: text,
    name: text,
    lat: number,
    lon: number,
    lineIds: text.array(),
  }).array(),
  lines: record({ id: text, name: text, shortName: text, color: text }).array(),
  operator: record({ name: text, demo: flag, live: flag, timetableEnds: date }),
});

export const alerts = record({ alerts: alertList });

export const board = record({
  ...freshness,
  departures,
  later: departures,
  mayAlsoStop: record({
    ...train,
    stationId: text,
    aroundAt: instant,
    evidenceCount: number,
    runCount: number,
  }).array(),
  alerts: alertList,
});

export const departed = record({ ...freshness, departures });

export const timetable = record({ date, today: date, departures });

export const trip = record({
  ...train,
  ...freshness,
  status,
  delayMin: number,
  serviceDate: date,
  extra: flag,
  stops: record({
    ...stopTime,
    arrivesAt: instant,
    passed: flag,
    official: flag,
    pickUp: flag,
    setDown: flag,
  }).array(),
  position: record({
    tripId: text,
    lat: number,
    lon: number,
    reportedAt: instant,
    source: z.enum(['Reported', 'Estimated']),
  }).nullable(),
  trackHistory: record({ tripNumber: text, stationId: text, date, track: text }).array(),
  trackSpreads: record({
    stationId: text,
    runs: number,
    counts: record({ track: text, count: number }).array(),
  }).array(),
  hints: record({
    tripId: text,
    stationId: text,
    kind: hintKind,
    evidenceCount: number,
    confidence: number,
    seq: number,
    runs: record({ date, outcome: z.enum(['Served', 'Skipped', 'Unknown']) }).array(),
  }).array(),
  alerts: alertList,
});

import type { PlannedCall, PlannedRun } from '@rail/api/domain/timetable/timetable';
import { chance, pick } from './chance';
import { JUNCTION, TRAINS, type Train } from './trains';

export const MINUTE = 60_000;
const DWELL_MS = 40_000;
const POSTED_AHEAD_MS = 12 * MINUTE;
const CHANGED_AHEAD_MS = 6 * MINUTE;

/** What really happens at one station, and from when the operator admits it. */
export interface Halt {
  stationId: string;
  /** Null for a stop that the timetable lacks. */
  plan: PlannedCall | null;
  arrival: number;
  departure: number;
  skipped: boolean;
  /** When the feed first tells of a skip or an added stop. */
  toldAt: number;
  /** Each posting of a track, oldest first. */
  postings: { track: string; at: number }[];
}

/** What really happens to one run. */
export interface Journey {
  planned: PlannedRun;
  train: Train;
  extra: boolean;
  cancelled: boolean;
  halts: Halt[];
}

/** What someone at the controls has done to a run. */
export interface Orders {
  cancelled?: boolean;
  /** Holds for every stop that the train had not left at `since`. */
  delay?: { ms: number; since: number };
  skips?: Record<string, boolean>;
  tracks?: Record<string, string>;
}

const dayOf = (run: PlannedRun): number => Date.parse(run.serviceDate) / (24 * 60 * MINUTE);

/** True on all days but each `cycle`th, so that any `cycle` days in a row hold one exception. */
function usually(run: PlannedRun, cycle: number): boolean {
  return (dayOf(run) + Math.floor(chance('phase', run.number) * cycle)) % cycle !== 0;
}

/** Most runs are nearly on time, a few are far from it, and some trains are late more often. */
function delayOf({ number, serviceDate }: PlannedRun): number {
  const luck = chance('delay', number, serviceDate) ** (1 - 0.6 * chance('tardy', number) ** 3);
  return Math.round(60 * (2 * luck + 9 * luck ** 8 + 22 * luck ** 60)) * 1000;
}

function trackAt(run: PlannedRun, { route, outbound }: Train, stationId: string): string {
  const at = route.places.findIndex(({ id }) => id === stationId);
  if (at === 0) return pick(route.terminalTracks, 'track', run.number, run.serviceDate);
  if (at === JUNCTION && outbound) return usually(run, 4) ? '3' : '4';
  const wrongSide = chance('side', run.number, run.serviceDate, at) < 0.05;
  return outbound === wrongSide ? '1' : '2';
}

function postingsAt(
  run: PlannedRun,
  train: Train,
  stationId: string,
  at: number,
): Halt['postings'] {
  const track = trackAt(run, train, stationId);
  const first = train.route.terminalTracks.find((other) => other !== track);
  const changes =
    stationId === train.route.places[0]!.id && chance('change', run.number, run.serviceDate) < 0.15;
  if (!changes || !first) return [{ track, at: at - POSTED_AHEAD_MS }];
  return [
    { track: first, at: at - POSTED_AHEAD_MS },
    { track, at: at - CHANGED_AHEAD_MS },
  ];
}

/** Works out one run's day. Trains with a habit are never cancelled, so their counts are exact. */
export function journeyOf(planned: PlannedRun, orders: Orders = {}, extra = false): Journey {
  const train = TRAINS.get(planned.feedTripId)!;
  const { passages, habitAt } = train;
  const luck = (what: string): number => chance(what, planned.number, planned.serviceDate);
  const ordinary = habitAt === null && !extra;
  const habit = !extra && usually(planned, 5) ? habitAt : null;
  const announced =
    ordinary && luck('skip') < 0.04 ? pick(passages.slice(1, -1), luck('which')).place.id : null;
  const delayMs = delayOf(planned);
  const delayedFrom = Math.floor(luck('onset') ** 2 * passages.length);
  const startsAt = planned.calls[0]!.departure - passages[0]!.minute * MINUTE;

  const halts = passages.flatMap(({ place: { id: stationId }, minute }, index): Halt[] => {
    const plan = planned.calls.find((call) => call.stationId === stationId) ?? null;
    if (!plan && stationId !== habit) return [];
    const due = startsAt + minute * MINUTE;
    let departure = due + (index >= delayedFrom ? delayMs : 0);
    if (orders.delay && departure > orders.delay.since) {
      departure = Math.max(due + orders.delay.ms, orders.delay.since + 1000);
    }
    const arrival = departure - DWELL_MS;
    const told = orders.skips?.[stationId] ?? (stationId === announced || undefined);
    const ordered = orders.tracks?.[stationId];
    const isLast = index === passages.length - 1;
    const natural = isLast ? [] : postingsAt(planned, train, stationId, due);
    return [
      {
        stationId,
        plan,
        arrival,
        departure,
        skipped: plan !== null && (told ?? stationId === habit),
        toldAt: told ? -Infinity : plan ? departure : arrival,
        postings: ordered ? [{ track: ordered, at: -Infinity }] : natural,
      },
    ];
  });
  const cancelled = orders.cancelled ?? (ordinary && luck('cancel') < 0.025);
  return { planned, train, extra, cancelled, halts };
}

const EXTRA_AFTER_MS = 38 * MINUTE;

/** Now and then a relief train, which is in no timetable, follows a local. */
export function extraAfter(planned: PlannedRun): PlannedRun | null {
  const { number, serviceDate, calls } = planned;
  const { route, outbound, weekdaysOnly } = TRAINS.get(number)!;
  const eligible = route.id === 'LAK' && outbound && !weekdaysOnly;
  if (!eligible || chance('extra', number, serviceDate) >= 0.3) return null;
  return {
    ...planned,
    number: `X${number}`,
    calls: calls.map((call) => ({
      ...call,
      arrival: call.arrival + EXTRA_AFTER_MS,
      departure: call.departure + EXTRA_AFTER_MS,
    })),
  };
}

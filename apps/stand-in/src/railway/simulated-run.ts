import type { ScheduledStopTime, ScheduledRun } from '@rail/api/domain/timetable/timetable';
import { seededRandom, seededPick } from './seeded-random';
import { JUNCTION_INDEX, TRAINS, type Train } from './trains';

export const MINUTE = 60_000;
const DWELL_MS = 40_000;
const POSTED_AHEAD_MS = 12 * MINUTE;
const CHANGED_AHEAD_MS = 6 * MINUTE;

/** What really happens at one station, and from when the feed reports it. */
export interface SimulatedStop {
  stationId: string;
  /** Null for a stop that the timetable lacks. */
  plan: ScheduledStopTime | null;
  arrival: number;
  departure: number;
  skipped: boolean;
  /** When the feed first tells of a skip or an added stop. */
  announcedAt: number;
  /** Each posting of a track, oldest first. */
  trackPostings: { track: string; at: number }[];
}

/** What really happens to one run. */
export interface SimulatedRun {
  planned: ScheduledRun;
  train: Train;
  extra: boolean;
  cancelled: boolean;
  stops: SimulatedStop[];
}

/** What someone at the controls has done to a run. */
export interface RunOverrides {
  cancelled?: boolean;
  /** Holds for every stop that the train had not left at `since`. */
  delay?: { ms: number; since: number };
  skips?: Record<string, boolean>;
  tracks?: Record<string, string>;
}

const dayNumberOf = (run: ScheduledRun): number => Date.parse(run.serviceDate) / (24 * 60 * MINUTE);

/** True on all days but each `cycle`th, so that any `cycle` days in a row hold one exception. */
function isUsualDay(run: ScheduledRun, cycle: number): boolean {
  return (dayNumberOf(run) + Math.floor(seededRandom('phase', run.number) * cycle)) % cycle !== 0;
}

/** Most runs are nearly on time, a few are far from it, and some trains are late more often. */
function delayOf({ number, serviceDate }: ScheduledRun): number {
  const random =
    seededRandom('delay', number, serviceDate) ** (1 - 0.6 * seededRandom('tardy', number) ** 3);
  return Math.round(60 * (2 * random + 9 * random ** 8 + 22 * random ** 60)) * 1000;
}

function trackAt(run: ScheduledRun, { route, outbound }: Train, stationId: string): string {
  const at = route.stations.findIndex(({ id }) => id === stationId);
  if (at === 0) return seededPick(route.terminalTracks, 'track', run.number, run.serviceDate);
  if (at === JUNCTION_INDEX && outbound) return isUsualDay(run, 4) ? '3' : '4';
  const wrongSide = seededRandom('side', run.number, run.serviceDate, at) < 0.05;
  return outbound === wrongSide ? '1' : '2';
}

function trackPostingsAt(
  run: ScheduledRun,
  train: Train,
  stationId: string,
  at: number,
): SimulatedStop['trackPostings'] {
  const track = trackAt(run, train, stationId);
  const first = train.route.terminalTracks.find((other) => other !== track);
  const changes =
    stationId === train.route.stations[0]!.id &&
    seededRandom('change', run.number, run.serviceDate) < 0.15;
  if (!changes || !first) return [{ track, at: at - POSTED_AHEAD_MS }];
  return [
    { track: first, at: at - POSTED_AHEAD_MS },
    { track, at: at - CHANGED_AHEAD_MS },
  ];
}

/** Works out one run's day. Trains that show hints are never cancelled, so counts are exact. */
export function simulateRun(
  planned: ScheduledRun,
  overrides: RunOverrides = {},
  extra = false,
): SimulatedRun {
  const train = TRAINS.get(planned.feedTripId)!;
  const { routeStops, stopChangeAt } = train;
  const random = (what: string): number => seededRandom(what, planned.number, planned.serviceDate);
  const ordinary = stopChangeAt === null && !extra;
  const changedStationId = !extra && isUsualDay(planned, 5) ? stopChangeAt : null;
  const announced =
    ordinary && random('skip') < 0.04
      ? seededPick(routeStops.slice(1, -1), random('which')).station.id
      : null;
  const delayMs = delayOf(planned);
  const delayedFrom = Math.floor(random('onset') ** 2 * routeStops.length);
  const startsAt = planned.stopTimes[0]!.departure - routeStops[0]!.minute * MINUTE;

  const stops = routeStops.flatMap(
    ({ station: { id: stationId }, minute }, index): SimulatedStop[] => {
      const plan = planned.stopTimes.find((stopTime) => stopTime.stationId === stationId) ?? null;
      if (!plan && stationId !== changedStationId) return [];
      const scheduledAt = startsAt + minute * MINUTE;
      let departure = scheduledAt + (index >= delayedFrom ? delayMs : 0);
      if (overrides.delay && departure > overrides.delay.since) {
        departure = Math.max(scheduledAt + overrides.delay.ms, overrides.delay.since + 1000);
      }
      const arrival = departure - DWELL_MS;
      const announcedSkip = overrides.skips?.[stationId] ?? (stationId === announced || undefined);
      const trackOverride = overrides.tracks?.[stationId];
      const isLast = index === routeStops.length - 1;
      const defaultPostings = isLast ? [] : trackPostingsAt(planned, train, stationId, scheduledAt);
      return [
        {
          stationId,
          plan,
          arrival,
          departure,
          skipped: plan !== null && (announcedSkip ?? stationId === changedStationId),
          announcedAt: announcedSkip ? -Infinity : plan ? departure : arrival,
          trackPostings: trackOverride
            ? [{ track: trackOverride, at: -Infinity }]
            : defaultPostings,
        },
      ];
    },
  );
  const cancelled = overrides.cancelled ?? (ordinary && random('cancel') < 0.025);
  return { planned, train, extra, cancelled, stops };
}

const EXTRA_AFTER_MS = 38 * MINUTE;

/** Now and then a relief train, which is in no timetable, follows a local. */
export function extraRunAfter(planned: ScheduledRun): ScheduledRun | null {
  const { number, serviceDate, stopTimes } = planned;
  const { route, outbound, weekdaysOnly } = TRAINS.get(number)!;
  const eligible = route.id === 'LAK' && outbound && !weekdaysOnly;
  if (!eligible || seededRandom('extra', number, serviceDate) >= 0.3) return null;
  return {
    ...planned,
    number: `X${number}`,
    stopTimes: stopTimes.map((stopTime) => ({
      ...stopTime,
      arrival: stopTime.arrival + EXTRA_AFTER_MS,
      departure: stopTime.departure + EXTRA_AFTER_MS,
    })),
  };
}

import { shiftDate } from '@rail/api/domain/timetable/time-zone';
import type { RealRun, RealStop } from './runs-file';

/**
 * `first-week` is a stale timetable: each train number and weekday keeps the stops and times of its
 * run in the first seven days. `daily` is always current: each run's own rows.
 */
export const EDITIONS = ['first-week', 'daily'] as const;
export type Edition = (typeof EDITIONS)[number];

/** A station that the edition lists for a run, or that the run served, or both. */
export interface PairedStop {
  station: string;
  /** Absent for an added stop. */
  listed?: Pick<RealStop, 'seq' | 'planned' | 'plannedTrack'>;
  /** Absent for a skipped stop. */
  served?: RealStop;
  /** When the train is beyond the stop, so that its outcome can first be known. */
  knownAt: number;
}

export interface PairedRun extends Pick<RealRun, 'date' | 'train' | 'line'> {
  stops: PairedStop[];
}

const isUsable = ({ stops }: RealRun): boolean =>
  stops.every(({ seq }, index) => seq === index + 1) && stops.some(({ skipped }) => !skipped);

/** The edition's stops in order, with each added stop beside the served stop next to it. */
function pairStops(run: RealRun, plan: RealRun): PairedStop[] {
  // The edition gives local clock times, also after the clocks have changed.
  const shiftMs = Date.parse(run.date) - Date.parse(plan.date) + plan.utcOffsetMs - run.utcOffsetMs;
  const unpaired = new Set(run.stops);
  const stops = plan.stops.map(({ station, seq, planned, plannedTrack }): PairedStop => {
    const row = run.stops.find((it) => it.station === station && unpaired.delete(it));
    return {
      station,
      listed: { seq, planned: planned + shiftMs, plannedTrack },
      served: row?.skipped ? undefined : row,
      knownAt: row ? Math.max(row.planned, row.left) : -Infinity,
    };
  });

  let insertAt = stops.findIndex(({ served }) => served);
  for (const row of run.stops.filter(({ skipped }) => !skipped)) {
    const knownAt = Math.max(row.planned, row.left);
    if (unpaired.has(row))
      stops.splice(insertAt, 0, { station: row.station, served: row, knownAt });
    insertAt = stops.findIndex(({ served }) => served === row) + 1;
  }

  // A skip shows when the train would have been there, going by its delay so far.
  let [delayMs, earliest] = [0, -Infinity];
  for (const stop of stops) {
    const { listed, served } = stop;
    if (listed && served) delayMs = Math.max(0, served.left - listed.planned);
    earliest = Math.max(earliest, stop.knownAt, served ? -Infinity : listed!.planned + delayMs);
    stop.knownAt = earliest;
  }
  return stops;
}

/** Leaves out runs with a gap in `seq`, with every stop skipped, or serving under two listed stops. */
export function pairWithEdition(runs: RealRun[], edition: Edition): PairedRun[] {
  const usable = runs.filter(isUsable);
  const weeklyKey = ({ train, date }: RealRun): string => `${new Date(date).getUTCDay()} ${train}`;
  const secondWeek = shiftDate(runs[0]!.date, 7);
  const firstWeek = new Map(
    usable.filter(({ date }) => date < secondWeek).map((run) => [weeklyKey(run), run]),
  );
  return usable.flatMap((run) => {
    const plan = edition === 'daily' ? run : firstWeek.get(weeklyKey(run));
    const stops = plan ? pairStops(run, plan) : [];
    const { date, train, line } = run;
    return stops.filter((it) => it.listed && it.served).length < 2
      ? []
      : { date, train, line, stops };
  });
}

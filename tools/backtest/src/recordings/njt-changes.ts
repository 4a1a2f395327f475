import { createHash } from 'node:crypto';
import { join } from 'node:path';
import { HOUR_MS } from '@rail/api/domain/runs/freshness';
import type { ScheduledRun, Timetable } from '@rail/api/domain/timetable/timetable';
import { serviceDayOrigin } from '@rail/api/domain/timetable/time-zone';
import { loadTimetable } from '@rail/api/modules/timetable/load-timetable';
import { simulatedFeed, STYLES, type SimulatedRun, type Style } from './simulated-feed';
import { Replay, type FoundHint } from './replay';
import { readRows } from './rows';

const [OFFICIAL_DATE, ACTUAL_DATE] = ['2023-10-18', '2025-10-15'];
const POLL_MS = 60_000;
const MAX_DELAY_MS = 20 * 60_000;

interface Conditions {
  /** Days played, lost runs included. */
  days: number;
  pollsLost: number;
  runsLost: number;
}

export const LOSSLESS: Conditions = { days: 3, pollsLost: 0, runsLost: 0 };
export const LOSSY: Conditions = { days: 5, pollsLost: 0.2, runsLost: 0.1 };

/** After each day: how many of the real changes have a hint, and every hint that is not one. */
export type Progress = { found: number; falseHints: string[] }[];

/** A repeatable draw from 0 up to 1. */
const seededRandom = (...keys: (string | number)[]): number =>
  createHash('sha256').update(keys.join()).digest().readUInt32BE() / 2 ** 32;

const labelOf = ({ number, kind, stationId }: FoundHint): string =>
  `${number} ${kind} ${stationId}`;

/** NJ TRANSIT's 2023 timetable as a stale official list, for trains that follow the 2025 one. */
export class StopChangeBacktest {
  private constructor(
    private readonly official: Timetable,
    readonly trains: { plan: ScheduledRun; actual: ScheduledRun }[],
    /** The real changes, from a list made apart from this code. */
    readonly changes: ReadonlySet<string>,
  ) {}

  /** `hours` keeps only the trains that start between two hours of the day, for a quick trial. */
  static async load(
    data: string,
    hours = { from: 0, until: Infinity },
  ): Promise<StopChangeBacktest> {
    const load = (file: string): Promise<Timetable> =>
      loadTimetable({ source: join(data, 'njt', file), dialect: 'njt' });
    const [official, newer] = [await load('rail_2023-10.zip'), await load('rail_2025-10.zip')];
    const rows = await readRows<'train' | 'change' | 'stop_id'>(
      join(data, 'njt/stop_changes_2023_to_2025.csv'),
    );
    const changes = rows.map((row): FoundHint => ({
      number: String(Number(row.train)),
      kind: row.change === 'added' ? 'MayAdd' : 'MaySkip',
      stationId: official.stop(row.stop_id)?.stationId ?? row.stop_id,
    }));
    const actuals = new Map(newer.runsOn(ACTUAL_DATE).map((run) => [run.number, run]));
    const origin = serviceDayOrigin(OFFICIAL_DATE, official.timeZone);
    const inHours = ({ stopTimes }: ScheduledRun): boolean => {
      const hour = (stopTimes[0]!.departure - origin) / HOUR_MS;
      return hour >= hours.from && hour < hours.until;
    };
    const trains = official
      .runsOn(OFFICIAL_DATE)
      .filter(inHours)
      .flatMap((plan) =>
        actuals.has(plan.number) ? { plan, actual: actuals.get(plan.number)! } : [],
      );
    const leftOut = official.runsOn(OFFICIAL_DATE).filter((plan) => !inHours(plan));
    const kept = changes.filter(
      (change) => !leftOut.some(({ number }) => number === change.number),
    );
    return new StopChangeBacktest(official, trains, new Set(kept.map(labelOf)));
  }

  run(style: Style, { days, pollsLost, runsLost }: Conditions): Progress {
    const replay = new Replay(this.official, STYLES[style]);
    return Array.from({ length: days }, (_, day) => {
      const simulatedRuns = this.trains
        .filter(({ plan }) => seededRandom('run', day, plan.number) >= runsLost)
        .map(({ plan, actual }): SimulatedRun => {
          const delay = Math.round(seededRandom('delay', day, plan.number) ** 4 * MAX_DELAY_MS);
          const shift = Date.parse(OFFICIAL_DATE) - Date.parse(ACTUAL_DATE) + delay;
          return {
            plan,
            stops: actual.stopTimes.map((stopTime) => ({
              ...stopTime,
              at: stopTime.departure + shift,
            })),
          };
        });
      const times = simulatedRuns.flatMap(({ stops }) => [stops[0]!.at, stops.at(-1)!.at]);
      const end = Math.max(...times) + 10 * POLL_MS;
      for (let now = Math.min(...times) - 10 * POLL_MS; now < end; now += POLL_MS) {
        if (seededRandom('poll', day, now) < pollsLost) continue;
        replay.poll(simulatedFeed(style, simulatedRuns, now), now);
      }
      const hints = replay.endDay(this.trains.map(({ plan }) => plan)).map(labelOf);
      const falseHints = hints.filter((label) => !this.changes.has(label));
      return { found: hints.length - falseHints.length, falseHints };
    });
  }
}

import { groupBy } from '../../domain/runs/day-index';
import { isStale, MINUTE_MS } from '../../domain/runs/freshness';
import { matchRun } from '../../domain/runs/match';
import type { AlertReport, Reading } from '../../domain/runs/reading';
import type { Timetable } from '../../domain/timetable/timetable';
import type { Board, Posting } from './boards';
import type { ListedTrain } from './stop-lists';
import { listReport, postingReport, sightingReport } from './train-reports';
import type { Sighting } from './vehicles';

/** A delay that has moved by this much makes a stop list's times worth reading again. */
const DRIFT_MS = 2 * MINUTE_MS;

/** The latest of everything that RailData has said. Each poll renews only a part of it. */
export class Heard {
  /** When RailData last spoke of trains. */
  at: number | null = null;
  frozen = false;
  rejected = 0;
  boards: Board[] = [];
  alerts: AlertReport[] = [];
  /** By station code. */
  readonly postings = new Map<string, Posting[]>();
  /** These two are by train number. */
  sightings = new Map<string, Sighting>();
  readonly lists = new Map<string, ListedTrain & { delayMs?: number }>();

  /** The vehicle list holds trains that moved in the last five minutes, unless RailData has stuck. */
  takeSightings(sightings: Sighting[], now: number): void {
    this.sightings = new Map(sightings.map((one) => [one.number, one]));
    this.frozen = sightings.length > 0 && sightings.every(({ at }) => isStale(at, now));
    this.at = now;
  }

  /** The numbers on boards that the timetable has no train for. */
  unplanned(timetable: Timetable, now: number): string[] {
    return [...this.postings.values()]
      .flat()
      .filter(
        ({ number, at, planned }) => !isStale(at, now) && !matchRun(timetable, { number }, planned),
      )
      .map(({ number }) => number);
  }

  /** The trains of which a board or the vehicle list says something that their stop list does not. */
  changedTrains(now: number): Set<string> {
    const drifted = [...this.sightings.values()].filter(
      ({ number, delayMs = 0 }) =>
        Math.abs(delayMs - (this.lists.get(number)?.delayMs ?? 0)) >= DRIFT_MS,
    );
    const disputed = [...this.postings.values()].flat().filter(({ number, at, stop }) => {
      const list = this.lists.get(number);
      if (!list) return stop.state !== undefined && !isStale(at, now);
      const listed = list.stops.find(({ stationId }) => stationId === stop.stationId);
      return at > list.at && !stop.progress && listed?.state !== stop.state;
    });
    return new Set([...drifted, ...disputed].map(({ number }) => number));
  }

  reading(timetable: Timetable, now: number): Reading {
    for (const byNumber of [this.lists, this.sightings]) {
      for (const [number, { at }] of byNumber) if (isStale(at, now)) byNumber.delete(number);
    }
    // A cancellation stands until the board is read again, or the train's time has gone by.
    const postings = [...this.postings.values()]
      .flat()
      .filter(({ at, planned, stop }) => !isStale(at, now) || (stop.state && planned > now));
    const byTrain = groupBy(postings, ({ number }) => number);
    const trains = [
      ...[...this.lists].map(([number, list]) =>
        listReport(
          timetable,
          number,
          list,
          { postings: byTrain.get(number) ?? [], sighting: this.sightings.get(number) },
          now,
        ),
      ),
      ...postings.flatMap((posting) => postingReport(posting, this.lists.get(posting.number), now)),
      ...[...this.sightings.values()].map((sighting) => sightingReport(timetable, sighting)),
    ];
    return { at: this.at, trains, alerts: this.alerts, rejected: this.rejected };
  }
}

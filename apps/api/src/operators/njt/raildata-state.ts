import { groupBy } from '../../domain/group-by';
import { isStale, MINUTE_MS } from '../../domain/runs/freshness';
import { matchRun } from '../../domain/runs/match-run';
import type { AlertReport, FeedUpdate } from '../../domain/runs/feed-update';
import type { Timetable } from '../../domain/timetable/timetable';
import type { StationBoardRef, BoardEntry } from './boards';
import type { TrainStopList } from './stop-lists';
import { reportFromStopList, reportFromBoardEntry, reportFromVehicle } from './train-reports';
import type { VehicleReport } from './vehicles';

/** A delay that has moved by this much makes a stop list's times worth reading again. */
const DRIFT_MS = 2 * MINUTE_MS;

function hasSkips(timetable: Timetable, number: string, list: TrainStopList): boolean {
  const planned = list.complete
    ? (matchRun(timetable, { number }, list.near)?.stopTimes ?? [])
    : [];
  const listedIds = new Set(list.stops.map(({ stationId }) => stationId));
  return (
    list.stops.some(({ state }) => state) ||
    planned.some(({ stationId }) => !listedIds.has(stationId))
  );
}

/** The latest of everything that RailData has said. Each poll renews only a part of it. */
export class RailDataState {
  /** When RailData last spoke of trains. */
  at: number | null = null;
  frozen = false;
  rejected = 0;
  boards: StationBoardRef[] = [];
  alerts: AlertReport[] = [];
  alertsAt: number | null = null;
  /** By station code. */
  readonly boardEntries = new Map<string, BoardEntry[]>();
  /** These two are by train number. */
  vehicleReports = new Map<string, VehicleReport>();
  readonly stopLists = new Map<string, TrainStopList & { delayMs?: number }>();

  /** The vehicle list holds trains that moved in the last five minutes, unless RailData has stuck. */
  setVehicleReports(vehicleReports: VehicleReport[], now: number): void {
    this.vehicleReports = new Map(vehicleReports.map((one) => [one.number, one]));
    this.frozen = vehicleReports.length > 0 && vehicleReports.every(({ at }) => isStale(at, now));
    this.at = now;
  }

  /** The numbers on boards that the timetable has no train for. */
  unscheduledTrains(timetable: Timetable, now: number): string[] {
    return [...this.boardEntries.values()]
      .flat()
      .filter(
        ({ number, at, planned }) => !isStale(at, now) && !matchRun(timetable, { number }, planned),
      )
      .map(({ number }) => number);
  }

  /** The trains of which a board or the vehicle list says something that their stop list does not. */
  changedTrains(now: number): Set<string> {
    const drifted = [...this.vehicleReports.values()].filter(
      ({ number, delayMs = 0 }) =>
        Math.abs(delayMs - (this.stopLists.get(number)?.delayMs ?? 0)) >= DRIFT_MS,
    );
    const disputed = [...this.boardEntries.values()].flat().filter(({ number, at, stop }) => {
      const list = this.stopLists.get(number);
      if (!list) return stop.state !== undefined && !isStale(at, now);
      const listed = list.stops.find(({ stationId }) => stationId === stop.stationId);
      return at > list.at && !stop.progress && listed?.state !== stop.state;
    });
    return new Set([...drifted, ...disputed].map(({ number }) => number));
  }

  toFeedUpdate(timetable: Timetable, now: number): FeedUpdate {
    for (const [number, { at }] of this.vehicleReports) {
      if (isStale(at, now)) this.vehicleReports.delete(number);
    }
    // Only a stop list tells of skips, so an old one that has any lasts while its train is moving.
    const lastKnownAt = new Map<string | undefined, number>();
    for (const [number, list] of this.stopLists) {
      if (!isStale(list.at, now)) continue;
      if (this.vehicleReports.has(number) && hasSkips(timetable, number, list)) {
        lastKnownAt.set(number, list.at);
        list.tracked = false;
      } else this.stopLists.delete(number);
    }
    // A cancellation stands until the board is read again, or the train's time has gone by.
    const boardEntries = [...this.boardEntries.values()]
      .flat()
      .filter(({ at, planned, stop }) => !isStale(at, now) || (stop.state && planned > now));
    const byTrain = groupBy(boardEntries, ({ number }) => number);
    const trains = [
      ...[...this.stopLists].map(([number, list]) =>
        reportFromStopList(
          timetable,
          number,
          list,
          {
            boardEntries: byTrain.get(number) ?? [],
            vehicleReport: this.vehicleReports.get(number),
          },
          now,
        ),
      ),
      ...boardEntries.flatMap((boardEntry) =>
        reportFromBoardEntry(boardEntry, this.stopLists.get(boardEntry.number), now),
      ),
      ...[...this.vehicleReports.values()].map((vehicleReport) =>
        reportFromVehicle(timetable, vehicleReport),
      ),
    ].map((report) => ({ ...report, feedAt: lastKnownAt.get(report.key.number) }));
    const { at, alerts, alertsAt, rejected } = this;
    return { at, trains, alerts, alertsAt, rejected };
  }
}

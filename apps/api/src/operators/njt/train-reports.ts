import { matchRun } from '../../domain/runs/match-run';
import type { StopReport, TrainReport } from '../../domain/runs/feed-update';
import type { Timetable } from '../../domain/timetable/timetable';
import type { BoardEntry } from './boards';
import { lineIdForCode } from './lines';
import type { TrainStopList } from './stop-lists';
import type { VehicleReport } from './vehicles';

/** A boarding announcement that is not repeated for this long expires. */
const ANNOUNCEMENT_TTL_MS = 2 * 60_000;
/** A board row further than this from a stop list is about another day's run. */
const SAME_RUN_MS = 8 * 3_600_000;

export function reportFromStopList(
  timetable: Timetable,
  number: string,
  list: TrainStopList,
  { boardEntries, vehicleReport }: { boardEntries: BoardEntry[]; vehicleReport?: VehicleReport },
  now: number,
): TrainReport {
  const { at, near } = list;
  const key = { number, near };
  const scheduledRun = matchRun(timetable, key, at);
  // A train that is seen further on no longer waits at a stop, though only its list can say that it called there.
  const seenBefore =
    vehicleReport && vehicleReport.at > at ? vehicleReport.nextStationId : undefined;
  const next = list.stops.findIndex(({ stationId }) => stationId === seenBefore);
  const stops = list.stops.map((stop, index): StopReport => {
    const { announcement, arrival, departure, progress, ...rest } = stop;
    const isHere = ({ stationId }: { stationId?: string }): boolean => stationId === stop.stationId;
    const boardIsNewer = boardEntries.some(
      (boardEntry) => boardEntry.at >= at && isHere(boardEntry.stop),
    );
    return {
      ...rest,
      ...(list.tracked && (index >= next || progress === 'departed') && { progress }),
      // A stop that the timetable lacks has no other time to go by.
      ...((list.tracked || !scheduledRun?.stopTimes.some(isHere)) && { arrival, departure }),
      ...(now - at < ANNOUNCEMENT_TTL_MS && !boardIsNewer && { announcement }),
    };
  });
  const lineId = lineIdForCode(timetable, list.lineCode);
  const state = stops.every((stop) => stop.state) ? 'cancelled' : undefined;
  const listsEveryStop = list.complete;
  return {
    key,
    at,
    state,
    stops,
    listsEveryStop,
    listsOnlyRealStops: true,
    mayBeExtra: !!lineId,
    lineId,
    crowding: list.crowding,
  };
}

/** A board row adds its track. Of the rest, it gives only what a later stop list has not replaced. */
export function reportFromBoardEntry(
  { number, at, planned, stop, crowding }: BoardEntry,
  latest: TrainStopList | undefined,
  now: number,
): TrainReport[] {
  const list = latest && Math.abs(latest.near - planned) < SAME_RUN_MS ? latest : undefined;
  const listed = list?.stops.find(({ stationId }) => stationId === stop.stationId);
  const replaced = list !== undefined && list.at > at;
  if (replaced && list.complete && !listed) return [];

  const { stationId, track, state, departure, announcement, progress } = stop;
  const stillToCome = replaced && (listed?.departure?.time ?? 0) > list.at;
  const timed = list?.tracked && (replaced || listed?.progress === 'departed');
  const stopReport: StopReport = {
    stationId,
    ...(track && { track }),
    ...(state && !replaced && { state }),
    ...(departure && !timed && { departure }),
    ...(announcement && now - at < ANNOUNCEMENT_TTL_MS && { announcement }),
    ...(progress && !stillToCome && { progress }),
  };
  return [
    {
      key: { number, near: list?.near ?? planned },
      at,
      stops: [stopReport],
      crowding: replaced ? (list.crowding ?? crowding) : crowding,
    },
  ];
}

export function reportFromVehicle(timetable: Timetable, vehicleReport: VehicleReport): TrainReport {
  const { number, at, delayMs, fix, nextStationId } = vehicleReport;
  const key = { number, near: at };
  const stopTimes = matchRun(timetable, key, at)?.stopTimes;
  const nextSeq = stopTimes?.find(({ stationId }) => stationId === nextStationId)?.seq;
  return { key, at, stops: [], delayMs, nextSeq, fix };
}

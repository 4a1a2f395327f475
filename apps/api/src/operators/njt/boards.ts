import { isStale } from '../../domain/runs/freshness';
import type { StopReport } from '../../domain/runs/feed-update';
import type { TrainCrowding } from '../../domain/runs/run';
import { readCrowding } from './crowding';
import type { RailDataBoardRow } from './replies';
import { parseStopStatusText } from './status';
import { normalizeTrainNumber } from './timetable-dialect';
import { parseTrainTime } from './times';

/** Where RailData's value is not what the platform's sign says, by station code. */
const TRACK_LABELS = new Map(
  Object.entries({
    'TS 1': 'G',
    'TS 2': 'F',
    'TS 3': 'H',
    'TS 4': 'E',
    'NA 0': 'A',
    'MP 2': '1',
    'ST Single': 'S',
    'UV B': '2',
    'UV Single': '1',
    'ON Single': '1',
  }),
);

/** A quiet station's 19 rows reach into tomorrow. Further off than this, only a cancellation is news. */
const HORIZON_MS = 90 * 60_000;

/** One train on one station's board. */
export interface BoardEntry {
  number: string;
  at: number;
  planned: number;
  stop: StopReport;
  crowding?: TrainCrowding;
}

export interface StationBoardRef {
  code: string;
  stationId: string;
}

/** A is Amtrak, S is SEPTA and X carries no riders. */
export function isNjtPassengerTrain(number: string): boolean {
  return !/^[ASX]\d/i.test(number);
}

function readRow(
  { code, stationId }: StationBoardRef,
  row: RailDataBoardRow,
  at: number,
): BoardEntry[] {
  const planned = parseTrainTime(row.SCHED_DEP_DATE, at);
  if (!planned || !isNjtPassengerTrain(row.TRAIN_ID)) return [];
  // A train that has not started reads -60, which is no estimate.
  const estimated = row.SEC_LATE !== undefined && (row.SEC_LATE >= 0 || row.STATUS !== '');
  const stop: StopReport = {
    stationId,
    ...parseStopStatusText(row.STATUS),
    ...(row.TRACK && { track: TRACK_LABELS.get(`${code} ${row.TRACK}`) ?? row.TRACK.slice(0, 12) }),
    ...(estimated && { departure: { time: planned + Math.max(0, row.SEC_LATE!) * 1000, planned } }),
  };
  if (planned > at + HORIZON_MS && !stop.state) return [];
  return [
    {
      number: normalizeTrainNumber(row.TRAIN_ID),
      at,
      planned,
      stop,
      crowding: readCrowding(row.CAPACITY, at),
    },
  ];
}

/** A board never says that a train has left. Its row goes, once its time has come. */
export function readBoard(
  board: StationBoardRef,
  rows: RailDataBoardRow[],
  before: BoardEntry[],
  at: number,
): BoardEntry[] {
  const boardEntries = rows.flatMap((row) => readRow(board, row, at));
  // A board that comes back empty is more likely broken than clear.
  const removed = before.filter(
    ({ number }) => rows.length > 0 && !boardEntries.some((now) => now.number === number),
  );
  const departed = removed.flatMap((boardEntry): BoardEntry[] => {
    const { state, progress, track, departure } = boardEntry.stop;
    if (state || isStale(boardEntry.at, at) || (departure?.time ?? boardEntry.planned) > at)
      return [];
    const stop: StopReport = { stationId: board.stationId, track, progress: 'departed' };
    return [progress ? boardEntry : { ...boardEntry, at, stop }];
  });
  return [...boardEntries, ...departed];
}

import { toLastKnownAlert } from '@rail/shared/rules/last-known';
import type { ServiceAlert } from '@rail/shared/schemas/alerts';
import type { PossibleStop } from '@rail/shared/schemas/departures';
import { useDeferredValue, useEffect } from 'react';
import { useBoard } from '@/api/boards';
import { connectionsResource } from '@/api/connections';
import { useApiResource } from '@/api/resource';
import { useDataFreshness, type DataFreshness } from '@/components/rail/useDataFreshness';
import { groupBoard, type Board } from '../model/board';
import {
  toLastKnownRow,
  connectionRow,
  appendLaterBoardRows,
  TIMETABLE_STALENESS,
  type BoardRow,
} from '../model/rows';
import { directRowsBeyondSearch, isBeyondSearch, searchOf } from '../model/search';
import { preloadScreens } from '../preloadScreens';
import { useOfflineTimetable } from '../store/offlineTimetables';

/** The rest of a saved plan is in the Timetable. */
const MAX_PLANNED_ROWS = 12;

export interface LiveBoardModel {
  /** Undefined while there is nothing to show. */
  board: Board | undefined;
  /** The same rows, ungrouped. */
  rows: BoardRow[];
  alerts: ServiceAlert[];
  mayAlsoStop: PossibleStop[];
  freshness: DataFreshness;
  /** There is a To, but it is not known whether a change would be quicker. */
  directOnly: boolean;
  /** Those of the board's later rows that lie beyond the connections found. */
  laterDirect: BoardRow[];
  error: Error | null;
}

/** Direct trains, then connections among them, then the saved plan where those are out of date. */
export function useLiveBoard(fromId: string, toId: string | undefined): LiveBoardModel {
  const direct = useBoard(fromId, toId);
  const search = useApiResource(connectionsResource(fromId, toId));
  const freshness = useDataFreshness(direct);
  const searchFreshness = useDataFreshness(search);
  const { outdated, feed, refreshProblem } = searchFreshness;
  const needsPlan = refreshProblem !== null || (outdated && feed === 'Timetable');
  // Deferred, so that unpacking the plan does not hold up the first frame.
  const plan = useOfflineTimetable(fromId, toId, useDeferredValue(needsPlan, false));
  const { reply, error } = direct;
  const { nowMs } = freshness;

  const hasReply = reply !== undefined;
  useEffect(() => {
    if (hasReply) preloadScreens();
  }, [hasReply]);

  const directRows = [reply?.departures ?? [], reply?.later ?? []]
    .flat()
    .map((row) => toLastKnownRow(row, freshness));
  const lastSearch =
    search.reply && searchOf(search.reply, searchFreshness, 'leaveAt', search.receivedMs);
  const plannedRows = plan
    .flatMap(({ connections }) => connections)
    .filter(({ departsAt }) => Date.parse(departsAt) >= nowMs)
    .map(connectionRow)
    .filter((row) => !lastSearch || isBeyondSearch(row, lastSearch))
    .slice(0, MAX_PLANNED_ROWS)
    .map((row) => toLastKnownRow(row, TIMETABLE_STALENESS));
  const rows = [lastSearch?.rows ?? [], plannedRows].reduce(appendLaterBoardRows, directRows);

  // A direct train hours away must not stand as the answer while the search is on its way.
  const unsearched = toId !== undefined && !search.reply && plannedRows.length === 0;
  const searching = unsearched && !search.error && !freshness.outdated;
  const ready = hasReply ? !searching : rows.length > 0;
  const board = ready ? groupBoard(rows, nowMs, reply?.departures.at(-1)?.scheduledAt) : undefined;
  return {
    board,
    rows,
    alerts: reply?.alerts.map((alert) => toLastKnownAlert(alert, freshness)) ?? [],
    mayAlsoStop: (reply?.mayAlsoStop ?? []).filter(
      ({ boarding, aroundAt }) =>
        !freshness.outdated || Date.parse(boarding?.departsAt ?? aroundAt) >= nowMs,
    ),
    freshness,
    directOnly: unsearched,
    laterDirect: board && lastSearch ? directRowsBeyondSearch(board.later, lastSearch) : [],
    error,
  };
}

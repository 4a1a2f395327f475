import type { ConnectionsReply } from '@rail/shared/schemas/connections';
import { expectedAt, type Staleness } from '@/lib/staleness';
import { toLastKnownRow, connectionRow, type BoardRow } from './rows';

const SEARCH_SPAN_MS = 24 * 3_600_000;

/** What a live search found, going forward or back from `atMs`. */
export interface Search {
  mode: 'leaveAt' | 'arriveBy';
  atMs: number;
  rows: BoardRow[];
  exhaustive?: boolean;
}

export function searchOf(
  { connections, exhaustive }: ConnectionsReply,
  staleness: Staleness,
  mode: Search['mode'],
  atMs: number,
): Search {
  const rows = connections.map((connection) =>
    toLastKnownRow(connectionRow(connection), staleness),
  );
  return { mode, atMs, rows, exhaustive };
}

const leavesMs = (row: BoardRow): number =>
  Date.parse(row.connection?.departsAt ?? expectedAt(row));
const arrivesMs = (row: BoardRow): number => Date.parse(row.arrivesAt!);

/**
 * The direct trains that are listed beyond the search, on a route that also has connections.
 * There may be connections between them that the list does not have.
 */
export function directRowsBeyondSearch(rows: BoardRow[], search: Search): BoardRow[] {
  if (!search.rows.some(({ connection }) => connection)) return [];
  return rows
    .slice(rows.findLastIndex(({ connection }) => connection) + 1)
    .filter((row) => isBeyondSearch(row, search));
}

/**
 * Whether the search stopped short of a planned row. One that it covered and did not list is
 * cancelled, broken by a delay or beaten, and must not be offered.
 */
export function isBeyondSearch(row: BoardRow, { mode, atMs, rows, exhaustive }: Search): boolean {
  if (mode === 'arriveBy')
    return exhaustive
      ? leavesMs(row) < atMs - SEARCH_SPAN_MS
      : rows.length > 0 && arrivesMs(row) < Math.min(...rows.map(arrivesMs));
  return exhaustive
    ? arrivesMs(row) > atMs + SEARCH_SPAN_MS
    : leavesMs(row) > Math.max(...rows.map(leavesMs));
}

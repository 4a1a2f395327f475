import { toLastKnownStop } from '@rail/shared/rules/last-known';
import type { Connection } from '@rail/shared/schemas/connections';
import type { Departure } from '@rail/shared/schemas/departures';
import { stopTimeKey } from '@/components/rail/trainLabels';
import type { Staleness } from '@/lib/staleness';

/** A direct train, or a connection's first train with the arrival and hints of the whole way. */
export interface BoardRow extends Departure {
  /** Only where the rider changes trains or walks. */
  connection?: Connection;
  /** Absent while its reply is live, so that a refresh leaves an unchanged row equal. */
  staleness?: Staleness;
}

export const LIVE_STALENESS: Staleness = { outdated: false, feed: 'Live', updatedAt: null };

/** For rows of a day's plan, which knows nothing of how the trains are running. */
export const TIMETABLE_STALENESS: Staleness = {
  outdated: true,
  feed: 'Timetable',
  updatedAt: null,
};

export function rowKey(row: BoardRow): string {
  return row.connection?.id ?? stopTimeKey(row);
}

export function connectionRow(connection: Connection): BoardRow {
  const { legs, walkBeforeMin, walkAfterMin, arrivesAt } = connection;
  const first = legs[0]!;
  if (legs.length === 1 && walkBeforeMin + walkAfterMin === 0) return first;
  return {
    ...first,
    arrivesAt,
    scheduledArrivalAt: undefined,
    hints: legs.flatMap(({ hints }) => hints),
    connection,
  };
}

/** What may still be said of a row, given the age of the reply that it came in. */
export function toLastKnownRow(row: BoardRow, { outdated, feed, updatedAt }: Staleness): BoardRow {
  if (!outdated && feed === 'Live') return row;
  const staleness = { outdated, feed, updatedAt };
  return { ...toLastKnownStop(row, staleness), staleness };
}

function scheduledMs(row: BoardRow): number {
  return Date.parse(row.scheduledAt);
}

/** The rows of both lists, each once, in timetable order. The first list's copy wins. */
export function mergeBoardRows(rows: BoardRow[], more: BoardRow[]): BoardRow[] {
  const keys = new Set(rows.map(rowKey));
  const added = more.filter((row) => !keys.has(rowKey(row)) && keys.add(rowKey(row)));
  if (added.length === 0) return rows;
  return [...rows, ...added].sort((a, b) => scheduledMs(a) - scheduledMs(b));
}

/**
 * Continues `rows` from a source that may be older. Direct trains go on only from where `rows` has
 * its last, so that none which has left comes back, and no row starts on a cancelled train.
 */
export function appendLaterBoardRows(rows: BoardRow[], more: BoardRow[]): BoardRow[] {
  const lastDirectMs = Math.max(...rows.filter((row) => !row.connection).map(scheduledMs));
  const cancelled = rows.filter(({ status }) => status === 'Cancelled').map(stopTimeKey);
  return mergeBoardRows(
    rows,
    more.filter(
      (row) =>
        (row.connection || scheduledMs(row) > lastDirectMs) &&
        !cancelled.includes(stopTimeKey(row)),
    ),
  );
}

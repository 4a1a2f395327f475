import { isAtRisk } from '@rail/shared/rules/hints';
import { isBoardable } from '@/components/rail/trainLabels';
import { expectedAt } from '@/lib/staleness';
import { minutesBetween } from '@/lib/times';
import type { BoardRow } from './rows';

const SOON_MS = 90 * 60_000;

/** A board, in the groups that the screen shows. Every row is in exactly one of them. */
export interface Board {
  /** The first train that the rider can really take. */
  next: BoardRow | undefined;
  /** The others of the next 90 minutes, in timetable order. */
  soon: BoardRow[];
  later: BoardRow[];
  /** Rows that are no longer refreshed, and whose time has passed since. */
  past: BoardRow[];
}

function expectedMs(row: BoardRow): number {
  return Date.parse(expectedAt(row));
}

export function departsSoon(row: BoardRow, nowMs: number): boolean {
  return Date.parse(row.scheduledAt) <= nowMs + SOON_MS;
}

/** Rows up to `serverSoonUntil` stay among the soon ones, even if the clock is corrected backwards. */
export function groupBoard(rows: BoardRow[], nowMs: number, serverSoonUntil?: string): Board {
  const soonFromMs = serverSoonUntil
    ? Math.max(nowMs, Date.parse(serverSoonUntil) - SOON_MS)
    : nowMs;
  // While a row is refreshed, the server alone decides that its train has left.
  const isPast = (row: BoardRow): boolean =>
    row.staleness?.outdated === true && expectedMs(row) < nowMs;
  const coming = rows.filter((row) => !isPast(row));
  const [next] = coming.filter(isBoardable).sort((a, b) => expectedMs(a) - expectedMs(b));
  const listed = coming.filter((row) => row !== next);
  return {
    next,
    soon: listed.filter((row) => departsSoon(row, soonFromMs)),
    later: listed.filter((row) => !departsSoon(row, soonFromMs)),
    past: rows.filter(isPast),
  };
}

export function comingRows({ next, soon, later }: Board): BoardRow[] {
  return [next ?? [], soon, later].flat();
}

/** The trains due before the next one that will not take the rider there. */
export function unboardableBeforeNext({ next, soon }: Board): BoardRow[] {
  return soon.filter((row) => next && !isBoardable(row) && expectedMs(row) <= expectedMs(next));
}

/** The row that reaches To first, when that is not the next train. */
export function rowFasterThanNextTrain({ next, soon, later }: Board): BoardRow | undefined {
  if (!next?.arrivesAt) return undefined;
  const minutesSaved = (row: BoardRow): number => minutesBetween(row.arrivesAt!, next.arrivesAt!);
  return [...soon, ...later]
    .filter((row) => row.arrivesAt && isBoardable(row) && !isAtRisk(row) && minutesSaved(row) > 0)
    .sort((a, b) => minutesSaved(b) - minutesSaved(a))[0];
}

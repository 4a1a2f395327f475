import type { Connection } from '@rail/shared/schemas/connections';
import type { Freshness } from '@rail/shared/schemas/departures';
import { isoWithOffsetOf } from '@rail/shared/rules/wall-clock';
import { create } from 'zustand';
import { openConnection, openTrip } from '@/lib/navigation';
import { serverNow } from '@/storage/serverClock';
import type { BoardRow } from '../model/rows';

/** The connection last tapped, as its row had it, so that its legs show at once and offline. */
export const useOpenedConnection = create<(Freshness & { connection: Connection }) | null>(
  () => null,
);

/** Opens a direct train's detail, or a connection's legs. */
export function openBoardRow(row: BoardRow, toId: string | undefined): void {
  const { connection, staleness, scheduledAt } = row;
  if (!connection) return openTrip(row, toId);
  const freshness: Freshness = staleness ?? {
    feed: 'Live',
    updatedAt: isoWithOffsetOf(scheduledAt, serverNow()),
  };
  useOpenedConnection.setState({ ...freshness, connection });
  openConnection(connection.id);
}

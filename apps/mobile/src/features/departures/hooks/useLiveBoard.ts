import type { BoardReply } from '@rail/shared/schemas/departures';
import { useEffect } from 'react';
import { useBoard } from '@/api/boards';
import type { ResourceState } from '@/api/resource';
import { groupBoard, type Board } from '../model/board';
import { preloadScreens } from '../preloadScreens';
import { useDataFreshness, type DataFreshness } from '@/components/rail/useDataFreshness';
import { useTrackAnnouncements } from '@/components/rail/useTrackAnnouncements';

interface LiveBoardModel extends ResourceState<BoardReply> {
  board: Board | undefined;
  freshness: DataFreshness;
}

export function useLiveBoard(fromId: string, toId: string | undefined): LiveBoardModel {
  const fetched = useBoard(fromId, toId);
  const freshness = useDataFreshness(fetched);
  const { reply } = fetched;
  const shown = reply !== undefined;
  useEffect(() => {
    if (shown) preloadScreens();
  }, [shown]);
  useTrackAnnouncements(reply?.departures ?? []);
  return { ...fetched, freshness, board: reply && groupBoard(reply, freshness, freshness.nowMs) };
}

import type { BoardReply } from '@rail/shared/calls/departures';
import { useEffect } from 'react';
import { useBoard } from '@/services/boards';
import type { Fetched } from '@/services/replies';
import { arrangeBoard, type Board } from '../model/board';
import { preloadScreens } from '../preloadScreens';
import { useStanding, type Moment } from './useStanding';
import { useTrackAnnouncements } from './useTrackAnnouncements';

interface LiveBoardModel extends Fetched<BoardReply> {
  board: Board | undefined;
  moment: Moment;
}

export function useLiveBoard(fromId: string, toId: string | undefined): LiveBoardModel {
  const fetched = useBoard(fromId, toId);
  const moment = useStanding(fetched);
  const { reply } = fetched;
  const shown = reply !== undefined;
  useEffect(() => {
    if (shown) preloadScreens();
  }, [shown]);
  useTrackAnnouncements(reply?.departures ?? []);
  return { ...fetched, moment, board: reply && arrangeBoard(reply, moment, moment.nowMs) };
}

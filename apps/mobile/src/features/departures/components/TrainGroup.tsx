import type { Departure } from '@rail/shared/schemas/departures';
import { useDeferredValue, type ReactElement } from 'react';
import { RowGroup } from '@/components/ui/Card';
import { formatOtherDay } from '@/lib/times';
import { stopTimeKey, type BoardTrain } from '@/components/rail/trainLabels';
import { TrainRow } from './TrainRow';

/** As many as a tall phone shows under the next train. The rest are drawn after the first frame. */
const INITIAL_ROWS = 3;

interface TrainGroupProps extends Pick<BoardTrain, 'railway' | 'toId'> {
  title: string;
  trains: Departure[];
  nowMs: number;
  /** It stands under another group, so none of it is in the first frame. */
  below?: boolean;
}

export function TrainGroup({
  title,
  trains,
  nowMs,
  below,
  ...row
}: TrainGroupProps): ReactElement | null {
  const rows = useDeferredValue(Infinity, below ? 0 : INITIAL_ROWS);
  if (trains.length === 0 || rows === 0) return null;
  return (
    <RowGroup title={title}>
      {trains.slice(0, rows).map((train) => (
        <TrainRow
          key={stopTimeKey(train)}
          train={train}
          day={formatOtherDay(train.scheduledAt, nowMs)}
          {...row}
        />
      ))}
    </RowGroup>
  );
}

import type { Departure } from '@rail/shared/calls/departures';
import type { ReactElement } from 'react';
import { RowGroup } from '@/components/Panel';
import { otherDayText } from '../model/times';
import { callKey, type BoardTrain } from '../model/trainWords';
import { TrainRow } from './TrainRow';

interface TrainGroupProps extends Pick<BoardTrain, 'railway' | 'toId'> {
  title: string;
  trains: Departure[];
  nowMs: number;
}

export function TrainGroup({ title, trains, nowMs, ...row }: TrainGroupProps): ReactElement | null {
  if (trains.length === 0) return null;
  return (
    <RowGroup title={title}>
      {trains.map((train) => (
        <TrainRow
          key={callKey(train)}
          train={train}
          day={otherDayText(train.scheduledAt, nowMs)}
          {...row}
        />
      ))}
    </RowGroup>
  );
}

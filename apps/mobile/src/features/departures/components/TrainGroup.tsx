import { Fragment, useDeferredValue, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Divider, GroupTitle } from '@/components/ui/Card';
import { formatDayUnlessToday } from '@/lib/times';
import { useMyTrainLegs } from '@/storage/myTrain';
import { space } from '@/theme/scales';
import { alternativeTrainAdvice, type RowContext } from '../model/rowLabels';
import { rowKey, type BoardRow } from '../model/rows';
import { TrainRow } from './TrainRow';

/** As many as a tall phone shows under the next train. The rest are drawn after the first frame. */
const INITIAL_ROWS = 7;

interface TrainGroupProps extends Pick<RowContext, 'stationIndex' | 'toId'> {
  title?: string;
  rows: BoardRow[];
  /** The rows from which one is named in place of a train that is cancelled or may skip. */
  alternatives?: BoardRow[];
  nowMs: number;
  /** It stands under another group, so none of it is in the first frame. */
  below?: boolean;
}

export function TrainGroup({
  title,
  rows,
  alternatives = [],
  nowMs,
  below,
  ...context
}: TrainGroupProps): ReactElement | null {
  const count = useDeferredValue(Infinity, below ? 0 : INITIAL_ROWS);
  const myLegs = useMyTrainLegs();
  const isPinned = ({ connection, tripId }: BoardRow): boolean =>
    myLegs.some((leg) => (connection ? leg.connectionId === connection.id : leg.tripId === tripId));
  if (rows.length === 0 || count === 0) return null;
  return (
    <View style={styles.group}>
      {title && <GroupTitle>{title}</GroupTitle>}
      <Card flush style={styles.card}>
        {rows.slice(0, count).map((row, index) => (
          <Fragment key={rowKey(row)}>
            {index > 0 && <Divider />}
            <TrainRow
              {...context}
              row={row}
              day={formatDayUnlessToday(row.scheduledAt, nowMs)}
              advice={alternativeTrainAdvice(row, alternatives)}
              pinned={isPinned(row)}
            />
          </Fragment>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.sm },
  card: { paddingVertical: 6 },
});

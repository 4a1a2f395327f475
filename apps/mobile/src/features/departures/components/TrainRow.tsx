import { replaceEqualDeep } from '@tanstack/react-query';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PressableScale } from '@/components/ui/PressableScale';
import { useLineColor } from '@/theme/contrast';
import { useIsNarrow } from '@/theme/typography';
import { radii, space } from '@/theme/scales';
import { trainName, trainLabels, type BoardTrain } from '@/components/rail/trainLabels';
import { openTrip } from '@/lib/navigation';
import { BadgeRow } from '@/components/rail/Badges';
import { DepartureTime } from '@/components/rail/DepartureTime';
import { TrainSummary } from '@/components/rail/TrainSummary';

function UnmemoizedTrainRow(facts: BoardTrain): ReactElement {
  const { train, railway, toId, day } = facts;
  const { arrival, spoken, notes, ...labels } = trainLabels(facts);
  const narrow = useIsNarrow();
  const line = railway.line(train.lineId);
  return (
    <PressableScale spokenLabel={spoken} onPress={() => openTrip(train, toId)} style={styles.row}>
      <View style={[styles.stripe, { backgroundColor: useLineColor(line?.color) }]} />
      <View style={styles.body}>
        <View style={!narrow && styles.beside}>
          <DepartureTime stopTime={train} beside={narrow} />
          <TrainSummary
            {...labels}
            title={train.destination}
            facts={[day, line?.name, arrival ?? trainName(train)]}
          />
        </View>
        {notes.length > 0 && <BadgeRow labels={notes} />}
      </View>
    </PressableScale>
  );
}

/** Compared by value: every refresh brings new objects, and a train leaving shifts them all. */
export const TrainRow = memo(UnmemoizedTrainRow, (was, now) => replaceEqualDeep(was, now) === was);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: space.sm,
    paddingLeft: space.md,
    paddingRight: space.lg,
    paddingVertical: space.md,
  },
  stripe: { width: 4, marginVertical: 2, borderRadius: radii.pill },
  body: { flex: 1, gap: space.xs },
  beside: { flexDirection: 'row', gap: space.md },
});

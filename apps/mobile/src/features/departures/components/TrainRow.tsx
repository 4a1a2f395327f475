import { replaceEqualDeep } from '@tanstack/react-query';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touch } from '@/components/Touch';
import { useLineColor } from '@/theme/contrast';
import { useCramped } from '@/theme/presets';
import { corner, space } from '@/theme/scales';
import { trainName, trainWords, type BoardTrain } from '../model/trainWords';
import { openTrip } from '../openTrip';
import { Badges } from './Badges';
import { CallTime } from './CallTime';
import { TrainLines } from './TrainLines';

function PlainTrainRow(facts: BoardTrain): ReactElement {
  const { train, railway, toId, day } = facts;
  const { arrival, spoken, notes, ...labels } = trainWords(facts);
  const cramped = useCramped();
  const line = railway.line(train.lineId);
  return (
    <Touch sentence={spoken} onPress={() => openTrip(train, toId)} style={styles.row}>
      <View style={[styles.stripe, { backgroundColor: useLineColor(line?.color) }]} />
      <View style={styles.body}>
        <View style={!cramped && styles.beside}>
          <CallTime call={train} beside={cramped} />
          <TrainLines
            {...labels}
            title={train.destination}
            facts={[day, line?.name, arrival ?? trainName(train)]}
          />
        </View>
        {notes.length > 0 && <Badges labels={notes} />}
      </View>
    </Touch>
  );
}

/** Compared by value: every refresh brings new objects, and a train leaving shifts them all. */
export const TrainRow = memo(PlainTrainRow, (was, now) => replaceEqualDeep(was, now) === was);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: space.sm,
    paddingLeft: space.md,
    paddingRight: space.lg,
    paddingVertical: space.md,
  },
  stripe: { width: 4, marginVertical: 2, borderRadius: corner.pill },
  body: { flex: 1, gap: space.xs },
  beside: { flexDirection: 'row', gap: space.md },
});

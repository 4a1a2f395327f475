import { replaceEqualDeep } from '@tanstack/react-query';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touch } from '@/components/Touch';
import { Words } from '@/components/Words';
import { useCramped } from '@/theme/presets';
import { corner, space } from '@/theme/scales';
import { useLineColor } from '../hooks/useLineColor';
import { dotted } from '../model/labels';
import { trainName, trainWords, type BoardTrain } from '../model/trainWords';
import { openTrip } from '../openTrip';
import { Badges } from './Badges';
import { CallTime } from './CallTime';

function PlainTrainRow(facts: BoardTrain): ReactElement {
  const { train, railway, toId, day } = facts;
  const { labels, arrival, spoken } = trainWords(facts);
  const line = railway.line(train.lineId);
  return (
    <Touch sentence={spoken} onPress={() => openTrip(train, toId)} style={styles.row}>
      <View style={[styles.stripe, { backgroundColor: useLineColor(line) }]} />
      <View style={[styles.body, !useCramped() && styles.beside]}>
        <CallTime call={train} />
        <View style={styles.words}>
          <Words preset="bodyStrong">{train.destination}</Words>
          <Words preset="caption" soft figures>
            {dotted(day, arrival, line?.name, !arrival && trainName(train))}
          </Words>
          {labels.length > 0 && <Badges labels={labels} style={styles.badges} />}
        </View>
      </View>
    </Touch>
  );
}

/** Compared by value: every refresh brings new objects, and a train leaving shifts them all. */
export const TrainRow = memo(PlainTrainRow, (was, now) => replaceEqualDeep(was, now) === was);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  stripe: { width: 4, marginVertical: 2, borderRadius: corner.pill },
  body: { flex: 1 },
  beside: { flexDirection: 'row', gap: space.md },
  words: { flexGrow: 1, flexShrink: 1 },
  badges: { marginTop: space.xs },
});

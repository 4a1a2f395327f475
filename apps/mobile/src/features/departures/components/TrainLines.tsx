import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Words } from '@/components/Words';
import { useCramped } from '@/theme/presets';
import { space } from '@/theme/scales';
import type { Label } from '../model/labels';
import { Badge } from './Badges';

function Line({ label, children }: { label: Label | null; children: ReactNode }): ReactElement {
  const cramped = useCramped();
  return (
    <View style={cramped ? styles.stacked : styles.line}>
      <View style={!cramped && styles.words}>{children}</View>
      <Badge label={label} />
    </View>
  );
}

interface TrainLinesProps {
  title: string;
  /** A line breaks between these before it breaks within one. */
  facts: (string | false | undefined)[];
  status: Label | null;
  track: Label | null;
  /** On the next train's card. */
  large?: boolean;
}

/** Status and track keep to the right, so that the eye can run down them as on a station's board. */
export function TrainLines(train: TrainLinesProps): ReactElement {
  return (
    <View style={styles.lines}>
      <Line label={train.status}>
        <Words preset={train.large ? 'subheading' : 'bodyStrong'}>{train.title}</Words>
      </Line>
      <Line label={train.track}>
        <View style={styles.facts}>
          {train.facts.filter(Boolean).map((fact, index) => (
            <Words key={index} preset="caption" soft figures>
              {fact}
            </Words>
          ))}
        </View>
      </Line>
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { flexGrow: 1, flexShrink: 1, gap: space.xs },
  line: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  stacked: { gap: space.xs },
  // A badge that would leave the words less than this goes beneath them.
  words: { flexBasis: 96, flexGrow: 1 },
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md, paddingVertical: 2 },
});

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useIsNarrow } from '@/theme/typography';
import { space } from '@/theme/scales';
import type { BadgeLabel } from '@/lib/labels';
import { Badge } from './Badges';

function Line({
  label,
  children,
}: {
  label: BadgeLabel | null;
  children: ReactNode;
}): ReactElement {
  const narrow = useIsNarrow();
  return (
    <View style={narrow ? styles.stacked : styles.line}>
      <View style={!narrow && styles.words}>{children}</View>
      <Badge label={label} />
    </View>
  );
}

interface TrainSummaryProps {
  title: string;
  /** A line breaks between these before it breaks within one. */
  facts: (string | false | undefined)[];
  status: BadgeLabel | null;
  track: BadgeLabel | null;
  /** On the next train's card. */
  large?: boolean;
}

/** Status and track keep to the right, so that the eye can run down them as on a station's board. */
export function TrainSummary(train: TrainSummaryProps): ReactElement {
  return (
    <View style={styles.lines}>
      <Line label={train.status}>
        <Text preset={train.large ? 'subheading' : 'bodyStrong'}>{train.title}</Text>
      </Line>
      <Line label={train.track}>
        <View style={styles.facts}>
          {train.facts.filter(Boolean).map((fact, index) => (
            <Text key={index} preset="caption" secondary tabular>
              {fact}
            </Text>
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
  // A badge that would leave the text less room than this goes beneath it.
  words: { flexBasis: 96, flexGrow: 1 },
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md, paddingVertical: 2 },
});

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/rail/Badges';
import { Text } from '@/components/ui/Text';
import type { BadgeLabel } from '@/lib/labels';
import { space } from '@/theme/scales';
import { useIsNarrow } from '@/theme/typography';

/** The badge keeps to the right, so that the eye can run down statuses and tracks. */
export function LineWithBadge({
  label,
  children,
}: {
  label: BadgeLabel | null;
  children: ReactNode;
}): ReactElement {
  const narrow = useIsNarrow();
  return (
    <View style={styles.line}>
      <View style={[styles.words, narrow ? styles.spread : styles.beside]}>{children}</View>
      <Badge label={label} />
    </View>
  );
}

interface FactsProps {
  /** A late train's scheduled time. */
  struck?: string | false;
  facts?: (string | false | undefined)[];
  notes?: BadgeLabel[];
}

/** Short captions for a `LineWithBadge`, which breaks between them before it breaks within one. */
export function RowCaptions({ struck, facts = [], notes = [] }: FactsProps): ReactElement {
  return (
    <>
      {struck && (
        <Text preset="caption" secondary tabular style={styles.struck}>
          {struck}
        </Text>
      )}
      {facts.filter(Boolean).map((fact, index) => (
        <Text key={index} preset="caption" secondary tabular>
          {fact}
        </Text>
      ))}
      {notes.map((note) =>
        note.tone === 'neutral' ? (
          <RowCaptions key={note.text} facts={[note.text]} />
        ) : (
          <Badge key={note.text} label={note} />
        ),
      )}
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xs },
  words: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: space.sm,
    flexGrow: 1,
    maxWidth: '100%',
  },
  // A badge that would leave the text less room than this goes beneath it.
  beside: { flexBasis: 136 },
  spread: { columnGap: space.lg },
  struck: { textDecorationLine: 'line-through' },
});

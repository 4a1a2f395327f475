import type { Line } from '@rail/shared/calls/stations';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Words } from '@/components/Words';
import { Badges, LineBadge } from './Badges';

/** The top of a card about one train: what the card is, and the train's line. */
export function CardHeading({
  text,
  line,
}: {
  text: string;
  line: Line | undefined;
}): ReactElement {
  return (
    <Badges style={styles.apart}>
      <Words preset="captionStrong" soft>
        {text}
      </Words>
      <LineBadge line={line} />
    </Badges>
  );
}

const styles = StyleSheet.create({ apart: { justifyContent: 'space-between' } });

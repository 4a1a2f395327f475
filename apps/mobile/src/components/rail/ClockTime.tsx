import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '@/components/ui/Text';
import { timeParts } from '@/lib/times';

interface ClockTimeProps {
  at: string;
  preset: 'display' | 'title' | 'heading' | 'bodyStrong';
  color?: string;
  /** The train will not leave at this time. */
  struck?: boolean;
}

/** A prominent time, with a smaller AM or PM. */
export function ClockTime({ at, preset, color, struck }: ClockTimeProps): ReactElement {
  const { digits, period } = timeParts(at);
  const ink = { color, secondary: struck };
  return (
    <Text preset={preset} tabular {...ink} style={struck && styles.struck}>
      {digits}
      {period && (
        <Text
          preset={preset === 'display' ? 'bodyStrong' : 'small'}
          {...ink}
          style={nestedTextStyle}
        >
          {` ${period}`}
        </Text>
      )}
    </Text>
  );
}

/** For small text inside larger text. A phone would give the whole line the smaller line height. */
export const nestedTextStyle = { lineHeight: undefined };

const styles = StyleSheet.create({ struck: { textDecorationLine: 'line-through' } });

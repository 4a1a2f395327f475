import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRoles } from '@/theme/roles';
import { corner, space } from '@/theme/scales';
import { Touch } from './Touch';
import { Words } from './Words';

interface ChoicesProps<Value> {
  /** What is being chosen, for a screen reader. */
  label: string;
  options: readonly { value: Value; label: string }[];
  chosen: Value;
  onChoose: (value: Value) => void;
}

/** Chips, of which one is chosen. */
export function Choices<Value extends string | number>({
  label,
  options,
  chosen,
  onChoose,
}: ChoicesProps<Value>): ReactElement {
  const { button, onButton, card, ink, hairline } = useRoles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.chips}>
      {options.map((option) => {
        const on = option.value === chosen;
        return (
          <Touch
            key={option.value}
            role="radio"
            aria-checked={on}
            onPress={() => onChoose(option.value)}
            style={[
              styles.chip,
              { backgroundColor: on ? button[0] : card, borderColor: on ? button[0] : hairline },
            ]}
          >
            <Words preset="captionStrong" color={on ? onButton : ink} centered>
              {option.label}
            </Words>
          </Touch>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  chip: {
    flexGrow: 1,
    paddingHorizontal: space.md,
    borderRadius: corner.pill,
    borderWidth: 1,
    maxWidth: '100%',
  },
});

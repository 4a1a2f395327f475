import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useThemeColors } from '@/theme/colors';
import { radii, space } from '@/theme/scales';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

interface ChipGroupProps<Value> {
  /** What is being chosen, for a screen reader. */
  label: string;
  options: readonly { value: Value; label: string }[];
  selected: Value;
  onSelect: (value: Value) => void;
}

/** Chips, of which one is chosen. */
export function ChipGroup<Value extends string | number>({
  label,
  options,
  selected,
  onSelect,
}: ChipGroupProps<Value>): ReactElement {
  const { button, onButton, card, ink, hairline } = useThemeColors();
  return (
    <View role="radiogroup" aria-label={label} style={styles.chips}>
      {options.map((option) => {
        const on = option.value === selected;
        return (
          <PressableScale
            key={option.value}
            role="radio"
            aria-checked={on}
            onPress={() => onSelect(option.value)}
            style={[
              styles.chip,
              { backgroundColor: on ? button[0] : card, borderColor: on ? button[0] : hairline },
            ]}
          >
            <Text preset="captionStrong" color={on ? onButton : ink} centered>
              {option.label}
            </Text>
          </PressableScale>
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
    borderRadius: radii.pill,
    borderWidth: 1,
    maxWidth: '100%',
  },
});

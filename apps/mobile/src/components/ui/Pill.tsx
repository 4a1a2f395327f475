import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useThemeColors, type Tone } from '@/theme/colors';
import { radii, space } from '@/theme/scales';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface PillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  /** The words alone, for what is routine. */
  bare?: boolean;
}

/** A badge. A hint's border is dashed, so that colour is not its only signal. */
export function Pill({ label, tone = 'neutral', icon, bare }: PillProps): ReactElement {
  const { ink, fill } = useThemeColors().tones[tone];
  return (
    <View
      style={[
        styles.pill,
        bare ? styles.bare : { backgroundColor: fill, borderColor: ink },
        tone === 'hint' && styles.dashed,
      ]}
    >
      {icon && <Icon name={icon} size={14} color={ink} />}
      <Text preset="captionStrong" color={ink} tabular>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radii.sm,
  },
  bare: { paddingHorizontal: 0 },
  dashed: { borderWidth: 1, borderStyle: 'dashed' },
});

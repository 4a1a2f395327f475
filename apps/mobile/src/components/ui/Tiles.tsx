import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useThemeColors } from '@/theme/colors';
import { radii, space } from '@/theme/scales';
import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

interface TileProps {
  icon: IconName;
  label: string;
  /** It needs the subscription, which the rider has not. */
  locked?: boolean;
  onPress: () => void;
}

/** An icon over its label, so that three fit side by side on the narrowest phone. */
export function Tile({ icon, label, locked, onPress }: TileProps): ReactElement {
  const { t } = useTranslation();
  const { ink, fill } = useThemeColors().tones.accent;
  return (
    <PressableScale
      aria-label={locked ? t('locked', { label }) : label}
      onPress={onPress}
      style={[styles.tile, { backgroundColor: fill }]}
    >
      <Icon name={icon} size={20} color={ink} />
      <Text preset="small" color={ink} centered>
        {label}
      </Text>
      {locked && (
        <View style={styles.lock}>
          <Icon name="lock-closed" size={12} color={ink} />
        </View>
      )}
    </PressableScale>
  );
}

export function Tiles({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.tiles}>{children}</View>;
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: 6,
    borderRadius: radii.md,
  },
  lock: { position: 'absolute', top: space.sm, right: space.sm },
});

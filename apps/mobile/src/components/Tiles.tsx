import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRoles } from '@/theme/roles';
import { corner, space } from '@/theme/scales';
import { Glyph, type GlyphName } from './Glyph';
import { Touch } from './Touch';
import { Words } from './Words';

interface TileProps {
  icon: GlyphName;
  label: string;
  /** It needs the subscription, which the rider has not. */
  locked?: boolean;
  onPress: () => void;
}

/** An icon over its label, so that three fit side by side on the narrowest phone. */
export function Tile({ icon, label, locked, onPress }: TileProps): ReactElement {
  const { t } = useTranslation();
  const { ink, fill } = useRoles().tones.accent;
  return (
    <Touch
      aria-label={locked ? t('locked', { label }) : label}
      onPress={onPress}
      style={[styles.tile, { backgroundColor: fill }]}
    >
      <Glyph name={icon} size={20} color={ink} />
      <Words preset="small" color={ink} centered>
        {label}
      </Words>
      {locked && (
        <View style={styles.lock}>
          <Glyph name="lock-closed" size={12} color={ink} />
        </View>
      )}
    </Touch>
  );
}

export function Tiles({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.tiles}>{children}</View>;
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: 6,
    borderRadius: corner.md,
  },
  lock: { position: 'absolute', top: space.sm, right: space.sm },
});

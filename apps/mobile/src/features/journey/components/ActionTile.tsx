import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Glyph, type GlyphName } from '@/components/Glyph';
import { Touch } from '@/components/Touch';
import { Words } from '@/components/Words';
import { openPaywall, useUnlocked } from '@/features/paywall/hooks/useUnlocked';
import { useRoles } from '@/theme/roles';
import { corner, space } from '@/theme/scales';

export type Action = 'reminders' | 'explain' | 'passport';

interface ActionTileProps {
  action: Action;
  icon: GlyphName;
  label: string;
  onOpen: (action: Action) => void;
}

/** An icon over its label, so that three fit on one line. A locked one leads to the paywall. */
export function ActionTile({ action, icon, label, onOpen }: ActionTileProps): ReactElement {
  const { t } = useTranslation('journey');
  const { ink, fill } = useRoles().tones.accent;
  const unlocked = useUnlocked(action);
  return (
    <Touch
      aria-label={label}
      accessibilityHint={unlocked ? undefined : t('locked')}
      onPress={() => (unlocked ? onOpen : openPaywall)(action)}
      style={[styles.tile, { backgroundColor: fill }]}
    >
      <Glyph name={icon} size={20} color={ink} />
      <Words preset="small" color={ink} centered>
        {label}
      </Words>
      {!unlocked && (
        <View style={styles.lock}>
          <Glyph name="lock-closed" size={12} color={ink} />
        </View>
      )}
    </Touch>
  );
}

const styles = StyleSheet.create({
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

import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { useUnlocked } from '@/features/paywall/hooks/useUnlocked';
import { space } from '@/theme/scales';

/** The ways from a board to the station's other lists. */
export function Shortcuts(): ReactElement {
  const { t } = useTranslation('departures');
  const unlocked = useUnlocked('departed');
  const look = { kind: 'tinted', compact: true, style: styles.shortcut } as const;
  return (
    <View style={styles.shortcuts}>
      <Button {...look} label={t('timetable.title')} onPress={() => router.push('/timetable')} />
      <Button
        {...look}
        icon={unlocked ? undefined : 'lock-closed'}
        label={t('departed.title')}
        aria-label={t(unlocked ? 'departed.title' : 'departed.locked')}
        onPress={() => router.push('/departed')}
      />
      <Button {...look} label={t('alerts.short')} onPress={() => router.push('/alerts')} />
    </View>
  );
}

const styles = StyleSheet.create({
  shortcuts: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  shortcut: { flexGrow: 1, gap: space.xs, paddingHorizontal: space.sm },
});

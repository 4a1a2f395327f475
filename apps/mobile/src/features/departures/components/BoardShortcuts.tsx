import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { useIsFeatureUnlocked } from '@/features/paywall';
import { space } from '@/theme/scales';

/** The ways to the station's other lists, and any further buttons, on the title's line. */
export function BoardShortcuts({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation(['departures', 'common']);
  const locked = !useIsFeatureUnlocked('departed');
  const departed = t('departed.title');
  return (
    <Card flush style={styles.buttons}>
      <IconButton
        icon="calendar-outline"
        label={t('timetable.title')}
        onPress={() => router.navigate('/timetable')}
      />
      <View>
        <IconButton
          icon="time-outline"
          label={locked ? t('common:locked', { label: departed }) : departed}
          onPress={() => router.navigate('/departed')}
        />
        {locked && (
          <View style={styles.lock}>
            <Icon name="lock-closed" size={11} />
          </View>
        )}
      </View>
      <IconButton
        icon="megaphone-outline"
        label={t('alerts.short')}
        onPress={() => router.navigate('/alerts')}
      />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row' },
  lock: { position: 'absolute', top: space.xs, right: 2, pointerEvents: 'none' },
});

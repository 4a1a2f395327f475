import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Tile, Tiles } from '@/components/ui/Tiles';
import { useUnlocked } from '@/features/paywall';

/** The ways from a board to the station's other lists. */
export function Shortcuts(): ReactElement {
  const { t } = useTranslation('departures');
  return (
    <Tiles>
      <Tile
        icon="calendar-outline"
        label={t('timetable.title')}
        onPress={() => router.push('/timetable')}
      />
      <Tile
        icon="time-outline"
        label={t('departed.title')}
        locked={!useUnlocked('departed')}
        onPress={() => router.push('/departed')}
      />
      <Tile
        icon="megaphone-outline"
        label={t('alerts.short')}
        onPress={() => router.push('/alerts')}
      />
    </Tiles>
  );
}

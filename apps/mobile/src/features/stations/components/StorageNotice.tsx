import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { retryMyStations, useMyStations } from '../hooks/useMyStations';

/** Says when the rider's stations could not be read from the phone, or saved to it. */
export function StorageNotice(): ReactElement | null {
  const { t } = useTranslation(['stations', 'common']);
  const trouble = useMyStations((mine) => mine.trouble);
  // The board stays mounted under the picker, and a screen reader would hear both.
  if (!useIsFocused() || !trouble) return null;
  return (
    <Notice
      tone="danger"
      icon="alert-circle"
      title={t(`${trouble}.title`)}
      text={t(`${trouble}.text`)}
    >
      <Button compact kind="outline" label={t('common:tryAgain')} onPress={retryMyStations} />
    </Notice>
  );
}

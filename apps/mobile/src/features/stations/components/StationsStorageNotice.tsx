import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { retryMyStations, useMyStations } from '@/storage/useMyStations';

/** Says when the rider's stations could not be read from the phone, or saved to it. */
export function StationsStorageNotice(): ReactElement | null {
  const { t } = useTranslation(['stations', 'common']);
  const storageError = useMyStations((state) => state.storageError);
  // The board stays mounted under the picker, and a screen reader would hear both.
  if (!useIsFocused() || !storageError) return null;
  return (
    <Notice
      tone="danger"
      icon="alert-circle"
      title={t(`${storageError}.title`)}
      text={t(`${storageError}.text`)}
    >
      <Button compact kind="outline" label={t('common:tryAgain')} onPress={retryMyStations} />
    </Notice>
  );
}

import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/ui/Row';
import { openSystemSettings } from '@/platform/permission';
import { locationPermission } from '../ensureLocationPermission';

/** The state of the location permission, for Settings. It never asks. */
export function LocationRow(): ReactElement {
  const { t } = useTranslation('maps');
  const { data: permission } = useQuery({
    queryKey: ['location-permission'],
    queryFn: locationPermission,
    enabled: useIsFocused(),
  });
  return (
    <Row
      icon="location"
      title={t('location.title')}
      caption={permission && t(`location.${permission}`)}
      onPress={permission === 'unasked' ? undefined : openSystemSettings}
    />
  );
}

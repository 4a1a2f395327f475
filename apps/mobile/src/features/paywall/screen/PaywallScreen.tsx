import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { goBack } from '@/lib/navigation';
import { PaywallView } from '../components/PaywallView';
import { usePaywall } from '../hooks/usePaywall';
import { LOCKED_FEATURES } from '../model/lockedFeatures';

export function PaywallScreen(): ReactElement {
  const { t } = useTranslation('paywall');
  const { feature } = useLocalSearchParams();
  return (
    <PaywallView
      title={t('title')}
      feature={LOCKED_FEATURES.find((name) => name === feature)}
      {...usePaywall(goBack)}
    />
  );
}

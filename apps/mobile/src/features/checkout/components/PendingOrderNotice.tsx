import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useOrderOutcome } from '../orders';
import { usePendingOrderId } from '../storedOrders';

export function PendingOrderNotice(): ReactElement | null {
  const { t } = useTranslation('checkout');
  const unpaid = useOrderOutcome(({ outcome }) => outcome?.kind === 'unpaid');
  if (!usePendingOrderId()) return null;
  return (
    <Notice tone="warning" icon="hourglass" text={t(unpaid ? 'pending.unpaid' : 'pending.unknown')}>
      <Button
        compact
        kind="outline"
        label={t('pending.show')}
        onPress={() => router.push('/buy')}
      />
    </Notice>
  );
}

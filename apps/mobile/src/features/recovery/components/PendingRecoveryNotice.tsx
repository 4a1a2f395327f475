import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useRecoveryAttempt } from '../hooks/useRecoveryAttempt';
import { NO_RECOVERY_ATTEMPT } from '../recoveryAttempt';

/** Leads back to a recovery that the rider left, as they do to read their mail. */
export function PendingRecoveryNotice(): ReactElement | null {
  const { t } = useTranslation('recovery');
  const { id, receiptNumber } = useRecoveryAttempt().data ?? NO_RECOVERY_ATTEMPT;
  if (!id) return null;
  return (
    <Notice tone="accent" icon="mail" text={t('pending.text', { receiptNumber })}>
      <Button
        compact
        kind="outline"
        label={t('pending.resume')}
        onPress={() => router.push('/recover')}
      />
    </Notice>
  );
}

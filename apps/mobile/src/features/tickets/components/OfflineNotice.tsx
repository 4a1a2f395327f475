import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { recheckNetwork } from '@/platform/connectivity';
import { syncTickets } from '../hooks/useTicketSync';

/** Why Activate is disabled. The system's flag can be wrong, so checking also makes a real call. */
export function OfflineNotice(): ReactElement {
  const { t } = useTranslation('tickets');
  const [checking, setChecking] = useState(false);
  async function check(): Promise<void> {
    setChecking(true);
    await Promise.allSettled([recheckNetwork(), syncTickets()]);
    setChecking(false);
  }
  return (
    <Notice icon="cloud-offline" title={t('notice.offline')} text={t('notice.offlineText')}>
      <Button compact kind="outline" label={t('checkAgain')} busy={checking} onPress={check} />
    </Notice>
  );
}

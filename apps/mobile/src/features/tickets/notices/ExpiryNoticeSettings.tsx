import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { openSystemSettings } from '@/platform/permission';
import { ticketExpiryNotifications } from '@/platform/scheduler';
import { syncExpiryNotices, useExpiryNoticeSetting } from './useExpiryNotices';

/** The switch for notices about expiring tickets. It stays off without the system's permission. */
export function ExpiryNoticeSettings(): ReactElement {
  const { t } = useTranslation('tickets', { keyPrefix: 'expiry' });
  const { on } = useExpiryNoticeSetting();
  const { data: permission, refetch } = useQuery({
    queryKey: ['ticket-notice-permission'],
    queryFn: () => ticketExpiryNotifications.permission({ ask: false }),
    enabled: on,
  });
  const {
    mutate,
    variables: wanted,
    isPending,
  } = useMutation({
    async mutationFn(turnOn: boolean) {
      const granted =
        turnOn && (await ticketExpiryNotifications.permission({ ask: true })) === 'granted';
      await refetch();
      useExpiryNoticeSetting.setState({ on: granted });
      await syncExpiryNotices();
    },
  });
  const blocked = on ? permission && permission !== 'granted' : wanted && !isPending;
  return (
    <RowGroup>
      <SwitchRow
        icon="notifications"
        title={t('title')}
        caption={t('caption')}
        on={on}
        onSwitch={mutate}
      />
      {blocked && (
        <Row
          icon="warning"
          tone="warning"
          title={t('blocked')}
          caption={t('blockedText')}
          onPress={openSystemSettings}
        />
      )}
    </RowGroup>
  );
}

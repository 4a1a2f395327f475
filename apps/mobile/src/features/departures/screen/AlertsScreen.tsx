import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Page } from '@/components/ui/Page';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { useAlerts } from '@/api/alerts';
import { useStations } from '@/api/stations';
import { AlertText } from '@/components/rail/AlertText';
import { DemoLabel, CachedDataNotice } from '@/components/rail/FreshnessLine';
import { useRefresh } from '@/components/rail/useRefresh';

function Alerts(): ReactElement {
  const { t } = useTranslation('departures');
  const { railway, error: railwayError } = useStations();
  const { reply, error } = useAlerts();
  if (!reply || !railway)
    return (
      <QueryFallback
        error={error ?? railwayError}
        failed={t('alerts.failed')}
        loading={t('alerts.loading')}
      />
    );
  return (
    <>
      {railway.operator.demo && <DemoLabel />}
      {error && <CachedDataNotice text={t('alerts.kept')} />}
      {reply.alerts.map((alert) => (
        <Card key={alert.id}>
          <AlertText alert={alert} railway={railway} />
        </Card>
      ))}
      {reply.alerts.length === 0 && (
        <EmptyState
          icon="megaphone"
          title={t('alerts.none')}
          text={t(railway.operator.live ? 'alerts.noneText' : 'alerts.noFeed')}
        />
      )}
    </>
  );
}

export function AlertsScreen(): ReactElement {
  const { t } = useTranslation('departures');
  return (
    <Page title={t('alerts.title')} {...useRefresh()}>
      <Alerts />
    </Page>
  );
}

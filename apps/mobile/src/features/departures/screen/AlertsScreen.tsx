import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Awaited } from '@/components/LoadFailure';
import { Page } from '@/components/Page';
import { Panel } from '@/components/Panel';
import { Vacancy } from '@/components/Vacancy';
import { useAlerts } from '@/services/alerts';
import { useRailway } from '@/services/railway';
import { AlertText } from '../components/AlertText';
import { DemoNote, KeptNotice } from '../components/FreshnessLine';
import { useRefresh } from '../hooks/useRefresh';

function Alerts(): ReactElement {
  const { t } = useTranslation('departures');
  const { railway, error: railwayError } = useRailway();
  const { reply, error } = useAlerts();
  if (!reply || !railway)
    return (
      <Awaited
        error={error ?? railwayError}
        failed={t('alerts.failed')}
        loading={t('alerts.loading')}
      />
    );
  return (
    <>
      {railway.operator.demo && <DemoNote />}
      {error && <KeptNotice text={t('alerts.kept')} />}
      {reply.alerts.map((alert) => (
        <Panel key={alert.id}>
          <AlertText alert={alert} railway={railway} />
        </Panel>
      ))}
      {reply.alerts.length === 0 && (
        <Vacancy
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

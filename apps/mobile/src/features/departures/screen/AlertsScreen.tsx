import { toLastKnownAlert } from '@rail/shared/rules/last-known';
import type { ServiceAlert } from '@rail/shared/schemas/alerts';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAlerts } from '@/api/alerts';
import { useStations, type StationIndex } from '@/api/stations';
import { AlertText } from '@/components/rail/AlertText';
import { CachedDataNotice, UpdatedStamp } from '@/components/rail/FreshnessLine';
import { useDataFreshness } from '@/components/rail/useDataFreshness';
import { useRefreshControls } from '@/components/rail/useRefreshControls';
import { Card, GroupTitle } from '@/components/ui/Card';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { EmptyState } from '@/components/ui/EmptyState';
import { Page } from '@/components/ui/Page';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { useMyStations } from '@/storage/useMyStations';

interface AlertGroupProps {
  title: string;
  alerts: ServiceAlert[];
  stationIndex: StationIndex;
}

function AlertGroup({ title, alerts, stationIndex }: AlertGroupProps): ReactElement | null {
  if (alerts.length === 0) return null;
  return (
    <>
      <GroupTitle>{title}</GroupTitle>
      {alerts.map((alert) => (
        <Card key={alert.id}>
          <AlertText alert={alert} stationIndex={stationIndex} />
        </Card>
      ))}
    </>
  );
}

function Alerts({ stationIndex }: { stationIndex: StationIndex }): ReactElement {
  const { t } = useTranslation('departures');
  const { fromId, toId } = useMyStations();
  const from = stationIndex.station(fromId);
  const to = from && stationIndex.station(toId);
  const fetched = useAlerts(from?.id, to?.id);
  const freshness = useDataFreshness(fetched);
  const [scope, setScope] = useState<'own' | 'other'>('own');
  const { reply, error } = fetched;
  if (!reply)
    return (
      <QueryFallback error={error} failed={t('alerts.failed')} loading={t('alerts.loading')} />
    );

  const all = [...reply.alerts, ...(reply.upcoming ?? [])].map((alert) =>
    toLastKnownAlert(alert, freshness),
  );
  const own = from && reply.ownIds?.flatMap((id) => all.filter((alert) => alert.id === id));
  const others = all.filter((alert) => !own?.includes(alert));
  const shown = own && scope === 'own' ? own : others;
  // With no data from the operator, an empty list does not mean that there are no alerts.
  const known = !freshness.outdated && freshness.feed !== 'Timetable';
  const empty = !stationIndex.operator.live
    ? 'noFeed'
    : !known
      ? 'unknown'
      : all.length > 0
        ? scope
        : 'none';
  return (
    <>
      {own && (
        <ChipGroup
          label={t('alerts.scope')}
          options={[
            {
              value: 'own',
              label: t(to ? 'alerts.ownTrip' : 'alerts.ownStation', { total: own.length }),
            },
            { value: 'other', label: t('alerts.others', { total: others.length }) },
          ]}
          selected={scope}
          onSelect={setScope}
        />
      )}
      <UpdatedStamp freshness={freshness} demo={stationIndex.operator.demo} />
      {freshness.refreshProblem && <CachedDataNotice text={t('alerts.lastKnown')} />}
      <AlertGroup
        title={t('alerts.current')}
        alerts={shown.filter((alert) => !alert.upcoming)}
        stationIndex={stationIndex}
      />
      <AlertGroup
        title={t('alerts.upcoming')}
        alerts={shown.filter((alert) => alert.upcoming)}
        stationIndex={stationIndex}
      />
      {shown.length === 0 && (
        <EmptyState
          icon="megaphone"
          title={t(`alerts.empty.${empty}.title`)}
          text={t(`alerts.empty.${empty}.text`)}
        />
      )}
    </>
  );
}

export function AlertsScreen(): ReactElement {
  const { t } = useTranslation('departures');
  const { stationIndex, error } = useStations();
  return (
    <Page title={t('alerts.title')} {...useRefreshControls()}>
      {stationIndex ? (
        <Alerts stationIndex={stationIndex} />
      ) : (
        <QueryFallback error={error} failed={t('alerts.failed')} loading={t('alerts.loading')} />
      )}
    </Page>
  );
}

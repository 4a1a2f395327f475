import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Page } from '@/components/ui/Page';
import { StorageErrorNotice } from '@/components/ui/StorageErrorNotice';
import { EmptyState } from '@/components/ui/EmptyState';
import { Text } from '@/components/ui/Text';
import { PaywallGate, useUnlocked } from '@/features/paywall';
import { useStations } from '@/api/stations';
import { Insights } from '../components/Insights';
import { RideList } from '../components/RideList';
import { TrackedRideRow } from '../components/TrackedRideRow';
import { PassportTotals } from '../components/PassportTotals';
import { ridesOf } from '../model/rides';
import { passportStore, usePassportEntries, useTrackedRide } from '../passportStore';

function Passport(): ReactElement {
  const { t } = useTranslation('passport');
  const { railway, error } = useStations();
  const entries = usePassportEntries();
  const rides = useMemo(() => ridesOf(entries), [entries]);
  const trackedRide = useTrackedRide();
  const readFailed = passportStore.useReadFailed();
  const withInsights = useUnlocked('insights');
  if (!railway) return <QueryFallback error={error} failed={t('failed')} loading={t('loading')} />;
  return (
    <>
      {trackedRide && <TrackedRideRow trackedRide={trackedRide} railway={railway} />}
      {readFailed && <StorageErrorNotice store={passportStore} title={t('unread')} />}
      {rides.length > 0 && (
        <>
          <PassportTotals rides={rides} railway={railway} />
          <RideList rides={rides} railway={railway} />
        </>
      )}
      {rides.length === 0 && !trackedRide && !readFailed && (
        <EmptyState icon="ribbon-outline" title={t('empty.title')} text={t('empty.text')} />
      )}
      <Text preset="caption" secondary centered>
        {t('private')}
      </Text>
      {withInsights && <Insights railway={railway} />}
    </>
  );
}

export function PassportScreen(): ReactElement {
  const { t } = useTranslation('passport');
  return (
    <PaywallGate feature="passport" title={t('title')}>
      <Page title={t('title')}>
        <Passport />
      </Page>
    </PaywallGate>
  );
}

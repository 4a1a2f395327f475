import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Page } from '@/components/ui/Page';
import { StorageErrorNotice } from '@/components/ui/StorageErrorNotice';
import { EmptyState } from '@/components/ui/EmptyState';
import { Text } from '@/components/ui/Text';
import { PaywallGate, useUnlocked } from '@/features/paywall';
import { useStations } from '@/api/stations';
import { useMyTrainLegs } from '@/storage/myTrain';
import { Insights } from '../components/Insights';
import { RideList } from '../components/RideList';
import { TrackedRides } from '../components/TrackedRides';
import { UnconfirmedRide } from '../components/UnconfirmedRide';
import { PassportTotals } from '../components/PassportTotals';
import { ridesOf, unconfirmedRides } from '../model/rides';
import { passportStore, usePassportEntries } from '../passportStore';

function Passport(): ReactElement {
  const { t } = useTranslation('passport');
  const { railway, error } = useStations();
  const entries = usePassportEntries();
  const rides = useMemo(() => (railway ? ridesOf(entries, railway) : []), [entries, railway]);
  const ridden = [...rides, ...useMyTrainLegs().filter(({ boarded }) => boarded)];
  const unconfirmed = unconfirmedRides(entries, ridden);
  const readFailed = passportStore.useReadFailed();
  const withInsights = useUnlocked('insights');
  if (!railway) return <QueryFallback error={error} failed={t('failed')} loading={t('loading')} />;
  return (
    <>
      <TrackedRides railway={railway} />
      {unconfirmed.map((ride) => (
        <UnconfirmedRide key={ride.id} ride={ride} railway={railway} />
      ))}
      {readFailed && <StorageErrorNotice store={passportStore} title={t('unread')} />}
      {rides.length > 0 && (
        <>
          <PassportTotals rides={rides} railway={railway} />
          <RideList rides={rides} railway={railway} />
        </>
      )}
      {ridden.length + unconfirmed.length === 0 && !readFailed && (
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

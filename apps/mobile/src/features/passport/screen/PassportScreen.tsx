import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Page } from '@/components/ui/Page';
import { StorageErrorNotice } from '@/components/ui/StorageErrorNotice';
import { EmptyState } from '@/components/ui/EmptyState';
import { Text } from '@/components/ui/Text';
import { PaywallGate, useIsFeatureUnlocked } from '@/features/paywall';
import { useStations } from '@/api/stations';
import { useMyTrainLegs } from '@/storage/myTrain';
import { PassportInsights } from '../components/PassportInsights';
import { RideList } from '../components/RideList';
import { TrackedRides } from '../components/TrackedRides';
import { UnconfirmedRide } from '../components/UnconfirmedRide';
import { PassportTotals } from '../components/PassportTotals';
import { completedRidesOf, unconfirmedRides } from '../model/rides';
import { passportStore, usePassportEntries } from '../passportStore';

function Passport(): ReactElement {
  const { t } = useTranslation('passport');
  const { stationIndex, error } = useStations();
  const entries = usePassportEntries();
  const rides = useMemo(
    () => (stationIndex ? completedRidesOf(entries, stationIndex) : []),
    [entries, stationIndex],
  );
  const ridden = [...rides, ...useMyTrainLegs().filter(({ boarded }) => boarded)];
  const unconfirmed = unconfirmedRides(entries, ridden);
  const readFailed = passportStore.useReadFailed();
  const withInsights = useIsFeatureUnlocked('insights');
  if (!stationIndex)
    return <QueryFallback error={error} failed={t('failed')} loading={t('loading')} />;
  return (
    <>
      <TrackedRides stationIndex={stationIndex} />
      {unconfirmed.map((ride) => (
        <UnconfirmedRide key={ride.id} ride={ride} stationIndex={stationIndex} />
      ))}
      {readFailed && <StorageErrorNotice store={passportStore} title={t('unread')} />}
      {rides.length > 0 && (
        <>
          <PassportTotals rides={rides} stationIndex={stationIndex} />
          <RideList rides={rides} stationIndex={stationIndex} />
        </>
      )}
      {ridden.length + unconfirmed.length === 0 && !readFailed && (
        <EmptyState icon="ribbon-outline" title={t('empty.title')} text={t('empty.text')} />
      )}
      <Text preset="caption" secondary centered>
        {t('private')}
      </Text>
      {withInsights && <PassportInsights stationIndex={stationIndex} />}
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

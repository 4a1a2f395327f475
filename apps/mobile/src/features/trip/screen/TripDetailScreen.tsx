import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadError } from '@/components/ui/QueryFallback';
import { Page } from '@/components/ui/Page';
import { EmptyState, Spinner } from '@/components/ui/EmptyState';
import { Button } from '@/components/ui/Button';
import { isNotFound } from '@/api/errors';
import { useStations } from '@/api/stations';
import { refetchActiveResources } from '@/api/resource';
import { TripDetailView } from '../components/TripDetailView';
import { useTripDetail } from '../hooks/useTripDetail';

type Params = { tripId: string; stationId?: string; seq?: string; toId?: string };

export function TripDetailScreen(): ReactElement {
  const { t } = useTranslation('trip');
  const { tripId, stationId, seq, toId } = useLocalSearchParams<Params>();
  const { stationIndex, error: stationsError } = useStations();
  const { reply, detail, freshness, error } = useTripDetail(tripId, {
    stationId,
    seq: Number(seq),
    toId,
  });
  if (detail && stationIndex)
    return (
      <TripDetailView
        key={tripId}
        detail={detail}
        stationIndex={stationIndex}
        freshness={freshness}
      />
    );

  const failure = error ?? stationsError;
  return (
    <Page title={t('untitled')}>
      {isNotFound(error) || (reply && !detail) ? (
        <EmptyState icon="train" title={t('missing.title')} text={t('missing.text')}>
          <Button kind="tinted" label={t('missing.action')} onPress={() => router.dismissTo('/')} />
        </EmptyState>
      ) : failure ? (
        <LoadError title={t('failed')} error={failure} onRetry={refetchActiveResources} />
      ) : (
        <Spinner label={t('loading')} />
      )}
    </Page>
  );
}

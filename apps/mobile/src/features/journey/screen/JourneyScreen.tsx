import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadFailure } from '@/components/LoadFailure';
import { Page } from '@/components/Page';
import { Waiting } from '@/components/Vacancy';
import { useRailway } from '@/services/railway';
import { refreshInView } from '@/services/replies';
import { JourneyView } from '../components/JourneyView';
import { useJourney } from '../hooks/useJourney';

type Params = { tripId: string; stationId?: string; seq?: string; toId?: string };

export function JourneyScreen(): ReactElement {
  const { t } = useTranslation('journey');
  const { tripId, stationId, seq, toId } = useLocalSearchParams<Params>();
  const { railway, error: railwayError } = useRailway();
  const { reply, journey, moment, error } = useJourney(tripId, {
    stationId,
    seq: Number(seq),
    toId,
  });
  if (journey && railway)
    return <JourneyView key={tripId} journey={journey} railway={railway} moment={moment} />;

  const failure = error ?? railwayError;
  return (
    <Page title={t('untitled')}>
      {failure || (reply && !journey) ? (
        <LoadFailure title={t('failed')} error={failure} onRetry={refreshInView} />
      ) : (
        <Waiting label={t('loading')} />
      )}
    </Page>
  );
}

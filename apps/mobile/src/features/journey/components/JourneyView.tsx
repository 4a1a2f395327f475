import { lazy, Suspense, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Glyph } from '@/components/Glyph';
import { Page } from '@/components/Page';
import { RowGroup } from '@/components/Panel';
import { Row } from '@/components/Row';
import { AlertBanner } from '@/features/departures/components/AlertBanner';
import { Caveat, Stamp } from '@/features/departures/components/FreshnessLine';
import { useRefresh } from '@/features/departures/hooks/useRefresh';
import type { Moment } from '@/features/departures/hooks/useStanding';
import { openPaywall, useUnlocked } from '@/features/paywall/hooks/useUnlocked';
import type { Railway } from '@/services/railway';
import type { Journey } from '../model/journey';
import { JourneyActions } from './JourneyActions';
import { StatusCard } from './StatusCard';
import { Timeline } from './Timeline';
import { TrackHistory } from './TrackHistory';

type MapLayout = typeof import('@/features/maps/components/JourneyMapLayout').default;

const WithoutMap: MapLayout = ({ title, actions, summary, children }) => (
  <Page title={title} actions={actions}>
    {summary}
    {children}
  </Page>
);

/** A browser that is offline cannot fetch the map's code. The stops then show without it. */
const JourneyMapLayout = lazy(() =>
  import('@/features/maps/components/JourneyMapLayout').catch(() => ({ default: WithoutMap })),
);

interface JourneyViewProps {
  journey: Journey;
  railway: Railway;
  moment: Moment;
}

/** A subscriber sees the parts over a map. Anyone else sees the same parts on a plain page. */
export function JourneyView({ journey, railway, moment }: JourneyViewProps): ReactElement {
  const { t } = useTranslation('journey');
  const mapped = useUnlocked('journeyMap');
  const refresh = useRefresh();
  const { trip, boarding, alighting, focus } = journey;
  const title = t('title', { destination: trip.destination });
  const trackStop = boarding ?? focus;

  const summary = (
    <>
      <StatusCard journey={journey} railway={railway} moment={moment} />
      <Caveat {...moment} />
    </>
  );
  const details = (
    <>
      <Stamp moment={moment} demo={railway.operator.demo} like={focus.scheduledAt} />
      <AlertBanner alerts={trip.alerts} railway={railway} />
      <JourneyActions
        trip={trip}
        railway={railway}
        boardingSeq={boarding?.seq}
        alightingSeq={alighting?.seq}
      />
      <Timeline journey={journey} railway={railway} />
      <TrackHistory
        trip={trip}
        stop={trackStop}
        station={railway.stationName(trackStop.stationId)}
      />
    </>
  );
  const plain = (
    <Page title={title} {...refresh}>
      {summary}
      {details}
      {!mapped && (
        <RowGroup>
          <Row
            icon="map"
            title={t('map.title')}
            caption={t('map.locked')}
            trailing={<Glyph name="lock-closed" size={18} />}
            onPress={() => openPaywall('journeyMap')}
          />
        </RowGroup>
      )}
    </Page>
  );
  if (!mapped) return plain;
  return (
    <Suspense fallback={plain}>
      <JourneyMapLayout trip={trip} title={title} summary={summary} actions={refresh.actions}>
        {details}
      </JourneyMapLayout>
    </Suspense>
  );
}

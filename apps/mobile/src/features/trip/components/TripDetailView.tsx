import { lazy, Suspense, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/ui/Icon';
import { Page } from '@/components/ui/Page';
import { RowGroup } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { AlertBanner } from '@/components/rail/AlertBanner';
import { StaleDataNotice, UpdatedStamp } from '@/components/rail/FreshnessLine';
import { useRefresh } from '@/components/rail/useRefresh';
import type { DataFreshness } from '@/components/rail/useDataFreshness';
import { openPaywall, useUnlocked } from '@/features/paywall';
import type { StationIndex } from '@/api/stations';
import type { TripDetail } from '../model/tripDetail';
import { TripActions } from './TripActions';
import { StatusCard } from './StatusCard';
import { Timeline } from './Timeline';
import { TrackHistory } from './TrackHistory';

type MapLayout = typeof import('@/features/maps/components/TripMapLayout').default;

const WithoutMap: MapLayout = ({ title, actions, summary, children }) => (
  <Page title={title} actions={actions}>
    {summary}
    {children}
  </Page>
);

/** A browser that is offline cannot fetch the map's code. The stops then show without it. */
const TripMapLayout = lazy(() =>
  import('@/features/maps/components/TripMapLayout').catch(() => ({ default: WithoutMap })),
);

interface TripDetailViewProps {
  detail: TripDetail;
  railway: StationIndex;
  freshness: DataFreshness;
}

/** A subscriber sees the parts over a map. Anyone else sees the same parts on a plain page. */
export function TripDetailView({ detail, railway, freshness }: TripDetailViewProps): ReactElement {
  const { t } = useTranslation('journey');
  const mapUnlocked = useUnlocked('journeyMap');
  const refresh = useRefresh();
  const { trip, boarding, alighting, focus } = detail;
  const title = t('title', { destination: trip.destination });
  const trackStop = boarding ?? focus;

  const summary = (
    <>
      <StatusCard detail={detail} railway={railway} freshness={freshness} />
      <StaleDataNotice {...freshness} />
    </>
  );
  const details = (
    <>
      <UpdatedStamp freshness={freshness} demo={railway.operator.demo} like={focus.scheduledAt} />
      <AlertBanner alerts={trip.alerts} railway={railway} />
      <TripActions
        trip={trip}
        railway={railway}
        boardingSeq={boarding?.seq}
        alightingSeq={alighting?.seq}
      />
      <Timeline detail={detail} railway={railway} />
      <TrackHistory
        trip={trip}
        stop={trackStop}
        station={railway.stationName(trackStop.stationId)}
      />
    </>
  );
  const pageWithoutMap = (
    <Page title={title} {...refresh}>
      {summary}
      {details}
      {!mapUnlocked && (
        <RowGroup>
          <Row
            icon="map"
            title={t('map.title')}
            caption={t('map.locked')}
            trailing={<Icon name="lock-closed" size={18} />}
            onPress={() => openPaywall('journeyMap')}
          />
        </RowGroup>
      )}
    </Page>
  );
  if (!mapUnlocked) return pageWithoutMap;
  return (
    <Suspense fallback={pageWithoutMap}>
      <TripMapLayout trip={trip} title={title} summary={summary} actions={refresh.actions}>
        {details}
      </TripMapLayout>
    </Suspense>
  );
}

import { useDeferredValue, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/ui/Icon';
import { Page } from '@/components/ui/Page';
import { RowGroup } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { AlertBanner } from '@/components/rail/AlertBanner';
import { StaleDataNotice, UpdatedStamp } from '@/components/rail/FreshnessLine';
import { useRefreshControls } from '@/components/rail/useRefreshControls';
import type { DataFreshness } from '@/components/rail/useDataFreshness';
import { lazyTripMapLayout } from '@/features/maps';
import { TrackedRides } from '@/features/passport';
import { ReminderList } from '@/features/reminders';
import { openPaywall, useIsFeatureUnlocked } from '@/features/paywall';
import type { StationIndex } from '@/api/stations';
import type { TripDetail } from '../model/tripDetail';
import { TripActions } from './TripActions';
import { ServiceFacts } from './ServiceFacts';
import { StatusCard } from './StatusCard';
import { Timeline } from './Timeline';
import { TrackHistory } from './TrackHistory';

interface TripDetailViewProps {
  detail: TripDetail;
  stationIndex: StationIndex;
  freshness: DataFreshness;
}

/** A subscriber sees the parts over a map. Without a map, the same parts fill a plain page. */
export function TripDetailView({
  detail,
  stationIndex,
  freshness,
}: TripDetailViewProps): ReactElement {
  const { t } = useTranslation('trip');
  const mapUnlocked = useIsFeatureUnlocked('journeyMap');
  const TripMapLayout = lazyTripMapLayout.useModule(mapUnlocked).data?.default;
  const refresh = useRefreshControls();
  const { trip, boarding, focus } = detail;
  const title = t('title', { destination: trip.destination });
  // What follows the stops is out of view at first.
  const pastFirstFrame = useDeferredValue(true, false);
  const trackStop = boarding ?? focus;

  const summary = (
    <>
      <StatusCard detail={detail} stationIndex={stationIndex} freshness={freshness} />
      <StaleDataNotice {...freshness} />
    </>
  );
  const toolbar = (
    <>
      <AlertBanner alerts={trip.alerts} stationIndex={stationIndex} />
      <TripActions detail={detail} stationIndex={stationIndex} />
    </>
  );
  const details = (
    <>
      <UpdatedStamp
        freshness={freshness}
        demo={stationIndex.operator.demo}
        like={focus.scheduledAt}
      />
      <TrackedRides stationIndex={stationIndex} tripId={trip.tripId} />
      <ReminderList tripId={trip.tripId} />
      <Timeline detail={detail} stationIndex={stationIndex} />
      {pastFirstFrame && (
        <>
          <ServiceFacts detail={detail} stationIndex={stationIndex} />
          <TrackHistory
            trip={trip}
            stop={trackStop}
            station={stationIndex.stationName(trackStop.stationId)}
          />
        </>
      )}
    </>
  );
  if (mapUnlocked && TripMapLayout) {
    return (
      <TripMapLayout
        trip={trip}
        title={title}
        summary={summary}
        toolbar={toolbar}
        actions={refresh.actions}
      >
        {details}
      </TripMapLayout>
    );
  }
  return (
    <Page title={title} {...refresh}>
      {summary}
      {toolbar}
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
}

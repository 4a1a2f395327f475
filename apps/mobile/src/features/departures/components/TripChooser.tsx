import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StationIndex } from '@/api/stations';
import { Button, IconButton } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { StorageErrorNotice } from '@/components/ui/StorageErrorNotice';
import { useMyStations } from '@/storage/useMyStations';
import { useUsualDirection } from '../hooks/useUsualDirection';
import { isSameTrip, type StationPair } from '../model/trips';
import { useTripTimetableDownloads } from '../store/savedPlans';
import {
  MAX_SAVED_TRIPS,
  savedTrips,
  toggleSavedTrip,
  TooManyTripsError,
  useSavedTrips,
} from '../store/savedTrips';
import { FromToBar } from './FromToBar';

/** From and To, with the button that saves them as a trip. */
export function TripChooser({ stationIndex }: { stationIndex: StationIndex }): ReactElement {
  const { t } = useTranslation(['departures', 'common']);
  const { fromId, toId } = useMyStations();
  const trips = useSavedTrips(stationIndex);
  const readFailed = savedTrips.useReadFailed();
  const { mutate, error, reset } = useMutation({
    mutationFn: (trip: StationPair) => toggleSavedTrip(trip, stationIndex),
  });
  useUsualDirection();
  useTripTimetableDownloads(trips);

  const [from, to] = [stationIndex.station(fromId), stationIndex.station(toId)];
  const trip = from && to && { fromId: from.id, toId: to.id };
  const saved = trip && trips.some((other) => isSameTrip(other, trip));
  return (
    <>
      <FromToBar from={from?.name} to={to?.name}>
        {trip && (
          <IconButton
            icon={saved ? 'star' : 'star-outline'}
            label={t(saved ? 'trips.remove' : 'trips.save')}
            onPress={() => mutate(trip)}
          />
        )}
      </FromToBar>
      {readFailed && <StorageErrorNotice store={savedTrips} title={t('trips.readFailed')} />}
      {error && !readFailed && (
        <Notice
          tone="danger"
          icon="alert-circle"
          text={
            error instanceof TooManyTripsError
              ? t('trips.tooMany', { limit: MAX_SAVED_TRIPS })
              : t('trips.saveFailed')
          }
        >
          <Button compact kind="outline" label={t('common:close')} onPress={reset} />
        </Notice>
      )}
    </>
  );
}

import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StationIndex } from '@/api/stations';
import { Button, IconButton } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { StorageErrorNotice } from '@/components/ui/StorageErrorNotice';
import { useMyStations } from '@/storage/useMyStations';
import { useUsualDirection } from '../hooks/useUsualDirection';
import { isSameStationPair, type StationPair } from '../model/stationPairs';
import { useOfflineTimetableDownloads } from '../store/offlineTimetables';
import {
  MAX_SAVED_STATION_PAIRS,
  savedStationPairs,
  toggleSavedStationPair,
  TooManyStationPairsError,
  useSavedStationPairs,
} from '../store/savedStationPairs';
import { FromToBar } from './FromToBar';

/** From and To, with the button that saves them as a trip. */
export function StationPairChooser({ stationIndex }: { stationIndex: StationIndex }): ReactElement {
  const { t } = useTranslation(['departures', 'common']);
  const { fromId, toId } = useMyStations();
  const trips = useSavedStationPairs(stationIndex);
  const readFailed = savedStationPairs.useReadFailed();
  const { mutate, error, reset } = useMutation({
    mutationFn: (trip: StationPair) => toggleSavedStationPair(trip, stationIndex),
  });
  useUsualDirection();
  useOfflineTimetableDownloads(trips);

  const [from, to] = [stationIndex.station(fromId), stationIndex.station(toId)];
  const trip = from && to && { fromId: from.id, toId: to.id };
  const saved = trip && trips.some((other) => isSameStationPair(other, trip));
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
      {readFailed && <StorageErrorNotice store={savedStationPairs} title={t('trips.readFailed')} />}
      {error && !readFailed && (
        <Notice
          tone="danger"
          icon="alert-circle"
          text={
            error instanceof TooManyStationPairsError
              ? t('trips.tooMany', { limit: MAX_SAVED_STATION_PAIRS })
              : t('trips.saveFailed')
          }
        >
          <Button compact kind="outline" label={t('common:close')} onPress={reset} />
        </Notice>
      )}
    </>
  );
}

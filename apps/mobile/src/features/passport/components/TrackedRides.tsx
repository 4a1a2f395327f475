import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { errorText } from '@/api/errors';
import type { StationIndex } from '@/api/stations';
import { IconButton } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { myTrainStore, useMyTrainLegs } from '@/storage/myTrain';

/** The train stays pinned, but will not count as a ride. */
function stopTracking(id: string): Promise<void> {
  return myTrainStore.update((legs) =>
    legs.map((leg) => (leg.id === id ? { ...leg, boarded: false } : leg)),
  );
}

interface TrackedRidesProps {
  stationIndex: StationIndex;
  /** Shows only the ride on this train. */
  tripId?: string;
}

/** The pinned legs that the rider has boarded. */
export function TrackedRides({ stationIndex, tripId }: TrackedRidesProps): ReactElement | null {
  const { t } = useTranslation('passport');
  const { mutate, error } = useMutation({ mutationFn: stopTracking });
  const legs = useMyTrainLegs().filter(
    (leg) => leg.boarded && leg.tripId === (tripId ?? leg.tripId),
  );
  if (legs.length === 0) return null;
  return (
    <RowGroup>
      {legs.map(({ id, toStationId, announced }) => (
        <Row
          key={id}
          icon="train"
          title={t('track.riding', { station: stationIndex.stationName(toStationId) })}
          caption={
            error
              ? errorText(error)
              : t(announced.disruption ? 'track.disrupted' : 'track.ridingNote')
          }
          trailing={<IconButton icon="close" label={t('track.stop')} onPress={() => mutate(id)} />}
        />
      ))}
    </RowGroup>
  );
}

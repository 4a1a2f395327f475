import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { errorText } from '@/api/errors';
import type { StationIndex } from '@/api/stations';
import type { TrackedRide } from '../model/entry';
import { deleteEntries } from '../passportStore';

export function TrackedRideRow({
  trackedRide,
  railway,
}: {
  trackedRide: TrackedRide;
  railway: StationIndex;
}): ReactElement {
  const { t } = useTranslation('passport');
  const { mutate, error } = useMutation({ mutationFn: deleteEntries });
  return (
    <RowGroup>
      <Row
        icon="train"
        title={t('track.riding', { station: railway.stationName(trackedRide.toStationId) })}
        caption={error ? errorText(error) : t('track.ridingNote')}
        trailing={
          <IconButton
            icon="close"
            label={t('track.stop')}
            onPress={() => mutate([trackedRide.id])}
          />
        }
      />
    </RowGroup>
  );
}

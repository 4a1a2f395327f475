import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Row } from '@/components/ui/Row';
import { joinWithCommas } from '@/lib/labels';
import { formatDate } from '@/lib/times';
import type { StationIndex } from '@/api/stations';
import type { PassportRide } from '../model/rides';
import { deleteEntries } from '../passportStore';
import { ExpandableRowGroup } from './ExpandableRowGroup';

export function RideList({
  rides,
  stationIndex,
}: {
  rides: PassportRide[];
  stationIndex: StationIndex;
}): ReactElement {
  const { t } = useTranslation('passport');
  const [deleting, setDeleting] = useState<PassportRide>();
  const routeOf = (ride: PassportRide): string =>
    t('route', {
      from: stationIndex.stationName(ride.fromStationId),
      to: stationIndex.stationName(ride.toStationId),
    });
  return (
    <>
      <ExpandableRowGroup
        title={t('rides')}
        more={t('more')}
        items={rides}
        row={(ride) => (
          <Row
            key={ride.id}
            icon={ride.tripId ? 'train' : 'ticket'}
            title={routeOf(ride)}
            caption={joinWithCommas(
              formatDate(ride.date),
              t(ride.tripId ? 'source.tracked' : 'source.ticket'),
            )}
            trailing={
              <IconButton
                icon="trash-outline"
                label={t('remove.label', { route: routeOf(ride) })}
                onPress={() => setDeleting(ride)}
              />
            }
          />
        )}
      />
      {deleting && (
        <ConfirmSheet
          title={t('remove.title')}
          paragraphs={[t('remove.text', { route: routeOf(deleting) })]}
          confirmLabel={t('remove.verb')}
          onConfirm={() => deleteEntries(deleting.entryIds)}
          onClose={() => setDeleting(undefined)}
        />
      )}
    </>
  );
}

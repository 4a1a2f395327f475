import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GlyphButton } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { Row } from '@/components/Row';
import { sentence } from '@/features/departures/model/labels';
import { dateText } from '@/features/departures/model/times';
import type { Railway } from '@/services/railway';
import type { Ride } from '../model/rides';
import { deleteEntries } from '../passportBook';
import { LongGroup } from './LongGroup';

export function RideList({ rides, railway }: { rides: Ride[]; railway: Railway }): ReactElement {
  const { t } = useTranslation('passport');
  const [leaving, setLeaving] = useState<Ride>();
  const routeOf = (ride: Ride): string =>
    t('route', {
      from: railway.stationName(ride.fromStationId),
      to: railway.stationName(ride.toStationId),
    });
  return (
    <>
      <LongGroup
        title={t('rides')}
        more={t('more')}
        items={rides}
        row={(ride) => (
          <Row
            key={ride.id}
            icon={ride.tripId ? 'train' : 'ticket'}
            title={routeOf(ride)}
            caption={sentence(
              dateText(ride.date),
              t(ride.tripId ? 'source.tracked' : 'source.ticket'),
            )}
            trailing={
              <GlyphButton
                icon="trash-outline"
                label={t('remove.label', { route: routeOf(ride) })}
                onPress={() => setLeaving(ride)}
              />
            }
          />
        )}
      />
      {leaving && (
        <ConfirmSheet
          title={t('remove.title')}
          paragraphs={[t('remove.text', { route: routeOf(leaving) })]}
          verb={t('remove.verb')}
          act={() => deleteEntries(leaving.entryIds)}
          onClose={() => setLeaving(undefined)}
        />
      )}
    </>
  );
}

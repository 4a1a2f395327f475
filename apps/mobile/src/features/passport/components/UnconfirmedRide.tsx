import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { errorText } from '@/api/errors';
import type { StationIndex } from '@/api/stations';
import { BadgeRow } from '@/components/rail/Badges';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { formatDate } from '@/lib/times';
import type { RecordedRide } from '../model/entry';
import { deleteEntries, recordRides } from '../passportStore';

interface UnconfirmedRideProps {
  ride: RecordedRide;
  stationIndex: StationIndex;
}

/** Asks whether a ride counts, when the app could not see it arrive. */
export function UnconfirmedRide({ ride, stationIndex }: UnconfirmedRideProps): ReactElement {
  const { t } = useTranslation('passport', { keyPrefix: 'unconfirmed' });
  const { mutate, error } = useMutation({
    mutationFn: (counts: boolean) =>
      counts ? recordRides([ride], 'completed') : deleteEntries([ride.id]),
  });
  const ends = {
    from: stationIndex.stationName(ride.fromStationId),
    to: stationIndex.stationName(ride.toStationId),
  };
  return (
    <Card>
      <View>
        <Text preset="bodyStrong">{t('title', ends)}</Text>
        <Text preset="caption" secondary>
          {t('text', { date: formatDate(ride.date) })}
        </Text>
      </View>
      {error && <Notice tone="danger" icon="alert-circle" text={errorText(error)} />}
      <BadgeRow>
        <Button compact kind="tinted" label={t('count')} onPress={() => mutate(true)} />
        <Button compact kind="plain" label={t('discard')} onPress={() => mutate(false)} />
      </BadgeRow>
    </Card>
  );
}

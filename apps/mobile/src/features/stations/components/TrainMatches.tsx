import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTrainSearch, type StationIndex } from '@/api/stations';
import { RowGroup } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Row } from '@/components/ui/Row';
import { openTrip } from '@/lib/navigation';
import { formatDateTime } from '@/lib/times';
import { space } from '@/theme/scales';

/** The pause in typing after which the backend is asked. */
const TYPING_PAUSE_MS = 250;

interface TrainMatchesProps {
  number: string;
  stationIndex: StationIndex;
  /** No station matches, so waiting, failing and finding nothing are shown too. */
  isOnlyResult: boolean;
}

/** The next run of the train whose number the rider typed. */
export function TrainMatches({
  number,
  stationIndex,
  isOnlyResult,
}: TrainMatchesProps): ReactElement | null {
  const { t } = useTranslation('stations');
  const [settled, setSettled] = useState<string>();
  useEffect(() => {
    const timer = setTimeout(() => setSettled(number), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [number]);
  const { reply, error, receivedMs } = useTrainSearch(settled === number ? number : undefined);

  if (!reply?.trains.length) {
    if (!isOnlyResult) return null;
    return reply ? (
      <EmptyState icon="search" title={t('trains.none', { number })} text={t('trains.noneText')} />
    ) : (
      <QueryFallback error={error} failed={t('trains.failed')} loading={t('trains.loading')} />
    );
  }
  return (
    <View style={styles.group}>
      <RowGroup title={t('trains.title')}>
        {reply.trains.map(({ tripId, tripNumber, destination, scheduledAt, fromStationId }) => (
          <Row
            key={tripId}
            icon="train"
            title={t('trains.name', { number: tripNumber, destination })}
            caption={t('trains.start', {
              time: formatDateTime(scheduledAt, receivedMs),
              station: stationIndex.stationName(fromStationId),
            })}
            onPress={() => openTrip({ tripId })}
          />
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({ group: { paddingTop: space.lg } });

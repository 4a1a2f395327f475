import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RowGroup } from '@/components/ui/Card';
import { PressableScale } from '@/components/ui/PressableScale';
import { TrainSummary } from '@/components/rail/TrainSummary';
import { joinWithCommas, statusLabel } from '@/lib/labels';
import { trainName } from '@/components/rail/trainLabels';
import { TrainIcon } from '@/features/maps';
import { formatTime } from '@/lib/times';
import { space } from '@/theme/scales';
import type { RadarEntry, RadarData } from '../hooks/useRadar';

interface TrainListProps {
  radar: RadarData;
  onOpen: (tripId: string) => void;
}

export function TrainRow({
  train,
  radar,
  onOpen,
}: TrainListProps & { train: RadarEntry }): ReactElement {
  const { t } = useTranslation('maps');
  const status = statusLabel(train, radar.freshness);
  const nextStop =
    train.nextStop &&
    t('radar.nextStop', {
      station: radar.stationIndex.stationName(train.nextStop.stationId),
      time: formatTime(train.nextStop.at),
    });
  const heading = t('radar.to', { destination: train.destination });
  const position = t(train.marker.reported ? 'reported' : 'estimated');
  return (
    <PressableScale
      spokenLabel={joinWithCommas(trainName(train), heading, nextStop, status.spoken, position)}
      onPress={() => onOpen(train.tripId)}
      style={styles.row}
    >
      <TrainIcon {...train.marker} />
      <TrainSummary
        title={heading}
        facts={[nextStop, trainName(train), position]}
        status={status}
        track={null}
      />
    </PressableScale>
  );
}

/** The map's trains in words, line by line. */
export function TrainList({ radar, onOpen }: TrainListProps): ReactElement[] {
  const lineIds = [...new Set(radar.entries.map(({ lineId }) => lineId))].sort();
  return lineIds.map((lineId) => (
    <RowGroup key={lineId} title={radar.stationIndex.line(lineId)?.name}>
      {radar.entries
        .filter((train) => train.lineId === lineId)
        .map((train) => (
          <TrainRow key={train.tripId} train={train} radar={radar} onOpen={onOpen} />
        ))}
    </RowGroup>
  ));
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
});

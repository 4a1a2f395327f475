import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RowGroup } from '@/components/Panel';
import { Touch } from '@/components/Touch';
import { TrainLines } from '@/features/departures/components/TrainLines';
import { sentence, statusLabel } from '@/features/departures/model/labels';
import { trainName } from '@/features/departures/model/trainWords';
import { TrainDisc } from '@/features/maps/components/Marks';
import { space } from '@/theme/scales';
import type { Blip, Sweep } from '../hooks/useRadar';

interface OpensTrains {
  onOpen: (tripId: string) => void;
}

function TrainRow({ blip, onOpen }: OpensTrains & { blip: Blip }): ReactElement {
  const { t } = useTranslation('maps');
  const status = statusLabel(blip);
  const heading = t('radar.to', { destination: blip.destination });
  const position = t(blip.mark.reported ? 'reported' : 'estimated');
  return (
    <Touch
      sentence={sentence(trainName(blip), heading, status.spoken, position)}
      onPress={() => onOpen(blip.tripId)}
      style={styles.row}
    >
      <TrainDisc {...blip.mark} />
      <TrainLines
        title={heading}
        facts={[trainName(blip), position]}
        status={status}
        track={null}
      />
    </Touch>
  );
}

/** The map's trains in words, line by line. */
export function TrainList({ sweep, onOpen }: OpensTrains & { sweep: Sweep }): ReactElement[] {
  const lineIds = [...new Set(sweep.blips.map(({ lineId }) => lineId))].sort();
  return lineIds.map((lineId) => (
    <RowGroup key={lineId} title={sweep.railway.line(lineId)?.name}>
      {sweep.blips
        .filter((blip) => blip.lineId === lineId)
        .map((blip) => (
          <TrainRow key={blip.tripId} blip={blip} onOpen={onOpen} />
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

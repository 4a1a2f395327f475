import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RowGroup } from '@/components/Panel';
import { Touch } from '@/components/Touch';
import { Words } from '@/components/Words';
import { Badges } from '@/features/departures/components/Badges';
import { dotted, sentence, statusLabel } from '@/features/departures/model/labels';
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
      <View style={styles.words}>
        <Words preset="bodyStrong">{heading}</Words>
        <Words preset="caption" soft>
          {dotted(trainName(blip), position)}
        </Words>
        <Badges labels={[status]} />
      </View>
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
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.lg },
  words: { flex: 1, gap: space.xs },
});

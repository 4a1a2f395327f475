import type { Connection } from '@rail/shared/schemas/connections';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { StationIndex } from '@/api/stations';
import { IconTile } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { space } from '@/theme/scales';
import { useIsNarrow } from '@/theme/typography';
import { changeDetailLines, changeMarginLabel } from '../model/changeLabels';
import { LineWithBadge } from './RowParts';

interface ChangeStepProps {
  connection: Connection;
  index: number;
  stationIndex: StationIndex;
}

/** The change between two legs: its station, the minutes to spare and both tracks. */
export function ConnectionChangeStep({
  connection,
  index,
  stationIndex,
}: ChangeStepProps): ReactElement {
  const { t } = useTranslation('departures');
  const change = connection.changes[index]!;
  const margin = changeMarginLabel(change);
  return (
    <View accessible style={styles.step}>
      {!useIsNarrow() && <IconTile name="walk" size={32} tone={margin.tone} />}
      <View style={styles.words}>
        <LineWithBadge label={margin}>
          <Text preset="bodyStrong">
            {t('connection.changeAt', { stations: stationIndex.stationName(change.stationId) })}
          </Text>
        </LineWithBadge>
        {changeDetailLines(connection, index, stationIndex).map((detail) => (
          <Text key={detail} preset="caption" secondary>
            {detail}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: space.sm, paddingHorizontal: space.xs },
  words: { flex: 1, gap: 2 },
});

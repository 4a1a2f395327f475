import type { Line, Station } from '@rail/shared/schemas/stations';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/Button';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import type { StationIndex } from '@/api/stations';
import { useLineColor } from '@/theme/contrast';
import { radii, space } from '@/theme/scales';

interface StationRowProps {
  station: Station;
  stationIndex: StationIndex;
  starred: boolean;
  onChoose: (stationId: string) => void;
  onStar: (stationId: string) => void;
}

function LineName({ name, color }: Line): ReactElement {
  return (
    <View style={styles.line}>
      <View style={[styles.dot, { backgroundColor: useLineColor(color) }]} />
      <Text preset="caption" secondary>
        {name}
      </Text>
    </View>
  );
}

export const StationRow = memo(function StationRow({
  station: { id, name, lineIds },
  stationIndex,
  starred,
  onChoose,
  onStar,
}: StationRowProps): ReactElement {
  const { t } = useTranslation('stations');
  const lines = lineIds.flatMap((lineId) => stationIndex.line(lineId) ?? []);
  return (
    <View style={styles.row}>
      <PressableScale
        aria-label={[name, ...lines.map((line) => line.name)].join(', ')}
        onPress={() => onChoose(id)}
        style={styles.station}
      >
        <Text preset="bodyStrong">{name}</Text>
        <View style={styles.lines}>
          {lines.map((line) => (
            <LineName key={line.id} {...line} />
          ))}
        </View>
      </PressableScale>
      <IconButton
        icon={starred ? 'star' : 'star-outline'}
        label={t(starred ? 'unstar' : 'star', { name })}
        onPress={() => onStar(id)}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: space.sm },
  station: { flex: 1, paddingLeft: space.lg, paddingVertical: space.md },
  lines: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.xs, flexShrink: 1 },
  dot: { width: 8, height: 8, borderRadius: radii.pill },
});

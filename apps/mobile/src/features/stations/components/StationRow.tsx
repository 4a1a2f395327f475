import type { Station } from '@rail/shared/calls/stations';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GlyphButton } from '@/components/Button';
import { Touch } from '@/components/Touch';
import { Words } from '@/components/Words';
import type { Railway } from '@/services/railway';
import { corner, space } from '@/theme/scales';

interface StationRowProps {
  station: Station;
  railway: Railway;
  starred: boolean;
  onChoose: (stationId: string) => void;
  onStar: (stationId: string) => void;
}

export const StationRow = memo(function StationRow({
  station: { id, name, lineIds },
  railway,
  starred,
  onChoose,
  onStar,
}: StationRowProps): ReactElement {
  const { t } = useTranslation('stations');
  const lines = lineIds.flatMap((lineId) => railway.line(lineId) ?? []);
  return (
    <View style={styles.row}>
      <Touch
        aria-label={[name, ...lines.map((line) => line.name)].join(', ')}
        onPress={() => onChoose(id)}
        style={styles.station}
      >
        <Words preset="bodyStrong">{name}</Words>
        <View style={styles.lines}>
          {lines.map((line) => (
            <View key={line.id} style={styles.line}>
              <View style={[styles.dot, { backgroundColor: line.color }]} />
              <Words preset="caption" soft>
                {line.name}
              </Words>
            </View>
          ))}
        </View>
      </Touch>
      <GlyphButton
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
  dot: { width: 8, height: 8, borderRadius: corner.pill },
});

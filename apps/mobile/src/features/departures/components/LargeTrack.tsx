import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { nestedTextStyle } from '@/components/rail/ClockTime';
import { Text } from '@/components/ui/Text';
import { trackLabel } from '@/lib/labels';
import { useThemeColors } from '@/theme/colors';
import { radii, space } from '@/theme/scales';
import type { BoardRow } from '../model/rows';

/** The track, with its number as large as the time beside it. */
export function LargeTrack({
  row,
  preset,
}: {
  row: BoardRow;
  preset: 'display' | 'heading';
}): ReactElement | null {
  const { t } = useTranslation('departures');
  const colors = useThemeColors();
  const tone = trackLabel(row)?.tone ?? 'neutral';
  const { ink, fill } = colors.tones[tone];
  const { track, trackPredicted, previousTrack } = row;
  // With no live data, a track may well have been posted.
  if (!track && row.staleness) return null;
  if (!track)
    return (
      <Text preset="caption" secondary>
        {t('largeTrack.none')}
      </Text>
    );
  const small = (text: string): ReactElement => (
    <Text
      preset={preset === 'display' ? 'captionStrong' : 'small'}
      color={ink}
      style={nestedTextStyle}
    >
      {text}
    </Text>
  );
  return (
    <View
      testID="track"
      style={[
        styles.track,
        { backgroundColor: fill, borderColor: ink },
        tone === 'hint' && styles.dashed,
      ]}
    >
      <Text preset={preset} tabular color={tone === 'neutral' ? colors.ink : ink}>
        {small(t('largeTrack.before'))}
        {track}
        {trackPredicted
          ? small(t('largeTrack.predicted'))
          : previousTrack && small(t('largeTrack.changed', { previousTrack }))}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { maxWidth: '100%', paddingHorizontal: space.sm, borderRadius: radii.sm },
  dashed: { borderWidth: 1, borderStyle: 'dashed' },
});

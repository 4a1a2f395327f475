import type { TripReply, TripStop } from '@rail/shared/schemas/trips';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { joinWithCommas } from '@/lib/labels';
import { formatDate } from '@/lib/times';
import { useIsNarrow } from '@/theme/typography';
import { useThemeColors } from '@/theme/colors';
import { radii, space } from '@/theme/scales';

interface TrackHistoryProps {
  trip: TripReply;
  stop: TripStop;
  station: string;
}

/** The tracks that this train has used at one station: the counts, then the last 10 runs. */
export function TrackHistory({ trip, stop, station }: TrackHistoryProps): ReactElement {
  const { t } = useTranslation('trip');
  const { tones, outline, hairline } = useThemeColors();
  const narrow = useIsNarrow();
  const spread = trip.trackSpreads.find(({ stationId }) => stationId === stop.stationId);
  const rows = trip.trackHistory.filter(({ stationId }) => stationId === stop.stationId);
  const basis = stop.trackPredicted ? 'predicted' : stop.track === null ? 'spread' : 'posted';
  return (
    <Card>
      <View>
        <Text preset="bodyStrong" role="heading" aria-level={2}>
          {t('tracks.title', { station })}
        </Text>
        <Text preset="caption" secondary>
          {t(spread ? `tracks.${basis}` : 'tracks.none')}
        </Text>
      </View>
      {spread?.counts.map(({ track, count }) => {
        const color = stop.trackPredicted && track === stop.track ? tones.hint.ink : outline;
        return (
          <View key={track} style={styles.share}>
            <Text preset="caption" tabular>
              {t('tracks.share', { track, count, runs: spread.runs })}
            </Text>
            <View style={[styles.bar, { backgroundColor: hairline }]}>
              <View
                style={[
                  styles.bar,
                  { width: `${(100 * count) / spread.runs}%`, backgroundColor: color },
                ]}
              />
            </View>
          </View>
        );
      })}
      {rows.length > 0 && (
        <View role="list" aria-label={t('tracks.runs')} style={styles.runs}>
          {rows.map(({ date, track }) => (
            <View
              key={date}
              accessible
              role="listitem"
              aria-label={joinWithCommas(formatDate(date), t('tracks.track', { track }))}
              style={[styles.run, narrow && styles.wide, { backgroundColor: tones.neutral.fill }]}
            >
              <Text preset="bodyStrong" tabular>
                {track}
              </Text>
              <Text preset="small" secondary centered>
                {formatDate(date, 'short')}
              </Text>
            </View>
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  share: { gap: space.xs },
  bar: { height: 6, borderRadius: radii.pill },
  runs: { flexDirection: 'row', flexWrap: 'wrap', columnGap: '2%', rowGap: 6, marginTop: space.xs },
  run: { width: '18.3%', alignItems: 'center', paddingVertical: space.xs, borderRadius: radii.sm },
  wide: { width: '48.9%' },
});

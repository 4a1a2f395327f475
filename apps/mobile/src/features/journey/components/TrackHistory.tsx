import type { TripReply, TripStop } from '@rail/shared/calls/trips';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Panel } from '@/components/Panel';
import { Words } from '@/components/Words';
import { sentence } from '@/features/departures/model/labels';
import { dateText } from '@/features/departures/model/times';
import { useCramped } from '@/theme/presets';
import { useRoles } from '@/theme/roles';
import { corner, space } from '@/theme/scales';

interface TrackHistoryProps {
  trip: TripReply;
  stop: TripStop;
  station: string;
}

/** The tracks that this train has used at one station: the counts, then the last 10 runs. */
export function TrackHistory({ trip, stop, station }: TrackHistoryProps): ReactElement {
  const { t } = useTranslation('journey');
  const { tones, outline, hairline } = useRoles();
  const cramped = useCramped();
  const spread = trip.trackSpreads.find(({ stationId }) => stationId === stop.stationId);
  const rows = trip.trackHistory.filter(({ stationId }) => stationId === stop.stationId);
  const basis = stop.trackPredicted ? 'predicted' : stop.track === null ? 'spread' : 'posted';
  return (
    <Panel>
      <View>
        <Words preset="bodyStrong" role="heading" aria-level={2}>
          {t('tracks.title', { station })}
        </Words>
        <Words preset="caption" soft>
          {t(spread ? `tracks.${basis}` : 'tracks.none')}
        </Words>
      </View>
      {spread?.counts.map(({ track, count }) => {
        const color = stop.trackPredicted && track === stop.track ? tones.hint.ink : outline;
        return (
          <View key={track} style={styles.share}>
            <Words preset="caption" figures>
              {t('tracks.share', { track, count, runs: spread.runs })}
            </Words>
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
              aria-label={sentence(dateText(date), t('tracks.track', { track }))}
              style={[styles.run, cramped && styles.wide, { backgroundColor: tones.neutral.fill }]}
            >
              <Words preset="bodyStrong" figures>
                {track}
              </Words>
              <Words preset="small" soft centered>
                {dateText(date, 'd MMM')}
              </Words>
            </View>
          ))}
        </View>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  share: { gap: space.xs },
  bar: { height: 6, borderRadius: corner.pill },
  runs: { flexDirection: 'row', flexWrap: 'wrap', columnGap: '2%', rowGap: 6, marginTop: space.xs },
  run: { width: '18.3%', alignItems: 'center', paddingVertical: space.xs, borderRadius: corner.sm },
  wide: { width: '48.9%' },
});

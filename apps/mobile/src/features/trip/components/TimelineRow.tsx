import type { StopChangeHint } from '@rail/shared/schemas/history';
import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Pill } from '@/components/ui/Pill';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { DepartureTime } from '@/components/rail/DepartureTime';
import { useIsNarrow } from '@/theme/typography';
import { useThemeColors } from '@/theme/colors';
import { radii, space } from '@/theme/scales';
import { timelineLabels } from '../model/timelineLabels';
import type { StationIndex } from '@/api/stations';
import { timelineEntryStop, type TripDetail, type TimelineEntry } from '../model/tripDetail';

interface TimelineRowProps {
  entry: TimelineEntry;
  detail: TripDetail;
  stationIndex: StationIndex;
  marker: ReactElement;
  onEvidence: (hint: StopChangeHint) => void;
  ref?: Ref<View>;
}

/** One stop, which a screen reader takes in one swipe. One with a hint opens its evidence. */
export function TimelineRow({
  entry,
  detail,
  stationIndex,
  marker,
  onEvidence,
  ref,
}: TimelineRowProps): ReactElement {
  const { t } = useTranslation('trip');
  const { tones } = useThemeColors();
  const narrow = useIsNarrow();
  const { caption, labels, spoken } = timelineLabels(entry, detail, stationIndex);
  const { hint } = entry;
  const stop = entry.kind === 'stop' ? entry.stop : undefined;
  const isRiderStop = stop !== undefined && (stop === detail.boarding || stop === detail.alighting);
  const content = (
    <>
      {marker}
      <View style={[styles.body, !stop && [styles.possible, { borderColor: tones.hint.ink }]]}>
        <View style={!narrow && styles.beside}>
          <View style={styles.name}>
            <Text
              preset={isRiderStop ? 'bodyStrong' : 'body'}
              secondary={!stop || stop.passed || stop.skipped}
            >
              {stationIndex.stationName(timelineEntryStop(entry).stationId)}
            </Text>
            {caption !== '' && (
              <Text preset="caption" secondary>
                {caption}
              </Text>
            )}
          </View>
          {stop && (
            <DepartureTime stopTime={stop} beside={narrow || !caption} faded={stop.passed} />
          )}
        </View>
        {labels.map(({ text, tone }) => (
          <Pill
            key={text}
            label={text}
            tone={tone}
            icon={tone === 'hint' && !narrow ? 'help-circle' : undefined}
          />
        ))}
      </View>
    </>
  );
  const rowStyle = [styles.row, isRiderStop && { backgroundColor: tones.neutral.fill }];
  return hint ? (
    <View role="listitem">
      <PressableScale
        ref={ref}
        spokenLabel={spoken}
        accessibilityHint={t('hint.open')}
        onPress={() => onEvidence(hint)}
        style={rowStyle}
      >
        {content}
      </PressableScale>
    </View>
  ) : (
    <View ref={ref} accessible role="listitem" tabIndex={-1} aria-label={spoken} style={rowStyle}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: space.xs,
    paddingLeft: space.xs,
    paddingRight: space.md,
    borderRadius: radii.md,
  },
  body: { flex: 1, gap: space.xs, paddingVertical: 10 },
  beside: { flexDirection: 'row', gap: space.sm },
  name: { flexGrow: 1, flexShrink: 1 },
  possible: {
    marginVertical: space.xs,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: radii.md,
  },
});

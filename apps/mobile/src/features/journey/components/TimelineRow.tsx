import type { StopChangeHint } from '@rail/shared/calls/history';
import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Pill } from '@/components/Pill';
import { Touch } from '@/components/Touch';
import { Words } from '@/components/Words';
import { CallTime } from '@/features/departures/components/CallTime';
import { useCramped } from '@/theme/presets';
import { useRoles } from '@/theme/roles';
import { corner, space } from '@/theme/scales';
import { entryWords } from '../model/entryWords';
import type { Journey, TimelineEntry } from '../model/journey';

interface TimelineRowProps {
  entry: TimelineEntry;
  journey: Journey;
  station: string;
  axis: ReactElement;
  onEvidence: (hint: StopChangeHint) => void;
  ref?: Ref<View>;
}

/** One stop, which a screen reader takes in one swipe. One with a hint opens its evidence. */
export function TimelineRow({
  entry,
  journey,
  station,
  axis,
  onEvidence,
  ref,
}: TimelineRowProps): ReactElement {
  const { t } = useTranslation('journey');
  const { tones } = useRoles();
  const cramped = useCramped();
  const { caption, labels, spoken } = entryWords(entry, journey, station);
  const { hint } = entry;
  const stop = entry.kind === 'stop' ? entry.stop : undefined;
  const riders = stop !== undefined && (stop === journey.boarding || stop === journey.alighting);
  const content = (
    <>
      {axis}
      <View style={[styles.body, !stop && [styles.possible, { borderColor: tones.hint.ink }]]}>
        <View style={!cramped && styles.beside}>
          <View style={styles.name}>
            <Words
              preset={riders ? 'bodyStrong' : 'body'}
              soft={!stop || stop.passed || stop.skipped}
            >
              {station}
            </Words>
            {caption !== '' && (
              <Words preset="caption" soft>
                {caption}
              </Words>
            )}
          </View>
          {stop && <CallTime call={stop} beside={cramped || !caption} faded={stop.passed} />}
        </View>
        {labels.map(({ text, tone }) => (
          <Pill
            key={text}
            label={text}
            tone={tone}
            icon={tone === 'hint' && !cramped ? 'help-circle' : undefined}
          />
        ))}
      </View>
    </>
  );
  const look = [styles.row, riders && { backgroundColor: tones.neutral.fill }];
  return hint ? (
    <View role="listitem">
      <Touch
        ref={ref}
        sentence={spoken}
        accessibilityHint={t('hint.open')}
        onPress={() => onEvidence(hint)}
        style={look}
      >
        {content}
      </Touch>
    </View>
  ) : (
    <View ref={ref} accessible role="listitem" tabIndex={-1} aria-label={spoken} style={look}>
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
    borderRadius: corner.md,
  },
  body: { flex: 1, gap: space.xs, paddingVertical: 10 },
  beside: { flexDirection: 'row', gap: space.sm },
  name: { flexGrow: 1, flexShrink: 1 },
  possible: {
    marginVertical: space.xs,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: corner.md,
  },
});

import type { StopChangeHint } from '@rail/shared/calls/history';
import { memo, use, useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Panel } from '@/components/Panel';
import { Reveal } from '@/components/Reveal';
import { focusOn } from '@/services/announce';
import type { Railway } from '@/services/railway';
import { useLineColor } from '@/theme/contrast';
import { useRoles } from '@/theme/roles';
import { space } from '@/theme/scales';
import { placeOf, type Journey } from '../model/journey';
import { Axis } from './Axis';
import { EvidenceSheet } from './EvidenceSheet';
import { TimelineRow } from './TimelineRow';

/** A screen reader puts its cursor on a new screen's title first; this waits until it has. */
const FOCUS_AFTER_MS = 600;

/** Every stop in order. It opens one stop before the rider's, with earlier ones a tap away. */
export const Timeline = memo(function Timeline({
  journey,
  railway,
}: {
  journey: Journey;
  railway: Railway;
}): ReactElement {
  const { t } = useTranslation('journey');
  const { outline } = useRoles();
  const { trip, entries, opensAt } = journey;
  const [folded, setFolded] = useState(opensAt > 2 ? opensAt - 1 : 0);
  const [evidence, setEvidence] = useState<StopChangeHint>();
  const opening = useRef<View>(null);
  const reveal = use(Reveal);
  useEffect(() => {
    const timer = setTimeout(() => {
      if (!opening.current) return;
      focusOn(opening.current);
      reveal(opening.current);
    }, FOCUS_AFTER_MS);
    return () => clearTimeout(timer);
  }, [reveal]);

  const lineColor = useLineColor(
    trip.status === 'Cancelled' ? undefined : railway.line(trip.lineId)?.color,
  );
  const travelled = entries.findLastIndex((entry) => entry.kind === 'stop' && entry.stop.passed);
  const railInto = (index: number): string | undefined =>
    index === 0 || index === entries.length ? undefined : index <= travelled ? outline : lineColor;
  const earlier = entries.slice(0, folded).filter(({ kind }) => kind === 'stop').length;
  return (
    <Panel flush style={styles.card}>
      {folded > 0 && (
        <Button
          compact
          kind="plain"
          icon="chevron-up"
          label={t('earlier', { count: earlier })}
          onPress={() => setFolded(0)}
        />
      )}
      <View role="list" aria-label={t('stops')}>
        {entries.map((entry, index) => {
          const { stationId, seq } = placeOf(entry);
          const mark =
            entry.kind === 'possible' ? 'none' : entry.stop.skipped ? 'skipped' : entry.progress;
          return index < folded ? null : (
            <TimelineRow
              key={`${entry.kind} ${seq} ${stationId}`}
              ref={index === opensAt ? opening : undefined}
              entry={entry}
              journey={journey}
              station={railway.stationName(stationId)}
              axis={
                <Axis
                  above={railInto(index)}
                  below={railInto(index + 1)}
                  mark={mark}
                  lineColor={lineColor}
                />
              }
              onEvidence={setEvidence}
            />
          );
        })}
      </View>
      {evidence && (
        <EvidenceSheet
          hints={[evidence]}
          railway={railway}
          onClose={() => setEvidence(undefined)}
        />
      )}
    </Panel>
  );
});

const styles = StyleSheet.create({ card: { padding: space.sm } });

import type { StopChangeHint } from '@rail/shared/schemas/history';
import { memo, use, useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ScrollIntoViewContext } from '@/components/ui/ScrollIntoViewContext';
import { setAccessibilityFocus } from '@/platform/announce';
import type { StationIndex } from '@/api/stations';
import { useLineColor } from '@/theme/contrast';
import { useThemeColors } from '@/theme/colors';
import { space } from '@/theme/scales';
import { timelineEntryStop, type TripDetail } from '../model/tripDetail';
import { TimelineMarker } from './TimelineMarker';
import { EvidenceSheet } from './EvidenceSheet';
import { TimelineRow } from './TimelineRow';

/** A screen reader puts its cursor on a new screen's title first; this waits until it has. */
const FOCUS_AFTER_MS = 600;

/** Every stop in order. It opens one stop before the rider's, with earlier ones a tap away. */
export const Timeline = memo(function Timeline({
  detail,
  stationIndex,
}: {
  detail: TripDetail;
  stationIndex: StationIndex;
}): ReactElement {
  const { t } = useTranslation('trip');
  const { outline } = useThemeColors();
  const { trip, entries, initialIndex } = detail;
  const [hiddenCount, setHiddenCount] = useState(initialIndex > 2 ? initialIndex - 1 : 0);
  const [opened, setOpened] = useState<StopChangeHint>();
  const evidence = trip.hints.find(
    ({ kind, stationId }) => kind === opened?.kind && stationId === opened.stationId,
  );
  // A hint that has gone must not reopen its sheet if it comes back.
  if (opened && !evidence) setOpened(undefined);
  const initialRow = useRef<View>(null);
  const scrollIntoView = use(ScrollIntoViewContext);
  useEffect(() => {
    const timer = setTimeout(() => {
      if (!initialRow.current) return;
      setAccessibilityFocus(initialRow.current);
      scrollIntoView(initialRow.current);
    }, FOCUS_AFTER_MS);
    return () => clearTimeout(timer);
  }, [scrollIntoView]);

  const lineColor = useLineColor(
    trip.status === 'Cancelled' ? undefined : stationIndex.line(trip.lineId)?.color,
  );
  const lastPassedIndex = entries.findLastIndex(
    (entry) => entry.kind === 'stop' && entry.stop.passed,
  );
  const colorAbove = (index: number): string | undefined =>
    index === 0 || index === entries.length
      ? undefined
      : index <= lastPassedIndex
        ? outline
        : lineColor;
  const earlier = entries.slice(0, hiddenCount).filter(({ kind }) => kind === 'stop').length;
  return (
    <Card flush style={styles.card}>
      {hiddenCount > 0 && (
        <Button
          compact
          kind="plain"
          icon="chevron-up"
          label={t('earlier', { count: earlier })}
          onPress={() => setHiddenCount(0)}
        />
      )}
      <View role="list" aria-label={t('stops')}>
        {entries.map((entry, index) => {
          const { stationId, seq } = timelineEntryStop(entry);
          const mark =
            entry.kind === 'possible' ? 'none' : entry.stop.skipped ? 'skipped' : entry.progress;
          return index < hiddenCount ? null : (
            <TimelineRow
              key={`${entry.kind} ${seq} ${stationId}`}
              ref={index === initialIndex ? initialRow : undefined}
              entry={entry}
              detail={detail}
              stationIndex={stationIndex}
              marker={
                <TimelineMarker
                  above={colorAbove(index)}
                  below={colorAbove(index + 1)}
                  mark={mark}
                  lineColor={lineColor}
                />
              }
              onEvidence={setOpened}
            />
          );
        })}
      </View>
      {evidence && (
        <EvidenceSheet
          hints={[evidence]}
          outdated={detail.hintsOutdated}
          stationIndex={stationIndex}
          onClose={() => setOpened(undefined)}
        />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({ card: { padding: space.sm } });

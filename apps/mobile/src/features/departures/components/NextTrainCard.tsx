import { isLate } from '@rail/shared/rules/status';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BadgeRow, SpaceBetween } from '@/components/rail/Badges';
import { ClockTime } from '@/components/rail/ClockTime';
import { trainName } from '@/components/rail/trainLabels';
import { Card } from '@/components/ui/Card';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { joinWithCommas, joinWithDots } from '@/lib/labels';
import { expectedAt, minutesUntil } from '@/lib/staleness';
import { countdownLabel, formatDayUnlessToday, formatTime } from '@/lib/times';
import { useThemeColors } from '@/theme/colors';
import { useLineColor } from '@/theme/contrast';
import { radii, space } from '@/theme/scales';
import { useIsNarrow } from '@/theme/typography';
import type { Board } from '../model/board';
import { nextTrainRemarks } from '../model/nextTrainRemarks';
import { rowLabels, type RowContext } from '../model/rowLabels';
import { LIVE_STALENESS } from '../model/rows';
import { openBoardRow } from '../store/openedConnection';
import { LargeTrack } from './LargeTrack';
import { RowCaptions, LineWithBadge } from './RowParts';

interface NextTrainCardProps extends RowContext {
  board: Board;
  nowMs: number;
}

/** The countdown, time and track come first, so that they show on the smallest screen. */
export function NextTrainCard({ board, nowMs, ...context }: NextTrainCardProps): ReactElement {
  const { t } = useTranslation('departures');
  const { tones, accent } = useThemeColors();
  const { row, stationIndex, toId } = context;
  const line = stationIndex.line(row.lineId);
  const staleness = row.staleness ?? LIVE_STALENESS;
  const day = formatDayUnlessToday(expectedAt(row), nowMs);
  const { status, notes, warnings, arrival, via, spoken } = rowLabels({ ...context, day });
  const countdown = countdownLabel(minutesUntil(expectedAt(row), staleness, nowMs));
  const title = t(staleness.outdated ? 'board.nextLastKnown' : 'board.next');
  const remarks = nextTrainRemarks(context, board);
  const size = useIsNarrow() ? 'heading' : 'display';
  return (
    <PressableScale
      spokenLabel={joinWithCommas(
        title,
        countdown?.spoken,
        spoken,
        ...remarks.map(({ text }) => text),
      )}
      onPress={() => openBoardRow(row, toId)}
    >
      <Card flush style={styles.card}>
        <SpaceBetween>
          <Text preset="captionStrong" secondary>
            {joinWithDots(title, day)}
          </Text>
          {countdown && (
            <Text preset="heading" tabular color={accent}>
              {countdown.text}
            </Text>
          )}
        </SpaceBetween>
        <SpaceBetween>
          <ClockTime at={expectedAt(row)} preset={size} />
          <LargeTrack row={row} preset={size} />
        </SpaceBetween>
        <LineWithBadge label={status}>
          <RowCaptions struck={isLate(row) && formatTime(row.scheduledAt)} />
          <Text preset="subheading">{row.destination}</Text>
        </LineWithBadge>
        {arrival && (
          <LineWithBadge label={null}>
            <Text preset="caption" tabular>
              {joinWithDots(t('row.arrives', arrival), t('row.duration', arrival))}
            </Text>
            {via && <Text preset="captionStrong">{via}</Text>}
          </LineWithBadge>
        )}
        <LineWithBadge label={null}>
          <View style={[styles.dot, { backgroundColor: useLineColor(line?.color) }]} />
          <RowCaptions facts={[line?.name, trainName(row)]} notes={notes} />
        </LineWithBadge>
        {warnings.length > 0 && <BadgeRow labels={warnings} />}
        {remarks.map(({ text, tone }) => (
          <Text key={text} preset="caption" color={tones[tone].ink}>
            {text}
          </Text>
        ))}
      </Card>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.xs,
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
    paddingBottom: space.md,
  },
  dot: { width: 10, height: 10, borderRadius: radii.pill },
});

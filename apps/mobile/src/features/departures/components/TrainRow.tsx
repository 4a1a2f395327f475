import { isLate } from '@rail/shared/rules/status';
import { replaceEqualDeep } from '@tanstack/react-query';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BadgeRow } from '@/components/rail/Badges';
import { ClockTime } from '@/components/rail/ClockTime';
import { trainName } from '@/components/rail/trainLabels';
import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { joinWithCommas } from '@/lib/labels';
import { useRegionalFormats } from '@/lib/region';
import { expectedAt } from '@/lib/staleness';
import { formatTime } from '@/lib/times';
import { useThemeColors } from '@/theme/colors';
import { useLineColor } from '@/theme/contrast';
import { radii, space } from '@/theme/scales';
import { rowLabels, type RowContext } from '../model/rowLabels';
import { openBoardRow } from '../store/openedConnection';
import { RowCaptions, LineWithBadge } from './RowParts';

function UnmemoizedTrainRow({
  pinned,
  ...context
}: RowContext & { pinned?: boolean }): ReactElement {
  const { t } = useTranslation('departures');
  const { row, stationIndex, toId, day, advice } = context;
  const { status, track, notes, warnings, arrival, via, spoken } = rowLabels(context);
  const { tones, accent } = useThemeColors();
  const line = stationIndex.line(row.lineId);
  const late = isLate(row);
  useRegionalFormats();
  return (
    <PressableScale
      spokenLabel={joinWithCommas(spoken, pinned && t('row.pinned'))}
      onPress={() => openBoardRow(row, toId)}
      style={styles.row}
    >
      <View style={styles.stripes}>
        {(row.connection?.legs ?? [row]).map(({ lineId }, index) => (
          <Stripe key={index} color={stationIndex.line(lineId)?.color} />
        ))}
      </View>
      <View style={styles.body}>
        <LineWithBadge label={status}>
          <ClockTime
            at={expectedAt(row)}
            preset="bodyStrong"
            color={late ? tones.warning.ink : undefined}
            struck={row.status === 'Cancelled'}
          />
          {arrival ? (
            <>
              <Icon name="arrow-forward" size={14} />
              <Text tabular>{arrival.time}</Text>
              <RowCaptions facts={[arrival.duration]} />
            </>
          ) : (
            <Text preset="bodyStrong">{row.destination}</Text>
          )}
          {pinned && <Icon name="bookmark" size={16} color={accent} />}
        </LineWithBadge>
        <LineWithBadge label={track}>
          <RowCaptions
            struck={late && formatTime(row.scheduledAt)}
            facts={arrival ? [day, via ?? row.destination] : [day, line?.name, trainName(row)]}
            notes={notes}
          />
        </LineWithBadge>
        {warnings.length > 0 && <BadgeRow labels={warnings} />}
        {advice && <Text preset="caption">{advice}</Text>}
      </View>
    </PressableScale>
  );
}

function Stripe({ color }: { color: string | undefined }): ReactElement {
  return <View style={[styles.stripe, { backgroundColor: useLineColor(color) }]} />;
}

/** Compared by value: every refresh brings new objects, and a train leaving shifts them all. */
export const TrainRow = memo(
  UnmemoizedTrainRow,
  (before, after) => replaceEqualDeep(before, after) === before,
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
  },
  stripes: { width: 4, gap: 2, marginVertical: space.xs },
  stripe: { flex: 1, borderRadius: radii.pill },
  body: { flex: 1, gap: 1 },
});

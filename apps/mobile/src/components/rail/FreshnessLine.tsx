import { isOutage } from '@rail/shared/rules/freshness';
import { isoWithOffsetOf } from '@rail/shared/rules/wall-clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useThemeColors } from '@/theme/colors';
import { radii, space } from '@/theme/scales';
import type { DataFreshness } from './useDataFreshness';
import { formatDateTime } from '@/lib/times';

interface FreshnessProps {
  freshness: DataFreshness;
  demo: boolean;
  /** Any of the operator's times. It lends its UTC offset to a cached reply that has no feed time. */
  like?: string;
}

/** Warns when what is on screen is not live. */
export function StaleDataNotice(freshness: DataFreshness): ReactElement | null {
  const { t } = useTranslation('departures');
  const { refreshProblem, outdated, feed } = freshness;
  if (refreshProblem) {
    const title = t(`freshness.${refreshProblem}`);
    return (
      <Notice
        tone="warning"
        icon="cloud-offline"
        title={title}
        text={t('freshness.mayHaveChanged')}
      />
    );
  }
  // An old reply is being refreshed this moment. Its stamp marks it, and so nothing moves at launch.
  if (outdated || feed === 'Live') return null;
  if (isOutage(freshness))
    return (
      <Notice
        tone="warning"
        icon="time"
        title={t('freshness.outageTitle')}
        text={t('freshness.outage')}
      />
    );
  if (feed === 'Timetable') return <Notice icon="calendar" text={t('freshness.timetable')} />;
  return <Notice tone="warning" icon="time" text={t('freshness.delayed')} />;
}

/** Says when the data is from, whether it is live, and whether the railway is the made-up one. */
export function UpdatedStamp({ freshness, demo, like }: FreshnessProps): ReactElement | null {
  const { t } = useTranslation('departures');
  const { accent, tones } = useThemeColors();
  const { updatedAt, receivedMs, nowMs, feed } = freshness;
  const stamp =
    updatedAt ??
    (freshness.outdated && receivedMs > 0 && like && isoWithOffsetOf(like, receivedMs));
  if (!stamp && !demo && !freshness.outdated) return null;
  return (
    <View style={styles.line}>
      <View style={styles.stamp}>
        {feed === 'Live' && (
          <Text preset="small" color={accent}>
            {t('freshness.live')}
          </Text>
        )}
        {freshness.outdated && (
          <Text
            preset="small"
            color={tones.warning.ink}
            style={[styles.mark, { backgroundColor: tones.warning.fill }]}
          >
            {t('freshness.notCurrent')}
          </Text>
        )}
        {stamp && (
          <Text preset="small" secondary tabular>
            {t('freshness.updated', { time: formatDateTime(stamp, nowMs) })}
          </Text>
        )}
      </View>
      {demo && <DemoLabel />}
    </View>
  );
}

/** Says that a list which does not change by the minute could not be refreshed. */
export function CachedDataNotice({ text }: { text: string }): ReactElement {
  const { t } = useTranslation('departures');
  return (
    <Notice tone="warning" icon="cloud-offline" title={t('freshness.unreachable')} text={text} />
  );
}

export function FreshnessLine(props: FreshnessProps): ReactElement {
  return (
    <View style={styles.freshness}>
      <UpdatedStamp {...props} />
      <StaleDataNotice {...props.freshness} />
    </View>
  );
}

export function DemoLabel(): ReactElement {
  const { t } = useTranslation('departures');
  return (
    <Text preset="small" color={useThemeColors().tones.warning.ink}>
      {t('demo')}
    </Text>
  );
}

const styles = StyleSheet.create({
  freshness: { gap: space.sm },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.md,
    paddingHorizontal: space.xs,
  },
  mark: { paddingHorizontal: space.sm, borderRadius: radii.sm, overflow: 'hidden' },
  stamp: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, columnGap: space.sm },
});

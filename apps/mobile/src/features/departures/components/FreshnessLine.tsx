import { atOffsetOf } from '@rail/shared/rules/wall-clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Notice } from '@/components/Notice';
import { Words } from '@/components/Words';
import { useRoles } from '@/theme/roles';
import { space } from '@/theme/scales';
import type { Moment } from '../hooks/useStanding';
import { momentText } from '../model/times';

interface FreshnessProps {
  moment: Moment;
  demo: boolean;
  /** Any of the operator's times. It lends its UTC offset to a kept reply that has no feed time. */
  like?: string;
}

/** Warns when what is on screen is not live. */
export function Caveat({ trouble, kept, feed }: Moment): ReactElement | null {
  const { t } = useTranslation('departures');
  if (trouble) {
    const title = t(`freshness.${trouble}`);
    return <Notice tone="warning" icon="cloud-offline" title={title} text={t('freshness.kept')} />;
  }
  // A kept reply with no trouble yet is being refreshed this moment.
  if (kept || feed === 'Live') return null;
  if (feed === 'Timetable') return <Notice icon="calendar" text={t('freshness.timetable')} />;
  return <Notice tone="warning" icon="time" text={t('freshness.delayed')} />;
}

/** Says when the data is from, whether it is live, and whether the railway is the made-up one. */
export function Stamp({ moment, demo, like }: FreshnessProps): ReactElement {
  const { t } = useTranslation('departures');
  const { accent } = useRoles();
  const { updatedAt, receivedMs, nowMs, feed } = moment;
  const stamp = updatedAt ?? (moment.kept && like && atOffsetOf(like, receivedMs));
  return (
    <View style={styles.line}>
      <View style={styles.stamp}>
        {feed === 'Live' && (
          <Words preset="small" color={accent}>
            {t('freshness.live')}
          </Words>
        )}
        {stamp && (
          <Words preset="small" soft figures>
            {t('freshness.updated', { time: momentText(stamp, nowMs) })}
          </Words>
        )}
      </View>
      {demo && <DemoNote />}
    </View>
  );
}

/** Says that a list which does not change by the minute could not be refreshed. */
export function KeptNotice({ text }: { text: string }): ReactElement {
  const { t } = useTranslation('departures');
  return (
    <Notice tone="warning" icon="cloud-offline" title={t('freshness.unreachable')} text={text} />
  );
}

export function FreshnessLine(freshness: FreshnessProps): ReactElement {
  return (
    <View style={styles.freshness}>
      <Stamp {...freshness} />
      <Caveat {...freshness.moment} />
    </View>
  );
}

export function DemoNote(): ReactElement {
  const { t } = useTranslation('departures');
  return (
    <Words preset="small" color={useRoles().tones.warning.ink}>
      {t('demo')}
    </Words>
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
  stamp: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, columnGap: space.sm },
});

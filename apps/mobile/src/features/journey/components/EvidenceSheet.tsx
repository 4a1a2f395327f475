import type { StopChangeHint } from '@rail/shared/calls/history';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Notice } from '@/components/Notice';
import { Pill } from '@/components/Pill';
import { Sheet } from '@/components/Sheet';
import { Words } from '@/components/Words';
import { sentence } from '@/features/departures/model/labels';
import { dateText } from '@/features/departures/model/times';
import { space } from '@/theme/scales';

const OUTCOME_ICONS = { Served: 'checkmark', Skipped: 'close', Unknown: 'help' } as const;

interface EvidenceProps {
  hint: StopChangeHint;
  station: string;
  onClose: () => void;
}

/** The runs behind a hint, date by date, so that the rider can judge it. */
export function EvidenceSheet({ hint, station, onClose }: EvidenceProps): ReactElement {
  const { t } = useTranslation('journey');
  const { kind, evidenceCount, runs } = hint;
  const unusual = kind === 'MaySkip' ? 'Skipped' : 'Served';
  return (
    <Sheet title={t(`evidence.title.${kind}`, { station })} onClose={onClose}>
      <Words>{t(`evidence.summary.${kind}`, { count: evidenceCount, runs: runs.length })}</Words>
      <View role="list" style={styles.runs}>
        {runs.map(({ date, outcome }) => {
          const [day, what] = [dateText(date), t(`evidence.${outcome}`)];
          return (
            <View
              key={date}
              accessible
              role="listitem"
              aria-label={sentence(day, what)}
              style={styles.run}
            >
              <Words figures>{day}</Words>
              <Pill
                label={what}
                icon={OUTCOME_ICONS[outcome]}
                tone={outcome === unusual ? 'warning' : 'neutral'}
              />
            </View>
          );
        })}
      </View>
      <Notice tone="hint" title={t('evidence.unconfirmed')} text={t(`evidence.advice.${kind}`)} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  runs: { gap: space.md },
  run: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: space.xs },
});

import type { StopChangeHint } from '@rail/shared/calls/history';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Notice } from '@/components/Notice';
import { Pill } from '@/components/Pill';
import { Sheet } from '@/components/Sheet';
import { Words } from '@/components/Words';
import { Apart } from '@/features/departures/components/Badges';
import { sentence } from '@/features/departures/model/labels';
import { dateText } from '@/features/departures/model/times';
import type { Railway } from '@/services/railway';
import { space } from '@/theme/scales';

const OUTCOME_ICONS = { Served: 'checkmark', Skipped: 'close', Unknown: 'help' } as const;

function Evidence({ kind, evidenceCount, runs }: StopChangeHint): ReactElement {
  const { t } = useTranslation('journey');
  const unusual = kind === 'MaySkip' ? 'Skipped' : 'Served';
  return (
    <>
      <Words>{t(`evidence.summary.${kind}`, { count: evidenceCount, runs: runs.length })}</Words>
      <View role="list" style={styles.runs}>
        {runs.map(({ date, outcome }) => {
          const [day, what] = [dateText(date), t(`evidence.${outcome}`)];
          return (
            <View key={date} accessible role="listitem" aria-label={sentence(day, what)}>
              <Apart>
                <Words figures>{day}</Words>
                <Pill
                  label={what}
                  icon={OUTCOME_ICONS[outcome]}
                  tone={outcome === unusual ? 'warning' : 'neutral'}
                />
              </Apart>
            </View>
          );
        })}
      </View>
      <Notice tone="hint" title={t('evidence.unconfirmed')} text={t(`evidence.advice.${kind}`)} />
    </>
  );
}

interface EvidenceSheetProps {
  hints: StopChangeHint[];
  railway: Railway;
  onClose: () => void;
}

/** The runs behind one or more hints, date by date, so that the rider can judge them. */
export function EvidenceSheet({ hints, railway, onClose }: EvidenceSheetProps): ReactElement {
  const { t } = useTranslation('journey');
  const titles = hints.map(({ kind, stationId }) =>
    t(`evidence.title.${kind}`, { station: railway.stationName(stationId) }),
  );
  const several = hints.length > 1;
  return (
    <Sheet title={several ? t('evidence.several') : titles[0]!} onClose={onClose}>
      {hints.map((hint, index) => (
        <Fragment key={titles[index]}>
          {several && (
            <Words preset="subheading" role="heading" aria-level={2}>
              {titles[index]}
            </Words>
          )}
          <Evidence {...hint} />
        </Fragment>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({ runs: { gap: space.md } });

import type { StopChangeHint } from '@rail/shared/schemas/history';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Notice } from '@/components/ui/Notice';
import { Pill } from '@/components/ui/Pill';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { SpaceBetween } from '@/components/rail/Badges';
import { joinWithCommas } from '@/lib/labels';
import { formatDate } from '@/lib/times';
import type { StationIndex } from '@/api/stations';
import { space } from '@/theme/scales';

const OUTCOME_ICONS = { Served: 'checkmark', Skipped: 'close', Unknown: 'help' } as const;

function Evidence({ kind, evidenceCount, runs }: StopChangeHint): ReactElement {
  const { t } = useTranslation('journey');
  const unusual = kind === 'MaySkip' ? 'Skipped' : 'Served';
  return (
    <>
      <Text>{t(`evidence.summary.${kind}`, { count: evidenceCount, runs: runs.length })}</Text>
      <View role="list" style={styles.runs}>
        {runs.map(({ date, outcome }) => {
          const [day, what] = [formatDate(date), t(`evidence.${outcome}`)];
          return (
            <View key={date} accessible role="listitem" aria-label={joinWithCommas(day, what)}>
              <SpaceBetween>
                <Text tabular>{day}</Text>
                <Pill
                  label={what}
                  icon={OUTCOME_ICONS[outcome]}
                  tone={outcome === unusual ? 'warning' : 'neutral'}
                />
              </SpaceBetween>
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
  railway: StationIndex;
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
            <Text preset="subheading" role="heading" aria-level={2}>
              {titles[index]}
            </Text>
          )}
          <Evidence {...hint} />
        </Fragment>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({ runs: { gap: space.md } });

import type {
  HintKind,
  RecentTrain,
  StopChangeHint,
  StopOutcome,
} from '@rail/shared/schemas/history';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Notice } from '@/components/ui/Notice';
import { Pill } from '@/components/ui/Pill';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { SpaceBetween } from '@/components/rail/Badges';
import { hintCaption } from '@/components/rail/hintText';
import { trainName } from '@/components/rail/trainLabels';
import { joinWithCommas, joinWithDots } from '@/lib/labels';
import { formatDate, formatTime } from '@/lib/times';
import type { StationIndex } from '@/api/stations';
import { space } from '@/theme/scales';

const OUTCOME_ICONS = { Served: 'checkmark', Skipped: 'close', Unknown: 'help' } as const;

interface OutcomeRow {
  when: string;
  train?: string;
  outcome: StopOutcome;
}

interface OutcomeListProps {
  title: string;
  kind: HintKind;
  rows: OutcomeRow[];
}

function OutcomeList({ title, kind, rows }: OutcomeListProps): ReactElement | null {
  const { t } = useTranslation('hints');
  if (rows.length === 0) return null;
  const unusual = kind === 'MaySkip' ? 'Skipped' : 'Served';
  return (
    <View style={styles.list}>
      <Text preset="captionStrong" secondary>
        {title}
      </Text>
      <View role="list" aria-label={title} style={styles.list}>
        {rows.map(({ when, train, outcome }, index) => {
          const label = t(`evidence.${outcome}`);
          return (
            <View
              key={index}
              accessible
              role="listitem"
              aria-label={joinWithCommas(when, train, label)}
            >
              <SpaceBetween>
                <Text tabular>{joinWithDots(when, train)}</Text>
                <Pill
                  label={label}
                  icon={OUTCOME_ICONS[outcome]}
                  tone={outcome === unusual ? 'warning' : 'neutral'}
                />
              </SpaceBetween>
            </View>
          );
        })}
      </View>
    </View>
  );
}

const trainRow = (train: RecentTrain): OutcomeRow => ({
  when: formatTime(train.scheduledAt),
  train: trainName(train),
  outcome: train.outcome,
});

function Evidence({ hint, station }: { hint: StopChangeHint; station: string }): ReactElement {
  const { t } = useTranslation('hints');
  const { kind, confidence, score, reason, runs, trains = [], oppositeTrains = [] } = hint;
  const rows = {
    trains: trains.map(trainRow),
    oppositeTrains: oppositeTrains.map(trainRow),
    runs: runs.map(({ date, outcome }) => ({ when: formatDate(date), outcome })),
  };
  const order: (keyof typeof rows)[] =
    reason?.basis === 'Trains'
      ? ['trains', 'oppositeTrains', 'runs']
      : ['runs', 'trains', 'oppositeTrains'];
  return (
    <>
      <View style={styles.summary}>
        {/* In a reply stored by 0.2.0, which has no score, the confidence is not a chance. */}
        {score !== undefined && (
          <Text preset="bodyStrong">
            {t('evidence.chance', { percent: Math.round(100 * confidence) })}
          </Text>
        )}
        <Text>{hintCaption(hint, station)}</Text>
        {score !== undefined && (
          <Text preset="caption" secondary>
            {score ? t('evidence.score', score) : t('evidence.noScore')}
          </Text>
        )}
      </View>
      <Notice tone="hint" title={t('evidence.unconfirmed')} text={t(`evidence.advice.${kind}`)} />
      {order.map((name) => (
        <OutcomeList key={name} title={t(`evidence.${name}`)} kind={kind} rows={rows[name]} />
      ))}
    </>
  );
}

interface EvidenceSheetProps {
  hints: StopChangeHint[];
  outdated: boolean;
  stationIndex: StationIndex;
  onClose: () => void;
}

/** The trains and runs behind one or more hints, so that the rider can judge them. */
export function EvidenceSheet({
  hints,
  outdated,
  stationIndex,
  onClose,
}: EvidenceSheetProps): ReactElement {
  const { t } = useTranslation('hints');
  const titles = hints.map(({ kind, stationId }) =>
    t(`evidence.title.${kind}`, { station: stationIndex.stationName(stationId) }),
  );
  const several = hints.length > 1;
  return (
    <Sheet title={several ? t('evidence.several') : titles[0]!} onClose={onClose}>
      {outdated && <Notice tone="warning" icon="time" text={t('evidence.outdated')} />}
      {hints.map((hint, index) => (
        <Fragment key={titles[index]}>
          {several && (
            <Text preset="subheading" role="heading" aria-level={2}>
              {titles[index]}
            </Text>
          )}
          <Evidence hint={hint} station={stationIndex.stationName(hint.stationId)} />
        </Fragment>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({ summary: { gap: space.xs }, list: { gap: space.sm } });

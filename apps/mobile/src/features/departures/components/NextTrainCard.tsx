import type { Departure } from '@rail/shared/calls/departures';
import { clockText } from '@rail/shared/rules/wall-clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Panel } from '@/components/Panel';
import { Touch } from '@/components/Touch';
import { Words } from '@/components/Words';
import { useRoles } from '@/theme/roles';
import { space } from '@/theme/scales';
import type { Moment } from '../hooks/useStanding';
import { dotted, sentence, statusLabel } from '../model/labels';
import { expectedAt, minutesUntil } from '../model/standing';
import { countdownLabel, otherDayText } from '../model/times';
import { arrivalSkippedLabel, trainName, trainWords, type BoardTrain } from '../model/trainWords';
import { openTrip } from '../openTrip';
import { Apart, Badges, LineBadge } from './Badges';
import { BigTime } from './BigTime';
import { TrainLines } from './TrainLines';

interface NextTrainProps extends BoardTrain {
  moment: Moment;
  /** Earlier trains that a rider may have come for, and that are of no use today. */
  passedOver: Departure[];
}

export function NextTrainCard({ moment, passedOver, ...facts }: NextTrainProps): ReactElement {
  const { t } = useTranslation('departures');
  const { tones } = useRoles();
  const { train, railway, toId } = facts;
  const day = otherDayText(expectedAt(train), moment.nowMs);
  const { arrival, spoken, notes, ...labels } = trainWords({ ...facts, day });
  const countdown = countdownLabel(minutesUntil(expectedAt(train), moment, moment.nowMs));
  const title = t(moment.trouble ? 'board.nextKept' : 'board.next');
  const warnings = passedOver.map((other) => {
    const stopsHere = other.status !== 'Cancelled';
    const reason =
      stopsHere && toId ? arrivalSkippedLabel(railway.stationName(toId)) : statusLabel(other);
    const time = clockText(other.scheduledAt);
    return t('board.passedOver', { time, destination: other.destination, reason: reason.text });
  });
  return (
    <Touch
      sentence={sentence(title, countdown?.spoken, spoken, ...warnings)}
      onPress={() => openTrip(train, toId)}
    >
      <Panel style={styles.card}>
        <Apart>
          <Words preset="captionStrong" soft>
            {dotted(title, day)}
          </Words>
          <LineBadge line={railway.line(train.lineId)} />
        </Apart>
        <BigTime call={train} countdown={countdown?.text} />
        <TrainLines
          {...labels}
          large
          title={train.destination}
          facts={[arrival, trainName(train)]}
        />
        {notes.length > 0 && <Badges labels={notes} style={styles.notes} />}
        {warnings.length > 0 && (
          <Words preset="caption" color={tones.danger.ink}>
            {warnings.join('\n')}
          </Words>
        )}
      </Panel>
    </Touch>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs, paddingVertical: space.lg },
  notes: { marginTop: space.xs },
});

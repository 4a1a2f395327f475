import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { trainConnectionCheckResource } from '@/api/connections';
import { useApiResource } from '@/api/resource';
import { useStations, type StationIndex } from '@/api/stations';
import { useTrip } from '@/api/trips';
import { BadgeRow } from '@/components/rail/Badges';
import { useDataFreshness } from '@/components/rail/useDataFreshness';
import { IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { PressableScale } from '@/components/ui/PressableScale';
import { StorageErrorNotice } from '@/components/ui/StorageErrorNotice';
import { Text } from '@/components/ui/Text';
import { joinWithCommas, joinWithDots } from '@/lib/labels';
import { myTrainStore, useMyTrainLegs, type PinnedLeg } from '@/storage/myTrain';
import { serverNow } from '@/storage/serverClock';
import { useThemeColors } from '@/theme/colors';
import { space } from '@/theme/scales';
import { problemMessage } from '../model/messages';
import { myTrainSummary } from '../model/summary';
import { unpinMyTrain } from '../myTrainActions';
import { openMyTrain } from '../openMyTrain';
import { PinButton } from './PinButton';

interface PinnedCardProps {
  legs: readonly PinnedLeg[];
  lastLeg: PinnedLeg;
  stationIndex: StationIndex;
}

function PinnedCard({ legs, lastLeg, stationIndex }: PinnedCardProps): ReactElement {
  const { t } = useTranslation('myTrain');
  const { accent, tones } = useThemeColors();
  // A leg whose arrival nobody reported stays saved for a while, but the rider needs the next one.
  const leg = legs.find(({ endMs }) => serverNow() < endMs) ?? lastLeg;
  const resource = useTrip(leg.tripId);
  const freshness = useDataFreshness(resource);
  const { reply: check } = useApiResource({
    ...trainConnectionCheckResource(leg.connectionId ?? ''),
    enabled: leg.connectionId !== undefined,
  });
  const { mutate, isError } = useMutation({ mutationFn: unpinMyTrain });

  const { reply } = resource;
  const {
    headline,
    countdown,
    disrupted,
    labels,
    warnings = [],
    lines,
  } = myTrainSummary({
    leg,
    lastLeg,
    reply,
    check,
    freshness,
    stationIndex,
  });
  const problem = check && problemMessage(check, stationIndex, freshness.nowMs);
  return (
    <Card flush style={[styles.card, { borderColor: accent }]}>
      <View>
        <PressableScale
          spokenLabel={joinWithCommas(
            t('title'),
            headline,
            countdown?.spoken,
            ...labels.map(({ spoken }) => spoken),
            ...lines,
            ...warnings.map(({ spoken }) => spoken),
          )}
          onPress={() => openMyTrain(legs.slice(legs.indexOf(leg)))}
          style={styles.summary}
        >
          <BadgeRow style={styles.header}>
            <Text preset="captionStrong" color={accent}>
              {joinWithDots(t('title'), countdown?.text)}
            </Text>
            <BadgeRow labels={labels} style={styles.badges} />
          </BadgeRow>
          <Text preset="bodyStrong" color={disrupted ? tones.danger.ink : undefined} tabular>
            {headline}
          </Text>
          {lines.map((line) => (
            <Text key={line} preset="caption" secondary tabular>
              {line}
            </Text>
          ))}
          {warnings.length > 0 && <BadgeRow labels={warnings} style={styles.warnings} />}
        </PressableScale>
        <IconButton icon="close" label={t('unpin')} onPress={() => mutate()} style={styles.unpin} />
      </View>
      {problem && (
        <View style={styles.notice}>
          <Notice
            tone="warning"
            icon="warning"
            title={disrupted ? undefined : problem.title}
            text={problem.text}
          >
            {check.alternative && (
              <PinButton connection={check.alternative} label={t('alternative.pin')} />
            )}
          </Notice>
        </View>
      )}
      {isError && (
        <View style={styles.notice}>
          <Notice tone="danger" icon="alert-circle" text={t('unsaved')} />
        </View>
      )}
    </Card>
  );
}

/** The pinned train's next stop, change and arrival. It draws nothing when no train is pinned. */
export function MyTrainCard(): ReactElement | null {
  const { t } = useTranslation('myTrain');
  const { stationIndex } = useStations();
  const legs = useMyTrainLegs();
  const lastLeg = legs.at(-1);
  if (myTrainStore.useReadFailed())
    return <StorageErrorNotice store={myTrainStore} title={t('unread')} />;
  return stationIndex && lastLeg ? (
    <PinnedCard legs={legs} lastLeg={lastLeg} stationIndex={stationIndex} />
  ) : null;
}

const styles = StyleSheet.create({
  card: { borderWidth: 1.5 },
  unpin: { position: 'absolute', top: 0, right: 0 },
  header: { justifyContent: 'space-between', paddingRight: space.xxl },
  summary: { paddingHorizontal: space.lg, paddingVertical: 10 },
  badges: { flexShrink: 1 },
  warnings: { paddingTop: space.xs },
  notice: { paddingHorizontal: space.sm, paddingBottom: space.sm },
});

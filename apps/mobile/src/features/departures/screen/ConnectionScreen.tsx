import type { Connection, TrainConnectionCheckReply } from '@rail/shared/schemas/connections';
import { useLocalSearchParams } from 'expo-router';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { trainConnectionCheckResource } from '@/api/connections';
import { useApiResource } from '@/api/resource';
import { useStations, type StationIndex } from '@/api/stations';
import { FreshnessLine } from '@/components/rail/FreshnessLine';
import { useDataFreshness, type DataFreshness } from '@/components/rail/useDataFreshness';
import { useRefreshControls } from '@/components/rail/useRefreshControls';
import { Notice } from '@/components/ui/Notice';
import { Page } from '@/components/ui/Page';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Text } from '@/components/ui/Text';
import { PinButton } from '@/features/myTrain';
import { joinWithDots } from '@/lib/labels';
import {
  durationLabel,
  formatDayUnlessToday,
  formatTime,
  formatTimeAtStation,
  minutesBetween,
} from '@/lib/times';
import { useMyTrainLegs } from '@/storage/myTrain';
import { ConnectionChangeStep } from '../components/ConnectionChangeStep';
import { LegCard } from '../components/LegCard';
import { TrainGroup } from '../components/TrainGroup';
import { toLastKnownRow, connectionRow } from '../model/rows';
import { useOpenedConnection } from '../store/openedConnection';

interface Context {
  stationIndex: StationIndex;
  freshness: DataFreshness;
}

function Summary({
  connection,
  stationIndex,
  freshness,
}: Context & { connection: Connection }): ReactElement {
  const { t } = useTranslation('departures');
  const { departsAt, arrivesAt, legs, changes } = connection;
  const lastStation = stationIndex.station(legs.at(-1)!.toStationId);
  return (
    <View accessible>
      <Text preset="title" tabular>
        {t('connection.times', {
          departs: formatTime(departsAt),
          arrives: formatTimeAtStation(arrivesAt, lastStation, departsAt),
        })}
      </Text>
      <Text secondary>
        {joinWithDots(
          formatDayUnlessToday(departsAt, freshness.nowMs),
          durationLabel(minutesBetween(departsAt, arrivesAt)).text,
          t('connection.changes', { count: changes.length }),
        )}
      </Text>
    </View>
  );
}

/** Stands in place of the summary, whose arrival no longer holds. */
function Problem({
  reply,
  stationIndex,
  freshness,
}: Context & { reply: TrainConnectionCheckReply }): ReactElement {
  const { t } = useTranslation('departures');
  const { kind, legIndex, stationId } = reply.problem!;
  const { alternative, connection } = reply;
  const { scheduledAt, destination } = connection.legs[legIndex]!;
  const facts = {
    time: formatTime(scheduledAt),
    destination,
    station: stationIndex.stationName(stationId),
  };
  return (
    <>
      <Notice
        tone={kind === 'TightChange' ? 'warning' : 'danger'}
        icon="alert-circle"
        text={t(`connection.problem.${kind}`, facts)}
      />
      {alternative ? (
        <TrainGroup
          title={t('connection.alternative')}
          rows={[
            toLastKnownRow({ ...connectionRow(alternative), connection: alternative }, freshness),
          ]}
          stationIndex={stationIndex}
          toId={alternative.legs.at(-1)!.toStationId}
          nowMs={freshness.nowMs}
        />
      ) : (
        <Notice text={t('connection.noAlternative')} />
      )}
    </>
  );
}

function Legs({
  connection,
  stationIndex,
  freshness,
}: Context & { connection: Connection }): ReactElement {
  const { t } = useTranslation('departures');
  const { legs, walkBeforeMin, walkAfterMin } = connection;
  const station = stationIndex.stationName(legs[0]!.fromStationId);
  return (
    <>
      {walkBeforeMin > 0 && (
        <Notice icon="walk" text={t('connection.walk', { count: walkBeforeMin, station })} />
      )}
      {legs.map((leg, index) => (
        <Fragment key={`${leg.tripId} ${leg.seq}`}>
          {index > 0 && (
            <ConnectionChangeStep
              connection={connection}
              index={index - 1}
              stationIndex={stationIndex}
            />
          )}
          <LegCard leg={leg} stationIndex={stationIndex} staleness={freshness} />
        </Fragment>
      ))}
      {walkAfterMin > 0 && (
        <Notice icon="walk" text={t('connection.walkAfter', { count: walkAfterMin })} />
      )}
    </>
  );
}

/** A connection's trains, with each change between them. */
export function ConnectionScreen(): ReactElement {
  const { t } = useTranslation('departures');
  const id = String(useLocalSearchParams().id ?? '');
  const { stationIndex, error: stationsError } = useStations();
  const checked = useApiResource(trainConnectionCheckResource(id));
  const opened = useOpenedConnection((last) => (last?.connection.id === id ? last : null));
  const reply =
    checked.reply ?? (opened ? { ...opened, problem: null, alternative: null } : undefined);
  const freshness = useDataFreshness({ ...checked, reply });
  const pinned = useMyTrainLegs().some(({ connectionId }) => connectionId === id);
  const page = { title: t('connection.title'), ...useRefreshControls() };
  if (!reply || !stationIndex)
    return (
      <Page {...page}>
        <QueryFallback
          error={checked.error ?? stationsError}
          failed={t('connection.failed')}
          loading={t('loading')}
        />
      </Page>
    );

  const { connection } = reply;
  const possible = !reply.problem || reply.problem.kind === 'TightChange';
  const context = { stationIndex, freshness };
  return (
    <Page key={id} {...page} footer={(pinned || possible) && <PinButton connection={connection} />}>
      {reply.problem ? (
        <Problem {...context} reply={reply} />
      ) : (
        <Summary {...context} connection={connection} />
      )}
      <FreshnessLine
        freshness={freshness}
        demo={stationIndex.operator.demo}
        like={connection.departsAt}
      />
      <Legs {...context} connection={connection} />
    </Page>
  );
}

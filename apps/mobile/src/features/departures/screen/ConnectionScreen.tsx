import type { Connection, ConnectionCheckReply } from '@rail/shared/schemas/connections';
import { useLocalSearchParams } from 'expo-router';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { connectionCheckResource } from '@/api/connections';
import { useApiResource } from '@/api/resource';
import { useStations, type StationIndex } from '@/api/stations';
import { FreshnessLine } from '@/components/rail/FreshnessLine';
import { useDataFreshness, type DataFreshness } from '@/components/rail/useDataFreshness';
import { useRefresh } from '@/components/rail/useRefresh';
import { Notice } from '@/components/ui/Notice';
import { Page } from '@/components/ui/Page';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Text } from '@/components/ui/Text';
import { PinButton } from '@/features/myTrain';
import { joinWithDots } from '@/lib/labels';
import {
  durationLabel,
  formatOtherDay,
  formatTime,
  formatTimeAt,
  minutesBetween,
} from '@/lib/times';
import { useMyTrainLegs } from '@/storage/myTrain';
import { ChangeStep } from '../components/ChangeStep';
import { LegCard } from '../components/LegCard';
import { TrainGroup } from '../components/TrainGroup';
import { ageRow, connectionRow } from '../model/rows';
import { useOpenedConnection } from '../store/openedConnection';

interface Context {
  railway: StationIndex;
  freshness: DataFreshness;
}

function Summary({
  connection,
  railway,
  freshness,
}: Context & { connection: Connection }): ReactElement {
  const { t } = useTranslation('departures');
  const { departsAt, arrivesAt, legs, changes } = connection;
  const lastStation = railway.station(legs.at(-1)!.toStationId);
  return (
    <View accessible>
      <Text preset="title" tabular>
        {t('connection.times', {
          departs: formatTime(departsAt),
          arrives: formatTimeAt(arrivesAt, lastStation, departsAt),
        })}
      </Text>
      <Text secondary>
        {joinWithDots(
          formatOtherDay(departsAt, freshness.nowMs),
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
  railway,
  freshness,
}: Context & { reply: ConnectionCheckReply }): ReactElement {
  const { t } = useTranslation('departures');
  const { kind, legIndex, stationId } = reply.problem!;
  const { alternative, connection } = reply;
  const { scheduledAt, destination } = connection.legs[legIndex]!;
  const facts = {
    time: formatTime(scheduledAt),
    destination,
    station: railway.stationName(stationId),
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
          rows={[ageRow({ ...connectionRow(alternative), connection: alternative }, freshness)]}
          railway={railway}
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
  railway,
  freshness,
}: Context & { connection: Connection }): ReactElement {
  const { t } = useTranslation('departures');
  const { legs, walkBeforeMin, walkAfterMin } = connection;
  const station = railway.stationName(legs[0]!.fromStationId);
  return (
    <>
      {walkBeforeMin > 0 && (
        <Notice icon="walk" text={t('connection.walk', { count: walkBeforeMin, station })} />
      )}
      {legs.map((leg, index) => (
        <Fragment key={`${leg.tripId} ${leg.seq}`}>
          {index > 0 && <ChangeStep connection={connection} index={index - 1} railway={railway} />}
          <LegCard leg={leg} railway={railway} staleness={freshness} />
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
  const { railway, error: stationsError } = useStations();
  const checked = useApiResource(connectionCheckResource(id));
  const opened = useOpenedConnection((last) => (last?.connection.id === id ? last : null));
  const reply =
    checked.reply ?? (opened ? { ...opened, problem: null, alternative: null } : undefined);
  const freshness = useDataFreshness({ ...checked, reply });
  const pinned = useMyTrainLegs().some(({ connectionId }) => connectionId === id);
  const page = { title: t('connection.title'), ...useRefresh() };
  if (!reply || !railway)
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
  const context = { railway, freshness };
  return (
    <Page key={id} {...page} footer={(pinned || possible) && <PinButton connection={connection} />}>
      {reply.problem ? (
        <Problem {...context} reply={reply} />
      ) : (
        <Summary {...context} connection={connection} />
      )}
      <FreshnessLine
        freshness={freshness}
        demo={railway.operator.demo}
        like={connection.departsAt}
      />
      <Legs {...context} connection={connection} />
    </Page>
  );
}

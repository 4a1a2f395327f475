import type { DayTimetableReply } from '@rail/shared/schemas/departures';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { CardList } from '@/components/ui/CardList';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Page } from '@/components/ui/Page';
import { EmptyState } from '@/components/ui/EmptyState';
import { Text } from '@/components/ui/Text';
import { serverNow } from '@/storage/serverClock';
import { space } from '@/theme/scales';
import { RequireStations, type SelectedStations } from '../components/RequireStations';
import { DayPicker } from '../components/DayPicker';
import { DemoLabel, CachedDataNotice } from '@/components/rail/FreshnessLine';
import { TimetableEnded } from '../components/TimetableEnded';
import { TrainRow } from '../components/TrainRow';
import { useTimetableDay } from '../hooks/useTimetableDay';
import { groupByHour } from '../model/hours';
import { stopTimeKey } from '@/components/rail/trainLabels';

interface DayTrainsProps extends SelectedStations {
  day: DayTimetableReply;
  /** It could not be refreshed. */
  stale: boolean;
}

/** One day's trains. Today's starts at the present time, with the earlier ones a tap away. */
function DayTrains({ railway, from, to, day, stale }: DayTrainsProps): ReactElement {
  const { t } = useTranslation('departures');
  const [sinceMs, setSinceMs] = useState(serverNow);
  const trains = day.departures.filter(({ scheduledAt }) => Date.parse(scheduledAt) >= sinceMs);
  const { timetableEnds } = railway.operator;
  const earlier = day.departures.length - trains.length;
  return (
    <CardList
      groups={groupByHour(trains)}
      keyOf={stopTimeKey}
      ListHeaderComponent={
        <View style={styles.head}>
          <Text preset="subheading">
            {to ? t('timetable.route', { from: from.name, to: to.name }) : from.name}
          </Text>
          <Text preset="caption" secondary>
            {t('timetable.note')}
          </Text>
          {railway.operator.demo && <DemoLabel />}
          {stale && <CachedDataNotice text={t('timetable.kept')} />}
          {earlier > 0 && (
            <Button
              compact
              kind="tinted"
              icon="arrow-up"
              label={t('timetable.earlier', { count: earlier })}
              onPress={() => setSinceMs(0)}
              style={styles.earlier}
            />
          )}
          {day.departures.length === 0 &&
            (day.date > timetableEnds ? (
              <TimetableEnded lastDay={timetableEnds} />
            ) : (
              <EmptyState
                icon="calendar"
                title={t('timetable.none')}
                text={t('timetable.noneText')}
              />
            ))}
        </View>
      }
    >
      {(train) => <TrainRow planned train={train} railway={railway} toId={to?.id} />}
    </CardList>
  );
}

function Timetable(route: SelectedStations): ReactElement {
  const { t } = useTranslation('departures');
  const { days, reply, error } = useTimetableDay(route.from.id, route.to?.id);
  return (
    <>
      {days && <DayPicker {...days} last={route.railway.operator.timetableEnds} />}
      {reply && <DayTrains key={reply.date} {...route} day={reply} stale={error !== null} />}
      {!reply && <QueryFallback error={error} failed={t('failed')} loading={t('loading')} />}
    </>
  );
}

export function TimetableScreen(): ReactElement {
  const { t } = useTranslation('departures');
  return (
    <Page fixed title={t('timetable.title')}>
      <RequireStations>{(route) => <Timetable {...route} />}</RequireStations>
    </Page>
  );
}

const styles = StyleSheet.create({
  head: { gap: space.xs, paddingTop: space.sm },
  earlier: { marginTop: space.sm },
});

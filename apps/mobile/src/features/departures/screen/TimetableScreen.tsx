import type { DayTimetableReply } from '@rail/shared/calls/departures';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { CardList } from '@/components/CardList';
import { Awaited } from '@/components/LoadFailure';
import { Page } from '@/components/Page';
import { Vacancy } from '@/components/Vacancy';
import { Words } from '@/components/Words';
import { serverNow } from '@/services/serverClock';
import { space } from '@/theme/scales';
import { CommuteGate, type Route } from '../components/CommuteGate';
import { DayPicker } from '../components/DayPicker';
import { DemoNote, KeptNotice } from '../components/FreshnessLine';
import { TimetableEnded } from '../components/TimetableEnded';
import { TrainRow } from '../components/TrainRow';
import { useTimetableDay } from '../hooks/useTimetableDay';
import { byHour } from '../model/hours';
import { callKey } from '../model/trainWords';

interface DayTrainsProps extends Route {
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
      groups={byHour(trains)}
      keyOf={callKey}
      ListHeaderComponent={
        <View style={styles.head}>
          <Words preset="subheading">
            {to ? t('timetable.route', { from: from.name, to: to.name }) : from.name}
          </Words>
          <Words preset="caption" soft>
            {t('timetable.note')}
          </Words>
          {railway.operator.demo && <DemoNote />}
          {stale && <KeptNotice text={t('timetable.kept')} />}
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
              <Vacancy icon="calendar" title={t('timetable.none')} text={t('timetable.noneText')} />
            ))}
        </View>
      }
    >
      {(train) => <TrainRow planned train={train} railway={railway} toId={to?.id} />}
    </CardList>
  );
}

function Timetable(route: Route): ReactElement {
  const { t } = useTranslation('departures');
  const { days, reply, error } = useTimetableDay(route.from.id, route.to?.id);
  return (
    <>
      {days && <DayPicker {...days} last={route.railway.operator.timetableEnds} />}
      {reply && <DayTrains key={reply.date} {...route} day={reply} stale={error !== null} />}
      {!reply && <Awaited error={error} failed={t('failed')} loading={t('loading')} />}
    </>
  );
}

export function TimetableScreen(): ReactElement {
  const { t } = useTranslation('departures');
  return (
    <Page fixed title={t('timetable.title')}>
      <CommuteGate>{(route) => <Timetable {...route} />}</CommuteGate>
    </Page>
  );
}

const styles = StyleSheet.create({
  head: { gap: space.xs, paddingTop: space.sm },
  earlier: { marginTop: space.sm },
});

import type { DayTimetableReply } from '@rail/shared/calls/departures';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { CardList } from '@/components/CardList';
import { LoadFailure } from '@/components/LoadFailure';
import { Page } from '@/components/Page';
import { Vacancy, Waiting } from '@/components/Vacancy';
import { Words } from '@/components/Words';
import { useDayTimetable } from '@/services/boards';
import { serverNow } from '@/services/serverClock';
import { space } from '@/theme/scales';
import { CommuteGate, type Route } from '../components/CommuteGate';
import { DayPicker } from '../components/DayPicker';
import { DemoNote } from '../components/FreshnessLine';
import { TrainRow } from '../components/TrainRow';
import { byHour } from '../model/hours';
import { callKey } from '../model/trainWords';

/** One day's trains. Today's starts at the present time, with the earlier ones a tap away. */
function DayTrains({ railway, from, to, day }: Route & { day: DayTimetableReply }): ReactElement {
  const { t } = useTranslation('departures');
  const [sinceMs, setSinceMs] = useState(serverNow);
  const trains = day.departures.filter(({ scheduledAt }) => Date.parse(scheduledAt) >= sinceMs);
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
          {day.departures.length === 0 && (
            <Vacancy icon="calendar" title={t('timetable.none')} text={t('timetable.noneText')} />
          )}
        </View>
      }
    >
      {(train) => <TrainRow planned train={train} railway={railway} toId={to?.id} />}
    </CardList>
  );
}

function Timetable(route: Route): ReactElement {
  const { t } = useTranslation('departures');
  const [chosen, setChosen] = useState<{ today: string; date: string }>();
  const { reply, error, refresh } = useDayTimetable(route.from.id, {
    to: route.to?.id,
    date: chosen?.date,
  });
  // Only the server knows the operator's date, so the days appear with its first reply.
  const days = chosen ?? reply;
  return (
    <>
      {days && (
        <DayPicker
          today={days.today}
          last={route.railway.operator.timetableEnds}
          chosen={days.date}
          onChoose={(date) => setChosen({ today: days.today, date })}
        />
      )}
      {reply && <DayTrains key={reply.date} {...route} day={reply} />}
      {!reply && error && <LoadFailure title={t('failed')} error={error} onRetry={refresh} />}
      {!reply && !error && <Waiting label={t('loading')} />}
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

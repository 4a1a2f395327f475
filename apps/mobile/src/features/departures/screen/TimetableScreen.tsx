import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '@/components/ui/Page';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { DayPicker } from '../components/DayPicker';
import { RequireStations, type SelectedStations } from '../components/RequireStations';
import { TimetableList } from '../components/TimetableList';
import { useTimetableDay } from '../hooks/useTimetableDay';
import type { TimetableQuery } from '../model/timetable';

function Timetable(stations: SelectedStations): ReactElement {
  const { t } = useTranslation('departures');
  const { days, day, now, error } = useTimetableDay(stations.from.id, stations.to?.id);
  const [query, setQuery] = useState<TimetableQuery>({ mode: 'leaveAt' });
  return (
    <>
      {days && <DayPicker {...days} last={stations.stationIndex.operator.timetableEnds} />}
      {day ? (
        <TimetableList
          key={day.date}
          {...stations}
          day={day}
          now={now}
          query={query}
          onQueryChange={setQuery}
          refreshFailed={error !== null}
        />
      ) : (
        <QueryFallback error={error} failed={t('failed')} loading={t('loading')} />
      )}
    </>
  );
}

export function TimetableScreen(): ReactElement {
  const { t } = useTranslation('departures');
  return (
    <Page fixed title={t('timetable.title')}>
      <RequireStations>{(stations) => <Timetable {...stations} />}</RequireStations>
    </Page>
  );
}

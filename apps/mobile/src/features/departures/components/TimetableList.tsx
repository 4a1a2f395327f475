import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AlertBanner } from '@/components/rail/AlertBanner';
import { CachedDataNotice, DemoLabel } from '@/components/rail/FreshnessLine';
import { Button } from '@/components/ui/Button';
import { CardList } from '@/components/ui/CardList';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Text } from '@/components/ui/Text';
import { TimeField } from '@/components/ui/TimeField';
import { formatDate, formatTime } from '@/lib/times';
import { space } from '@/theme/scales';
import type { TimetableDay } from '../hooks/useTimetableDay';
import { useTimetableSearch } from '../hooks/useTimetableSearch';
import { TIMETABLE_STALENESS, rowKey } from '../model/rows';
import { groupByHour, selectTimetableRows, type TimetableQuery } from '../model/timetable';
import type { SelectedStations } from './RequireStations';
import { TimetableEnded } from './TimetableEnded';
import { TrainRow } from './TrainRow';

const MODES = ['leaveAt', 'arriveBy'] as const;

interface TimetableListProps extends SelectedStations {
  day: TimetableDay;
  now: string | undefined;
  query: TimetableQuery;
  onQueryChange: (query: TimetableQuery) => void;
  refreshFailed: boolean;
}

/** One day's rows, from a time or up to one. Today's earlier rows are a tap away. */
export function TimetableList({
  stationIndex,
  from,
  to,
  day,
  now,
  query,
  ...props
}: TimetableListProps): ReactElement {
  const { t } = useTranslation('departures');
  const [expandedFor, setExpandedFor] = useState<TimetableQuery>();
  const { search, searching, failed } = useTimetableSearch(
    from.id,
    to?.id,
    query,
    now?.startsWith(day.date) ? now : undefined,
  );
  const selection = selectTimetableRows(day, query, now, expandedFor === query, search);
  const { wallTime, earlierCount } = selection;
  // The plan may hold a cancelled train, so it does not stand in while the search is on its way.
  const rows = searching ? [] : selection.rows;
  const { timetableEnds } = stationIndex.operator;
  const deadline = { time: formatTime(wallTime), date: formatDate(wallTime) };
  const empty = day.rows.length === 0 ? 'none' : 'noneInTime';
  return (
    <CardList
      groups={
        query.mode === 'arriveBy'
          ? [{ title: t('timetable.arrivingBy', deadline), items: rows }]
          : groupByHour(rows, day.date)
      }
      keyOf={rowKey}
      ListHeaderComponent={
        <View style={styles.head}>
          <View>
            <Text preset="subheading">
              {to ? t('timetable.route', { from: from.name, to: to.name }) : from.name}
            </Text>
            <Text preset="caption" secondary>
              {t(search ? 'timetable.searchedNote' : 'timetable.note')}
            </Text>
            {stationIndex.operator.demo && <DemoLabel />}
          </View>
          <View style={styles.query}>
            {to ? (
              <View style={styles.modes}>
                <ChipGroup
                  label={t('timetable.mode')}
                  options={MODES.map((mode) => ({ value: mode, label: t(`timetable.${mode}`) }))}
                  selected={query.mode}
                  onSelect={(mode) => props.onQueryChange({ ...query, mode, askedAt: now })}
                />
              </View>
            ) : (
              <Text preset="captionStrong">{t('timetable.leaveAt')}</Text>
            )}
            <TimeField
              label={t('timetable.time')}
              value={wallTime.slice(11)}
              onChange={(time) => props.onQueryChange({ ...query, time })}
            />
          </View>
          <AlertBanner alerts={day.alerts} stationIndex={stationIndex} />
          {(props.refreshFailed || failed) && (
            <CachedDataNotice text={t('timetable.offlineCopy')} />
          )}
          {day.directOnly && <Notice icon="git-branch" text={t('board.directOnly')} />}
          {earlierCount > 0 && (
            <Button
              compact
              kind="tinted"
              icon="time-outline"
              label={t('timetable.earlier', { count: earlierCount })}
              onPress={() => setExpandedFor(query)}
            />
          )}
        </View>
      }
      ListEmptyComponent={
        searching ? (
          <QueryFallback error={null} failed={t('failed')} loading={t('loading')} />
        ) : day.date > timetableEnds ? (
          <TimetableEnded lastDay={timetableEnds} />
        ) : (
          <EmptyState
            icon="calendar"
            title={t(`timetable.${empty}`)}
            text={t(`timetable.${empty}Text`)}
          />
        )
      }
    >
      {(row) =>
        search?.rows.includes(row) ? (
          <TrainRow row={row} stationIndex={stationIndex} toId={to?.id} />
        ) : (
          <TrainRow
            planned
            row={{ ...row, staleness: TIMETABLE_STALENESS }}
            stationIndex={stationIndex}
            toId={to?.id}
          />
        )
      }
    </CardList>
  );
}

const styles = StyleSheet.create({
  head: { gap: space.sm, paddingTop: space.xs },
  modes: { maxWidth: '100%' },
  query: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
});

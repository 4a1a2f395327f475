import { useLocalSearchParams } from 'expo-router';
import { useCallback, useEffect, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { CardList } from '@/components/ui/CardList';
import { TextField } from '@/components/ui/TextField';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { goBack } from '@/lib/navigation';
import { Page } from '@/components/ui/Page';
import { EmptyState } from '@/components/ui/EmptyState';
import { useStations, type StationIndex } from '@/api/stations';
import { space } from '@/theme/scales';
import { StationRow } from '../components/StationRow';
import { StationsStorageNotice } from '../components/StationsStorageNotice';
import { chooseStation, updateStationIds, useMyStations } from '@/storage/useMyStations';
import type { TripEnd } from '@/storage/myStations';
import { TrainMatches } from '../components/TrainMatches';
import { useListedFavorites } from '../hooks/useListedFavorites';
import { createStationSearch, trainNumberIn } from '../model/search';

const MAX_SEARCH_LENGTH = 80;

function StationPicker({
  end,
  stationIndex,
}: {
  end: TripEnd;
  stationIndex: StationIndex;
}): ReactElement {
  const { t } = useTranslation('stations');
  const { favorites, toId, loaded } = useMyStations();
  const [search, setSearch] = useState('');
  const searchStations = useMemo(() => createStationSearch(stationIndex.stations), [stationIndex]);
  const found = useMemo(() => searchStations(search), [searchStations, search]);
  const trainNumber = trainNumberIn(search);
  useEffect(
    () => updateStationIds((id) => stationIndex.station(id)?.id ?? id),
    [stationIndex, loaded],
  );

  const { listed, toggleFavorite } = useListedFavorites(search);
  const starred = listed.flatMap(({ stationId }) => found.find(({ id }) => id === stationId) ?? []);
  const others = found.filter((station) => !starred.includes(station));
  const choose = useCallback(
    (stationId?: string) => {
      chooseStation(end, stationId);
      goBack();
    },
    [end],
  );
  return (
    <>
      <View style={styles.search}>
        <TextField
          label={t('search')}
          placeholder={t('placeholder')}
          inputMode="search"
          clearButtonMode="while-editing"
          maxLength={MAX_SEARCH_LENGTH}
          value={search}
          onChangeText={setSearch}
        />
        <StationsStorageNotice />
      </View>
      <CardList
        groups={[
          { title: t('favorites'), items: starred },
          { title: t(search ? 'matches' : 'all'), items: others },
        ]}
        keyOf={({ id }) => id}
        ListHeaderComponent={
          <>
            {end === 'to' && toId && (
              <Button
                compact
                kind="tinted"
                icon="close"
                label={t('anywhere')}
                onPress={() => choose()}
                style={styles.clear}
              />
            )}
            {trainNumber && (
              <TrainMatches
                number={trainNumber}
                stationIndex={stationIndex}
                isOnlyResult={found.length === 0}
              />
            )}
          </>
        }
        ListEmptyComponent={
          trainNumber ? null : <EmptyState icon="search" title={t('none')} text={t('noneText')} />
        }
      >
        {(station) => (
          <StationRow
            station={station}
            stationIndex={stationIndex}
            starred={favorites.some(({ stationId }) => stationId === station.id)}
            onChoose={choose}
            onStar={toggleFavorite}
          />
        )}
      </CardList>
    </>
  );
}

export function StationsScreen(): ReactElement {
  const { t } = useTranslation('stations');
  const end = useLocalSearchParams().end === 'to' ? 'to' : 'from';
  const { stationIndex, error } = useStations();
  return (
    <Page fixed title={t(`title.${end}`)}>
      {stationIndex ? (
        <StationPicker end={end} stationIndex={stationIndex} />
      ) : (
        <QueryFallback error={error} failed={t('failed')} loading={t('loading')} />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  search: { gap: space.sm, paddingHorizontal: space.xl, paddingBottom: space.sm },
  clear: { marginTop: space.sm },
});

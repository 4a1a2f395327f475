import { useLocalSearchParams } from 'expo-router';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { CardList } from '@/components/CardList';
import { Field } from '@/components/Field';
import { Awaited } from '@/components/LoadFailure';
import { leavePage, Page } from '@/components/Page';
import { Vacancy } from '@/components/Vacancy';
import { useRailway, type Railway } from '@/services/railway';
import { space } from '@/theme/scales';
import { StationRow } from '../components/StationRow';
import { StorageNotice } from '../components/StorageNotice';
import { chooseStation, toggleFavorite, useMyStations } from '../hooks/useMyStations';
import type { End } from '../model/myStations';
import { searchStations } from '../model/search';

const LONGEST_SEARCH = 80;

function Picker({ end, railway }: { end: End; railway: Railway }): ReactElement {
  const { t } = useTranslation('stations');
  const { favorites, toId } = useMyStations();
  const [search, setSearch] = useState('');
  const found = useMemo(() => searchStations(railway.stations, search), [railway, search]);
  const starred = favorites.flatMap(
    ({ stationId }) => found.find(({ id }) => id === stationId) ?? [],
  );
  const others = found.filter((station) => !starred.includes(station));
  const choose = useCallback(
    (stationId?: string) => {
      chooseStation(end, stationId);
      leavePage();
    },
    [end],
  );
  return (
    <>
      <View style={styles.search}>
        <Field
          label={t('search')}
          placeholder={t('placeholder')}
          inputMode="search"
          clearButtonMode="while-editing"
          maxLength={LONGEST_SEARCH}
          value={search}
          onChangeText={setSearch}
        />
        <StorageNotice />
      </View>
      <CardList
        groups={[
          { title: t('favorites'), items: starred },
          { title: t(search ? 'matches' : 'all'), items: others },
        ]}
        keyOf={({ id }) => id}
        ListHeaderComponent={
          end === 'to' && toId ? (
            <Button
              compact
              kind="tinted"
              icon="close"
              label={t('anywhere')}
              onPress={() => choose()}
              style={styles.clear}
            />
          ) : null
        }
        ListEmptyComponent={<Vacancy icon="search" title={t('none')} text={t('noneText')} />}
      >
        {(station) => (
          <StationRow
            station={station}
            railway={railway}
            starred={starred.includes(station)}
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
  const { railway, error } = useRailway();
  return (
    <Page fixed title={t(`title.${end}`)}>
      {railway ? (
        <Picker end={end} railway={railway} />
      ) : (
        <Awaited error={error} failed={t('failed')} loading={t('loading')} />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  search: { gap: space.sm, paddingHorizontal: space.xl, paddingBottom: space.sm },
  clear: { marginTop: space.sm },
});

import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStations } from '@/api/stations';
import { Button } from '@/components/ui/Button';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { useMyStations } from '@/storage/useMyStations';
import { space } from '@/theme/scales';
import type { TicketList } from '../hooks/useTicketList';
import { TICKET_FILTERS } from '../model/ticketView';
import { openBuyScreen } from '../navigation';

interface TicketsHeaderProps {
  list: TicketList;
  children: ReactNode;
}

/** What is above the cards: the buttons that add tickets, any notices, and the filters. */
export function TicketsHeader({ list, children }: TicketsHeaderProps): ReactElement {
  const { t } = useTranslation('tickets');
  const { all, filter, setFilter } = list;
  const stations = useStations().stationIndex;

  function buy(): void {
    const { fromId, toId } = useMyStations.getState();
    const [from, to] = [stations?.station(fromId), stations?.station(toId)];
    openBuyScreen({
      origin: from?.name,
      originId: from?.id,
      destination: to?.name,
      destinationId: to?.id,
    });
  }

  return (
    <View style={styles.header}>
      <View style={styles.actions}>
        <Button
          compact
          kind="outline"
          icon="receipt-outline"
          label={t('recover')}
          onPress={() => router.navigate('/recover')}
          style={styles.action}
        />
        <Button
          compact
          kind="outline"
          icon="card-outline"
          label={t('buy')}
          onPress={buy}
          style={styles.action}
        />
      </View>
      {children}
      {Boolean(all?.length) && (
        <ChipGroup
          label={t('filters.label')}
          options={(['All', ...TICKET_FILTERS] as const).map((value) => ({
            value,
            label: t(`filters.${value}`),
          }))}
          selected={filter}
          onSelect={setFilter}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  action: { flexGrow: 1 },
});

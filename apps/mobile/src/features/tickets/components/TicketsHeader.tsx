import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { useIsNarrow } from '@/theme/typography';
import { space } from '@/theme/scales';
import type { TicketList } from '../hooks/useTicketList';
import { TICKET_FILTERS } from '../model/ticketView';
import { TicketsNotice } from './TicketsNotice';

const ADD_TICKET_ACTIONS = [
  { name: 'recover', icon: 'receipt-outline' },
  { name: 'buy', icon: 'card-outline' },
] as const;

/** What stands above the cards: ways to get tickets, notices and the filters. */
export function TicketsHeader({
  list,
  children,
}: {
  list: TicketList;
  children: ReactNode;
}): ReactElement {
  const { t } = useTranslation('tickets');
  const { all, notices, filter, setFilter } = list;
  const largeText = useIsNarrow();
  return (
    <View style={styles.header}>
      <View style={styles.ways}>
        {ADD_TICKET_ACTIONS.map(({ name, icon }) => (
          <Button
            key={name}
            compact
            kind="outline"
            icon={icon}
            label={t(name)}
            onPress={() => router.navigate(`/${name}`)}
            style={largeText ? styles.whole : styles.half}
          />
        ))}
      </View>
      {children}
      {notices.map((notice) => (
        <TicketsNotice key={notice.kind} notice={notice} />
      ))}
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
  ways: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  half: { flex: 1 },
  whole: { flexGrow: 1 },
});
